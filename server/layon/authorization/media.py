from sqlalchemy import ColumnElement, exists, or_

from layon.accounts.models import User
from layon.media.models import Media


def can_view_media(user: User) -> ColumnElement[bool]:
    """Match user's own uploads, and those whose parent user may see."""
    return or_(Media.owner_id == user.id, exists().where(User.photo_key == Media.id))
