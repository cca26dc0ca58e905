"""Extend the feed's indexes"""

from alembic import op

revision = "0006"
down_revision = "0005"


def replace_group_feed_index(included_columns: list[str]) -> None:
    op.drop_index("ix_posts_group_feed")
    op.create_index(
        "ix_posts_group_feed",
        "posts",
        ["group_id", "received_at", "id"],
        postgresql_include=included_columns,
        postgresql_where="state = 'published' AND audience = 'group'",
    )


def upgrade() -> None:
    op.create_index(
        "ix_posts_recent_feed",
        "posts",
        ["received_at", "id"],
        postgresql_include=["author_id"],
        postgresql_where="state = 'published' AND audience <> 'group'",
    )
    replace_group_feed_index(["author_id"])


def downgrade() -> None:
    op.drop_index("ix_posts_recent_feed")
    replace_group_feed_index([])
