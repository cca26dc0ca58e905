"""Cover the member lists with indexes"""

from alembic import op

revision = "0007"
down_revision = "0006"

MEMBER_INDEX_NAME = "ix_group_members_group_id_status_role"


def replace_member_index(included_columns: list[str]) -> None:
    op.drop_index(MEMBER_INDEX_NAME)
    op.create_index(
        MEMBER_INDEX_NAME, "group_members", ["group_id", "status", "role"], postgresql_include=included_columns
    )


def upgrade() -> None:
    op.create_index("ix_users_summary", "users", ["id"], postgresql_include=["display_name", "country", "photo_key"])
    replace_member_index(["user_id", "created_at"])


def downgrade() -> None:
    op.drop_index("ix_users_summary")
    replace_member_index([])
