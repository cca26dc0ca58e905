from datetime import timedelta

import pytest

from layon.core.sockets import socketio
from tests.factories.accounts import UserFactory
from tests.support.authentication import create_bearer_headers, create_token

INVALID_TOKEN_FACTORIES = {
    "empty": lambda user: "",
    "malformed": lambda user: "not-a-token",
    "wrong_signature": lambda user: create_token(user)[:-4] + "AAAA",
    "expired": lambda user: create_token(user, lifetime=timedelta(seconds=-1)),
    "refresh": lambda user: create_token(user, token_type="refresh"),
}


@pytest.fixture(params=INVALID_TOKEN_FACTORIES)
def invalid_token(request):
    return INVALID_TOKEN_FACTORIES[request.param](UserFactory())


def test_route_returns_401_for_invalid_token(client, invalid_token):
    response = client.get("/me", headers=create_bearer_headers(invalid_token))

    assert (response.status_code, response.json["code"]) == (401, "invalid_token")


def test_socket_handshake_refuses_invalid_token(app, invalid_token):
    assert not socketio.test_client(app, auth={"token": invalid_token}).is_connected()


def test_socket_handshake_accepts_access_token(app):
    assert socketio.test_client(app, auth={"token": create_token(UserFactory())}).is_connected()
