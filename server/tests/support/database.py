from contextlib import contextmanager

from sqlalchemy import event, func, select, text
from sqlalchemy.orm import scoped_session, sessionmaker

from layon.core.database import Base

# Separate from the application's session, so that a test sees only what a request committed.
session = scoped_session(sessionmaker(expire_on_commit=False))


def count_rows(model, *conditions):
    return session.scalar(select(func.count()).select_from(model).where(*conditions))


def reload_row(row):
    session.refresh(row)
    return row


def delete_all_rows():
    session.rollback()
    session.execute(text(";".join(f'DELETE FROM "{table.name}"' for table in reversed(Base.metadata.sorted_tables))))
    session.commit()
    session.remove()


@contextmanager
def intercept_statements(callback):
    """Call callback with each SQL statement before it runs, on the thread that runs it."""

    def handle_statement(_connection, _cursor, statement, *_arguments):
        callback(statement)

    engine = session.get_bind()
    event.listen(engine, "before_cursor_execute", handle_statement)
    try:
        yield
    finally:
        event.remove(engine, "before_cursor_execute", handle_statement)


@contextmanager
def record_statements():
    statements = []
    with intercept_statements(statements.append):
        yield statements
