import pytest
from socketio import Server

from layon.core.room_manager import RoomManager

NAMESPACE = "/"


@pytest.fixture
def manager():
    return Server(client_manager=RoomManager()).manager


def connect_to_room(manager, engine_socket_id):
    socket_id = manager.connect(engine_socket_id, NAMESPACE)
    manager.enter_room(socket_id, NAMESPACE, "room")
    return socket_id


def test_disconnect_leaves_every_room(manager):
    socket_id = connect_to_room(manager, "first")

    manager.disconnect(socket_id, NAMESPACE)

    assert (manager.rooms, manager.rooms_by_socket_id) == ({}, {})


def test_disconnect_keeps_other_members(manager):
    socket_id = connect_to_room(manager, "first")
    other_socket_id = connect_to_room(manager, "second")

    manager.disconnect(socket_id, NAMESPACE)

    assert list(manager.get_participants(NAMESPACE, "room")) == [(other_socket_id, "second")]


def test_disconnect_clears_pending_disconnection(manager):
    socket_id = connect_to_room(manager, "first")
    manager.pre_disconnect(socket_id, NAMESPACE)

    manager.disconnect(socket_id, NAMESPACE)

    assert not manager.is_pre_disconnected(socket_id, NAMESPACE)


def test_disconnect_clears_refused_handshake(manager):
    socket_id = manager.pre_connect("first", NAMESPACE)

    manager.disconnect(socket_id, NAMESPACE)

    assert socket_id not in manager.pending_connect[NAMESPACE]
