from typing import Any

from marshmallow import ValidationError, fields, validate, validates_schema

from layon.accounts.schemas import UserSummarySchema
from layon.core.schemas import BaseSchema, Text, Timestamp
from layon.territories.geometry import Geometry, parse_geometry
from layon.territories.models import (
    MAX_NAME_LENGTH,
    MAX_NOTES_LENGTH,
    MAX_STAND_NUMBER,
    FeatureCategory,
    FeatureType,
    ShareRole,
    TerritoryRole,
)

MAX_BATCH_FEATURE_COUNT = 500
MAX_REVISION = 2**31 - 1
COORDINATE_DEPTHS = {"Point": 1, "Polygon": 3, "MultiPolygon": 4}


def describe_geometry(geometry_type: str) -> dict[str, object]:
    """Return the OpenAPI schema of geometry_type."""
    coordinates: dict[str, object] = {"type": "number"}
    for _ in range(COORDINATE_DEPTHS[geometry_type]):
        coordinates = {"type": "array", "items": coordinates}
    properties = {"type": {"type": "string", "enum": [geometry_type]}, "coordinates": coordinates}
    return {"type": "object", "properties": properties, "required": list(properties)}


class GeometryField(fields.Field[Geometry]):
    def __init__(self, **options: Any) -> None:
        super().__init__(metadata={"oneOf": [describe_geometry(name) for name in COORDINATE_DEPTHS]}, **options)

    def _deserialize(self, value: Any, attr: str | None, data: Any, **kwargs: Any) -> Geometry:
        return parse_geometry(value)


class TerritoryUpdateSchema(BaseSchema):
    name = Text(min_length=1, max_length=MAX_NAME_LENGTH, required=True)


class TerritoryCreationSchema(TerritoryUpdateSchema):
    territory_id = fields.UUID(required=True, data_key="id")
    created_at = Timestamp()


class TerritorySchema(BaseSchema):
    id = fields.UUID(required=True)
    owner_id = fields.UUID(required=True)
    name = fields.String(required=True)
    revision = fields.Integer(required=True)
    created_at = Timestamp(required=True)
    updated_at = Timestamp(required=True)


class TerritoryShareInputSchema(BaseSchema):
    user_id = fields.UUID(load_default=None)
    group_id = fields.UUID(load_default=None)
    role = fields.Enum(ShareRole, by_value=True, required=True)

    @validates_schema
    def require_one_recipient(self, share: dict[str, object], **_options: object) -> None:
        if (share["user_id"] is None) == (share["group_id"] is None):
            raise ValidationError("Exactly one of userId and groupId is required.", "userId")


class TerritoryShareGroupSchema(BaseSchema):
    id = fields.UUID(required=True)
    name = fields.String(required=True)
    requires_approval = fields.Boolean(required=True)


class TerritoryShareSchema(BaseSchema):
    territory_id = fields.UUID(required=True)
    recipient_id = fields.UUID(required=True)
    user = fields.Nested(UserSummarySchema, required=True, allow_none=True)
    group = fields.Nested(TerritoryShareGroupSchema, required=True, allow_none=True)
    role = fields.Enum(ShareRole, by_value=True, required=True)


class TerritoryLinkRedemptionSchema(BaseSchema):
    link_id = fields.UUID(required=True, data_key="id")


class TerritoryLinkCreationSchema(TerritoryLinkRedemptionSchema):
    created_at = Timestamp()


class TerritoryLinkSchema(BaseSchema):
    id = fields.UUID(required=True)
    territory_id = fields.UUID(required=True)
    expires_at = Timestamp(required=True)


class TerritoryListingSchema(BaseSchema):
    """A territory with what the caller may know about its access."""

    territory = fields.Nested(TerritorySchema, required=True)
    owner = fields.Nested(UserSummarySchema, required=True)
    role = fields.Enum(TerritoryRole, by_value=True, required=True)
    guest_hunt_starts_at = Timestamp(required=True, allow_none=True)
    guest_access_ends_at = Timestamp(required=True, allow_none=True)
    shares = fields.List(fields.Nested(TerritoryShareSchema), required=True)
    link = fields.Nested(TerritoryLinkSchema, required=True, allow_none=True)


class FeatureVersionSchema(BaseSchema):
    id = fields.UUID(required=True)
    type = fields.Enum(FeatureType, by_value=True, required=True)
    name = Text(max_length=MAX_NAME_LENGTH, required=True)
    category = fields.Enum(FeatureCategory, by_value=True, allow_none=True)
    stand_number = fields.Integer(strict=True, validate=validate.Range(1, MAX_STAND_NUMBER), allow_none=True)
    geometry = GeometryField(required=True)
    notes = Text(max_length=MAX_NOTES_LENGTH, allow_none=True)
    updated_at = Timestamp(required=True)
    deleted = fields.Boolean()

    @validates_schema
    def require_fields_of_type(self, version: dict[str, Any], **_options: object) -> None:
        is_poi = version["type"] is FeatureType.POI
        if is_poi != (version["geometry"]["type"] == "Point"):
            raise ValidationError("Must be a Point if and only if type is poi.", "geometry")
        if not is_poi and version.get("category") is not None:
            raise ValidationError("Requires type=poi.", "category")
        if version.get("stand_number") is not None and version.get("category") is not FeatureCategory.STAND:
            raise ValidationError("Requires category=stand.", "standNumber")


class FeatureInputSchema(FeatureVersionSchema):
    territory_id = fields.UUID(required=True)


class FeatureBatchSchema(BaseSchema):
    territory_id = fields.UUID(required=True)
    versions = fields.List(
        fields.Nested(FeatureVersionSchema),
        required=True,
        validate=validate.Length(1, MAX_BATCH_FEATURE_COUNT),
        data_key="features",
    )


class FeatureSchema(FeatureInputSchema):
    category = fields.Enum(FeatureCategory, by_value=True, required=True, allow_none=True)
    stand_number = fields.Integer(required=True, allow_none=True)
    notes = Text(max_length=MAX_NOTES_LENGTH, required=True, allow_none=True)
    deleted = fields.Boolean(required=True)


class FeatureCursorSchema(BaseSchema):
    after_revision = fields.Integer(validate=validate.Range(0, MAX_REVISION), load_default=0)


class FeaturePageSchema(BaseSchema):
    features = fields.List(fields.Nested(FeatureSchema), required=True)
    revision = fields.Integer(required=True, metadata={"description": "The afterRevision of the next request."})
    has_more = fields.Boolean(required=True)
