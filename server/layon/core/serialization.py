"""Writes responses from their marshmallow schemas, several times faster than Schema.dump and the json module."""

from collections.abc import Mapping, Sequence
from itertools import chain, islice
from operator import attrgetter, itemgetter
from typing import Any

import orjson
from flask import Response
from flask.json.provider import DefaultJSONProvider
from marshmallow import Schema, fields

# Every enum is a StrEnum.
JSON_NATIVE_FIELD_TYPES = (fields.String, fields.Enum, fields.Boolean, fields.Number)


class OrjsonProvider(DefaultJSONProvider):
    def response(self, *args: Any, **kwargs: Any) -> Response:
        (body,) = args
        return Response(orjson.dumps(body), mimetype=self.mimetype)


def dump_objects(schema: Schema, objects: Sequence[Any]) -> list[dict[str, Any]]:
    """Dump objects one field at a time, whereas marshmallow makes five Python calls per value.

    objects must have the same type and attributes. A field that they lack is omitted. Dump hooks do not run.
    """
    if not objects:
        return []
    is_mapping = isinstance(objects[0], Mapping)
    create_getter = itemgetter if is_mapping else attrgetter
    columns = {}
    for field_name, field in schema.dump_fields.items():
        attribute = field.attribute or field_name
        if attribute in objects[0] if is_mapping else hasattr(objects[0], attribute):
            columns[field.data_key or field_name] = dump_column(field, list(map(create_getter(attribute), objects)))
    return [dict(zip(columns, values, strict=False)) for values in zip(*columns.values(), strict=True)]


def dump_column(field: fields.Field[Any], values: list[Any]) -> list[Any]:
    if isinstance(field, JSON_NATIVE_FIELD_TYPES):
        return values
    present_values = [value for value in values if value is not None]
    dumped_values = dump_present_values(field, present_values)
    if len(present_values) == len(values):
        return dumped_values
    iterator = iter(dumped_values)
    return [None if value is None else next(iterator) for value in values]


def dump_present_values(field: fields.Field[Any], values: list[Any]) -> list[Any]:
    match field:
        case fields.UUID():
            # Five times faster than str, which formats a UUID in Python.
            return list(orjson.loads(orjson.dumps(values)))
        case fields.Nested() if not field.many:
            return dump_objects(field.schema, values)
        case fields.List():
            items = iter(dump_column(field.inner, list(chain.from_iterable(values))))
            return [list(islice(items, len(value))) for value in values]
    return [field._serialize(value, None, None) for value in values]
