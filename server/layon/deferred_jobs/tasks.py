from collections.abc import Callable, Collection
from datetime import timedelta
from functools import cache
from uuid import UUID

from sqlalchemy import Executable, bindparam, select
from sqlalchemy.dialects.postgresql import insert

from layon.core.database import bind_id_array, commit_transaction, db, get_connection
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


@cache
def build_announcement_upsert() -> Executable:
    statement = insert(DeferredJob).values(recipient_ids=bind_id_array(bindparam("user_ids")))
    return statement.on_conflict_do_update(
        index_elements=[DeferredJob.kind, DeferredJob.subject_id],
        set_={"recipient_ids": DeferredJob.recipient_ids + statement.excluded.recipient_ids},
    )


def defer_announcement(kind: JobKind, subject_id: UUID, recipient_ids: Collection[UUID]) -> None:
    """Like defer_job. A pending job of the same kind and subject_id gains recipient_ids."""
    if recipient_ids:
        values = {"kind": kind, "subject_id": subject_id, "user_ids": list(recipient_ids)}
        get_connection().execute(build_announcement_upsert(), values)
        enqueue_task(run_job, kind, subject_id)


def get_job_recipient_ids(kind: JobKind, subject_id: UUID) -> set[UUID]:
    return set(db.session.get_one(DeferredJob, (kind, subject_id)).recipient_ids)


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
