from dataclasses import asdict, dataclass, replace
from datetime import datetime
from typing import TypedDict
from uuid import UUID

from sqlalchemy import ColumnElement, delete, exists, select, update

from layon.accounts.models import User
from layon.authorization.moderation import is_posting_suspended
from layon.authorization.posts import can_delete_post
from layon.core.clock import cap_at_current_time, get_current_time
from layon.core.database import AnyRow, db
from layon.core.errors import ConflictError, ForbiddenError, InvalidFieldError
from layon.core.inserts import insert_if_absent
from layon.core.replays import create_once
from layon.deferred_jobs.models import JobKind
from layon.deferred_jobs.tasks import defer_job, register_job
from layon.groups.models import Group
from layon.groups.queries import select_joined_group
from layon.media.operations import require_own_media
from layon.notifications.operations import request_pull
from layon.posts.models import Audience, Comment, Like, Post, PostState
from layon.posts.queries import load_post, lock_visible_post


@dataclass(frozen=True)
class PostContent:
    text: str
    audience: Audience
    group_id: UUID | None
    media_keys: list[UUID]


class PostChanges(TypedDict, total=False):
    text: str
    audience: Audience
    group_id: UUID | None
    media_keys: list[UUID]


def create_post(user: User, post_id: UUID, content: PostContent, created_at: datetime | None) -> tuple[AnyRow, bool]:
    """Publish content. Returns (post, is_created)."""
    content = normalize_group_id(content)
    # A replay succeeds even if user has since left the group or been suspended.
    if db.session.get(Post, post_id) is None:
        validate_content(user, content)
    _, is_created = create_once(
        Post,
        post_id,
        "author_id",
        author_id=user.id,
        created_at=cap_at_current_time(created_at),
        received_at=get_current_time(),
        **asdict(content),
    )
    return load_post(user, post_id), is_created


def update_post(user: User, post_id: UUID, changes: PostChanges) -> AnyRow:
    """Apply changes to a post of user. Sets edited_at only if the content differs."""
    post = lock_visible_post(user, post_id)
    if post.author_id != user.id:
        raise ForbiddenError("not_post_author", f"user_id={user.id} is not the author of post_id={post_id}")

    stored_content = PostContent(post.text, post.audience, post.group_id, post.media_keys)
    content = normalize_group_id(replace(stored_content, **changes))
    if content != stored_content:
        validate_content(user, content)
        if (content.audience, content.group_id) != (post.audience, post.group_id):
            require_changeable_audience(post)
        db.session.execute(
            update(Post).where(Post.id == post_id).values(edited_at=get_current_time(), **asdict(content))
        )
    return load_post(user, post_id)


def delete_post(user: User, post_id: UUID) -> None:
    """Idempotent; user must be the author, or an admin of the post's group."""
    is_stored = exists().where(Post.id == post_id, Post.state != PostState.DELETED)
    if not erase_post(user, post_id, can_delete_post(user.id)) and db.session.scalar(select(is_stored)):
        lock_visible_post(user, post_id)
        raise ForbiddenError("not_post_author", f"user_id={user.id} may not delete post_id={post_id}")


def erase_post(actor: User, post_id: UUID, *conditions: ColumnElement[bool]) -> bool:
    """Replace the post with its tombstone if it matches conditions. Returns whether it did."""
    author_id = db.session.scalar(
        update(Post)
        .where(Post.id == post_id, Post.state != PostState.DELETED, *conditions)
        .values(state=PostState.DELETED, text="", media_keys=[])
        .returning(Post.author_id)
    )
    if author_id is None:
        return False
    defer_job(JobKind.PURGE_POST, post_id)
    request_pull({author_id} - {actor.id})
    return True


@register_job(JobKind.PURGE_POST)
def purge_post(post_id: UUID) -> None:
    """Erase the comments and likes of a deleted post. Nobody can see them by then."""
    db.session.execute(update(Comment).where(Comment.post_id == post_id).values(is_deleted=True, text=""))
    db.session.execute(delete(Like).where(Like.post_id == post_id))


def set_like(user: User, post_id: UUID, is_liked: bool) -> None:
    lock_visible_post(user, post_id)
    if is_liked:
        insert_if_absent(Like, post_id=post_id, user_id=user.id)
    else:
        db.session.execute(delete(Like).where(Like.post_id == post_id, Like.user_id == user.id))


def require_posting_allowed(user: User) -> None:
    if db.session.scalar(select(is_posting_suspended(user))):
        raise ForbiddenError("posting_suspended", f"user_id={user.id} is suspended from posting")


def normalize_group_id(content: PostContent) -> PostContent:
    """Clear group_id unless the audience is a group, which requires it."""
    if content.audience is not Audience.GROUP:
        return replace(content, group_id=None)
    if content.group_id is None:
        raise InvalidFieldError("invalid_input", "groupId", "groupId is required for audience=group")
    return content


def validate_content(user: User, content: PostContent) -> None:
    if not content.text and not content.media_keys:
        raise InvalidFieldError("invalid_input", "text", "text is required when mediaKeys is empty")
    require_posting_allowed(user)
    if content.media_keys:
        require_own_media(user, content.media_keys, "mediaKeys")
    if content.group_id is not None:
        # The lock keeps the group from being deleted before the post is stored.
        own_group = select_joined_group(user.id, content.group_id).with_only_columns(Group.id)
        if db.session.scalar(own_group.with_for_update(read=True)) is None:
            raise ForbiddenError("not_group_member", f"user_id={user.id} is not active in group_id={content.group_id}")


def require_changeable_audience(post: Post) -> None:
    """Keep what others wrote for a restricted audience from reaching another one."""
    has_other_commenter = exists().where(
        Comment.post_id == post.id, Comment.author_id != post.author_id, ~Comment.is_deleted
    )
    if post.audience is not Audience.PUBLIC and db.session.scalar(select(has_other_commenter)):
        raise ConflictError("audience_locked", f"post_id={post.id} has comments written for audience={post.audience}")
