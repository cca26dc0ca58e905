from collections.abc import Sequence
from http import HTTPStatus
from uuid import UUID

from layon.accounts.authentication import get_current_user
from layon.core.blueprint import Blueprint
from layon.core.database import commit_transaction
from layon.notifications import inbox, schemas
from layon.notifications.models import Notification

blueprint = Blueprint("notifications", __name__, template_folder="templates")


@blueprint.get("/notifications")
@blueprint.response(HTTPStatus.OK, schemas.NotificationSchema(many=True))
def get_notifications() -> Sequence[Notification]:
    """List the caller's 100 latest notifications, newest first."""
    return inbox.query_notifications(get_current_user().id).scalars().all()


@blueprint.post("/notifications/read")
@blueprint.arguments(schemas.ReadNotificationsSchema, as_kwargs=True)
@blueprint.response(HTTPStatus.NO_CONTENT)
def mark_notifications_read(notification_ids: list[UUID]) -> None:
    inbox.mark_notifications_read(get_current_user(), notification_ids)
    commit_transaction()
