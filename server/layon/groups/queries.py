"""Groups as one user sees them."""

from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, RowMapping, and_, case, func, select
from sqlalchemy.orm import aliased

from layon.accounts.models import User
from layon.accounts.queries import bundle_user_summary
from layon.authorization.groups import can_view_group_member, select_active_group_ids, select_own_group_ids
from layon.core.database import db
from layon.core.errors import NotFoundError
from layon.core.search import matches_search
from layon.groups.models import MAX_GROUPS_PER_USER, Group, GroupMember, MembershipStatus
from layon.territories.models import Territory, TerritoryShare

SEARCH_RESULT_COUNT = 30


class GroupNotFoundError(NotFoundError):
    def __init__(self, group_id: UUID) -> None:
        super().__init__("group_not_found", f"group_id={group_id} does not exist")


def get_group_rows(user: User, *conditions: ColumnElement[bool], max_count: int) -> Sequence[RowMapping]:
    """Return GroupSchema's fields for the matching groups, most recently joined first."""
    own_membership = aliased(GroupMember)
    is_active_member = Group.id.in_(select_active_group_ids(user.id))
    member_count = select(func.count()).where(
        GroupMember.group_id == Group.id, GroupMember.status == MembershipStatus.ACTIVE
    )
    territory_share_count = (
        select(func.count(TerritoryShare.id))
        .join(Territory)
        .where(TerritoryShare.group_id == Group.id, Territory.deleted_at.is_(None))
    )
    statement = (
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
        .outerjoin(own_membership, and_(own_membership.group_id == Group.id, own_membership.user_id == user.id))
        .where(*conditions)
        .order_by(Group.last_joined_at.desc(), Group.id)
        .limit(max_count)
    )
    return db.session.execute(statement).mappings().all()


def get_own_groups(user: User) -> Sequence[RowMapping]:
    return get_group_rows(user, Group.id.in_(select_own_group_ids(user.id)), max_count=MAX_GROUPS_PER_USER)


def search_groups(user: User, query: str) -> Sequence[RowMapping]:
    is_joinable = Group.id.not_in(select_own_group_ids(user.id))
    return get_group_rows(user, is_joinable, matches_search(Group.search_name, query), max_count=SEARCH_RESULT_COUNT)


def get_group(user: User, group_id: UUID) -> RowMapping:
    rows = get_group_rows(user, Group.id == group_id, max_count=1)
    if not rows:
        raise GroupNotFoundError(group_id)
    return rows[0]


def get_group_detail(user: User, group_id: UUID, known_revision: int | None) -> dict[str, Any]:
    # The group is read first: a concurrent change then leaves member_revision behind, and the app fetches again.
    group = get_group(user, group_id)
    if group["member_revision"] == known_revision:
        return {**group, "members": None}
    members = db.session.execute(
        select(
            GroupMember.group_id, GroupMember.user_id, GroupMember.role, GroupMember.status, bundle_user_summary("user")
        )
        .join(GroupMember.user)
        .where(GroupMember.group_id == group_id, can_view_group_member(user.id))
        .order_by(GroupMember.created_at, GroupMember.user_id)
    ).all()
    return {**group, "members": members}
