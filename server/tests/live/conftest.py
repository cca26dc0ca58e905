import pytest

from layon.core.sockets import socketio
from layon.live.position_broadcasts import pending_broadcasts
from tests.factories.hunts import HuntDayFactory
from tests.support.authentication import create_token
from tests.support.live import build_room_payload


@pytest.fixture
def hunt_day():
    return HuntDayFactory(is_live=True)


@pytest.fixture
def connect_socket(app):
    sockets = []

    def create_socket(token):
        sockets.append(socketio.test_client(app, auth={"token": token}))
        return sockets[-1]

    yield create_socket
    for socket in sockets:
        if socket.is_connected():
            socket.disconnect()
    pending_broadcasts.clear()


@pytest.fixture
def join_hunt(connect_socket):
    def create_room_socket(hunt_day, user):
        socket = connect_socket(create_token(user))
        socket.emit("hunt:join", build_room_payload(hunt_day))
        return socket

    return create_room_socket
