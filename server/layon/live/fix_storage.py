"""The statement that stores fixes. It commits by itself, outside the request's session."""

from collections.abc import Sequence
from functools import cache
from typing import Any, TypedDict
from uuid import UUID

import orjson
from sqlalchemy import (
    JSON,
    Connection,
    Engine,
    Executable,
    Integer,
    Row,
    Text,
    Uuid,
    and_,
    bindparam,
    column,
    exists,
    func,
    select,
    true,
)
from sqlalchemy.dialects.postgresql import insert

from layon.alerts.models import EmergencyAlert
from layon.alerts.queries import is_awaiting_acknowledgement
from layon.authorization.hunts import is_hunt_participant
from layon.core.clock import get_current_time
from layon.core.database import db
from layon.hunts.models import MAX_LIVE_DURATION, HuntDay, HuntState
from layon.live.group_commit import GroupCommitter
from layon.live.models import PositionFix
from layon.live.position_broadcasts import Fix

FIX_COLUMN_NAMES = ["recorded_at", "lat", "lon", "accuracy_m"]
GROUP_COMMIT_WINDOW_S = 0.02


class FixBatch(TypedDict):
    user_id: UUID
    hunt_day_id: UUID
    fixes: list[Fix]


def build_guarded_insert(*, skip_locked: bool) -> Executable:
    """Build the statement that checks each batch's participant, state and deadline, stores it and reads its hunt."""
    # One JSON parameter, because psycopg encodes arrays element by element in Python.
    batches = (
        func.json_to_recordset(bindparam("batches_json", type_=Text).cast(JSON))
        .table_valued(
            column("batch_index", Integer), column("user_id", Uuid), column("hunt_day_id", Uuid), column("fixes", JSON)
        )
        .render_derived("batches", with_types=True)
    )
    is_sharing = and_(HuntDay.state == HuntState.LIVE, HuntDay.live_started_at > bindparam("min_started_at"))
    hunt = (
        select(HuntDay.state, HuntDay.live_started_at, HuntDay.revision, is_sharing.label("is_sharing"))
        .where(HuntDay.id == batches.c.hunt_day_id, is_hunt_participant(batches.c.user_id))
        # FOR SHARE waits for a concurrent "End hunt", then reads the state that it wrote.
        .with_for_update(read=True, of=HuntDay, skip_locked=skip_locked)
        .lateral("hunt")
    )
    checked = select(batches, hunt).join_from(batches, hunt, true()).cte("checked_batches")
    fixes = (
        func.json_to_recordset(checked.c.fixes)
        .table_valued(*(column(name, PositionFix.__table__.c[name].type) for name in FIX_COLUMN_NAMES))
        .render_derived("fix", with_types=True)
    )
    accepted_fixes = (
        select(checked.c.hunt_day_id, checked.c.user_id, *fixes.c)
        .join_from(checked, fixes, fixes.c.recorded_at >= checked.c.live_started_at)
        .where(checked.c.is_sharing)
    )
    insertion = (
        insert(PositionFix)
        .from_select(["hunt_day_id", "user_id", *FIX_COLUMN_NAMES], accepted_fixes)
        .on_conflict_do_nothing()
    )
    has_alert = exists().where(
        EmergencyAlert.hunt_day_id == checked.c.hunt_day_id, is_awaiting_acknowledgement(checked.c.user_id)
    )
    hunt_columns = [checked.c[hunt_column.name] for hunt_column in hunt.c]
    return select(checked.c.batch_index, *hunt_columns, has_alert.label("has_alert")).add_cte(
        insertion.cte("insertion")
    )


# Built once, because building them costs more CPU than running them.
WAITING_INSERT = build_guarded_insert(skip_locked=False)
SKIP_LOCKED_INSERT = build_guarded_insert(skip_locked=True)


def open_connection(engine: Engine) -> Connection:
    # Autocommit saves the round trips of BEGIN and COMMIT. A statement has committed when execute returns.
    return engine.connect().execution_options(isolation_level="AUTOCOMMIT")


# Never returned to the pool, so that current fixes do not queue behind a burst of handshakes and backlogs.
get_group_connection = cache(open_connection)


def execute_insert(connection: Connection, statement: Executable, batches: Sequence[FixBatch]) -> dict[int, Row[Any]]:
    """Return each batch's hunt by the batch's index. A batch that is not a participant's has none."""
    indexed_batches = [{"batch_index": index, **batch} for index, batch in enumerate(batches)]
    parameters = {
        "batches_json": orjson.dumps(indexed_batches).decode(),
        "min_started_at": get_current_time() - MAX_LIVE_DURATION,
    }
    # After an error, leaving this block lets connection reconnect.
    with connection.begin():
        return {row.batch_index: row for row in connection.execute(statement, parameters)}


def commit_group(batches: Sequence[FixBatch]) -> dict[int, Row[Any]]:
    # Skips the locked hunts, so that one hunt's transaction does not delay the other hunts of a group.
    return execute_insert(get_group_connection(db.engine), SKIP_LOCKED_INSERT, batches)


group_committer = GroupCommitter(commit_group, GROUP_COMMIT_WINDOW_S)


def commit_fix_batch(batch: FixBatch) -> Row[Any] | None:
    """Commit batch if its hunt accepts fixes. Returns the hunt's columns, or None if the user is no participant."""
    # A statement costs much more CPU than a row, so batches of 0 or 1 fix share one. A backlog would delay them.
    if len(batch["fixes"]) <= 1 and (hunt := group_committer.submit_item(batch)):
        return hunt
    with open_connection(db.engine) as connection:
        return execute_insert(connection, WAITING_INSERT, [batch]).get(0)
