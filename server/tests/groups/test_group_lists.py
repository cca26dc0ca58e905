import pytest

from layon.groups.models import MembershipStatus
from tests.factories.accounts import UserFactory
from tests.factories.groups import GroupFactory, GroupMemberFactory
from tests.support.authentication import create_auth_headers
from tests.support.database import record_statements


def search_group_names(client, user, query=""):
    return [
        group["name"]
        for group in client.get("/groups", query_string={"query": query}, headers=create_auth_headers(user)).json
    ]


@pytest.mark.parametrize(
    ("name", "query"),
    [
        ("Bécassiers du Jura", "jura BECASSIERS"),
        ("Chasseurs d\u2019Ardenne", "d'ardenne"),
        ("100% approche", "%"),
        ("equipe_nord", "_"),
        ("Les 🐗 noirs", "🐗"),
        ('<b>"Diane"</b>', '<b>"'),
    ],
)
def test_search_finds_only_matching_name(client, name, query):
    GroupFactory(name=name)
    GroupFactory(name="ACCA du Val")

    assert search_group_names(client, UserFactory(), query) == [name]


def test_search_finds_renamed_group(client):
    group = GroupFactory()
    client.patch(f"/groups/{group.id}", json={"name": "Diane"}, headers=create_auth_headers(group.owner))

    assert search_group_names(client, UserFactory(), "diane") == ["Diane"]


@pytest.mark.parametrize("status", MembershipStatus)
def test_search_omits_own_group(client, status):
    assert search_group_names(client, GroupMemberFactory(status=status).user) == []


def test_discovery_lists_most_recently_joined_group_first(client):
    joined_group, newer_group = GroupFactory.create_batch(2, requires_approval=False)
    client.post(f"/groups/{joined_group.id}/join", headers=create_auth_headers(UserFactory()))

    assert search_group_names(client, UserFactory()) == [joined_group.name, newer_group.name]


@pytest.mark.parametrize(("status", "expected_member_count"), [("active", 2), ("requested", 1)])
def test_own_groups_have_status_and_count_of_active_members(client, status, expected_member_count):
    user = GroupMemberFactory(status=status).user
    GroupFactory()

    (group,) = client.get("/me/groups", headers=create_auth_headers(user)).json

    assert (group["status"], group["memberCount"]) == (status, expected_member_count)


@pytest.mark.parametrize(
    ("path", "create_row"),
    [
        ("/me/groups", lambda group: GroupMemberFactory(user=group.owner)),
        ("/groups", lambda _group: GroupFactory()),
        ("/groups/{group_id}", lambda group: GroupMemberFactory(group=group)),
    ],
)
def test_list_runs_constant_number_of_statements(client, path, create_row):
    group = GroupFactory()
    headers = create_auth_headers(group.owner)
    create_row(group)
    with record_statements() as expected_statements:
        client.get(path.format(group_id=group.id), headers=headers)
    for _ in range(19):
        create_row(group)

    with record_statements() as statements:
        client.get(path.format(group_id=group.id), headers=headers)

    assert len(statements) == len(expected_statements)


@pytest.mark.parametrize(("known_revision", "are_members_expected"), [(2, True), (3, False)])
def test_members_are_omitted_at_known_revision(client, known_revision, are_members_expected):
    group = GroupFactory(member_revision=3)

    response = client.get(
        f"/groups/{group.id}?knownRevision={known_revision}", headers=create_auth_headers(group.owner)
    )

    assert (response.json["members"] is not None) == are_members_expected
