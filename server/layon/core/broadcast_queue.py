import time
from collections.abc import Callable, Iterator, Mapping, Sequence
from concurrent.futures import ThreadPoolExecutor
from threading import Lock

import orjson
from socketio import RedisManager

from layon.core.room_manager import RoomManager
from layon.core.settings import REDIS_TIMEOUT_OPTIONS

BATCH_WINDOW_S = 0.05


class BroadcastQueue(RedisManager, RoomManager):  # type: ignore[misc]  # python-socketio has no annotations.
    """Relays this process's emits and calls to the others in batches, since each one pays for every Redis message.

    A thread publishes each batch, so an unresponsive Redis delays no emit. A batch that fails is logged and dropped.
    _publish and _listen are the two methods that python-socketio asks a backend to implement.
    """

    def __init__(self, redis_url: str, functions_by_name: Mapping[str, Callable[..., None]]) -> None:
        RedisManager.__init__(self, redis_url, redis_options=REDIS_TIMEOUT_OPTIONS)
        self.functions_by_name = functions_by_name
        self.batch: list[object] = []
        # The thread is a greenlet under gunicorn, but a native thread under Celery.
        self.batch_lock = Lock()
        # Reused, because a socket's greenlet that starts a thread retains a Thread object until the socket closes.
        self.publisher = ThreadPoolExecutor(max_workers=1)

    def publish_call(self, function_name: str, arguments: Sequence[object]) -> None:
        """Make each other process call its functions_by_name[function_name]."""
        self._publish({"method": "call", "host_id": self.host_id, "name": function_name, "arguments": arguments})

    def _publish(self, data: object) -> None:
        with self.batch_lock:
            self.batch.append(data)
            is_new_batch = len(self.batch) == 1
        if is_new_batch:
            self.publisher.submit(self.publish_batch)

    def publish_batch(self) -> None:
        time.sleep(BATCH_WINDOW_S)
        with self.batch_lock:
            batch, self.batch = self.batch, []
        super()._publish(batch)

    def _listen(self) -> Iterator[object]:
        for encoded_batch in super()._listen():
            for message in orjson.loads(encoded_batch):
                if message["method"] != "call":
                    yield message
                elif message["host_id"] != self.host_id:
                    self.functions_by_name[message["name"]](*message["arguments"])
