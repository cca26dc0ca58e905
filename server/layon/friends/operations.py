from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import Select, delete, func, select
from sqlalchemy.orm import aliased

from layon.accounts.models import User
from layon.accounts.operations import get_visible_user
from layon.accounts.queries import label_user_summary
from layon.authorization.users import select_own_friendships
from layon.core.clock import get_current_time
from layon.core.database import AnySelect, db, is_any_of, prepare_query
from layon.core.errors import ConflictError, InvalidFieldError, NotFoundError
from layon.core.inserts import insert_if_absent
from layon.core.text_queries import prepare_text_query
from layon.friends.models import Block, Friendship, FriendshipStatus
from layon.notifications.models import NotificationKind
from layon.notifications.operations import create_notifications, request_pull
from layon.receipts.operations import record_write

# Pending requests included. It bounds the list, which the app fetches whole.
MAX_FRIENDSHIP_COUNT = 1000
MAX_LISTED_BLOCK_COUNT = 1000


@prepare_query
def query_locked_user_ids(user_ids: list[UUID]) -> Select[UUID]:
    return select(User.id).where(is_any_of(User.id, user_ids)).order_by(User.id).with_for_update(key_share=True)


def lock_users(*user_ids: UUID) -> Sequence[UUID]:
    """Serialise the changes between user_ids. Locks in id order, to avoid a deadlock. Returns the ids that exist."""
    return query_locked_user_ids(list(user_ids)).scalars().all()


@prepare_query
def query_friendship(user_id: UUID, other_user_id: UUID) -> Select[Friendship]:
    user_ids = [user_id, other_user_id]
    return select(Friendship).where(Friendship.requester_id.in_(user_ids), Friendship.addressee_id.in_(user_ids))


def find_friendship(user: User, other_user_id: UUID) -> Friendship | None:
    return query_friendship(user.id, other_user_id).scalar()


@prepare_text_query
def query_friendships(user_id: UUID) -> AnySelect:
    friendships = select_own_friendships(user_id).subquery()
    requester, addressee = aliased(User), aliased(User)
    return (
        select(friendships, *label_user_summary("requester", requester), *label_user_summary("addressee", addressee))
        .join_from(friendships, requester, requester.id == friendships.c.requester_id)
        .join(addressee, addressee.id == friendships.c.addressee_id)
    )


@prepare_query
def query_friendship_count(user_id: UUID) -> Select[int]:
    return select(func.count()).select_from(select_own_friendships(user_id).subquery())


def require_friendship_capacity(user_id: UUID) -> None:
    friendship_count = query_friendship_count(user_id).scalar_one()
    if friendship_count >= MAX_FRIENDSHIP_COUNT:
        raise ConflictError("too_many_friends", f"user_id={user_id} has {friendship_count} friendships and requests")


def accept_if_incoming(user: User, friendship: Friendship) -> None:
    if friendship.addressee_id == user.id and friendship.status is FriendshipStatus.PENDING:
        friendship.status = FriendshipStatus.ACCEPTED
        create_notifications(
            user, [friendship.requester_id], NotificationKind.FRIEND_REQUEST_ACCEPTED, user.id, user.display_name
        )


def send_friend_request(user: User, request_id: UUID, addressee_id: UUID) -> tuple[Friendship | None, bool]:
    """Create a request, or accept the one that addressee_id has already sent. Returns (friendship, is_created).

    friendship is None on the replay of a request that has since been declined or removed.
    """
    if addressee_id == user.id:
        raise InvalidFieldError("invalid_input", "addresseeId", "addresseeId must differ from the caller's id")
    lock_users(user.id, addressee_id)
    friendship = find_friendship(user, addressee_id)
    if not record_write(user, request_id):
        return friendship, False
    if friendship is not None:
        accept_if_incoming(user, friendship)
        return friendship, False

    # A block raises the same error as an unknown id.
    addressee = get_visible_user(user, addressee_id)
    require_friendship_capacity(user.id)
    require_friendship_capacity(addressee_id)
    friendship = Friendship(
        id=request_id,
        requester=user,
        addressee=addressee,
        status=FriendshipStatus.PENDING,
        created_at=get_current_time(),
    )
    db.session.add(friendship)
    create_notifications(user, [addressee_id], NotificationKind.FRIEND_REQUEST, user.id, user.display_name)
    return friendship, True


def accept_friend_request(user: User, requester_id: UUID) -> Friendship:
    lock_users(user.id, requester_id)
    friendship = find_friendship(user, requester_id)
    if friendship is not None:
        accept_if_incoming(user, friendship)
    if friendship is None or friendship.status is not FriendshipStatus.ACCEPTED:
        raise NotFoundError("friend_request_not_found", f"requester_id={requester_id} has no request to the caller")
    return friendship


def delete_friendship(user: User, other_user_id: UUID) -> None:
    """Cancel or decline a request, or end a friendship. Idempotent."""
    lock_users(user.id, other_user_id)
    if friendship := find_friendship(user, other_user_id):
        db.session.delete(friendship)
        request_pull([other_user_id])


@prepare_query
def query_blocked_users(user_id: UUID) -> Select[User]:
    blocked_ids = select(Block.blocked_id).where(Block.blocker_id == user_id)
    return (
        select(User).where(User.id.in_(blocked_ids)).order_by(User.search_name, User.id).limit(MAX_LISTED_BLOCK_COUNT)
    )


def block_user(user: User, blocked_id: UUID) -> None:
    """Block blocked_id and delete their friendship or request. Idempotent; a deleted account is ignored."""
    if blocked_id == user.id:
        raise InvalidFieldError("invalid_input", "userId", "userId must differ from the caller's id")
    if blocked_id in lock_users(user.id, blocked_id):
        insert_if_absent(Block, blocker_id=user.id, blocked_id=blocked_id)
        delete_friendship(user, blocked_id)


def unblock_user(user: User, blocked_id: UUID) -> None:
    db.session.execute(delete(Block).where(Block.blocker_id == user.id, Block.blocked_id == blocked_id))
