import pytest
from flask import Flask
from flask_migrate import Migrate, downgrade, upgrade
from sqlalchemy import inspect, select, text

from dev.databases import create_temporary_database
from layon.accounts.models import AuthSession
from layon.app import MIGRATIONS_DIRECTORY
from layon.core.database import Base, db
from layon.deferred_jobs.models import DeferredJob, JobKind
from layon.posts.models import Post
from tests.factories.posts import PostFactory
from tests.support.database import count_rows

# Alembic's own comparison ignores the conditions of checks and partial indexes.
SCHEMA_QUERY = """
    SELECT concat_ws(' ', table_name, column_name, udt_name, character_maximum_length, is_nullable, column_default)
    FROM information_schema.columns WHERE table_schema = 'public'
    UNION ALL
    SELECT concat_ws(' ', conrelid::regclass, conname, pg_get_constraintdef(oid))
    FROM pg_constraint WHERE connamespace = 'public'::regnamespace
    UNION ALL
    SELECT indexdef FROM pg_indexes WHERE schemaname = 'public'
"""
EXTENSIONS_REVISION = "0001"
FIRST_RELEASE_REVISION = "0002"
DEFERRED_JOBS_REVISION = "0004"
FIRST_RELEASE_ROWS = """
    INSERT INTO users (id, google_subject, email, display_name, search_name, locale, role, is_mail_enabled, created_at)
    VALUES (gen_random_uuid(), 'claire', 'claire@example.org', 'Claire', 'claire', 'fr', 'member', true, now());
    INSERT INTO auth_sessions (id, user_id, created_at) SELECT gen_random_uuid(), id, now() FROM users;
"""


@pytest.fixture
def empty_database():
    """Enter the context of an app on a new database. A second create_app would rebind the sockets and Celery."""
    with create_temporary_database() as database_url:
        app = Flask(__name__)
        app.config["SQLALCHEMY_DATABASE_URI"] = database_url
        db.init_app(app)
        Migrate(app, db, directory=str(MIGRATIONS_DIRECTORY))
        with app.app_context():
            yield
            db.engine.dispose()


def get_schema_definitions():
    with db.engine.connect() as connection:
        return set(connection.scalars(text(SCHEMA_QUERY)))


@pytest.mark.usefixtures("empty_database")
def test_upgrade_from_empty_creates_the_schema_of_the_models():
    upgrade(revision=EXTENSIONS_REVISION)
    Base.metadata.create_all(db.engine)
    expected_definitions = get_schema_definitions()
    Base.metadata.drop_all(db.engine)

    upgrade()

    assert get_schema_definitions() == expected_definitions


@pytest.mark.usefixtures("empty_database")
def test_downgrade_to_base_drops_every_table():
    upgrade()

    downgrade(revision="base")

    assert inspect(db.engine).get_table_names() == ["alembic_version"]


@pytest.mark.usefixtures("empty_database")
def test_upgrade_after_downgrade_creates_the_same_schema():
    upgrade()
    expected_definitions = get_schema_definitions()
    downgrade(revision="base")

    upgrade()

    assert get_schema_definitions() == expected_definitions


@pytest.mark.usefixtures("empty_database")
def test_upgrade_from_the_first_release_keeps_rows():
    upgrade(revision=FIRST_RELEASE_REVISION)
    with db.engine.begin() as connection:
        connection.execute(text(FIRST_RELEASE_ROWS))

    upgrade()

    assert db.session.scalars(select(AuthSession)).one().user.display_name == "Claire"


@pytest.mark.usefixtures("empty_database")
def test_upgrade_keeps_pending_job():
    upgrade(revision=DEFERRED_JOBS_REVISION)
    with db.engine.begin() as connection:
        connection.execute(text("INSERT INTO deferred_jobs VALUES ('purge_post', gen_random_uuid())"))

    upgrade()

    assert db.session.scalars(select(DeferredJob)).one().kind is JobKind.PURGE_POST


def test_second_upgrade_keeps_rows(app):
    PostFactory()

    with app.app_context():
        upgrade()

    assert count_rows(Post) == 1
