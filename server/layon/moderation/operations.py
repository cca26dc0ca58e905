"""What a moderator does."""

from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from sqlalchemy import RowMapping, Subquery, Text, Uuid, case, cast, func, select, update
from sqlalchemy.dialects.postgresql import ARRAY, insert
from sqlalchemy.orm import aliased, joinedload

from layon.accounts.models import User, UserRole
from layon.authorization.moderation import is_moderator
from layon.core.clock import get_current_time
from layon.core.database import db
from layon.core.errors import ForbiddenError, NotFoundError
from layon.moderation.models import SUBJECT_COLUMNS, ContentFlag, FlagSubjectType, PostingSuspension
from layon.notifications.operations import request_pull
from layon.observations.models import ObservationStatus, SentinelObservation
from layon.posts.comments import erase_comment
from layon.posts.models import Comment, Post, PostState
from layon.posts.operations import erase_post

MAX_QUEUE_LENGTH = 100
MAX_LISTED_NOTE_COUNT = 5
SUSPENSION_DURATION = timedelta(days=30)


def require_moderator(user: User) -> None:
    if not is_moderator(user):
        raise ForbiddenError("not_moderator", f"user_id={user.id} has role={user.role}")


def select_open_flag_summaries() -> Subquery:
    notes = func.array_agg(ContentFlag.note).filter(ContentFlag.note != "")
    return (
        select(
            *SUBJECT_COLUMNS.values(),
            func.count().label("flag_count"),
            func.min(ContentFlag.created_at).label("first_flagged_at"),
            func.array_agg(ContentFlag.reason.distinct()).label("reasons"),
            func.coalesce(notes[1:MAX_LISTED_NOTE_COUNT], cast([], ARRAY(Text))).label("notes"),
        )
        .where(ContentFlag.resolved_at.is_(None))
        .group_by(*SUBJECT_COLUMNS.values())
        .subquery()
    )


def get_flagged_subjects(user: User) -> Sequence[RowMapping]:
    """Return a FlaggedSubjectSchema row per subject with an open flag: the most flagged first, then the oldest."""
    require_moderator(user)
    flags = select_open_flag_summaries()
    author = aliased(User, name="author")
    subject_type = case(
        (Post.id.is_not(None), FlagSubjectType.POST),
        (Comment.id.is_not(None), FlagSubjectType.COMMENT),
        else_=FlagSubjectType.USER,
    )
    statement = (
        select(
            flags,
            author,
            subject_type.label("subject_type"),
            func.coalesce(Post.id, Comment.id, author.id).label("subject_id"),
            func.coalesce(Post.text, Comment.text, "").label("text"),
            func.coalesce(Post.media_keys, cast([], ARRAY(Uuid))).label("media_keys"),
            Post.state.is_not_distinct_from(PostState.UNDER_REVIEW).label("is_hidden"),
        )
        .outerjoin_from(flags, Post, (Post.id == flags.c.post_id) & (Post.state != PostState.DELETED))
        .outerjoin(Comment, (Comment.id == flags.c.comment_id) & ~Comment.is_deleted)
        .join(author, author.id == func.coalesce(Post.author_id, Comment.author_id, flags.c.user_id))
        .order_by(flags.c.flag_count.desc(), flags.c.first_flagged_at)
        .limit(MAX_QUEUE_LENGTH)
    )
    return db.session.execute(statement).mappings().all()


def review_flags(user: User, subject_type: FlagSubjectType, subject_id: UUID, is_upheld: bool) -> None:
    """Resolve a subject's open flags, and sanction or restore it. Does nothing if it has no open flag."""
    require_moderator(user)
    if subject_type is FlagSubjectType.POST:
        # Waits for a concurrent flag, which could otherwise hide the post after its review.
        db.session.get(Post, subject_id, with_for_update={"key_share": True})
    resolved_flag_ids = db.session.scalars(
        update(ContentFlag)
        .where(SUBJECT_COLUMNS[subject_type] == subject_id, ContentFlag.resolved_at.is_(None))
        .values(resolved_at=get_current_time())
        .returning(ContentFlag.id)
    ).all()
    if not resolved_flag_ids:
        return

    match subject_type:
        case FlagSubjectType.POST if is_upheld:
            erase_post(user, subject_id)
        case FlagSubjectType.POST:
            restore_post(subject_id)
        case FlagSubjectType.COMMENT if is_upheld:
            erase_comment(subject_id)
        case FlagSubjectType.USER if is_upheld:
            suspend_user(subject_id)


def restore_post(post_id: UUID) -> None:
    author_ids = db.session.scalars(
        update(Post)
        .where(Post.id == post_id, Post.state == PostState.UNDER_REVIEW)
        .values(state=PostState.PUBLISHED)
        .returning(Post.author_id)
    )
    request_pull(author_ids)


def suspend_user(user_id: UUID) -> None:
    """Remove user_id's profile photo, and refuse their posts and comments for SUSPENSION_DURATION."""
    ends_at = get_current_time() + SUSPENSION_DURATION
    db.session.execute(
        insert(PostingSuspension)
        .values(user_id=user_id, ends_at=ends_at)
        .on_conflict_do_update(index_elements=[PostingSuspension.user_id], set_={"ends_at": ends_at})
    )
    db.session.execute(update(User).where(User.id == user_id).values(photo_key=None))
    request_pull([user_id])


def get_observations(user: User, status: ObservationStatus) -> Sequence[SentinelObservation]:
    """Return the observations with status: the oldest first, or the newest first once they are closed."""
    require_moderator(user)
    created_at = SentinelObservation.created_at
    return db.session.scalars(
        select(SentinelObservation)
        .where(SentinelObservation.status == status)
        .options(joinedload(SentinelObservation.user, innerjoin=True))
        .order_by(created_at.desc() if status is ObservationStatus.CLOSED else created_at)
        .limit(MAX_QUEUE_LENGTH)
    ).all()


def set_observation_status(user: User, observation_id: UUID, status: ObservationStatus) -> SentinelObservation:
    require_moderator(user)
    observation = db.session.get(SentinelObservation, observation_id, with_for_update=True)
    if observation is None:
        raise NotFoundError("observation_not_found", f"observation_id={observation_id} does not exist")
    if observation.status is not status:
        observation.status = status
        request_pull([observation.user_id])
    return observation


def set_user_role(email: str, role: UserRole) -> bool:
    """Give role to the account with the Google address email. Returns whether there is one."""
    user_ids = db.session.scalars(
        update(User).where(func.lower(User.email) == email.lower()).values(role=role).returning(User.id)
    ).all()
    request_pull(user_ids)
    return bool(user_ids)
