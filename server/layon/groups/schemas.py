from marshmallow import fields

from layon.accounts.schemas import UserSummarySchema
from layon.core.schemas import BaseSchema, Text, Timestamp
from layon.groups.models import (
    MAX_GROUP_DESCRIPTION_LENGTH,
    MAX_GROUP_NAME_LENGTH,
    MIN_GROUP_NAME_LENGTH,
    GroupRole,
    MembershipStatus,
)


class GroupUpdateSchema(BaseSchema):
    name = Text(min_length=MIN_GROUP_NAME_LENGTH, max_length=MAX_GROUP_NAME_LENGTH)
    description = Text(max_length=MAX_GROUP_DESCRIPTION_LENGTH, allow_none=True)
    requires_approval = fields.Boolean()


class GroupCreationSchema(GroupUpdateSchema):
    id = fields.UUID(required=True)
    name = Text(min_length=MIN_GROUP_NAME_LENGTH, max_length=MAX_GROUP_NAME_LENGTH, required=True)


class GroupSearchSchema(BaseSchema):
    query = Text(max_length=MAX_GROUP_NAME_LENGTH, load_default="")


class GroupSchema(BaseSchema):
    """A group as the caller sees it. role and status are the caller's, and null for a non-member."""

    id = fields.UUID(required=True)
    name = fields.String(required=True)
    description = fields.String(required=True, allow_none=True)
    requires_approval = fields.Boolean(required=True)
    owner_id = fields.UUID(required=True, allow_none=True, metadata={"description": "Null unless an active member."})
    created_at = Timestamp(required=True)
    member_count = fields.Integer(required=True)
    member_revision = fields.Integer(required=True)
    territory_share_count = fields.Integer(required=True, metadata={"description": "0 unless an active member."})
    role = fields.Enum(GroupRole, by_value=True, required=True, allow_none=True)
    status = fields.Enum(MembershipStatus, by_value=True, required=True, allow_none=True)


class GroupMemberSchema(BaseSchema):
    group_id = fields.UUID(required=True)
    user_id = fields.UUID(required=True)
    user = fields.Nested(UserSummarySchema, required=True)
    role = fields.Enum(GroupRole, by_value=True, required=True)
    status = fields.Enum(MembershipStatus, by_value=True, required=True)


class GroupDetailSchema(GroupSchema):
    members = fields.List(fields.Nested(GroupMemberSchema), required=True, allow_none=True)


class GroupDetailQuerySchema(BaseSchema):
    known_revision = fields.Integer(metadata={"description": "If it equals memberRevision, members is null."})


class GroupJoinSchema(BaseSchema):
    id = fields.UUID(metadata={"description": "Identifies this attempt, so that its replay cannot undo a removal."})


class GroupMemberUpdateSchema(BaseSchema):
    role = fields.Enum(GroupRole, by_value=True, required=True)
