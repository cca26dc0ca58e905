from collections.abc import Sequence
from http import HTTPStatus
from typing import Any
from uuid import UUID

from sqlalchemy import RowMapping

from layon.accounts.authentication import get_current_user
from layon.core.blueprint import Blueprint
from layon.core.database import AnyRow, commit_transaction
from layon.core.replays import get_creation_status
from layon.groups import memberships, operations, queries, schemas
from layon.groups.models import GroupRole

blueprint = Blueprint("groups", __name__)


@blueprint.get("/me/groups")
@blueprint.response(HTTPStatus.OK, schemas.GroupSchema(many=True))
def get_own_groups() -> Sequence[AnyRow]:
    """List the groups that the caller has joined or asked to join."""
    return queries.query_own_groups(get_current_user().id).all()


@blueprint.get("/groups")
@blueprint.arguments(schemas.GroupSearchSchema, location="query", as_kwargs=True)
@blueprint.response(HTTPStatus.OK, schemas.GroupSchema(many=True))
def search_groups(query: str) -> Sequence[AnyRow]:
    """Search by name among the groups that the caller could join. Those with the newest members come first."""
    return queries.search_groups(get_current_user(), query)


@blueprint.post("/groups")
@blueprint.arguments(schemas.GroupCreationSchema, as_kwargs=True)
@blueprint.response(HTTPStatus.CREATED, schemas.GroupSchema)
@blueprint.alt_response(HTTPStatus.OK, schema=schemas.GroupSchema, description="A replay", success=True)
def create_group(id: UUID, **values: Any) -> tuple[RowMapping, HTTPStatus]:
    is_created = operations.create_group(get_current_user(), id, **values)
    commit_transaction()
    return queries.get_group(get_current_user(), id), get_creation_status(is_created)


@blueprint.get("/groups/<uuid:group_id>")
@blueprint.arguments(schemas.GroupDetailQuerySchema, location="query", as_kwargs=True)
@blueprint.response(HTTPStatus.OK, schemas.GroupDetailSchema)
def get_group(group_id: UUID, known_revision: int | None = None) -> dict[str, Any]:
    """Get a group. `members` has the caller's own row, the others for an active member, and requests for an admin."""
    return queries.get_group_detail(get_current_user(), group_id, known_revision)


@blueprint.patch("/groups/<uuid:group_id>")
@blueprint.arguments(schemas.GroupUpdateSchema)
@blueprint.response(HTTPStatus.OK, schemas.GroupSchema)
def update_group(changes: operations.GroupChanges, group_id: UUID) -> RowMapping:
    """Edit a group. Turning requiresApproval off deletes its territory shares and accepts its requests."""
    operations.update_group(get_current_user(), group_id, changes)
    commit_transaction()
    return queries.get_group(get_current_user(), group_id)


@blueprint.delete("/groups/<uuid:group_id>")
@blueprint.response(HTTPStatus.NO_CONTENT)
def delete_group(group_id: UUID) -> None:
    operations.delete_group(get_current_user(), group_id)
    commit_transaction()


@blueprint.post("/groups/<uuid:group_id>/join")
@blueprint.arguments(schemas.GroupJoinSchema, as_kwargs=True)
@blueprint.response(HTTPStatus.CREATED, schemas.GroupSchema)
@blueprint.alt_response(HTTPStatus.OK, schema=schemas.GroupSchema, description="A replay", success=True)
def join_group(group_id: UUID, id: UUID | None = None) -> tuple[RowMapping, HTTPStatus]:
    """Join an open group, or ask to join an approval group."""
    is_created = memberships.join_group(get_current_user(), group_id, id)
    commit_transaction()
    return queries.get_group(get_current_user(), group_id), get_creation_status(is_created)


@blueprint.post("/groups/<uuid:group_id>/members/<uuid:user_id>/approve")
@blueprint.response(HTTPStatus.NO_CONTENT)
def approve_member(group_id: UUID, user_id: UUID) -> None:
    memberships.approve_member(get_current_user(), group_id, user_id)
    commit_transaction()


@blueprint.patch("/groups/<uuid:group_id>/members/<uuid:user_id>")
@blueprint.arguments(schemas.GroupMemberUpdateSchema, as_kwargs=True)
@blueprint.response(HTTPStatus.NO_CONTENT)
def set_member_role(group_id: UUID, user_id: UUID, role: GroupRole) -> None:
    memberships.set_member_role(get_current_user(), group_id, user_id, role)
    commit_transaction()


@blueprint.delete("/groups/<uuid:group_id>/members/<uuid:user_id>")
@blueprint.response(HTTPStatus.NO_CONTENT)
def remove_member(group_id: UUID, user_id: UUID) -> None:
    """Leave or cancel one's own request; as an admin, also remove a member or decline a request."""
    memberships.remove_member(get_current_user(), group_id, user_id)
    commit_transaction()
