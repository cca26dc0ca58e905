from collections.abc import Sequence
from http import HTTPStatus

from flask_limiter.util import get_remote_address

from layon.accounts import operations, schemas
from layon.accounts.authentication import (
    allow_anonymous,
    get_bearer_token,
    get_current_user,
    issue_access_token,
    issue_refresh_token,
    verify_token,
)
from layon.accounts.models import Country, User
from layon.core.blueprint import Blueprint
from layon.core.database import commit_transaction, enable_autocommit
from layon.core.rate_limits import SIGN_IN_RATE_LIMIT, limiter

blueprint = Blueprint("accounts", __name__)


@blueprint.post("/auth/google")
@allow_anonymous
@limiter.limit(SIGN_IN_RATE_LIMIT, key_func=get_remote_address)
@blueprint.arguments(schemas.GoogleSignInSchema, as_kwargs=True)
@blueprint.response(HTTPStatus.OK, schemas.SignInResultSchema)
def sign_in_with_google(id_token: str) -> dict[str, object]:
    """Exchange a Google ID token for an access token and a refresh token."""
    auth_session = operations.create_auth_session(id_token)
    commit_transaction()
    return {
        "access_token": issue_access_token(auth_session.user_id, auth_session.id),
        "refresh_token": issue_refresh_token(auth_session.user_id, auth_session.id),
        "user": auth_session.user,
    }


@blueprint.post("/auth/refresh")
@allow_anonymous
@blueprint.response(HTTPStatus.OK, schemas.AccessTokenSchema)
def refresh_access_token() -> dict[str, str]:
    """Issue an access token. The bearer token is the refresh token, which is not rotated."""
    refresh_token = get_bearer_token()
    enable_autocommit()
    claims = verify_token(refresh_token, "refresh")
    return {"access_token": issue_access_token(claims.user_id, claims.auth_session_id)}


@blueprint.post("/auth/sign-out")
@allow_anonymous
@blueprint.response(HTTPStatus.NO_CONTENT)
def revoke_auth_session() -> None:
    """Revoke both tokens of a sign-in. The bearer token is the refresh token."""
    operations.revoke_auth_session(verify_token(get_bearer_token(), "refresh").auth_session_id)
    commit_transaction()


@blueprint.get("/me")
@blueprint.response(HTTPStatus.OK, schemas.ProfileSchema)
def get_profile() -> User:
    return get_current_user()


@blueprint.patch("/me")
@blueprint.arguments(schemas.ProfileUpdateSchema)
@blueprint.response(HTTPStatus.OK, schemas.ProfileSchema)
def update_profile(changes: operations.ProfileChanges) -> User:
    user = operations.update_profile(get_current_user(), changes)
    commit_transaction()
    return user


@blueprint.get("/users")
@blueprint.arguments(schemas.UserSearchSchema, location="query", as_kwargs=True)
@blueprint.response(HTTPStatus.OK, schemas.UserSummarySchema(many=True))
def search_users(query: str, country: Country | None = None) -> Sequence[User]:
    """Search hunters by name, ignoring accents and case."""
    return operations.search_users(get_current_user(), query, country)
