from enum import StrEnum
from typing import Any

from marshmallow import RAISE, ValidationError, fields, validate, validates_schema

from layon.core.schemas import BaseSchema, Latitude, Longitude, Text

MAX_TILE_ZOOM = 22
MAX_ATTRIBUTION_LENGTH = 120


class BaseLayer(StrEnum):
    SATELLITE = "satellite"
    CADASTRE = "cadastre"
    TOPOGRAPHIC = "topographic"
    RELIEF = "relief"


def validate_url_template(url_template: str) -> None:
    if not url_template.startswith(("https://", "/")):
        raise ValidationError("Must start with https://, or with / for a path on the API's address.")
    has_tile_indexes = all(placeholder in url_template for placeholder in ("{z}", "{x}", "{y}"))
    if not has_tile_indexes and "{bbox-epsg-3857}" not in url_template:
        raise ValidationError("Must contain {z}, {x} and {y}, or {bbox-epsg-3857}.")


class RasterBoundsSchema(BaseSchema):
    west = Longitude(required=True)
    south = Latitude(required=True)
    east = Longitude(required=True)
    north = Latitude(required=True)

    @validates_schema
    def validate_order(self, bounds: dict[str, float], **_: Any) -> None:
        if bounds["west"] >= bounds["east"] or bounds["south"] >= bounds["north"]:
            raise ValidationError("west must be less than east, and south less than north.")


class MapRasterSchema(BaseSchema):
    """An entry of MAP_RASTERS_FILE: a Web Mercator tile service that the app draws over one base layer."""

    class Meta:
        unknown = RAISE

    # The app uses it as a directory name.
    id = fields.String(required=True, validate=validate.Regexp(r"[a-z0-9-]{1,60}\Z"))
    layer = fields.Enum(BaseLayer, by_value=True, required=True)
    url_template = fields.String(required=True, validate=validate_url_template)
    bounds = fields.Nested(RasterBoundsSchema, required=True)
    min_zoom = fields.Integer(required=True, validate=validate.Range(0, MAX_TILE_ZOOM))
    max_zoom = fields.Integer(required=True, validate=validate.Range(0, MAX_TILE_ZOOM))
    tile_size_px = fields.Integer(required=True, validate=validate.OneOf([256, 512]))
    attribution = Text(required=True, min_length=1, max_length=MAX_ATTRIBUTION_LENGTH)
    is_transparent = fields.Boolean(required=True)
    is_downloadable = fields.Boolean(required=True)

    @validates_schema
    def validate_zoom_range(self, raster: dict[str, Any], **_: Any) -> None:
        if raster["min_zoom"] > raster["max_zoom"]:
            raise ValidationError(f"minZoom={raster['min_zoom']} must not exceed maxZoom={raster['max_zoom']}.")
