"""Create the tables."""

import sqlalchemy as sa
from alembic import op

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "jobs",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("payload", sa.JSON(none_as_null=True), nullable=False),
        sa.Column("run_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("is_running", sa.Boolean(), nullable=False),
        sa.Column("attempt_count", sa.BigInteger(), nullable=False),
        sa.Column("last_error", sa.Text(), nullable=True),
        sa.Column("failed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_jobs")),
    )
    with op.batch_alter_table("jobs", schema=None) as batch_op:
        batch_op.create_index(
            batch_op.f("ix_jobs_name_run_at"),
            ["name", "run_at"],
            unique=False,
            sqlite_where=sa.text("failed_at IS NULL"),
            postgresql_where=sa.text("failed_at IS NULL"),
        )

    op.create_table(
        "merchant_logos",
        sa.Column("merchant_id", sa.Text(), nullable=False),
        sa.Column("file_name", sa.Text(), nullable=False),
        sa.PrimaryKeyConstraint("merchant_id", name=op.f("pk_merchant_logos")),
    )
    op.create_table(
        "merchants",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("search_text", sa.Text(), nullable=False),
        sa.Column("phone", sa.Text(), nullable=True),
        sa.Column("website", sa.Text(), nullable=True),
        sa.Column("address", sa.Text(), nullable=True),
        sa.Column("lat", sa.Double(), nullable=True),
        sa.Column("lng", sa.Double(), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_merchants")),
    )
    op.create_table(
        "throttle_counters",
        sa.Column("scope", sa.Text(), nullable=False),
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column("attempt_count", sa.BigInteger(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("scope", "key", name=op.f("pk_throttle_counters")),
    )
    with op.batch_alter_table("throttle_counters", schema=None) as batch_op:
        batch_op.create_index(
            batch_op.f("ix_throttle_counters_expires_at"), ["expires_at"], unique=False
        )

    op.create_table(
        "users",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("username", sa.Text(), nullable=False),
        sa.Column("auth_subject", sa.Text(), nullable=False),
        sa.Column("display_name", sa.Text(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("password_hash", sa.Text(), nullable=False),
        sa.Column("home_states", sa.JSON(none_as_null=True), nullable=False),
        sa.Column("language", sa.Text(), nullable=False),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column("alerts_every_purchase", sa.Boolean(), nullable=False),
        sa.Column("alerts_above_amount_cents", sa.BigInteger(), nullable=True),
        sa.Column("alerts_declined", sa.Boolean(), nullable=False),
        sa.Column("first_signed_in_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("disabled_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("auth_subject", name=op.f("uq_users_auth_subject")),
        sa.UniqueConstraint("username", name=op.f("uq_users_username")),
    )
    op.create_table(
        "auth_sessions",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("user_id", sa.Text(), nullable=False),
        sa.Column("device_id", sa.Text(), nullable=True),
        sa.Column("device_name", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("last_used_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("code_verified_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_auth_sessions_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_auth_sessions")),
    )
    with op.batch_alter_table("auth_sessions", schema=None) as batch_op:
        batch_op.create_index(batch_op.f("ix_auth_sessions_user_id"), ["user_id"], unique=False)

    op.create_table(
        "cards",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("user_id", sa.Text(), nullable=False),
        sa.Column("processor_card_id", sa.Text(), nullable=False),
        sa.Column("last4", sa.Text(), nullable=False),
        sa.Column("network", sa.Text(), nullable=False),
        sa.Column("nickname", sa.Text(), nullable=True),
        sa.Column("status", sa.Text(), nullable=False),
        sa.Column("frozen_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("in_wallet", sa.Boolean(), nullable=False),
        sa.Column("settings_version", sa.BigInteger(), nullable=False),
        sa.Column("frozen_settings_version", sa.BigInteger(), nullable=True),
        sa.Column("confirmed_settings_version", sa.BigInteger(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_cards_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_cards")),
        sa.UniqueConstraint("processor_card_id", name=op.f("uq_cards_processor_card_id")),
    )
    with op.batch_alter_table("cards", schema=None) as batch_op:
        batch_op.create_index(batch_op.f("ix_cards_user_id"), ["user_id"], unique=False)

    op.create_table(
        "code_challenges",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("purpose", sa.Text(), nullable=False),
        sa.Column("user_id", sa.Text(), nullable=True),
        sa.Column("throttle_key", sa.Text(), nullable=False),
        sa.Column("code_seed", sa.Text(), nullable=True),
        sa.Column("code_expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_code_challenges_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_code_challenges")),
    )
    with op.batch_alter_table("code_challenges", schema=None) as batch_op:
        batch_op.create_index(batch_op.f("ix_code_challenges_user_id"), ["user_id"], unique=False)

    op.create_table(
        "known_devices",
        sa.Column("user_id", sa.Text(), nullable=False),
        sa.Column("device_id", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_known_devices_user_id")),
        sa.PrimaryKeyConstraint("user_id", "device_id", name=op.f("pk_known_devices")),
    )
    op.create_table(
        "alerts",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("user_id", sa.Text(), nullable=False),
        sa.Column("card_id", sa.Text(), nullable=False),
        sa.Column("transaction_id", sa.Text(), nullable=True),
        sa.Column("type", sa.Text(), nullable=False),
        sa.Column("details", sa.JSON(none_as_null=True), nullable=False),
        sa.Column("read", sa.Boolean(), nullable=False),
        sa.Column("response", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["card_id"], ["cards.id"], name=op.f("fk_alerts_card_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_alerts_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_alerts")),
    )
    with op.batch_alter_table("alerts", schema=None) as batch_op:
        batch_op.create_index(
            batch_op.f("ix_alerts_card_id_transaction_id"),
            ["card_id", "transaction_id"],
            unique=False,
        )
        batch_op.create_index("ix_alerts_paging", ["user_id", "created_at", "id"], unique=False)
        batch_op.create_index(
            "ix_alerts_unanswered",
            ["user_id", "created_at", "id"],
            unique=False,
            sqlite_where=sa.text("response = 'none' AND type IN ('suspicious', 'walletAdded')"),
            postgresql_where=sa.text("response = 'none' AND type IN ('suspicious', 'walletAdded')"),
        )
        batch_op.create_index(
            "ix_alerts_unread",
            ["user_id"],
            unique=False,
            sqlite_where=sa.text("NOT read"),
            postgresql_where=sa.text("NOT read"),
        )

    op.create_table(
        "audit_events",
        sa.Column("id", sa.BigInteger().with_variant(sa.Integer(), "sqlite"), nullable=False),
        sa.Column("user_id", sa.Text(), nullable=False),
        sa.Column("card_id", sa.Text(), nullable=True),
        sa.Column("action", sa.Text(), nullable=False),
        sa.Column("actor", sa.Text(), nullable=False),
        sa.Column("device_name", sa.Text(), nullable=True),
        sa.Column("details", sa.JSON(none_as_null=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["card_id"], ["cards.id"], name=op.f("fk_audit_events_card_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_audit_events_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_audit_events")),
    )
    with op.batch_alter_table("audit_events", schema=None) as batch_op:
        batch_op.create_index(
            batch_op.f("ix_audit_events_user_id_id"), ["user_id", "id"], unique=False
        )

    op.create_table(
        "authorization_overrides",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("card_id", sa.Text(), nullable=False),
        sa.Column("merchant_id", sa.Text(), nullable=False),
        sa.Column("declined_transaction_id", sa.Text(), nullable=False),
        sa.Column("rule_keys", sa.JSON(none_as_null=True), nullable=False),
        sa.Column("max_amount_cents", sa.BigInteger(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("cancelled_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("consuming_transaction_id", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["card_id"], ["cards.id"], name=op.f("fk_authorization_overrides_card_id")
        ),
        sa.ForeignKeyConstraint(
            ["merchant_id"], ["merchants.id"], name=op.f("fk_authorization_overrides_merchant_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_authorization_overrides")),
    )
    with op.batch_alter_table("authorization_overrides", schema=None) as batch_op:
        batch_op.create_index(
            batch_op.f("ix_authorization_overrides_card_id_expires_at"),
            ["card_id", "expires_at"],
            unique=False,
        )

    op.create_table(
        "card_merchants",
        sa.Column("card_id", sa.Text(), nullable=False),
        sa.Column("merchant_id", sa.Text(), nullable=False),
        sa.Column("category", sa.Text(), nullable=False),
        sa.Column("stores_card", sa.Boolean(), nullable=False),
        sa.Column("is_ignored", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(["card_id"], ["cards.id"], name=op.f("fk_card_merchants_card_id")),
        sa.ForeignKeyConstraint(
            ["merchant_id"], ["merchants.id"], name=op.f("fk_card_merchants_merchant_id")
        ),
        sa.PrimaryKeyConstraint("card_id", "merchant_id", name=op.f("pk_card_merchants")),
    )
    op.create_table(
        "control_sets",
        sa.Column("card_id", sa.Text(), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("location_mode", sa.Text(), nullable=False),
        sa.Column("radius_km", sa.BigInteger(), nullable=True),
        sa.Column("position_session_id", sa.Text(), nullable=True),
        sa.Column("blocked_categories", sa.JSON(), nullable=False),
        sa.Column("online_allowed", sa.Boolean(), nullable=False),
        sa.Column("international_allowed", sa.Boolean(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["card_id"], ["cards.id"], name=op.f("fk_control_sets_card_id")),
        sa.ForeignKeyConstraint(
            ["position_session_id"],
            ["auth_sessions.id"],
            name=op.f("fk_control_sets_position_session_id"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("card_id", name=op.f("pk_control_sets")),
    )
    with op.batch_alter_table("control_sets", schema=None) as batch_op:
        batch_op.create_index(
            batch_op.f("ix_control_sets_position_session_id"), ["position_session_id"], unique=False
        )

    op.create_table(
        "daily_spend",
        sa.Column("card_id", sa.Text(), nullable=False),
        sa.Column("dimension", sa.Text(), nullable=False),
        sa.Column("day_start", sa.DateTime(timezone=True), nullable=False),
        sa.Column("group_key", sa.Text(), nullable=False),
        sa.Column("amount_cents", sa.BigInteger(), nullable=False),
        sa.Column("transaction_count", sa.BigInteger(), nullable=False),
        sa.Column("purchase_count", sa.BigInteger(), nullable=False),
        sa.Column("located_count", sa.BigInteger(), nullable=False),
        sa.Column("lat_sum", sa.Double(), nullable=False),
        sa.Column("lng_sum", sa.Double(), nullable=False),
        sa.ForeignKeyConstraint(["card_id"], ["cards.id"], name=op.f("fk_daily_spend_card_id")),
        sa.PrimaryKeyConstraint(
            "card_id", "dimension", "day_start", "group_key", name=op.f("pk_daily_spend")
        ),
        sqlite_with_rowid=False,
    )
    op.create_table(
        "device_positions",
        sa.Column("session_id", sa.Text(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column("accuracy_meters", sa.Double(), nullable=False),
        sa.Column("recorded_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["session_id"],
            ["auth_sessions.id"],
            name=op.f("fk_device_positions_session_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("session_id", name=op.f("pk_device_positions")),
    )
    op.create_table(
        "merchant_blocks",
        sa.Column("card_id", sa.Text(), nullable=False),
        sa.Column("merchant_id", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["card_id"], ["cards.id"], name=op.f("fk_merchant_blocks_card_id")),
        sa.ForeignKeyConstraint(
            ["merchant_id"], ["merchants.id"], name=op.f("fk_merchant_blocks_merchant_id")
        ),
        sa.PrimaryKeyConstraint("card_id", "merchant_id", name=op.f("pk_merchant_blocks")),
    )
    op.create_table(
        "processor_messages",
        sa.Column("card_id", sa.Text(), nullable=False),
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("transaction_id", sa.Text(), nullable=True),
        sa.Column("type", sa.Text(), nullable=False),
        sa.Column("payload", sa.Text(), nullable=False),
        sa.Column("decline_reason", sa.Text(), nullable=True),
        sa.Column("violations", sa.JSON(none_as_null=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["card_id"], ["cards.id"], name=op.f("fk_processor_messages_card_id")
        ),
        sa.PrimaryKeyConstraint("card_id", "id", name=op.f("pk_processor_messages")),
    )
    with op.batch_alter_table("processor_messages", schema=None) as batch_op:
        batch_op.create_index(
            batch_op.f("ix_processor_messages_card_id_transaction_id"),
            ["card_id", "transaction_id"],
            unique=False,
        )

    op.create_table(
        "push_tokens",
        sa.Column("session_id", sa.Text(), nullable=False),
        sa.Column("token", sa.Text(), nullable=False),
        sa.Column("service", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["session_id"],
            ["auth_sessions.id"],
            name=op.f("fk_push_tokens_session_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("session_id", name=op.f("pk_push_tokens")),
        sa.UniqueConstraint("token", name=op.f("uq_push_tokens_token")),
    )
    op.create_table(
        "recurring_series",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("card_id", sa.Text(), nullable=False),
        sa.Column("merchant_id", sa.Text(), nullable=False),
        sa.Column("frequency", sa.Text(), nullable=False),
        sa.Column("typical_amount_cents", sa.BigInteger(), nullable=False),
        sa.Column("expected_amount_cents", sa.BigInteger(), nullable=False),
        sa.Column("price_rise_cents", sa.BigInteger(), nullable=True),
        sa.Column("last_transaction_id", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["card_id"], ["cards.id"], name=op.f("fk_recurring_series_card_id")
        ),
        sa.ForeignKeyConstraint(
            ["merchant_id"], ["merchants.id"], name=op.f("fk_recurring_series_merchant_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_recurring_series")),
    )
    with op.batch_alter_table("recurring_series", schema=None) as batch_op:
        batch_op.create_index(
            batch_op.f("ix_recurring_series_card_id_merchant_id"),
            ["card_id", "merchant_id"],
            unique=False,
        )

    op.create_table(
        "spend_limits",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("card_id", sa.Text(), nullable=False),
        sa.Column("scope_type", sa.Text(), nullable=False),
        sa.Column("scope_value", sa.Text(), nullable=False),
        sa.Column("period", sa.Text(), nullable=False),
        sa.Column("amount_cents", sa.BigInteger(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["card_id"], ["cards.id"], name=op.f("fk_spend_limits_card_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_spend_limits")),
        sa.UniqueConstraint(
            "card_id",
            "scope_type",
            "scope_value",
            "period",
            name=op.f("uq_spend_limits_card_id_scope_type_scope_value_period"),
        ),
    )
    op.create_table(
        "transactions",
        sa.Column("card_id", sa.Text(), nullable=False),
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("transaction_type", sa.Text(), nullable=False),
        sa.Column("status", sa.Text(), nullable=False),
        sa.Column("amount_cents", sa.BigInteger(), nullable=False),
        sa.Column("occurred_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("decline_reason", sa.Text(), nullable=True),
        sa.Column("violations", sa.JSON(none_as_null=True), nullable=True),
        sa.Column("declined_total_cents", sa.BigInteger(), nullable=True),
        sa.Column("original_transaction_id", sa.Text(), nullable=True),
        sa.Column("merchant_id", sa.Text(), nullable=False),
        sa.Column("descriptor", sa.Text(), nullable=False),
        sa.Column("search_text", sa.Text(), nullable=False),
        sa.Column("category", sa.Text(), nullable=False),
        sa.Column("channel", sa.Text(), nullable=False),
        sa.Column("is_recurring", sa.Boolean(), nullable=False),
        sa.Column("city", sa.Text(), nullable=True),
        sa.Column("region", sa.Text(), nullable=True),
        sa.Column("country", sa.Text(), nullable=False),
        sa.Column("location_key", sa.Text(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=True),
        sa.Column("lng", sa.Double(), nullable=True),
        sa.Column("original_amount_minor_units", sa.BigInteger(), nullable=True),
        sa.Column("original_currency", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(["card_id"], ["cards.id"], name=op.f("fk_transactions_card_id")),
        sa.ForeignKeyConstraint(
            ["merchant_id"], ["merchants.id"], name=op.f("fk_transactions_merchant_id")
        ),
        sa.PrimaryKeyConstraint("card_id", "id", name=op.f("pk_transactions")),
    )
    with op.batch_alter_table("transactions", schema=None) as batch_op:
        batch_op.create_index(
            "ix_transactions_merchant",
            ["card_id", "merchant_id", "occurred_at", "id"],
            unique=False,
        )
        batch_op.create_index(
            "ix_transactions_paging",
            ["card_id", "occurred_at", "id", "status", "category", "location_key", "search_text"],
            unique=False,
        )
        batch_op.create_index(
            "ix_transactions_refunds",
            ["card_id", "original_transaction_id"],
            unique=False,
            sqlite_where=sa.text("original_transaction_id IS NOT NULL"),
            postgresql_where=sa.text("original_transaction_id IS NOT NULL"),
        )
        batch_op.create_index(
            "ix_transactions_totals",
            [
                "card_id",
                "status",
                "occurred_at",
                "category",
                "merchant_id",
                "location_key",
                "transaction_type",
                "amount_cents",
            ],
            unique=False,
        )

    op.create_table(
        "travel_notices",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("card_id", sa.Text(), nullable=False),
        sa.Column("source", sa.Text(), nullable=False),
        sa.Column("issuer_notice_id", sa.Text(), nullable=True),
        sa.Column("destinations", sa.JSON(none_as_null=True), nullable=False),
        sa.Column("start_date", sa.Date(), nullable=False),
        sa.Column("end_date", sa.Date(), nullable=False),
        sa.Column("note", sa.Text(), nullable=True),
        sa.Column("cancelled_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["card_id"], ["cards.id"], name=op.f("fk_travel_notices_card_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_travel_notices")),
        sa.UniqueConstraint(
            "card_id", "issuer_notice_id", name=op.f("uq_travel_notices_card_id_issuer_notice_id")
        ),
    )
    with op.batch_alter_table("travel_notices", schema=None) as batch_op:
        batch_op.create_index(
            batch_op.f("ix_travel_notices_card_id_end_date"), ["card_id", "end_date"], unique=False
        )

    op.create_table(
        "wallet_tokens",
        sa.Column("card_id", sa.Text(), nullable=False),
        sa.Column("token_id", sa.Text(), nullable=False),
        sa.Column("wallet", sa.Text(), nullable=False),
        sa.Column("status", sa.Text(), nullable=False),
        sa.Column("device_name", sa.Text(), nullable=True),
        sa.Column("was_added", sa.Boolean(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["card_id"], ["cards.id"], name=op.f("fk_wallet_tokens_card_id")),
        sa.PrimaryKeyConstraint("card_id", "token_id", name=op.f("pk_wallet_tokens")),
    )
    op.create_table(
        "limit_warnings",
        sa.Column("limit_id", sa.Text(), nullable=False),
        sa.Column("period_start_date", sa.Date(), nullable=False),
        sa.Column("threshold", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["limit_id"],
            ["spend_limits.id"],
            name=op.f("fk_limit_warnings_limit_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint(
            "limit_id", "period_start_date", "threshold", name=op.f("pk_limit_warnings")
        ),
    )
