import pytest

from layon.groups.models import GroupRole, MembershipStatus
from tests.factories.accounts import UserFactory
from tests.factories.groups import GroupFactory, GroupMemberFactory
from tests.support.authentication import create_auth_headers

CALLER_FACTORIES = {
    "admin": lambda group: GroupMemberFactory(group=group, role=GroupRole.ADMIN).user,
    "member": lambda group: GroupMemberFactory(group=group).user,
    "requester": lambda group: GroupMemberFactory(group=group, status=MembershipStatus.REQUESTED).user,
    "non_member": lambda _group: UserFactory(),
    "other_group_admin": lambda _group: GroupFactory().owner,
}


@pytest.mark.parametrize("caller_role", CALLER_FACTORIES)
@pytest.mark.parametrize(
    ("method", "subpath", "body", "success_status"),
    [
        ("PATCH", "", {"name": "Renamed"}, 200),
        ("DELETE", "", None, 204),
        ("POST", "/members/{member_id}/approve", None, 204),
        ("PATCH", "/members/{member_id}", {"role": "admin"}, 204),
        ("DELETE", "/members/{member_id}", None, 204),
    ],
)
def test_only_admin_changes_group(client, caller_role, method, subpath, body, success_status):
    member = GroupMemberFactory()
    headers = create_auth_headers(CALLER_FACTORIES[caller_role](member.group))
    path = f"/groups/{member.group_id}{subpath.format(member_id=member.user_id)}"

    response = client.open(path, method=method, json=body, headers=headers)

    assert response.status_code == (success_status if caller_role == "admin" else 403)


@pytest.mark.parametrize(
    ("caller_role", "expected_statuses"),
    [
        ("admin", ["active", "requested"]),
        ("member", ["active"]),
        ("requester", []),
        ("non_member", []),
        ("other_group_admin", []),
    ],
)
def test_other_members_are_visible_by_role(client, caller_role, expected_statuses):
    group = GroupMemberFactory(status=MembershipStatus.REQUESTED).group
    caller = CALLER_FACTORIES[caller_role](group)

    members = client.get(f"/groups/{group.id}", headers=create_auth_headers(caller)).json["members"]

    assert sorted(member["status"] for member in members if member["userId"] != str(caller.id)) == expected_statuses


def test_non_member_does_not_see_owner(client):
    response = client.get(f"/groups/{GroupFactory().id}", headers=create_auth_headers(UserFactory()))

    assert response.json["ownerId"] is None


def test_member_cannot_promote_themselves(client):
    member = GroupMemberFactory()

    response = client.patch(
        f"/groups/{member.group_id}/members/{member.user_id}",
        json={"role": "admin"},
        headers=create_auth_headers(member.user),
    )

    assert response.status_code == 403


def test_requester_cannot_approve_themselves(client):
    member = GroupMemberFactory(status=MembershipStatus.REQUESTED)

    response = client.post(
        f"/groups/{member.group_id}/members/{member.user_id}/approve", headers=create_auth_headers(member.user)
    )

    assert response.status_code == 403
