from uuid import UUID

from sqlalchemy import func, select

from layon.accounts.models import User
from layon.core.clock import get_current_time
from layon.core.database import db
from layon.core.errors import ConflictError, ForbiddenError, NotFoundError
from layon.core.inserts import insert_if_absent
from layon.moderation.models import SUBJECT_COLUMNS, ContentFlag, FlagReason, FlagSubjectType
from layon.notifications.operations import request_pull
from layon.posts.comments import get_visible_comment
from layon.posts.models import Post, PostState
from layon.posts.queries import lock_visible_post

HIDING_FLAG_COUNT = 3


def create_flag(
    user: User, flag_id: UUID, subject_type: FlagSubjectType, subject_id: UUID, reason: FlagReason, note: str
) -> bool:
    """Flag a subject that user may see. Returns False, and changes nothing, if user has already flagged it."""
    # Checked first: the third flag hides the post from its own replay.
    if stored_flag := db.session.get(ContentFlag, flag_id):
        if stored_flag.reporter_id != user.id:
            raise ConflictError("id_conflict", f"ContentFlag id={flag_id} conflicts with another row")
        return False
    if get_subject_author_id(user, subject_type, subject_id) == user.id:
        raise ForbiddenError("own_content_flagged", f"user_id={user.id} is the author of subject_id={subject_id}")

    is_created = insert_if_absent(
        ContentFlag,
        id=flag_id,
        reporter_id=user.id,
        reason=reason,
        note=note,
        created_at=get_current_time(),
        **{SUBJECT_COLUMNS[subject_type].key: subject_id},
    )
    if is_created and subject_type is FlagSubjectType.POST:
        hide_post_at_threshold(db.session.get_one(Post, subject_id))
    return is_created


def get_subject_author_id(user: User, subject_type: FlagSubjectType, subject_id: UUID) -> UUID:
    match subject_type:
        case FlagSubjectType.POST:
            return lock_visible_post(user, subject_id).author_id
        case FlagSubjectType.COMMENT:
            return get_visible_comment(user, subject_id).author_id
        case FlagSubjectType.USER:
            # No visibility condition: a block must not protect a user from being flagged.
            if db.session.get(User, subject_id) is None:
                raise NotFoundError("user_not_found", f"user_id={subject_id} does not exist")
            return subject_id


def hide_post_at_threshold(post: Post) -> None:
    """Counts open flags only, so a restored post needs HIDING_FLAG_COUNT new reporters. Requires post's row lock."""
    open_flag_count = db.session.scalars(
        select(func.count()).where(ContentFlag.post_id == post.id, ContentFlag.resolved_at.is_(None))
    ).one()
    if open_flag_count >= HIDING_FLAG_COUNT:
        post.state = PostState.UNDER_REVIEW
        request_pull([post.author_id])
