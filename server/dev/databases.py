"""Creation and removal of PostgreSQL databases for development and tests."""

import os
from collections.abc import Iterator
from contextlib import contextmanager
from uuid import uuid4

import psycopg
from psycopg import sql
from sqlalchemy import make_url

DEFAULT_DATABASE_URL = "postgresql:///layon"
CONNECT_TIMEOUT_S = 5


def get_database_url() -> str:
    return os.environ.get("DATABASE_URL", DEFAULT_DATABASE_URL)


def connect_to_maintenance_database(database_url: str) -> psycopg.Connection:
    url = make_url(database_url).set(drivername="postgresql", database="postgres")
    return psycopg.connect(
        url.render_as_string(hide_password=False), autocommit=True, connect_timeout=CONNECT_TIMEOUT_S
    )


def create_database_if_missing(database_url: str) -> None:
    database_name = str(make_url(database_url).database)
    with connect_to_maintenance_database(database_url) as connection:
        if connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [database_name]).fetchone() is None:
            statement = sql.SQL("CREATE DATABASE {} TEMPLATE template0 ENCODING 'UTF8'")
            connection.execute(statement.format(sql.Identifier(database_name)))


def drop_database(database_url: str) -> None:
    database_name = str(make_url(database_url).database)
    with connect_to_maintenance_database(database_url) as connection:
        connection.execute(sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(sql.Identifier(database_name)))


@contextmanager
def create_temporary_database() -> Iterator[str]:
    """Yield the URL of a new database on the server of DATABASE_URL, and drop it on exit."""
    url = make_url(get_database_url())
    database_url = url.set(database=f"{url.database}_test_{uuid4().hex[:8]}").render_as_string(hide_password=False)
    create_database_if_missing(database_url)
    try:
        yield database_url
    finally:
        drop_database(database_url)
