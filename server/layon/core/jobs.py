from datetime import timedelta
from typing import Any

import gevent
from celery import Celery, Task
from flask import Flask, has_request_context

from layon.core.database import run_after_commit
from layon.core.settings import REDIS_TIMEOUT_OPTIONS


class AppContextTask(Task):  # type: ignore[misc]  # Celery has no annotations.
    def __call__(self, *args: Any, **kwargs: Any) -> Any:
        with self.app.flask_app.app_context():
            return self.run(*args, **kwargs)


celery_app = Celery("layon", task_cls=AppContextTask)


def configure_celery(app: Flask, redis_url: str | None) -> None:
    celery_app.flask_app = app
    celery_app.conf.update(
        broker_url=redis_url or "memory://",
        # A request gives up at once, whereas the worker and beat reconnect for as long as an outage lasts.
        broker_transport_options={**REDIS_TIMEOUT_OPTIONS, "max_retries": 0},
        broker_connection_max_retries=None,
        task_always_eager=redis_url is None,
        task_ignore_result=True,
        task_publish_retry=False,
    )


def enqueue_task(task: Task, *args: object) -> None:
    """Queue task after the commit. It is lost while Redis is down, so a periodic task or a pull must cover it."""
    run_after_commit(lambda: publish_task(task, *args))


def publish_task(task: Task, *args: object) -> None:
    if has_request_context() and not celery_app.conf.task_always_eager:
        # The response does not wait for Redis.
        gevent.spawn(task.delay, *args)
    else:
        task.delay(*args)


def schedule_task(task: Task, interval: timedelta) -> None:
    """Make Celery beat run the idempotent task once per interval."""
    celery_app.conf.beat_schedule[task.name] = {"task": task.name, "schedule": interval}
