from unittest.mock import Mock

import gevent

from layon.core.jobs import celery_app
from layon.deferred_jobs.models import DeferredJob, JobKind
from layon.deferred_jobs.tasks import handlers_by_kind, requeue_jobs, run_job
from layon.notifications.models import Notification
from layon.posts.models import Like
from tests.factories.groups import GroupMemberFactory
from tests.factories.posts import LikeFactory
from tests.factories.territories import TerritoryFactory
from tests.support.authentication import create_auth_headers
from tests.support.broker import disconnect_broker
from tests.support.concurrency import run_concurrently
from tests.support.database import count_rows


def delete_liked_post(client):
    post = LikeFactory().post
    return client.delete(f"/posts/{post.id}", headers=create_auth_headers(post.author))


def test_completed_job_is_deleted(client):
    delete_liked_post(client)

    assert (count_rows(Like), count_rows(DeferredJob)) == (0, 0)


def test_write_succeeds_while_broker_is_down(client):
    with disconnect_broker():
        assert delete_liked_post(client).status_code == 204


def test_response_does_not_wait_for_broker(client, monkeypatch):
    monkeypatch.setitem(celery_app.conf, "task_always_eager", False)
    monkeypatch.setattr(run_job, "delay", Mock())

    delete_liked_post(client)
    call_count_at_response = run_job.delay.call_count
    gevent.idle()

    assert (call_count_at_response, run_job.delay.call_count) == (0, 1)


def test_requeue_runs_job_whose_message_was_lost(client):
    with disconnect_broker():
        delete_liked_post(client)
    assert count_rows(Like) == 1

    requeue_jobs()

    assert count_rows(Like) == 0


def test_failed_job_is_kept(client, monkeypatch):
    monkeypatch.setitem(handlers_by_kind, JobKind.PURGE_POST, Mock(side_effect=RuntimeError))

    delete_liked_post(client)

    assert count_rows(DeferredJob) == 1


def test_concurrent_workers_run_job_once(client):
    group = GroupMemberFactory().group
    path = f"/territories/{TerritoryFactory(owner=group.owner).id}/shares"
    with disconnect_broker():
        client.post(path, json={"groupId": group.id, "role": "viewer"}, headers=create_auth_headers(group.owner))

    run_concurrently(requeue_jobs, requeue_jobs)

    assert count_rows(Notification) == 1
