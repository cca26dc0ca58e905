from datetime import datetime
from typing import TypedDict
from uuid import UUID

from layon.accounts.models import User
from layon.core.clock import cap_at_current_time
from layon.core.database import db
from layon.hunts.queries import lock_organised_hunt_day
from layon.live.changes import record_hunt_change
from layon.receipts.operations import record_write
from layon.rosters.models import DriveSession
from layon.rosters.stand_plans import validate_drive_count


class DriveSessionFields(TypedDict):
    drive_id: UUID
    drive_name: str
    started_at: datetime
    ended_at: datetime | None


def save_drive_session(user: User, hunt_day_id: UUID, drive_session_id: UUID, fields: DriveSessionFields) -> None:
    """Record a drive's start and end, each once. A deleted session is not restored; user must be the organiser."""
    hunt_day = lock_organised_hunt_day(user, hunt_day_id)
    if record_write(user, drive_session_id):
        validate_drive_count(DriveSession, hunt_day_id)
        db.session.add(
            DriveSession(
                hunt_day_id=hunt_day_id,
                id=drive_session_id,
                drive_id=fields["drive_id"],
                drive_name=fields["drive_name"],
                started_at=cap_at_current_time(fields["started_at"]),
            )
        )
        record_hunt_change(hunt_day)

    drive_session = db.session.get(DriveSession, (hunt_day_id, drive_session_id))
    if drive_session and drive_session.ended_at is None and fields["ended_at"] is not None:
        drive_session.ended_at = max(drive_session.started_at, cap_at_current_time(fields["ended_at"]))
        record_hunt_change(hunt_day)


def delete_drive_session(user: User, hunt_day_id: UUID, drive_session_id: UUID) -> None:
    """Idempotent; user must be the organiser."""
    hunt_day = lock_organised_hunt_day(user, hunt_day_id)
    if drive_session := db.session.get(DriveSession, (hunt_day_id, drive_session_id)):
        db.session.delete(drive_session)
        record_hunt_change(hunt_day)
