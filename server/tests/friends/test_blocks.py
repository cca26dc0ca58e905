from uuid import uuid4

import pytest

from layon.friends.models import Block, Friendship, FriendshipStatus
from layon.hunts.models import InvitationStatus
from layon.notifications.models import Notification
from tests.factories.accounts import UserFactory
from tests.factories.friends import BlockFactory, FriendshipFactory
from tests.factories.hunts import InvitationFactory
from tests.support.authentication import create_auth_headers
from tests.support.concurrency import run_concurrently
from tests.support.database import count_rows, reload_row
from tests.support.friends import block_user, send_friend_request

BLOCK_DIRECTIONS = pytest.mark.parametrize(
    ("caller_field", "other_field"), [("blocker", "blocked"), ("blocked", "blocker")]
)


def unblock_user(client, user, blocked_id):
    return client.delete(f"/blocks/{blocked_id}", headers=create_auth_headers(user))


@pytest.mark.parametrize("status", FriendshipStatus)
def test_block_deletes_friendship_without_notification(client, status):
    friendship = FriendshipFactory(status=status)

    block_user(client, friendship.addressee, friendship.requester_id)

    assert (count_rows(Friendship), count_rows(Notification)) == (0, 0)


def test_replayed_block_succeeds(client):
    block = BlockFactory()

    assert block_user(client, block.blocker, block.blocked_id).status_code == 204


def test_blocking_deleted_account_succeeds(client):
    assert block_user(client, UserFactory(), uuid4()).status_code == 204


def test_blocking_oneself_returns_422(client):
    user = UserFactory()

    assert block_user(client, user, user.id).status_code == 422


@BLOCK_DIRECTIONS
def test_request_across_block_is_refused_like_unknown_user(client, caller_field, other_field):
    block = BlockFactory()
    caller = getattr(block, caller_field)
    expected = send_friend_request(client, caller, uuid4())

    response = send_friend_request(client, caller, getattr(block, other_field).id)

    assert (response.status_code, response.json["code"]) == (expected.status_code, expected.json["code"])


@BLOCK_DIRECTIONS
def test_get_user_across_block_returns_404(client, caller_field, other_field):
    block = BlockFactory()
    headers = create_auth_headers(getattr(block, caller_field))

    assert client.get(f"/users/{getattr(block, other_field).id}", headers=headers).status_code == 404


def test_get_user_returns_public_fields_only(client):
    response = client.get(f"/users/{UserFactory().id}", headers=create_auth_headers(UserFactory()))

    assert response.json.keys() == {"id", "displayName", "country", "photoKey"}


def test_request_concurrent_with_block_leaves_no_friendship(app):
    blocker, blocked = UserFactory.create_batch(2)
    blocker_headers, blocked_headers = create_auth_headers(blocker), create_auth_headers(blocked)
    body = {"id": uuid4(), "addresseeId": blocker.id}

    run_concurrently(
        lambda: app.test_client().put(f"/blocks/{blocked.id}", headers=blocker_headers),
        lambda: app.test_client().post("/friendships", json=body, headers=blocked_headers),
    )

    assert (count_rows(Block), count_rows(Friendship)) == (1, 0)


@pytest.mark.parametrize(("caller_field", "expected_count"), [("blocker", 1), ("blocked", 0)])
def test_only_blocker_lists_block(client, caller_field, expected_count):
    headers = create_auth_headers(getattr(BlockFactory(), caller_field))

    assert len(client.get("/blocks", headers=headers).json) == expected_count


def test_unblock_allows_new_request(client):
    block = BlockFactory()

    unblock_user(client, block.blocker, block.blocked_id)

    assert send_friend_request(client, block.blocked, block.blocker_id).status_code == 201


def test_blocked_user_cannot_delete_block(client):
    block = BlockFactory()

    unblock_user(client, block.blocked, block.blocker_id)

    assert count_rows(Block) == 1


def test_block_keeps_participation_in_live_hunt(client):
    invitation = InvitationFactory(hunt_day__is_live=True)

    block_user(client, invitation.hunt_day.organiser, invitation.user_id)

    assert reload_row(invitation).status is InvitationStatus.ACCEPTED
