from time import monotonic

from socketio import RedisManager

from layon.core.settings import REDIS_TIMEOUT_OPTIONS

PUBLISH_RETRY_DELAY_S = 3


class BroadcastQueue(RedisManager):  # type: ignore[misc]  # python-socketio has no annotations.
    """Relays each emit to the other processes, with a circuit breaker.

    Without it, every emit would wait for two timeouts of an unresponsive Redis, and a loop that emits to each room in
    turn would no longer serve this process's own sockets. Phones recover a skipped broadcast by the hunt's revision.
    """

    def __init__(self, redis_url: str) -> None:
        super().__init__(redis_url, redis_options=REDIS_TIMEOUT_OPTIONS)
        self.next_attempt_time_s = 0.0

    def _publish(self, data: object) -> None:
        # RedisManager returns the subscriber count, or None after logging a failure.
        if monotonic() >= self.next_attempt_time_s and super()._publish(data) is None:
            self.next_attempt_time_s = monotonic() + PUBLISH_RETRY_DELAY_S
