from datetime import timedelta

from layon.core.database import commit_transaction
from layon.core.jobs import celery_app, schedule_task
from layon.media import operations


@celery_app.task
def delete_unattached_media() -> None:
    operations.delete_unattached_media()
    commit_transaction()


schedule_task(delete_unattached_media, timedelta(days=1))
