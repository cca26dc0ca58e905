from collections.abc import Sequence
from datetime import datetime
from http import HTTPStatus
from typing import Any
from uuid import UUID

from layon.accounts.authentication import get_current_user
from layon.core.blueprint import Blueprint
from layon.core.database import AnyRow, commit_transaction
from layon.core.replays import get_creation_status
from layon.posts import comments, feed, operations, queries, schemas
from layon.posts.models import Comment

blueprint = Blueprint("posts", __name__)


@blueprint.get("/posts")
@blueprint.arguments(schemas.FeedQuerySchema, location="query", as_kwargs=True)
@blueprint.response(HTTPStatus.OK, schemas.FeedPageSchema)
def get_feed_page(**query: Any) -> feed.FeedPage:
    """List the posts that the caller may see, newest first. Pass nextCursor as cursor for the next page."""
    return feed.get_feed_page(get_current_user(), feed.FeedQuery(**query))


@blueprint.post("/posts")
@blueprint.arguments(schemas.PostCreationSchema, as_kwargs=True)
@blueprint.response(HTTPStatus.CREATED, schemas.PostSchema)
@blueprint.alt_response(HTTPStatus.OK, schema=schemas.PostSchema, success=True)
def create_post(post_id: UUID, created_at: datetime | None, **content: Any) -> tuple[AnyRow, HTTPStatus]:
    post, is_created = operations.create_post(
        get_current_user(), post_id, operations.PostContent(**content), created_at
    )
    commit_transaction()
    return post, get_creation_status(is_created)


@blueprint.get("/posts/<uuid:post_id>")
@blueprint.response(HTTPStatus.OK, schemas.PostSchema)
def get_post(post_id: UUID) -> AnyRow:
    return queries.get_visible_post(get_current_user(), post_id)


@blueprint.patch("/posts/<uuid:post_id>")
@blueprint.arguments(schemas.PostUpdateSchema)
@blueprint.response(HTTPStatus.OK, schemas.PostSchema)
def update_post(changes: operations.PostChanges, post_id: UUID) -> AnyRow:
    post = operations.update_post(get_current_user(), post_id, changes)
    commit_transaction()
    return post


@blueprint.delete("/posts/<uuid:post_id>")
@blueprint.response(HTTPStatus.NO_CONTENT)
def delete_post(post_id: UUID) -> None:
    operations.delete_post(get_current_user(), post_id)
    commit_transaction()


@blueprint.put("/posts/<uuid:post_id>/like")
@blueprint.arguments(schemas.LikeSchema, as_kwargs=True)
@blueprint.response(HTTPStatus.NO_CONTENT)
def set_like(post_id: UUID, is_liked: bool) -> None:
    operations.set_like(get_current_user(), post_id, is_liked)
    commit_transaction()


@blueprint.get("/posts/<uuid:post_id>/comments")
@blueprint.response(HTTPStatus.OK, schemas.CommentSchema(many=True))
def get_comments(post_id: UUID) -> Sequence[AnyRow]:
    """List a post's comments, at most 500, oldest first."""
    return comments.get_comments(get_current_user(), post_id)


@blueprint.get("/comments")
@blueprint.arguments(schemas.CommentFilterSchema, location="query", as_kwargs=True)
@blueprint.response(HTTPStatus.OK, schemas.CommentSchema(many=True))
def get_first_comments(post_ids: list[UUID]) -> Sequence[AnyRow]:
    """List the 20 oldest comments of each post. A post that the caller may not see has none."""
    return comments.query_first_comments(get_current_user().id, post_ids).all()


@blueprint.post("/comments")
@blueprint.arguments(schemas.CommentCreationSchema, as_kwargs=True)
@blueprint.response(HTTPStatus.CREATED, schemas.CommentSchema)
@blueprint.alt_response(HTTPStatus.OK, schema=schemas.CommentSchema, success=True)
def create_comment(
    comment_id: UUID, post_id: UUID, text: str, created_at: datetime | None
) -> tuple[Comment, HTTPStatus]:
    comment, is_created = comments.create_comment(get_current_user(), comment_id, post_id, text, created_at)
    commit_transaction()
    return comment, get_creation_status(is_created)


@blueprint.delete("/comments/<uuid:comment_id>")
@blueprint.response(HTTPStatus.NO_CONTENT)
def delete_comment(comment_id: UUID) -> None:
    comments.delete_comment(get_current_user(), comment_id)
    commit_transaction()
