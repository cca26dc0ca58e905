"""Notify the hunters of a new hunt day or stand plan in a deferred job"""

import sqlalchemy as sa
from alembic import op

revision = "0010"
down_revision = "0009"

PREVIOUS_JOB_KINDS = ["purge_user", "purge_post", "purge_territory", "announce_share", "purge_group"]


def set_job_kinds(job_kinds: list[str]) -> None:
    op.drop_constraint("jobkind", "deferred_jobs", type_="check")
    op.create_check_constraint("jobkind", "deferred_jobs", sa.column("kind").in_(job_kinds))


def upgrade() -> None:
    op.add_column("deferred_jobs", sa.Column("recipient_ids", sa.ARRAY(sa.Uuid()), server_default="{}", nullable=False))
    set_job_kinds([*PREVIOUS_JOB_KINDS, "announce_hunt", "announce_stands_of_hunt"])


def downgrade() -> None:
    op.execute("DELETE FROM deferred_jobs WHERE kind IN ('announce_hunt', 'announce_stands_of_hunt')")
    op.drop_column("deferred_jobs", "recipient_ids")
    set_job_kinds(PREVIOUS_JOB_KINDS)
