from marshmallow import fields, validate

from layon.core.schemas import BaseSchema, Latitude, Longitude, Text, Timestamp
from layon.observations.models import MAX_DESCRIPTION_LENGTH, ObservationCategory, ObservationStatus


class ObservationSchema(BaseSchema):
    id = fields.UUID(required=True)
    user_id = fields.UUID(required=True)
    category = fields.Enum(ObservationCategory, by_value=True, required=True)
    lat = fields.Float(required=True)
    lon = fields.Float(required=True)
    accuracy_m = fields.Float(required=True, allow_none=True)
    description = fields.String(required=True)
    media_key = fields.UUID(required=True, allow_none=True)
    status = fields.Enum(ObservationStatus, by_value=True, required=True)
    created_at = Timestamp(required=True)


class ObservationCreationSchema(BaseSchema):
    id = fields.UUID(required=True)
    category = fields.Enum(ObservationCategory, by_value=True, required=True)
    lat = Latitude(required=True)
    lon = Longitude(required=True)
    accuracy_m = fields.Float(validate=validate.Range(min=0), load_default=None)
    description = Text(max_length=MAX_DESCRIPTION_LENGTH, load_default="")
    media_key = fields.UUID(load_default=None)
    created_at = Timestamp(load_default=None)
