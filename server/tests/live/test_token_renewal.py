from datetime import timedelta

import pytest

from layon.accounts.socket_sessions import disconnect_invalid_sockets, request_token_renewals
from tests.factories.accounts import AuthSessionFactory
from tests.support.authentication import create_session_token, create_token

EXTENDED_LIFETIME = timedelta(minutes=30)


@pytest.fixture
def auth_session():
    return AuthSessionFactory()


@pytest.fixture
def socket(connect_socket, auth_session):
    return connect_socket(create_session_token(auth_session))


@pytest.mark.parametrize(("elapsed_minutes", "expected_event_names"), [(13, []), (14, ["token:expiring"])])
def test_renewal_is_requested_in_the_last_minute(app, clock, socket, elapsed_minutes, expected_event_names):
    clock.advance_time(timedelta(minutes=elapsed_minutes))

    with app.app_context():
        request_token_renewals()

    assert [event["name"] for event in socket.get_received()] == expected_event_names


@pytest.mark.parametrize(("elapsed_minutes", "expected_is_connected"), [(29, True), (30, False)])
def test_renewed_socket_lasts_until_the_new_token_expires(
    app, clock, auth_session, socket, elapsed_minutes, expected_is_connected
):
    socket.emit("token:renew", {"token": create_session_token(auth_session, lifetime=EXTENDED_LIFETIME)})
    clock.advance_time(timedelta(minutes=elapsed_minutes))

    with app.app_context():
        disconnect_invalid_sockets()

    assert socket.is_connected() is expected_is_connected


def test_renewal_refuses_token_of_another_sign_in(auth_session, socket):
    token = create_token(auth_session.user)

    assert socket.emit("token:renew", {"token": token}, callback=True)["code"] == "invalid_token"


def test_renewal_refuses_refresh_token(auth_session, socket):
    token = create_session_token(auth_session, token_type="refresh")

    assert socket.emit("token:renew", {"token": token}, callback=True)["code"] == "invalid_token"
