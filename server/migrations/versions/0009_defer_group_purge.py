"""Purge a deleted group in a deferred job"""

import sqlalchemy as sa
from alembic import op

revision = "0009"
down_revision = "0008"

PREVIOUS_JOB_KINDS = ["purge_user", "purge_post", "purge_territory", "announce_share"]


def set_job_kinds(job_kinds: list[str]) -> None:
    op.drop_constraint("jobkind", "deferred_jobs", type_="check")
    op.create_check_constraint("jobkind", "deferred_jobs", sa.column("kind").in_(job_kinds))


def upgrade() -> None:
    op.add_column("groups", sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True))
    set_job_kinds([*PREVIOUS_JOB_KINDS, "purge_group"])


def downgrade() -> None:
    op.execute("DELETE FROM groups WHERE deleted_at IS NOT NULL")
    op.execute("DELETE FROM deferred_jobs WHERE kind = 'purge_group'")
    op.drop_column("groups", "deleted_at")
    set_job_kinds(PREVIOUS_JOB_KINDS)
