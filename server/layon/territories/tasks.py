from uuid import UUID

from layon.core.database import commit_transaction
from layon.core.jobs import celery_app
from layon.territories.access import announce_territory_change


@celery_app.task
def announce_feature_changes(actor_id: UUID, territory_id: UUID) -> None:
    """Push to a territory's users, who can be thousands. If the task is lost, their next pull finds the changes."""
    announce_territory_change(actor_id, territory_id)
    commit_transaction()
