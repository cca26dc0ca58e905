from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import ColumnElement, Select, select, true, tuple_, union

from layon.accounts.models import User
from layon.authorization.posts import PostGrant, get_post_grants
from layon.core.database import db
from layon.posts.models import Audience, Post
from layon.posts.queries import select_posts

DEFAULT_PAGE_SIZE = 20
MAX_PAGE_SIZE = 100
NEWEST_FIRST = (Post.received_at.desc(), Post.id.desc())


class FeedFilter(StrEnum):
    ALL = "all"
    FRIENDS = "friends"
    GROUPS = "groups"


class FeedCursor(NamedTuple):
    received_at: datetime
    post_id: UUID


@dataclass(frozen=True)
class FeedQuery:
    filter: FeedFilter
    limit: int
    group_id: UUID | None = None
    author_id: UUID | None = None
    cursor: FeedCursor | None = None


@dataclass(frozen=True)
class FeedPage:
    posts: Sequence[Post]
    next_cursor: FeedCursor | None


def get_feed_page(user: User, query: FeedQuery) -> FeedPage:
    """Return the posts after query.cursor that user may see, newest first.

    Each grant is a branch of a UNION that reads its own partial index in order. With can_view_post's OR, PostgreSQL
    would instead scan the posts of every user until it has filled the page.
    """
    # The extra row tells whether a next page exists.
    row_count = query.limit + 1
    conditions = build_query_conditions(query)
    branches = union(*(select_newest(grant, conditions, row_count) for grant in get_filter_grants(user, query.filter)))
    page = branches.order_by(*(column.desc() for column in branches.selected_columns)).limit(row_count).subquery()
    posts = db.session.scalars(select_posts(user.id).join(page, page.c.id == Post.id).order_by(*NEWEST_FIRST)).all()

    if len(posts) < row_count:
        return FeedPage(posts, next_cursor=None)
    last_post = posts[query.limit - 1]
    return FeedPage(posts[: query.limit], FeedCursor(last_post.received_at, last_post.id))


def get_filter_grants(user: User, feed_filter: FeedFilter) -> list[PostGrant]:
    grants = get_post_grants(user.id)
    match feed_filter:
        case FeedFilter.ALL:
            return grants.get_all()
        case FeedFilter.FRIENDS:
            return [grants.friends, PostGrant(grants.own.condition & (Post.audience != Audience.GROUP))]
        case FeedFilter.GROUPS:
            return [grants.groups, PostGrant(grants.own.condition & (Post.audience == Audience.GROUP))]


def build_query_conditions(query: FeedQuery) -> list[ColumnElement[bool]]:
    conditions = []
    if query.group_id is not None:
        conditions.append(Post.group_id == query.group_id)
    if query.author_id is not None:
        conditions.append(Post.author_id == query.author_id)
    if query.cursor is not None:
        conditions.append(tuple_(Post.received_at, Post.id) < query.cursor)
    return conditions


def select_newest(grant: PostGrant, conditions: list[ColumnElement[bool]], row_count: int) -> Select[datetime, UUID]:
    """Select the newest row_count posts of grant; of each friend or group, if grant has keys."""
    newest = select(Post.received_at, Post.id).where(grant.condition, *conditions)
    newest = newest.order_by(*NEWEST_FIRST).limit(row_count)
    if grant.keys is None:
        return newest
    keys = grant.keys.values.subquery()
    newest_of_key = newest.where(grant.keys.column == keys.c[0]).correlate(keys).lateral()
    return select(newest_of_key.c.received_at, newest_of_key.c.id).join_from(keys, newest_of_key, true())
