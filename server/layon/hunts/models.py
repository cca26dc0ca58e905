from collections.abc import Sequence
from datetime import datetime, timedelta
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, Select, String, select, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from layon.accounts.models import User
from layon.core.database import Base, db, prepare_query
from layon.groups.models import Group
from layon.territories.models import Territory

MAX_TITLE_LENGTH = 80
MAX_NOTES_LENGTH = 2000
# The organiser included.
MAX_PARTICIPANT_COUNT = 200
START_WINDOW_LEAD_TIME = timedelta(hours=2)
MAX_LIVE_DURATION = timedelta(hours=12)


class HuntState(StrEnum):
    SCHEDULED = "scheduled"
    LIVE = "live"
    ENDED = "ended"
    CANCELLED = "cancelled"


class InvitationStatus(StrEnum):
    INVITED = "invited"
    ACCEPTED = "accepted"
    DECLINED = "declined"
    # The user has asked to take part, and is not an invitee until the organiser agrees.
    REQUESTED = "requested"


OPEN_HUNT_STATES = (HuntState.SCHEDULED, HuntState.LIVE)
INVITEE_STATUSES = (InvitationStatus.INVITED, InvitationStatus.ACCEPTED, InvitationStatus.DECLINED)


class HuntDay(Base):
    __tablename__ = "hunt_days"
    __table_args__ = (
        CheckConstraint("ends_at > starts_at", name="time_order"),
        Index(None, "organiser_id", postgresql_include=["id"]),
        # Finds the hunts that grant access to a territory without reading its past ones.
        Index(None, "territory_id", "state"),
        Index(None, "starts_at", "id", postgresql_where=text("is_community_event")),
        Index(None, "live_started_at", postgresql_where=text("state = 'live'")),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    organiser_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    territory_id: Mapped[UUID | None] = mapped_column(ForeignKey("territories.id", ondelete="SET NULL"))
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

    @property
    def is_open(self) -> bool:
        return self.state in OPEN_HUNT_STATES

    def get_user_ids(self, *statuses: InvitationStatus) -> set[UUID]:
        """Query the users whose invitation has one of statuses, which is far cheaper than loading invitations."""
        return set(query_invitation_user_ids(self.id, statuses).scalars())

    def get_invitee_ids(self) -> set[UUID]:
        return self.get_user_ids(*INVITEE_STATUSES)

    def find_invitation(self, user_id: UUID) -> "Invitation | None":
        return db.session.get(Invitation, (self.id, user_id))


class Invitation(Base):
    __tablename__ = "invitations"
    # Each access to a hunt reads the user's invitations, whose rows are each on another table page.
    __table_args__ = (Index(None, "user_id", postgresql_include=["hunt_day_id", "status"]),)

    hunt_day_id: Mapped[UUID] = mapped_column(ForeignKey("hunt_days.id", ondelete="CASCADE"), primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), primary_key=True)
    status: Mapped[InvitationStatus]

    hunt_day: Mapped[HuntDay] = relationship(back_populates="invitations")
    user: Mapped[User] = relationship()


def is_invitee(invitation: Invitation | None) -> bool:
    return invitation is not None and invitation.status in INVITEE_STATUSES


@prepare_query
def query_invitation_user_ids(hunt_day_id: UUID, statuses: Sequence[InvitationStatus]) -> Select[UUID]:
    return select(Invitation.user_id).where(Invitation.hunt_day_id == hunt_day_id, Invitation.status.in_(statuses))


class InvitationWrite(Base):
    """The id of an applied POST /invitations, whose replay must not undo a later answer or a removal."""

    __tablename__ = "invitation_writes"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    hunt_day_id: Mapped[UUID] = mapped_column(ForeignKey("hunt_days.id", ondelete="CASCADE"), index=True)
    author_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
