from collections.abc import Sequence
from datetime import datetime
from http import HTTPStatus
from uuid import UUID

from layon.accounts.authentication import get_current_user
from layon.alerts import operations, queries
from layon.alerts.models import EmergencyAlert
from layon.alerts.schemas import AlertResolutionSchema, EmergencyAlertCreationSchema, EmergencyAlertSchema
from layon.core.blueprint import Blueprint
from layon.core.database import commit_transaction
from layon.core.replays import get_creation_status
from layon.live.fix_schema import PositionFixSchema
from layon.live.position_broadcasts import Fix

blueprint = Blueprint("alerts", __name__)


@blueprint.get("/alerts")
@blueprint.response(HTTPStatus.OK, EmergencyAlertSchema(many=True))
def list_alerts() -> Sequence[EmergencyAlert]:
    """List the open alerts of the caller's hunts, and those resolved in the last hour."""
    return queries.list_current_alerts(get_current_user().id)


@blueprint.post("/alerts")
@blueprint.arguments(EmergencyAlertCreationSchema)
@blueprint.response(HTTPStatus.CREATED, EmergencyAlertSchema)
@blueprint.alt_response(HTTPStatus.OK, schema=EmergencyAlertSchema, description="Replay", success=True)
def raise_alert(fields: operations.AlertFields) -> tuple[EmergencyAlert, HTTPStatus]:
    alert, is_created = operations.raise_alert(get_current_user().id, fields)
    commit_transaction()
    return alert, get_creation_status(is_created)


@blueprint.put("/alerts/<uuid:alert_id>/position")
@blueprint.arguments(PositionFixSchema)
@blueprint.response(HTTPStatus.OK, EmergencyAlertSchema)
def update_alert_position(fix: Fix, alert_id: UUID) -> EmergencyAlert:
    alert = operations.update_alert_position(get_current_user().id, alert_id, fix)
    commit_transaction()
    return alert


@blueprint.put("/alerts/<uuid:alert_id>/acknowledgement")
@blueprint.response(HTTPStatus.OK, EmergencyAlertSchema)
def acknowledge_alert(alert_id: UUID) -> EmergencyAlert:
    alert = operations.acknowledge_alert(get_current_user().id, alert_id)
    commit_transaction()
    return alert


@blueprint.put("/alerts/<uuid:alert_id>/resolution")
@blueprint.arguments(AlertResolutionSchema, as_kwargs=True)
@blueprint.response(HTTPStatus.OK, EmergencyAlertSchema)
def resolve_alert(alert_id: UUID, resolved_at: datetime | None = None) -> EmergencyAlert:
    alert = operations.resolve_alert(get_current_user().id, alert_id, resolved_at)
    commit_transaction()
    return alert
