from uuid import UUID

from sqlalchemy import ColumnElement, Select, and_, or_, select

from layon.deferred_jobs.models import DeferredJob, JobKind
from layon.groups.models import GroupMember, GroupRole, MembershipStatus


def select_own_group_ids(user_id: UUID) -> Select[UUID]:
    """Select the groups that user_id has joined or asked to join, except the deleted ones not yet purged."""
    deleted_ids = select(DeferredJob.subject_id).where(DeferredJob.kind == JobKind.PURGE_GROUP)
    return select(GroupMember.group_id).where(GroupMember.user_id == user_id, GroupMember.group_id.not_in(deleted_ids))


def select_active_group_ids(user_id: UUID) -> Select[UUID]:
    return select_own_group_ids(user_id).where(GroupMember.status == MembershipStatus.ACTIVE)


def select_administered_group_ids(user_id: UUID) -> Select[UUID]:
    return select_active_group_ids(user_id).where(GroupMember.role == GroupRole.ADMIN)


def select_active_member_ids(group_id: UUID) -> Select[UUID]:
    return select(GroupMember.user_id).where(
        GroupMember.group_id == group_id, GroupMember.status == MembershipStatus.ACTIVE
    )


def select_admin_ids(group_id: UUID) -> Select[UUID]:
    return select_active_member_ids(group_id).where(GroupMember.role == GroupRole.ADMIN)


def can_view_group_member(user_id: UUID) -> ColumnElement[bool]:
    """Match user_id's own memberships, the active members of their groups, and the requests that they can answer."""
    return or_(
        GroupMember.user_id == user_id,
        and_(GroupMember.status == MembershipStatus.ACTIVE, GroupMember.group_id.in_(select_active_group_ids(user_id))),
        GroupMember.group_id.in_(select_administered_group_ids(user_id)),
    )
