from datetime import timedelta

import pytest
from sqlalchemy import delete

from layon.accounts.models import AuthSession
from layon.accounts.socket_sessions import disconnect_invalid_sockets
from layon.hunts.models import InvitationStatus
from tests.factories.accounts import UserFactory
from tests.factories.hunts import InvitationFactory
from tests.support.authentication import create_auth_headers, create_bearer_headers, create_token
from tests.support.database import session
from tests.support.live import (
    build_message,
    build_position_payload,
    build_report,
    build_room_payload,
    get_received_payloads,
    post_message,
)

EXPIRED_LIFETIME = timedelta(seconds=-1)

for_each_route = pytest.mark.parametrize(
    ("method", "path", "build_body"),
    [
        ("POST", "/hunt-days/{}/positions", build_position_payload),
        ("POST", "/messages", build_message),
        ("POST", "/reports", build_report),
        ("GET", "/hunt-days/{}/history", build_room_payload),
    ],
)
for_each_event = pytest.mark.parametrize(
    ("event_name", "build_payload"),
    [
        ("hunt:join", build_room_payload),
        ("position", build_position_payload),
        ("message", build_message),
        ("report", build_report),
    ],
)


@pytest.fixture(params=[None, InvitationStatus.INVITED, InvitationStatus.DECLINED])
def non_participant(request, hunt_day):
    return InvitationFactory(hunt_day=hunt_day, status=request.param).user if request.param else UserFactory()


@for_each_route
def test_route_accepts_accepted_invitee(client, hunt_day, method, path, build_body):
    headers = create_auth_headers(InvitationFactory(hunt_day=hunt_day).user)

    response = client.open(path.format(hunt_day.id), method=method, json=build_body(hunt_day), headers=headers)

    assert response.status_code in (200, 201)


@for_each_route
def test_route_returns_404_for_non_participant(client, hunt_day, non_participant, method, path, build_body):
    headers = create_auth_headers(non_participant)

    response = client.open(path.format(hunt_day.id), method=method, json=build_body(hunt_day), headers=headers)

    assert response.status_code == 404


@for_each_route
def test_route_returns_401_for_expired_token(client, hunt_day, method, path, build_body):
    headers = create_bearer_headers(create_token(hunt_day.organiser, lifetime=EXPIRED_LIFETIME))

    response = client.open(path.format(hunt_day.id), method=method, json=build_body(hunt_day), headers=headers)

    assert response.status_code == 401


@for_each_event
def test_event_is_refused_for_non_participant(connect_socket, hunt_day, non_participant, event_name, build_payload):
    socket = connect_socket(create_token(non_participant))

    assert socket.emit(event_name, build_payload(hunt_day), callback=True)["code"] == "hunt_day_not_found"


@for_each_event
def test_event_is_refused_after_token_expires(connect_socket, clock, hunt_day, event_name, build_payload):
    socket = connect_socket(create_token(hunt_day.organiser))

    clock.advance_time(timedelta(minutes=15))

    assert socket.emit(event_name, build_payload(hunt_day), callback=True)["code"] == "invalid_token"


@pytest.mark.parametrize("payload", [None, "text", [], {"huntDayId": "not a uuid"}])
def test_malformed_event_gets_invalid_input(connect_socket, payload):
    socket = connect_socket(create_token(UserFactory()))

    assert socket.emit("hunt:join", payload, callback=True)["code"] == "invalid_input"


def test_event_over_rate_limit_is_refused(connect_socket, hunt_day, monkeypatch):
    monkeypatch.setattr("layon.accounts.socket_sessions.MAX_EVENTS_PER_MINUTE", 0)
    socket = connect_socket(create_token(hunt_day.organiser))

    assert socket.emit("message", build_message(hunt_day), callback=True)["code"] == "rate_limited"


def test_non_participant_receives_no_broadcast(client, join_hunt, hunt_day, non_participant):
    socket = join_hunt(hunt_day, non_participant)

    post_message(client, hunt_day)

    assert get_received_payloads(socket, "message") == []


@pytest.mark.parametrize("token_options", [{"lifetime": EXPIRED_LIFETIME}, {"token_type": "refresh"}])
def test_handshake_needs_valid_access_token(connect_socket, token_options):
    assert not connect_socket(create_token(UserFactory(), **token_options)).is_connected()


@pytest.mark.parametrize(("elapsed_minutes", "expected_is_connected"), [(14, True), (15, False)])
def test_socket_is_disconnected_when_token_expires(app, connect_socket, clock, elapsed_minutes, expected_is_connected):
    socket = connect_socket(create_token(UserFactory()))
    clock.advance_time(timedelta(minutes=elapsed_minutes))

    with app.app_context():
        disconnect_invalid_sockets()

    assert socket.is_connected() is expected_is_connected


def test_socket_is_disconnected_after_sign_out(app, connect_socket):
    socket = connect_socket(create_token(UserFactory()))
    session.execute(delete(AuthSession))
    session.commit()

    with app.app_context():
        disconnect_invalid_sockets()

    assert not socket.is_connected()
