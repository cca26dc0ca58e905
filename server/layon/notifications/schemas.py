from marshmallow import fields

from layon.core.schemas import BaseSchema
from layon.notifications.models import NotificationKind


class PushPayloadSchema(BaseSchema):
    """The `push` socket event, on which the app pulls. Both fields are null for a change with no inbox entry."""

    kind = fields.Enum(NotificationKind, by_value=True, required=True, allow_none=True)
    subject_id = fields.UUID(required=True, allow_none=True)
