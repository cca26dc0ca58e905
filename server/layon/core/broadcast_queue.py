import json
from collections.abc import Iterator
from threading import Lock, Timer

from socketio import RedisManager

from layon.core.settings import REDIS_TIMEOUT_OPTIONS

BATCH_WINDOW_S = 0.05


class BroadcastQueue(RedisManager):  # type: ignore[misc]  # python-socketio has no annotations.
    """Relays this process's emits to the others in batches, since every process pays for reading each Redis message.

    A timer publishes each batch, so an unresponsive Redis delays no emit. A batch that fails is logged and dropped.
    _publish and _listen are the two methods that python-socketio asks a backend to implement.
    """

    def __init__(self, redis_url: str) -> None:
        super().__init__(redis_url, redis_options=REDIS_TIMEOUT_OPTIONS)
        self.batch: list[object] = []
        # The timer is a greenlet under gunicorn, but a thread under Celery.
        self.batch_lock = Lock()

    def _publish(self, data: object) -> None:
        with self.batch_lock:
            self.batch.append(data)
            is_new_batch = len(self.batch) == 1
        if is_new_batch:
            Timer(BATCH_WINDOW_S, self.publish_batch).start()

    def publish_batch(self) -> None:
        with self.batch_lock:
            batch, self.batch = self.batch, []
        super()._publish(batch)

    def _listen(self) -> Iterator[object]:
        for encoded_batch in super()._listen():
            yield from json.loads(encoded_batch)
