from layon.core.jobs import celery_app
from layon.core.sockets import start_worker_loop


def start_periodic_tasks() -> None:
    """Replace Celery beat, which needs Redis: run each scheduled task now, then at its interval, in this process."""
    for entry in celery_app.conf.beat_schedule.values():
        task = celery_app.tasks[entry["task"]]
        task()
        start_worker_loop(task, entry["schedule"].total_seconds())
