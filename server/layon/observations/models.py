from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, String
from sqlalchemy.orm import Mapped, mapped_column, relationship

from layon.accounts.models import User
from layon.core.database import Base

MAX_DESCRIPTION_LENGTH = 1000


class ObservationCategory(StrEnum):
    WILDLIFE_DAMAGE = "wildlife_damage"
    DISEASE_OR_DEATH = "disease_or_death"
    INCIDENT = "incident"
    OTHER = "other"


class ObservationStatus(StrEnum):
    SUBMITTED = "submitted"
    RECEIVED = "received"
    CLOSED = "closed"


class SentinelObservation(Base):
    __tablename__ = "sentinel_observations"
    __table_args__ = (
        CheckConstraint("lat BETWEEN -90 AND 90 AND lon BETWEEN -180 AND 180", name="position_range"),
        Index(None, "user_id", "created_at"),
        Index(None, "status", "created_at"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    category: Mapped[ObservationCategory]
    lat: Mapped[float]
    lon: Mapped[float]
    # NULL for a manually placed pin.
    accuracy_m: Mapped[float | None]
    description: Mapped[str] = mapped_column(String(MAX_DESCRIPTION_LENGTH))
    media_key: Mapped[UUID | None] = mapped_column(ForeignKey("media.id", ondelete="SET NULL"), index=True)
    status: Mapped[ObservationStatus] = mapped_column(default=ObservationStatus.SUBMITTED)
    created_at: Mapped[datetime]

    user: Mapped[User] = relationship()
