from datetime import timedelta

from sqlalchemy import update

from layon.alerts.models import EmergencyAlert
from layon.core.clock import get_current_time
from layon.core.database import commit_transaction, db
from layon.core.jobs import celery_app, schedule_task
from layon.live.tasks import POSITION_RETENTION


@celery_app.task
def clear_expired_alert_positions() -> None:
    db.session.execute(
        update(EmergencyAlert)
        .where(EmergencyAlert.created_at <= get_current_time() - POSITION_RETENTION, EmergencyAlert.lat.is_not(None))
        .values(lat=None, lon=None, accuracy_m=None, recorded_at=None)
    )
    commit_transaction()


schedule_task(clear_expired_alert_positions, timedelta(hours=1))
