"""Creating, editing and deleting a group. Every change to a group or its members holds the group's row lock."""

from collections.abc import Iterable
from typing import TypedDict
from uuid import UUID

from sqlalchemy import ColumnElement, Select, delete, func, select, update

from layon.accounts.models import User
from layon.authorization.groups import select_admin_ids, select_own_group_ids
from layon.core.clock import get_current_time
from layon.core.database import db, get_connection, prepare_query
from layon.core.errors import ConflictError, ForbiddenError
from layon.core.replays import create_once
from layon.core.search import normalize_search_text
from layon.core.text_queries import prepare_text_query
from layon.deferred_jobs.models import JobKind
from layon.deferred_jobs.tasks import defer_job, register_job
from layon.groups.models import MAX_GROUPS_PER_USER, Group, GroupMember, GroupRole, MembershipStatus
from layon.groups.queries import GroupNotFoundError
from layon.hunts.models import HuntDay
from layon.notifications.models import NotificationKind
from layon.notifications.operations import create_notifications, request_pull
from layon.receipts.operations import record_write
from layon.territories.models import TerritoryShare

query_admin_ids = prepare_query(select_admin_ids)


class GroupChanges(TypedDict, total=False):
    name: str
    description: str | None
    requires_approval: bool


@prepare_query
def query_locked_group(group_id: UUID) -> Select[Group]:
    return (
        select(Group)
        .where(Group.id == group_id, Group.deleted_at.is_(None))
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    )


def find_locked_group(group_id: UUID) -> Group | None:
    return query_locked_group(group_id).scalar()


def get_locked_group(group_id: UUID) -> Group:
    group = find_locked_group(group_id)
    if group is None:
        raise GroupNotFoundError(group_id)
    return group


def require_group_admin(user: User, group: Group) -> None:
    if user.id not in query_admin_ids(group.id).scalars().all():
        raise ForbiddenError("not_group_admin", f"user_id={user.id} is not an admin of group_id={group.id}")


@prepare_query
def query_group_count(user_id: UUID) -> Select[int]:
    return select(func.count()).select_from(select_own_group_ids(user_id).subquery())


def require_membership_capacity(user: User) -> None:
    if query_group_count(user.id).scalar_one() >= MAX_GROUPS_PER_USER:
        raise ConflictError("too_many_groups", f"user_id={user.id} has {MAX_GROUPS_PER_USER} memberships")


@prepare_text_query
def query_member_ids(group_id: UUID) -> Select[UUID]:
    return select(GroupMember.user_id).where(GroupMember.group_id == group_id)


def request_member_pulls(group: Group) -> None:
    request_pull(query_member_ids(group.id).scalars().all())


def record_member_change(group: Group, changed_user_ids: Iterable[UUID] = ()) -> None:
    """Increment member_revision. The admins and changed_user_ids pull at once, the other members on their next pull."""
    group.member_revision += 1
    request_pull([*query_admin_ids(group.id).scalars(), *changed_user_ids])


def approve_requests(admin: User, group: Group, *conditions: ColumnElement[bool]) -> None:
    approved_ids = db.session.scalars(
        update(GroupMember)
        .where(GroupMember.group_id == group.id, GroupMember.status == MembershipStatus.REQUESTED, *conditions)
        .values(status=MembershipStatus.ACTIVE)
        .returning(GroupMember.user_id)
    ).all()
    if approved_ids:
        group.last_joined_at = get_current_time()
        record_member_change(group)
        create_notifications(admin, approved_ids, NotificationKind.GROUP_REQUEST_ACCEPTED, group.id, group.name)


def create_group(
    user: User, group_id: UUID, name: str, description: str | None = None, requires_approval: bool = True
) -> bool:
    """Create group_id with user as its admin. Returns False on a replay."""
    if not record_write(user, group_id):
        return False
    require_membership_capacity(user)
    group, is_created = create_once(
        Group,
        group_id,
        "owner_id",
        owner_id=user.id,
        name=name,
        search_name=normalize_search_text(name),
        description=description,
        requires_approval=requires_approval,
        created_at=get_current_time(),
    )
    if is_created:
        db.session.add(
            GroupMember(
                group=group,
                user=user,
                role=GroupRole.ADMIN,
                status=MembershipStatus.ACTIVE,
                created_at=group.created_at,
            )
        )
    return is_created


def update_group(user: User, group_id: UUID, changes: GroupChanges) -> None:
    """Apply changes. A group that anyone can join has neither territory shares nor pending requests."""
    group = get_locked_group(group_id)
    require_group_admin(user, group)
    for field_name, value in changes.items():
        setattr(group, field_name, value)
    if not db.session.is_modified(group):
        return

    request_member_pulls(group)
    if not group.requires_approval:
        db.session.execute(delete(TerritoryShare).where(TerritoryShare.group_id == group_id))
        approve_requests(user, group)


def detach_hunt_days(group_id: UUID) -> None:
    get_connection().execute(
        update(HuntDay)
        .where(HuntDay.group_id == group_id)
        .values(group_id=None, is_community_event=False, revision=HuntDay.revision + 1)
    )


def delete_locked_group(group: Group) -> None:
    """End all access to group and through it: its job voids the memberships. Its hunt days become private ones."""
    group.deleted_at = get_current_time()
    get_connection().execute(delete(TerritoryShare).filter_by(group_id=group.id))
    detach_hunt_days(group.id)
    defer_job(JobKind.PURGE_GROUP, group.id)


@register_job(JobKind.PURGE_GROUP)
def purge_group(group_id: UUID) -> None:
    """Delete the row of a deleted group, with its memberships and posts. Nobody can see them by then."""
    if group := db.session.get(Group, group_id, with_for_update=True):
        request_member_pulls(group)
        # A hunt day may have been created concurrently with the deletion.
        detach_hunt_days(group_id)
        db.session.delete(group)


def delete_group(user: User, group_id: UUID) -> None:
    """Idempotent; user must be an admin."""
    if group := find_locked_group(group_id):
        require_group_admin(user, group)
        delete_locked_group(group)
