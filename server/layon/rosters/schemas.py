from marshmallow import fields, validate

from layon.accounts.schemas import UserSummarySchema
from layon.core.schemas import BaseSchema, Text, Timestamp
from layon.hunts.models import MAX_PARTICIPANT_COUNT
from layon.live.schemas import HuntRevisionSchema
from layon.rosters.models import (
    MAX_GUEST_NAME_LENGTH,
    MAX_HORN_CODE_LENGTH,
    MAX_INSTRUCTIONS_LENGTH,
    MAX_MEETING_POINT_LENGTH,
    Attendance,
    HuntRole,
)
from layon.territories.models import MAX_NAME_LENGTH, MAX_STAND_NUMBER


class RosterEntryUpdateSchema(BaseSchema):
    guest_name = Text(min_length=1, max_length=MAX_GUEST_NAME_LENGTH, required=True, allow_none=True)
    role = fields.Enum(HuntRole, by_value=True, required=True)
    attendance = fields.Enum(Attendance, by_value=True, required=True)
    is_licence_checked = fields.Boolean(required=True)


class RosterEntrySchema(RosterEntryUpdateSchema):
    person_id = fields.UUID(required=True, metadata={"description": "A user's id if guestName is null"})


class BriefingSchema(BaseSchema):
    meeting_point = Text(max_length=MAX_MEETING_POINT_LENGTH, required=True)
    instructions = Text(max_length=MAX_INSTRUCTIONS_LENGTH, required=True)
    horn_code = Text(max_length=MAX_HORN_CODE_LENGTH, required=True)
    updated_at = Timestamp(required=True)


class BriefingVersionSchema(BaseSchema):
    briefing_updated_at = Timestamp(required=True)


class BriefingAcknowledgementSchema(BriefingVersionSchema):
    user_id = fields.UUID(required=True)


class StandAssignmentSchema(BaseSchema):
    person_id = fields.UUID(required=True)
    stand_id = fields.UUID(required=True)
    stand_number = fields.Integer(required=True, strict=True, validate=validate.Range(1, MAX_STAND_NUMBER))
    stand_name = Text(max_length=MAX_NAME_LENGTH, required=True)
    is_manual = fields.Boolean(required=True)


class StandPlanUpdateSchema(BaseSchema):
    drive_name = Text(min_length=1, max_length=MAX_NAME_LENGTH, required=True)
    assignments = fields.List(
        fields.Nested(StandAssignmentSchema), required=True, validate=validate.Length(max=MAX_PARTICIPANT_COUNT)
    )
    updated_at = Timestamp(required=True)


class StandPlanSchema(StandPlanUpdateSchema):
    drive_id = fields.UUID(required=True)


class StandCheckInUpdateSchema(BaseSchema):
    stand_id = fields.UUID(required=True, allow_none=True, metadata={"description": "null withdraws the check-in"})
    recorded_at = Timestamp(required=True)


class StandCheckInSchema(StandCheckInUpdateSchema):
    drive_id = fields.UUID(required=True)
    person_id = fields.UUID(required=True)


class CheckInBroadcastSchema(HuntRevisionSchema):
    check_in = fields.Nested(StandCheckInSchema, required=True)


class DriveSessionUpdateSchema(BaseSchema):
    drive_id = fields.UUID(required=True)
    drive_name = Text(min_length=1, max_length=MAX_NAME_LENGTH, required=True)
    started_at = Timestamp(required=True)
    ended_at = Timestamp(required=True, allow_none=True)


class DriveSessionSchema(DriveSessionUpdateSchema):
    id = fields.UUID(required=True)


class RosterSchema(BaseSchema):
    revision = fields.Integer(required=True)
    entries = fields.List(fields.Nested(RosterEntrySchema), required=True)
    users = fields.List(fields.Nested(UserSummarySchema), required=True)
    briefing = fields.Nested(BriefingSchema)
    acknowledgements = fields.List(fields.Nested(BriefingAcknowledgementSchema), required=True)
    stand_plans = fields.List(fields.Nested(StandPlanSchema), required=True)
    check_ins = fields.List(fields.Nested(StandCheckInSchema), required=True)
    drive_sessions = fields.List(fields.Nested(DriveSessionSchema), required=True)
