from datetime import datetime

import pytest
from sqlalchemy import select, text

from layon.accounts.models import User
from layon.accounts.schemas import ProfileSchema
from layon.core.database import db, prepare_query
from layon.core.text_queries import prepare_text_query
from tests.factories.accounts import UserFactory


def select_users():
    return select(User.__table__)


def dump_users(prepare):
    return ProfileSchema(many=True).dump(prepare(select_users)().all())


@pytest.mark.parametrize(
    "created_at", ["1970-01-01T00:00:00Z", "2026-10-25T02:30:00.007+02:00", "2199-12-31T23:59:59.999999Z"]
)
def test_text_rows_dump_like_typed_rows(app, created_at):
    UserFactory(created_at=datetime.fromisoformat(created_at))
    UserFactory(country=None)

    with app.app_context():
        assert dump_users(prepare_text_query) == dump_users(prepare_query)


def test_timestamp_ignores_the_connection_time_zone(app):
    UserFactory(created_at=datetime.fromisoformat("2026-09-13T07:30:00Z"))

    with app.app_context():
        db.session.execute(text("SET LOCAL timezone = 'Europe/Paris'"))
        (user,) = dump_users(prepare_text_query)

    assert user["createdAt"] == "2026-09-13T07:30:00.000Z"
