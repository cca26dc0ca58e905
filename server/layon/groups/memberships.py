"""Joining and leaving a group, and what its admins do to its members."""

from uuid import UUID

from sqlalchemy import Select, func, select

from layon.accounts.models import User
from layon.authorization.groups import select_own_group_ids
from layon.core.clock import get_current_time
from layon.core.database import db, prepare_query
from layon.core.errors import ConflictError, NotFoundError
from layon.groups.models import MAX_MEMBERS_PER_GROUP, Group, GroupMember, GroupRole, MembershipStatus
from layon.groups.operations import (
    approve_requests,
    delete_locked_group,
    find_locked_group,
    get_locked_group,
    query_admin_ids,
    record_member_change,
    require_group_admin,
    require_membership_capacity,
)
from layon.notifications.models import NotificationKind
from layon.notifications.operations import create_notifications
from layon.receipts.operations import record_write


class MemberNotFoundError(NotFoundError):
    def __init__(self, group_id: UUID, member_id: UUID) -> None:
        super().__init__("group_member_not_found", f"user_id={member_id} is not a member of group_id={group_id}")


def find_member(group_id: UUID, user_id: UUID) -> GroupMember | None:
    return db.session.get(GroupMember, (group_id, user_id))


def find_successor(group: Group, departing_user_id: UUID) -> GroupMember | None:
    """Return the other admin who joined first or, failing that, the other active member who did."""
    return db.session.scalar(
        select(GroupMember)
        .where(
            GroupMember.group_id == group.id,
            GroupMember.user_id != departing_user_id,
            GroupMember.status == MembershipStatus.ACTIVE,
        )
        .order_by(GroupMember.role != GroupRole.ADMIN, GroupMember.created_at, GroupMember.user_id)
        .limit(1)
    )


def release_admin_role(group: Group, admin_id: UUID) -> None:
    """Check that group has an admin other than admin_id, and keep owner_id on an admin."""
    successor = find_successor(group, admin_id)
    if successor is None or successor.role is not GroupRole.ADMIN:
        raise ConflictError("last_group_admin", f"user_id={admin_id} is the last admin of group_id={group.id}")
    if group.owner_id == admin_id:
        group.owner_id = successor.user_id


@prepare_query
def query_member_count(group_id: UUID) -> Select[int]:
    return select(func.count()).where(GroupMember.group_id == group_id)


def join_group(user: User, group_id: UUID, request_id: UUID | None = None) -> bool:
    """Add user to an open group, or ask to join an approval group. Returns whether this call created the membership."""
    group = get_locked_group(group_id)
    is_replay = request_id is not None and not record_write(user, request_id)
    if is_replay or find_member(group_id, user.id) is not None:
        return False
    require_membership_capacity(user)
    if query_member_count(group_id).scalar_one() >= MAX_MEMBERS_PER_GROUP:
        raise ConflictError("group_full", f"group_id={group_id} has {MAX_MEMBERS_PER_GROUP} members and requests")

    member = GroupMember(group=group, user=user, role=GroupRole.MEMBER, created_at=get_current_time())
    if group.requires_approval:
        member.status = MembershipStatus.REQUESTED
        admin_ids = query_admin_ids(group_id).scalars()
        create_notifications(user, admin_ids, NotificationKind.GROUP_REQUEST, group_id, group.name)
    else:
        member.status = MembershipStatus.ACTIVE
        group.last_joined_at = member.created_at
    db.session.add(member)
    record_member_change(group)
    return True


def approve_member(user: User, group_id: UUID, member_id: UUID) -> None:
    """Accept member_id's request. Idempotent; user must be an admin."""
    group = get_locked_group(group_id)
    require_group_admin(user, group)
    if find_member(group_id, member_id) is None:
        raise MemberNotFoundError(group_id, member_id)
    approve_requests(user, group, GroupMember.user_id == member_id)


def set_member_role(user: User, group_id: UUID, member_id: UUID, role: GroupRole) -> None:
    """Promote or demote the active member member_id. Idempotent; user must be an admin."""
    group = get_locked_group(group_id)
    member = find_member(group_id, member_id)
    is_unchanged = member is not None and member.role is role
    # The replay of an admin's own demotion comes from a user who is no longer an admin.
    if not (is_unchanged and member_id == user.id):
        require_group_admin(user, group)
    if member is None or member.status is not MembershipStatus.ACTIVE:
        raise MemberNotFoundError(group_id, member_id)
    if is_unchanged:
        return

    if member.role is GroupRole.ADMIN:
        release_admin_role(group, member_id)
    member.role = role
    record_member_change(group, [member_id])


def remove_member(user: User, group_id: UUID, member_id: UUID) -> None:
    """Delete a membership or a request. Idempotent; user must be member_id or an admin."""
    group = find_locked_group(group_id)
    if group is None:
        return
    if member_id != user.id:
        require_group_admin(user, group)
    member = find_member(group_id, member_id)
    if member is None:
        return

    if member.role is GroupRole.ADMIN:
        release_admin_role(group, member_id)
    db.session.delete(member)
    record_member_change(group, [member_id])


def leave_all_groups(user: User) -> None:
    """Prepare the deletion of user's account: each of their groups keeps an admin, or is deleted if nobody remains."""
    group_ids = db.session.scalars(select_own_group_ids(user.id).order_by(GroupMember.group_id)).all()
    for group in filter(None, map(find_locked_group, group_ids)):
        successor = find_successor(group, user.id)
        if successor is None:
            delete_locked_group(group)
        else:
            successor.role = GroupRole.ADMIN
            remove_member(user, group.id, user.id)
    db.session.flush()
