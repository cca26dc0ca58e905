from datetime import UTC, datetime, timedelta
from uuid import uuid4

import pytest

from layon.alerts.models import EmergencyAlert
from layon.alerts.tasks import clear_expired_alert_positions
from layon.hunts.models import HuntState, InvitationStatus
from tests.factories.accounts import UserFactory
from tests.factories.friends import BlockFactory
from tests.factories.hunts import HuntDayFactory, InvitationFactory
from tests.support.authentication import create_auth_headers
from tests.support.database import count_rows, session
from tests.support.live import build_fix, post_fixes

PAST_TIMESTAMP = "2020-11-08T09:41:00.000Z"


def post_alert(client, hunt_day, user, **overrides):
    body = {"id": str(uuid4()), "huntDayId": str(hunt_day.id), "position": build_fix()} | overrides
    return client.post("/alerts", json=body, headers=create_auth_headers(user))


def put_alert_resource(client, alert, resource_name, user, body=None):
    return client.put(f"/alerts/{alert['id']}/{resource_name}", json=body or {}, headers=create_auth_headers(user))


def list_alerts(client, user):
    return client.get("/alerts", headers=create_auth_headers(user)).json


def get_organiser_receipt_alerts(client, hunt_day):
    return post_fixes(client, hunt_day, [build_fix()]).json["alerts"]


@pytest.fixture
def hunt_day():
    return HuntDayFactory(is_live=True)


@pytest.fixture
def sender(hunt_day):
    return InvitationFactory(hunt_day=hunt_day).user


@pytest.fixture
def alert(client, hunt_day, sender):
    return post_alert(client, hunt_day, sender).json


def test_replayed_alert_changes_nothing(client, hunt_day, sender, alert):
    response = post_alert(client, hunt_day, sender, id=alert["id"])

    assert (response.status_code, response.json, count_rows(EmergencyAlert)) == (200, alert, 1)


def test_replay_does_not_reopen_resolved_alert(client, hunt_day, sender, alert):
    resolved_alert = put_alert_resource(client, alert, "resolution", hunt_day.organiser).json

    assert post_alert(client, hunt_day, sender, id=alert["id"]).json == resolved_alert


@pytest.mark.parametrize("state", list(HuntState))
def test_alert_is_accepted_in_every_hunt_state(client, state):
    hunt_day = HuntDayFactory(is_live=True, state=state)

    assert post_alert(client, hunt_day, hunt_day.organiser).status_code == 201


def test_delayed_alert_is_listed_with_its_original_time(client, hunt_day, sender):
    post_alert(client, hunt_day, sender, createdAt=PAST_TIMESTAMP)

    assert [alert["createdAt"] for alert in list_alerts(client, hunt_day.organiser)] == [PAST_TIMESTAMP]


def test_alert_resolved_over_an_hour_ago_is_not_listed(client, hunt_day, sender):
    post_alert(client, hunt_day, sender, createdAt=PAST_TIMESTAMP, resolvedAt=PAST_TIMESTAMP)

    assert list_alerts(client, hunt_day.organiser) == []


@pytest.mark.parametrize(
    ("status", "expected_status_code"), [(InvitationStatus.INVITED, 201), (InvitationStatus.REQUESTED, 404)]
)
def test_raising_needs_an_invitation_but_not_its_acceptance(client, hunt_day, status, expected_status_code):
    user = InvitationFactory(hunt_day=hunt_day, status=status).user

    assert post_alert(client, hunt_day, user).status_code == expected_status_code


def test_non_invitee_cannot_raise_alert(client, hunt_day):
    assert post_alert(client, hunt_day, UserFactory()).status_code == 404


@pytest.mark.parametrize("status", list(InvitationStatus))
def test_alert_is_listed_to_participants_only(client, hunt_day, alert, status):
    user = InvitationFactory(hunt_day=hunt_day, status=status).user

    assert list_alerts(client, user) == ([alert] if status is InvitationStatus.ACCEPTED else [])


def test_block_does_not_hide_alert(client, hunt_day, sender, alert):
    BlockFactory(blocker=hunt_day.organiser, blocked=sender)

    assert list_alerts(client, hunt_day.organiser) == [alert]


@pytest.mark.parametrize("resource_name", ["position", "acknowledgement", "resolution"])
def test_participant_of_another_hunt_cannot_change_alert(client, alert, resource_name):
    assert put_alert_resource(client, alert, resource_name, InvitationFactory().user, build_fix()).status_code == 404


def test_replayed_acknowledgement_counts_once(client, hunt_day, alert):
    put_alert_resource(client, alert, "acknowledgement", hunt_day.organiser)

    response = put_alert_resource(client, alert, "acknowledgement", hunt_day.organiser)

    assert response.json["acknowledgedUserIds"] == [str(hunt_day.organiser_id)]
    assert response.json["revision"] == alert["revision"] + 1


def test_acknowledgement_by_sender_is_not_counted(client, sender, alert):
    assert put_alert_resource(client, alert, "acknowledgement", sender).json["acknowledgedUserIds"] == []


@pytest.mark.parametrize(("role", "expected_status_code"), [("sender", 200), ("organiser", 200), ("participant", 403)])
def test_only_sender_or_organiser_resolves(client, hunt_day, role, expected_status_code):
    sender, participant = (invitation.user for invitation in InvitationFactory.create_batch(2, hunt_day=hunt_day))
    user = {"sender": sender, "organiser": hunt_day.organiser, "participant": participant}[role]
    alert = post_alert(client, hunt_day, sender).json

    assert put_alert_resource(client, alert, "resolution", user).status_code == expected_status_code


def test_alert_without_position_accepts_a_later_one(client, hunt_day, sender):
    alert = post_alert(client, hunt_day, sender, position=None).json

    assert put_alert_resource(client, alert, "position", sender, build_fix(lat=45)).json["position"]["lat"] == 45


def test_older_position_is_ignored(client, sender, alert):
    older_fix = build_fix(datetime.now(UTC) - timedelta(minutes=5), lat=45)

    assert put_alert_resource(client, alert, "position", sender, older_fix).json == alert


def test_only_sender_updates_position(client, hunt_day, alert):
    assert put_alert_resource(client, alert, "position", hunt_day.organiser, build_fix()).status_code == 403


def test_position_receipt_carries_open_alert(client, hunt_day, alert):
    assert get_organiser_receipt_alerts(client, hunt_day) == [alert]


@pytest.mark.parametrize("resource_name", ["acknowledgement", "resolution"])
def test_position_receipt_omits_acknowledged_or_resolved_alert(client, hunt_day, alert, resource_name):
    put_alert_resource(client, alert, resource_name, hunt_day.organiser)

    assert get_organiser_receipt_alerts(client, hunt_day) == []


@pytest.mark.parametrize(("age_days", "expected_position_count"), [(29, 1), (31, 0)])
def test_alert_position_is_cleared_after_30_days(alert, age_days, expected_position_count):
    session.get(EmergencyAlert, alert["id"]).created_at = datetime.now(UTC) - timedelta(days=age_days)
    session.commit()

    clear_expired_alert_positions()

    assert count_rows(EmergencyAlert, EmergencyAlert.lat.is_not(None)) == expected_position_count
