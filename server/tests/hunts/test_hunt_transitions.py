from datetime import UTC, datetime, timedelta

import pytest

from layon.hunts.models import HuntState, InvitationStatus
from tests.factories.hunts import HuntDayFactory, InvitationFactory
from tests.support.authentication import create_auth_headers
from tests.support.database import reload_row
from tests.support.hunts import get_notification_kinds

PAST_START = datetime(2020, 1, 11, 8, tzinfo=UTC)


def post_transition(client, hunt_day, action, **timestamps):
    body = {name: timestamp.isoformat() for name, timestamp in timestamps.items()} or None
    return client.post(f"/hunt-days/{hunt_day.id}/{action}", json=body, headers=create_auth_headers(hunt_day.organiser))


@pytest.mark.parametrize(
    ("traits", "action", "expected_status", "expected_state"),
    [
        ({}, "start", 200, "live"),
        ({}, "end", 409, "scheduled"),
        ({}, "cancel", 200, "cancelled"),
        ({"is_live": True}, "start", 200, "live"),
        ({"is_live": True}, "end", 200, "ended"),
        ({"is_live": True}, "cancel", 409, "live"),
        ({"is_ended": True}, "start", 409, "ended"),
        ({"is_ended": True}, "end", 200, "ended"),
        ({"is_ended": True}, "cancel", 409, "ended"),
        ({"state": HuntState.CANCELLED}, "start", 409, "cancelled"),
        ({"state": HuntState.CANCELLED}, "end", 409, "cancelled"),
        ({"state": HuntState.CANCELLED}, "cancel", 200, "cancelled"),
    ],
)
def test_transition_matrix(client, traits, action, expected_status, expected_state):
    hunt_day = HuntDayFactory(**traits)

    response = post_transition(client, hunt_day, action)

    assert (response.status_code, reload_row(hunt_day).state) == (expected_status, expected_state)


@pytest.mark.parametrize(
    ("offset", "expected_status"),
    [
        (timedelta(hours=-2, seconds=-1), 409),
        (timedelta(hours=-2), 200),
        (timedelta(hours=8), 200),
        (timedelta(hours=8, seconds=1), 409),
    ],
)
def test_start_checks_queued_time_against_window(client, offset, expected_status):
    hunt_day = HuntDayFactory(starts_at=PAST_START, ends_at=PAST_START + timedelta(hours=8))

    assert post_transition(client, hunt_day, "start", startedAt=PAST_START + offset).status_code == expected_status


def test_start_does_not_trust_future_time(client):
    hunt_day = HuntDayFactory(starts_at=datetime.now(UTC) + timedelta(days=1))

    assert (
        post_transition(client, hunt_day, "start", startedAt=hunt_day.starts_at).json["code"] == "outside_start_window"
    )


def test_replayed_start_notifies_once(client):
    invitation = InvitationFactory()

    for _ in range(2):
        post_transition(client, invitation.hunt_day, "start")

    assert get_notification_kinds(invitation.user) == ["hunt_started"]


def test_start_received_after_end_time_notifies_nobody(client):
    invitation = InvitationFactory(hunt_day__starts_at=PAST_START)

    post_transition(client, invitation.hunt_day, "start", startedAt=PAST_START)

    assert get_notification_kinds(invitation.user) == []


def test_replayed_start_leaves_hunt_ended(client):
    hunt_day = HuntDayFactory(is_ended=True)

    assert post_transition(client, hunt_day, "start", startedAt=hunt_day.live_started_at).json["state"] == "ended"


@pytest.mark.parametrize(("queued_hours", "expected_hours"), [(-1, 0), (5, 5), (13, 12)])
def test_end_clamps_queued_time_to_live_period(client, queued_hours, expected_hours):
    hunt_day = HuntDayFactory(is_live=True, starts_at=PAST_START)

    post_transition(client, hunt_day, "end", endedAt=PAST_START + timedelta(hours=queued_hours))

    assert reload_row(hunt_day).live_ended_at == PAST_START + timedelta(hours=expected_hours)


def test_queued_end_corrects_automatic_end(client):
    hunt_day = HuntDayFactory(is_ended=True, starts_at=PAST_START, live_ended_at=PAST_START + timedelta(hours=12))

    post_transition(client, hunt_day, "end", endedAt=PAST_START + timedelta(hours=5))

    assert reload_row(hunt_day).live_ended_at == PAST_START + timedelta(hours=5)


def test_cancel_pushes_once_to_all_invitees(client, push_gateway):
    hunt_day = HuntDayFactory()
    user_ids = {InvitationFactory(hunt_day=hunt_day, status=status).user_id for status in InvitationStatus}

    for _ in range(2):
        post_transition(client, hunt_day, "cancel")

    assert [(call.user_ids, call.payload["kind"]) for call in push_gateway.calls] == [(user_ids, "hunt_cancelled")]
