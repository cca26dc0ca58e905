from uuid import UUID

from sqlalchemy import ColumnElement, or_

from layon.hunts.models import HuntDay
from layon.live.models import AnimalReport


def can_edit_report(user_id: UUID) -> ColumnElement[bool]:
    """Match reports, joined to their hunt day, whose author, hunter or organiser is user_id."""
    return or_(AnimalReport.user_id == user_id, AnimalReport.hunter_id == user_id, HuntDay.organiser_id == user_id)
