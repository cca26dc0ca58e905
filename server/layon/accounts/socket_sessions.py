"""The sign-in behind each socket of this process. A socket outlives its token, so the handshake is not enough."""

from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from http import HTTPStatus
from uuid import UUID

from layon.accounts.authentication import TokenClaims, query_revoked_session_ids, verify_token
from layon.core.clock import get_current_time
from layon.core.database import enable_autocommit
from layon.core.errors import ApiError, UnauthorizedError
from layon.core.sockets import get_socket_id, socketio, start_worker_loop

SESSION_CHECK_INTERVAL_S = 10
TOKEN_RENEWAL_LEAD_TIME = timedelta(minutes=1)
MAX_EVENTS_PER_MINUTE = 1200


class RateLimitError(ApiError):
    status = HTTPStatus.TOO_MANY_REQUESTS


@dataclass(slots=True)
class SocketSession:
    user_id: UUID
    auth_session_id: UUID
    expires_at: datetime
    rate_window_start: datetime | None = None
    event_count: int = 0


sessions_by_socket_id: dict[str, SocketSession] = {}


def get_token_expiry(claims: TokenClaims) -> datetime:
    """Convert claims.expires_at to the gateway clock."""
    return get_current_time() + (claims.expires_at - datetime.now(UTC))


def open_socket_session(access_token: str) -> TokenClaims:
    enable_autocommit()
    claims = verify_token(access_token, "access")
    sessions_by_socket_id[get_socket_id()] = SocketSession(
        claims.user_id, claims.auth_session_id, get_token_expiry(claims)
    )
    start_worker_loop(disconnect_invalid_sockets, SESSION_CHECK_INTERVAL_S)
    start_worker_loop(request_token_renewals, SESSION_CHECK_INTERVAL_S)
    return claims


def renew_socket_session(access_token: str) -> None:
    """Keep the socket open until access_token expires. access_token must belong to the handshake's sign-in."""
    socket_session = sessions_by_socket_id[get_socket_id()]
    enable_autocommit()
    claims = verify_token(access_token, "access")
    if claims.auth_session_id != socket_session.auth_session_id:
        raise UnauthorizedError("invalid_token", "The token belongs to another sign-in than the socket's")
    socket_session.expires_at = get_token_expiry(claims)


def close_socket_session() -> None:
    sessions_by_socket_id.pop(get_socket_id(), None)


def authenticate_event() -> UUID:
    """Return the sender's user id. Raises ApiError if the socket's token has expired or it sends too many events."""
    socket_session = sessions_by_socket_id.get(get_socket_id())
    current_time = get_current_time()
    if socket_session is None or socket_session.expires_at <= current_time:
        raise UnauthorizedError("invalid_token", "The socket's access token has expired")

    rate_window_start = current_time.replace(second=0, microsecond=0)
    if socket_session.rate_window_start != rate_window_start:
        socket_session.rate_window_start, socket_session.event_count = rate_window_start, 0
    socket_session.event_count += 1
    if socket_session.event_count > MAX_EVENTS_PER_MINUTE:
        raise RateLimitError("rate_limited", f"The socket sent more than {MAX_EVENTS_PER_MINUTE} events in a minute")
    return socket_session.user_id


def request_token_renewals() -> None:
    """Ask for a new token before the socket's expires. A reconnection would make the app repeat all its pulls."""
    deadline = get_current_time() + TOKEN_RENEWAL_LEAD_TIME
    for socket_id, socket_session in list(sessions_by_socket_id.items()):
        if socket_session.expires_at <= deadline:
            socketio.emit("token:expiring", to=socket_id, ignore_queue=True)


def disconnect_invalid_sockets() -> None:
    """Disconnect the sockets whose token has expired or was revoked. The app reconnects with a new token."""
    enable_autocommit()
    # A copy, because sockets connect during the queries.
    socket_sessions = dict(sessions_by_socket_id)
    auth_session_ids = [socket_session.auth_session_id for socket_session in socket_sessions.values()]
    revoked_ids = set(query_revoked_session_ids(auth_session_ids).scalars())
    current_time = get_current_time()

    for socket_id, socket_session in socket_sessions.items():
        if socket_session.expires_at <= current_time or socket_session.auth_session_id in revoked_ids:
            sessions_by_socket_id.pop(socket_id, None)
            socketio.server.disconnect(socket_id, ignore_queue=True)
