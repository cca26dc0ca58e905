from collections.abc import Sequence
from datetime import datetime
from textwrap import shorten
from uuid import UUID

from sqlalchemy import ColumnElement, exists, func, select, true, update

from layon.accounts.models import User
from layon.accounts.queries import label_user_summary
from layon.authorization.posts import can_delete_comment, can_view_comment, can_view_post, is_comment_listed
from layon.core.clock import cap_at_current_time
from layon.core.database import AnyRow, AnySelect, db
from layon.core.errors import ConflictError, ForbiddenError, NotFoundError
from layon.core.replays import create_once
from layon.core.text_queries import prepare_text_query
from layon.notifications.models import NotificationKind
from layon.notifications.operations import create_notifications
from layon.posts.models import MAX_COMMENT_COUNT, Comment, Post
from layon.posts.operations import require_posting_allowed
from layon.posts.queries import lock_visible_post, require_visible_post

NOTIFICATION_EXCERPT_LENGTH = 60
FIRST_COMMENT_COUNT = 20


def select_listed_comments(user_id: UUID) -> AnySelect:
    """Select CommentSchema's fields, oldest first. The caller adds the condition on the post."""
    return (
        select(Comment.__table__, *label_user_summary("author"))
        .join(User, User.id == Comment.author_id)
        .where(is_comment_listed(user_id))
        .order_by(Comment.created_at, Comment.id)
    )


@prepare_text_query
def query_comments(user_id: UUID, post_id: UUID) -> AnySelect:
    return select_listed_comments(user_id).where(Comment.post_id == post_id)


def get_comments(user: User, post_id: UUID) -> Sequence[AnyRow]:
    require_visible_post(user, post_id)
    return query_comments(user.id, post_id).all()


@prepare_text_query
def query_first_comments(user_id: UUID, post_ids: list[UUID]) -> AnySelect:
    first_comments = (
        select(Comment.id)
        .where(Comment.post_id == Post.id, is_comment_listed(user_id))
        .order_by(Comment.created_at, Comment.id)
        .limit(FIRST_COMMENT_COUNT)
        .correlate(Post)
        .lateral()
    )
    comment_ids = (
        select(first_comments.c.id)
        .join_from(Post, first_comments, true())
        .where(Post.id.in_(post_ids), can_view_post(user_id))
    )
    return select_listed_comments(user_id).where(Comment.id.in_(comment_ids))


def get_visible_comment(user: User, comment_id: UUID) -> Comment:
    comment = db.session.scalar(select(Comment).where(Comment.id == comment_id, can_view_comment(user.id)))
    if comment is None:
        raise NotFoundError("comment_not_found", f"comment_id={comment_id} does not exist or is not visible")
    return comment


def create_comment(
    user: User, comment_id: UUID, post_id: UUID, text: str, created_at: datetime | None
) -> tuple[Comment, bool]:
    """Add a comment and notify the post's author. Returns (comment, is_created)."""
    # A replay succeeds even if user has since lost access to the post.
    if db.session.get(Comment, comment_id) is None:
        lock_visible_post(user, post_id)
        require_posting_allowed(user)
        require_comment_capacity(post_id)
    comment, is_created = create_once(
        Comment,
        comment_id,
        "author_id",
        author_id=user.id,
        post_id=post_id,
        text=text,
        created_at=cap_at_current_time(created_at),
    )
    if is_created:
        excerpt = shorten(comment.post.text, NOTIFICATION_EXCERPT_LENGTH, placeholder="…")
        create_notifications(user, [comment.post.author_id], NotificationKind.POST_COMMENTED, post_id, excerpt)
    return comment, is_created


def require_comment_capacity(post_id: UUID) -> None:
    comment_count = db.session.scalars(
        select(func.count()).where(Comment.post_id == post_id, ~Comment.is_deleted)
    ).one()
    if comment_count >= MAX_COMMENT_COUNT:
        raise ConflictError("too_many_comments", f"post_id={post_id} already has {MAX_COMMENT_COUNT} comments")


def delete_comment(user: User, comment_id: UUID) -> None:
    """Idempotent; user must be the comment's author, or allowed to delete its post."""
    erase_comment(comment_id, can_delete_comment(user.id))
    if db.session.scalar(select(exists().where(Comment.id == comment_id, ~Comment.is_deleted))):
        get_visible_comment(user, comment_id)
        raise ForbiddenError("not_comment_author", f"user_id={user.id} may not delete comment_id={comment_id}")


def erase_comment(comment_id: UUID, *conditions: ColumnElement[bool]) -> None:
    """Replace the comment with its tombstone if it matches conditions."""
    db.session.execute(update(Comment).where(Comment.id == comment_id, *conditions).values(is_deleted=True, text=""))
