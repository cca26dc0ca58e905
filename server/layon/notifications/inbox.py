from collections.abc import Collection
from datetime import timedelta
from uuid import UUID

from sqlalchemy import Select, delete, select, update
from sqlalchemy.orm import joinedload

from layon.accounts.models import User
from layon.authorization.notifications import can_view_notification
from layon.core.clock import get_current_time
from layon.core.database import db, prepare_query
from layon.notifications.models import INBOX_SIZE, Notification

RETENTION_PERIOD = timedelta(days=90)


@prepare_query
def query_notifications(user_id: UUID) -> Select[Notification]:
    return (
        select(Notification)
        .where(can_view_notification(user_id))
        .options(joinedload(Notification.actor))
        .order_by(Notification.created_at.desc(), Notification.id)
        .limit(INBOX_SIZE)
    )


def mark_notifications_read(user: User, notification_ids: Collection[UUID]) -> None:
    """Idempotent. Ignores the ids that are unknown or belong to another user."""
    db.session.execute(
        update(Notification)
        .where(Notification.user_id == user.id, Notification.id.in_(notification_ids), Notification.read_at.is_(None))
        .values(read_at=get_current_time())
    )


def delete_expired_notifications() -> None:
    db.session.execute(delete(Notification).where(Notification.created_at < get_current_time() - RETENTION_PERIOD))
