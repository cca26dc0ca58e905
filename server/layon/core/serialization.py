"""Writes responses from their marshmallow schemas, several times faster than Schema.dump and the json module."""

import json
from collections.abc import Mapping, Sequence
from itertools import chain, islice, repeat
from operator import attrgetter
from typing import Any

import orjson
from flask import Response
from flask.json.provider import DefaultJSONProvider
from marshmallow import Schema, fields
from sqlalchemy import Row

# Every enum is a StrEnum.
JSON_NATIVE_FIELD_TYPES = (fields.String, fields.Enum, fields.Boolean, fields.Number)

Columns = Mapping[str, Sequence[Any]]


class OrjsonProvider(DefaultJSONProvider):
    def response(self, *args: Any, **kwargs: Any) -> Response:
        (body,) = args
        return Response(orjson.dumps(body), mimetype=self.mimetype)


class SocketJson:
    """Socket.IO's JSON module."""

    # orjson would reject a whole packet for an unpaired surrogate, and its sender would get no error.
    loads = staticmethod(json.loads)

    @staticmethod
    def dumps(value: object, **_options: object) -> str:
        return orjson.dumps(value).decode()


def dump_objects(schema: Schema, objects: Sequence[Any]) -> list[dict[str, Any]]:
    """Dump objects one field at a time, whereas marshmallow makes five Python calls per value.

    objects must have the same type and attributes. A field that they lack is omitted. Dump hooks do not run.
    """
    return dump_columns(schema, read_columns(schema, objects)) if objects else []


def read_columns(schema: Schema, objects: Sequence[Any]) -> Columns:
    first_object = objects[0]
    if isinstance(first_object, Row):
        return dict(zip(first_object._fields, zip(*objects, strict=True), strict=True))
    if isinstance(first_object, Mapping):
        return {name: [mapping[name] for mapping in objects] for name in first_object}
    names = [field.attribute or field_name for field_name, field in schema.dump_fields.items()]
    return {name: list(map(attrgetter(name), objects)) for name in names if hasattr(first_object, name)}


def dump_columns(schema: Schema, columns: Columns) -> list[dict[str, Any]]:
    """A nested field, such as author, may come from columns named "author.id" and so on."""
    dumped_columns = {}
    for field_name, field in schema.dump_fields.items():
        name, key = field.attribute or field_name, field.data_key or field_name
        if name in columns:
            dumped_columns[key] = dump_column(field, columns[name])
        elif isinstance(field, fields.Nested) and (nested_columns := get_prefixed_columns(columns, f"{name}.")):
            dumped_columns[key] = dump_columns(field.schema, nested_columns)
    rows = zip(*dumped_columns.values(), strict=True)
    return list(map(dict, map(zip, repeat(dumped_columns), rows)))


def get_prefixed_columns(columns: Columns, prefix: str) -> Columns:
    return {name.removeprefix(prefix): values for name, values in columns.items() if name.startswith(prefix)}


def dump_column(field: fields.Field[Any], values: Sequence[Any]) -> Sequence[Any]:
    if isinstance(field, JSON_NATIVE_FIELD_TYPES):
        return values
    present_values = [value for value in values if value is not None]
    # A text query has already converted its columns.
    if not present_values or isinstance(present_values[0], str):
        return values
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
