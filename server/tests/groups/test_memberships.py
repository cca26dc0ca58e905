from functools import partial
from uuid import uuid4

import pytest

from layon.accounts.models import User
from layon.core.database import commit_transaction, db
from layon.groups import memberships, operations
from layon.groups.models import Group, GroupMember, GroupRole, MembershipStatus
from layon.notifications.models import Notification, NotificationKind
from tests.factories.accounts import UserFactory
from tests.factories.groups import GroupFactory, GroupMemberFactory
from tests.support.authentication import create_auth_headers
from tests.support.concurrency import run_concurrently
from tests.support.database import count_rows, reload_row, session


def join_group(client, user, group_id, request_id=None):
    return client.post(
        f"/groups/{group_id}/join", json={"id": request_id or uuid4()}, headers=create_auth_headers(user)
    )


def approve_member(client, group, member_id):
    return client.post(f"/groups/{group.id}/members/{member_id}/approve", headers=create_auth_headers(group.owner))


def set_member_role(client, user, group, member_id, role):
    return client.patch(
        f"/groups/{group.id}/members/{member_id}", json={"role": role}, headers=create_auth_headers(user)
    )


def remove_member(client, user, group, member_id):
    return client.delete(f"/groups/{group.id}/members/{member_id}", headers=create_auth_headers(user))


def leave_all_groups(app, user):
    with app.app_context():
        memberships.leave_all_groups(db.session.get_one(User, user.id))
        commit_transaction()


def get_notifications():
    return session.query(Notification.user_id, Notification.kind).all()


@pytest.mark.parametrize(("requires_approval", "expected_status"), [(False, "active"), (True, "requested")])
def test_join_status_depends_on_approval(client, requires_approval, expected_status):
    response = join_group(client, UserFactory(), GroupFactory(requires_approval=requires_approval).id)

    assert (response.status_code, response.json["status"]) == (201, expected_status)


def test_replayed_request_notifies_only_admin_once(client):
    group, user, request_id = GroupMemberFactory().group, UserFactory(), uuid4()

    join_group(client, user, group.id, request_id)
    join_group(client, user, group.id, request_id)

    assert get_notifications() == [(group.owner_id, NotificationKind.GROUP_REQUEST)]


def test_replayed_join_does_not_restore_removed_member(client):
    group, user, request_id = GroupFactory(requires_approval=False), UserFactory(), uuid4()
    join_group(client, user, group.id, request_id)
    remove_member(client, group.owner, group, user.id)

    response = join_group(client, user, group.id, request_id)

    assert (response.status_code, response.json["status"]) == (200, None)


def test_joining_again_keeps_admin_role(client):
    group = GroupFactory()

    assert join_group(client, group.owner, group.id).json["role"] == "admin"


def test_joining_deleted_group_returns_404(client):
    assert join_group(client, UserFactory(), uuid4()).json["code"] == "group_not_found"


def test_join_is_refused_at_member_limit(client, monkeypatch):
    monkeypatch.setattr(memberships, "MAX_MEMBERS_PER_GROUP", 1)

    assert join_group(client, UserFactory(), GroupFactory().id).json["code"] == "group_full"


def test_join_is_refused_at_group_limit(client, monkeypatch):
    monkeypatch.setattr(operations, "MAX_GROUPS_PER_USER", 1)

    assert join_group(client, GroupFactory().owner, GroupFactory().id).json["code"] == "too_many_groups"


def test_approval_activates_member(client):
    member = GroupMemberFactory(status=MembershipStatus.REQUESTED)

    approve_member(client, member.group, member.user_id)

    assert reload_row(member).status is MembershipStatus.ACTIVE


def test_replayed_approval_notifies_member_once(client):
    member = GroupMemberFactory(status=MembershipStatus.REQUESTED)

    approve_member(client, member.group, member.user_id)
    approve_member(client, member.group, member.user_id)

    assert get_notifications() == [(member.user_id, NotificationKind.GROUP_REQUEST_ACCEPTED)]


def test_approval_without_request_returns_404(client):
    assert approve_member(client, GroupFactory(), UserFactory().id).json["code"] == "group_member_not_found"


def test_requester_cannot_be_promoted(client):
    member = GroupMemberFactory(status=MembershipStatus.REQUESTED)

    assert set_member_role(client, member.group.owner, member.group, member.user_id, "admin").status_code == 404


def test_each_membership_change_increments_member_revision(client):
    group, user = GroupFactory(), UserFactory()

    join_group(client, user, group.id)
    approve_member(client, group, user.id)
    set_member_role(client, group.owner, group, user.id, "admin")
    remove_member(client, user, group, user.id)

    assert reload_row(group).member_revision == 4


@pytest.mark.parametrize("status", MembershipStatus)
def test_leaving_twice_succeeds(client, status):
    member = GroupMemberFactory(status=status)
    remove_member(client, member.user, member.group, member.user_id)

    response = remove_member(client, member.user, member.group, member.user_id)

    assert (response.status_code, count_rows(GroupMember, GroupMember.user_id == member.user_id)) == (204, 0)


def test_removal_makes_removed_member_pull(client, push_gateway):
    member = GroupMemberFactory()

    remove_member(client, member.group.owner, member.group, member.user_id)

    assert member.user_id in push_gateway.calls[0].user_ids


def test_last_admin_cannot_leave(client):
    group = GroupMemberFactory().group

    assert remove_member(client, group.owner, group, group.owner_id).json["code"] == "last_group_admin"


def test_last_admin_cannot_be_demoted(client):
    group = GroupMemberFactory().group

    assert set_member_role(client, group.owner, group, group.owner_id, "member").json["code"] == "last_group_admin"


def test_promoted_member_becomes_owner_when_owner_leaves(client):
    member = GroupMemberFactory()
    group = member.group
    set_member_role(client, group.owner, group, member.user_id, "admin")

    remove_member(client, group.owner, group, group.owner_id)

    assert reload_row(group).owner_id == member.user_id


def test_replay_of_own_demotion_succeeds(client):
    admin = GroupMemberFactory(role=GroupRole.ADMIN)
    set_member_role(client, admin.user, admin.group, admin.user_id, "member")

    assert set_member_role(client, admin.user, admin.group, admin.user_id, "member").status_code == 204


@pytest.mark.parametrize("method", ["DELETE", "PATCH"])
@pytest.mark.parametrize(("is_mutual", "expected_refusal"), [(False, 409), (True, 403)])
def test_concurrent_removals_or_demotions_keep_one_admin(app, method, is_mutual, expected_refusal):
    group = GroupFactory()
    admins = [group.owner, GroupMemberFactory(group=group, role=GroupRole.ADMIN).user]
    targets = reversed(admins) if is_mutual else admins
    requests = [
        partial(
            app.test_client().open,
            f"/groups/{group.id}/members/{target.id}",
            method=method,
            json={"role": "member"},
            headers=create_auth_headers(admin),
        )
        for admin, target in zip(admins, targets, strict=True)
    ]

    responses = run_concurrently(*requests)

    assert sorted(response.status_code for response in responses) == [204, expected_refusal]
    assert count_rows(GroupMember, GroupMember.role == GroupRole.ADMIN) == 1


def test_leave_all_groups_transfers_ownership_to_earliest_member(app):
    earliest_member = GroupMemberFactory()
    group = GroupMemberFactory(group=earliest_member.group).group

    leave_all_groups(app, group.owner)

    assert (reload_row(earliest_member).role, reload_row(group).owner_id) == (GroupRole.ADMIN, earliest_member.user_id)


def test_leave_all_groups_promotes_nobody_if_admin_remains(app):
    member = GroupMemberFactory()
    GroupMemberFactory(group=member.group, role=GroupRole.ADMIN)

    leave_all_groups(app, member.group.owner)

    assert reload_row(member).role is GroupRole.MEMBER


def test_leave_all_groups_deletes_group_without_other_active_member(app):
    group = GroupMemberFactory(status=MembershipStatus.REQUESTED).group

    leave_all_groups(app, group.owner)

    assert count_rows(Group) == 0
