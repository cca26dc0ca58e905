from datetime import UTC
from typing import Any
from uuid import UUID

from marshmallow import ValidationError, fields, validate
from marshmallow.types import Validator
from webargs.fields import DelimitedList

from layon.accounts.schemas import UserSummarySchema
from layon.core.schemas import BaseSchema, Text, Timestamp
from layon.posts.feed import DEFAULT_PAGE_SIZE, MAX_PAGE_SIZE, FeedCursor, FeedFilter
from layon.posts.models import MAX_COMMENT_LENGTH, MAX_PHOTO_COUNT, MAX_POST_LENGTH, Audience, PostState


class Cursor(fields.Field[FeedCursor]):
    """A FeedCursor as "<received_at>_<post_id>", which needs no escaping in a query string."""

    def __init__(self, **options: Any) -> None:
        super().__init__(metadata={"type": "string"}, **options)

    def _serialize(self, value: FeedCursor | None, attr: str | None, obj: Any, **kwargs: Any) -> str | None:
        return None if value is None else f"{value.received_at.astimezone(UTC):%Y-%m-%dT%H:%M:%S.%fZ}_{value.post_id}"

    def _deserialize(self, value: Any, attr: str | None, data: Any, **kwargs: Any) -> FeedCursor:
        received_at, _, post_id = str(value).partition("_")
        return FeedCursor(Timestamp().deserialize(received_at), fields.UUID().deserialize(post_id))


def validate_distinct_keys(media_keys: list[UUID]) -> None:
    if len(set(media_keys)) < len(media_keys):
        raise ValidationError("Must not contain duplicates.")


MEDIA_KEYS_VALIDATORS: list[Validator] = [validate.Length(max=MAX_PHOTO_COUNT), validate_distinct_keys]


class PostSchema(BaseSchema):
    id = fields.UUID(required=True)
    author_id = fields.UUID(required=True)
    author = fields.Nested(UserSummarySchema, required=True)
    text = fields.String(required=True)
    audience = fields.Enum(Audience, by_value=True, required=True)
    group_id = fields.UUID(required=True, allow_none=True)
    group_name = fields.String(required=True, allow_none=True)
    media_keys = fields.List(fields.UUID(), required=True)
    state = fields.Enum(PostState, by_value=True, required=True)
    created_at = Timestamp(required=True)
    received_at = Timestamp(required=True)
    edited_at = Timestamp(required=True, allow_none=True)
    like_count = fields.Integer(required=True)
    is_liked = fields.Boolean(required=True)
    comment_count = fields.Integer(required=True)


class PostCreationSchema(BaseSchema):
    post_id = fields.UUID(data_key="id", required=True)
    text = Text(max_length=MAX_POST_LENGTH, load_default="")
    audience = fields.Enum(Audience, by_value=True, required=True)
    group_id = fields.UUID(load_default=None)
    media_keys = fields.List(fields.UUID(), validate=MEDIA_KEYS_VALIDATORS, load_default=list)
    created_at = Timestamp(load_default=None)


class PostUpdateSchema(BaseSchema):
    text = Text(max_length=MAX_POST_LENGTH)
    audience = fields.Enum(Audience, by_value=True)
    group_id = fields.UUID(allow_none=True)
    media_keys = fields.List(fields.UUID(), validate=MEDIA_KEYS_VALIDATORS)


class FeedQuerySchema(BaseSchema):
    filter = fields.Enum(FeedFilter, by_value=True, load_default=FeedFilter.ALL)
    group_id = fields.UUID()
    author_id = fields.UUID()
    cursor = Cursor()
    limit = fields.Integer(validate=validate.Range(1, MAX_PAGE_SIZE), load_default=DEFAULT_PAGE_SIZE)


class FeedPageSchema(BaseSchema):
    posts = fields.List(fields.Nested(PostSchema), required=True)
    next_cursor = Cursor(required=True, allow_none=True)


class LikeSchema(BaseSchema):
    is_liked = fields.Boolean(required=True)


class CommentSchema(BaseSchema):
    id = fields.UUID(required=True)
    post_id = fields.UUID(required=True)
    author_id = fields.UUID(required=True)
    author = fields.Nested(UserSummarySchema, required=True)
    text = fields.String(required=True)
    is_deleted = fields.Boolean(required=True)
    created_at = Timestamp(required=True)


class CommentFilterSchema(BaseSchema):
    post_ids = DelimitedList(fields.UUID(), required=True, validate=validate.Length(max=DEFAULT_PAGE_SIZE))


class CommentCreationSchema(BaseSchema):
    comment_id = fields.UUID(data_key="id", required=True)
    post_id = fields.UUID(required=True)
    text = Text(min_length=1, max_length=MAX_COMMENT_LENGTH, required=True)
    created_at = Timestamp(load_default=None)
