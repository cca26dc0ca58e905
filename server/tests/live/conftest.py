import pytest

from tests.factories.hunts import HuntDayFactory
from tests.support.authentication import create_token
from tests.support.live import build_room_payload


@pytest.fixture
def hunt_day():
    return HuntDayFactory(is_live=True)


@pytest.fixture
def join_hunt(connect_socket):
    def create_room_socket(hunt_day, user):
        socket = connect_socket(create_token(user))
        socket.emit("hunt:join", build_room_payload(hunt_day))
        return socket

    return create_room_socket
