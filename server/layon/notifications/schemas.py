from marshmallow import fields, validate

from layon.accounts.schemas import UserSummarySchema
from layon.core.schemas import BaseSchema, Timestamp
from layon.notifications.models import INBOX_SIZE, NotificationKind
from layon.notifications.topics import PushTopic


class NotificationSchema(BaseSchema):
    id = fields.UUID(required=True)
    kind = fields.Enum(NotificationKind, by_value=True, required=True)
    # Null once the actor has deleted their account.
    actor = fields.Nested(UserSummarySchema, required=True, allow_none=True)
    subject_id = fields.UUID(required=True)
    subject_name = fields.String(required=True)
    is_read = fields.Boolean(required=True)
    created_at = Timestamp(required=True)


class ReadNotificationsSchema(BaseSchema):
    notification_ids = fields.List(fields.UUID(), required=True, validate=validate.Length(max=INBOX_SIZE))


class PushPayloadSchema(BaseSchema):
    """The `push` socket event, on which the app pulls. kind and subjectId are null without an inbox entry."""

    kind = fields.Enum(NotificationKind, by_value=True, required=True, allow_none=True)
    subject_id = fields.UUID(required=True, allow_none=True)
    topics = fields.List(
        fields.Enum(PushTopic, by_value=True),
        required=True,
        metadata={"description": "What may have changed. Empty if anything may have."},
    )
