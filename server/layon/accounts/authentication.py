"""Token issue and verification. Every route needs an access token unless it is marked with allow_anonymous."""

from collections.abc import Callable
from datetime import UTC, datetime
from typing import Any, Literal, NamedTuple
from uuid import UUID

import jwt
from flask import current_app, g, request
from flask_jwt_extended import create_access_token, create_refresh_token
from flask_smorest import Blueprint
from sqlalchemy import Select, exists, func, select

from layon.accounts.models import AuthSession, User
from layon.core.database import bind_id_array, enable_autocommit, prepare_query
from layon.core.errors import UnauthorizedError

TokenType = Literal["access", "refresh"]

# The one write that commits on a connection of its own, and so needs no transaction in the session.
POSITIONS_ENDPOINT = "live.record_positions"


class TokenClaims(NamedTuple):
    user_id: UUID
    auth_session_id: UUID
    # On the system clock, which the gateway clock may differ from.
    expires_at: datetime


class RevokedTokenError(UnauthorizedError):
    def __init__(self) -> None:
        super().__init__("invalid_token", "The token's session is revoked")


def issue_access_token(user_id: UUID, auth_session_id: UUID) -> str:
    token: str = create_access_token(str(user_id), additional_claims={"sid": str(auth_session_id)})
    return token


def issue_refresh_token(user_id: UUID, auth_session_id: UUID) -> str:
    token: str = create_refresh_token(str(user_id), additional_claims={"sid": str(auth_session_id)})
    return token


def decode_token(token: str, expected_type: TokenType) -> TokenClaims:
    """Raises UnauthorizedError if token is malformed, expired or of another type. It may still be revoked."""
    try:
        # Flask-JWT-Extended's decode_token makes the same call, after parsing token twice more.
        claims = jwt.decode(token, current_app.config["SECRET_KEY"], [current_app.config["JWT_ALGORITHM"]])
    except jwt.PyJWTError as error:
        raise UnauthorizedError("invalid_token", f"Token verification failed: {type(error).__name__}") from error
    if claims["type"] != expected_type:
        raise UnauthorizedError("invalid_token", f"Token has type={claims['type']}, expected {expected_type}")
    return TokenClaims(UUID(claims["sub"]), UUID(claims["sid"]), datetime.fromtimestamp(claims["exp"], UTC))


@prepare_query
def query_revoked_session_ids(auth_session_ids: list[UUID]) -> Select[UUID]:
    # Decoding the thousands of active ids instead would block the worker's sockets.
    ids = select(func.unnest(bind_id_array(auth_session_ids)).label("id")).subquery()
    return select(ids.c.id).where(~exists().where(AuthSession.id == ids.c.id))


def verify_token(token: str, expected_type: TokenType) -> TokenClaims:
    """Like decode_token, and also refuses a revoked token. Unlike authenticate_request, it loads no User."""
    claims = decode_token(token, expected_type)
    if query_revoked_session_ids([claims.auth_session_id]).first():
        raise RevokedTokenError
    return claims


def get_bearer_token() -> str:
    authorization = request.authorization
    if authorization is None or authorization.type != "bearer" or not authorization.token:
        raise UnauthorizedError("invalid_token", "The Authorization header has no bearer token")
    return authorization.token


def allow_anonymous(view: Callable[..., Any]) -> Callable[..., Any]:
    """Exempt view from authenticate_request, and say so in the OpenAPI file."""
    documented_view: Callable[..., Any] = Blueprint.doc(security=[])(view)
    vars(documented_view)["is_anonymous_allowed"] = True
    return documented_view


@prepare_query
def query_signed_in_user(auth_session_id: UUID) -> Select[User]:
    return select(User).join(AuthSession).where(AuthSession.id == auth_session_id)


def authenticate_request() -> None:
    if request.endpoint is None or request.method == "OPTIONS":
        return
    if getattr(current_app.view_functions[request.endpoint], "is_anonymous_allowed", False):
        return
    claims = decode_token(get_bearer_token(), "access")
    if request.method == "GET" or request.endpoint == POSITIONS_ENDPOINT:
        enable_autocommit()
    user = query_signed_in_user(claims.auth_session_id).scalar()
    if user is None:
        raise RevokedTokenError
    g.token_claims, g.user = claims, user


def get_token_claims() -> TokenClaims:
    claims: TokenClaims = g.token_claims
    return claims


def get_current_user() -> User:
    user: User = g.user
    return user
