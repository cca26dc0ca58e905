from datetime import timedelta
from uuid import uuid4

import pytest

from layon.notifications.models import Notification
from layon.territories import sharing
from layon.territories.models import ShareRole, TerritoryShare
from tests.factories.accounts import UserFactory
from tests.factories.friends import BlockFactory
from tests.factories.groups import GroupFactory, GroupMemberFactory
from tests.factories.territories import TerritoryFactory, TerritoryShareFactory
from tests.support.authentication import create_auth_headers
from tests.support.database import count_rows
from tests.support.territories import get_roles


@pytest.fixture
def territory():
    return TerritoryFactory()


def post_share(client, territory, role="viewer", **recipient):
    headers = create_auth_headers(territory.owner)
    return client.post(f"/territories/{territory.id}/shares", json={"role": role, **recipient}, headers=headers)


def delete_share(client, user, share):
    return client.delete(f"/territories/{share.territory_id}/shares/{share.user_id}", headers=create_auth_headers(user))


def create_link(client, territory, link_id=None):
    headers = create_auth_headers(territory.owner)
    return client.post(f"/territories/{territory.id}/link", json={"id": link_id or uuid4()}, headers=headers).json["id"]


def revoke_link(client, territory):
    client.delete(f"/territories/{territory.id}/link", headers=create_auth_headers(territory.owner))


def redeem_link(client, user, link_id):
    return client.post("/territory-links/redeem", json={"id": link_id}, headers=create_auth_headers(user))


def test_replayed_share_notifies_once(client, territory):
    user = UserFactory()

    statuses = [post_share(client, territory, userId=user.id).status_code for _ in range(2)]

    assert (statuses, count_rows(Notification, Notification.user_id == user.id)) == ([201, 200], 1)


def test_share_changes_role(client):
    share = TerritoryShareFactory()

    post_share(client, share.territory, "editor", userId=share.user_id)

    assert get_roles(client, share.user) == ["editor"]


def test_group_share_notifies_other_members(client, territory, push_gateway):
    member = GroupMemberFactory(group__owner=territory.owner)

    post_share(client, territory, groupId=member.group_id)

    assert [call.user_ids for call in push_gateway.calls] == [{member.user_id}]


def test_share_refuses_open_group(client, territory):
    group = GroupFactory(owner=territory.owner, requires_approval=False)

    assert post_share(client, territory, groupId=group.id).json["code"] == "share_group_open"


def test_share_refuses_group_without_membership(client, territory):
    assert post_share(client, territory, groupId=GroupFactory().id).json["code"] == "share_group_not_joined"


@pytest.mark.parametrize("recipient", [{}, {"userId": uuid4(), "groupId": uuid4()}])
def test_share_requires_exactly_one_recipient(client, territory, recipient):
    assert post_share(client, territory, **recipient).status_code == 422


def test_share_refuses_user_who_blocks_owner(client, territory):
    block = BlockFactory(blocked=territory.owner)

    assert post_share(client, territory, userId=block.blocker_id).status_code == 404


def test_share_beyond_limit_is_refused(client, monkeypatch):
    monkeypatch.setattr(sharing, "MAX_SHARE_COUNT", 1)

    response = post_share(client, TerritoryShareFactory().territory, userId=UserFactory().id)

    assert response.json["code"] == "too_many_shares"


def test_revocation_requests_pull_from_recipient(client, push_gateway):
    share = TerritoryShareFactory()

    delete_share(client, share.territory.owner, share)

    assert [call.user_ids for call in push_gateway.calls] == [{share.user_id}]


def test_recipient_leaves_idempotently(client):
    share = TerritoryShareFactory()

    statuses = [delete_share(client, share.user, share).status_code for _ in range(2)]

    assert (statuses, get_roles(client, share.user)) == ([204, 204], [])


def test_editor_cannot_revoke_another_share(client):
    share = TerritoryShareFactory()
    editor = TerritoryShareFactory(territory=share.territory, role=ShareRole.EDITOR).user

    assert delete_share(client, editor, share).status_code == 403


def test_link_grants_viewer_role(client, territory):
    user = UserFactory()

    redeem_link(client, user, create_link(client, territory))

    assert get_roles(client, user) == ["viewer"]


def test_link_keeps_editor_role(client):
    share = TerritoryShareFactory(role=ShareRole.EDITOR)

    redeem_link(client, share.user, create_link(client, share.territory))

    assert get_roles(client, share.user) == ["editor"]


def test_link_creates_no_share_for_owner(client, territory):
    response = redeem_link(client, territory.owner, create_link(client, territory))

    assert (response.status_code, count_rows(TerritoryShare)) == (200, 0)


def test_link_requires_sign_in(client, territory):
    assert client.post("/territory-links/redeem", json={"id": create_link(client, territory)}).status_code == 401


def test_link_expires_after_7_days(client, territory, clock):
    link_id = create_link(client, territory)

    clock.advance_time(timedelta(days=7))

    assert redeem_link(client, UserFactory(), link_id).json["code"] == "link_expired"


def test_replayed_creation_does_not_restore_revoked_link(client, territory):
    link_id = create_link(client, territory)
    revoke_link(client, territory)

    create_link(client, territory, link_id)

    assert redeem_link(client, UserFactory(), link_id).json["code"] == "link_revoked"


def test_new_link_revokes_previous_link(client, territory):
    previous_link_id = create_link(client, territory)

    create_link(client, territory)

    assert redeem_link(client, UserFactory(), previous_link_id).json["code"] == "link_revoked"


def test_link_is_hidden_from_blocked_user(client, territory):
    block = BlockFactory(blocker=territory.owner)

    assert redeem_link(client, block.blocked, create_link(client, territory)).json["code"] == "link_not_found"
