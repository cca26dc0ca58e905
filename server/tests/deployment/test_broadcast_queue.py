import json
from queue import Queue
from threading import Event

from socketio import RedisManager, Server

from layon.core.broadcast_queue import BroadcastQueue

TIMEOUT_S = 60


def create_server():
    return Server(client_manager=BroadcastQueue("redis://redis.invalid"), async_mode="threading")


def test_batched_emits_are_received_singly_and_in_order(monkeypatch):
    channel = Queue()
    monkeypatch.setattr(RedisManager, "_publish", lambda _self, data: channel.put(json.dumps(data)))
    monkeypatch.setattr(RedisManager, "_listen", lambda _self: iter(lambda: channel.get(timeout=TIMEOUT_S), None))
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
