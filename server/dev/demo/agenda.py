"""Past and coming hunts, on the weekends around today."""

from calendar import SATURDAY, SUNDAY
from dataclasses import dataclass
from datetime import datetime, time, timedelta
from uuid import UUID

from dev.demo.accounts import UsersBySubject
from dev.demo.community import BELGIAN_GROUP, SWISS_GROUP, TRACKING_GROUP, WOODCOCK_GROUP, DemoGroup
from dev.demo.hunt_days import TIME_ZONE, DemoHunt, add_hunt_day, build_hunt_day_id, delete_hunt_days
from dev.demo.reports import DemoReport, add_reports
from dev.demo.rosters import add_drive_session, add_roster, add_stand_plans
from dev.demo.territories import BELGIAN_TERRITORY, WOODCOCK_TERRITORY
from layon.core.clock import get_current_time
from layon.core.database import db
from layon.hunts.models import HuntDay, HuntState
from layon.live.models import AnimalSex, ReportKind, SearchOutcome
from layon.live.species import Species

AGENDA_ID_PREFIX = "de000001"
BREAK_DURATION = timedelta(minutes=20)


@dataclass(frozen=True)
class AgendaEntry:
    hunt: DemoHunt
    # 1 is the first such weekday after today, and -1 the last one before today.
    week_offset: int
    weekday: int = SATURDAY
    start_time: time = time(8, 30)
    reports: tuple[DemoReport, ...] = ()


def build_community_event(title: str, group: DemoGroup) -> DemoHunt:
    return DemoHunt(
        title,
        duration=timedelta(hours=4),
        organiser=group.members[0],
        territory=None,
        group=group,
        is_community_event=True,
        shooters=group.members,
        beaters=(),
    )


AGENDA = (
    AgendaEntry(
        DemoHunt("Battue au chevreuil"),
        week_offset=-5,
        reports=(
            DemoReport("claire", ReportKind.SEEN, Species.ROE_DEER, count=4),
            DemoReport("mathieu", ReportKind.SHOT, Species.ROE_DEER, weight_kg=21, tag_number="CHI 2038"),
            DemoReport("henri", ReportKind.MISSED, Species.WILD_BOAR),
            DemoReport("mathieu", ReportKind.SHOT, Species.RED_FOX),
        ),
    ),
    AgendaEntry(
        DemoHunt("Battue des Ronciers"),
        week_offset=-3,
        reports=(
            DemoReport("luc", ReportKind.SEEN, Species.WILD_BOAR, count=6),
            DemoReport("sophie", ReportKind.SHOT, Species.WILD_BOAR, sex=AnimalSex.MALE, weight_kg=58),
            DemoReport("gerard", ReportKind.WOUNDED, Species.WILD_BOAR, search_outcome=SearchOutcome.FOUND),
            DemoReport("mathieu", ReportKind.SHOT, Species.WILD_BOAR, sex=AnimalSex.FEMALE, weight_kg=41),
            DemoReport("mathieu", ReportKind.SEEN, Species.RED_DEER, count=2),
        ),
    ),
    AgendaEntry(
        DemoHunt(
            "Bécasse aux Essarts",
            duration=timedelta(hours=4),
            organiser="yann",
            territory=WOODCOCK_TERRITORY,
            group=WOODCOCK_GROUP,
            shooters=("yann", "mathieu", "odile", "helene"),
            beaters=(),
        ),
        week_offset=-2,
        weekday=SUNDAY,
        start_time=time(9),
        reports=(
            DemoReport("odile", ReportKind.SEEN, Species.WOODCOCK, count=3),
            DemoReport("mathieu", ReportKind.SHOT, Species.WOODCOCK),
            DemoReport("helene", ReportKind.SHOT, Species.WOODCOCK),
            DemoReport("yann", ReportKind.SEEN, Species.BROWN_HARE),
        ),
    ),
    AgendaEntry(
        DemoHunt("Battue des sociétaires"),
        week_offset=-1,
        weekday=SUNDAY,
        reports=(
            DemoReport("ines", ReportKind.SEEN, Species.WILD_BOAR, count=8),
            DemoReport("sophie", ReportKind.SHOT, Species.ROE_DEER, weight_kg=19, tag_number="CHI 2041"),
            DemoReport("mathieu", ReportKind.SHOT, Species.WILD_BOAR, sex=AnimalSex.MALE, weight_kg=84),
            DemoReport("yann", ReportKind.SHOT, Species.WILD_BOAR, sex=AnimalSex.FEMALE, weight_kg=46),
            DemoReport("gerard", ReportKind.SEEN, Species.ROE_DEER, count=5),
            DemoReport("henri", ReportKind.SHOT, Species.WILD_BOAR, sex=AnimalSex.MALE, weight_kg=52),
            DemoReport("mathieu", ReportKind.SEEN, Species.WILD_BOAR, count=3),
            DemoReport("claire", ReportKind.SEEN, Species.RED_FOX),
        ),
    ),
    AgendaEntry(
        DemoHunt(
            "Battue de la Combe",
            notes="Café dès 8 h. Repas tiré du sac, Henri apporte le comté.",
            pending_invitees=("odile", "karim"),
            declined_invitees=("paul",),
        ),
        week_offset=1,
    ),
    AgendaEntry(
        DemoHunt(
            "Poussée en Ardenne",
            notes="Je m’occupe des licences d’invité. On peut vous loger la veille.",
            organiser="anne",
            territory=BELGIAN_TERRITORY,
            group=None,
            shooters=("anne", "paul"),
            beaters=("benoit", "maud"),
            pending_invitees=("mathieu", "sophie"),
        ),
        week_offset=2,
        start_time=time(9),
    ),
    AgendaEntry(
        DemoHunt("Battue des Ronciers", pending_invitees=("paul", "odile", "karim")), week_offset=3, weekday=SUNDAY
    ),
    AgendaEntry(DemoHunt("Battue des jeunes permis", is_community_event=True), week_offset=4),
    AgendaEntry(build_community_event("Initiation à la recherche au sang", TRACKING_GROUP), 1, SUNDAY),
    AgendaEntry(build_community_event("Comptage des chamois", SWISS_GROUP), 2, SUNDAY, time(7)),
    AgendaEntry(build_community_event("Réglage des carabines", BELGIAN_GROUP), 3, SATURDAY, time(13, 30)),
)


def get_start_timestamp(entry: AgendaEntry) -> datetime:
    today = get_current_time().astimezone(TIME_ZONE).date()
    direction = 1 if entry.week_offset > 0 else -1
    nearest_day_count = direction * (entry.weekday - today.weekday()) % 7 or 7
    distance = timedelta(days=nearest_day_count, weeks=abs(entry.week_offset) - 1)
    return datetime.combine(today + direction * distance, entry.start_time, TIME_ZONE)


def add_entry(users: UsersBySubject, hunt_day_id: UUID, entry: AgendaEntry) -> None:
    hunt_day = add_hunt_day(users, hunt_day_id, entry.hunt, get_start_timestamp(entry))
    plans = []
    if entry.hunt.beaters:
        add_roster(users, hunt_day, entry.hunt)
        plans = add_stand_plans(users, hunt_day, entry.hunt)
    if entry.week_offset > 0:
        return

    hunt_day.state = HuntState.ENDED
    hunt_day.live_started_at = hunt_day.starts_at
    hunt_day.live_ended_at = hunt_day.ends_at
    add_reports(users, hunt_day, entry.reports)
    for index, plan in enumerate(plans):
        period = entry.hunt.duration / len(plans)
        period_start = hunt_day.starts_at + index * period
        add_drive_session(plan, period_start + BREAK_DURATION, period_start + period - BREAK_DURATION)


def refresh_agenda(users: UsersBySubject) -> None:
    """Replace the entries whose date has moved. The others keep the changes made in the app."""
    entries_by_id = {
        build_hunt_day_id(AGENDA_ID_PREFIX, f"{index} {get_start_timestamp(entry)}"): entry
        for index, entry in enumerate(AGENDA)
    }
    delete_hunt_days(AGENDA_ID_PREFIX, kept_ids=list(entries_by_id))
    for hunt_day_id, entry in entries_by_id.items():
        if db.session.get(HuntDay, hunt_day_id) is None:
            add_entry(users, hunt_day_id, entry)
