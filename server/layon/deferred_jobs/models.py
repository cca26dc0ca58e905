from enum import StrEnum
from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from layon.core.database import Base


class JobKind(StrEnum):
    """The last word names what subject_id identifies."""

    PURGE_USER = "purge_user"
    PURGE_POST = "purge_post"
    PURGE_TERRITORY = "purge_territory"
    ANNOUNCE_SHARE = "announce_share"
    PURGE_GROUP = "purge_group"


class DeferredJob(Base):
    """The part of a write that can touch thousands of rows. It commits with the write, so no outage loses it."""

    __tablename__ = "deferred_jobs"

    kind: Mapped[JobKind] = mapped_column(primary_key=True)
    subject_id: Mapped[UUID] = mapped_column(primary_key=True)
