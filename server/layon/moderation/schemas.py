from uuid import uuid4

from marshmallow import fields, validate

from layon.accounts.schemas import UserSummarySchema
from layon.core.schemas import BaseSchema, Text, Timestamp
from layon.moderation.models import MAX_FLAG_NOTE_LENGTH, FlagReason, FlagSubjectType
from layon.observations.models import ObservationStatus
from layon.observations.schemas import ObservationSchema


class FlagSubjectSchema(BaseSchema):
    subject_type = fields.Enum(FlagSubjectType, by_value=True, required=True)
    subject_id = fields.UUID(required=True)


class FlagCreationSchema(FlagSubjectSchema):
    flag_id = fields.UUID(data_key="id", load_default=uuid4)
    reason = fields.Enum(FlagReason, by_value=True, load_default=FlagReason.OTHER)
    note = Text(max_length=MAX_FLAG_NOTE_LENGTH, load_default="")


class FlagReviewSchema(FlagSubjectSchema):
    is_upheld = fields.Boolean(required=True)


class FlaggedSubjectSchema(BaseSchema):
    """A subject with its open flags. For a flagged user, author is that user."""

    subject_type = fields.String(validate=validate.OneOf(list(map(str, FlagSubjectType))), required=True)
    subject_id = fields.UUID(required=True)
    author = fields.Nested(UserSummarySchema, required=True)
    text = fields.String(required=True)
    media_keys = fields.List(fields.UUID(), required=True)
    is_hidden = fields.Boolean(required=True)
    flag_count = fields.Integer(required=True)
    first_flagged_at = Timestamp(required=True)
    reasons = fields.List(fields.Enum(FlagReason, by_value=True), required=True)
    notes = fields.List(fields.String(), required=True)


class ObservationReviewSchema(BaseSchema):
    status = fields.Enum(ObservationStatus, by_value=True, required=True)


class ObservationQueueQuerySchema(BaseSchema):
    status = fields.Enum(ObservationStatus, by_value=True, load_default=ObservationStatus.SUBMITTED)


class ObservationWithUserSchema(ObservationSchema):
    user = fields.Nested(UserSummarySchema, required=True)
