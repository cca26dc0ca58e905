from datetime import datetime
from http import HTTPStatus
from uuid import UUID

from layon.accounts.authentication import get_current_user
from layon.core.blueprint import Blueprint
from layon.core.database import commit_transaction
from layon.hunts.queries import View
from layon.rosters import briefings, drive_log, entries, queries, schemas, stand_plans

blueprint = Blueprint("rosters", __name__, url_prefix="/hunt-days/<uuid:hunt_day_id>")


@blueprint.get("/roster")
@blueprint.response(HTTPStatus.OK, schemas.RosterSchema)
def get_roster(hunt_day_id: UUID) -> View:
    """Return the roster, briefing, stand plans and drive log to a participant."""
    return queries.get_roster(get_current_user(), hunt_day_id)


@blueprint.put("/roster/<uuid:person_id>")
@blueprint.arguments(schemas.RosterEntryUpdateSchema)
@blueprint.response(HTTPStatus.NO_CONTENT)
def save_roster_entry(fields: entries.EntryFields, hunt_day_id: UUID, person_id: UUID) -> None:
    entries.save_entry(get_current_user(), hunt_day_id, person_id, fields)
    commit_transaction()


@blueprint.delete("/guests/<uuid:guest_id>")
@blueprint.response(HTTPStatus.NO_CONTENT)
def remove_guest(hunt_day_id: UUID, guest_id: UUID) -> None:
    entries.remove_guest(get_current_user(), hunt_day_id, guest_id)
    commit_transaction()


@blueprint.put("/briefing")
@blueprint.arguments(schemas.BriefingSchema, as_kwargs=True)
@blueprint.response(HTTPStatus.NO_CONTENT)
def save_briefing(hunt_day_id: UUID, updated_at: datetime, **texts: str) -> None:
    briefings.save_briefing(get_current_user(), hunt_day_id, updated_at, texts)
    commit_transaction()


@blueprint.put("/briefing/acknowledgement")
@blueprint.arguments(schemas.BriefingVersionSchema, as_kwargs=True)
@blueprint.response(HTTPStatus.NO_CONTENT)
def acknowledge_briefing(hunt_day_id: UUID, briefing_updated_at: datetime) -> None:
    briefings.acknowledge_briefing(get_current_user(), hunt_day_id, briefing_updated_at)
    commit_transaction()


@blueprint.put("/stand-plans/<uuid:drive_id>")
@blueprint.arguments(schemas.StandPlanUpdateSchema)
@blueprint.response(HTTPStatus.NO_CONTENT)
def save_stand_plan(fields: stand_plans.PlanFields, hunt_day_id: UUID, drive_id: UUID) -> None:
    stand_plans.save_stand_plan(get_current_user(), hunt_day_id, drive_id, fields)
    commit_transaction()


@blueprint.put("/stand-plans/<uuid:drive_id>/check-ins/<uuid:person_id>")
@blueprint.arguments(schemas.StandCheckInUpdateSchema, as_kwargs=True)
@blueprint.response(HTTPStatus.NO_CONTENT)
def save_check_in(
    hunt_day_id: UUID, drive_id: UUID, person_id: UUID, stand_id: UUID | None, recorded_at: datetime
) -> None:
    stand_plans.save_check_in(get_current_user(), hunt_day_id, drive_id, person_id, stand_id, recorded_at)
    commit_transaction()


@blueprint.put("/drive-sessions/<uuid:drive_session_id>")
@blueprint.arguments(schemas.DriveSessionUpdateSchema)
@blueprint.response(HTTPStatus.NO_CONTENT)
def save_drive_session(fields: drive_log.DriveSessionFields, hunt_day_id: UUID, drive_session_id: UUID) -> None:
    drive_log.save_drive_session(get_current_user(), hunt_day_id, drive_session_id, fields)
    commit_transaction()


@blueprint.delete("/drive-sessions/<uuid:drive_session_id>")
@blueprint.response(HTTPStatus.NO_CONTENT)
def delete_drive_session(hunt_day_id: UUID, drive_session_id: UUID) -> None:
    drive_log.delete_drive_session(get_current_user(), hunt_day_id, drive_session_id)
    commit_transaction()
