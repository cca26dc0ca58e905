from marshmallow import fields, validate

from layon.accounts.schemas import UserSummarySchema
from layon.alerts.schemas import EmergencyAlertSchema
from layon.core.schemas import BaseSchema, Latitude, Longitude, Text, Timestamp
from layon.live.fix_schema import FixList, PositionFixSchema
from layon.live.models import (
    MAX_ANIMAL_COUNT,
    MAX_GUEST_NAME_LENGTH,
    MAX_MESSAGE_LENGTH,
    MAX_NOTE_LENGTH,
    MAX_SPECIES_NAME_LENGTH,
    MAX_TAG_NUMBER_LENGTH,
    MAX_WEIGHT_KG,
    AnimalSex,
    ReportKind,
    SearchOutcome,
)
from layon.live.species import Species

MAX_BATCH_FIX_COUNT = 500
MAX_REVISION = 2**31 - 1


class HuntRoomSchema(BaseSchema):
    hunt_day_id = fields.UUID(required=True)


class HuntRevisionSchema(HuntRoomSchema):
    revision = fields.Integer(required=True)


class ParticipantPositionSchema(PositionFixSchema):
    user_id = fields.UUID(required=True)


class PositionBatchSchema(BaseSchema):
    fixes = FixList(required=True, validate=validate.Length(max=MAX_BATCH_FIX_COUNT))


class PositionEventSchema(HuntRoomSchema, PositionBatchSchema):
    """The `position` event from a phone."""


class PositionReceiptSchema(BaseSchema):
    """Acknowledges a stored batch, on the route and on the socket."""

    revision = fields.Integer(required=True)
    alerts = fields.List(
        fields.Nested(EmergencyAlertSchema),
        required=True,
        metadata={"description": "The hunt's open alerts that the caller has neither sent nor acknowledged"},
    )


class PositionBroadcastSchema(HuntRevisionSchema):
    """The `position` event to a room. It is most of a phone's traffic, and arrays halve the size of a position."""

    positions = fields.Dict(
        keys=fields.String(),
        values=fields.List(fields.Float()),
        required=True,
        metadata={"description": "[lat, lon, accuracyM, recordedAt in milliseconds since the epoch] by user id"},
    )


class LiveMessageCreationSchema(HuntRoomSchema):
    id = fields.UUID(required=True)
    text = Text(min_length=1, max_length=MAX_MESSAGE_LENGTH, required=True)
    created_at = Timestamp()


class LiveMessageSchema(HuntRevisionSchema):
    id = fields.UUID(required=True)
    author_id = fields.UUID(required=True)
    author = fields.Nested(UserSummarySchema, required=True)
    text = fields.String(required=True)
    created_at = Timestamp(required=True)


class AnimalReportDetailsSchema(BaseSchema):
    kind = fields.Enum(ReportKind, by_value=True, required=True)
    species = fields.Enum(Species, by_value=True, required=True)
    species_name = Text(max_length=MAX_SPECIES_NAME_LENGTH, allow_none=True)
    count = fields.Integer(required=True, strict=True, validate=validate.Range(1, MAX_ANIMAL_COUNT))
    lat = Latitude(required=True)
    lon = Longitude(required=True)
    note = Text(max_length=MAX_NOTE_LENGTH, allow_none=True)
    hunter_id = fields.UUID(allow_none=True, metadata={"description": "Defaults to the report's author"})
    guest_name = Text(
        max_length=MAX_GUEST_NAME_LENGTH,
        allow_none=True,
        metadata={"description": "Replaces hunterId for a hunter without an account"},
    )
    sex = fields.Enum(AnimalSex, by_value=True, allow_none=True)
    weight_kg = fields.Float(allow_none=True, validate=validate.Range(0, MAX_WEIGHT_KG, min_inclusive=False))
    tag_number = Text(max_length=MAX_TAG_NUMBER_LENGTH, allow_none=True)


class AnimalReportCreationSchema(HuntRoomSchema, AnimalReportDetailsSchema):
    id = fields.UUID(required=True)
    created_at = Timestamp()


class AnimalReportCorrectionSchema(AnimalReportDetailsSchema):
    write_id = fields.UUID(required=True)


class SearchOutcomeUpdateSchema(BaseSchema):
    write_id = fields.UUID(required=True)
    search_outcome = fields.Enum(SearchOutcome, by_value=True, required=True, allow_none=True)


class AnimalReportSchema(AnimalReportCreationSchema, HuntRevisionSchema):
    user_id = fields.UUID(required=True)
    user = fields.Nested(UserSummarySchema, required=True)
    hunter = fields.Nested(UserSummarySchema, required=True, allow_none=True)
    search_outcome = fields.Enum(SearchOutcome, by_value=True, required=True, allow_none=True)
    is_deleted = fields.Boolean(required=True)
    creation_revision = fields.Integer(required=True)
    created_at = Timestamp(required=True)


class HuntHistoryQuerySchema(BaseSchema):
    after_revision = fields.Integer(load_default=0, validate=validate.Range(0, MAX_REVISION))


class HuntHistorySchema(BaseSchema):
    revision = fields.Integer(required=True, metadata={"description": "The afterRevision of the next request"})
    has_more = fields.Boolean(required=True)
    earlier_message_count = fields.Integer(
        required=True,
        metadata={"description": "The messages up to afterRevision. It falls when an account is deleted."},
    )
    messages = fields.List(fields.Nested(LiveMessageSchema), required=True)
    reports = fields.List(fields.Nested(AnimalReportSchema), required=True)
    positions = fields.List(fields.Nested(ParticipantPositionSchema), required=True)
