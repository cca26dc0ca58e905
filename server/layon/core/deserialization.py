"""Loads valid input from its marshmallow schema, two to three times faster than Schema.load."""

from collections.abc import Mapping
from typing import Any

from marshmallow import EXCLUDE, Schema, fields, missing
from marshmallow.decorators import VALIDATES_SCHEMA


class ObjectLoader:
    """Runs schema's own fields and validators, without collecting their error messages."""

    def __init__(self, schema: Schema) -> None:
        hooks = type(schema).resolve_hooks()
        self.fields = schema.load_fields
        self.validators = [getattr(schema, method_name) for method_name, *_ in hooks.pop(VALIDATES_SCHEMA, [])]
        has_other_hooks = bool(hooks) or any(field.pre_load or field.post_load for field in self.fields.values())
        self.is_schema_supported = schema.unknown == EXCLUDE and not schema.many and not has_other_hooks

    def load_object(self, data: Mapping[str, Any]) -> dict[str, Any]:
        """Raises the first ValidationError, which does not name its field."""
        loaded_data = {
            field.attribute or name: value
            for name, field in self.fields.items()
            if (value := load_value(field, data.get(field.data_key or name, missing))) is not missing
        }
        for validate_object in self.validators:
            validate_object(loaded_data)
        return loaded_data


def load_value(field: fields.Field[Any], value: Any) -> Any:
    if value is missing or value is None:
        return field.deserialize(value)
    loaded_value = field._deserialize(value, None, None)
    for validate_value in field.validators:
        validate_value(loaded_value)
    return loaded_value
