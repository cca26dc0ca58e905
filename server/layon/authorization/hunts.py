from uuid import UUID

from sqlalchemy import ColumnElement, or_

from layon.hunts.models import HuntDay, InvitationStatus


def is_hunt_participant(user_id: UUID) -> ColumnElement[bool]:
    """Match the hunt days that user_id organises or has accepted."""
    return or_(
        HuntDay.organiser_id == user_id,
        HuntDay.invitations.any(user_id=user_id, status=InvitationStatus.ACCEPTED),
    )
