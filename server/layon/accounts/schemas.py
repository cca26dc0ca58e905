from marshmallow import fields

from layon.accounts.models import MAX_DISPLAY_NAME_LENGTH, MIN_DISPLAY_NAME_LENGTH, Country, Locale, UserRole
from layon.core.schemas import BaseSchema, Text, Timestamp

MAX_TOKEN_LENGTH = 8192


class UserSummarySchema(BaseSchema):
    """What any signed-in user may know about another."""

    id = fields.UUID(required=True)
    display_name = fields.String(required=True)
    country = fields.Enum(Country, by_value=True, required=True, allow_none=True)
    photo_key = fields.UUID(required=True, allow_none=True)


class ProfileSchema(UserSummarySchema):
    photo_url = fields.String(required=True, allow_none=True)
    email = fields.String(required=True)
    locale = fields.Enum(Locale, by_value=True, required=True)
    role = fields.Enum(UserRole, by_value=True, required=True)
    is_mail_enabled = fields.Boolean(required=True)
    created_at = Timestamp(required=True)


class ProfileUpdateSchema(BaseSchema):
    display_name = Text(min_length=MIN_DISPLAY_NAME_LENGTH, max_length=MAX_DISPLAY_NAME_LENGTH)
    country = fields.Enum(Country, by_value=True)
    photo_key = fields.UUID(allow_none=True)
    locale = fields.Enum(Locale, by_value=True)
    is_mail_enabled = fields.Boolean()


class GoogleSignInSchema(BaseSchema):
    id_token = Text(min_length=1, max_length=MAX_TOKEN_LENGTH, required=True)


class AccessTokenSchema(BaseSchema):
    access_token = fields.String(required=True)


class SignInResultSchema(AccessTokenSchema):
    refresh_token = fields.String(required=True)
    user = fields.Nested(ProfileSchema, required=True)


class UserSearchSchema(BaseSchema):
    query = Text(max_length=MAX_DISPLAY_NAME_LENGTH, load_default="")
    country = fields.Enum(Country, by_value=True)


class SocketHandshakeSchema(BaseSchema):
    token = Text(min_length=1, max_length=MAX_TOKEN_LENGTH, required=True)
