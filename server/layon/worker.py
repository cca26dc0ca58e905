"""Production entry point for the Celery worker and Celery beat."""

from layon.core.jobs import celery_app
from layon.wsgi import app as flask_app

__all__ = ["celery_app", "flask_app"]
