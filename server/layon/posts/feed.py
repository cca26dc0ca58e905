from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum
from functools import cache
from typing import Any, NamedTuple, cast
from uuid import UUID

from sqlalchemy import (
    BindParameter,
    ColumnElement,
    DateTime,
    Integer,
    Select,
    Uuid,
    bindparam,
    func,
    literal_column,
    select,
    true,
    tuple_,
    union,
)
from sqlalchemy.orm import InstrumentedAttribute
from sqlalchemy.sql.visitors import replacement_traverse

from layon.accounts.models import User
from layon.authorization.posts import AllowedKeys, PostGrant, get_post_grants
from layon.core.database import AnyRow, AnySelect, get_connection
from layon.core.schemas import MAX_TIMESTAMP
from layon.posts.models import Audience, Post
from layon.posts.queries import select_posts

DEFAULT_PAGE_SIZE = 20
MAX_PAGE_SIZE = 100
# Above this many friends, a page is likely to be among everyone's RECENT_POST_COUNT newest posts.
MANY_KEYS_THRESHOLD = 300
RECENT_POST_COUNT = 5000
NEWEST_FIRST = (Post.received_at.desc(), Post.id.desc())

# The authorization functions only pass their user_id on to SQL, so a bound parameter can replace it.
VIEWER_ID = cast(UUID, bindparam("viewer_id", type_=Uuid))
ROW_COUNT = bindparam("row_count", type_=Integer, literal_execute=True)
OPTIONAL_CONDITIONS = {
    "group_id": Post.group_id == bindparam("group_id"),
    "author_id": Post.author_id == bindparam("author_id"),
}
IS_AFTER_CURSOR = tuple_(Post.received_at, Post.id) < tuple_(
    bindparam("received_at", type_=DateTime(timezone=True)), bindparam("post_id", type_=Uuid)
)


class FeedFilter(StrEnum):
    ALL = "all"
    FRIENDS = "friends"
    GROUPS = "groups"


class FeedCursor(NamedTuple):
    received_at: datetime
    post_id: UUID


# Lets every page share one statement, which PostgreSQL takes longer to plan than to run.
FIRST_PAGE_CURSOR = FeedCursor(MAX_TIMESTAMP, UUID(int=0))


@dataclass(frozen=True)
class FeedQuery:
    filter: FeedFilter
    limit: int
    group_id: UUID | None = None
    author_id: UUID | None = None
    cursor: FeedCursor = FIRST_PAGE_CURSOR


@dataclass(frozen=True)
class FeedPage:
    posts: Sequence[AnyRow]
    next_cursor: FeedCursor | None


def get_feed_page(user: User, query: FeedQuery) -> FeedPage:
    """Return the posts after query.cursor that user may see, newest first."""
    # The extra row tells whether a next page exists.
    row_count = query.limit + 1
    condition_names = tuple(name for name in OPTIONAL_CONDITIONS if getattr(query, name) is not None)
    parameters = {
        "viewer_id": user.id,
        "row_count": row_count,
        "group_id": query.group_id,
        "author_id": query.author_id,
        **query.cursor._asdict(),
    }
    # Only group posts have a group_id, so scanning each friend's posts would find nothing.
    feed_filter = FeedFilter.GROUPS if query.group_id and query.filter is FeedFilter.ALL else query.filter
    posts = get_connection().execute(build_feed_statement(feed_filter, condition_names), parameters).all()

    if len(posts) < row_count:
        return FeedPage(posts, next_cursor=None)
    last_post = posts[query.limit - 1]
    return FeedPage(posts[: query.limit], FeedCursor(last_post.received_at, last_post.id))


# Building this statement takes longer than running it.
@cache
def build_feed_statement(feed_filter: FeedFilter, condition_names: tuple[str, ...]) -> AnySelect:
    """Select the newest ROW_COUNT posts that VIEWER_ID may see.

    Each grant is a branch of a UNION that reads its own partial index in order. With can_view_post's OR, PostgreSQL
    would instead scan the posts of every user until it has filled the page.
    """
    conditions = [IS_AFTER_CURSOR, *(OPTIONAL_CONDITIONS[name] for name in condition_names)]
    branches = union(*(select_newest(grant, conditions) for grant in get_filter_grants(feed_filter)))
    page = branches.order_by(*(column.desc() for column in branches.selected_columns)).limit(ROW_COUNT).subquery()
    statement = select_posts(VIEWER_ID).join(page, page.c.id == Post.id).order_by(*NEWEST_FIRST)
    return cast(AnySelect, replacement_traverse(statement, {}, inline_constant))


def inline_constant(element: Any, **_options: Any) -> Any:
    """Replace a parameter that has a value with SQL text. PostgreSQL then reuses one plan for the partial indexes."""
    if isinstance(element, BindParameter) and not element.required:
        return literal_column(str(element.compile(compile_kwargs={"literal_binds": True})))
    return None


def get_filter_grants(feed_filter: FeedFilter) -> list[PostGrant]:
    grants = get_post_grants(VIEWER_ID)
    match feed_filter:
        case FeedFilter.ALL:
            return grants.get_all()
        case FeedFilter.FRIENDS:
            return [grants.friends, PostGrant(grants.own.condition & (Post.audience != Audience.GROUP))]
        case FeedFilter.GROUPS:
            return [grants.groups, PostGrant(grants.own.condition & (Post.audience == Audience.GROUP))]


def select_newest(grant: PostGrant, conditions: list[ColumnElement[bool]]) -> Select[datetime, UUID]:
    """Select grant's newest ROW_COUNT posts."""
    posts = select(Post.received_at, Post.id).where(grant.condition, *conditions).order_by(*NEWEST_FIRST)
    if grant.keys is None:
        return posts.limit(ROW_COUNT)

    posts_by_key = select_by_key(posts, grant.keys)
    if grant.keys.column is Post.group_id:
        return posts_by_key

    recent_posts = select_among_recent(posts, grant.keys).cte()
    is_page_incomplete = select(func.count()).select_from(recent_posts).scalar_subquery() < ROW_COUNT
    return select(*union(select(recent_posts), posts_by_key.where(is_page_incomplete)).subquery().c)


def select_among_recent(posts: Select[datetime, UUID], keys: AllowedKeys) -> Select[datetime, UUID]:
    """Filter the newest RECENT_POST_COUNT posts by key. Selects nothing unless there are many keys."""
    received_at, post_id, key = posts.add_columns(keys.column).limit(RECENT_POST_COUNT).subquery().c
    has_many_keys = keys.values.offset(MANY_KEYS_THRESHOLD).exists()
    # IS TRUE keeps PostgreSQL from turning the filter into a join, which would not stop at a full page.
    is_allowed = key.in_(keys.values).is_(True)
    return (
        select(received_at, post_id)
        .where(has_many_keys, is_allowed)
        .order_by(received_at.desc(), post_id.desc())
        .limit(ROW_COUNT)
    )


def select_by_key(posts: Select[datetime, UUID], keys: AllowedKeys) -> Select[datetime, UUID]:
    """Scan the index of each friend or group."""
    # Only the ROW_COUNT keys with the newest posts can be on the page, so the others cost one index entry each.
    (key,) = keys.values.subquery().c
    (page_key,) = select_across_keys(posts.limit(1), keys.column, key).with_only_columns(key).subquery().c
    return select_across_keys(posts.limit(ROW_COUNT), keys.column, page_key)


def select_across_keys(
    posts: Select[datetime, UUID], post_column: InstrumentedAttribute[UUID], key_column: ColumnElement[UUID]
) -> Select[datetime, UUID]:
    """Run posts once per value of key_column, and select the newest ROW_COUNT of the results."""
    posts_of_key = posts.where(post_column == key_column).correlate(key_column.table).lateral()
    received_at, post_id = posts_of_key.c
    return (
        select(received_at, post_id)
        .join_from(key_column.table, posts_of_key, true())
        .order_by(received_at.desc(), post_id.desc())
        .limit(ROW_COUNT)
    )
