from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, String
from sqlalchemy.orm import Mapped, mapped_column, relationship

from layon.accounts.models import User
from layon.core.database import Base
from layon.live.species import Species

MAX_MESSAGE_LENGTH = 500
MAX_SPECIES_NAME_LENGTH = 40
MAX_GUEST_NAME_LENGTH = 40
MAX_TAG_NUMBER_LENGTH = 30
MAX_WEIGHT_KG = 500
MAX_NOTE_LENGTH = 500
MAX_ANIMAL_COUNT = 50
COORDINATE_RANGE_SQL = "lat BETWEEN -90 AND 90 AND lon BETWEEN -180 AND 180"


class ReportKind(StrEnum):
    SEEN = "seen"
    SHOT = "shot"
    WOUNDED = "wounded"
    MISSED = "missed"


class AnimalSex(StrEnum):
    MALE = "male"
    FEMALE = "female"


class SearchOutcome(StrEnum):
    FOUND = "found"
    NOT_FOUND = "not_found"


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
    # Who saw or shot the animal: an account or a guest's name. user_id is who wrote the report.
    hunter_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"), index=True)
    guest_name: Mapped[str | None] = mapped_column(String(MAX_GUEST_NAME_LENGTH))
    kind: Mapped[ReportKind]
    species: Mapped[Species]
    # Set only for Species.OTHER.
    species_name: Mapped[str | None] = mapped_column(String(MAX_SPECIES_NAME_LENGTH))
    count: Mapped[int]
    lat: Mapped[float]
    lon: Mapped[float]
    note: Mapped[str | None] = mapped_column(String(MAX_NOTE_LENGTH))
    sex: Mapped[AnimalSex | None]
    weight_kg: Mapped[float | None]
    tag_number: Mapped[str | None] = mapped_column(String(MAX_TAG_NUMBER_LENGTH))
    # Set only for ReportKind.WOUNDED, once the search is over.
    search_outcome: Mapped[SearchOutcome | None]
    # A tombstone reaches the other phones through the history, and stops a replay from restoring the report.
    is_deleted: Mapped[bool] = mapped_column(default=False)
    # The hunt's revision when this row was created, and when it was last written.
    creation_revision: Mapped[int]
    revision: Mapped[int]
    created_at: Mapped[datetime]

    user: Mapped[User] = relationship(foreign_keys=user_id, lazy="joined", innerjoin=True)
    hunter: Mapped[User | None] = relationship(foreign_keys=hunter_id, lazy="joined")
