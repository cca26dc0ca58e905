from contextlib import contextmanager

from sqlalchemy import event, func, select
from sqlalchemy.orm import scoped_session, sessionmaker

# Separate from the application's session, so that a test sees only what a request committed.
session = scoped_session(sessionmaker(expire_on_commit=False))


def count_rows(model, *conditions):
    return session.scalar(select(func.count()).select_from(model).where(*conditions))


def reload_row(row):
    session.refresh(row)
    return row


@contextmanager
def record_statements():
    statements = []

    def record_statement(_connection, _cursor, statement, *_arguments):
        statements.append(statement)

    engine = session.get_bind()
    event.listen(engine, "before_cursor_execute", record_statement)
    try:
        yield statements
    finally:
        event.remove(engine, "before_cursor_execute", record_statement)
