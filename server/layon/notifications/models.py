from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from layon.accounts.models import User
from layon.core.database import Base

INBOX_SIZE = 100


class NotificationKind(StrEnum):
    """The prefix names what subject_id identifies: a hunt day, a user (friend), a group, a territory or a post."""

    HUNT_INVITATION = "hunt_invitation"
    HUNT_INVITATION_ACCEPTED = "hunt_invitation_accepted"
    HUNT_INVITATION_DECLINED = "hunt_invitation_declined"
    HUNT_INVITATION_REMOVED = "hunt_invitation_removed"
    HUNT_CHANGED = "hunt_changed"
    HUNT_CANCELLED = "hunt_cancelled"
    HUNT_STARTED = "hunt_started"
    HUNT_REQUEST = "hunt_request"
    HUNT_REQUEST_ACCEPTED = "hunt_request_accepted"
    HUNT_REQUEST_DECLINED = "hunt_request_declined"
    HUNT_STAND_ASSIGNED = "hunt_stand_assigned"
    FRIEND_REQUEST = "friend_request"
    FRIEND_REQUEST_ACCEPTED = "friend_request_accepted"
    GROUP_REQUEST = "group_request"
    GROUP_REQUEST_ACCEPTED = "group_request_accepted"
    TERRITORY_SHARED = "territory_shared"
    TERRITORY_TRANSFERRED = "territory_transferred"
    POST_COMMENTED = "post_commented"


class Notification(Base):
    __tablename__ = "notifications"
    __table_args__ = (
        Index(None, "user_id", "created_at"),
        Index("ix_notifications_pending_mail", "created_at", postgresql_where=text("is_mail_pending")),
        # Finds the entries that a new stand plan replaces, without reading each participant's inbox.
        Index("ix_notifications_stand_assigned", "subject_id", postgresql_where=text("kind = 'hunt_stand_assigned'")),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    actor_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"), index=True)
    kind: Mapped[NotificationKind]
    subject_id: Mapped[UUID]
    # Copied at creation, because the recipient may later lose access to the subject.
    subject_name: Mapped[str]
    created_at: Mapped[datetime]
    read_at: Mapped[datetime | None]
    is_mail_pending: Mapped[bool] = mapped_column(default=False)

    user: Mapped[User] = relationship(foreign_keys=[user_id])
    actor: Mapped[User | None] = relationship(foreign_keys=[actor_id])

    @property
    def is_read(self) -> bool:
        return self.read_at is not None
