from uuid import uuid4

import pytest

from layon.notifications.models import NotificationKind
from layon.notifications.topics import get_notification_topics
from tests.factories.accounts import UserFactory
from tests.factories.hunts import HuntDayFactory
from tests.support.authentication import create_auth_headers


def get_pushed_topics(push_gateway):
    return [call.payload["topics"] for call in push_gateway.calls]


def test_friend_request_pushes_inbox_and_friends(client, push_gateway):
    body = {"id": uuid4(), "addresseeId": UserFactory().id}

    client.post("/friendships", json=body, headers=create_auth_headers(UserFactory()))

    assert get_pushed_topics(push_gateway) == [["inbox", "friends"]]


def test_alert_pushes_only_alerts(client, push_gateway):
    hunt_day = HuntDayFactory(is_live=True)
    body = {"id": uuid4(), "huntDayId": hunt_day.id}

    client.post("/alerts", json=body, headers=create_auth_headers(hunt_day.organiser))

    assert get_pushed_topics(push_gateway) == [["alerts"]]


@pytest.mark.parametrize("kind", [NotificationKind.FRIEND_REQUEST_ACCEPTED, NotificationKind.GROUP_REQUEST_ACCEPTED])
def test_kind_that_grants_access_does_not_restrict_pulls(kind):
    assert get_notification_topics(kind) == []
