import gevent
from gevent.lock import Semaphore

idle_semaphore = Semaphore()


def wait_until_idle(timeout_s: float) -> None:
    """Wait at most timeout_s until no socket or timer is ready. Callers resume one at a time, in order."""
    with gevent.Timeout(timeout_s, exception=False), idle_semaphore:
        gevent.idle()
