from marshmallow import fields

from layon.accounts.schemas import UserSummarySchema
from layon.core.schemas import BaseSchema, Timestamp
from layon.live.fix_schema import PositionFixSchema


class EmergencyAlertCreationSchema(BaseSchema):
    id = fields.UUID(required=True)
    hunt_day_id = fields.UUID(required=True)
    position = fields.Nested(PositionFixSchema, allow_none=True)
    created_at = Timestamp()
    resolved_at = Timestamp(allow_none=True, metadata={"description": "Set if resolved before it left the phone"})


class AlertResolutionSchema(BaseSchema):
    resolved_at = Timestamp()


class EmergencyAlertSchema(BaseSchema):
    id = fields.UUID(required=True)
    hunt_day_id = fields.UUID(required=True)
    sender = fields.Nested(UserSummarySchema, required=True)
    position = fields.Nested(PositionFixSchema, required=True, allow_none=True)
    acknowledged_user_ids = fields.List(fields.UUID(), required=True)
    revision = fields.Integer(required=True)
    created_at = Timestamp(required=True)
    resolved_at = Timestamp(required=True, allow_none=True)
