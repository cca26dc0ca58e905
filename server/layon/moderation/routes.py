from collections.abc import Sequence
from http import HTTPStatus
from typing import Any
from uuid import UUID

from sqlalchemy import RowMapping

from layon.accounts.authentication import get_current_user
from layon.core.blueprint import Blueprint
from layon.core.database import commit_transaction
from layon.core.replays import get_creation_status
from layon.moderation import flags, operations, schemas
from layon.moderation.models import FlagSubjectType
from layon.observations.models import ObservationStatus, SentinelObservation

blueprint = Blueprint("moderation", __name__)


@blueprint.post("/flags")
@blueprint.arguments(schemas.FlagCreationSchema)
@blueprint.response(HTTPStatus.CREATED, schemas.FlagSubjectSchema)
@blueprint.alt_response(HTTPStatus.OK, schema=schemas.FlagSubjectSchema, success=True)
def create_flag(flag: dict[str, Any]) -> tuple[dict[str, Any], HTTPStatus]:
    """Report a post, a comment or a user to the moderators. Flags from three users hide a post."""
    is_created = flags.create_flag(get_current_user(), **flag)
    commit_transaction()
    return flag, get_creation_status(is_created)


@blueprint.get("/moderation/flags")
@blueprint.response(HTTPStatus.OK, schemas.FlaggedSubjectSchema(many=True))
def get_flagged_subjects() -> Sequence[RowMapping]:
    """List up to 100 subjects that await a review."""
    return operations.get_flagged_subjects(get_current_user())


@blueprint.post("/moderation/reviews")
@blueprint.arguments(schemas.FlagReviewSchema, as_kwargs=True)
@blueprint.response(HTTPStatus.NO_CONTENT)
def review_flags(subject_type: FlagSubjectType, subject_id: UUID, is_upheld: bool) -> None:
    """Upholding deletes the content or suspends the user. Dismissing restores a hidden post."""
    operations.review_flags(get_current_user(), subject_type, subject_id, is_upheld)
    commit_transaction()


@blueprint.get("/moderation/observations")
@blueprint.arguments(schemas.ObservationQueueQuerySchema, location="query", as_kwargs=True)
@blueprint.response(HTTPStatus.OK, schemas.ObservationWithUserSchema(many=True))
def get_observations(status: ObservationStatus) -> Sequence[SentinelObservation]:
    """List up to 100 observations of every user."""
    return operations.get_observations(get_current_user(), status)


@blueprint.patch("/moderation/observations/<uuid:observation_id>")
@blueprint.arguments(schemas.ObservationReviewSchema, as_kwargs=True)
@blueprint.response(HTTPStatus.OK, schemas.ObservationWithUserSchema)
def set_observation_status(observation_id: UUID, status: ObservationStatus) -> SentinelObservation:
    observation = operations.set_observation_status(get_current_user(), observation_id, status)
    commit_transaction()
    return observation
