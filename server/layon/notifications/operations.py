from collections.abc import Collection, Iterable
from uuid import UUID

from layon.accounts.models import User
from layon.core.clock import get_current_time
from layon.core.database import db, run_after_commit
from layon.core.gateways import get_gateways
from layon.notifications.models import Notification, NotificationKind
from layon.notifications.schemas import PushPayloadSchema

push_payload_schema = PushPayloadSchema()


def create_notifications(
    actor: User, user_ids: Iterable[UUID], kind: NotificationKind, subject_id: UUID, subject_name: str
) -> None:
    """Store an inbox entry for each of user_ids except actor, and push it after the commit."""
    recipient_ids = set(user_ids) - {actor.id}
    created_at = get_current_time()
    db.session.add_all(
        Notification(
            user_id=recipient_id,
            actor_id=actor.id,
            kind=kind,
            subject_id=subject_id,
            subject_name=subject_name,
            created_at=created_at,
        )
        for recipient_id in recipient_ids
    )
    push_after_commit(recipient_ids, kind, subject_id)


def request_pull(user_ids: Iterable[UUID]) -> None:
    """Make the open apps of user_ids pull after the commit, with no inbox entry."""
    push_after_commit(set(user_ids), kind=None, subject_id=None)


def push_after_commit(user_ids: Collection[UUID], kind: NotificationKind | None, subject_id: UUID | None) -> None:
    if user_ids:
        payload = push_payload_schema.dump({"kind": kind, "subject_id": subject_id})
        run_after_commit(lambda: get_gateways().push.notify(user_ids, payload))
