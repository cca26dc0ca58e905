"""Notifications about a hunt day. Those of the writes that already insert a row per hunter are deferred."""

from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import delete

from layon.accounts.models import User
from layon.core.clock import get_current_time
from layon.core.database import db, is_any_of
from layon.deferred_jobs.models import JobKind
from layon.deferred_jobs.tasks import get_job_recipient_ids, register_job
from layon.hunts.models import HuntDay, InvitationStatus
from layon.notifications.models import Notification, NotificationKind
from layon.notifications.operations import create_notifications, request_pull


def create_hunt_notifications(actor: User, user_ids: Iterable[UUID], kind: NotificationKind, hunt_day: HuntDay) -> None:
    create_notifications(actor, user_ids, kind, hunt_day.id, hunt_day.title)


def notify_new_invitees(invitee_ids: set[UUID], kind: NotificationKind, hunt_day: HuntDay) -> None:
    """Unless hunt_day is open, the phones of invitee_ids pull it, with no inbox entry or mail."""
    if hunt_day.is_open:
        create_hunt_notifications(hunt_day.organiser, invitee_ids, kind, hunt_day)
    else:
        request_pull(invitee_ids)


@register_job(JobKind.ANNOUNCE_HUNT)
def announce_hunt_day(hunt_day_id: UUID) -> None:
    """Notify those who were invited at hunt_day_id's creation, and still are."""
    if hunt_day := db.session.get(HuntDay, hunt_day_id):
        invitee_ids = get_job_recipient_ids(JobKind.ANNOUNCE_HUNT, hunt_day_id) & hunt_day.get_invitee_ids()
        notify_new_invitees(invitee_ids, NotificationKind.HUNT_INVITATION, hunt_day)


@register_job(JobKind.ANNOUNCE_STANDS_OF_HUNT)
def announce_stands(hunt_day_id: UUID) -> None:
    """Notify the participants who have a new stand. Their inbox entry replaces their previous one for hunt_day_id."""
    hunt_day = db.session.get(HuntDay, hunt_day_id)
    if hunt_day is None or not hunt_day.is_open or hunt_day.ends_at < get_current_time():
        return
    reassigned_ids = get_job_recipient_ids(JobKind.ANNOUNCE_STANDS_OF_HUNT, hunt_day_id)
    recipient_ids = reassigned_ids & hunt_day.get_user_ids(InvitationStatus.ACCEPTED)
    db.session.execute(
        delete(Notification).where(
            is_any_of(Notification.user_id, list(recipient_ids)),
            Notification.kind == NotificationKind.HUNT_STAND_ASSIGNED,
            Notification.subject_id == hunt_day_id,
        )
    )
    create_hunt_notifications(hunt_day.organiser, recipient_ids, NotificationKind.HUNT_STAND_ASSIGNED, hunt_day)
