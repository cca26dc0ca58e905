from collections import defaultdict
from typing import Any

from socketio import Manager


class RoomManager(Manager):  # type: ignore[misc]  # python-socketio has no annotations.
    """Indexes rooms by socket. The base class scans every room on a disconnection: 11 ms at 6,000 sockets."""

    def __init__(self) -> None:
        super().__init__()
        self.rooms_by_socket_id: defaultdict[str, set[str | None]] = defaultdict(set)

    def basic_enter_room(self, sid: str, namespace: str, room: str | None, eio_sid: str | None = None) -> None:
        super().basic_enter_room(sid, namespace, room, eio_sid)
        self.rooms_by_socket_id[sid].add(room)

    def basic_disconnect(self, sid: str, namespace: str, **_options: Any) -> None:
        for room in self.rooms_by_socket_id.pop(sid, ()):
            self.basic_leave_room(sid, namespace, room)
        self.callbacks.pop(sid, None)
        for socket_ids_by_namespace in (self.pending_connect, self.pending_disconnect):
            if sid in socket_ids_by_namespace.get(namespace, ()):
                socket_ids_by_namespace[namespace].remove(sid)
