"""Create the schema"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "apple_nonces",
        sa.Column("value", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("value", name=op.f("pk_apple_nonces")),
    )
    op.create_table(
        "sign_in_codes",
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("email", name=op.f("pk_sign_in_codes")),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column("apple_subject", sa.Text(), nullable=True),
        sa.Column("apple_refresh_token", sa.Text(), nullable=True),
        sa.Column("handle", sa.Text(), nullable=True),
        sa.Column("display_name", sa.Text(), nullable=True),
        sa.Column("share_cookbook", sa.Boolean(), nullable=False),
        sa.Column(
            "tier",
            sa.Enum("free", "trial", "pro", name="tier", native_enum=False, length=20),
            nullable=False,
        ),
        sa.Column("tier_expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("dictation_count", sa.Integer(), nullable=False),
        sa.Column("quota_charged_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("apple_subject", name=op.f("uq_users_apple_subject")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
        sa.UniqueConstraint("handle", name=op.f("uq_users_handle")),
    )
    op.create_table(
        "applied_mutations",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_applied_mutations_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_applied_mutations")),
    )
    op.create_table(
        "auth_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_auth_sessions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_auth_sessions")),
    )
    op.create_index(op.f("ix_auth_sessions_user_id"), "auth_sessions", ["user_id"], unique=False)
    op.create_table(
        "friendships",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("requester_id", sa.Uuid(), nullable=False),
        sa.Column("addressee_id", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "pending",
                "accepted",
                "declined",
                name="friendshipstatus",
                native_enum=False,
                length=20,
            ),
            nullable=False,
        ),
        sa.Column("is_withdrawn", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["addressee_id"],
            ["users.id"],
            name=op.f("fk_friendships_addressee_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["requester_id"],
            ["users.id"],
            name=op.f("fk_friendships_requester_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_friendships")),
    )
    op.create_index(
        op.f("ix_friendships_addressee_id"), "friendships", ["addressee_id"], unique=False
    )
    op.create_index(
        op.f("ix_friendships_requester_id"), "friendships", ["requester_id"], unique=False
    )
    op.create_index(
        "uq_friendships_user_pair",
        "friendships",
        [
            sa.literal_column("least(requester_id, addressee_id)"),
            sa.literal_column("greatest(requester_id, addressee_id)"),
        ],
        unique=True,
    )
    op.create_table(
        "households",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("invite_code", sa.Text(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["owner_id"], ["users.id"], name=op.f("fk_households_owner_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_households")),
        sa.UniqueConstraint("invite_code", name=op.f("uq_households_invite_code")),
    )
    op.create_index(op.f("ix_households_owner_id"), "households", ["owner_id"], unique=False)
    op.create_table(
        "photos",
        sa.Column("key", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["users.id"], name=op.f("fk_photos_owner_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("key", name=op.f("pk_photos")),
    )
    op.create_index(op.f("ix_photos_owner_id"), "photos", ["owner_id"], unique=False)
    op.create_table(
        "subscriptions",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "tier",
            sa.Enum("free", "trial", "pro", name="tier", native_enum=False, length=20),
            nullable=False,
        ),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_subscriptions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_subscriptions")),
    )
    op.create_index(op.f("ix_subscriptions_user_id"), "subscriptions", ["user_id"], unique=False)
    op.create_table(
        "household_members",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("household_id", sa.Uuid(), nullable=False),
        sa.Column("joined_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["household_id"],
            ["households.id"],
            name=op.f("fk_household_members_household_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_household_members_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_household_members")),
    )
    op.create_index(
        op.f("ix_household_members_household_id"),
        "household_members",
        ["household_id"],
        unique=False,
    )
    op.create_table(
        "recipes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("servings", sa.Integer(), nullable=True),
        sa.Column("prep_min", sa.Integer(), nullable=True),
        sa.Column("cook_min", sa.Integer(), nullable=True),
        sa.Column("tags", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("transcript", sa.Text(), nullable=True),
        sa.Column("language", sa.Text(), nullable=False),
        sa.Column(
            "source",
            sa.Enum(
                "dictated", "manual", "copied", name="recipesource", native_enum=False, length=20
            ),
            nullable=False,
        ),
        sa.Column("copied_from_id", sa.Uuid(), nullable=True),
        sa.Column("photo_key", sa.Uuid(), nullable=True),
        sa.Column("last_mutation_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("is_purged", sa.Boolean(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("household_id", sa.Uuid(), nullable=True),
        sa.Column(
            "scope_id",
            sa.Uuid(),
            sa.Computed("COALESCE(household_id, owner_id)", persisted=True),
            nullable=False,
        ),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["household_id"],
            ["households.id"],
            name=op.f("fk_recipes_household_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["users.id"], name=op.f("fk_recipes_owner_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["photo_key"], ["photos.key"], name=op.f("fk_recipes_photo_key"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_recipes")),
    )
    op.create_index(
        op.f("ix_recipes_deleted_at"),
        "recipes",
        ["deleted_at"],
        unique=False,
        postgresql_where="deleted_at IS NOT NULL AND NOT is_purged",
    )
    op.create_index(op.f("ix_recipes_household_id"), "recipes", ["household_id"], unique=False)
    op.create_index(op.f("ix_recipes_owner_id"), "recipes", ["owner_id"], unique=False)
    op.create_index(op.f("ix_recipes_photo_key"), "recipes", ["photo_key"], unique=False)
    op.create_index(
        op.f("ix_recipes_scope_id_created_at_id"),
        "recipes",
        ["scope_id", "created_at", "id"],
        unique=False,
        postgresql_where="deleted_at IS NULL",
    )
    op.create_index(
        op.f("ix_recipes_scope_id_revision"), "recipes", ["scope_id", "revision"], unique=False
    )
    op.create_table(
        "shopping_items",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("quantity", sa.Double(), nullable=True),
        sa.Column("unit", sa.Text(), nullable=True),
        sa.Column("note", sa.Text(), nullable=True),
        sa.Column("language", sa.Text(), nullable=False),
        sa.Column("recipe_id", sa.Uuid(), nullable=True),
        sa.Column("recipe_title", sa.Text(), nullable=True),
        sa.Column("week_start", sa.Date(), nullable=True),
        sa.Column("is_checked", sa.Boolean(), nullable=False),
        sa.Column("is_cleared", sa.Boolean(), nullable=False),
        sa.Column("is_edited", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("household_id", sa.Uuid(), nullable=True),
        sa.Column(
            "scope_id",
            sa.Uuid(),
            sa.Computed("COALESCE(household_id, owner_id)", persisted=True),
            nullable=False,
        ),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["household_id"],
            ["households.id"],
            name=op.f("fk_shopping_items_household_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["users.id"], name=op.f("fk_shopping_items_owner_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("scope_id", "id", name=op.f("pk_shopping_items")),
    )
    op.create_index(
        op.f("ix_shopping_items_household_id"), "shopping_items", ["household_id"], unique=False
    )
    op.create_index(
        op.f("ix_shopping_items_owner_id"), "shopping_items", ["owner_id"], unique=False
    )
    op.create_index(
        op.f("ix_shopping_items_scope_id_revision"),
        "shopping_items",
        ["scope_id", "revision"],
        unique=False,
    )
    op.create_table(
        "tombstones",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "record_type",
            sa.Enum(
                "recipe",
                "plan_entry",
                "shopping_item",
                name="recordtype",
                native_enum=False,
                length=20,
            ),
            nullable=False,
        ),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("household_id", sa.Uuid(), nullable=True),
        sa.Column(
            "scope_id",
            sa.Uuid(),
            sa.Computed("COALESCE(household_id, user_id)", persisted=True),
            nullable=False,
        ),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["household_id"],
            ["households.id"],
            name=op.f("fk_tombstones_household_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_tombstones_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("scope_id", "record_type", "id", name=op.f("pk_tombstones")),
    )
    op.create_index(
        op.f("ix_tombstones_household_id"), "tombstones", ["household_id"], unique=False
    )
    op.create_index(
        op.f("ix_tombstones_scope_id_revision"),
        "tombstones",
        ["scope_id", "revision"],
        unique=False,
    )
    op.create_index(op.f("ix_tombstones_user_id"), "tombstones", ["user_id"], unique=False)
    op.create_table(
        "ingredients",
        sa.Column("recipe_id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("quantity", sa.Double(), nullable=True),
        sa.Column("unit", sa.Text(), nullable=True),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("note", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["recipe_id"], ["recipes.id"], name=op.f("fk_ingredients_recipe_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("recipe_id", "position", name=op.f("pk_ingredients")),
    )
    op.create_table(
        "plan_entries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("recipe_id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("household_id", sa.Uuid(), nullable=True),
        sa.Column(
            "scope_id",
            sa.Uuid(),
            sa.Computed("COALESCE(household_id, owner_id)", persisted=True),
            nullable=False,
        ),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["household_id"],
            ["households.id"],
            name=op.f("fk_plan_entries_household_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["users.id"], name=op.f("fk_plan_entries_owner_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["recipe_id"],
            ["recipes.id"],
            name=op.f("fk_plan_entries_recipe_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("scope_id", "id", name=op.f("pk_plan_entries")),
    )
    op.create_index(
        op.f("ix_plan_entries_household_id"), "plan_entries", ["household_id"], unique=False
    )
    op.create_index(op.f("ix_plan_entries_owner_id"), "plan_entries", ["owner_id"], unique=False)
    op.create_index(op.f("ix_plan_entries_recipe_id"), "plan_entries", ["recipe_id"], unique=False)
    op.create_index(
        op.f("ix_plan_entries_scope_id_date"), "plan_entries", ["scope_id", "date"], unique=False
    )
    op.create_index(
        op.f("ix_plan_entries_scope_id_revision"),
        "plan_entries",
        ["scope_id", "revision"],
        unique=False,
    )
    op.create_table(
        "recipe_conflicts",
        sa.Column("recipe_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("mutation_id", sa.Uuid(), nullable=False),
        sa.Column(
            "superseded", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.ForeignKeyConstraint(
            ["recipe_id"],
            ["recipes.id"],
            name=op.f("fk_recipe_conflicts_recipe_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_recipe_conflicts_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint(
            "recipe_id", "user_id", "mutation_id", name=op.f("pk_recipe_conflicts")
        ),
    )
    op.create_index(
        op.f("ix_recipe_conflicts_user_id"), "recipe_conflicts", ["user_id"], unique=False
    )
    op.create_table(
        "steps",
        sa.Column("recipe_id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("timer_seconds", sa.Integer(), nullable=True),
        sa.ForeignKeyConstraint(
            ["recipe_id"], ["recipes.id"], name=op.f("fk_steps_recipe_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("recipe_id", "position", name=op.f("pk_steps")),
    )
    op.create_table(
        "suspended_plan_entries",
        sa.Column("scope_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("household_id", sa.Uuid(), nullable=True),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("recipe_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["household_id"],
            ["households.id"],
            name=op.f("fk_suspended_plan_entries_household_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["owner_id"],
            ["users.id"],
            name=op.f("fk_suspended_plan_entries_owner_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["recipe_id"],
            ["recipes.id"],
            name=op.f("fk_suspended_plan_entries_recipe_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("scope_id", "id", name=op.f("pk_suspended_plan_entries")),
    )
    op.create_index(
        op.f("ix_suspended_plan_entries_household_id"),
        "suspended_plan_entries",
        ["household_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_suspended_plan_entries_owner_id"),
        "suspended_plan_entries",
        ["owner_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_suspended_plan_entries_recipe_id"),
        "suspended_plan_entries",
        ["recipe_id"],
        unique=False,
    )


def downgrade() -> None:
    op.drop_index(op.f("ix_suspended_plan_entries_recipe_id"), table_name="suspended_plan_entries")
    op.drop_index(op.f("ix_suspended_plan_entries_owner_id"), table_name="suspended_plan_entries")
    op.drop_index(
        op.f("ix_suspended_plan_entries_household_id"), table_name="suspended_plan_entries"
    )
    op.drop_table("suspended_plan_entries")
    op.drop_table("steps")
    op.drop_index(op.f("ix_recipe_conflicts_user_id"), table_name="recipe_conflicts")
    op.drop_table("recipe_conflicts")
    op.drop_index(op.f("ix_plan_entries_scope_id_revision"), table_name="plan_entries")
    op.drop_index(op.f("ix_plan_entries_scope_id_date"), table_name="plan_entries")
    op.drop_index(op.f("ix_plan_entries_recipe_id"), table_name="plan_entries")
    op.drop_index(op.f("ix_plan_entries_owner_id"), table_name="plan_entries")
    op.drop_index(op.f("ix_plan_entries_household_id"), table_name="plan_entries")
    op.drop_table("plan_entries")
    op.drop_table("ingredients")
    op.drop_index(op.f("ix_tombstones_user_id"), table_name="tombstones")
    op.drop_index(op.f("ix_tombstones_scope_id_revision"), table_name="tombstones")
    op.drop_index(op.f("ix_tombstones_household_id"), table_name="tombstones")
    op.drop_table("tombstones")
    op.drop_index(op.f("ix_shopping_items_scope_id_revision"), table_name="shopping_items")
    op.drop_index(op.f("ix_shopping_items_owner_id"), table_name="shopping_items")
    op.drop_index(op.f("ix_shopping_items_household_id"), table_name="shopping_items")
    op.drop_table("shopping_items")
    op.drop_index(op.f("ix_recipes_scope_id_revision"), table_name="recipes")
    op.drop_index(
        op.f("ix_recipes_scope_id_created_at_id"),
        table_name="recipes",
        postgresql_where="deleted_at IS NULL",
    )
    op.drop_index(op.f("ix_recipes_photo_key"), table_name="recipes")
    op.drop_index(op.f("ix_recipes_owner_id"), table_name="recipes")
    op.drop_index(op.f("ix_recipes_household_id"), table_name="recipes")
    op.drop_index(
        op.f("ix_recipes_deleted_at"),
        table_name="recipes",
        postgresql_where="deleted_at IS NOT NULL AND NOT is_purged",
    )
    op.drop_table("recipes")
    op.drop_index(op.f("ix_household_members_household_id"), table_name="household_members")
    op.drop_table("household_members")
    op.drop_index(op.f("ix_subscriptions_user_id"), table_name="subscriptions")
    op.drop_table("subscriptions")
    op.drop_index(op.f("ix_photos_owner_id"), table_name="photos")
    op.drop_table("photos")
    op.drop_index(op.f("ix_households_owner_id"), table_name="households")
    op.drop_table("households")
    op.drop_index("uq_friendships_user_pair", table_name="friendships")
    op.drop_index(op.f("ix_friendships_requester_id"), table_name="friendships")
    op.drop_index(op.f("ix_friendships_addressee_id"), table_name="friendships")
    op.drop_table("friendships")
    op.drop_index(op.f("ix_auth_sessions_user_id"), table_name="auth_sessions")
    op.drop_table("auth_sessions")
    op.drop_table("applied_mutations")
    op.drop_table("users")
    op.drop_table("sign_in_codes")
    op.drop_table("apple_nonces")
