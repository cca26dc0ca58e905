import gevent
from gevent import socket

from layon.core.event_loop import wait_until_idle

LONG_TIMEOUT_S = 60


def test_ready_socket_is_served_before_each_waiting_caller():
    reader, writer = socket.socketpair()
    steps = []

    def read_messages():
        for _ in range(2):
            steps.append(reader.recv(100).decode())

    def write_when_idle(name):
        wait_until_idle(LONG_TIMEOUT_S)
        steps.append(f"{name} resumed")
        writer.sendall(f"{name} read".encode())

    with reader, writer:
        writers = [gevent.spawn(write_when_idle, name) for name in ["first", "second"]]
        gevent.joinall([*writers, gevent.spawn(read_messages)], timeout=5)

    assert steps == ["first resumed", "first read", "second resumed", "second read"]


def test_wait_ends_at_timeout_while_a_socket_stays_ready():
    reader, writer = socket.socketpair()
    writer.sendall(b"never read")

    def poll_reader():
        while True:
            socket.wait_read(reader.fileno())

    with reader, writer:
        poller = gevent.spawn(poll_reader)
        waiter = gevent.spawn(wait_until_idle, 0.01)
        waiter.join(LONG_TIMEOUT_S)
        has_returned = waiter.successful()
        poller.kill()

    assert has_returned
