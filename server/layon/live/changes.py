from layon.core.database import run_after_commit
from layon.hunts.models import HuntDay, HuntState
from layon.live.rooms import broadcast_after_commit, build_revision_payload, evict_former_participants


def record_hunt_change(hunt_day: HuntDay) -> int:
    """Increment and return hunt_day's revision. The caller must hold its row lock.

    After the commit, former participants leave the hunt's room, and the other phones are told to pull.
    """
    hunt_day.revision += 1
    revision = hunt_day.revision
    event_name = "hunt:ended" if hunt_day.state is HuntState.ENDED else "hunt:changed"
    run_after_commit(lambda: evict_former_participants(hunt_day.id, revision))
    broadcast_after_commit(hunt_day.id, event_name, build_revision_payload(hunt_day.id, revision))
    return revision
