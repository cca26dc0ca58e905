from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, and_, or_, select

from layon.alerts.models import EmergencyAlert
from layon.authorization.alerts import can_view_alert
from layon.core.clock import get_current_time
from layon.core.database import db
from layon.hunts.models import HuntDay

MAX_LIST_LENGTH = 200
RESOLVED_LISTING_DURATION = timedelta(hours=1)


def is_awaiting_acknowledgement(user_id: UUID | SQLColumnExpression[UUID]) -> ColumnElement[bool]:
    """Match the open alerts that user_id has neither sent nor acknowledged."""
    return and_(
        EmergencyAlert.resolved_at.is_(None),
        EmergencyAlert.sender_id != user_id,
        ~EmergencyAlert.acknowledgements.any(user_id=user_id),
    )


def load_visible_alerts(user_id: UUID, *conditions: ColumnElement[bool]) -> Sequence[EmergencyAlert]:
    return db.session.scalars(
        select(EmergencyAlert)
        .join(HuntDay)
        .where(can_view_alert(user_id), *conditions)
        .order_by(EmergencyAlert.resolved_at.desc().nulls_first(), EmergencyAlert.created_at.desc())
        .limit(MAX_LIST_LENGTH)
    ).all()


def list_current_alerts(user_id: UUID) -> Sequence[EmergencyAlert]:
    """List the open alerts of user_id's hunts, whatever their age, then the recently resolved ones."""
    min_resolved_at = get_current_time() - RESOLVED_LISTING_DURATION
    return load_visible_alerts(
        user_id, or_(EmergencyAlert.resolved_at.is_(None), EmergencyAlert.resolved_at > min_resolved_at)
    )


def list_unacknowledged_alerts(user_id: UUID, hunt_day_id: UUID) -> Sequence[EmergencyAlert]:
    return load_visible_alerts(user_id, HuntDay.id == hunt_day_id, is_awaiting_acknowledgement(user_id))
