from uuid import UUID

from sqlalchemy import Select, exists, func, select

from layon.accounts.models import User
from layon.accounts.queries import label_user_summary
from layon.authorization.posts import can_view_post, is_comment_listed
from layon.core.database import AnyRow, AnySelect, prepare_query
from layon.core.errors import NotFoundError
from layon.groups.models import Group
from layon.posts.models import Comment, Like, Post


class PostNotFoundError(NotFoundError):
    def __init__(self, post_id: UUID) -> None:
        super().__init__("post_not_found", f"post_id={post_id} does not exist or is not visible")


def select_posts(user_id: UUID) -> AnySelect:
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


@prepare_query
def query_post(user_id: UUID, post_id: UUID) -> AnySelect:
    return select_posts(user_id).where(Post.id == post_id)


def load_post(user: User, post_id: UUID) -> AnyRow:
    """Load the response to a write that is already authorised."""
    return query_post(user.id, post_id).one()


@prepare_query
def query_visible_post(user_id: UUID, post_id: UUID) -> AnySelect:
    return select_posts(user_id).where(Post.id == post_id, can_view_post(user_id))


def get_visible_post(user: User, post_id: UUID) -> AnyRow:
    post = query_visible_post(user.id, post_id).first()
    if post is None:
        raise PostNotFoundError(post_id)
    return post


@prepare_query
def query_locked_post(user_id: UUID, post_id: UUID) -> Select[Post]:
    return select(Post).where(Post.id == post_id, can_view_post(user_id)).with_for_update(key_share=True)


def lock_visible_post(user: User, post_id: UUID) -> Post:
    """Lock the post's row, which orders its edits, comments, likes, flags and deletion."""
    post = query_locked_post(user.id, post_id).scalar()
    if post is None:
        raise PostNotFoundError(post_id)
    return post


@prepare_query
def query_post_visibility(user_id: UUID, post_id: UUID) -> Select[bool]:
    return select(exists().where(Post.id == post_id, can_view_post(user_id)))


def require_visible_post(user: User, post_id: UUID) -> None:
    if not query_post_visibility(user.id, post_id).scalar_one():
        raise PostNotFoundError(post_id)
