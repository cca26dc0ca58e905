from collections.abc import Sequence
from typing import TypedDict
from uuid import UUID

from sqlalchemy import Select, delete, select

from layon.accounts.google import verify_google_id_token
from layon.accounts.models import MAX_DISPLAY_NAME_LENGTH, MIN_DISPLAY_NAME_LENGTH, AuthSession, Country, Locale, User
from layon.authorization.users import can_view_user
from layon.core.clock import get_current_time
from layon.core.database import db, prepare_query
from layon.core.errors import InvalidFieldError, NotFoundError
from layon.core.inserts import insert_if_absent
from layon.core.search import matches_search, normalize_search_text
from layon.media.operations import require_own_media

SEARCH_RESULT_COUNT = 50


class ProfileChanges(TypedDict, total=False):
    display_name: str
    country: Country
    photo_key: UUID | None
    locale: Locale
    is_mail_enabled: bool


def create_auth_session(id_token: str) -> AuthSession:
    """Sign in the Google account of id_token, creating its user on the first sign-in."""
    identity = verify_google_id_token(id_token)
    display_name = identity.name[:MAX_DISPLAY_NAME_LENGTH].strip()
    insert_if_absent(
        User,
        google_subject=identity.subject,
        email=identity.email,
        display_name=display_name,
        search_name=normalize_search_text(display_name),
        created_at=get_current_time(),
    )
    user = db.session.scalars(select(User).where(User.google_subject == identity.subject)).one()
    user.email = identity.email

    auth_session = AuthSession(user=user, created_at=get_current_time())
    db.session.add(auth_session)
    return auth_session


def revoke_auth_session(auth_session_id: UUID) -> None:
    db.session.execute(delete(AuthSession).where(AuthSession.id == auth_session_id))


def update_profile(user: User, changes: ProfileChanges) -> User:
    """Apply changes to user. Setting country completes profile setup, which requires a valid display name."""
    if "country" in changes and len(changes.get("display_name", user.display_name)) < MIN_DISPLAY_NAME_LENGTH:
        raise InvalidFieldError("invalid_input", "displayName", "displayName is required to complete the profile")
    if photo_key := changes.get("photo_key"):
        require_own_media(user, [photo_key], "photoKey")

    for field_name, value in changes.items():
        setattr(user, field_name, value)
    return user


@prepare_query
def query_visible_user(user_id: UUID, other_user_id: UUID) -> Select[User]:
    return select(User).where(User.id == other_user_id, can_view_user(user_id))


def get_visible_user(user: User, other_user_id: UUID) -> User:
    other_user = query_visible_user(user.id, other_user_id).scalar()
    if other_user is None:
        raise NotFoundError("user_not_found", f"user_id={other_user_id} does not exist or is not visible")
    return other_user


def search_users(user: User, query: str, country: Country | None) -> Sequence[User]:
    # Selecting only ids lets PostgreSQL filter in an index, without reading each candidate's row.
    # It tests the conditions in this order, and the search rejects the most rows.
    user_ids = select(User.id).where(
        matches_search(User.search_name, query), User.id != user.id, can_view_user(user.id)
    )
    if country is not None:
        user_ids = user_ids.where(User.country == country)
    user_ids = user_ids.order_by(User.search_name, User.id).limit(SEARCH_RESULT_COUNT)
    return db.session.scalars(select(User).where(User.id.in_(user_ids)).order_by(User.search_name, User.id)).all()
