from collections.abc import Sequence
from dataclasses import dataclass
from datetime import timedelta
from operator import itemgetter
from uuid import UUID

from sqlalchemy import DateTime, Double, Executable, Uuid, and_, bindparam, exists, func, select, true
from sqlalchemy.dialects.postgresql import ARRAY, insert
from sqlalchemy.orm import aliased

from layon.alerts.models import EmergencyAlert
from layon.alerts.queries import is_awaiting_acknowledgement, list_unacknowledged_alerts
from layon.authorization.hunts import is_hunt_participant, select_participant_ids
from layon.core.clock import get_current_time
from layon.core.database import db, run_after_commit
from layon.core.errors import ConflictError
from layon.hunts.models import MAX_LIVE_DURATION, HuntDay, HuntState
from layon.hunts.queries import HuntDayNotFoundError
from layon.live.models import PositionFix
from layon.live.position_broadcasts import Fix, queue_position_broadcast

MAX_CLOCK_SKEW = timedelta(minutes=1)


@dataclass(frozen=True)
class PositionReceipt:
    """The response to a batch, which is all that a phone in the background receives."""

    revision: int
    alerts: Sequence[EmergencyAlert]


def build_guarded_insert() -> Executable:
    """Build the one statement that checks the participant, state and deadline, stores a batch and reads the hunt."""
    user_id = bindparam("participant_id", type_=Uuid[UUID]())
    is_sharing = and_(HuntDay.state == HuntState.LIVE, HuntDay.live_started_at > bindparam("min_started_at"))
    hunt = (
        select(HuntDay.id, HuntDay.state, HuntDay.live_started_at, HuntDay.revision, is_sharing.label("is_sharing"))
        .where(HuntDay.id == bindparam("hunt_id"), is_hunt_participant(user_id))
        # FOR SHARE waits for a concurrent "End hunt", then reads the state that it wrote.
        .with_for_update(read=True, of=HuntDay)
        .cte("hunt")
    )
    fixes = (
        func.unnest(
            bindparam("recorded_at_values", type_=ARRAY(DateTime(timezone=True))),
            bindparam("lat_values", type_=ARRAY(Double)),
            bindparam("lon_values", type_=ARRAY(Double)),
            bindparam("accuracy_m_values", type_=ARRAY(Double)),
        )
        .table_valued("recorded_at", "lat", "lon", "accuracy_m")
        .render_derived("fixes")
    )
    accepted_fixes = (
        select(hunt.c.id, user_id, *fixes.c)
        .join_from(hunt, fixes, fixes.c.recorded_at >= hunt.c.live_started_at)
        .where(hunt.c.is_sharing)
    )
    insertion = (
        insert(PositionFix)
        .from_select(["hunt_day_id", "user_id", *fixes.c.keys()], accepted_fixes)
        .on_conflict_do_nothing()
    )
    has_alert = exists().where(EmergencyAlert.hunt_day_id == hunt.c.id, is_awaiting_acknowledgement(user_id))
    return select(hunt, has_alert.label("has_alert")).add_cte(insertion.cte("insertion"))


# Built once, because building it costs more CPU than running it.
GUARDED_INSERT = build_guarded_insert()


def record_positions(user_id: UUID, hunt_day_id: UUID, fixes: list[Fix]) -> PositionReceipt:
    """Store each of fixes once and broadcast the newest. Fixes dated before the start or in the future are ignored."""
    current_time = get_current_time()
    past_fixes = [fix for fix in fixes if fix["recorded_at"] <= current_time + MAX_CLOCK_SKEW]
    parameters = {
        "participant_id": user_id,
        "hunt_id": hunt_day_id,
        "min_started_at": current_time - MAX_LIVE_DURATION,
        "recorded_at_values": [fix["recorded_at"] for fix in past_fixes],
        "lat_values": [fix["lat"] for fix in past_fixes],
        "lon_values": [fix["lon"] for fix in past_fixes],
        "accuracy_m_values": [fix["accuracy_m"] for fix in past_fixes],
    }
    hunt = db.session.connection().execute(GUARDED_INSERT, parameters).one_or_none()
    if hunt is None:
        raise HuntDayNotFoundError(hunt_day_id)
    if hunt.state is HuntState.SCHEDULED:
        raise ConflictError("hunt_not_started", f"hunt_day_id={hunt_day_id} has state={hunt.state}")
    if not hunt.is_sharing:
        raise ConflictError(
            "position_sharing_ended",
            f"hunt_day_id={hunt_day_id} has state={hunt.state} and live_started_at={hunt.live_started_at}",
        )

    newest_fix = max(past_fixes, key=itemgetter("recorded_at"), default=None)
    if newest_fix is not None and newest_fix["recorded_at"] >= hunt.live_started_at:
        run_after_commit(lambda: queue_position_broadcast(hunt_day_id, hunt.revision, user_id, newest_fix))
    return PositionReceipt(hunt.revision, list_unacknowledged_alerts(user_id, hunt_day_id) if hunt.has_alert else [])


def get_last_positions(hunt_day: HuntDay) -> Sequence[PositionFix]:
    """Return each participant's newest fix, or nothing unless hunt_day is live."""
    if hunt_day.state is not HuntState.LIVE:
        return []
    participants = select_participant_ids(hunt_day.id).subquery()
    newest_fix = aliased(
        PositionFix,
        select(PositionFix)
        .where(PositionFix.hunt_day_id == hunt_day.id, PositionFix.user_id == participants.c.user_id)
        .order_by(PositionFix.recorded_at.desc())
        .limit(1)
        .lateral(),
    )
    return db.session.scalars(select(newest_fix).join_from(participants, newest_fix, true())).all()
