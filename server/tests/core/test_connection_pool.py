from sqlalchemy import text

from tests.factories.accounts import UserFactory
from tests.support.authentication import create_auth_headers
from tests.support.database import session

TERMINATION_TIMEOUT_MS = 10_000


def terminate_next_pooled_connection():
    engine = session.get_bind()
    # The pool hands out first the connection that it got back last.
    with engine.connect() as connection, engine.connect() as other_connection:
        process_id = connection.connection.dbapi_connection.info.backend_pid
        assert other_connection.scalar(text(f"SELECT pg_terminate_backend({process_id}, {TERMINATION_TIMEOUT_MS})"))


def test_request_succeeds_after_postgresql_closed_a_pooled_connection(client):
    headers = create_auth_headers(UserFactory())
    terminate_next_pooled_connection()

    assert client.get("/me", headers=headers).status_code == 200
