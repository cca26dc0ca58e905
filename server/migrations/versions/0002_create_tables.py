"""Create tables"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("google_subject", sa.Text(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("display_name", sa.String(length=40), nullable=False),
        sa.Column("search_name", sa.Text(), nullable=False),
        sa.Column(
            "country",
            sa.Enum("FR", "CH", "BE", name="country", native_enum=False, create_constraint=True, length=32),
            nullable=True,
        ),
        sa.Column("photo_key", sa.Uuid(), nullable=True),
        sa.Column(
            "locale",
            sa.Enum("fr", "en", name="locale", native_enum=False, create_constraint=True, length=32),
            nullable=False,
        ),
        sa.Column(
            "role",
            sa.Enum("member", "moderator", name="userrole", native_enum=False, create_constraint=True, length=32),
            nullable=False,
        ),
        sa.Column("is_mail_enabled", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "country IS NULL OR char_length(display_name) >= 2", name=op.f("ck_users_display_name_length")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("google_subject", name=op.f("uq_users_google_subject")),
    )
    op.create_index(op.f("ix_users_photo_key"), "users", ["photo_key"], unique=False)
    op.create_index(
        op.f("ix_users_search_name"),
        "users",
        ["search_name"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"search_name": "gin_trgm_ops"},
    )
    op.create_index(op.f("ix_users_search_name_id_country"), "users", ["search_name", "id", "country"], unique=False)
    op.create_table(
        "auth_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_auth_sessions_user_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_auth_sessions")),
    )
    op.create_index(op.f("ix_auth_sessions_user_id"), "auth_sessions", ["user_id"], unique=False)
    op.create_table(
        "blocks",
        sa.Column("blocker_id", sa.Uuid(), nullable=False),
        sa.Column("blocked_id", sa.Uuid(), nullable=False),
        sa.CheckConstraint("blocker_id <> blocked_id", name=op.f("ck_blocks_distinct_users")),
        sa.ForeignKeyConstraint(["blocked_id"], ["users.id"], name=op.f("fk_blocks_blocked_id"), ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["blocker_id"], ["users.id"], name=op.f("fk_blocks_blocker_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("blocker_id", "blocked_id", name=op.f("pk_blocks")),
    )
    op.create_index(op.f("ix_blocks_blocked_id"), "blocks", ["blocked_id"], unique=False)
    op.create_table(
        "friendships",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("requester_id", sa.Uuid(), nullable=False),
        sa.Column("addressee_id", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "pending", "accepted", name="friendshipstatus", native_enum=False, create_constraint=True, length=32
            ),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("requester_id <> addressee_id", name=op.f("ck_friendships_distinct_users")),
        sa.ForeignKeyConstraint(
            ["addressee_id"], ["users.id"], name=op.f("fk_friendships_addressee_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["requester_id"], ["users.id"], name=op.f("fk_friendships_requester_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_friendships")),
    )
    op.create_index(
        op.f("ix_friendships_addressee_id_status_requester_id"),
        "friendships",
        ["addressee_id", "status", "requester_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_friendships_requester_id_status_addressee_id"),
        "friendships",
        ["requester_id", "status", "addressee_id"],
        unique=False,
    )
    op.create_index(
        "uq_friendships_user_pair",
        "friendships",
        [
            sa.literal_column("LEAST(requester_id, addressee_id)"),
            sa.literal_column("GREATEST(requester_id, addressee_id)"),
        ],
        unique=True,
    )
    op.create_table(
        "groups",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.String(length=60), nullable=False),
        sa.Column("search_name", sa.Text(), nullable=False),
        sa.Column("description", sa.String(length=500), nullable=True),
        sa.Column("requires_approval", sa.Boolean(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("member_revision", sa.Integer(), nullable=False),
        sa.Column("last_joined_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("char_length(name) >= 3", name=op.f("ck_groups_name_length")),
        sa.ForeignKeyConstraint(["owner_id"], ["users.id"], name=op.f("fk_groups_owner_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_groups")),
    )
    op.create_index(op.f("ix_groups_last_joined_at"), "groups", ["last_joined_at"], unique=False)
    op.create_index(op.f("ix_groups_owner_id"), "groups", ["owner_id"], unique=False)
    op.create_index(
        op.f("ix_groups_search_name"),
        "groups",
        ["search_name"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"search_name": "gin_trgm_ops"},
    )
    op.create_table(
        "media",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["owner_id"], ["users.id"], name=op.f("fk_media_owner_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_media")),
    )
    op.create_index(op.f("ix_media_owner_id"), "media", ["owner_id"], unique=False)
    op.create_table(
        "notifications",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("actor_id", sa.Uuid(), nullable=True),
        sa.Column(
            "kind",
            sa.Enum(
                "hunt_invitation",
                "hunt_invitation_accepted",
                "hunt_invitation_declined",
                "hunt_invitation_removed",
                "hunt_changed",
                "hunt_cancelled",
                "hunt_started",
                "hunt_request",
                "hunt_request_accepted",
                "hunt_request_declined",
                "hunt_stand_assigned",
                "friend_request",
                "friend_request_accepted",
                "group_request",
                "group_request_accepted",
                "territory_shared",
                "territory_transferred",
                "post_commented",
                name="notificationkind",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("subject_id", sa.Uuid(), nullable=False),
        sa.Column("subject_name", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("read_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("is_mail_pending", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["actor_id"], ["users.id"], name=op.f("fk_notifications_actor_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_notifications_user_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notifications")),
    )
    op.create_index(op.f("ix_notifications_actor_id"), "notifications", ["actor_id"], unique=False)
    op.create_index(
        "ix_notifications_pending_mail",
        "notifications",
        ["created_at"],
        unique=False,
        postgresql_where=sa.text("is_mail_pending"),
    )
    op.create_index(
        op.f("ix_notifications_user_id_created_at"), "notifications", ["user_id", "created_at"], unique=False
    )
    op.create_table(
        "posting_suspensions",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("ends_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_posting_suspensions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_posting_suspensions")),
    )
    op.create_table(
        "territories",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.String(length=80), nullable=False),
        sa.Column("revision", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["owner_id"], ["users.id"], name=op.f("fk_territories_owner_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_territories")),
    )
    op.create_index(op.f("ix_territories_owner_id"), "territories", ["owner_id"], unique=False)
    op.create_table(
        "write_receipts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_write_receipts_user_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_write_receipts")),
    )
    op.create_index(op.f("ix_write_receipts_user_id"), "write_receipts", ["user_id"], unique=False)
    op.create_table(
        "features",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("territory_id", sa.Uuid(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "boundary", "drive", "poi", name="featuretype", native_enum=False, create_constraint=True, length=32
            ),
            nullable=False,
        ),
        sa.Column("name", sa.String(length=80), nullable=False),
        sa.Column(
            "category",
            sa.Enum(
                "stand",
                "feeder",
                "hide",
                "animal",
                "habitat",
                "other",
                name="featurecategory",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("stand_number", sa.Integer(), nullable=True),
        sa.Column("geometry", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("vertex_count", sa.Integer(), nullable=False),
        sa.Column("notes", sa.Text(), nullable=True),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted", sa.Boolean(), nullable=False),
        sa.Column("revision", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["territory_id"], ["territories.id"], name=op.f("fk_features_territory_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_features")),
    )
    op.create_index(op.f("ix_features_territory_id_revision"), "features", ["territory_id", "revision"], unique=False)
    op.create_table(
        "group_members",
        sa.Column("group_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "role",
            sa.Enum("admin", "member", name="grouprole", native_enum=False, create_constraint=True, length=32),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum(
                "requested", "active", name="membershipstatus", native_enum=False, create_constraint=True, length=32
            ),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["group_id"], ["groups.id"], name=op.f("fk_group_members_group_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_group_members_user_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("group_id", "user_id", name=op.f("pk_group_members")),
    )
    op.create_index(
        op.f("ix_group_members_group_id_status_role"), "group_members", ["group_id", "status", "role"], unique=False
    )
    op.create_index(op.f("ix_group_members_user_id"), "group_members", ["user_id"], unique=False)
    op.create_table(
        "hunt_days",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("organiser_id", sa.Uuid(), nullable=False),
        sa.Column("territory_id", sa.Uuid(), nullable=True),
        sa.Column("group_id", sa.Uuid(), nullable=True),
        sa.Column("title", sa.String(length=80), nullable=False),
        sa.Column("notes", sa.Text(), nullable=True),
        sa.Column("starts_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("ends_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column("is_community_event", sa.Boolean(), nullable=False),
        sa.Column(
            "state",
            sa.Enum(
                "scheduled",
                "live",
                "ended",
                "cancelled",
                name="huntstate",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("live_started_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("live_ended_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("revision", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("ends_at > starts_at", name=op.f("ck_hunt_days_time_order")),
        sa.ForeignKeyConstraint(["group_id"], ["groups.id"], name=op.f("fk_hunt_days_group_id"), ondelete="SET NULL"),
        sa.ForeignKeyConstraint(
            ["organiser_id"], ["users.id"], name=op.f("fk_hunt_days_organiser_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["territory_id"], ["territories.id"], name=op.f("fk_hunt_days_territory_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_hunt_days")),
    )
    op.create_index(op.f("ix_hunt_days_group_id"), "hunt_days", ["group_id"], unique=False)
    op.create_index(
        op.f("ix_hunt_days_live_started_at"),
        "hunt_days",
        ["live_started_at"],
        unique=False,
        postgresql_where=sa.text("state = 'live'"),
    )
    op.create_index(op.f("ix_hunt_days_organiser_id"), "hunt_days", ["organiser_id"], unique=False)
    op.create_index(
        op.f("ix_hunt_days_starts_at"),
        "hunt_days",
        ["starts_at"],
        unique=False,
        postgresql_where=sa.text("is_community_event"),
    )
    op.create_index(op.f("ix_hunt_days_territory_id"), "hunt_days", ["territory_id"], unique=False)
    op.create_table(
        "posts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("text", sa.String(length=2000), nullable=False),
        sa.Column(
            "audience",
            sa.Enum(
                "friends", "group", "public", name="audience", native_enum=False, create_constraint=True, length=32
            ),
            nullable=False,
        ),
        sa.Column("group_id", sa.Uuid(), nullable=True),
        sa.Column("media_keys", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column(
            "state",
            sa.Enum(
                "published",
                "under_review",
                "deleted",
                name="poststate",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("received_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("edited_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "(audience = 'group') = (group_id IS NOT NULL)", name=op.f("ck_posts_group_matches_audience")
        ),
        sa.CheckConstraint("cardinality(media_keys) <= 4", name=op.f("ck_posts_photo_count")),
        sa.ForeignKeyConstraint(["author_id"], ["users.id"], name=op.f("fk_posts_author_id"), ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["group_id"], ["groups.id"], name=op.f("fk_posts_group_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_posts")),
    )
    op.create_index(
        op.f("ix_posts_author_id_received_at_id"), "posts", ["author_id", "received_at", "id"], unique=False
    )
    op.create_index(
        "ix_posts_friends_feed",
        "posts",
        ["author_id", "received_at", "id"],
        unique=False,
        postgresql_where="state = 'published' AND audience <> 'group'",
    )
    op.create_index(
        "ix_posts_group_feed",
        "posts",
        ["group_id", "received_at", "id"],
        unique=False,
        postgresql_where="state = 'published' AND audience = 'group'",
    )
    op.create_index(op.f("ix_posts_group_id"), "posts", ["group_id"], unique=False)
    op.create_index(
        op.f("ix_posts_media_keys"),
        "posts",
        ["media_keys"],
        unique=False,
        postgresql_using="gin",
        postgresql_with={"fastupdate": "off"},
    )
    op.create_index(
        "ix_posts_public_feed",
        "posts",
        ["received_at", "id"],
        unique=False,
        postgresql_where="state = 'published' AND audience = 'public'",
    )
    op.create_table(
        "sentinel_observations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "category",
            sa.Enum(
                "wildlife_damage",
                "disease_or_death",
                "incident",
                "other",
                name="observationcategory",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lon", sa.Double(), nullable=False),
        sa.Column("accuracy_m", sa.Double(), nullable=True),
        sa.Column("description", sa.String(length=1000), nullable=False),
        sa.Column("media_key", sa.Uuid(), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "submitted",
                "received",
                "closed",
                name="observationstatus",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "lat BETWEEN -90 AND 90 AND lon BETWEEN -180 AND 180", name=op.f("ck_sentinel_observations_position_range")
        ),
        sa.ForeignKeyConstraint(
            ["media_key"], ["media.id"], name=op.f("fk_sentinel_observations_media_key"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_sentinel_observations_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sentinel_observations")),
    )
    op.create_index(op.f("ix_sentinel_observations_media_key"), "sentinel_observations", ["media_key"], unique=False)
    op.create_index(
        op.f("ix_sentinel_observations_status_created_at"),
        "sentinel_observations",
        ["status", "created_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_sentinel_observations_user_id_created_at"),
        "sentinel_observations",
        ["user_id", "created_at"],
        unique=False,
    )
    op.create_table(
        "territory_links",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("territory_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("is_revoked", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["territory_id"], ["territories.id"], name=op.f("fk_territory_links_territory_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_territory_links")),
    )
    op.create_index(op.f("ix_territory_links_territory_id"), "territory_links", ["territory_id"], unique=False)
    op.create_table(
        "territory_shares",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("territory_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("group_id", sa.Uuid(), nullable=True),
        sa.Column(
            "role",
            sa.Enum("viewer", "editor", name="sharerole", native_enum=False, create_constraint=True, length=32),
            nullable=False,
        ),
        sa.CheckConstraint("num_nonnulls(user_id, group_id) = 1", name=op.f("ck_territory_shares_one_recipient")),
        sa.ForeignKeyConstraint(
            ["group_id"], ["groups.id"], name=op.f("fk_territory_shares_group_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["territory_id"], ["territories.id"], name=op.f("fk_territory_shares_territory_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_territory_shares_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_territory_shares")),
        sa.UniqueConstraint("territory_id", "group_id", name=op.f("uq_territory_shares_territory_id_group_id")),
        sa.UniqueConstraint("territory_id", "user_id", name=op.f("uq_territory_shares_territory_id_user_id")),
    )
    op.create_index(op.f("ix_territory_shares_group_id"), "territory_shares", ["group_id"], unique=False)
    op.create_index(op.f("ix_territory_shares_user_id"), "territory_shares", ["user_id"], unique=False)
    op.create_table(
        "animal_reports",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("hunt_day_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("hunter_id", sa.Uuid(), nullable=True),
        sa.Column("guest_name", sa.String(length=40), nullable=True),
        sa.Column(
            "kind",
            sa.Enum(
                "seen",
                "shot",
                "wounded",
                "missed",
                name="reportkind",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "species",
            sa.Enum(
                "wild_boar",
                "roe_deer",
                "red_deer",
                "fallow_deer",
                "sika_deer",
                "mouflon",
                "chamois",
                "pyrenean_chamois",
                "alpine_ibex",
                "brown_hare",
                "mountain_hare",
                "rabbit",
                "alpine_marmot",
                "pheasant",
                "grey_partridge",
                "red_legged_partridge",
                "black_grouse",
                "rock_ptarmigan",
                "woodcock",
                "wood_pigeon",
                "collared_dove",
                "quail",
                "song_thrush",
                "redwing",
                "fieldfare",
                "blackbird",
                "mallard",
                "teal",
                "wigeon",
                "pintail",
                "shoveler",
                "gadwall",
                "greylag_goose",
                "canada_goose",
                "coot",
                "common_snipe",
                "red_fox",
                "badger",
                "stone_marten",
                "pine_marten",
                "raccoon",
                "coypu",
                "muskrat",
                "carrion_crow",
                "rook",
                "magpie",
                "jay",
                "wolf",
                "lynx",
                "other",
                name="species",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("species_name", sa.String(length=40), nullable=True),
        sa.Column("count", sa.Integer(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lon", sa.Double(), nullable=False),
        sa.Column("note", sa.String(length=500), nullable=True),
        sa.Column(
            "sex",
            sa.Enum("male", "female", name="animalsex", native_enum=False, create_constraint=True, length=32),
            nullable=True,
        ),
        sa.Column("weight_kg", sa.Double(), nullable=True),
        sa.Column("tag_number", sa.String(length=30), nullable=True),
        sa.Column(
            "search_outcome",
            sa.Enum("found", "not_found", name="searchoutcome", native_enum=False, create_constraint=True, length=32),
            nullable=True,
        ),
        sa.Column("is_deleted", sa.Boolean(), nullable=False),
        sa.Column("creation_revision", sa.Integer(), nullable=False),
        sa.Column("revision", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("count BETWEEN 1 AND 50", name=op.f("ck_animal_reports_count_range")),
        sa.CheckConstraint(
            "lat BETWEEN -90 AND 90 AND lon BETWEEN -180 AND 180", name=op.f("ck_animal_reports_coordinate_range")
        ),
        sa.ForeignKeyConstraint(
            ["hunt_day_id"], ["hunt_days.id"], name=op.f("fk_animal_reports_hunt_day_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["hunter_id"], ["users.id"], name=op.f("fk_animal_reports_hunter_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_animal_reports_user_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_animal_reports")),
    )
    op.create_index(
        op.f("ix_animal_reports_hunt_day_id_revision"), "animal_reports", ["hunt_day_id", "revision"], unique=False
    )
    op.create_index(op.f("ix_animal_reports_hunter_id"), "animal_reports", ["hunter_id"], unique=False)
    op.create_index(op.f("ix_animal_reports_user_id"), "animal_reports", ["user_id"], unique=False)
    op.create_table(
        "briefing_acknowledgements",
        sa.Column("hunt_day_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("briefing_updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["hunt_day_id"], ["hunt_days.id"], name=op.f("fk_briefing_acknowledgements_hunt_day_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_briefing_acknowledgements_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("hunt_day_id", "user_id", name=op.f("pk_briefing_acknowledgements")),
    )
    op.create_index(
        op.f("ix_briefing_acknowledgements_user_id"), "briefing_acknowledgements", ["user_id"], unique=False
    )
    op.create_table(
        "briefings",
        sa.Column("hunt_day_id", sa.Uuid(), nullable=False),
        sa.Column("meeting_point", sa.String(length=120), nullable=False),
        sa.Column("instructions", sa.String(length=4000), nullable=False),
        sa.Column("horn_code", sa.String(length=1000), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["hunt_day_id"], ["hunt_days.id"], name=op.f("fk_briefings_hunt_day_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("hunt_day_id", name=op.f("pk_briefings")),
    )
    op.create_table(
        "comments",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("post_id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("text", sa.String(length=500), nullable=False),
        sa.Column("is_deleted", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["author_id"], ["users.id"], name=op.f("fk_comments_author_id"), ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["post_id"], ["posts.id"], name=op.f("fk_comments_post_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_comments")),
    )
    op.create_index(op.f("ix_comments_author_id"), "comments", ["author_id"], unique=False)
    op.create_index(op.f("ix_comments_post_id"), "comments", ["post_id"], unique=False)
    op.create_table(
        "drive_sessions",
        sa.Column("hunt_day_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("drive_id", sa.Uuid(), nullable=False),
        sa.Column("drive_name", sa.String(length=80), nullable=False),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("ended_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint("ended_at >= started_at", name=op.f("ck_drive_sessions_time_order")),
        sa.ForeignKeyConstraint(
            ["hunt_day_id"], ["hunt_days.id"], name=op.f("fk_drive_sessions_hunt_day_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("hunt_day_id", "id", name=op.f("pk_drive_sessions")),
    )
    op.create_table(
        "emergency_alerts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("hunt_day_id", sa.Uuid(), nullable=False),
        sa.Column("sender_id", sa.Uuid(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=True),
        sa.Column("lon", sa.Double(), nullable=True),
        sa.Column("accuracy_m", sa.Double(), nullable=True),
        sa.Column("recorded_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("revision", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("resolved_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "lat BETWEEN -90 AND 90 AND lon BETWEEN -180 AND 180", name=op.f("ck_emergency_alerts_coordinate_range")
        ),
        sa.CheckConstraint(
            "num_nulls(lat, lon, accuracy_m, recorded_at) IN (0, 4)", name=op.f("ck_emergency_alerts_complete_position")
        ),
        sa.ForeignKeyConstraint(
            ["hunt_day_id"], ["hunt_days.id"], name=op.f("fk_emergency_alerts_hunt_day_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["sender_id"], ["users.id"], name=op.f("fk_emergency_alerts_sender_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_emergency_alerts")),
    )
    op.create_index(op.f("ix_emergency_alerts_hunt_day_id"), "emergency_alerts", ["hunt_day_id"], unique=False)
    op.create_index(op.f("ix_emergency_alerts_sender_id"), "emergency_alerts", ["sender_id"], unique=False)
    op.create_table(
        "invitation_writes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("hunt_day_id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["author_id"], ["users.id"], name=op.f("fk_invitation_writes_author_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["hunt_day_id"], ["hunt_days.id"], name=op.f("fk_invitation_writes_hunt_day_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_invitation_writes")),
    )
    op.create_index(op.f("ix_invitation_writes_author_id"), "invitation_writes", ["author_id"], unique=False)
    op.create_index(op.f("ix_invitation_writes_hunt_day_id"), "invitation_writes", ["hunt_day_id"], unique=False)
    op.create_table(
        "invitations",
        sa.Column("hunt_day_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "invited",
                "accepted",
                "declined",
                "requested",
                name="invitationstatus",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["hunt_day_id"], ["hunt_days.id"], name=op.f("fk_invitations_hunt_day_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_invitations_user_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("hunt_day_id", "user_id", name=op.f("pk_invitations")),
    )
    op.create_index(op.f("ix_invitations_user_id"), "invitations", ["user_id"], unique=False)
    op.create_table(
        "likes",
        sa.Column("post_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(["post_id"], ["posts.id"], name=op.f("fk_likes_post_id"), ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_likes_user_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("post_id", "user_id", name=op.f("pk_likes")),
    )
    op.create_index(op.f("ix_likes_user_id"), "likes", ["user_id"], unique=False)
    op.create_table(
        "live_messages",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("hunt_day_id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("text", sa.String(length=500), nullable=False),
        sa.Column("revision", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["author_id"], ["users.id"], name=op.f("fk_live_messages_author_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["hunt_day_id"], ["hunt_days.id"], name=op.f("fk_live_messages_hunt_day_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_live_messages")),
    )
    op.create_index(op.f("ix_live_messages_author_id"), "live_messages", ["author_id"], unique=False)
    op.create_index(
        op.f("ix_live_messages_hunt_day_id_revision"), "live_messages", ["hunt_day_id", "revision"], unique=False
    )
    op.create_table(
        "position_fixes",
        sa.Column("hunt_day_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("recorded_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lon", sa.Double(), nullable=False),
        sa.Column("accuracy_m", sa.Double(), nullable=False),
        sa.CheckConstraint(
            "lat BETWEEN -90 AND 90 AND lon BETWEEN -180 AND 180", name=op.f("ck_position_fixes_coordinate_range")
        ),
        sa.ForeignKeyConstraint(
            ["hunt_day_id"], ["hunt_days.id"], name=op.f("fk_position_fixes_hunt_day_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_position_fixes_user_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("hunt_day_id", "user_id", "recorded_at", name=op.f("pk_position_fixes")),
    )
    op.create_index(op.f("ix_position_fixes_user_id"), "position_fixes", ["user_id"], unique=False)
    op.create_table(
        "roster_entries",
        sa.Column("hunt_day_id", sa.Uuid(), nullable=False),
        sa.Column("person_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("guest_name", sa.String(length=40), nullable=True),
        sa.Column(
            "role",
            sa.Enum(
                "shooter",
                "beater",
                "dog_handler",
                "companion",
                name="huntrole",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "attendance",
            sa.Enum(
                "unknown", "present", "absent", name="attendance", native_enum=False, create_constraint=True, length=32
            ),
            nullable=False,
        ),
        sa.Column("is_licence_checked", sa.Boolean(), nullable=False),
        sa.CheckConstraint("num_nonnulls(user_id, guest_name) = 1", name=op.f("ck_roster_entries_user_or_guest")),
        sa.CheckConstraint("user_id = person_id", name=op.f("ck_roster_entries_person_is_user")),
        sa.ForeignKeyConstraint(
            ["hunt_day_id"], ["hunt_days.id"], name=op.f("fk_roster_entries_hunt_day_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_roster_entries_user_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("hunt_day_id", "person_id", name=op.f("pk_roster_entries")),
    )
    op.create_index(op.f("ix_roster_entries_user_id"), "roster_entries", ["user_id"], unique=False)
    op.create_table(
        "stand_plans",
        sa.Column("hunt_day_id", sa.Uuid(), nullable=False),
        sa.Column("drive_id", sa.Uuid(), nullable=False),
        sa.Column("drive_name", sa.String(length=80), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["hunt_day_id"], ["hunt_days.id"], name=op.f("fk_stand_plans_hunt_day_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("hunt_day_id", "drive_id", name=op.f("pk_stand_plans")),
    )
    op.create_table(
        "alert_acknowledgements",
        sa.Column("alert_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["alert_id"], ["emergency_alerts.id"], name=op.f("fk_alert_acknowledgements_alert_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_alert_acknowledgements_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("alert_id", "user_id", name=op.f("pk_alert_acknowledgements")),
    )
    op.create_index(op.f("ix_alert_acknowledgements_user_id"), "alert_acknowledgements", ["user_id"], unique=False)
    op.create_table(
        "content_flags",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("reporter_id", sa.Uuid(), nullable=True),
        sa.Column("post_id", sa.Uuid(), nullable=True),
        sa.Column("comment_id", sa.Uuid(), nullable=True),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column(
            "reason",
            sa.Enum(
                "harassment",
                "shocking",
                "illegal",
                "spam",
                "other",
                name="flagreason",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("note", sa.String(length=500), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("resolved_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint("num_nonnulls(post_id, comment_id, user_id) = 1", name=op.f("ck_content_flags_one_subject")),
        sa.ForeignKeyConstraint(
            ["comment_id"], ["comments.id"], name=op.f("fk_content_flags_comment_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["post_id"], ["posts.id"], name=op.f("fk_content_flags_post_id"), ondelete="CASCADE"),
        sa.ForeignKeyConstraint(
            ["reporter_id"], ["users.id"], name=op.f("fk_content_flags_reporter_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_content_flags_user_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_content_flags")),
        sa.UniqueConstraint("comment_id", "reporter_id", name=op.f("uq_content_flags_comment_id_reporter_id")),
        sa.UniqueConstraint("post_id", "reporter_id", name=op.f("uq_content_flags_post_id_reporter_id")),
    )
    op.create_index(op.f("ix_content_flags_reporter_id"), "content_flags", ["reporter_id"], unique=False)
    op.create_index(op.f("ix_content_flags_user_id"), "content_flags", ["user_id"], unique=False)
    op.create_index(
        "uq_content_flags_open_user",
        "content_flags",
        ["user_id", "reporter_id"],
        unique=True,
        postgresql_where="resolved_at IS NULL",
    )
    op.create_table(
        "stand_assignments",
        sa.Column("hunt_day_id", sa.Uuid(), nullable=False),
        sa.Column("person_id", sa.Uuid(), nullable=False),
        sa.Column("drive_id", sa.Uuid(), nullable=False),
        sa.Column("stand_id", sa.Uuid(), nullable=False),
        sa.Column("stand_number", sa.Integer(), nullable=False),
        sa.Column("stand_name", sa.String(length=80), nullable=False),
        sa.Column("is_manual", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["hunt_day_id", "drive_id"],
            ["stand_plans.hunt_day_id", "stand_plans.drive_id"],
            name=op.f("fk_stand_assignments_hunt_day_id_drive_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["hunt_day_id", "person_id"],
            ["roster_entries.hunt_day_id", "roster_entries.person_id"],
            name=op.f("fk_stand_assignments_hunt_day_id_person_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("hunt_day_id", "person_id", "drive_id", name=op.f("pk_stand_assignments")),
        sa.UniqueConstraint(
            "hunt_day_id", "drive_id", "stand_id", name=op.f("uq_stand_assignments_hunt_day_id_drive_id_stand_id")
        ),
    )
    op.create_table(
        "stand_check_ins",
        sa.Column("hunt_day_id", sa.Uuid(), nullable=False),
        sa.Column("person_id", sa.Uuid(), nullable=False),
        sa.Column("drive_id", sa.Uuid(), nullable=False),
        sa.Column("stand_id", sa.Uuid(), nullable=True),
        sa.Column("recorded_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["hunt_day_id", "person_id"],
            ["roster_entries.hunt_day_id", "roster_entries.person_id"],
            name=op.f("fk_stand_check_ins_hunt_day_id_person_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("hunt_day_id", "person_id", "drive_id", name=op.f("pk_stand_check_ins")),
    )
    # users and media refer to each other, so this key follows both tables.
    op.create_foreign_key(op.f("fk_users_photo_key"), "users", "media", ["photo_key"], ["id"], ondelete="SET NULL")


def downgrade() -> None:
    op.drop_constraint(op.f("fk_users_photo_key"), "users")
    op.drop_table("stand_check_ins")
    op.drop_table("stand_assignments")
    op.drop_index("uq_content_flags_open_user", table_name="content_flags", postgresql_where="resolved_at IS NULL")
    op.drop_index(op.f("ix_content_flags_user_id"), table_name="content_flags")
    op.drop_index(op.f("ix_content_flags_reporter_id"), table_name="content_flags")
    op.drop_table("content_flags")
    op.drop_index(op.f("ix_alert_acknowledgements_user_id"), table_name="alert_acknowledgements")
    op.drop_table("alert_acknowledgements")
    op.drop_table("stand_plans")
    op.drop_index(op.f("ix_roster_entries_user_id"), table_name="roster_entries")
    op.drop_table("roster_entries")
    op.drop_index(op.f("ix_position_fixes_user_id"), table_name="position_fixes")
    op.drop_table("position_fixes")
    op.drop_index(op.f("ix_live_messages_hunt_day_id_revision"), table_name="live_messages")
    op.drop_index(op.f("ix_live_messages_author_id"), table_name="live_messages")
    op.drop_table("live_messages")
    op.drop_index(op.f("ix_likes_user_id"), table_name="likes")
    op.drop_table("likes")
    op.drop_index(op.f("ix_invitations_user_id"), table_name="invitations")
    op.drop_table("invitations")
    op.drop_index(op.f("ix_invitation_writes_hunt_day_id"), table_name="invitation_writes")
    op.drop_index(op.f("ix_invitation_writes_author_id"), table_name="invitation_writes")
    op.drop_table("invitation_writes")
    op.drop_index(op.f("ix_emergency_alerts_sender_id"), table_name="emergency_alerts")
    op.drop_index(op.f("ix_emergency_alerts_hunt_day_id"), table_name="emergency_alerts")
    op.drop_table("emergency_alerts")
    op.drop_table("drive_sessions")
    op.drop_index(op.f("ix_comments_post_id"), table_name="comments")
    op.drop_index(op.f("ix_comments_author_id"), table_name="comments")
    op.drop_table("comments")
    op.drop_table("briefings")
    op.drop_index(op.f("ix_briefing_acknowledgements_user_id"), table_name="briefing_acknowledgements")
    op.drop_table("briefing_acknowledgements")
    op.drop_index(op.f("ix_animal_reports_user_id"), table_name="animal_reports")
    op.drop_index(op.f("ix_animal_reports_hunter_id"), table_name="animal_reports")
    op.drop_index(op.f("ix_animal_reports_hunt_day_id_revision"), table_name="animal_reports")
    op.drop_table("animal_reports")
    op.drop_index(op.f("ix_territory_shares_user_id"), table_name="territory_shares")
    op.drop_index(op.f("ix_territory_shares_group_id"), table_name="territory_shares")
    op.drop_table("territory_shares")
    op.drop_index(op.f("ix_territory_links_territory_id"), table_name="territory_links")
    op.drop_table("territory_links")
    op.drop_index(op.f("ix_sentinel_observations_user_id_created_at"), table_name="sentinel_observations")
    op.drop_index(op.f("ix_sentinel_observations_status_created_at"), table_name="sentinel_observations")
    op.drop_index(op.f("ix_sentinel_observations_media_key"), table_name="sentinel_observations")
    op.drop_table("sentinel_observations")
    op.drop_index(
        "ix_posts_public_feed", table_name="posts", postgresql_where="state = 'published' AND audience = 'public'"
    )
    op.drop_index(
        op.f("ix_posts_media_keys"), table_name="posts", postgresql_using="gin", postgresql_with={"fastupdate": "off"}
    )
    op.drop_index(op.f("ix_posts_group_id"), table_name="posts")
    op.drop_index(
        "ix_posts_group_feed", table_name="posts", postgresql_where="state = 'published' AND audience = 'group'"
    )
    op.drop_index(
        "ix_posts_friends_feed", table_name="posts", postgresql_where="state = 'published' AND audience <> 'group'"
    )
    op.drop_index(op.f("ix_posts_author_id_received_at_id"), table_name="posts")
    op.drop_table("posts")
    op.drop_index(op.f("ix_hunt_days_territory_id"), table_name="hunt_days")
    op.drop_index(
        op.f("ix_hunt_days_starts_at"), table_name="hunt_days", postgresql_where=sa.text("is_community_event")
    )
    op.drop_index(op.f("ix_hunt_days_organiser_id"), table_name="hunt_days")
    op.drop_index(
        op.f("ix_hunt_days_live_started_at"), table_name="hunt_days", postgresql_where=sa.text("state = 'live'")
    )
    op.drop_index(op.f("ix_hunt_days_group_id"), table_name="hunt_days")
    op.drop_table("hunt_days")
    op.drop_index(op.f("ix_group_members_user_id"), table_name="group_members")
    op.drop_index(op.f("ix_group_members_group_id_status_role"), table_name="group_members")
    op.drop_table("group_members")
    op.drop_index(op.f("ix_features_territory_id_revision"), table_name="features")
    op.drop_table("features")
    op.drop_index(op.f("ix_write_receipts_user_id"), table_name="write_receipts")
    op.drop_table("write_receipts")
    op.drop_index(op.f("ix_territories_owner_id"), table_name="territories")
    op.drop_table("territories")
    op.drop_table("posting_suspensions")
    op.drop_index(op.f("ix_notifications_user_id_created_at"), table_name="notifications")
    op.drop_index(
        "ix_notifications_pending_mail", table_name="notifications", postgresql_where=sa.text("is_mail_pending")
    )
    op.drop_index(op.f("ix_notifications_actor_id"), table_name="notifications")
    op.drop_table("notifications")
    op.drop_index(op.f("ix_media_owner_id"), table_name="media")
    op.drop_table("media")
    op.drop_index(
        op.f("ix_groups_search_name"),
        table_name="groups",
        postgresql_using="gin",
        postgresql_ops={"search_name": "gin_trgm_ops"},
    )
    op.drop_index(op.f("ix_groups_owner_id"), table_name="groups")
    op.drop_index(op.f("ix_groups_last_joined_at"), table_name="groups")
    op.drop_table("groups")
    op.drop_index("uq_friendships_user_pair", table_name="friendships")
    op.drop_index(op.f("ix_friendships_requester_id_status_addressee_id"), table_name="friendships")
    op.drop_index(op.f("ix_friendships_addressee_id_status_requester_id"), table_name="friendships")
    op.drop_table("friendships")
    op.drop_index(op.f("ix_blocks_blocked_id"), table_name="blocks")
    op.drop_table("blocks")
    op.drop_index(op.f("ix_auth_sessions_user_id"), table_name="auth_sessions")
    op.drop_table("auth_sessions")
    op.drop_index(op.f("ix_users_search_name_id_country"), table_name="users")
    op.drop_index(
        op.f("ix_users_search_name"),
        table_name="users",
        postgresql_using="gin",
        postgresql_ops={"search_name": "gin_trgm_ops"},
    )
    op.drop_index(op.f("ix_users_photo_key"), table_name="users")
    op.drop_table("users")
