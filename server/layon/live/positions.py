from collections.abc import Sequence
from dataclasses import dataclass
from datetime import timedelta
from operator import itemgetter
from uuid import UUID

from layon.alerts.models import EmergencyAlert
from layon.alerts.queries import list_unacknowledged_alerts
from layon.core.clock import get_current_time
from layon.core.errors import ConflictError
from layon.hunts.models import HuntState
from layon.hunts.queries import HuntDayNotFoundError
from layon.live.fix_storage import commit_fix_batch
from layon.live.position_broadcasts import Fix, broadcast_fix

MAX_CLOCK_SKEW = timedelta(minutes=1)


@dataclass(frozen=True)
class PositionReceipt:
    """The response to a batch, which is all that a phone in the background receives."""

    revision: int
    alerts: Sequence[EmergencyAlert]


def record_positions(user_id: UUID, hunt_day_id: UUID, fixes: list[Fix]) -> PositionReceipt:
    """Commit each of fixes once and broadcast the newest. Fixes from before the start or the future are ignored."""
    current_time = get_current_time()
    past_fixes = [fix for fix in fixes if fix["recorded_at"] <= current_time + MAX_CLOCK_SKEW]
    hunt = commit_fix_batch({"user_id": user_id, "hunt_day_id": hunt_day_id, "fixes": past_fixes})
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
        broadcast_fix(hunt_day_id, hunt.revision, user_id, newest_fix)
    return PositionReceipt(hunt.revision, list_unacknowledged_alerts(user_id, hunt_day_id) if hunt.has_alert else [])
