"""Alembic environment. Flask-Migrate runs it inside the application context."""

from alembic import context

from layon.core.database import Base, db

with db.engine.connect() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()
