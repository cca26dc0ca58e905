"""Groups as one user sees them."""

from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import RowMapping, Select, and_, case, func, select
from sqlalchemy.orm import aliased

from layon.accounts.models import User
from layon.accounts.queries import label_user_summary
from layon.authorization.groups import can_view_group_member, select_active_group_ids, select_own_group_ids
from layon.core.database import AnyRow, AnySelect, db, prepare_query
from layon.core.errors import NotFoundError
from layon.core.search import matches_search
from layon.core.text_queries import prepare_text_query
from layon.groups.models import MAX_GROUPS_PER_USER, Group, GroupMember, MembershipStatus
from layon.territories.models import Territory, TerritoryShare

SEARCH_RESULT_COUNT = 30


class GroupNotFoundError(NotFoundError):
    def __init__(self, group_id: UUID) -> None:
        super().__init__("group_not_found", f"group_id={group_id} does not exist")


def select_groups(user_id: UUID) -> AnySelect:
    """Select GroupSchema's fields as user_id sees them, the most recently joined group first."""
    own_membership = aliased(GroupMember)
    is_active_member = Group.id.in_(select_active_group_ids(user_id))
    member_count = select(func.count()).where(
        GroupMember.group_id == Group.id, GroupMember.status == MembershipStatus.ACTIVE
    )
    territory_share_count = (
        select(func.count(TerritoryShare.id))
        .join(Territory)
        .where(TerritoryShare.group_id == Group.id, Territory.deleted_at.is_(None))
    )
    return (
        select(
            Group.id,
            Group.name,
            Group.description,
            Group.requires_approval,
            Group.created_at,
            Group.member_revision,
            own_membership.role,
            own_membership.status,
            member_count.label("member_count"),
            case((is_active_member, Group.owner_id)).label("owner_id"),
            case((is_active_member, territory_share_count.scalar_subquery()), else_=0).label("territory_share_count"),
        )
        .outerjoin(own_membership, and_(own_membership.group_id == Group.id, own_membership.user_id == user_id))
        .where(Group.deleted_at.is_(None))
        .order_by(Group.last_joined_at.desc(), Group.id)
    )


@prepare_query
def query_own_groups(user_id: UUID) -> AnySelect:
    return select_groups(user_id).where(Group.id.in_(select_own_group_ids(user_id))).limit(MAX_GROUPS_PER_USER)


def search_groups(user: User, query: str) -> Sequence[AnyRow]:
    is_joinable = Group.id.not_in(select_own_group_ids(user.id))
    statement = select_groups(user.id).where(is_joinable, matches_search(Group.search_name, query))
    return db.session.execute(statement.limit(SEARCH_RESULT_COUNT)).all()


@prepare_query
def query_group(user_id: UUID, group_id: UUID) -> AnySelect:
    return select_groups(user_id).where(Group.id == group_id)


def get_group(user: User, group_id: UUID) -> RowMapping:
    group = query_group(user.id, group_id).mappings().first()
    if group is None:
        raise GroupNotFoundError(group_id)
    return group


def select_joined_group(user_id: UUID, group_id: UUID) -> Select[Group]:
    """Select group_id if user_id is an active member."""
    return select(Group).where(Group.id == group_id, Group.id.in_(select_active_group_ids(user_id)))


@prepare_query
def query_joined_group_id(user_id: UUID, group_id: UUID) -> Select[UUID]:
    return select_joined_group(user_id, group_id).with_only_columns(Group.id).with_for_update(read=True, key_share=True)


def lock_joined_group(user: User, group_id: UUID) -> bool:
    """Keep group_id from being purged before a foreign key to it is checked. False unless user is an active member."""
    return query_joined_group_id(user.id, group_id).scalar() is not None


@prepare_text_query
def query_members(user_id: UUID, group_id: UUID) -> AnySelect:
    return (
        select(
            GroupMember.group_id, GroupMember.user_id, GroupMember.role, GroupMember.status, *label_user_summary("user")
        )
        .join(GroupMember.user)
        .where(GroupMember.group_id == group_id, can_view_group_member(user_id))
    )


def get_group_detail(user: User, group_id: UUID, known_revision: int | None) -> dict[str, Any]:
    # The group is read first: a concurrent change then leaves member_revision behind, and the app fetches again.
    group = get_group(user, group_id)
    is_known = group["member_revision"] == known_revision
    return {**group, "members": None if is_known else query_members(user.id, group_id).all()}
