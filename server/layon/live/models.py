from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, String
from sqlalchemy.orm import Mapped, mapped_column, relationship

from layon.accounts.models import User
from layon.core.database import Base

MAX_MESSAGE_LENGTH = 500
MAX_SPECIES_LENGTH = 40
MAX_NOTE_LENGTH = 500
MAX_ANIMAL_COUNT = 50
COORDINATE_RANGE_SQL = "lat BETWEEN -90 AND 90 AND lon BETWEEN -180 AND 180"


class ReportKind(StrEnum):
    SEEN = "seen"
    SHOT = "shot"
    WOUNDED = "wounded"
    MISSED = "missed"


class PositionFix(Base):
    __tablename__ = "position_fixes"
    __table_args__ = (CheckConstraint(COORDINATE_RANGE_SQL, name="coordinate_range"),)

    hunt_day_id: Mapped[UUID] = mapped_column(ForeignKey("hunt_days.id", ondelete="CASCADE"), primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, index=True)
    recorded_at: Mapped[datetime] = mapped_column(primary_key=True)
    lat: Mapped[float]
    lon: Mapped[float]
    accuracy_m: Mapped[float]


class LiveMessage(Base):
    __tablename__ = "live_messages"
    __table_args__ = (Index(None, "hunt_day_id", "revision"),)

    id: Mapped[UUID] = mapped_column(primary_key=True)
    hunt_day_id: Mapped[UUID] = mapped_column(ForeignKey("hunt_days.id", ondelete="CASCADE"))
    author_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    text: Mapped[str] = mapped_column(String(MAX_MESSAGE_LENGTH))
    # The hunt's revision when this row was written.
    revision: Mapped[int]
    created_at: Mapped[datetime]

    author: Mapped[User] = relationship(lazy="joined", innerjoin=True)


class AnimalReport(Base):
    __tablename__ = "animal_reports"
    __table_args__ = (
        Index(None, "hunt_day_id", "revision"),
        CheckConstraint(f"count BETWEEN 1 AND {MAX_ANIMAL_COUNT}", name="count_range"),
        CheckConstraint(COORDINATE_RANGE_SQL, name="coordinate_range"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    hunt_day_id: Mapped[UUID] = mapped_column(ForeignKey("hunt_days.id", ondelete="CASCADE"))
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    kind: Mapped[ReportKind]
    # A key of the app's species list, or the name that the user typed for another species.
    species: Mapped[str] = mapped_column(String(MAX_SPECIES_LENGTH))
    count: Mapped[int]
    lat: Mapped[float]
    lon: Mapped[float]
    note: Mapped[str | None] = mapped_column(String(MAX_NOTE_LENGTH))
    # The hunt's revision when this row was last written.
    revision: Mapped[int]
    created_at: Mapped[datetime]

    user: Mapped[User] = relationship(lazy="joined", innerjoin=True)
