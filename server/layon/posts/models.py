from collections.abc import Sequence
from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, String, Uuid
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column, relationship

from layon.accounts.models import User
from layon.core.database import Base
from layon.groups.models import Group

MAX_POST_LENGTH = 2000
MAX_PHOTO_COUNT = 4
MAX_COMMENT_LENGTH = 500
MAX_COMMENT_COUNT = 500


class Audience(StrEnum):
    FRIENDS = "friends"
    GROUP = "group"
    PUBLIC = "public"


class PostState(StrEnum):
    PUBLISHED = "published"
    UNDER_REVIEW = "under_review"
    # The row stays, without its content, so that a replayed creation does not restore it.
    DELETED = "deleted"


def create_feed_index(name: str, audience_condition: str, *key_columns: str, include: Sequence[str] = ()) -> Index:
    condition = f"state = 'published' AND {audience_condition}"
    return Index(name, *key_columns, "received_at", "id", postgresql_include=include, postgresql_where=condition)


class Post(Base):
    __tablename__ = "posts"
    __table_args__ = (
        CheckConstraint("(audience = 'group') = (group_id IS NOT NULL)", name="group_matches_audience"),
        CheckConstraint(f"cardinality(media_keys) <= {MAX_PHOTO_COUNT}", name="photo_count"),
        Index(None, "author_id", "received_at", "id", postgresql_include=["state", "audience", "group_id"]),
        Index(None, "media_keys", postgresql_using="gin", postgresql_with={"fastupdate": "off"}),
        create_feed_index("ix_posts_public_feed", "audience = 'public'"),
        create_feed_index("ix_posts_friends_feed", "audience <> 'group'", "author_id"),
        create_feed_index("ix_posts_group_feed", "audience = 'group'", "group_id", include=["author_id"]),
        create_feed_index("ix_posts_recent_feed", "audience <> 'group'", include=["author_id"]),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    author_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    text: Mapped[str] = mapped_column(String(MAX_POST_LENGTH))
    audience: Mapped[Audience]
    group_id: Mapped[UUID | None] = mapped_column(ForeignKey("groups.id", ondelete="CASCADE"), index=True)
    media_keys: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid), default=list)
    state: Mapped[PostState] = mapped_column(default=PostState.PUBLISHED)
    # The device's time. Feeds use received_at, so that a post written offline does not appear below pages already read.
    created_at: Mapped[datetime]
    received_at: Mapped[datetime]
    edited_at: Mapped[datetime | None]

    author: Mapped[User] = relationship()
    group: Mapped[Group | None] = relationship()


class Comment(Base):
    __tablename__ = "comments"
    # A feed page counts its posts' comments from this index alone.
    __table_args__ = (Index(None, "post_id", postgresql_include=["author_id", "is_deleted"]),)

    id: Mapped[UUID] = mapped_column(primary_key=True)
    post_id: Mapped[UUID] = mapped_column(ForeignKey("posts.id", ondelete="CASCADE"))
    author_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    text: Mapped[str] = mapped_column(String(MAX_COMMENT_LENGTH))
    is_deleted: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime]

    post: Mapped[Post] = relationship()
    author: Mapped[User] = relationship()


class Like(Base):
    __tablename__ = "likes"

    post_id: Mapped[UUID] = mapped_column(ForeignKey("posts.id", ondelete="CASCADE"), primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, index=True)

    post: Mapped[Post] = relationship()
    user: Mapped[User] = relationship()
