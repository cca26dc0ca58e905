"""Queues a burst of pulls, which would otherwise take every database connection ahead of fixes and other writes."""

from threading import BoundedSemaphore

from flask import g, request

from layon.core.errors import ServiceUnavailableError

MAX_CONCURRENT_READ_COUNT = 4
# Shorter than the app's request timeout of 15 s, so that no response is computed for a phone that has stopped waiting.
READ_QUEUE_TIMEOUT_S = 10
# Alerts and health checks must not wait, and a data export would hold its permit for seconds.
EXEMPT_BLUEPRINT_NAMES = {"alerts", "health", "personal_data"}

read_semaphore = BoundedSemaphore(MAX_CONCURRENT_READ_COUNT)


def acquire_read_permit() -> None:
    if request.method != "GET" or request.blueprint in EXEMPT_BLUEPRINT_NAMES:
        return
    g.has_read_permit = read_semaphore.acquire(timeout=READ_QUEUE_TIMEOUT_S)
    if not g.has_read_permit:
        raise ServiceUnavailableError("server_error", f"The read was still queued after {READ_QUEUE_TIMEOUT_S} s")


def release_read_permit(_error: BaseException | None) -> None:
    if g.pop("has_read_permit", False):
        read_semaphore.release()
