from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint, ForeignKey, Index, String
from sqlalchemy.orm import Mapped, mapped_column, relationship, validates

from layon.core.database import Base
from layon.core.search import create_search_index, normalize_search_text

MIN_DISPLAY_NAME_LENGTH = 2
MAX_DISPLAY_NAME_LENGTH = 40


class Country(StrEnum):
    FR = "FR"
    CH = "CH"
    BE = "BE"


class Locale(StrEnum):
    FR = "fr"
    EN = "en"


class UserRole(StrEnum):
    MEMBER = "member"
    MODERATOR = "moderator"


class User(Base):
    __tablename__ = "users"
    __table_args__ = (
        CheckConstraint(
            f"country IS NULL OR char_length(display_name) >= {MIN_DISPLAY_NAME_LENGTH}", name="display_name_length"
        ),
        create_search_index("search_name"),
        # Serves the searches that have no trigram: by country, or by one or two letters.
        Index(None, "search_name", "id", "country"),
        # Serves the lists that join a summary of each user.
        Index("ix_users_summary", "id", postgresql_include=["display_name", "country", "photo_key"]),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    google_subject: Mapped[str] = mapped_column(unique=True)
    email: Mapped[str]
    display_name: Mapped[str] = mapped_column(String(MAX_DISPLAY_NAME_LENGTH))
    search_name: Mapped[str]
    # NULL until profile setup is complete.
    country: Mapped[Country | None]
    photo_key: Mapped[UUID | None] = mapped_column(
        ForeignKey("media.id", ondelete="SET NULL", use_alter=True), index=True
    )
    locale: Mapped[Locale] = mapped_column(default=Locale.FR)
    role: Mapped[UserRole] = mapped_column(default=UserRole.MEMBER)
    is_mail_enabled: Mapped[bool] = mapped_column(default=True)
    created_at: Mapped[datetime]

    @property
    def photo_url(self) -> str | None:
        return None if self.photo_key is None else f"/media/{self.photo_key}"

    @validates("display_name")
    def update_search_name(self, _key: str, display_name: str) -> str:
        self.search_name = normalize_search_text(display_name)
        return display_name


class AuthSession(Base):
    """One sign-in on one device. Deleting the row revokes its access and refresh tokens."""

    __tablename__ = "auth_sessions"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    created_at: Mapped[datetime]

    user: Mapped[User] = relationship()
