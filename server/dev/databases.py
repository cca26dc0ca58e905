"""Creation and removal of PostgreSQL databases for development and tests."""

import os

import psycopg
from psycopg import sql
from sqlalchemy import make_url

DEFAULT_DATABASE_URL = "postgresql:///layon"
CONNECT_TIMEOUT_S = 5


def get_database_url(name_suffix: str = "") -> str:
    """Return DATABASE_URL, with name_suffix appended to its database name."""
    url = make_url(os.environ.get("DATABASE_URL", DEFAULT_DATABASE_URL))
    return url.set(database=f"{url.database}{name_suffix}").render_as_string(hide_password=False)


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
