"""The hunt rooms of this process's sockets. Eviction reads PostgreSQL only, so it also works while Redis is down."""

from collections.abc import Mapping
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import select

from layon.authorization.hunts import select_participant_ids
from layon.core.database import db, run_after_commit
from layon.core.sockets import socketio, start_worker_loop
from layon.hunts.models import HuntDay
from layon.live.participation import get_participant_hunt_day

ROOM_CHECK_INTERVAL_S = 1
# Longer, because the cleanup visits every socket without yielding.
MEMBER_CLEANUP_INTERVAL_S = 30


@dataclass(slots=True)
class RoomMember:
    user_id: UUID
    # The hunt's revision when user_id was last found to be a participant.
    verified_revision: int


# By hunt day id, then by socket id.
room_members: dict[UUID, dict[str, RoomMember]] = {}


def get_hunt_room(hunt_day_id: UUID) -> str:
    return f"hunt:{hunt_day_id}"


def broadcast_after_commit(hunt_day_id: UUID, event_name: str, payload: Mapping[str, object]) -> None:
    run_after_commit(lambda: socketio.emit(event_name, payload, to=get_hunt_room(hunt_day_id)))


def build_revision_payload(hunt_day_id: UUID, revision: int) -> dict[str, object]:
    return {"huntDayId": str(hunt_day_id), "revision": revision}


def join_hunt_room(user_id: UUID, hunt_day_id: UUID, socket_id: str) -> int:
    """Add socket_id to hunt_day_id's room and return the hunt's revision. user_id must be a participant."""
    revision = get_participant_hunt_day(user_id, hunt_day_id).revision
    # The socket may have closed during the query.
    if is_socket_connected(socket_id):
        socketio.server.enter_room(socket_id, get_hunt_room(hunt_day_id))
        room_members.setdefault(hunt_day_id, {})[socket_id] = RoomMember(user_id, revision)
        start_worker_loop(check_hunt_rooms, ROOM_CHECK_INTERVAL_S)
        start_worker_loop(remove_disconnected_members, MEMBER_CLEANUP_INTERVAL_S)
    return revision


def leave_hunt_room(hunt_day_id: UUID, socket_id: str) -> None:
    if is_socket_connected(socket_id):
        socketio.server.leave_room(socket_id, get_hunt_room(hunt_day_id))
    members = room_members.get(hunt_day_id, {})
    members.pop(socket_id, None)
    if not members:
        room_members.pop(hunt_day_id, None)


def is_socket_connected(socket_id: str) -> bool:
    return bool(socketio.server.manager.is_connected(socket_id, "/"))


def evict_member(hunt_day_id: UUID, socket_id: str) -> None:
    leave_hunt_room(hunt_day_id, socket_id)
    socketio.emit("hunt:evicted", {"huntDayId": str(hunt_day_id)}, to=socket_id, ignore_queue=True)


def get_unverified_members(hunt_day_id: UUID, revision: int) -> dict[str, RoomMember]:
    members = room_members.get(hunt_day_id, {})
    return {socket_id: member for socket_id, member in members.items() if member.verified_revision < revision}


def evict_former_participants(hunt_day_id: UUID, revision: int) -> None:
    """Verify the members of hunt_day_id's room who were last verified before revision."""
    members = get_unverified_members(hunt_day_id, revision)
    if not members:
        return
    participant_ids = set(db.session.scalars(select_participant_ids(hunt_day_id)))
    for socket_id, member in members.items():
        if member.user_id in participant_ids:
            member.verified_revision = revision
        else:
            evict_member(hunt_day_id, socket_id)


def remove_disconnected_members() -> None:
    for hunt_day_id, members in list(room_members.items()):
        for socket_id in [socket_id for socket_id in members if not is_socket_connected(socket_id)]:
            leave_hunt_room(hunt_day_id, socket_id)


def check_hunt_rooms() -> None:
    """Apply the changes that other processes committed: evict former participants and announce the new revision."""
    hunt_day_ids = list(room_members)
    if not hunt_day_ids:
        return
    rows = db.session.execute(select(HuntDay.id, HuntDay.revision).where(HuntDay.id.in_(hunt_day_ids)))
    revisions = {row.id: row.revision for row in rows}

    for hunt_day_id in hunt_day_ids:
        revision = revisions.get(hunt_day_id)
        if revision is None:
            for socket_id in list(room_members.get(hunt_day_id, {})):
                evict_member(hunt_day_id, socket_id)
        elif get_unverified_members(hunt_day_id, revision):
            evict_former_participants(hunt_day_id, revision)
            payload = build_revision_payload(hunt_day_id, revision)
            socketio.emit("hunt:changed", payload, to=get_hunt_room(hunt_day_id), ignore_queue=True)
