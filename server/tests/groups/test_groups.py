from uuid import uuid4

import pytest

from layon.deferred_jobs.tasks import requeue_jobs
from layon.groups import operations
from layon.groups.models import Group, GroupMember, MembershipStatus
from layon.posts.models import Post
from layon.territories.models import TerritoryShare
from tests.factories.accounts import UserFactory
from tests.factories.groups import GroupFactory, GroupMemberFactory
from tests.factories.hunts import HuntDayFactory
from tests.factories.posts import PostFactory
from tests.factories.territories import TerritoryShareFactory
from tests.support.authentication import create_auth_headers
from tests.support.broker import disconnect_broker
from tests.support.database import count_rows, reload_row
from tests.support.hunts import post_hunt_day


def create_group(client, user, **fields):
    return client.post(
        "/groups", json={"id": uuid4(), "name": "ACCA du Val", **fields}, headers=create_auth_headers(user)
    )


def update_group(client, group, **changes):
    return client.patch(f"/groups/{group.id}", json=changes, headers=create_auth_headers(group.owner))


def delete_group(client, user, group_id):
    return client.delete(f"/groups/{group_id}", headers=create_auth_headers(user))


def test_creator_is_active_admin(client):
    response = create_group(client, UserFactory())

    assert (response.status_code, response.json["role"], response.json["status"]) == (201, "admin", "active")


def test_approval_is_on_by_default(client):
    assert create_group(client, UserFactory()).json["requiresApproval"] is True


@pytest.mark.parametrize(
    ("fields", "expected_status"),
    [({"name": " ab "}, 422), ({"name": "🐗" * 60}, 201), ({"name": "a" * 61}, 422), ({"description": "a" * 501}, 422)],
)
def test_creation_checks_text_lengths(client, fields, expected_status):
    assert create_group(client, UserFactory(), **fields).status_code == expected_status


def test_text_is_stored_as_typed(client):
    text = '🐗 L\'Étoile "100%" <b>a_b</b> \\'

    group = create_group(client, UserFactory(), name=text, description=text).json

    assert (group["name"], group["description"]) == (text, text)


def test_creation_with_another_users_id_returns_409(client):
    assert create_group(client, UserFactory(), id=GroupFactory().id).status_code == 409


def test_replayed_creation_does_not_restore_deleted_group(client):
    user, group_id = UserFactory(), uuid4()
    create_group(client, user, id=group_id)
    delete_group(client, user, group_id)

    create_group(client, user, id=group_id)

    assert count_rows(Group) == 0


def test_replayed_edit_requests_no_second_pull(client, push_gateway):
    group = GroupFactory()

    update_group(client, group, name="Renamed")
    update_group(client, group, name="Renamed")

    assert len(push_gateway.calls) == 1


def test_renaming_keeps_territory_shares(client):
    group = TerritoryShareFactory(user=None, group=GroupFactory()).group

    assert update_group(client, group, name="Renamed").json["territoryShareCount"] == 1


def test_turning_approval_off_deletes_territory_shares(client):
    group = TerritoryShareFactory(user=None, group=GroupFactory()).group

    update_group(client, group, requiresApproval=False)

    assert count_rows(TerritoryShare) == 0


def test_turning_approval_off_accepts_requests(client):
    member = GroupMemberFactory(status=MembershipStatus.REQUESTED)

    update_group(client, member.group, requiresApproval=False)

    assert reload_row(member).status is MembershipStatus.ACTIVE


def test_deleting_twice_succeeds(client):
    group = GroupMemberFactory().group
    delete_group(client, group.owner, group.id)

    response = delete_group(client, group.owner, group.id)

    assert (response.status_code, count_rows(GroupMember)) == (204, 0)


def test_deletion_makes_community_event_private(client):
    group = GroupFactory()
    hunt_day = HuntDayFactory(group=group, organiser=group.owner, is_community_event=True)

    delete_group(client, group.owner, group.id)

    assert (reload_row(hunt_day).group_id, hunt_day.is_community_event) == (None, False)


def test_deletion_makes_every_member_pull(client, push_gateway):
    member = GroupMemberFactory()

    delete_group(client, member.group.owner, member.group_id)

    assert [call.user_ids for call in push_gateway.calls] == [{member.user_id, member.group.owner_id}]


def test_deletion_removes_group_posts(client):
    group = GroupFactory()
    PostFactory(author=group.owner, group=group)

    delete_group(client, group.owner, group.id)

    assert (count_rows(Group), count_rows(Post)) == (0, 0)


@pytest.fixture
def unpurged_group(client):
    group = GroupFactory()
    with disconnect_broker():
        delete_group(client, group.owner, group.id)
    return group


@pytest.mark.parametrize(("method", "path_suffix"), [("GET", ""), ("PATCH", ""), ("POST", "/join")])
def test_unpurged_group_returns_404(client, unpurged_group, method, path_suffix):
    headers = create_auth_headers(unpurged_group.owner)

    response = client.open(f"/groups/{unpurged_group.id}{path_suffix}", method=method, json={}, headers=headers)

    assert response.status_code == 404


def test_search_omits_unpurged_group(client, unpurged_group):
    assert client.get("/groups", headers=create_auth_headers(unpurged_group.owner)).json == []


def test_feed_omits_posts_of_unpurged_group(client, unpurged_group):
    post = PostFactory(author=unpurged_group.owner, group=unpurged_group)

    assert client.get("/posts", headers=create_auth_headers(post.author)).json["posts"] == []


def test_purge_makes_concurrently_created_event_private(unpurged_group):
    hunt_day = HuntDayFactory(group=unpurged_group, is_community_event=True)

    requeue_jobs()

    assert (reload_row(hunt_day).group_id, hunt_day.is_community_event) == (None, False)


def test_unpurged_group_does_not_count_towards_group_limit(client, unpurged_group, monkeypatch):
    monkeypatch.setattr(operations, "MAX_GROUPS_PER_USER", 1)

    assert create_group(client, unpurged_group.owner).status_code == 201


def test_unpurged_group_accepts_no_hunt_day(client, unpurged_group):
    response = post_hunt_day(client, unpurged_group.owner, groupId=unpurged_group.id)

    assert response.json["code"] == "organiser_not_in_group"
