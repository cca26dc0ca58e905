from datetime import datetime
from typing import TypedDict
from uuid import UUID

from sqlalchemy import bindparam, delete, func, select

from layon.accounts.models import User
from layon.core.clock import cap_at_current_time
from layon.core.database import db, get_connection
from layon.core.errors import ConflictError, InvalidFieldError
from layon.core.inserts import build_bulk_insert
from layon.deferred_jobs.models import JobKind
from layon.deferred_jobs.tasks import defer_announcement
from layon.hunts.models import HuntState, InvitationStatus
from layon.hunts.queries import lock_organised_hunt_day, require_organiser
from layon.live.changes import record_hunt_change
from layon.live.participation import get_participant_hunt_day
from layon.live.rooms import broadcast_after_commit
from layon.notifications.operations import request_pull
from layon.notifications.topics import PushTopic
from layon.rosters.entries import create_missing_entries, get_or_create_entry
from layon.rosters.models import MAX_DRIVE_COUNT, DriveSession, StandAssignment, StandCheckIn, StandPlan
from layon.rosters.schemas import CheckInBroadcastSchema

ASSIGNMENT_INSERT = build_bulk_insert(StandAssignment)
ASSIGNMENT_DELETION = (
    delete(StandAssignment)
    .filter_by(hunt_day_id=bindparam("hunt_day_id"), drive_id=bindparam("drive_id"))
    .returning(StandAssignment.person_id, StandAssignment.stand_id)
)

check_in_broadcast_schema = CheckInBroadcastSchema()


class AssignmentFields(TypedDict):
    person_id: UUID
    stand_id: UUID
    stand_number: int
    stand_name: str
    is_manual: bool


class PlanFields(TypedDict):
    drive_name: str
    assignments: list[AssignmentFields]
    updated_at: datetime


def validate_drive_count(model: type[StandPlan | DriveSession], hunt_day_id: UUID) -> None:
    """Raise ConflictError unless hunt_day_id can have one more row of model."""
    if db.session.scalars(select(func.count()).where(model.hunt_day_id == hunt_day_id)).one() >= MAX_DRIVE_COUNT:
        raise ConflictError("too_many_drives", f"hunt_day_id={hunt_day_id} has {MAX_DRIVE_COUNT} {model.__tablename__}")


def validate_unique_assignments(assignments: list[AssignmentFields]) -> None:
    person_ids = {assignment["person_id"] for assignment in assignments}
    stand_ids = {assignment["stand_id"] for assignment in assignments}
    if not len(person_ids) == len(stand_ids) == len(assignments):
        raise InvalidFieldError("invalid_input", "assignments", "assignments must not repeat a personId or a standId")


def replace_assignments(plan: StandPlan, assignments: list[AssignmentFields]) -> set[UUID]:
    """Return the ids of the people who have a new stand."""
    plan_key = {"hunt_day_id": plan.hunt_day_id, "drive_id": plan.drive_id}
    connection = get_connection()
    previous_stand_ids = {row.person_id: row.stand_id for row in connection.execute(ASSIGNMENT_DELETION, plan_key)}
    connection.execute(ASSIGNMENT_INSERT, {"rows": [{**assignment, **plan_key} for assignment in assignments]})
    return {
        assignment["person_id"]
        for assignment in assignments
        if assignment["stand_id"] != previous_stand_ids.get(assignment["person_id"])
    }


def save_stand_plan(user: User, hunt_day_id: UUID, drive_id: UUID, fields: PlanFields) -> None:
    """Replace drive_id's plan with a newer one. People who have left are skipped; user must be the organiser."""
    hunt_day = lock_organised_hunt_day(user, hunt_day_id)
    validate_unique_assignments(fields["assignments"])
    plan = db.session.get(StandPlan, (hunt_day_id, drive_id))
    if plan is None:
        validate_drive_count(StandPlan, hunt_day_id)
        plan = StandPlan(hunt_day_id=hunt_day_id, drive_id=drive_id)
    elif plan.updated_at >= fields["updated_at"]:
        return

    person_ids = create_missing_entries(hunt_day, [assignment["person_id"] for assignment in fields["assignments"]])
    plan.drive_name = fields["drive_name"]
    plan.updated_at = cap_at_current_time(fields["updated_at"])
    db.session.add(plan)
    record_hunt_change(hunt_day)

    reassigned_ids = replace_assignments(
        plan, [assignment for assignment in fields["assignments"] if assignment["person_id"] in person_ids]
    )
    # Only the inbox entries wait for Celery: the phones pull their stands at once.
    request_pull(hunt_day.get_user_ids(InvitationStatus.ACCEPTED), PushTopic.HUNTS)
    defer_announcement(JobKind.ANNOUNCE_STANDS_OF_HUNT, hunt_day_id, reassigned_ids)


def save_check_in(
    user: User, hunt_day_id: UUID, drive_id: UUID, person_id: UUID, stand_id: UUID | None, recorded_at: datetime
) -> None:
    """Record that person_id is at stand_id, unless a later check-in exists. user must be person_id or the organiser."""
    hunt_day = get_participant_hunt_day(user.id, hunt_day_id, should_lock=True)
    if person_id != user.id:
        require_organiser(user, hunt_day)
    get_or_create_entry(hunt_day, person_id)
    check_in = db.session.get(StandCheckIn, (hunt_day_id, person_id, drive_id))
    if check_in and check_in.recorded_at >= recorded_at:
        return

    check_in = db.session.merge(
        StandCheckIn(
            hunt_day_id=hunt_day_id,
            person_id=person_id,
            drive_id=drive_id,
            stand_id=stand_id,
            recorded_at=cap_at_current_time(recorded_at),
        )
    )
    hunt_day.revision += 1
    # Check-ins are a hunt's most frequent change, so the event carries the row and no phone pulls the roster.
    payload = {"hunt_day_id": hunt_day_id, "revision": hunt_day.revision, "check_in": check_in}
    broadcast_after_commit(hunt_day_id, "check-in", check_in_broadcast_schema.dump(payload))
    # The organiser's phone is certain to be in the room only while the hunt is live.
    if hunt_day.state is not HuntState.LIVE:
        request_pull({hunt_day.organiser_id} - {user.id}, PushTopic.HUNTS)
