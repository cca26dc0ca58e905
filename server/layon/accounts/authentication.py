"""Token issue and verification. Every route needs an access token unless it is marked with allow_anonymous."""

from collections.abc import Callable
from typing import Any, Literal
from uuid import UUID

import jwt
from flask import current_app, g, request
from flask_jwt_extended import create_access_token, create_refresh_token
from flask_smorest import Blueprint
from sqlalchemy import Select, select

from layon.accounts.models import AuthSession, User
from layon.core.database import enable_autocommit, prepare_query
from layon.core.errors import UnauthorizedError

TokenType = Literal["access", "refresh"]

# The one write that commits on a connection of its own, and so needs no transaction in the session.
POSITIONS_ENDPOINT = "live.record_positions"


def issue_access_token(auth_session: AuthSession) -> str:
    token: str = create_access_token(str(auth_session.user_id), additional_claims={"sid": str(auth_session.id)})
    return token


def issue_refresh_token(auth_session: AuthSession) -> str:
    token: str = create_refresh_token(str(auth_session.user_id), additional_claims={"sid": str(auth_session.id)})
    return token


@prepare_query
def query_auth_session(auth_session_id: UUID) -> Select[AuthSession]:
    return select(AuthSession).where(AuthSession.id == auth_session_id)


def verify_token(token: str, expected_type: TokenType) -> AuthSession:
    """Return token's session. Raises UnauthorizedError if token is malformed, expired, revoked or of another type."""
    try:
        # Flask-JWT-Extended's decode_token makes the same call, after parsing token twice more.
        claims = jwt.decode(token, current_app.config["SECRET_KEY"], [current_app.config["JWT_ALGORITHM"]])
    except jwt.PyJWTError as error:
        raise UnauthorizedError("invalid_token", f"Token verification failed: {type(error).__name__}") from error
    if claims["type"] != expected_type:
        raise UnauthorizedError("invalid_token", f"Token has type={claims['type']}, expected {expected_type}")

    auth_session = query_auth_session(UUID(claims["sid"])).scalar()
    if auth_session is None:
        raise UnauthorizedError("invalid_token", "The token's session is revoked")
    return auth_session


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


def authenticate_request() -> None:
    if request.endpoint is None or request.method == "OPTIONS":
        return
    if getattr(current_app.view_functions[request.endpoint], "is_anonymous_allowed", False):
        return
    token = get_bearer_token()
    if request.method == "GET" or request.endpoint == POSITIONS_ENDPOINT:
        enable_autocommit()
    g.auth_session = verify_token(token, "access")


def get_current_user() -> User:
    user: User = g.auth_session.user
    return user
