from typing import Unpack
from uuid import UUID

from layon.accounts.events import register_event
from layon.core.database import commit_transaction
from layon.core.sockets import get_socket_id
from layon.live import operations, positions, reports, rooms, schemas
from layon.live.position_broadcasts import Fix
from layon.rosters.schemas import CheckInBroadcastSchema

PAYLOAD_SCHEMAS = [
    CheckInBroadcastSchema,
    schemas.HuntRoomSchema,
    schemas.HuntRevisionSchema,
    schemas.PositionEventSchema,
    schemas.PositionBroadcastSchema,
]

receipt_schema = schemas.PositionReceiptSchema()


@register_event("hunt:join", schemas.HuntRoomSchema())
def join_hunt_room(user_id: UUID, hunt_day_id: UUID) -> object:
    return rooms.build_revision_payload(hunt_day_id, rooms.join_hunt_room(user_id, hunt_day_id, get_socket_id()))


@register_event("hunt:leave", schemas.HuntRoomSchema())
def leave_hunt_room(_user_id: UUID, hunt_day_id: UUID) -> None:
    rooms.leave_hunt_room(hunt_day_id, get_socket_id())


@register_event("position", schemas.PositionEventSchema())
def record_positions(user_id: UUID, hunt_day_id: UUID, fixes: list[Fix]) -> object:
    return receipt_schema.dump(positions.record_positions(user_id, hunt_day_id, fixes))


@register_event("message", schemas.LiveMessageCreationSchema())
def create_message(user_id: UUID, **fields: Unpack[operations.MessageFields]) -> object:
    message, _is_created = operations.create_message(user_id, fields)
    commit_transaction()
    return operations.message_schema.dump(message)


@register_event("report", schemas.AnimalReportCreationSchema())
def create_report(user_id: UUID, **fields: Unpack[reports.ReportFields]) -> object:
    report, _is_created = reports.create_report(user_id, fields)
    commit_transaction()
    return reports.report_schema.dump(report)
