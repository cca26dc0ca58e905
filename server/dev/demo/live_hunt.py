from datetime import timedelta
from uuid import UUID

from dev.demo.accounts import UsersBySubject
from dev.demo.hunt_days import DemoHunt, add_hunt_day, build_hunt_day_id, delete_hunt_days
from dev.demo.rosters import add_drive_session, add_roster, add_stand_plans
from layon.core.clock import get_current_time
from layon.hunts.transitions import start_live_hunt

LIVE_ID_PREFIX = "de000002"
LIVE_HUNT = DemoHunt(
    "Battue du Grand Bois",
    notes="Deux traques : les Ronciers, puis la Combe.",
    duration=timedelta(hours=3),
    declined_invitees=("paul",),
)
MIN_HUNT_AGE = timedelta(hours=1)
DRIVE_AGE = timedelta(minutes=24)


def delete_live_hunts() -> None:
    """Delete the hunts of earlier runs, which would otherwise accumulate in the agenda and the logbook."""
    delete_hunt_days(LIVE_ID_PREFIX, kept_ids=[])


def open_live_hunt(users: UsersBySubject) -> UUID:
    """Start a hunt whose first drive is in progress. Returns its id."""
    current_time = get_current_time()
    starts_at = (current_time - MIN_HUNT_AGE).replace(minute=0, second=0, microsecond=0)
    hunt_day = add_hunt_day(users, build_hunt_day_id(LIVE_ID_PREFIX, str(current_time)), LIVE_HUNT, starts_at)
    add_roster(users, hunt_day, LIVE_HUNT)
    if plans := add_stand_plans(users, hunt_day, LIVE_HUNT):
        add_drive_session(plans[0], current_time - DRIVE_AGE, ended_at=None)
    start_live_hunt(hunt_day.organiser, hunt_day.id, starts_at)
    return hunt_day.id
