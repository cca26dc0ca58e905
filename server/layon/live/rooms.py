"""The hunt rooms of this process's sockets. Eviction reads PostgreSQL only, so it also works while Redis is down."""

from collections.abc import Mapping
from dataclasses import dataclass, field
from typing import Any
from uuid import UUID

from sqlalchemy import select

from layon.core.database import AnySelect, enable_autocommit, is_any_of, prepare_query, run_after_commit
from layon.core.sockets import run_on_every_worker, socketio, start_worker_loop
from layon.hunts.models import HuntDay
from layon.live.participation import get_participant_revision, query_participant_ids

ROOM_CHECK_INTERVAL_S = 1
# Longer, because the cleanup visits every socket without yielding.
MEMBER_CLEANUP_INTERVAL_S = 30


@dataclass(slots=True)
class RoomMember:
    user_id: UUID
    # The hunt's revision when user_id was last found to be a participant.
    verified_revision: int


@dataclass(slots=True)
class HuntRoom:
    # The highest revision that every member has been sent.
    announced_revision: int
    members_by_socket_id: dict[str, RoomMember] = field(default_factory=dict)


rooms_by_hunt_day_id: dict[UUID, HuntRoom] = {}


def get_hunt_room(hunt_day_id: UUID) -> str:
    return f"hunt:{hunt_day_id}"


def get_room_members(hunt_day_id: UUID) -> dict[str, RoomMember]:
    room = rooms_by_hunt_day_id.get(hunt_day_id)
    return room.members_by_socket_id if room else {}


def emit_to_room(hunt_day_id: UUID, event_name: str, payload: Mapping[str, Any]) -> None:
    """Emit to this process's sockets in hunt_day_id's room. payload must have the hunt's revision."""
    if room := rooms_by_hunt_day_id.get(hunt_day_id):
        room.announced_revision = max(room.announced_revision, payload["revision"])
        socketio.emit(event_name, payload, to=get_hunt_room(hunt_day_id), ignore_queue=True)


@run_on_every_worker
def broadcast_to_room(encoded_hunt_day_id: str, event_name: str, payload: Mapping[str, object]) -> None:
    emit_to_room(UUID(encoded_hunt_day_id), event_name, payload)


def broadcast_after_commit(hunt_day_id: UUID, event_name: str, payload: Mapping[str, object]) -> None:
    run_after_commit(lambda: broadcast_to_room(str(hunt_day_id), event_name, payload))


def build_revision_payload(hunt_day_id: UUID, revision: int) -> dict[str, object]:
    return {"huntDayId": str(hunt_day_id), "revision": revision}


def join_hunt_room(user_id: UUID, hunt_day_id: UUID, socket_id: str) -> int:
    """Add socket_id to hunt_day_id's room and return the hunt's revision. user_id must be a participant."""
    enable_autocommit()
    revision = get_participant_revision(user_id, hunt_day_id)
    # The socket may have closed during the query.
    if is_socket_connected(socket_id):
        socketio.server.enter_room(socket_id, get_hunt_room(hunt_day_id))
        room = rooms_by_hunt_day_id.setdefault(hunt_day_id, HuntRoom(revision))
        # A later revision may have been announced during the query, without this socket.
        room.announced_revision = min(room.announced_revision, revision)
        room.members_by_socket_id[socket_id] = RoomMember(user_id, revision)
        start_worker_loop(check_hunt_rooms, ROOM_CHECK_INTERVAL_S)
        start_worker_loop(remove_disconnected_members, MEMBER_CLEANUP_INTERVAL_S)
    return revision


def leave_hunt_room(hunt_day_id: UUID, socket_id: str) -> None:
    if is_socket_connected(socket_id):
        socketio.server.leave_room(socket_id, get_hunt_room(hunt_day_id))
    members = get_room_members(hunt_day_id)
    members.pop(socket_id, None)
    if not members:
        rooms_by_hunt_day_id.pop(hunt_day_id, None)


def is_socket_connected(socket_id: str) -> bool:
    return bool(socketio.server.manager.is_connected(socket_id, "/"))


def evict_member(hunt_day_id: UUID, socket_id: str) -> None:
    leave_hunt_room(hunt_day_id, socket_id)
    socketio.emit("hunt:evicted", {"huntDayId": str(hunt_day_id)}, to=socket_id, ignore_queue=True)


def evict_former_participants(hunt_day_id: UUID, revision: int) -> None:
    """Verify the members of hunt_day_id's room who were last verified before revision."""
    unverified_members = {
        socket_id: member
        for socket_id, member in get_room_members(hunt_day_id).items()
        if member.verified_revision < revision
    }
    if not unverified_members:
        return
    participant_ids = set(query_participant_ids(hunt_day_id).scalars())
    for socket_id, member in unverified_members.items():
        if member.user_id in participant_ids:
            member.verified_revision = revision
        else:
            evict_member(hunt_day_id, socket_id)


def announce_missed_revision(hunt_day_id: UUID, revision: int) -> None:
    """Tell hunt_day_id's room to pull, unless an event has already carried revision to it."""
    room = rooms_by_hunt_day_id.get(hunt_day_id)
    if room and room.announced_revision < revision:
        emit_to_room(hunt_day_id, "hunt:changed", build_revision_payload(hunt_day_id, revision))


def remove_disconnected_members() -> None:
    for hunt_day_id in list(rooms_by_hunt_day_id):
        for socket_id in list(get_room_members(hunt_day_id)):
            if not is_socket_connected(socket_id):
                leave_hunt_room(hunt_day_id, socket_id)


@prepare_query
def query_revisions(hunt_day_ids: list[UUID]) -> AnySelect:
    return select(HuntDay.id, HuntDay.revision).where(is_any_of(HuntDay.id, hunt_day_ids))


def check_hunt_rooms() -> None:
    """Apply the changes that other processes committed: evict former participants and announce missed revisions."""
    hunt_day_ids = list(rooms_by_hunt_day_id)
    if not hunt_day_ids:
        return
    enable_autocommit()
    revisions = {row.id: row.revision for row in query_revisions(hunt_day_ids)}

    for hunt_day_id in hunt_day_ids:
        revision = revisions.get(hunt_day_id)
        if revision is None:
            for socket_id in list(get_room_members(hunt_day_id)):
                evict_member(hunt_day_id, socket_id)
        else:
            evict_former_participants(hunt_day_id, revision)
            announce_missed_revision(hunt_day_id, revision)
