from uuid import UUID

from sqlalchemy import ColumnElement, CompoundSelect, and_, select, union_all

from layon.accounts.models import User
from layon.deferred_jobs.models import DeferredJob, JobKind
from layon.friends.models import Block, Friendship, FriendshipStatus


def select_friend_ids(user_id: UUID) -> CompoundSelect[UUID]:
    is_accepted = Friendship.status == FriendshipStatus.ACCEPTED
    return union_all(
        select(Friendship.addressee_id.label("user_id")).where(Friendship.requester_id == user_id, is_accepted),
        select(Friendship.requester_id).where(Friendship.addressee_id == user_id, is_accepted),
    )


def select_hidden_user_ids(user_id: UUID) -> CompoundSelect[UUID]:
    """Select the users whom user_id blocks, those who block user_id, and the deleted accounts not yet purged."""
    return union_all(
        select(Block.blocked_id).where(Block.blocker_id == user_id),
        select(Block.blocker_id).where(Block.blocked_id == user_id),
        select(DeferredJob.subject_id).where(DeferredJob.kind == JobKind.PURGE_USER),
    )


def can_view_user(user_id: UUID) -> ColumnElement[bool]:
    return and_(User.country.is_not(None), User.id.not_in(select_hidden_user_ids(user_id)))


def select_own_friendships(user_id: UUID) -> CompoundSelect[Friendship]:
    """Select the friendships and requests that user_id may see. Unlike an OR, each branch reads only an index."""
    return union_all(
        select(Friendship).filter_by(requester_id=user_id), select(Friendship).filter_by(addressee_id=user_id)
    )
