from contextlib import suppress
from datetime import UTC, datetime
from typing import Any

from marshmallow import fields, validate

from layon.core.schemas import (
    MAX_LATITUDE,
    MAX_LONGITUDE,
    MAX_TIMESTAMP,
    MIN_TIMESTAMP,
    BaseSchema,
    Latitude,
    Longitude,
    Timestamp,
)

MAX_CANONICAL_ACCURACY_M = 1_000_000


class PositionFixSchema(BaseSchema):
    lat = Latitude(required=True)
    lon = Longitude(required=True)
    accuracy_m = fields.Float(required=True, validate=validate.Range(min=0))
    recorded_at = Timestamp(required=True)


def load_canonical_fix(value: Any) -> dict[str, object]:
    """Load a valid fix in the form that the app sends. Any other value raises KeyError, TypeError or ValueError."""
    lat, lon, accuracy_m = value["lat"], value["lon"], value["accuracyM"]
    recorded_at = datetime.fromisoformat(value["recordedAt"])
    is_canonical = (
        (type(lat), type(lon), type(accuracy_m), recorded_at.tzinfo) == (float, float, int, UTC)
        and abs(lat) <= MAX_LATITUDE
        and abs(lon) <= MAX_LONGITUDE
        and 0 <= accuracy_m <= MAX_CANONICAL_ACCURACY_M
        and MIN_TIMESTAMP <= recorded_at < MAX_TIMESTAMP
    )
    if not is_canonical:
        raise ValueError("value is not a canonical fix")
    return {"lat": lat, "lon": lon, "accuracy_m": accuracy_m, "recorded_at": recorded_at}


class FixList(fields.Nested):
    """PositionFixSchema would take a third of a backlog's CPU, so it loads only the lists that are not canonical."""

    def __init__(self, **options: Any) -> None:
        super().__init__(PositionFixSchema, many=True, **options)

    def _deserialize(self, value: Any, *arguments: Any, **options: Any) -> Any:
        if isinstance(value, list):
            with suppress(KeyError, TypeError, ValueError):
                return [load_canonical_fix(item) for item in value]
        return super()._deserialize(value, *arguments, **options)
