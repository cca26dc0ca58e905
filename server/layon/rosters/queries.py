from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import joinedload

from layon.accounts.models import User
from layon.core.database import db
from layon.hunts.queries import View
from layon.live.participation import get_participant_hunt_day
from layon.rosters.models import Briefing, BriefingAcknowledgement, DriveSession, RosterEntry, StandCheckIn, StandPlan


def count_guests(hunt_day_id: UUID) -> int:
    statement = select(func.count()).where(RosterEntry.hunt_day_id == hunt_day_id, RosterEntry.user_id.is_(None))
    return db.session.scalars(statement).one()


def get_roster(user: User, hunt_day_id: UUID) -> View:
    # The revision is read first, so that a concurrent change makes the phone pull again.
    revision = get_participant_hunt_day(user.id, hunt_day_id).revision
    entries = db.session.scalars(
        select(RosterEntry).filter_by(hunt_day_id=hunt_day_id).options(joinedload(RosterEntry.user))
    ).all()
    view: View = {
        "revision": revision,
        "entries": entries,
        "users": [entry.user for entry in entries if entry.user],
        "acknowledgements": db.session.scalars(
            select(BriefingAcknowledgement).filter_by(hunt_day_id=hunt_day_id)
        ).all(),
        "stand_plans": db.session.scalars(select(StandPlan).filter_by(hunt_day_id=hunt_day_id)).all(),
        "check_ins": db.session.scalars(select(StandCheckIn).filter_by(hunt_day_id=hunt_day_id)).all(),
        "drive_sessions": db.session.scalars(select(DriveSession).filter_by(hunt_day_id=hunt_day_id)).all(),
    }
    if briefing := db.session.get(Briefing, hunt_day_id):
        view["briefing"] = briefing
    return view
