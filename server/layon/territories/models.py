from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint, ForeignKey, Index, String, UniqueConstraint
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from layon.accounts.models import User
from layon.core.database import Base
from layon.groups.models import Group

MAX_NAME_LENGTH = 80
MAX_NOTES_LENGTH = 1000
MAX_STAND_NUMBER = 999


class TerritoryRole(StrEnum):
    """Highest first."""

    OWNER = "owner"
    EDITOR = "editor"
    VIEWER = "viewer"
    GUEST = "guest"


class ShareRole(StrEnum):
    VIEWER = "viewer"
    EDITOR = "editor"


class FeatureType(StrEnum):
    BOUNDARY = "boundary"
    DRIVE = "drive"
    POI = "poi"


class FeatureCategory(StrEnum):
    STAND = "stand"
    FEEDER = "feeder"
    HIDE = "hide"
    ANIMAL = "animal"
    HABITAT = "habitat"
    OTHER = "other"


class Territory(Base):
    __tablename__ = "territories"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    name: Mapped[str] = mapped_column(String(MAX_NAME_LENGTH))
    # Incremented under this row's lock on each feature change; the cursor of feature pulls.
    revision: Mapped[int] = mapped_column(default=0)
    created_at: Mapped[datetime]
    updated_at: Mapped[datetime]
    # The row outlives its deletion, so that a replayed creation does not restore the territory.
    deleted_at: Mapped[datetime | None]

    owner: Mapped[User] = relationship()


class TerritoryShare(Base):
    __tablename__ = "territory_shares"
    __table_args__ = (
        CheckConstraint("num_nonnulls(user_id, group_id) = 1", name="one_recipient"),
        UniqueConstraint("territory_id", "user_id"),
        UniqueConstraint("territory_id", "group_id"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    territory_id: Mapped[UUID] = mapped_column(ForeignKey("territories.id", ondelete="CASCADE"))
    user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    group_id: Mapped[UUID | None] = mapped_column(ForeignKey("groups.id", ondelete="CASCADE"), index=True)
    role: Mapped[ShareRole]

    territory: Mapped[Territory] = relationship()
    user: Mapped[User | None] = relationship()
    group: Mapped[Group | None] = relationship()

    @property
    def recipient_id(self) -> UUID | None:
        return self.user_id or self.group_id


class TerritoryLink(Base):
    __tablename__ = "territory_links"

    # The secret in the link's URL.
    id: Mapped[UUID] = mapped_column(primary_key=True)
    territory_id: Mapped[UUID] = mapped_column(ForeignKey("territories.id", ondelete="CASCADE"), index=True)
    expires_at: Mapped[datetime]
    is_revoked: Mapped[bool] = mapped_column(default=False)

    territory: Mapped[Territory] = relationship()


class Feature(Base):
    __tablename__ = "features"
    __table_args__ = (Index(None, "territory_id", "revision"),)

    id: Mapped[UUID] = mapped_column(primary_key=True)
    territory_id: Mapped[UUID] = mapped_column(ForeignKey("territories.id", ondelete="CASCADE"))
    type: Mapped[FeatureType]
    name: Mapped[str] = mapped_column(String(MAX_NAME_LENGTH))
    category: Mapped[FeatureCategory | None]
    stand_number: Mapped[int | None]
    geometry: Mapped[dict[str, Any]] = mapped_column(JSONB)
    # Bounds the size of a page without reading geometry.
    vertex_count: Mapped[int] = mapped_column(default=1)
    notes: Mapped[str | None]
    updated_at: Mapped[datetime]
    deleted: Mapped[bool] = mapped_column(default=False)
    revision: Mapped[int]

    territory: Mapped[Territory] = relationship()
