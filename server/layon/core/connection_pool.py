import psycopg
from sqlalchemy.exc import InvalidatePoolError


def reject_closed_connection(connection: psycopg.Connection, *_arguments: object) -> None:
    """Make the pool reconnect if PostgreSQL has closed connection. Unlike pool_pre_ping, this takes no round trip."""
    try:
        # Neither call blocks. The first may read only PostgreSQL's shutdown message, which precedes the end of file.
        connection.pgconn.consume_input()
        connection.pgconn.consume_input()
    except psycopg.OperationalError as error:
        raise InvalidatePoolError from error
