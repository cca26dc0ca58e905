from collections.abc import Iterable
from uuid import UUID

from layon.accounts.models import User
from layon.hunts.models import HuntDay
from layon.notifications.models import NotificationKind
from layon.notifications.operations import create_notifications


def create_hunt_notifications(actor: User, user_ids: Iterable[UUID], kind: NotificationKind, hunt_day: HuntDay) -> None:
    create_notifications(actor, user_ids, kind, hunt_day.id, hunt_day.title)
