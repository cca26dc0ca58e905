import logging
from collections.abc import Sequence
from smtplib import SMTPDataError, SMTPRecipientsRefused
from uuid import UUID

from flask_mail import Connection, Message
from sqlalchemy import select

from layon.authorization.notifications import can_view_notification
from layon.core.clock import get_current_time
from layon.core.database import db
from layon.hunts.models import OPEN_HUNT_STATES, HuntDay
from layon.notifications.mail_content import build_hunt_message
from layon.notifications.models import Notification, NotificationKind

SMTP_OK = 250
TRANSIENT_SMTP_CODES = range(400, 500)

logger = logging.getLogger(__name__)


def get_pending_notification_ids() -> Sequence[UUID]:
    return db.session.scalars(
        select(Notification.id).where(Notification.is_mail_pending).order_by(Notification.created_at)
    ).all()


def send_notification_mail(connection: Connection, notification_id: UUID) -> None:
    """Mail notification_id, unless another worker holds it. It stays pending only after a transient refusal."""
    notification = db.session.scalar(
        select(Notification)
        .where(Notification.id == notification_id, Notification.is_mail_pending)
        .with_for_update(skip_locked=True)
    )
    if notification is None:
        return

    hunt_day = find_announced_hunt_day(notification)
    if hunt_day is None or not notification.user.is_mail_enabled or not is_visible_to_recipient(notification):
        notification.is_mail_pending = False
        return

    smtp_code = send_message(connection, build_hunt_message(notification, hunt_day))
    if smtp_code != SMTP_OK:
        logger.warning("Mail for notification_id=%s was refused with smtp_code=%s", notification_id, smtp_code)
    notification.is_mail_pending = smtp_code in TRANSIENT_SMTP_CODES


def is_visible_to_recipient(notification: Notification) -> bool:
    statement = select(Notification.id).where(
        Notification.id == notification.id, can_view_notification(notification.user_id)
    )
    return db.session.scalar(statement) is not None


def find_announced_hunt_day(notification: Notification) -> HuntDay | None:
    """Return notification's hunt day, or None if notification is out of date, as it can be after an outage."""
    statement = select(HuntDay).where(HuntDay.id == notification.subject_id, HuntDay.ends_at > get_current_time())
    if notification.kind is NotificationKind.HUNT_INVITATION:
        statement = statement.where(
            HuntDay.state.in_(OPEN_HUNT_STATES),
            HuntDay.invitations.any(user_id=notification.user_id),
        )
    return db.session.scalar(statement)


def send_message(connection: Connection, message: Message) -> int:
    """Return the SMTP reply code for message. A failure of the whole connection raises."""
    try:
        connection.send(message)
    except SMTPRecipientsRefused as error:
        [(smtp_code, _reason)] = error.recipients.values()
        return smtp_code
    except SMTPDataError as error:
        return error.smtp_code
    return SMTP_OK
