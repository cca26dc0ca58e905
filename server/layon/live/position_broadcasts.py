"""Sends a room's newest positions together, since a frame costs CPU and mobile data whatever its size.

Each worker groups the fixes of all workers for its own sockets, so a phone's traffic is the same with any number.
"""

from dataclasses import dataclass, field
from datetime import datetime
from typing import TypedDict
from uuid import UUID

import gevent

from layon.core.event_loop import wait_until_idle
from layon.core.sockets import run_on_every_worker
from layon.live.rooms import build_revision_payload, emit_to_room, get_room_members

BROADCAST_DELAY_S = 2.2
IDLE_TIMEOUT_S = 1
# About 0.1 m.
COORDINATE_DIGIT_COUNT = 6
RECORDED_AT_INDEX = 3


class Fix(TypedDict):
    lat: float
    lon: float
    accuracy_m: float
    recorded_at: datetime


@dataclass(slots=True)
class PendingBroadcast:
    revision: int = 0
    positions_by_user_id: dict[str, list[float]] = field(default_factory=dict)


pending_broadcasts: dict[UUID, PendingBroadcast] = {}


def broadcast_fix(hunt_day_id: UUID, revision: int, user_id: UUID, fix: Fix) -> None:
    queue_position(str(hunt_day_id), revision, str(user_id), encode_fix(fix))


def encode_fix(fix: Fix) -> list[float]:
    return [
        round(fix["lat"], COORDINATE_DIGIT_COUNT),
        round(fix["lon"], COORDINATE_DIGIT_COUNT),
        round(fix["accuracy_m"]),
        round(fix["recorded_at"].timestamp() * 1000),
    ]


@run_on_every_worker
def queue_position(encoded_hunt_day_id: str, revision: int, user_id: str, position: list[float]) -> None:
    hunt_day_id = UUID(encoded_hunt_day_id)
    if not get_room_members(hunt_day_id):
        return
    if hunt_day_id not in pending_broadcasts:
        pending_broadcasts[hunt_day_id] = PendingBroadcast()
        # One timer per room: with a shared one, every socket would be written at once, ahead of any acknowledgement.
        gevent.spawn_later(BROADCAST_DELAY_S, send_broadcast_when_idle, hunt_day_id)
    broadcast = pending_broadcasts[hunt_day_id]
    broadcast.revision = max(broadcast.revision, revision)
    queued_position = broadcast.positions_by_user_id.get(user_id)
    if queued_position is None or queued_position[RECORDED_AT_INDEX] < position[RECORDED_AT_INDEX]:
        broadcast.positions_by_user_id[user_id] = position


def send_broadcast_when_idle(hunt_day_id: UUID) -> None:
    # Otherwise a burst of broadcasts delays fixes, which then start their rooms' timers together, and so it recurs.
    wait_until_idle(IDLE_TIMEOUT_S)
    send_position_broadcast(hunt_day_id)


def send_position_broadcast(hunt_day_id: UUID) -> None:
    if broadcast := pending_broadcasts.pop(hunt_day_id, None):
        payload = build_revision_payload(hunt_day_id, broadcast.revision)
        emit_to_room(hunt_day_id, "position", payload | {"positions": broadcast.positions_by_user_id})
