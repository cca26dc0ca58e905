from datetime import datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from layon.accounts.models import User
from layon.core.database import Base
from layon.live.models import COORDINATE_RANGE_SQL


class AlertAcknowledgement(Base):
    __tablename__ = "alert_acknowledgements"

    alert_id: Mapped[UUID] = mapped_column(ForeignKey("emergency_alerts.id", ondelete="CASCADE"), primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, index=True)
    created_at: Mapped[datetime]


class EmergencyAlert(Base):
    __tablename__ = "emergency_alerts"
    __table_args__ = (
        CheckConstraint(COORDINATE_RANGE_SQL, name="coordinate_range"),
        CheckConstraint("num_nulls(lat, lon, accuracy_m, recorded_at) IN (0, 4)", name="complete_position"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    hunt_day_id: Mapped[UUID] = mapped_column(ForeignKey("hunt_days.id", ondelete="CASCADE"), index=True)
    sender_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    lat: Mapped[float | None]
    lon: Mapped[float | None]
    accuracy_m: Mapped[float | None]
    recorded_at: Mapped[datetime | None]
    # The hunt's revision when this row or its acknowledgements last changed.
    revision: Mapped[int]
    created_at: Mapped[datetime]
    resolved_at: Mapped[datetime | None]

    sender: Mapped[User] = relationship(lazy="joined", innerjoin=True)
    acknowledgements: Mapped[list[AlertAcknowledgement]] = relationship(lazy="selectin", passive_deletes=True)

    @property
    def position(self) -> dict[str, object] | None:
        if self.recorded_at is None:
            return None
        return {"lat": self.lat, "lon": self.lon, "accuracy_m": self.accuracy_m, "recorded_at": self.recorded_at}

    @property
    def acknowledged_user_ids(self) -> list[UUID]:
        return [acknowledgement.user_id for acknowledgement in self.acknowledgements]
