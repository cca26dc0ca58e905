from collections.abc import Sequence
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, Select, SQLColumnExpression, and_, or_, select

from layon.alerts.models import EmergencyAlert
from layon.authorization.alerts import can_view_alert
from layon.core.clock import get_current_time
from layon.core.database import prepare_query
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


def select_visible_alerts(user_id: UUID) -> Select[EmergencyAlert]:
    return (
        select(EmergencyAlert)
        .join(HuntDay)
        .where(can_view_alert(user_id))
        .order_by(EmergencyAlert.resolved_at.desc().nulls_first(), EmergencyAlert.created_at.desc())
        .limit(MAX_LIST_LENGTH)
    )


@prepare_query
def query_current_alerts(user_id: UUID, min_resolved_at: datetime) -> Select[EmergencyAlert]:
    return select_visible_alerts(user_id).where(
        or_(EmergencyAlert.resolved_at.is_(None), EmergencyAlert.resolved_at > min_resolved_at)
    )


def list_current_alerts(user_id: UUID) -> Sequence[EmergencyAlert]:
    """List the open alerts of user_id's hunts, whatever their age, then the recently resolved ones."""
    return query_current_alerts(user_id, get_current_time() - RESOLVED_LISTING_DURATION).scalars().all()


@prepare_query
def query_unacknowledged_alerts(user_id: UUID, hunt_day_id: UUID) -> Select[EmergencyAlert]:
    return select_visible_alerts(user_id).where(HuntDay.id == hunt_day_id, is_awaiting_acknowledgement(user_id))


def list_unacknowledged_alerts(user_id: UUID, hunt_day_id: UUID) -> Sequence[EmergencyAlert]:
    return query_unacknowledged_alerts(user_id, hunt_day_id).scalars().all()
