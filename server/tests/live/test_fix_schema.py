from datetime import UTC

import pytest
from hypothesis import given, settings, strategies
from marshmallow import ValidationError

from layon.live.fix_schema import FixList, PositionFixSchema, load_canonical_fix

CANONICAL_FIX = {"lat": 46.7, "lon": 5.6, "accuracyM": 8, "recordedAt": "2027-01-08T09:00:00.000Z"}

timestamps = strategies.datetimes(timezones=strategies.just(UTC)).map(
    lambda timestamp: timestamp.isoformat().replace("+00:00", "Z")
)
malformed_timestamps = strategies.from_regex(r"2027-?01-?08[T Z]?[0-9:.+]{0,12}Z", fullmatch=True)
field_values = strategies.one_of(
    strategies.floats(),
    strategies.integers(),
    strategies.booleans(),
    strategies.none(),
    timestamps,
    malformed_timestamps,
)


def get_load_result(load_fixes, fixes):
    try:
        return load_fixes(fixes)
    except ValidationError as error:
        return error.messages


def test_fix_of_the_app_is_canonical():
    assert load_canonical_fix(CANONICAL_FIX) == PositionFixSchema().load(CANONICAL_FIX)


@pytest.mark.parametrize("key", CANONICAL_FIX)
@settings(derandomize=True, deadline=None, max_examples=300)
@given(value=field_values)
def test_fix_list_loads_like_the_schema(key, value):
    fixes = [CANONICAL_FIX | {key: value}]

    assert get_load_result(FixList().deserialize, fixes) == get_load_result(PositionFixSchema(many=True).load, fixes)
