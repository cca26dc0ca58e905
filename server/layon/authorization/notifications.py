from uuid import UUID

from sqlalchemy import ColumnElement, and_, exists, or_

from layon.authorization.hunts import is_hunt_participant
from layon.authorization.users import select_hidden_user_ids
from layon.hunts.models import HuntDay
from layon.notifications.models import Notification, NotificationKind


def can_view_notification(user_id: UUID) -> ColumnElement[bool]:
    """Match user_id's notifications. A block hides its actor's, unless they concern user_id's part in a hunt."""
    return and_(
        Notification.user_id == user_id,
        or_(
            Notification.actor_id.is_(None),
            Notification.actor_id.not_in(select_hidden_user_ids(user_id)),
            Notification.kind == NotificationKind.HUNT_INVITATION_REMOVED,
            exists().where(HuntDay.id == Notification.subject_id, is_hunt_participant(user_id)),
        ),
    )
