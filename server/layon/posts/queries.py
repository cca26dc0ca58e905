from typing import Any
from uuid import UUID

from sqlalchemy import Select, exists, func, select

from layon.accounts.models import User
from layon.accounts.queries import label_user_summary
from layon.authorization.posts import can_view_post, is_comment_listed
from layon.core.database import AnyRow, db
from layon.core.errors import NotFoundError
from layon.groups.models import Group
from layon.posts.models import Comment, Like, Post


class PostNotFoundError(NotFoundError):
    def __init__(self, post_id: UUID) -> None:
        super().__init__("post_not_found", f"post_id={post_id} does not exist or is not visible")


def select_posts(user_id: UUID) -> Select[*tuple[Any, ...]]:
    """Select posts with everything that PostSchema serialises for user_id. The caller adds the visibility condition."""
    like_count = select(func.count()).where(Like.post_id == Post.id)
    comment_count = select(func.count()).where(Comment.post_id == Post.id, is_comment_listed(user_id))
    return (
        select(
            Post.__table__,
            *label_user_summary("author"),
            Group.name.label("group_name"),
            like_count.label("like_count"),
            exists().where(Like.post_id == Post.id, Like.user_id == user_id).label("is_liked"),
            comment_count.label("comment_count"),
        )
        .join(User, User.id == Post.author_id)
        .outerjoin(Group, Group.id == Post.group_id)
    )


def load_post(user: User, post_id: UUID) -> AnyRow:
    """Load the response to a write that is already authorised."""
    return db.session.execute(select_posts(user.id).where(Post.id == post_id)).one()


def get_visible_post(user: User, post_id: UUID) -> AnyRow:
    post = db.session.execute(select_posts(user.id).where(Post.id == post_id, can_view_post(user.id))).first()
    if post is None:
        raise PostNotFoundError(post_id)
    return post


def lock_visible_post(user: User, post_id: UUID) -> Post:
    """Lock the post's row, which orders its edits, comments, likes, flags and deletion."""
    return require_visible_post(select(Post).with_for_update(key_share=True), user, post_id)


def require_visible_post(statement: Select[Post], user: User, post_id: UUID) -> Post:
    post = db.session.scalar(statement.where(Post.id == post_id, can_view_post(user.id)))
    if post is None:
        raise PostNotFoundError(post_id)
    return post
