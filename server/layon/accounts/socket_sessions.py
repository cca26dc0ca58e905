"""The sign-in behind each socket of this process. A socket outlives its token, so the handshake is not enough."""

from dataclasses import dataclass
from datetime import UTC, datetime
from http import HTTPStatus
from uuid import UUID

from flask import request
from flask_jwt_extended import decode_token
from sqlalchemy import ARRAY, Uuid, any_, literal, select

from layon.accounts.authentication import verify_token
from layon.accounts.models import AuthSession
from layon.core.clock import get_current_time
from layon.core.database import db
from layon.core.errors import ApiError, UnauthorizedError
from layon.core.sockets import socketio, start_worker_loop

SESSION_CHECK_INTERVAL_S = 10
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


def get_socket_id() -> str:
    socket_id: str = vars(request)["sid"]
    return socket_id


def open_socket_session(access_token: str) -> AuthSession:
    auth_session = verify_token(access_token, "access")
    # Tokens use the system clock, which the gateway clock may differ from.
    remaining_lifetime = datetime.fromtimestamp(
        decode_token(access_token, allow_expired=True)["exp"], UTC
    ) - datetime.now(UTC)
    sessions_by_socket_id[get_socket_id()] = SocketSession(
        auth_session.user_id, auth_session.id, get_current_time() + remaining_lifetime
    )
    start_worker_loop(disconnect_invalid_sockets, SESSION_CHECK_INTERVAL_S)
    return auth_session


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


def disconnect_invalid_sockets() -> None:
    """Disconnect the sockets whose token has expired or was revoked. The app reconnects with a new token."""
    # A copy, because sockets connect during the query.
    socket_sessions = dict(sessions_by_socket_id)
    if not socket_sessions:
        return
    # One array parameter, where IN would bind thousands.
    auth_session_ids = literal([session.auth_session_id for session in socket_sessions.values()], ARRAY(Uuid))
    active_ids = set(db.session.scalars(select(AuthSession.id).where(AuthSession.id == any_(auth_session_ids))))
    current_time = get_current_time()

    for socket_id, socket_session in socket_sessions.items():
        if socket_session.expires_at <= current_time or socket_session.auth_session_id not in active_ids:
            sessions_by_socket_id.pop(socket_id, None)
            socketio.server.disconnect(socket_id, ignore_queue=True)
