"""The base schema and the field types that every feature's schemas share."""

import re
from collections.abc import Mapping
from contextlib import suppress
from datetime import UTC, datetime
from functools import cached_property
from typing import Any

from marshmallow import EXCLUDE, Schema, ValidationError, fields, validate

from layon.core.clock import format_timestamp
from layon.core.deserialization import ObjectLoader
from layon.core.serialization import dump_objects

# PostgreSQL stores neither NUL nor unpaired surrogates.
UNSTORABLE_CHARACTERS = re.compile("[\x00\ud800-\udfff]")
MAX_LATITUDE = 90
MAX_LONGITUDE = 180
MIN_TIMESTAMP = datetime(1970, 1, 1, tzinfo=UTC)
MAX_TIMESTAMP = datetime(2200, 1, 1, tzinfo=UTC)


def convert_to_camel_case(name: str) -> str:
    first_word, *other_words = name.split("_")
    return first_word + "".join(word.title() for word in other_words)


class BaseSchema(Schema):
    """snake_case in Python, camelCase in JSON."""

    class Meta:
        # An outbox item written by another app version may carry fields that this version does not know.
        unknown = EXCLUDE

    def on_bind_field(self, field_name: str, field_obj: fields.Field[Any]) -> None:
        field_obj.data_key = field_obj.data_key or convert_to_camel_case(field_name)

    @cached_property
    def loader(self) -> ObjectLoader:
        return ObjectLoader(self)

    def load(self, data: Any, **options: Any) -> Any:
        has_default_options = all(value in (None, EXCLUDE) for value in options.values())
        if self.loader.is_schema_supported and has_default_options and isinstance(data, Mapping):
            with suppress(ValidationError):
                return self.loader.load_object(data)
        # If data is invalid, marshmallow reports each of its errors with the field's path.
        return super().load(data, **options)

    def dump(self, obj: Any, *, many: bool | None = None) -> Any:
        return dump_objects(self, list(obj)) if many or self.many else dump_objects(self, [obj])[0]


class Text(fields.String):
    """User text without surrounding whitespace. Lengths count code points."""

    def __init__(self, *, max_length: int, min_length: int = 0, **options: Any) -> None:
        super().__init__(validate=validate.Length(min=min_length, max=max_length), **options)

    def _deserialize(self, value: Any, attr: str | None, data: Any, **kwargs: Any) -> str:
        text = super()._deserialize(value, attr, data, **kwargs)
        if UNSTORABLE_CHARACTERS.search(text):
            raise ValidationError("Must not contain NUL or unpaired surrogates.")
        return text.strip()


class Timestamp(fields.AwareDateTime):
    """ISO 8601 with any offset on input; UTC with milliseconds on output."""

    def _serialize(self, value: datetime | None, attr: str | None, obj: Any, **kwargs: Any) -> str | None:
        return None if value is None else format_timestamp(value)

    def _deserialize(self, value: Any, attr: str | None, data: Any, **kwargs: Any) -> datetime:
        timestamp = super()._deserialize(value, attr, data, **kwargs)
        if not MIN_TIMESTAMP <= timestamp < MAX_TIMESTAMP:
            raise ValidationError(f"Year must be between {MIN_TIMESTAMP.year} and {MAX_TIMESTAMP.year - 1}.")
        return timestamp.astimezone(UTC)


class Latitude(fields.Float):
    def __init__(self, **options: Any) -> None:
        super().__init__(validate=validate.Range(-MAX_LATITUDE, MAX_LATITUDE), **options)


class Longitude(fields.Float):
    def __init__(self, **options: Any) -> None:
        super().__init__(validate=validate.Range(-MAX_LONGITUDE, MAX_LONGITUDE), **options)


class ErrorSchema(BaseSchema):
    code = fields.String(required=True)
    message = fields.String(required=True)
    field_messages = fields.Dict(keys=fields.String(), values=fields.List(fields.String()), data_key="fields")
