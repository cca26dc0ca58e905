from datetime import timedelta

from layon.core.database import commit_transaction
from layon.core.jobs import celery_app, schedule_task
from layon.core.mail import create_mail_connection
from layon.core.settings import get_settings
from layon.notifications import inbox, mail_delivery


@celery_app.task
def send_pending_mail() -> None:
    notification_ids = mail_delivery.get_pending_notification_ids()
    if not notification_ids or get_settings().mail is None:
        return
    with create_mail_connection() as connection:
        for notification_id in notification_ids:
            mail_delivery.send_notification_mail(connection, notification_id)
            # One commit per message, so that a later failure does not send the earlier ones again.
            commit_transaction()


@celery_app.task
def delete_expired_notifications() -> None:
    inbox.delete_expired_notifications()
    commit_transaction()


schedule_task(send_pending_mail, timedelta(minutes=1))
schedule_task(delete_expired_notifications, timedelta(days=1))
