from dataclasses import dataclass
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, CompoundSelect, Select, and_, or_, select
from sqlalchemy.orm import InstrumentedAttribute

from layon.authorization.groups import select_active_group_ids, select_administered_group_ids
from layon.authorization.users import select_friend_ids, select_hidden_user_ids
from layon.posts.models import Audience, Comment, Post, PostState


@dataclass(frozen=True)
class AllowedKeys:
    column: InstrumentedAttribute[Any]
    values: Select[UUID] | CompoundSelect[UUID]


@dataclass(frozen=True)
class PostGrant:
    """One reason for which a user may see a post. The keys are separate so that the feed can scan an index per key."""

    condition: ColumnElement[bool]
    keys: AllowedKeys | None = None

    def build_condition(self) -> ColumnElement[bool]:
        if self.keys is None:
            return self.condition
        return and_(self.condition, self.keys.column.in_(self.keys.values))


@dataclass(frozen=True)
class PostGrants:
    own: PostGrant
    public: PostGrant
    friends: PostGrant
    groups: PostGrant

    def get_all(self) -> list[PostGrant]:
        return [self.own, self.public, self.friends, self.groups]


def get_post_grants(user_id: UUID) -> PostGrants:
    group_ids = select_active_group_ids(user_id)
    # A CTE, so that the grants plan and run it once.
    hidden_user_ids = select(select_hidden_user_ids(user_id).cte())
    is_shared = and_(Post.state == PostState.PUBLISHED, Post.author_id.not_in(hidden_user_ids))
    is_own = and_(
        Post.author_id == user_id,
        Post.state != PostState.DELETED,
        or_(Post.group_id.is_(None), Post.group_id.in_(group_ids)),
    )
    return PostGrants(
        own=PostGrant(is_own),
        public=PostGrant(and_(is_shared, Post.audience == Audience.PUBLIC)),
        friends=PostGrant(
            and_(is_shared, Post.audience != Audience.GROUP), AllowedKeys(Post.author_id, select_friend_ids(user_id))
        ),
        groups=PostGrant(and_(is_shared, Post.audience == Audience.GROUP), AllowedKeys(Post.group_id, group_ids)),
    )


def can_view_post(user_id: UUID) -> ColumnElement[bool]:
    return or_(*(grant.build_condition() for grant in get_post_grants(user_id).get_all()))


def can_delete_post(user_id: UUID) -> ColumnElement[bool]:
    return or_(Post.author_id == user_id, Post.group_id.in_(select_administered_group_ids(user_id)))


def is_comment_listed(user_id: UUID) -> ColumnElement[bool]:
    """Match the comments that user_id sees under a post that they may see."""
    return and_(~Comment.is_deleted, Comment.author_id.not_in(select_hidden_user_ids(user_id)))


def can_view_comment(user_id: UUID) -> ColumnElement[bool]:
    return and_(is_comment_listed(user_id), Comment.post.has(can_view_post(user_id)))


def can_delete_comment(user_id: UUID) -> ColumnElement[bool]:
    return or_(Comment.author_id == user_id, Comment.post.has(can_delete_post(user_id)))
