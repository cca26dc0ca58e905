"""A hunt day's roster, briefing, stand plans and drive log.

drive_id and stand_id are ids of features, or the hunt day's id for a territory without drives. They have no foreign
key, and names are copied: a feature can still be in an outbox, and the register outlives access to the territory.
"""

from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, ForeignKeyConstraint, String, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from layon.accounts.models import User
from layon.core.database import Base
from layon.territories.models import MAX_NAME_LENGTH

MAX_GUEST_NAME_LENGTH = 40
MAX_MEETING_POINT_LENGTH = 120
MAX_INSTRUCTIONS_LENGTH = 4000
MAX_HORN_CODE_LENGTH = 1000
# Per hunt day, for stand plans and for drive sessions.
MAX_DRIVE_COUNT = 30


class HuntRole(StrEnum):
    SHOOTER = "shooter"
    BEATER = "beater"
    DOG_HANDLER = "dog_handler"
    COMPANION = "companion"


class Attendance(StrEnum):
    UNKNOWN = "unknown"
    PRESENT = "present"
    ABSENT = "absent"


def build_roster_entry_foreign_key() -> ForeignKeyConstraint:
    return ForeignKeyConstraint(
        ["hunt_day_id", "person_id"], ["roster_entries.hunt_day_id", "roster_entries.person_id"], ondelete="CASCADE"
    )


class RosterEntry(Base):
    """A user, or a guest without an account. A participant without a row has the default values."""

    __tablename__ = "roster_entries"
    __table_args__ = (
        CheckConstraint("num_nonnulls(user_id, guest_name) = 1", name="user_or_guest"),
        CheckConstraint("user_id = person_id", name="person_is_user"),
    )

    hunt_day_id: Mapped[UUID] = mapped_column(ForeignKey("hunt_days.id", ondelete="CASCADE"), primary_key=True)
    person_id: Mapped[UUID] = mapped_column(primary_key=True)
    user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    guest_name: Mapped[str | None] = mapped_column(String(MAX_GUEST_NAME_LENGTH))
    role: Mapped[HuntRole] = mapped_column(default=HuntRole.SHOOTER)
    attendance: Mapped[Attendance] = mapped_column(default=Attendance.UNKNOWN)
    is_licence_checked: Mapped[bool] = mapped_column(default=False)

    user: Mapped[User | None] = relationship()


class Briefing(Base):
    __tablename__ = "briefings"

    hunt_day_id: Mapped[UUID] = mapped_column(ForeignKey("hunt_days.id", ondelete="CASCADE"), primary_key=True)
    meeting_point: Mapped[str] = mapped_column(String(MAX_MEETING_POINT_LENGTH))
    instructions: Mapped[str] = mapped_column(String(MAX_INSTRUCTIONS_LENGTH))
    horn_code: Mapped[str] = mapped_column(String(MAX_HORN_CODE_LENGTH))
    updated_at: Mapped[datetime]


class BriefingAcknowledgement(Base):
    __tablename__ = "briefing_acknowledgements"

    hunt_day_id: Mapped[UUID] = mapped_column(ForeignKey("hunt_days.id", ondelete="CASCADE"), primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, index=True)
    # Identifies the version that the user read.
    briefing_updated_at: Mapped[datetime]


class StandPlan(Base):
    __tablename__ = "stand_plans"

    hunt_day_id: Mapped[UUID] = mapped_column(ForeignKey("hunt_days.id", ondelete="CASCADE"), primary_key=True)
    drive_id: Mapped[UUID] = mapped_column(primary_key=True)
    drive_name: Mapped[str] = mapped_column(String(MAX_NAME_LENGTH))
    updated_at: Mapped[datetime]

    assignments: Mapped[list["StandAssignment"]] = relationship(cascade="all, delete-orphan", passive_deletes=True)


class StandAssignment(Base):
    __tablename__ = "stand_assignments"
    __table_args__ = (
        ForeignKeyConstraint(
            ["hunt_day_id", "drive_id"], ["stand_plans.hunt_day_id", "stand_plans.drive_id"], ondelete="CASCADE"
        ),
        build_roster_entry_foreign_key(),
        UniqueConstraint("hunt_day_id", "drive_id", "stand_id"),
    )

    hunt_day_id: Mapped[UUID] = mapped_column(primary_key=True)
    person_id: Mapped[UUID] = mapped_column(primary_key=True)
    drive_id: Mapped[UUID] = mapped_column(primary_key=True)
    stand_id: Mapped[UUID]
    stand_number: Mapped[int]
    stand_name: Mapped[str] = mapped_column(String(MAX_NAME_LENGTH))
    # A random draw keeps the manual assignments.
    is_manual: Mapped[bool]


class StandCheckIn(Base):
    """The stand at which a person last checked in. Saving a plan never writes this table."""

    __tablename__ = "stand_check_ins"
    __table_args__ = (build_roster_entry_foreign_key(),)

    hunt_day_id: Mapped[UUID] = mapped_column(primary_key=True)
    person_id: Mapped[UUID] = mapped_column(primary_key=True)
    drive_id: Mapped[UUID] = mapped_column(primary_key=True)
    # None once the check-in is withdrawn.
    stand_id: Mapped[UUID | None]
    recorded_at: Mapped[datetime]


class DriveSession(Base):
    __tablename__ = "drive_sessions"
    __table_args__ = (CheckConstraint("ended_at >= started_at", name="time_order"),)

    hunt_day_id: Mapped[UUID] = mapped_column(ForeignKey("hunt_days.id", ondelete="CASCADE"), primary_key=True)
    id: Mapped[UUID] = mapped_column(primary_key=True)
    drive_id: Mapped[UUID]
    drive_name: Mapped[str] = mapped_column(String(MAX_NAME_LENGTH))
    started_at: Mapped[datetime]
    ended_at: Mapped[datetime | None]
