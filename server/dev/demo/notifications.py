from datetime import timedelta
from uuid import UUID

from layon.accounts.models import User
from layon.core.clock import get_current_time
from layon.core.database import db
from layon.notifications.models import Notification, NotificationKind

MAX_UNREAD_AGE = timedelta(hours=12)


def add_notification(
    actor: User, recipient: User, kind: NotificationKind, subject_id: UUID, subject_name: str, age: timedelta
) -> None:
    """Add a backdated inbox entry, which is already read if age exceeds MAX_UNREAD_AGE."""
    if recipient is actor:
        return
    created_at = get_current_time() - age
    db.session.add(
        Notification(
            user=recipient,
            actor=actor,
            kind=kind,
            subject_id=subject_id,
            subject_name=subject_name,
            created_at=created_at,
            read_at=created_at if age > MAX_UNREAD_AGE else None,
        )
    )
