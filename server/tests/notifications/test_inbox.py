from datetime import UTC, datetime, timedelta

import pytest

from layon.hunts.models import InvitationStatus
from layon.notifications.models import Notification, NotificationKind
from layon.notifications.tasks import delete_expired_notifications
from tests.factories.accounts import UserFactory
from tests.factories.friends import BlockFactory
from tests.factories.hunts import InvitationFactory
from tests.factories.notifications import NotificationFactory
from tests.support.authentication import create_auth_headers
from tests.support.database import count_rows, record_statements


def get_inbox(client, user):
    return client.get("/notifications", headers=create_auth_headers(user)).json


def mark_read(client, user, notification):
    body = {"notificationIds": [str(notification.id)]}
    return client.post("/notifications/read", json=body, headers=create_auth_headers(user))


def test_inbox_lists_own_notifications_newest_first(client):
    older = NotificationFactory(created_at=datetime.now(UTC) - timedelta(hours=1))
    newer = NotificationFactory(user=older.user)
    NotificationFactory()

    assert [entry["id"] for entry in get_inbox(client, older.user)] == [str(newer.id), str(older.id)]


def test_inbox_hides_blocked_actor(client):
    notification = NotificationFactory()
    BlockFactory(blocker=notification.user, blocked=notification.actor)

    assert get_inbox(client, notification.user) == []


def test_inbox_keeps_notification_without_actor_for_user_with_block(client):
    notification = NotificationFactory(actor=None)
    BlockFactory(blocker=notification.user)

    assert [entry["actor"] for entry in get_inbox(client, notification.user)] == [None]


@pytest.mark.parametrize(("status", "expected_count"), [(InvitationStatus.ACCEPTED, 1), (InvitationStatus.DECLINED, 0)])
def test_inbox_shows_blocked_organiser_to_participant_only(client, status, expected_count):
    invitation = InvitationFactory(status=status)
    organiser = invitation.hunt_day.organiser
    BlockFactory(blocker=invitation.user, blocked=organiser)
    NotificationFactory(
        user=invitation.user, actor=organiser, kind=NotificationKind.HUNT_CANCELLED, subject_id=invitation.hunt_day_id
    )

    assert len(get_inbox(client, invitation.user)) == expected_count


def test_inbox_statement_count_is_independent_of_row_count(client):
    user = NotificationFactory().user
    headers = create_auth_headers(user)
    with record_statements() as expected_statements:
        client.get("/notifications", headers=headers)
    NotificationFactory.create_batch(19, user=user)

    with record_statements() as statements:
        client.get("/notifications", headers=headers)

    assert len(statements) == len(expected_statements)


def test_mark_read_changes_listed_notifications_only(client):
    listed = NotificationFactory()
    unlisted = NotificationFactory(user=listed.user)

    mark_read(client, listed.user, listed)

    read_states = {entry["id"]: entry["isRead"] for entry in get_inbox(client, listed.user)}
    assert read_states == {str(listed.id): True, str(unlisted.id): False}


def test_mark_read_ignores_notification_of_other_user(client):
    notification = NotificationFactory()

    mark_read(client, UserFactory(), notification)

    assert get_inbox(client, notification.user)[0]["isRead"] is False


@pytest.mark.parametrize(("age_days", "expected_count"), [(89, 1), (91, 0)])
def test_notification_is_deleted_after_90_days(age_days, expected_count):
    NotificationFactory(created_at=datetime.now(UTC) - timedelta(days=age_days))

    delete_expired_notifications()

    assert count_rows(Notification) == expected_count
