from collections.abc import Callable
from datetime import timedelta
from uuid import UUID

from sqlalchemy import select

from layon.core.database import commit_transaction, db
from layon.core.inserts import insert_if_absent
from layon.core.jobs import celery_app, enqueue_task, schedule_task
from layon.deferred_jobs.models import DeferredJob, JobKind

JobHandler = Callable[[UUID], None]

handlers_by_kind: dict[JobKind, JobHandler] = {}


def register_job(kind: JobKind) -> Callable[[JobHandler], JobHandler]:
    """Call the decorated operation with the subject_id of each job of kind. It must not commit."""

    def register_handler(handler: JobHandler) -> JobHandler:
        handlers_by_kind[kind] = handler
        return handler

    return register_handler


def defer_job(kind: JobKind, subject_id: UUID) -> None:
    """Store a job in the current transaction, and queue it after the commit."""
    insert_if_absent(DeferredJob, kind=kind, subject_id=subject_id)
    enqueue_task(run_job, kind, subject_id)


@celery_app.task
def run_job(kind: str, subject_id: UUID) -> None:
    """Run and delete the job in one transaction, unless it is done or another worker holds it."""
    if job := db.session.get(DeferredJob, (JobKind(kind), subject_id), with_for_update={"skip_locked": True}):
        handlers_by_kind[job.kind](subject_id)
        db.session.delete(job)
        commit_transaction()


@celery_app.task
def requeue_jobs() -> None:
    """Queue again the jobs that failed, or whose message was lost."""
    for job in db.session.scalars(select(DeferredJob)):
        enqueue_task(run_job, job.kind, job.subject_id)
    commit_transaction()


schedule_task(requeue_jobs, timedelta(minutes=1))
