from collections.abc import Collection
from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, select

from layon.accounts.models import User
from layon.authorization.media import HAS_PARENT, can_view_media
from layon.core.clock import get_current_time
from layon.core.database import db, run_after_commit
from layon.core.errors import InvalidFieldError, NotFoundError
from layon.core.replays import create_once
from layon.media.images import encode_photo
from layon.media.models import Media
from layon.media.storage import delete_media_files, write_media_file

UNATTACHED_MEDIA_LIFETIME = timedelta(days=30)
# Below PostgreSQL's limit of 65,535 parameters.
MAX_DELETED_MEDIA_COUNT = 50_000


def create_media(user: User, media_key: UUID, content: bytes) -> tuple[Media, bool]:
    """Store the image in content under media_key. Returns (media, is_created)."""
    jpeg_content = encode_photo(content)
    media, is_created = create_once(Media, media_key, "owner_id", owner_id=user.id, created_at=get_current_time())
    if is_created:
        write_media_file(media.id, jpeg_content)
    return media, is_created


def get_visible_media(user: User, media_key: UUID) -> Media:
    media = db.session.scalar(select(Media).where(Media.id == media_key, can_view_media(user)))
    if media is None:
        raise NotFoundError("media_not_found", f"media_key={media_key} does not exist or is not visible")
    return media


def require_own_media(user: User, media_keys: Collection[UUID], field_name: str) -> None:
    """Raise media_not_found, on which the app uploads again, unless user uploaded every key of media_keys."""
    # The lock keeps the cleanup of unattached uploads from deleting a row that is being attached.
    own_keys = db.session.scalars(
        select(Media.id).where(Media.id.in_(media_keys), Media.owner_id == user.id).with_for_update(read=True)
    )
    if unknown_keys := set(media_keys) - set(own_keys):
        raise InvalidFieldError("media_not_found", field_name, f"Unknown media keys: {sorted(map(str, unknown_keys))}")


def delete_unattached_media() -> None:
    """Delete the uploads older than UNATTACHED_MEDIA_LIFETIME that nothing refers to, and their files."""
    candidate_keys = db.session.scalars(
        select(Media.id)
        .where(Media.created_at < get_current_time() - UNATTACHED_MEDIA_LIFETIME, ~HAS_PARENT)
        .limit(MAX_DELETED_MEDIA_COUNT)
        .with_for_update(skip_locked=True)
    ).all()
    # A second statement sees the parents that were committed while the first was taking its locks.
    deleted_keys = db.session.scalars(
        delete(Media).where(Media.id.in_(candidate_keys), ~HAS_PARENT).returning(Media.id)
    ).all()
    run_after_commit(lambda: delete_media_files(deleted_keys))
