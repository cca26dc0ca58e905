from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, String
from sqlalchemy.orm import Mapped, mapped_column, relationship, validates

from layon.accounts.models import User
from layon.core.clock import get_current_time
from layon.core.database import Base
from layon.core.search import create_search_index, normalize_search_text

MIN_GROUP_NAME_LENGTH = 3
MAX_GROUP_NAME_LENGTH = 60
MAX_GROUP_DESCRIPTION_LENGTH = 500
# Both include pending requests. They bound the lists that the app fetches whole.
MAX_GROUPS_PER_USER = 100
MAX_MEMBERS_PER_GROUP = 2000


class GroupRole(StrEnum):
    ADMIN = "admin"
    MEMBER = "member"


class MembershipStatus(StrEnum):
    REQUESTED = "requested"
    ACTIVE = "active"


class Group(Base):
    __tablename__ = "groups"
    __table_args__ = (
        CheckConstraint(f"char_length(name) >= {MIN_GROUP_NAME_LENGTH}", name="name_length"),
        create_search_index("search_name"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    name: Mapped[str] = mapped_column(String(MAX_GROUP_NAME_LENGTH))
    search_name: Mapped[str]
    description: Mapped[str | None] = mapped_column(String(MAX_GROUP_DESCRIPTION_LENGTH))
    requires_approval: Mapped[bool] = mapped_column(default=True)
    # The creator, or the admin who succeeded them. It grants nothing beyond the admin role.
    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    # Incremented under this row's lock on each membership change. The app fetches the members only when it differs.
    member_revision: Mapped[int] = mapped_column(default=0)
    last_joined_at: Mapped[datetime] = mapped_column(default=get_current_time, index=True)
    created_at: Mapped[datetime]
    # A deleted group keeps its row, and its memberships, until purge_group runs.
    deleted_at: Mapped[datetime | None]

    owner: Mapped[User] = relationship()

    @validates("name")
    def update_search_name(self, _key: str, name: str) -> str:
        self.search_name = normalize_search_text(name)
        return name


class GroupMember(Base):
    __tablename__ = "group_members"
    # These find a group's members, and a user's groups, without reading their rows, which are spread over the table.
    __table_args__ = (
        Index(None, "group_id", "status", "role", postgresql_include=["user_id", "created_at"]),
        Index(None, "user_id", postgresql_include=["group_id", "status", "role"]),
    )

    group_id: Mapped[UUID] = mapped_column(ForeignKey("groups.id", ondelete="CASCADE"), primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), primary_key=True)
    role: Mapped[GroupRole]
    status: Mapped[MembershipStatus]
    created_at: Mapped[datetime]

    group: Mapped[Group] = relationship()
    user: Mapped[User] = relationship()
