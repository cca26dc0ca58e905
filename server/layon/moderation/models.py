from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, String, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from layon.accounts.models import User
from layon.core.database import Base
from layon.posts.models import Comment, Post

MAX_FLAG_NOTE_LENGTH = 500


class FlagSubjectType(StrEnum):
    POST = "post"
    COMMENT = "comment"
    USER = "user"


class FlagReason(StrEnum):
    HARASSMENT = "harassment"
    SHOCKING = "shocking"
    ILLEGAL = "illegal"
    SPAM = "spam"
    OTHER = "other"


class ContentFlag(Base):
    """An abuse report on a post, a comment or a user. It is open until a moderator sets resolved_at."""

    __tablename__ = "content_flags"
    __table_args__ = (
        CheckConstraint("num_nonnulls(post_id, comment_id, user_id) = 1", name="one_subject"),
        UniqueConstraint("post_id", "reporter_id"),
        UniqueConstraint("comment_id", "reporter_id"),
        # Unlike content, a user can be flagged again after a review.
        Index(
            "uq_content_flags_open_user", "user_id", "reporter_id", unique=True, postgresql_where="resolved_at IS NULL"
        ),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    # NULL after the reporter's account deletion: the flag stays, so that a hidden post still gets its review.
    reporter_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"), index=True)
    post_id: Mapped[UUID | None] = mapped_column(ForeignKey("posts.id", ondelete="CASCADE"))
    comment_id: Mapped[UUID | None] = mapped_column(ForeignKey("comments.id", ondelete="CASCADE"))
    user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    reason: Mapped[FlagReason]
    note: Mapped[str] = mapped_column(String(MAX_FLAG_NOTE_LENGTH))
    created_at: Mapped[datetime]
    resolved_at: Mapped[datetime | None]

    reporter: Mapped[User | None] = relationship(foreign_keys=[reporter_id])
    post: Mapped[Post | None] = relationship()
    comment: Mapped[Comment | None] = relationship()
    user: Mapped[User | None] = relationship(foreign_keys=[user_id])


SUBJECT_COLUMNS = {
    FlagSubjectType.POST: ContentFlag.post_id,
    FlagSubjectType.COMMENT: ContentFlag.comment_id,
    FlagSubjectType.USER: ContentFlag.user_id,
}


class PostingSuspension(Base):
    """Keeps a user from writing posts and comments. Hunts, maps and live mode stay available, for safety."""

    __tablename__ = "posting_suspensions"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), primary_key=True)
    ends_at: Mapped[datetime]
