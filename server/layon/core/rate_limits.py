import time

from flask import g, request
from flask_limiter import Limiter
from flask_limiter.util import get_remote_address

USER_RATE_LIMIT = "1200/minute"
SIGN_IN_RATE_LIMIT = "60/minute"
LIVE_BLUEPRINT_NAMES = {"live", "alerts"}


def get_rate_limit_key() -> str:
    """Count per user, or per address before sign-in. Live traffic has its own counter, so a backlog cannot block it."""
    caller = g.token_claims.user_id if "token_claims" in g else get_remote_address()
    traffic_class = "live" if request.blueprint in LIVE_BLUEPRINT_NAMES else "default"
    return f"{caller}:{traffic_class}"


limiter = Limiter(
    get_rate_limit_key,
    application_limits=[USER_RATE_LIMIT],
    in_memory_fallback_enabled=True,
    # The fallback covers only the first request that finds Redis down. Concurrent ones would answer 500.
    swallow_errors=True,
)


def get_retry_delay_s() -> int:
    """Return Retry-After for a refused request. The limiter's own headers cost two Redis round trips per request."""
    assert limiter.current_limit is not None
    return int(limiter.current_limit.reset_at - time.time())
