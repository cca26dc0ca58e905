from unittest.mock import patch

from layon.deferred_jobs.tasks import run_job


def disconnect_broker():
    """Return a context in which deferred jobs are stored but cannot be queued."""
    return patch.object(run_job, "delay", side_effect=ConnectionError)
