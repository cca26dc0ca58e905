from uuid import uuid4

import pytest

from layon.friends import operations
from layon.friends.models import Friendship, FriendshipStatus
from layon.notifications.models import Notification, NotificationKind
from tests.factories.accounts import UserFactory
from tests.factories.friends import FriendshipFactory
from tests.support.authentication import create_auth_headers
from tests.support.concurrency import run_concurrently
from tests.support.database import count_rows, record_statements, reload_row
from tests.support.friends import send_friend_request


def accept_request(client, user, requester):
    return client.post(f"/users/{requester.id}/friendship/accept", headers=create_auth_headers(user))


def delete_friendship(client, user, other_user):
    return client.delete(f"/users/{other_user.id}/friendship", headers=create_auth_headers(user))


def get_friendships(client, user):
    return client.get("/friendships", headers=create_auth_headers(user)).json


def test_request_is_pending(client):
    response = send_friend_request(client, UserFactory(), UserFactory().id)

    assert (response.status_code, response.json["status"]) == (201, "pending")


def test_replayed_request_notifies_addressee_once(client):
    requester, addressee, request_id = UserFactory(), UserFactory(), uuid4()
    send_friend_request(client, requester, addressee.id, request_id)

    response = send_friend_request(client, requester, addressee.id, request_id)

    assert response.status_code == 200
    assert (
        count_rows(
            Notification, Notification.user_id == addressee.id, Notification.kind == NotificationKind.FRIEND_REQUEST
        )
        == 1
    )


def test_replayed_request_does_not_restore_declined_request(client):
    requester, addressee, request_id = UserFactory(), UserFactory(), uuid4()
    send_friend_request(client, requester, addressee.id, request_id)
    delete_friendship(client, addressee, requester)

    response = send_friend_request(client, requester, addressee.id, request_id)

    assert (response.status_code, count_rows(Friendship)) == (204, 0)


def test_request_with_another_users_id_returns_409(client):
    request_id = uuid4()
    send_friend_request(client, UserFactory(), UserFactory().id, request_id)

    assert send_friend_request(client, UserFactory(), UserFactory().id, request_id).status_code == 409


def test_request_to_oneself_returns_422(client):
    user = UserFactory()

    assert send_friend_request(client, user, user.id).status_code == 422


def test_request_is_refused_at_friendship_limit(client, monkeypatch):
    monkeypatch.setattr(operations, "MAX_FRIENDSHIP_COUNT", 1)

    response = send_friend_request(client, FriendshipFactory().addressee, UserFactory().id)

    assert response.json["code"] == "too_many_friends"


def test_crossed_request_accepts_the_first(client):
    friendship = FriendshipFactory(status=FriendshipStatus.PENDING)

    send_friend_request(client, friendship.addressee, friendship.requester_id)

    assert reload_row(friendship).status is FriendshipStatus.ACCEPTED


def test_concurrent_crossed_requests_become_one_friendship(app, client):
    first_user, second_user = UserFactory.create_batch(2)
    first_headers, second_headers = create_auth_headers(first_user), create_auth_headers(second_user)

    def post_request(headers, addressee):
        return app.test_client().post(
            "/friendships", json={"id": uuid4(), "addresseeId": addressee.id}, headers=headers
        )

    run_concurrently(lambda: post_request(first_headers, second_user), lambda: post_request(second_headers, first_user))

    assert [friendship["status"] for friendship in get_friendships(client, first_user)] == ["accepted"]


def test_replayed_acceptance_notifies_requester_once(client):
    friendship = FriendshipFactory(status=FriendshipStatus.PENDING)
    accept_request(client, friendship.addressee, friendship.requester)

    response = accept_request(client, friendship.addressee, friendship.requester)

    assert response.json["status"] == "accepted"
    assert count_rows(Notification, Notification.user_id == friendship.requester_id) == 1


def test_requester_cannot_accept_own_request(client):
    friendship = FriendshipFactory(status=FriendshipStatus.PENDING)

    assert accept_request(client, friendship.requester, friendship.addressee).status_code == 404


def test_accepting_cancelled_request_returns_404(client):
    assert accept_request(client, UserFactory(), UserFactory()).json["code"] == "friend_request_not_found"


@pytest.mark.parametrize("status", FriendshipStatus)
@pytest.mark.parametrize(("caller_field", "other_field"), [("requester", "addressee"), ("addressee", "requester")])
def test_either_user_deletes_friendship_or_request(client, status, caller_field, other_field):
    friendship = FriendshipFactory(status=status)

    delete_friendship(client, getattr(friendship, caller_field), getattr(friendship, other_field))

    assert count_rows(Friendship) == 0


def test_deleting_absent_friendship_succeeds_and_keeps_others(client):
    response = delete_friendship(client, UserFactory(), FriendshipFactory().requester)

    assert (response.status_code, count_rows(Friendship)) == (204, 1)


def test_list_omits_other_users_friendships(client):
    FriendshipFactory()

    assert get_friendships(client, UserFactory()) == []


def test_list_runs_constant_number_of_statements(client):
    user = FriendshipFactory().requester
    with record_statements() as expected_statements:
        get_friendships(client, user)
    FriendshipFactory.create_batch(19, addressee=user)

    with record_statements() as statements:
        get_friendships(client, user)

    assert len(statements) == len(expected_statements)
