from collections import defaultdict
from collections.abc import Callable, Sequence
from functools import cache
from operator import attrgetter
from uuid import UUID

from sqlalchemy import Select, func, select

from layon.accounts.models import User
from layon.accounts.queries import USER_SUMMARY_COLUMNS
from layon.core.database import AnyResult, AnyRow, AnySelect, Base, prepare_query
from layon.core.text_queries import prepare_text_query
from layon.hunts.queries import View
from layon.live.participation import get_participant_revision
from layon.rosters.models import (
    Briefing,
    BriefingAcknowledgement,
    DriveSession,
    RosterEntry,
    StandAssignment,
    StandCheckIn,
    StandPlan,
)


@prepare_query
def query_guest_count(hunt_day_id: UUID) -> Select[int]:
    return select(func.count()).where(RosterEntry.hunt_day_id == hunt_day_id, RosterEntry.user_id.is_(None))


@cache
def prepare_hunt_rows_query(model: type[Base]) -> Callable[[UUID], AnyResult]:
    return prepare_text_query(lambda hunt_day_id: select(model.__table__).filter_by(hunt_day_id=hunt_day_id))


def get_hunt_rows(model: type[Base], hunt_day_id: UUID) -> Sequence[AnyRow]:
    query_rows = prepare_hunt_rows_query(model)
    return query_rows(hunt_day_id).all()


@prepare_text_query
def query_roster_users(hunt_day_id: UUID) -> AnySelect:
    return (
        select(*USER_SUMMARY_COLUMNS)
        .join(RosterEntry, RosterEntry.user_id == User.id)
        .where(RosterEntry.hunt_day_id == hunt_day_id)
    )


def get_stand_plans(hunt_day_id: UUID) -> list[View]:
    plans = get_hunt_rows(StandPlan, hunt_day_id)
    assignments_by_drive_id = defaultdict(list)
    for assignment in sorted(get_hunt_rows(StandAssignment, hunt_day_id), key=attrgetter("stand_number")):
        assignments_by_drive_id[assignment.drive_id].append(assignment)
    return [{**plan._asdict(), "assignments": assignments_by_drive_id[plan.drive_id]} for plan in plans]


def get_roster(user: User, hunt_day_id: UUID) -> View:
    view: View = {
        # The revision is read first, so that a concurrent change makes the phone pull again.
        "revision": get_participant_revision(user.id, hunt_day_id),
        "entries": get_hunt_rows(RosterEntry, hunt_day_id),
        "users": query_roster_users(hunt_day_id).all(),
        "acknowledgements": get_hunt_rows(BriefingAcknowledgement, hunt_day_id),
        "stand_plans": get_stand_plans(hunt_day_id),
        "check_ins": get_hunt_rows(StandCheckIn, hunt_day_id),
        "drive_sessions": get_hunt_rows(DriveSession, hunt_day_id),
    }
    if briefings := get_hunt_rows(Briefing, hunt_day_id):
        view["briefing"] = briefings[0]
    return view
