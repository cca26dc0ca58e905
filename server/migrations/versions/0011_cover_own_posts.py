"""Cover the feed's scan of the viewer's own posts with an index"""

from alembic import op

revision = "0011"
down_revision = "0010"

INDEX_NAME = "ix_posts_author_id_received_at_id"


def replace_index(included_columns: list[str]) -> None:
    op.drop_index(INDEX_NAME)
    op.create_index(INDEX_NAME, "posts", ["author_id", "received_at", "id"], postgresql_include=included_columns)


def upgrade() -> None:
    replace_index(["state", "audience", "group_id"])


def downgrade() -> None:
    replace_index([])
