from functools import partial
from uuid import uuid4

import pytest
from marshmallow import RAISE, Schema, ValidationError, fields, post_load

from layon.core.schemas import BaseSchema
from layon.territories.schemas import FeatureVersionSchema

FEATURE = {
    "id": str(uuid4()),
    "type": "poi",
    "name": " Le Chêne ",
    "category": "stand",
    "standNumber": 12,
    "geometry": {"type": "Point", "coordinates": [5.6, 46.7]},
    "notes": None,
    "updatedAt": "2027-01-08T09:00:00+01:00",
    "deleted": False,
}
FIELD_VALUES = [None, True, 0, 1000, 1.5, "", "drive", "a" * 81, "a\x00", [], {}]


class NameSchema(BaseSchema):
    name = fields.String(required=True)


def get_load_result(load_data, data):
    try:
        return load_data(data)
    except ValidationError as error:
        return error.messages


def assert_loaded_like_marshmallow(inputs):
    schema = FeatureVersionSchema()
    expected_results = [get_load_result(partial(Schema.load, schema), data) for data in inputs]

    assert [get_load_result(schema.load, data) for data in inputs] == expected_results


@pytest.mark.parametrize("key", [*FEATURE, "unknownField"])
def test_replaced_value_loads_like_marshmallow(key):
    assert_loaded_like_marshmallow([FEATURE | {key: value} for value in FIELD_VALUES])


def test_missing_field_loads_like_marshmallow():
    assert_loaded_like_marshmallow([{name: FEATURE[name] for name in FEATURE if name != key} for key in FEATURE])


def test_input_that_is_no_object_loads_like_marshmallow():
    assert_loaded_like_marshmallow(FIELD_VALUES)


def test_schema_hook_runs():
    class UnwrappingSchema(NameSchema):
        @post_load
        def get_name(self, data, **_options):
            return data["name"]

    assert UnwrappingSchema().load({"name": "Claire"}) == "Claire"


def test_field_hook_runs():
    class UpperCaseSchema(BaseSchema):
        name = fields.String(post_load=str.upper)

    assert UpperCaseSchema().load({"name": "Claire"}) == {"name": "CLAIRE"}


def test_load_option_applies():
    with pytest.raises(ValidationError, match="Unknown field"):
        NameSchema().load({"name": "Claire", "age": 40}, unknown=RAISE)
