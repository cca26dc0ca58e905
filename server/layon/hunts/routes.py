from collections.abc import Sequence
from datetime import datetime
from http import HTTPStatus
from typing import Unpack
from uuid import UUID

from flask import Response

from layon.accounts.authentication import get_current_user
from layon.core.blueprint import Blueprint
from layon.core.database import AnyRow, commit_transaction
from layon.core.replays import get_creation_status
from layon.hunts import invitations, operations, queries, schemas, transitions
from layon.hunts.models import Invitation, InvitationStatus
from layon.hunts.queries import View

blueprint = Blueprint("hunts", __name__)


@blueprint.get("/hunt-days")
@blueprint.arguments(schemas.HuntDayFilterSchema, location="query", as_kwargs=True)
@blueprint.response(HTTPStatus.OK, schemas.HuntDaySchema(many=True))
def list_hunt_days(group_id: UUID | None = None) -> Sequence[AnyRow]:
    """List the caller's hunt days, or a group's, without their invitations."""
    return queries.list_hunt_days(get_current_user(), group_id)


@blueprint.get("/community-events")
@blueprint.arguments(schemas.CommunityEventFilterSchema, location="query", as_kwargs=True)
@blueprint.response(HTTPStatus.OK, schemas.HuntDaySchema(many=True))
def list_community_events(
    limit: int, starts_from: datetime | None = None, starts_before: datetime | None = None, after_id: UUID | None = None
) -> Sequence[AnyRow]:
    """List one page of events. For the next page, pass the last one's startsAt and id as startsFrom and afterId."""
    return queries.list_community_events(get_current_user(), starts_from, starts_before, after_id, limit)


@blueprint.post("/hunt-days")
@blueprint.arguments(schemas.HuntDayCreationSchema, as_kwargs=True)
@blueprint.response(HTTPStatus.CREATED, schemas.HuntDayDetailSchema)
@blueprint.alt_response(HTTPStatus.OK, schema=schemas.HuntDayDetailSchema, success=True)
def create_hunt_day(
    hunt_day_id: UUID, invitee_ids: list[UUID], **fields: Unpack[operations.HuntDayFields]
) -> tuple[View, HTTPStatus]:
    is_created = operations.create_hunt_day(get_current_user(), hunt_day_id, fields, invitee_ids)
    commit_transaction()
    return queries.get_hunt_day_detail(get_current_user(), hunt_day_id), get_creation_status(is_created)


@blueprint.get("/hunt-days/<uuid:hunt_day_id>")
@blueprint.response(HTTPStatus.OK, schemas.HuntDayDetailSchema)
def get_hunt_day(hunt_day_id: UUID) -> View:
    return queries.get_hunt_day_detail(get_current_user(), hunt_day_id)


@blueprint.patch("/hunt-days/<uuid:hunt_day_id>")
@blueprint.arguments(schemas.HuntDayUpdateSchema)
@blueprint.response(HTTPStatus.OK, schemas.HuntDayDetailSchema)
def update_hunt_day(fields: operations.HuntDayFields, hunt_day_id: UUID) -> View:
    operations.update_hunt_day(get_current_user(), hunt_day_id, fields)
    commit_transaction()
    return queries.get_hunt_day_detail(get_current_user(), hunt_day_id)


@blueprint.post("/hunt-days/<uuid:hunt_day_id>/start")
@blueprint.arguments(schemas.HuntStartSchema, as_kwargs=True, required=False)
@blueprint.response(HTTPStatus.OK, schemas.HuntDayDetailSchema)
def start_live_hunt(hunt_day_id: UUID, started_at: datetime | None = None) -> View:
    """Start live mode. startedAt must be between 2 hours before startsAt and endsAt."""
    transitions.start_live_hunt(get_current_user(), hunt_day_id, started_at)
    commit_transaction()
    return queries.get_hunt_day_detail(get_current_user(), hunt_day_id)


@blueprint.post("/hunt-days/<uuid:hunt_day_id>/end")
@blueprint.arguments(schemas.HuntEndSchema, as_kwargs=True, required=False)
@blueprint.response(HTTPStatus.OK, schemas.HuntDayDetailSchema)
def end_hunt(hunt_day_id: UUID, ended_at: datetime | None = None) -> View:
    transitions.end_hunt(get_current_user(), hunt_day_id, ended_at)
    commit_transaction()
    return queries.get_hunt_day_detail(get_current_user(), hunt_day_id)


@blueprint.post("/hunt-days/<uuid:hunt_day_id>/cancel")
@blueprint.response(HTTPStatus.OK, schemas.HuntDayDetailSchema)
def cancel_hunt_day(hunt_day_id: UUID) -> View:
    transitions.cancel_hunt_day(get_current_user(), hunt_day_id)
    commit_transaction()
    return queries.get_hunt_day_detail(get_current_user(), hunt_day_id)


@blueprint.get("/invitations")
@blueprint.arguments(schemas.InvitationFilterSchema, location="query", as_kwargs=True)
@blueprint.response(HTTPStatus.OK, schemas.InvitationListSchema)
def list_invitations(hunt_day_ids: list[UUID]) -> View:
    return queries.list_invitations(get_current_user(), hunt_day_ids)


@blueprint.post("/invitations")
@blueprint.arguments(schemas.InvitationWriteSchema, as_kwargs=True)
@blueprint.response(HTTPStatus.CREATED, schemas.InvitationSchema)
@blueprint.alt_response(HTTPStatus.OK, schema=schemas.InvitationSchema, success=True)
@blueprint.alt_response(HTTPStatus.NO_CONTENT, description="A replay whose invitation is removed", success=True)
def write_invitation(
    write_id: UUID, hunt_day_id: UUID, invitee_id: UUID, status: InvitationStatus, queued_at: datetime | None = None
) -> tuple[Invitation, HTTPStatus] | Response:
    """Invite userId (status invited), answer (accepted, declined) or ask to take part (requested).

    Inviting a user who has asked to take part accepts their request.
    """
    invitation, is_created = invitations.write_invitation(
        get_current_user(), write_id, hunt_day_id, invitee_id, status, queued_at
    )
    commit_transaction()
    if invitation is None:
        return Response(status=HTTPStatus.NO_CONTENT)
    return invitation, get_creation_status(is_created)


@blueprint.delete("/hunt-days/<uuid:hunt_day_id>/invitations/<uuid:user_id>")
@blueprint.response(HTTPStatus.NO_CONTENT)
def delete_invitation(hunt_day_id: UUID, user_id: UUID) -> None:
    """Remove an invitee, decline a request to take part, or withdraw one's own request."""
    invitations.delete_invitation(get_current_user(), hunt_day_id, user_id)
    commit_transaction()
