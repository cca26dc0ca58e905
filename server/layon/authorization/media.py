from sqlalchemy import ColumnElement, Exists, exists, or_
from sqlalchemy.dialects.postgresql import array

from layon.accounts.models import User
from layon.authorization.moderation import is_moderator, is_post_flagged
from layon.authorization.posts import can_view_post
from layon.authorization.users import can_view_user
from layon.media.models import Media
from layon.observations.models import SentinelObservation
from layon.posts.models import Post

HAS_PROFILE: Exists = exists().where(User.photo_key == Media.id)
HAS_POST: Exists = exists().where(Post.media_keys.contains(array([Media.id])))
HAS_OBSERVATION: Exists = exists().where(SentinelObservation.media_key == Media.id)
HAS_PARENT = or_(HAS_PROFILE, HAS_POST, HAS_OBSERVATION)


def can_view_media(user: User) -> ColumnElement[bool]:
    """Match user's own uploads, and those whose parent user may see."""
    conditions = [
        Media.owner_id == user.id,
        HAS_PROFILE.where(can_view_user(user.id)),
        HAS_POST.where(can_view_post(user.id)),
    ]
    if is_moderator(user):
        conditions += [HAS_PROFILE, HAS_POST.where(is_post_flagged()), HAS_OBSERVATION]
    return or_(*conditions)
