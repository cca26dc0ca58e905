from datetime import datetime
from typing import NotRequired, TypedDict
from uuid import UUID

from sqlalchemy import Select, select

from layon.alerts.models import AlertAcknowledgement, EmergencyAlert
from layon.alerts.schemas import EmergencyAlertSchema
from layon.authorization.alerts import can_raise_alert, can_view_alert
from layon.core.clock import cap_at_current_time, get_current_time
from layon.core.database import db, prepare_query
from layon.core.errors import ForbiddenError, NotFoundError
from layon.core.replays import create_once
from layon.hunts.models import HuntDay
from layon.hunts.queries import HuntDayNotFoundError
from layon.live.participation import query_participant_ids
from layon.live.position_broadcasts import Fix
from layon.live.rooms import broadcast_after_commit
from layon.notifications.operations import request_pull
from layon.notifications.topics import PushTopic

alert_schema = EmergencyAlertSchema()


class AlertFields(TypedDict):
    id: UUID
    hunt_day_id: UUID
    position: NotRequired[Fix | None]
    created_at: NotRequired[datetime]
    resolved_at: NotRequired[datetime | None]


def lock_visible_alert(user_id: UUID, alert_id: UUID) -> tuple[EmergencyAlert, HuntDay]:
    """Return alert_id and its hunt day, whose row lock serialises the alert's changes."""
    hunt_day = db.session.scalar(
        select(HuntDay)
        .join(EmergencyAlert)
        .where(EmergencyAlert.id == alert_id, can_view_alert(user_id))
        .with_for_update(of=HuntDay)
    )
    alert = db.session.get(EmergencyAlert, alert_id)
    if hunt_day is None or alert is None:
        raise NotFoundError("alert_not_found", f"alert_id={alert_id} does not exist or is not visible")
    return alert, hunt_day


def broadcast_alert(alert: EmergencyAlert, hunt_day: HuntDay) -> None:
    """Send alert to the hunt's room. The new revision makes a phone that misses the event pull."""
    hunt_day.revision += 1
    alert.revision = hunt_day.revision
    broadcast_after_commit(hunt_day.id, "alert", alert_schema.dump(alert))


def notify_participants(alert: EmergencyAlert, hunt_day: HuntDay) -> None:
    """Also reach the open apps that are not in the hunt's room, as before its start and after its end."""
    broadcast_alert(alert, hunt_day)
    request_pull([alert.sender_id, *query_participant_ids(hunt_day.id).scalars()], PushTopic.ALERTS)


def set_position(alert: EmergencyAlert, fix: Fix) -> None:
    alert.lat = fix["lat"]
    alert.lon = fix["lon"]
    alert.accuracy_m = fix["accuracy_m"]
    alert.recorded_at = cap_at_current_time(fix["recorded_at"])


@prepare_query
def query_locked_hunt_day(sender_id: UUID, hunt_day_id: UUID) -> Select[HuntDay]:
    return select(HuntDay).where(HuntDay.id == hunt_day_id, can_raise_alert(sender_id)).with_for_update(of=HuntDay)


def raise_alert(user_id: UUID, fields: AlertFields) -> tuple[EmergencyAlert, bool]:
    """Store and broadcast an alert. Returns (alert, is_created).

    The hunt's state and dates are not checked: the sender's phone may hold other ones than the server.
    """
    hunt_day = query_locked_hunt_day(user_id, fields["hunt_day_id"]).scalar()
    if hunt_day is None:
        raise HuntDayNotFoundError(fields["hunt_day_id"])

    resolved_at = fields.get("resolved_at")
    alert, is_created = create_once(
        EmergencyAlert,
        fields["id"],
        "sender_id",
        sender_id=user_id,
        hunt_day_id=hunt_day.id,
        revision=hunt_day.revision,
        created_at=cap_at_current_time(fields.get("created_at")),
        resolved_at=cap_at_current_time(resolved_at) if resolved_at else None,
    )
    if is_created:
        if fix := fields.get("position"):
            set_position(alert, fix)
        notify_participants(alert, hunt_day)
    return alert, is_created


def update_alert_position(user_id: UUID, alert_id: UUID, fix: Fix) -> EmergencyAlert:
    """Store fix if alert_id is open and has no newer position. user_id must be the sender."""
    alert, hunt_day = lock_visible_alert(user_id, alert_id)
    if user_id != alert.sender_id:
        raise ForbiddenError("not_alert_sender", f"user_id={user_id} did not send alert_id={alert_id}")

    is_newer = alert.recorded_at is None or fix["recorded_at"] > alert.recorded_at
    if is_newer and alert.resolved_at is None:
        set_position(alert, fix)
        notify_participants(alert, hunt_day)
    return alert


def acknowledge_alert(user_id: UUID, alert_id: UUID) -> EmergencyAlert:
    """Record that user_id has seen alert_id. Idempotent; the sender is not counted."""
    alert, hunt_day = lock_visible_alert(user_id, alert_id)
    if user_id != alert.sender_id and user_id not in alert.acknowledged_user_ids:
        alert.acknowledgements.append(AlertAcknowledgement(user_id=user_id, created_at=get_current_time()))
        broadcast_alert(alert, hunt_day)
        request_pull([alert.sender_id], PushTopic.ALERTS)
    return alert


def resolve_alert(user_id: UUID, alert_id: UUID, resolved_at: datetime | None) -> EmergencyAlert:
    """Close alert_id. Idempotent; user_id must be the sender or the organiser."""
    alert, hunt_day = lock_visible_alert(user_id, alert_id)
    if user_id not in (alert.sender_id, hunt_day.organiser_id):
        raise ForbiddenError(
            "alert_resolution_forbidden", f"user_id={user_id} is neither sender nor organiser of alert_id={alert_id}"
        )

    if alert.resolved_at is None:
        alert.resolved_at = max(cap_at_current_time(resolved_at), alert.created_at)
        notify_participants(alert, hunt_day)
    return alert
