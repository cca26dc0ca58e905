from http import HTTPStatus
from uuid import UUID

from layon.accounts.authentication import get_current_user
from layon.core.blueprint import Blueprint
from layon.core.database import commit_transaction
from layon.core.replays import get_creation_status
from layon.live import history, operations, positions, reports, schemas
from layon.live.models import AnimalReport, LiveMessage, SearchOutcome
from layon.live.position_broadcasts import Fix

blueprint = Blueprint("live", __name__)


@blueprint.post("/hunt-days/<uuid:hunt_day_id>/positions")
@blueprint.arguments(schemas.PositionBatchSchema, as_kwargs=True)
@blueprint.response(HTTPStatus.OK, schemas.PositionReceiptSchema)
def record_positions(hunt_day_id: UUID, fixes: list[Fix]) -> positions.PositionReceipt:
    """Store a batch of fixes, like the `position` socket event."""
    # Releases the connection that authentication used. Holding it while waiting for another could exhaust the pool.
    commit_transaction()
    return positions.record_positions(get_current_user().id, hunt_day_id, fixes)


@blueprint.post("/messages")
@blueprint.arguments(schemas.LiveMessageCreationSchema)
@blueprint.response(HTTPStatus.CREATED, schemas.LiveMessageSchema)
@blueprint.alt_response(HTTPStatus.OK, schema=schemas.LiveMessageSchema, description="Replay", success=True)
def create_message(fields: operations.MessageFields) -> tuple[LiveMessage, HTTPStatus]:
    message, is_created = operations.create_message(get_current_user().id, fields)
    commit_transaction()
    return message, get_creation_status(is_created)


@blueprint.post("/reports")
@blueprint.arguments(schemas.AnimalReportCreationSchema)
@blueprint.response(HTTPStatus.CREATED, schemas.AnimalReportSchema)
@blueprint.alt_response(HTTPStatus.OK, schema=schemas.AnimalReportSchema, description="Replay", success=True)
def create_report(fields: reports.ReportFields) -> tuple[AnimalReport, HTTPStatus]:
    report, is_created = reports.create_report(get_current_user().id, fields)
    commit_transaction()
    return report, get_creation_status(is_created)


@blueprint.put("/reports/<uuid:report_id>")
@blueprint.arguments(schemas.AnimalReportCorrectionSchema)
@blueprint.response(HTTPStatus.OK, schemas.AnimalReportSchema)
def correct_report(correction: reports.ReportCorrection, report_id: UUID) -> AnimalReport:
    report = reports.correct_report(get_current_user(), report_id, correction)
    commit_transaction()
    return report


@blueprint.put("/reports/<uuid:report_id>/search-outcome")
@blueprint.arguments(schemas.SearchOutcomeUpdateSchema, as_kwargs=True)
@blueprint.response(HTTPStatus.OK, schemas.AnimalReportSchema)
def set_search_outcome(report_id: UUID, write_id: UUID, search_outcome: SearchOutcome | None) -> AnimalReport:
    """Record whether a wounded animal was found. Null reopens the search."""
    report = reports.set_search_outcome(get_current_user(), report_id, write_id, search_outcome)
    commit_transaction()
    return report


@blueprint.delete("/reports/<uuid:report_id>")
@blueprint.response(HTTPStatus.OK, schemas.AnimalReportSchema)
def delete_report(report_id: UUID) -> AnimalReport:
    """Delete a report and return its tombstone."""
    report = reports.delete_report(get_current_user(), report_id)
    commit_transaction()
    return report


@blueprint.get("/hunt-days/<uuid:hunt_day_id>/history")
@blueprint.arguments(schemas.HuntHistoryQuerySchema, location="query", as_kwargs=True)
@blueprint.response(HTTPStatus.OK, schemas.HuntHistorySchema)
def get_hunt_history(hunt_day_id: UUID, after_revision: int) -> history.HuntHistory:
    """Return the messages and reports written after a revision, and a live hunt's last positions."""
    return history.get_hunt_history(get_current_user().id, hunt_day_id, after_revision)
