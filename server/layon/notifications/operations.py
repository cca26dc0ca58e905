from collections.abc import Collection, Iterable
from uuid import UUID

from sqlalchemy import Uuid, literal_column

from layon.accounts.models import User
from layon.core.clock import get_current_time
from layon.core.database import get_connection, run_after_commit
from layon.core.gateways import RecipientId, get_gateways
from layon.core.inserts import build_insert_for_users
from layon.core.jobs import enqueue_task
from layon.core.settings import get_settings
from layon.notifications.mail_content import MAIL_TEXTS
from layon.notifications.models import Notification, NotificationKind
from layon.notifications.schemas import PushPayloadSchema
from layon.notifications.tasks import send_pending_mail
from layon.notifications.topics import PushTopic, get_notification_topics

# A random id whose first 8 digits are the Unix time, so that the rows of one insert share an index page.
TIME_ORDERED_ID = literal_column(
    "overlay(gen_random_uuid()::text PLACING to_hex(extract(epoch FROM now())::bigint) FROM 1)::uuid", Uuid
)
NOTIFICATION_INSERT = build_insert_for_users(Notification, id=TIME_ORDERED_ID)

push_payload_schema = PushPayloadSchema()


def create_notifications(
    actor: User, user_ids: Iterable[UUID], kind: NotificationKind, subject_id: UUID, subject_name: str
) -> None:
    """Store an inbox entry for each of user_ids except actor. Its push, and its mail if any, follow the commit."""
    recipient_ids = set(user_ids) - {actor.id}
    if not recipient_ids:
        return

    is_mailed = kind in MAIL_TEXTS and get_settings().mail is not None
    values = {
        "user_ids": list(recipient_ids),
        "actor_id": actor.id,
        "kind": kind,
        "subject_id": subject_id,
        "subject_name": subject_name,
        "created_at": get_current_time(),
        "is_mail_pending": is_mailed,
    }
    get_connection().execute(NOTIFICATION_INSERT, values)
    push_after_commit(recipient_ids, kind, subject_id, get_notification_topics(kind))
    if is_mailed:
        enqueue_task(send_pending_mail)


def request_pull(user_ids: Iterable[RecipientId], *topics: PushTopic) -> None:
    """Make the open apps of user_ids pull topics (by default, everything) after the commit, with no inbox entry."""
    push_after_commit(set(user_ids), kind=None, subject_id=None, topics=topics)


def push_after_commit(
    user_ids: Collection[RecipientId],
    kind: NotificationKind | None,
    subject_id: UUID | None,
    topics: Collection[PushTopic],
) -> None:
    if user_ids:
        payload = push_payload_schema.dump({"kind": kind, "subject_id": subject_id, "topics": topics})
        run_after_commit(lambda: get_gateways().push.notify(user_ids, payload))
