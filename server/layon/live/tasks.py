from datetime import timedelta

from sqlalchemy import delete, exists, select

from layon.core.clock import get_current_time
from layon.core.database import commit_transaction, db
from layon.core.jobs import celery_app, schedule_task
from layon.hunts.models import MAX_LIVE_DURATION, HuntDay, HuntState
from layon.hunts.transitions import end_locked_hunt
from layon.live.models import PositionFix

POSITION_RETENTION = timedelta(days=30)


@celery_app.task
def end_overdue_hunts() -> None:
    """End each hunt that has been live for MAX_LIVE_DURATION, dating the end at that deadline."""
    statement = (
        select(HuntDay)
        .where(HuntDay.state == HuntState.LIVE, HuntDay.live_started_at <= get_current_time() - MAX_LIVE_DURATION)
        .with_for_update(of=HuntDay, skip_locked=True)
    )
    for hunt_day in db.session.scalars(statement).all():
        end_locked_hunt(hunt_day, get_current_time())
    commit_transaction()


@celery_app.task
def delete_expired_positions() -> None:
    statement = select(HuntDay.id).where(
        HuntDay.live_ended_at <= get_current_time() - POSITION_RETENTION,
        exists().where(PositionFix.hunt_day_id == HuntDay.id),
    )
    # One transaction per hunt, since a Sunday's hunts together hold millions of fixes.
    for hunt_day_id in db.session.scalars(statement).all():
        db.session.execute(delete(PositionFix).where(PositionFix.hunt_day_id == hunt_day_id))
        commit_transaction()


schedule_task(end_overdue_hunts, timedelta(minutes=1))
schedule_task(delete_expired_positions, timedelta(hours=1))
