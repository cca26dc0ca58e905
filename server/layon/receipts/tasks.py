from datetime import timedelta

from sqlalchemy import delete

from layon.core.clock import get_current_time
from layon.core.database import commit_transaction, db
from layon.core.jobs import celery_app, schedule_task
from layon.receipts.models import WriteSequence

# Longer than ACCESS_TOKEN_LIFETIME, after which a late request is refused for its token.
WRITE_SEQUENCE_RETENTION = timedelta(hours=1)


@celery_app.task
def delete_expired_write_sequences() -> None:
    db.session.execute(
        delete(WriteSequence).where(WriteSequence.updated_at <= get_current_time() - WRITE_SEQUENCE_RETENTION)
    )
    commit_transaction()


schedule_task(delete_expired_write_sequences, timedelta(hours=1))
