"""The roll call, briefing, stand plans and drive log of a driven hunt."""

from collections.abc import Sequence
from datetime import datetime
from uuid import uuid4

from sqlalchemy import ColumnElement, select

from dev.demo.accounts import UsersBySubject
from dev.demo.hunt_days import DemoHunt
from layon.core.clock import get_current_time
from layon.core.database import db
from layon.hunts.models import HuntDay
from layon.rosters.models import (
    Attendance,
    Briefing,
    BriefingAcknowledgement,
    DriveSession,
    HuntRole,
    RosterEntry,
    StandAssignment,
    StandCheckIn,
    StandPlan,
)
from layon.territories.models import Feature, FeatureType

DOG_HANDLERS = {"luc", "benoit"}
MEETING_POINT = "Cabane de chasse"
INSTRUCTIONS = """\
Sanglier : tir libre, sauf laie suitée. Chevreuil : deux bracelets.
Gilet orange obligatoire. Arme déchargée pour tout déplacement.
Matérialisez vos angles de 30°. Tir fichant, sur un animal identifié, jamais vers la traque.
Personne ne quitte son poste avant la sonnerie de fin."""
HORN_CODE = """\
Début de traque : 1 coup long
Fin de traque : 3 coups longs
Accident : 10 coups longs, répétés"""


def get_features(hunt_day: HuntDay, condition: ColumnElement[bool]) -> Sequence[Feature]:
    """Return the features of hunt_day's territory that match condition, by stand number, then newest first."""
    statement = select(Feature).where(Feature.territory_id == hunt_day.territory_id, ~Feature.deleted, condition)
    return db.session.scalars(statement.order_by(Feature.stand_number, Feature.revision.desc())).all()


def get_role(hunt: DemoHunt, subject: str) -> HuntRole:
    if subject in hunt.shooters:
        return HuntRole.SHOOTER
    return HuntRole.DOG_HANDLER if subject in DOG_HANDLERS else HuntRole.BEATER


def add_roster(users: UsersBySubject, hunt_day: HuntDay, hunt: DemoHunt) -> None:
    """Add the roles and the briefing. After starts_at, everyone is present and has read the briefing."""
    has_started = hunt_day.starts_at <= get_current_time()
    briefing = Briefing(
        hunt_day_id=hunt_day.id,
        meeting_point=MEETING_POINT,
        instructions=INSTRUCTIONS,
        horn_code=HORN_CODE,
        updated_at=hunt_day.created_at,
    )
    db.session.add(briefing)
    for subject in hunt.shooters + hunt.beaters:
        user_id = users[subject].id
        db.session.add(
            RosterEntry(
                hunt_day_id=hunt_day.id,
                person_id=user_id,
                user_id=user_id,
                role=get_role(hunt, subject),
                attendance=Attendance.PRESENT if has_started else Attendance.UNKNOWN,
                is_licence_checked=has_started,
            )
        )
        if has_started:
            db.session.add(
                BriefingAcknowledgement(
                    hunt_day_id=hunt_day.id, user_id=user_id, briefing_updated_at=briefing.updated_at
                )
            )
    db.session.flush()


def add_stand_plans(users: UsersBySubject, hunt_day: HuntDay, hunt: DemoHunt) -> list[StandPlan]:
    """Add one plan per drive of the territory. Requires the shooters' roster entries."""
    stands = get_features(hunt_day, Feature.stand_number.is_not(None))
    plans = [
        StandPlan(
            hunt_day_id=hunt_day.id,
            drive_id=drive.id,
            drive_name=drive.name,
            updated_at=hunt_day.created_at,
            assignments=[
                StandAssignment(
                    person_id=users[subject].id,
                    stand_id=stand.id,
                    stand_number=stand.stand_number,
                    stand_name=stand.name,
                    is_manual=False,
                )
                for subject, stand in zip(hunt.shooters, stands, strict=False)
            ],
        )
        for drive in get_features(hunt_day, Feature.type == FeatureType.DRIVE)
    ]
    db.session.add_all(plans)
    return plans


def add_drive_session(plan: StandPlan, started_at: datetime, ended_at: datetime | None) -> None:
    """Log plan's drive, with each of its shooters checked in."""
    drive_keys = {"hunt_day_id": plan.hunt_day_id, "drive_id": plan.drive_id}
    db.session.add(
        DriveSession(id=uuid4(), drive_name=plan.drive_name, started_at=started_at, ended_at=ended_at, **drive_keys)
    )
    db.session.add_all(
        StandCheckIn(person_id=assignment.person_id, stand_id=assignment.stand_id, recorded_at=started_at, **drive_keys)
        for assignment in plan.assignments
    )
