from datetime import datetime
from uuid import UUID

from layon.accounts.models import User
from layon.core.clock import cap_at_current_time
from layon.core.database import db
from layon.hunts.models import InvitationStatus
from layon.hunts.queries import lock_organised_hunt_day
from layon.live.changes import record_hunt_change
from layon.live.participation import get_participant_hunt_day
from layon.notifications.operations import request_pull
from layon.notifications.topics import PushTopic
from layon.rosters.models import Briefing, BriefingAcknowledgement


def save_briefing(user: User, hunt_day_id: UUID, updated_at: datetime, texts: dict[str, str]) -> None:
    """Store texts, by column name, unless the briefing is newer than updated_at. user must be the organiser."""
    hunt_day = lock_organised_hunt_day(user, hunt_day_id)
    updated_at = cap_at_current_time(updated_at)
    if briefing := db.session.get(Briefing, hunt_day_id):
        is_unchanged = all(getattr(briefing, name) == text for name, text in texts.items())
        if is_unchanged or briefing.updated_at > updated_at:
            return

    db.session.merge(Briefing(hunt_day_id=hunt_day_id, updated_at=updated_at, **texts))
    record_hunt_change(hunt_day)
    request_pull({user.id, *hunt_day.get_user_ids(InvitationStatus.ACCEPTED)}, PushTopic.HUNTS)


def acknowledge_briefing(user: User, hunt_day_id: UUID, briefing_updated_at: datetime) -> None:
    """Record that user has read the version of briefing_updated_at. Idempotent; user must be a participant."""
    hunt_day = get_participant_hunt_day(user.id, hunt_day_id, should_lock=True)
    briefing_updated_at = cap_at_current_time(briefing_updated_at)
    acknowledgement = db.session.get(BriefingAcknowledgement, (hunt_day_id, user.id))
    if acknowledgement and acknowledgement.briefing_updated_at >= briefing_updated_at:
        return

    db.session.merge(
        BriefingAcknowledgement(hunt_day_id=hunt_day_id, user_id=user.id, briefing_updated_at=briefing_updated_at)
    )
    record_hunt_change(hunt_day)
    request_pull([hunt_day.organiser_id], PushTopic.HUNTS)
