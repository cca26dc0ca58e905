"""Add deferred jobs"""

import sqlalchemy as sa
from alembic import op

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.create_table(
        "deferred_jobs",
        sa.Column(
            "kind",
            sa.Enum(
                "purge_user",
                "purge_post",
                "purge_territory",
                "announce_share",
                name="jobkind",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("subject_id", sa.Uuid(), nullable=False),
        sa.PrimaryKeyConstraint("kind", "subject_id", name=op.f("pk_deferred_jobs")),
    )


def downgrade() -> None:
    op.drop_table("deferred_jobs")
