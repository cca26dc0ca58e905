from datetime import UTC, datetime

from layon.core.gateways import get_gateways


class SystemClock:
    def get_current_time(self) -> datetime:
        return datetime.now(UTC)


def get_current_time() -> datetime:
    """Return the gateway clock's time, truncated to the millisecond precision of the API."""
    current_time = get_gateways().clock.get_current_time()
    return current_time.replace(microsecond=current_time.microsecond // 1000 * 1000)


def cap_at_current_time(timestamp: datetime | None) -> datetime:
    """Return a device's timestamp, or the current time if timestamp is absent or in the future."""
    current_time = get_current_time()
    return min(timestamp or current_time, current_time)


def format_timestamp(timestamp: datetime) -> str:
    """Format like JavaScript's toISOString, so that the app can order timestamps as text."""
    return timestamp.astimezone(UTC).isoformat(timespec="milliseconds").replace("+00:00", "Z")
