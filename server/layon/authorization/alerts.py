from uuid import UUID

from sqlalchemy import ColumnElement, and_, or_

from layon.alerts.models import EmergencyAlert
from layon.authorization.hunts import can_view_hunt_details, is_hunt_participant, select_own_hunt_day_ids
from layon.hunts.models import HuntDay


def can_raise_alert(user_id: UUID) -> ColumnElement[bool]:
    """Match the hunt days that user_id organises or is invited to. An alert overtakes an unsent acceptance."""
    return can_view_hunt_details(user_id)


def can_view_alert(user_id: UUID) -> ColumnElement[bool]:
    """Match alerts, joined to their hunt day, for its participants and the sender. A block hides no alert."""
    return and_(
        HuntDay.id.in_(select_own_hunt_day_ids(user_id)),
        or_(is_hunt_participant(user_id), EmergencyAlert.sender_id == user_id),
    )
