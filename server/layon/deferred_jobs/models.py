from enum import StrEnum
from uuid import UUID

from sqlalchemy import Uuid
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from layon.core.database import Base


class JobKind(StrEnum):
    """The last word names what subject_id identifies."""

    PURGE_USER = "purge_user"
    PURGE_POST = "purge_post"
    PURGE_TERRITORY = "purge_territory"
    ANNOUNCE_SHARE = "announce_share"
    PURGE_GROUP = "purge_group"
    ANNOUNCE_HUNT = "announce_hunt"
    ANNOUNCE_STANDS_OF_HUNT = "announce_stands_of_hunt"


class DeferredJob(Base):
    """The part of a write that can touch hundreds of rows. It commits with the write, so no outage loses it."""

    __tablename__ = "deferred_jobs"

    kind: Mapped[JobKind] = mapped_column(primary_key=True)
    subject_id: Mapped[UUID] = mapped_column(primary_key=True)
    # Whom an announcement is for, if the subject alone does not tell. Some may have been deleted since.
    recipient_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid), server_default="{}")
