"""A grant is one reason why a user has a role on a territory. The highest of a user's grants wins."""

from datetime import datetime
from functools import cache
from uuid import UUID

from sqlalchemy import Select, Subquery, Text, and_, bindparam, case, cast, exists, null, or_, select, union_all
from sqlalchemy.orm import QueryableAttribute

from layon.core.clock import get_current_time
from layon.groups.models import Group, GroupMember, MembershipStatus
from layon.hunts.models import MAX_LIVE_DURATION, HuntDay, HuntState, Invitation, InvitationStatus
from layon.territories.models import Territory, TerritoryRole, TerritoryShare

EDITING_ROLES = (TerritoryRole.OWNER, TerritoryRole.EDITOR)


def select_permanent_grants() -> Subquery:
    """Select (territory_id, user_id, role) from ownership and shares. A share with an open group grants nothing."""
    share_role = cast(TerritoryShare.role, Text)
    return union_all(
        select(
            Territory.id.label("territory_id"),
            Territory.owner_id.label("user_id"),
            cast(TerritoryRole.OWNER.value, Text).label("role"),
        ),
        select(TerritoryShare.territory_id, TerritoryShare.user_id, share_role).where(
            TerritoryShare.user_id.is_not(None)
        ),
        select(TerritoryShare.territory_id, GroupMember.user_id, share_role)
        .join(TerritoryShare.group)
        .join(GroupMember, GroupMember.group_id == Group.id)
        .where(Group.requires_approval, GroupMember.status == MembershipStatus.ACTIVE),
    ).subquery()


def select_guest_grants(user_id: QueryableAttribute[UUID]) -> Select[UUID | None, UUID, str, datetime, datetime]:
    """Select (territory_id, user_id, role, hunt_starts_at, expires_at) from the unfinished hunts.

    A scheduled hunt stops granting access if its organiser loses the editor role. A live hunt keeps its map.
    """
    grants = select_permanent_grants()
    can_organiser_edit = exists().where(
        grants.c.territory_id == HuntDay.territory_id,
        grants.c.user_id == HuntDay.organiser_id,
        grants.c.role.in_(EDITING_ROLES),
    )
    is_live = HuntDay.state == HuntState.LIVE
    expires_at = case((is_live, HuntDay.live_started_at + MAX_LIVE_DURATION), else_=HuntDay.ends_at)
    return select(
        HuntDay.territory_id,
        user_id.label("user_id"),
        cast(TerritoryRole.GUEST.value, Text).label("role"),
        HuntDay.starts_at.label("hunt_starts_at"),
        expires_at.label("expires_at"),
    ).where(
        or_(is_live, and_(HuntDay.state == HuntState.SCHEDULED, can_organiser_edit)),
        expires_at > bindparam(None, callable_=get_current_time, type_=HuntDay.ends_at.type),
    )


# Building this subquery takes longer than running it. It reads the clock at each execution.
@cache
def select_grants() -> Subquery:
    """Select every grant, with the columns of select_guest_grants."""
    return union_all(
        select_guest_grants(HuntDay.organiser_id),
        select_guest_grants(Invitation.user_id)
        .join(HuntDay.invitations)
        .where(Invitation.status == InvitationStatus.ACCEPTED),
        select(select_permanent_grants(), null(), null()),
    ).subquery()


def select_territory_user_ids(territory_id: UUID) -> Select[UUID]:
    grants = select_grants()
    return select(grants.c.user_id).where(grants.c.territory_id == territory_id)
