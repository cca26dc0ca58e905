from sqlalchemy import ColumnElement, exists

from layon.accounts.models import User, UserRole
from layon.core.clock import get_current_time
from layon.moderation.models import ContentFlag, PostingSuspension
from layon.posts.models import Post


def is_moderator(user: User) -> bool:
    return user.role is UserRole.MODERATOR


def is_post_flagged() -> ColumnElement[bool]:
    """Match the posts with an open flag, which are the only ones that a moderator sees outside their audience."""
    return exists().where(ContentFlag.post_id == Post.id, ContentFlag.resolved_at.is_(None))


def is_posting_suspended(user: User) -> ColumnElement[bool]:
    return exists().where(PostingSuspension.user_id == user.id, PostingSuspension.ends_at > get_current_time())
