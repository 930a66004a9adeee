"""Create the initial schema."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import mysql

revision = "0001"
down_revision = None


def upgrade() -> None:
    # Tables inherit this default, and some MySQL builds default to utf8mb3.
    op.execute("ALTER DATABASE CHARACTER SET utf8mb4 COLLATE utf8mb4_0900_ai_ci")
    op.create_table(
        "offers",
        sa.Column(
            "id", mysql.CHAR(charset="ascii", collation="ascii_bin", length=36), nullable=False
        ),
        sa.Column(
            "kind",
            sa.Enum("offer", "campaign", name="offerkind", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("title", sa.String(length=80), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("english_title", sa.String(length=80), nullable=True),
        sa.Column("english_body", sa.Text(), nullable=True),
        sa.Column("link_url", sa.String(length=500), nullable=True),
        sa.Column("starts_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("ends_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("target_tags", sa.JSON(), nullable=False),
        sa.Column("is_published", sa.Boolean(), nullable=False),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(op.f("ix_offers_ends_at"), "offers", ["ends_at"], unique=False)
    op.create_table(
        "peer_cohorts",
        sa.Column("household_size", sa.BigInteger(), autoincrement=False, nullable=False),
        sa.Column(
            "age_band",
            sa.Enum(
                "under_30",
                "30s",
                "40s",
                "50s",
                "60s",
                "70_plus",
                name="ageband",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("medians_jpy", sa.JSON(), nullable=False),
        sa.Column("next_update_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.PrimaryKeyConstraint("household_size", "age_band"),
    )
    op.create_table(
        "rate_limit_counters",
        sa.Column(
            "key_hash",
            mysql.VARCHAR(charset="utf8mb4", collation="utf8mb4_0900_bin", length=64),
            nullable=False,
        ),
        sa.Column("attempt_count", sa.BigInteger(), nullable=False),
        sa.Column("expires_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.PrimaryKeyConstraint("key_hash"),
    )
    op.create_index(
        op.f("ix_rate_limit_counters_expires_at"),
        "rate_limit_counters",
        ["expires_at"],
        unique=False,
    )
    op.create_table(
        "staff_members",
        sa.Column(
            "id", mysql.CHAR(charset="ascii", collation="ascii_bin", length=36), nullable=False
        ),
        sa.Column(
            "email",
            mysql.VARCHAR(charset="utf8mb4", collation="utf8mb4_0900_bin", length=254),
            nullable=False,
        ),
        sa.Column("password_hash", sa.String(length=255), nullable=False),
        sa.Column("session_version", sa.BigInteger(), nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("email", name=op.f("uq_staff_members_email")),
    )
    op.create_table(
        "users",
        sa.Column(
            "id", mysql.CHAR(charset="ascii", collation="ascii_bin", length=36), nullable=False
        ),
        sa.Column(
            "email",
            mysql.VARCHAR(charset="utf8mb4", collation="utf8mb4_0900_bin", length=254),
            nullable=False,
        ),
        sa.Column("email_verified_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("password_hash", sa.String(length=255), nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("premium_until", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("consent_version", sa.String(length=16), nullable=False),
        sa.Column("bank_data_consent", sa.Boolean(), nullable=False),
        sa.Column(
            "language",
            sa.Enum("ja", "en", name="language", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("household_size", sa.BigInteger(), nullable=True),
        sa.Column(
            "age_band",
            sa.Enum(
                "under_30",
                "30s",
                "40s",
                "50s",
                "60s",
                "70_plus",
                name="ageband",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("month_start_day", sa.BigInteger(), nullable=False),
        sa.Column(
            "month_start_shift",
            sa.Enum(
                "none", "previous", "next", name="businessdayshift", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("deleted_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
    )
    op.create_index(op.f("ix_users_deleted_at"), "users", ["deleted_at"], unique=False)
    op.create_table(
        "account_groups",
        sa.Column(
            "id", mysql.CHAR(charset="ascii", collation="ascii_bin", length=36), nullable=False
        ),
        sa.Column(
            "user_id", mysql.CHAR(charset="ascii", collation="ascii_bin", length=36), nullable=False
        ),
        sa.Column("name", sa.String(length=30), nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_account_groups_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_table(
        "auth_sessions",
        sa.Column(
            "id", mysql.CHAR(charset="ascii", collation="ascii_bin", length=36), nullable=False
        ),
        sa.Column(
            "user_id", mysql.CHAR(charset="ascii", collation="ascii_bin", length=36), nullable=False
        ),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("expires_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_auth_sessions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(
        op.f("ix_auth_sessions_expires_at"), "auth_sessions", ["expires_at"], unique=False
    )
    op.create_table(
        "budgets",
        sa.Column(
            "id", mysql.CHAR(charset="ascii", collation="ascii_bin", length=36), nullable=False
        ),
        sa.Column(
            "user_id", mysql.CHAR(charset="ascii", collation="ascii_bin", length=36), nullable=False
        ),
        sa.Column(
            "category_id",
            mysql.VARCHAR(charset="utf8mb4", collation="utf8mb4_0900_bin", length=36),
            nullable=False,
        ),
        sa.Column("month", sa.String(length=7), nullable=False),
        sa.Column("limit_jpy", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_budgets_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint(
            "user_id", "category_id", "month", name=op.f("uq_budgets_user_id_category_id_month")
        ),
    )
    op.create_table(
        "category_rules",
        sa.Column(
            "id", mysql.CHAR(charset="ascii", collation="ascii_bin", length=36), nullable=False
        ),
        sa.Column(
            "user_id", mysql.CHAR(charset="ascii", collation="ascii_bin", length=36), nullable=False
        ),
        sa.Column(
            "payee_key",
            mysql.VARCHAR(charset="utf8mb4", collation="utf8mb4_0900_bin", length=200),
            nullable=False,
        ),
        sa.Column("is_inflow", sa.Boolean(), nullable=False),
        sa.Column("payee", sa.String(length=200), nullable=False),
        sa.Column(
            "category_id",
            mysql.VARCHAR(charset="utf8mb4", collation="utf8mb4_0900_bin", length=36),
            nullable=False,
        ),
        sa.Column("updated_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_category_rules_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint(
            "user_id",
            "payee_key",
            "is_inflow",
            name=op.f("uq_category_rules_user_id_payee_key_is_inflow"),
        ),
    )
    op.create_table(
        "connections",
        sa.Column(
            "id", mysql.CHAR(charset="ascii", collation="ascii_bin", length=36), nullable=False
        ),
        sa.Column(
            "user_id", mysql.CHAR(charset="ascii", collation="ascii_bin", length=36), nullable=False
        ),
        sa.Column(
            "institution_id",
            mysql.VARCHAR(charset="utf8mb4", collation="utf8mb4_0900_bin", length=64),
            nullable=False,
        ),
        sa.Column("institution_name", sa.String(length=100), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "ok",
                "syncing",
                "login_error",
                "maintenance",
                "disabled",
                name="connectionstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("last_sync_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column(
            "credential_ref",
            mysql.CHAR(charset="ascii", collation="ascii_bin", length=36),
            nullable=False,
        ),
        sa.Column("next_sync_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column(
            "lease_id", mysql.CHAR(charset="ascii", collation="ascii_bin", length=36), nullable=True
        ),
        sa.Column("failure_count", sa.BigInteger(), nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_connections_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(
        op.f("ix_connections_next_sync_at"), "connections", ["next_sync_at"], unique=False
    )
    op.create_table(
        "consent_records",
        sa.Column(
            "id", mysql.CHAR(charset="ascii", collation="ascii_bin", length=36), nullable=False
        ),
        sa.Column(
            "user_id", mysql.CHAR(charset="ascii", collation="ascii_bin", length=36), nullable=False
        ),
        sa.Column(
            "kind",
            sa.Enum(
                "terms",
                "aggregation",
                "bank_data",
                name="consentkind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("version", sa.String(length=16), nullable=False),
        sa.Column("is_granted", sa.Boolean(), nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_consent_records_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_table(
        "imports",
        sa.Column(
            "id", mysql.CHAR(charset="ascii", collation="ascii_bin", length=36), nullable=False
        ),
        sa.Column(
            "user_id", mysql.CHAR(charset="ascii", collation="ascii_bin", length=36), nullable=False
        ),
        sa.Column(
            "status",
            sa.Enum(
                "preview",
                "running",
                "completed",
                "failed",
                "undone",
                name="importstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("format_id", sa.String(length=32), nullable=False),
        sa.Column("format_name", sa.String(length=32), nullable=False),
        sa.Column("payload", mysql.LONGBLOB(), nullable=True),
        sa.Column("duplicate_keys", mysql.LONGBLOB(), nullable=True),
        sa.Column("start_date", sa.Date(), nullable=True),
        sa.Column("end_date", sa.Date(), nullable=True),
        sa.Column("new_count", sa.BigInteger(), nullable=False),
        sa.Column("duplicate_count", sa.BigInteger(), nullable=False),
        sa.Column("unreadable_count", sa.BigInteger(), nullable=False),
        sa.Column("hidden_count", sa.BigInteger(), nullable=False),
        sa.Column("inflow_jpy", sa.BigInteger(), nullable=False),
        sa.Column("outflow_jpy", sa.BigInteger(), nullable=False),
        sa.Column("processed_count", sa.BigInteger(), nullable=False),
        sa.Column("kept_count", sa.BigInteger(), nullable=False),
        sa.Column("error_code", sa.String(length=64), nullable=True),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("updated_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_imports_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(
        op.f("ix_imports_status_updated_at"), "imports", ["status", "updated_at"], unique=False
    )
    op.create_table(
        "notification_preferences",
        sa.Column(
            "user_id", mysql.CHAR(charset="ascii", collation="ascii_bin", length=36), nullable=False
        ),
        sa.Column("push_new_tx", sa.Boolean(), nullable=False),
        sa.Column("alert_email_on", sa.Boolean(), nullable=False),
        sa.Column("alert_threshold_jpy", sa.BigInteger(), nullable=False),
        sa.Column("budget_alert_on", sa.Boolean(), nullable=False),
        sa.Column("monthly_summary_on", sa.Boolean(), nullable=False),
        sa.Column("reminder_time", sa.String(length=5), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_notification_preferences_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("user_id"),
    )
    op.create_table(
        "notifications",
        sa.Column(
            "id", mysql.CHAR(charset="ascii", collation="ascii_bin", length=36), nullable=False
        ),
        sa.Column(
            "user_id", mysql.CHAR(charset="ascii", collation="ascii_bin", length=36), nullable=False
        ),
        sa.Column(
            "kind",
            sa.Enum(
                "new_transactions",
                "login_error",
                "budget_warning",
                "budget_reached",
                "monthly_summary",
                name="notificationkind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("parameters", sa.JSON(), nullable=False),
        sa.Column(
            "transaction_id",
            mysql.CHAR(charset="ascii", collation="ascii_bin", length=36),
            nullable=True,
        ),
        sa.Column(
            "deduplication_key",
            mysql.VARCHAR(charset="utf8mb4", collation="utf8mb4_0900_bin", length=128),
            nullable=True,
        ),
        sa.Column("is_push_pending", sa.Boolean(), nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("read_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_notifications_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint(
            "user_id", "deduplication_key", name=op.f("uq_notifications_user_id_deduplication_key")
        ),
    )
    op.create_index(
        op.f("ix_notifications_is_push_pending_created_at"),
        "notifications",
        ["is_push_pending", "created_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_notifications_user_id_created_at"),
        "notifications",
        ["user_id", "created_at"],
        unique=False,
    )
    op.create_table(
        "one_time_codes",
        sa.Column(
            "id", mysql.CHAR(charset="ascii", collation="ascii_bin", length=36), nullable=False
        ),
        sa.Column(
            "user_id", mysql.CHAR(charset="ascii", collation="ascii_bin", length=36), nullable=False
        ),
        sa.Column(
            "purpose",
            sa.Enum(
                "email_confirmation",
                "password_reset",
                name="codepurpose",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("email", sa.String(length=254), nullable=False),
        sa.Column("code_hash", sa.String(length=64), nullable=False),
        sa.Column("attempt_count", sa.BigInteger(), nullable=False),
        sa.Column("expires_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_one_time_codes_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("user_id", "purpose", name=op.f("uq_one_time_codes_user_id_purpose")),
    )
    op.create_index(
        op.f("ix_one_time_codes_expires_at"), "one_time_codes", ["expires_at"], unique=False
    )
    op.create_table(
        "partner_pseudonyms",
        sa.Column(
            "user_id", mysql.CHAR(charset="ascii", collation="ascii_bin", length=36), nullable=False
        ),
        sa.Column(
            "pseudonym",
            mysql.CHAR(charset="ascii", collation="ascii_bin", length=36),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_partner_pseudonyms_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("user_id"),
    )
    op.create_table(
        "peer_cohort_members",
        sa.Column("household_size", sa.BigInteger(), autoincrement=False, nullable=False),
        sa.Column(
            "age_band",
            sa.Enum(
                "under_30",
                "30s",
                "40s",
                "50s",
                "60s",
                "70_plus",
                name="ageband",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "user_id", mysql.CHAR(charset="ascii", collation="ascii_bin", length=36), nullable=False
        ),
        sa.Column("medians_jpy", sa.JSON(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_peer_cohort_members_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("household_size", "age_band", "user_id"),
    )
    op.create_table(
        "pending_connection_choices",
        sa.Column(
            "user_id", mysql.CHAR(charset="ascii", collation="ascii_bin", length=36), nullable=False
        ),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_pending_connection_choices_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("user_id"),
    )
    op.create_table(
        "plan_grants",
        sa.Column(
            "id", mysql.CHAR(charset="ascii", collation="ascii_bin", length=36), nullable=False
        ),
        sa.Column(
            "user_id", mysql.CHAR(charset="ascii", collation="ascii_bin", length=36), nullable=False
        ),
        sa.Column("expires_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("reason", sa.String(length=200), nullable=False),
        sa.Column("granted_by", sa.String(length=254), nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_plan_grants_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_table(
        "premium_checks",
        sa.Column(
            "user_id", mysql.CHAR(charset="ascii", collation="ascii_bin", length=36), nullable=False
        ),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("summary_date", sa.Date(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_premium_checks_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id"),
    )
    op.create_table(
        "queued_emails",
        sa.Column(
            "id", mysql.CHAR(charset="ascii", collation="ascii_bin", length=36), nullable=False
        ),
        sa.Column(
            "user_id", mysql.CHAR(charset="ascii", collation="ascii_bin", length=36), nullable=False
        ),
        sa.Column(
            "deduplication_key",
            mysql.VARCHAR(charset="utf8mb4", collation="utf8mb4_0900_bin", length=128),
            nullable=True,
        ),
        sa.Column("recipient", sa.String(length=254), nullable=False),
        sa.Column("subject", sa.String(length=255), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("attempt_count", sa.BigInteger(), nullable=False),
        sa.Column("next_attempt_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_queued_emails_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint(
            "user_id", "deduplication_key", name=op.f("uq_queued_emails_user_id_deduplication_key")
        ),
    )
    op.create_index(
        op.f("ix_queued_emails_created_at"), "queued_emails", ["created_at"], unique=False
    )
    op.create_index(
        op.f("ix_queued_emails_next_attempt_at"), "queued_emails", ["next_attempt_at"], unique=False
    )
    op.create_table(
        "subscriptions",
        sa.Column(
            "user_id", mysql.CHAR(charset="ascii", collation="ascii_bin", length=36), nullable=False
        ),
        sa.Column(
            "purchase_id",
            mysql.VARCHAR(charset="utf8mb4", collation="utf8mb4_0900_bin", length=255),
            nullable=False,
        ),
        sa.Column("purchase_token", sa.Text(), nullable=False),
        sa.Column("product_id", sa.String(length=100), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "active",
                "grace",
                "expired",
                name="subscriptionstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("expires_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("next_verification_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_subscriptions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id"),
        sa.UniqueConstraint("purchase_id", name=op.f("uq_subscriptions_purchase_id")),
    )
    op.create_index(
        op.f("ix_subscriptions_next_verification_at"),
        "subscriptions",
        ["next_verification_at"],
        unique=False,
    )
    op.create_table(
        "support_tickets",
        sa.Column(
            "id", mysql.CHAR(charset="ascii", collation="ascii_bin", length=36), nullable=False
        ),
        sa.Column(
            "user_id", mysql.CHAR(charset="ascii", collation="ascii_bin", length=36), nullable=False
        ),
        sa.Column("subject", sa.String(length=80), nullable=False),
        sa.Column(
            "status",
            sa.Enum("open", "answered", name="ticketstatus", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("status_changed_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_support_tickets_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_table(
        "transaction_tombstones",
        sa.Column(
            "id", mysql.CHAR(charset="ascii", collation="ascii_bin", length=36), nullable=False
        ),
        sa.Column(
            "user_id", mysql.CHAR(charset="ascii", collation="ascii_bin", length=36), nullable=False
        ),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_transaction_tombstones_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(
        op.f("ix_transaction_tombstones_user_id_revision"),
        "transaction_tombstones",
        ["user_id", "revision"],
        unique=False,
    )
    op.create_table(
        "user_categories",
        sa.Column(
            "id", mysql.CHAR(charset="ascii", collation="ascii_bin", length=36), nullable=False
        ),
        sa.Column(
            "user_id", mysql.CHAR(charset="ascii", collation="ascii_bin", length=36), nullable=False
        ),
        sa.Column("name", sa.String(length=30), nullable=False),
        sa.Column(
            "parent_id",
            mysql.VARCHAR(charset="utf8mb4", collation="utf8mb4_0900_bin", length=36),
            nullable=True,
        ),
        sa.Column("is_income", sa.Boolean(), nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_user_categories_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_table(
        "vault_entries",
        sa.Column(
            "id", mysql.CHAR(charset="ascii", collation="ascii_bin", length=36), nullable=False
        ),
        sa.Column(
            "user_id", mysql.CHAR(charset="ascii", collation="ascii_bin", length=36), nullable=False
        ),
        sa.Column("ciphertext", sa.LargeBinary(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_vault_entries_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_table(
        "accounts",
        sa.Column(
            "id", mysql.CHAR(charset="ascii", collation="ascii_bin", length=36), nullable=False
        ),
        sa.Column(
            "user_id", mysql.CHAR(charset="ascii", collation="ascii_bin", length=36), nullable=False
        ),
        sa.Column(
            "connection_id",
            mysql.CHAR(charset="ascii", collation="ascii_bin", length=36),
            nullable=True,
        ),
        sa.Column(
            "institution_id",
            mysql.VARCHAR(charset="utf8mb4", collation="utf8mb4_0900_bin", length=64),
            nullable=True,
        ),
        sa.Column("institution_name", sa.String(length=100), nullable=True),
        sa.Column(
            "external_id",
            mysql.VARCHAR(charset="utf8mb4", collation="utf8mb4_0900_bin", length=128),
            nullable=True,
        ),
        sa.Column("name", sa.String(length=100), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "deposit",
                "card",
                "emoney",
                "points",
                "cash",
                "securities",
                name="accounttype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("is_wallet", sa.Boolean(), nullable=False),
        sa.Column("dated_balance_jpy", sa.BigInteger(), nullable=False),
        sa.Column("balance_date", sa.Date(), nullable=False),
        sa.Column("reconciled_date", sa.Date(), nullable=True),
        sa.Column("balance_jpy", sa.BigInteger(), nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["connection_id"],
            ["connections.id"],
            name=op.f("fk_accounts_connection_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_accounts_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_table(
        "push_tokens",
        sa.Column(
            "token",
            mysql.VARCHAR(charset="utf8mb4", collation="utf8mb4_0900_bin", length=512),
            nullable=False,
        ),
        sa.Column(
            "platform",
            sa.Enum("ios", "android", name="pushplatform", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "auth_session_id",
            mysql.CHAR(charset="ascii", collation="ascii_bin", length=36),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["auth_session_id"],
            ["auth_sessions.id"],
            name=op.f("fk_push_tokens_auth_session_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("token"),
    )
    op.create_table(
        "support_messages",
        sa.Column(
            "id", mysql.CHAR(charset="ascii", collation="ascii_bin", length=36), nullable=False
        ),
        sa.Column(
            "ticket_id",
            mysql.CHAR(charset="ascii", collation="ascii_bin", length=36),
            nullable=False,
        ),
        sa.Column("is_from_staff", sa.Boolean(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["ticket_id"],
            ["support_tickets.id"],
            name=op.f("fk_support_messages_ticket_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_table(
        "account_group_members",
        sa.Column(
            "group_id",
            mysql.CHAR(charset="ascii", collation="ascii_bin", length=36),
            nullable=False,
        ),
        sa.Column(
            "account_id",
            mysql.CHAR(charset="ascii", collation="ascii_bin", length=36),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["account_id"],
            ["accounts.id"],
            name=op.f("fk_account_group_members_account_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["group_id"],
            ["account_groups.id"],
            name=op.f("fk_account_group_members_group_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("group_id", "account_id"),
    )
    op.create_table(
        "daily_balances",
        sa.Column(
            "account_id",
            mysql.CHAR(charset="ascii", collation="ascii_bin", length=36),
            nullable=False,
        ),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("balance_jpy", sa.BigInteger(), nullable=False),
        sa.Column("is_reported", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["account_id"],
            ["accounts.id"],
            name=op.f("fk_daily_balances_account_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("account_id", "date"),
    )
    op.create_index(
        op.f("ix_daily_balances_account_id_is_reported_date"),
        "daily_balances",
        ["account_id", "is_reported", "date"],
        unique=False,
    )
    op.create_table(
        "import_accounts",
        sa.Column(
            "import_id",
            mysql.CHAR(charset="ascii", collation="ascii_bin", length=36),
            nullable=False,
        ),
        sa.Column("position", sa.BigInteger(), nullable=False),
        sa.Column(
            "source_name",
            mysql.VARCHAR(charset="utf8mb4", collation="utf8mb4_0900_bin", length=100),
            nullable=False,
        ),
        sa.Column("row_count", sa.BigInteger(), nullable=False),
        sa.Column(
            "account_id",
            mysql.CHAR(charset="ascii", collation="ascii_bin", length=36),
            nullable=True,
        ),
        sa.Column("name", sa.String(length=100), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "deposit",
                "card",
                "emoney",
                "points",
                "cash",
                "securities",
                name="accounttype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "institution_id",
            mysql.VARCHAR(charset="utf8mb4", collation="utf8mb4_0900_bin", length=64),
            nullable=True,
        ),
        sa.Column("is_created", sa.Boolean(), nullable=False),
        sa.Column("balance_jpy", sa.BigInteger(), nullable=True),
        sa.Column("balance_date", sa.Date(), nullable=True),
        sa.Column("previous_balance_jpy", sa.BigInteger(), nullable=True),
        sa.Column("previous_balance_date", sa.Date(), nullable=True),
        sa.ForeignKeyConstraint(
            ["account_id"],
            ["accounts.id"],
            name=op.f("fk_import_accounts_account_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["import_id"],
            ["imports.id"],
            name=op.f("fk_import_accounts_import_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("import_id", "position"),
    )
    op.create_table(
        "savings_goals",
        sa.Column(
            "id", mysql.CHAR(charset="ascii", collation="ascii_bin", length=36), nullable=False
        ),
        sa.Column(
            "user_id", mysql.CHAR(charset="ascii", collation="ascii_bin", length=36), nullable=False
        ),
        sa.Column("name", sa.String(length=30), nullable=False),
        sa.Column("target_jpy", sa.BigInteger(), nullable=False),
        sa.Column("monthly_jpy", sa.BigInteger(), nullable=False),
        sa.Column(
            "account_id",
            mysql.CHAR(charset="ascii", collation="ascii_bin", length=36),
            nullable=True,
        ),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["account_id"],
            ["accounts.id"],
            name=op.f("fk_savings_goals_account_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_savings_goals_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_table(
        "transactions",
        sa.Column(
            "id", mysql.CHAR(charset="ascii", collation="ascii_bin", length=36), nullable=False
        ),
        sa.Column(
            "user_id", mysql.CHAR(charset="ascii", collation="ascii_bin", length=36), nullable=False
        ),
        sa.Column(
            "account_id",
            mysql.CHAR(charset="ascii", collation="ascii_bin", length=36),
            nullable=False,
        ),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("amount_jpy", sa.BigInteger(), nullable=False),
        sa.Column("payee", sa.String(length=200), nullable=False),
        sa.Column(
            "payee_key",
            mysql.VARCHAR(charset="utf8mb4", collation="utf8mb4_0900_bin", length=200),
            nullable=False,
        ),
        sa.Column("merchant_name", sa.String(length=200), nullable=True),
        sa.Column(
            "category_id",
            mysql.VARCHAR(charset="utf8mb4", collation="utf8mb4_0900_bin", length=36),
            nullable=False,
        ),
        sa.Column("memo", sa.String(length=500), nullable=False),
        sa.Column(
            "source",
            sa.Enum(
                "sync",
                "manual",
                "receipt",
                "import",
                name="transactionsource",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "kind",
            sa.Enum(
                "expense",
                "income",
                "transfer",
                "adjustment",
                name="transactionkind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("excluded", sa.Boolean(), nullable=False),
        sa.Column(
            "external_id",
            mysql.VARCHAR(charset="utf8mb4", collation="utf8mb4_0900_bin", length=128),
            nullable=True,
        ),
        sa.Column(
            "movement",
            sa.Enum(
                "card_settlement",
                "bill_payment",
                "top_up",
                "atm",
                "sweep",
                "own_account",
                "code_payment",
                "instalment",
                "unspecified",
                name="movement",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column(
            "transfer_account_id",
            mysql.CHAR(charset="ascii", collation="ascii_bin", length=36),
            nullable=True,
        ),
        sa.Column(
            "transfer_peer_id",
            mysql.CHAR(charset="ascii", collation="ascii_bin", length=36),
            nullable=True,
        ),
        sa.Column(
            "merge_candidate_id",
            mysql.CHAR(charset="ascii", collation="ascii_bin", length=36),
            nullable=True,
        ),
        sa.Column(
            "import_id",
            mysql.CHAR(charset="ascii", collation="ascii_bin", length=36),
            nullable=True,
        ),
        sa.Column("is_category_edited", sa.Boolean(), nullable=False),
        sa.Column("is_kind_edited", sa.Boolean(), nullable=False),
        sa.Column("edited_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["account_id"],
            ["accounts.id"],
            name=op.f("fk_transactions_account_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_transactions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "date", "id"),
        sa.UniqueConstraint(
            "account_id", "external_id", name=op.f("uq_transactions_account_id_external_id")
        ),
        sa.UniqueConstraint("id", name=op.f("uq_transactions_id")),
    )
    op.create_index(
        "ix_transactions_sync_order",
        "transactions",
        ["user_id", "revision", "date", "id"],
        unique=False,
    )
    op.create_table(
        "goal_contributions",
        sa.Column(
            "id", mysql.CHAR(charset="ascii", collation="ascii_bin", length=36), nullable=False
        ),
        sa.Column(
            "goal_id", mysql.CHAR(charset="ascii", collation="ascii_bin", length=36), nullable=False
        ),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("amount_jpy", sa.BigInteger(), nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["goal_id"],
            ["savings_goals.id"],
            name=op.f("fk_goal_contributions_goal_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_table(
        "merge_dismissals",
        sa.Column(
            "transaction_id",
            mysql.CHAR(charset="ascii", collation="ascii_bin", length=36),
            nullable=False,
        ),
        sa.Column(
            "entry_id",
            mysql.CHAR(charset="ascii", collation="ascii_bin", length=36),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["entry_id"],
            ["transactions.id"],
            name=op.f("fk_merge_dismissals_entry_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["transaction_id"],
            ["transactions.id"],
            name=op.f("fk_merge_dismissals_transaction_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("transaction_id", "entry_id"),
    )
    op.create_table(
        "merged_entries",
        sa.Column(
            "transaction_id",
            mysql.CHAR(charset="ascii", collation="ascii_bin", length=36),
            nullable=False,
        ),
        sa.Column(
            "user_id", mysql.CHAR(charset="ascii", collation="ascii_bin", length=36), nullable=False
        ),
        sa.Column(
            "account_id",
            mysql.CHAR(charset="ascii", collation="ascii_bin", length=36),
            nullable=False,
        ),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("amount_jpy", sa.BigInteger(), nullable=False),
        sa.Column("payee", sa.String(length=200), nullable=False),
        sa.Column(
            "category_id",
            mysql.VARCHAR(charset="utf8mb4", collation="utf8mb4_0900_bin", length=36),
            nullable=False,
        ),
        sa.Column("memo", sa.String(length=500), nullable=False),
        sa.Column(
            "source",
            sa.Enum(
                "sync",
                "manual",
                "receipt",
                "import",
                name="transactionsource",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "kind",
            sa.Enum(
                "expense",
                "income",
                "transfer",
                "adjustment",
                name="transactionkind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "transfer_account_id",
            mysql.CHAR(charset="ascii", collation="ascii_bin", length=36),
            nullable=True,
        ),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["account_id"],
            ["accounts.id"],
            name=op.f("fk_merged_entries_account_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["transaction_id"],
            ["transactions.id"],
            name=op.f("fk_merged_entries_transaction_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_merged_entries_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("transaction_id"),
    )
