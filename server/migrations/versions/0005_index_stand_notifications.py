"""Index the stand notifications of a hunt day"""

from alembic import op

revision = "0005"
down_revision = "0004"


def upgrade() -> None:
    op.create_index(
        "ix_notifications_stand_assigned",
        "notifications",
        ["subject_id"],
        postgresql_where="kind = 'hunt_stand_assigned'",
    )


def downgrade() -> None:
    op.drop_index("ix_notifications_stand_assigned")
