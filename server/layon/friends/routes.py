from collections.abc import Sequence
from http import HTTPStatus
from uuid import UUID

from flask import Response

from layon.accounts.authentication import get_current_user
from layon.accounts.models import User
from layon.accounts.operations import get_visible_user
from layon.accounts.schemas import UserSummarySchema
from layon.core.blueprint import Blueprint
from layon.core.database import AnyRow, commit_transaction
from layon.core.replays import get_creation_status
from layon.friends import operations, schemas
from layon.friends.models import Friendship

blueprint = Blueprint("friends", __name__)


@blueprint.get("/users/<uuid:user_id>")
@blueprint.response(HTTPStatus.OK, UserSummarySchema)
def get_user(user_id: UUID) -> User:
    return get_visible_user(get_current_user(), user_id)


@blueprint.get("/friendships")
@blueprint.response(HTTPStatus.OK, schemas.FriendshipSchema(many=True))
def get_friendships() -> Sequence[AnyRow]:
    """List the caller's friendships and the pending requests in both directions."""
    return operations.query_friendships(get_current_user().id).all()


@blueprint.post("/friendships")
@blueprint.arguments(schemas.FriendRequestSchema, as_kwargs=True)
@blueprint.response(HTTPStatus.CREATED, schemas.FriendshipSchema)
@blueprint.alt_response(
    HTTPStatus.OK, schema=schemas.FriendshipSchema, description="A replay or a crossed request", success=True
)
@blueprint.alt_response(HTTPStatus.NO_CONTENT, description="The replay of a deleted request", success=True)
def send_friend_request(id: UUID, addressee_id: UUID) -> tuple[Friendship, HTTPStatus] | Response:
    friendship, is_created = operations.send_friend_request(get_current_user(), id, addressee_id)
    commit_transaction()
    if friendship is None:
        return Response(status=HTTPStatus.NO_CONTENT)
    return friendship, get_creation_status(is_created)


@blueprint.post("/users/<uuid:user_id>/friendship/accept")
@blueprint.response(HTTPStatus.OK, schemas.FriendshipSchema)
def accept_friend_request(user_id: UUID) -> Friendship:
    friendship = operations.accept_friend_request(get_current_user(), user_id)
    commit_transaction()
    return friendship


@blueprint.delete("/users/<uuid:user_id>/friendship")
@blueprint.response(HTTPStatus.NO_CONTENT)
def delete_friendship(user_id: UUID) -> None:
    """Cancel or decline a request, or end a friendship. Addressed by user, since crossed requests have two ids."""
    operations.delete_friendship(get_current_user(), user_id)
    commit_transaction()


@blueprint.get("/blocks")
@blueprint.response(HTTPStatus.OK, UserSummarySchema(many=True))
def get_blocked_users() -> Sequence[User]:
    return operations.query_blocked_users(get_current_user().id).scalars().all()


@blueprint.put("/blocks/<uuid:user_id>")
@blueprint.response(HTTPStatus.NO_CONTENT)
def block_user(user_id: UUID) -> None:
    operations.block_user(get_current_user(), user_id)
    commit_transaction()


@blueprint.delete("/blocks/<uuid:user_id>")
@blueprint.response(HTTPStatus.NO_CONTENT)
def unblock_user(user_id: UUID) -> None:
    operations.unblock_user(get_current_user(), user_id)
    commit_transaction()
