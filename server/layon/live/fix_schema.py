from marshmallow import fields, validate

from layon.core.schemas import BaseSchema, Latitude, Longitude, Timestamp


class PositionFixSchema(BaseSchema):
    lat = Latitude(required=True)
    lon = Longitude(required=True)
    accuracy_m = fields.Float(required=True, validate=validate.Range(min=0))
    recorded_at = Timestamp(required=True)
