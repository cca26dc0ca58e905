from uuid import uuid4
from zoneinfo import available_timezones

from marshmallow import ValidationError, fields, validate
from webargs.fields import DelimitedList

from layon.accounts.schemas import UserSummarySchema
from layon.core.schemas import BaseSchema, Text, Timestamp
from layon.hunts.models import MAX_NOTES_LENGTH, MAX_TITLE_LENGTH, HuntState, InvitationStatus
from layon.hunts.queries import MAX_LIST_LENGTH

TIME_ZONES = available_timezones()
DEFAULT_TIME_ZONE = "Europe/Paris"
MAX_HUNT_DAY_ID_COUNT = 50


def validate_time_zone(time_zone: str) -> None:
    if time_zone not in TIME_ZONES:
        raise ValidationError("Must be an IANA time zone name.")


class HuntDaySchema(BaseSchema):
    """The territory, the notes and the live times are null unless the caller is the organiser or an invitee."""

    id = fields.UUID(required=True)
    organiser_id = fields.UUID(required=True)
    organiser = fields.Nested(UserSummarySchema, required=True)
    group_id = fields.UUID(required=True, allow_none=True)
    group_name = fields.String(required=True, allow_none=True)
    title = fields.String(required=True)
    starts_at = Timestamp(required=True)
    ends_at = Timestamp(required=True)
    time_zone = fields.String(required=True)
    is_community_event = fields.Boolean(required=True)
    state = fields.Enum(HuntState, by_value=True, required=True)
    revision = fields.Integer(required=True)
    territory_id = fields.UUID(required=True, allow_none=True)
    territory_name = fields.String(required=True, allow_none=True)
    notes = fields.String(required=True, allow_none=True)
    live_started_at = Timestamp(required=True, allow_none=True)
    live_ended_at = Timestamp(required=True, allow_none=True)


class InvitationSchema(BaseSchema):
    hunt_day_id = fields.UUID(required=True)
    user_id = fields.UUID(required=True)
    status = fields.Enum(InvitationStatus, by_value=True, required=True)


class InvitationListSchema(BaseSchema):
    """`users` has each user of `invitations` once."""

    invitations = fields.List(fields.Nested(InvitationSchema), required=True)
    users = fields.List(fields.Nested(UserSummarySchema), required=True)


class HuntDayDetailSchema(HuntDaySchema, InvitationListSchema):
    pass


class HuntDayUpdateSchema(BaseSchema):
    title = Text(min_length=1, max_length=MAX_TITLE_LENGTH)
    starts_at = Timestamp()
    ends_at = Timestamp()
    time_zone = fields.String(validate=validate_time_zone)
    territory_id = fields.UUID(allow_none=True)
    group_id = fields.UUID(allow_none=True)
    is_community_event = fields.Boolean()
    notes = Text(max_length=MAX_NOTES_LENGTH, allow_none=True)


class HuntDayCreationSchema(HuntDayUpdateSchema):
    hunt_day_id = fields.UUID(required=True, data_key="id")
    title = Text(min_length=1, max_length=MAX_TITLE_LENGTH, required=True)
    starts_at = Timestamp(required=True)
    ends_at = Timestamp(required=True)
    time_zone = fields.String(validate=validate_time_zone, load_default=DEFAULT_TIME_ZONE)
    invitee_ids = fields.List(fields.UUID(), load_default=list)


class HuntDayFilterSchema(BaseSchema):
    group_id = fields.UUID()


class CommunityEventFilterSchema(BaseSchema):
    starts_from = Timestamp()
    starts_before = Timestamp()
    after_id = fields.UUID()
    limit = fields.Integer(validate=validate.Range(1, MAX_LIST_LENGTH), load_default=MAX_LIST_LENGTH)


class HuntStartSchema(BaseSchema):
    started_at = Timestamp()


class HuntEndSchema(BaseSchema):
    ended_at = Timestamp()


class InvitationFilterSchema(BaseSchema):
    hunt_day_ids = DelimitedList(fields.UUID(), required=True, validate=validate.Length(max=MAX_HUNT_DAY_ID_COUNT))


class InvitationWriteSchema(BaseSchema):
    """`id` identifies this write, not the invitation: each answer has its own."""

    write_id = fields.UUID(load_default=uuid4, data_key="id")
    hunt_day_id = fields.UUID(required=True)
    invitee_id = fields.UUID(required=True, data_key="userId")
    status = fields.Enum(InvitationStatus, by_value=True, load_default=InvitationStatus.INVITED)
    queued_at = Timestamp()
