from collections.abc import Sequence
from http import HTTPStatus

from layon.accounts.authentication import get_current_user
from layon.core.blueprint import Blueprint
from layon.core.database import AnyRow, commit_transaction
from layon.core.replays import get_creation_status
from layon.observations import operations, schemas
from layon.observations.models import SentinelObservation

blueprint = Blueprint("observations", __name__)


@blueprint.post("/observations")
@blueprint.arguments(schemas.ObservationCreationSchema)
@blueprint.response(HTTPStatus.CREATED, schemas.ObservationSchema)
@blueprint.alt_response(HTTPStatus.OK, schema=schemas.ObservationSchema, success=True)
def create_observation(values: operations.ObservationValues) -> tuple[SentinelObservation, HTTPStatus]:
    observation, is_created = operations.create_observation(get_current_user(), values)
    commit_transaction()
    return observation, get_creation_status(is_created)


@blueprint.get("/observations")
@blueprint.response(HTTPStatus.OK, schemas.ObservationSchema(many=True))
def get_own_observations() -> Sequence[AnyRow]:
    """List the caller's 500 latest observations, newest first."""
    return operations.query_own_observations(get_current_user().id).all()
