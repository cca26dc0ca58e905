from datetime import UTC, datetime
from types import SimpleNamespace

from hypothesis import given, settings
from hypothesis import strategies as st
from marshmallow import Schema, fields

from layon.accounts.models import Country
from layon.accounts.schemas import UserSummarySchema
from layon.core.schemas import BaseSchema, Timestamp


class SampleSchema(BaseSchema):
    sample_id = fields.UUID(attribute="id")
    created_at = Timestamp()
    author = fields.Nested(UserSummarySchema)
    members = fields.List(fields.Nested(UserSummarySchema))


USERS = st.builds(
    SimpleNamespace,
    id=st.uuids(),
    display_name=st.text(),
    country=st.none() | st.sampled_from(Country),
    photo_key=st.none() | st.uuids(),
)
SAMPLES = st.fixed_dictionaries(
    {
        "id": st.uuids(),
        "created_at": st.none() | st.datetimes(timezones=st.just(UTC)),
        "author": st.none() | USERS,
        "members": st.none() | st.lists(USERS, max_size=3),
    }
)


@settings(derandomize=True, deadline=None, max_examples=30)
@given(st.lists(SAMPLES, max_size=4))
def test_dump_equals_marshmallow_dump(samples):
    schema = SampleSchema(many=True)

    assert schema.dump(samples) == Schema.dump(schema, samples)


def test_dump_omits_missing_attributes():
    sample = {"created_at": datetime(2026, 9, 13, 7, 30, tzinfo=UTC)}

    assert SampleSchema().dump(sample) == {"createdAt": "2026-09-13T07:30:00.000Z"}


def test_dump_nests_prefixed_columns():
    sample = {"author.display_name": "Claire", "author.country": Country.FR}

    assert SampleSchema().dump(sample) == {"author": {"displayName": "Claire", "country": "FR"}}
