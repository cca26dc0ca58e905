"""Cover the friend list, the comment counts and the access conditions with indexes"""

import sqlalchemy as sa
from alembic import op

revision = "0008"
down_revision = "0007"

COVERING_INDEXES = [
    ("comments", ["post_id"], ["author_id", "is_deleted"]),
    ("friendships", ["requester_id", "status", "addressee_id"], ["id", "created_at"]),
    ("friendships", ["addressee_id", "status", "requester_id"], ["id", "created_at"]),
    ("group_members", ["user_id"], ["group_id", "status", "role"]),
    ("hunt_days", ["organiser_id"], ["id"]),
    ("invitations", ["user_id"], ["hunt_day_id", "status"]),
]
IS_COMMUNITY_EVENT = sa.text("is_community_event")


def replace_index(table_name: str, old_columns: list[str], new_columns: list[str], **options: object) -> None:
    op.drop_index("_".join(["ix", table_name, *old_columns]))
    op.create_index("_".join(["ix", table_name, *new_columns]), table_name, new_columns, **options)


def upgrade() -> None:
    for table_name, columns, included_columns in COVERING_INDEXES:
        replace_index(table_name, columns, columns, postgresql_include=included_columns)
    replace_index("hunt_days", ["territory_id"], ["territory_id", "state"])
    replace_index("hunt_days", ["starts_at"], ["starts_at", "id"], postgresql_where=IS_COMMUNITY_EVENT)


def downgrade() -> None:
    for table_name, columns, _ in COVERING_INDEXES:
        replace_index(table_name, columns, columns)
    replace_index("hunt_days", ["territory_id", "state"], ["territory_id"])
    replace_index("hunt_days", ["starts_at", "id"], ["starts_at"], postgresql_where=IS_COMMUNITY_EVENT)
