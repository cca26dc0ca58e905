from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, String
from sqlalchemy.orm import Mapped, mapped_column, relationship

from layon.accounts.models import User
from layon.core.database import Base
from layon.groups.models import Group
from layon.territories.models import Territory

MAX_TITLE_LENGTH = 80


class HuntState(StrEnum):
    SCHEDULED = "scheduled"
    LIVE = "live"
    ENDED = "ended"
    CANCELLED = "cancelled"


class InvitationStatus(StrEnum):
    INVITED = "invited"
    ACCEPTED = "accepted"
    DECLINED = "declined"


class HuntDay(Base):
    __tablename__ = "hunt_days"
    __table_args__ = (CheckConstraint("ends_at > starts_at", name="time_order"),)

    id: Mapped[UUID] = mapped_column(primary_key=True)
    organiser_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    territory_id: Mapped[UUID | None] = mapped_column(ForeignKey("territories.id", ondelete="SET NULL"), index=True)
    group_id: Mapped[UUID | None] = mapped_column(ForeignKey("groups.id", ondelete="SET NULL"), index=True)
    title: Mapped[str] = mapped_column(String(MAX_TITLE_LENGTH))
    notes: Mapped[str | None]
    starts_at: Mapped[datetime]
    ends_at: Mapped[datetime]
    time_zone: Mapped[str]
    is_community_event: Mapped[bool] = mapped_column(default=False)
    state: Mapped[HuntState] = mapped_column(default=HuntState.SCHEDULED)
    live_started_at: Mapped[datetime | None]
    live_ended_at: Mapped[datetime | None]
    # Incremented under this row's lock on each change to the hunt other than a position fix.
    revision: Mapped[int] = mapped_column(default=0)
    created_at: Mapped[datetime]

    organiser: Mapped[User] = relationship()
    territory: Mapped[Territory | None] = relationship()
    group: Mapped[Group | None] = relationship()
    invitations: Mapped[list["Invitation"]] = relationship(
        back_populates="hunt_day", cascade="all, delete-orphan", passive_deletes=True
    )


class Invitation(Base):
    __tablename__ = "invitations"

    hunt_day_id: Mapped[UUID] = mapped_column(ForeignKey("hunt_days.id", ondelete="CASCADE"), primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, index=True)
    status: Mapped[InvitationStatus]

    hunt_day: Mapped[HuntDay] = relationship(back_populates="invitations")
    user: Mapped[User] = relationship()
