"""Add write sequences"""

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.create_table(
        "write_sequences",
        sa.Column("auth_session_id", sa.Uuid(), nullable=False),
        sa.Column("entity_key", sa.Text(), nullable=False),
        sa.Column("sequence_number", sa.BigInteger(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("auth_session_id", "entity_key", name=op.f("pk_write_sequences")),
    )


def downgrade() -> None:
    op.drop_table("write_sequences")
