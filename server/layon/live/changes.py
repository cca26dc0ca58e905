from layon.core.database import run_after_commit
from layon.core.sockets import socketio
from layon.hunts.models import HuntDay, HuntState


def record_hunt_change(hunt_day: HuntDay) -> int:
    """Increment and return hunt_day's revision, and notify its room after the commit. The caller holds the row lock."""
    hunt_day.revision += 1
    event_name = "hunt:ended" if hunt_day.state is HuntState.ENDED else "hunt:changed"
    payload = {"huntDayId": str(hunt_day.id), "revision": hunt_day.revision}
    run_after_commit(lambda: socketio.emit(event_name, payload, to=f"hunt:{hunt_day.id}"))
    return hunt_day.revision
