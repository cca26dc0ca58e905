import json
from queue import Queue
from threading import Event, current_thread

import pytest
from socketio import RedisManager, Server

from layon.core.broadcast_queue import BroadcastQueue

TIMEOUT_S = 60


def create_server(**functions_by_name):
    return Server(client_manager=BroadcastQueue("redis://redis.invalid", functions_by_name), async_mode="threading")


@pytest.fixture
def channel(monkeypatch):
    batches = Queue()
    monkeypatch.setattr(RedisManager, "_publish", lambda _self, data: batches.put(json.dumps(data)))
    monkeypatch.setattr(RedisManager, "_listen", lambda _self: iter(lambda: batches.get(timeout=TIMEOUT_S), None))


def relay_call(sender, receiver):
    sender.manager.publish_call("record_call", ["argument"])
    # The listener returns at the next emit.
    sender.emit("message", to="hunt")
    next(receiver.manager._listen())


def test_call_runs_in_another_process(channel):
    calls = []

    relay_call(create_server(), create_server(record_call=calls.append))

    assert calls == ["argument"]


def test_call_is_not_repeated_in_its_own_process(channel):
    calls = []
    server = create_server(record_call=calls.append)

    relay_call(server, server)

    assert calls == []


def test_batched_emits_are_received_singly_and_in_order(channel):
    sender, receiver = create_server(), create_server()

    sender.emit("message", to="hunt")
    sender.emit("report", to="hunt")

    messages = receiver.manager._listen()
    assert [next(messages)["event"], next(messages)["event"]] == ["message", "report"]


def test_emit_returns_while_redis_is_unresponsive(monkeypatch):
    emit_return = Event()
    wait_results = Queue()
    monkeypatch.setattr(RedisManager, "_publish", lambda _self, _data: wait_results.put(emit_return.wait(TIMEOUT_S)))

    create_server().emit("message", to="hunt")
    emit_return.set()

    assert wait_results.get(timeout=TIMEOUT_S) is True


def test_consecutive_batches_are_published_by_the_same_thread(monkeypatch):
    threads = Queue()
    monkeypatch.setattr(RedisManager, "_publish", lambda _self, _data: threads.put(current_thread()))
    server = create_server()
    server.emit("message", to="hunt")
    first_thread = threads.get(timeout=TIMEOUT_S)

    server.emit("report", to="hunt")

    assert threads.get(timeout=TIMEOUT_S) is first_thread
