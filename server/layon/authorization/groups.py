from uuid import UUID

from sqlalchemy import Select, select

from layon.groups.models import GroupMember, GroupRole, MembershipStatus


def select_active_group_ids(user_id: UUID) -> Select[UUID]:
    return select(GroupMember.group_id).where(
        GroupMember.user_id == user_id, GroupMember.status == MembershipStatus.ACTIVE
    )


def select_administered_group_ids(user_id: UUID) -> Select[UUID]:
    return select_active_group_ids(user_id).where(GroupMember.role == GroupRole.ADMIN)


def select_active_member_ids(group_id: UUID) -> Select[UUID]:
    return select(GroupMember.user_id).where(
        GroupMember.group_id == group_id, GroupMember.status == MembershipStatus.ACTIVE
    )
