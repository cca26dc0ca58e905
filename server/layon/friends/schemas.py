from marshmallow import fields

from layon.accounts.schemas import UserSummarySchema
from layon.core.schemas import BaseSchema, Timestamp
from layon.friends.models import FriendshipStatus


class FriendRequestSchema(BaseSchema):
    id = fields.UUID(required=True)
    addressee_id = fields.UUID(required=True)


class FriendshipSchema(FriendRequestSchema):
    requester_id = fields.UUID(required=True)
    requester = fields.Nested(UserSummarySchema, required=True)
    addressee = fields.Nested(UserSummarySchema, required=True)
    status = fields.Enum(FriendshipStatus, by_value=True, required=True)
    created_at = Timestamp(required=True)
