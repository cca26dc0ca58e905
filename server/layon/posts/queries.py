from uuid import UUID

from sqlalchemy import Select, exists, func, select
from sqlalchemy.orm import joinedload, with_expression

from layon.accounts.models import User
from layon.authorization.posts import can_view_post, is_comment_listed
from layon.core.database import db
from layon.core.errors import NotFoundError
from layon.groups.models import Group
from layon.posts.models import Comment, Like, Post


def select_posts(user_id: UUID) -> Select[Post]:
    """Select posts with everything that PostSchema serialises for user_id. The caller adds the visibility condition."""
    like_count = select(func.count()).where(Like.post_id == Post.id)
    comment_count = select(func.count()).where(Comment.post_id == Post.id, is_comment_listed(user_id))
    return (
        select(Post)
        .options(
            joinedload(Post.author, innerjoin=True),
            joinedload(Post.group).load_only(Group.name),
            with_expression(Post.like_count, like_count.scalar_subquery()),
            with_expression(Post.is_liked, exists().where(Like.post_id == Post.id, Like.user_id == user_id)),
            with_expression(Post.comment_count, comment_count.scalar_subquery()),
        )
        # with_expression skips a post that the session has already loaded.
        .execution_options(populate_existing=True)
    )


def load_post(user: User, post_id: UUID) -> Post:
    """Load the response to a write that is already authorised."""
    return db.session.scalars(select_posts(user.id).where(Post.id == post_id)).one()


def get_visible_post(user: User, post_id: UUID) -> Post:
    return require_visible_post(select_posts(user.id), user, post_id)


def lock_visible_post(user: User, post_id: UUID) -> Post:
    """Lock the post's row, which orders its edits, comments, likes, flags and deletion."""
    return require_visible_post(select(Post).with_for_update(key_share=True), user, post_id)


def require_visible_post(statement: Select[Post], user: User, post_id: UUID) -> Post:
    post = db.session.scalar(statement.where(Post.id == post_id, can_view_post(user.id)))
    if post is None:
        raise NotFoundError("post_not_found", f"post_id={post_id} does not exist or is not visible")
    return post
