"""Add card bills, funding cards, transfer rules and the time of a balance count."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import mysql

revision = "0002"
down_revision = "0001"

UUID_TYPE = mysql.CHAR(charset="ascii", collation="ascii_bin", length=36)
DEBIT_PATTERN = "デビ[ッツ]ト|テ゛ヒ゛[ッツ]ト|ﾃﾞﾋﾞ[ｯﾂ]ﾄ|debit|^[vｖ][0-9０-９]{6}"


def create_card_bills() -> None:
    op.create_table(
        "card_bills",
        sa.Column("account_id", UUID_TYPE, primary_key=True),
        sa.Column("date", sa.Date(), primary_key=True),
        sa.Column("position", sa.BigInteger(), primary_key=True),
        sa.Column("closing_date", sa.Date(), nullable=False),
        sa.Column("closing_day", sa.BigInteger(), nullable=False),
        sa.Column("is_assumed", sa.Boolean(), nullable=False),
        sa.Column("charged_jpy", sa.BigInteger(), nullable=False),
        sa.Column("carried_jpy", sa.BigInteger(), nullable=False),
        sa.Column("instalment_jpy", sa.BigInteger(), nullable=False),
        sa.Column("correction_jpy", sa.BigInteger(), nullable=False),
        sa.Column("is_applied", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["account_id"], ["accounts.id"], name="fk_card_bills_account_id", ondelete="CASCADE"
        ),
    )
    op.create_index("ix_card_bills_is_applied_date", "card_bills", ["is_applied", "date"])


def add_transfer_rules() -> None:
    op.add_column(
        "category_rules", sa.Column("is_transfer", sa.Boolean(), nullable=False, server_default="0")
    )
    op.add_column("category_rules", sa.Column("transfer_account_id", UUID_TYPE))
    op.create_foreign_key(
        "fk_category_rules_transfer_account_id",
        "category_rules",
        "accounts",
        ["transfer_account_id"],
        ["id"],
        ondelete="SET NULL",
    )


def mark_debit_payments() -> None:
    statement = sa.text(
        "UPDATE transactions JOIN accounts ON accounts.id = account_id SET movement = 'debit'"
        " WHERE accounts.type = 'deposit' AND source IN ('sync', 'import')"
        " AND (movement IS NULL OR movement = 'unspecified') AND payee REGEXP :pattern"
    )
    op.execute(statement.bindparams(pattern=DEBIT_PATTERN))


def request_recalculation() -> None:
    """The worker derives the bills of the existing users."""
    op.add_column(
        "users", sa.Column("needs_recalculation", sa.Boolean(), nullable=False, server_default="0")
    )
    op.create_index("ix_users_needs_recalculation", "users", ["needs_recalculation"])
    op.execute("UPDATE users SET needs_recalculation = TRUE")


def upgrade() -> None:
    create_card_bills()
    add_transfer_rules()
    op.add_column("transactions", sa.Column("funding_card", sa.String(length=30)))
    op.add_column("accounts", sa.Column("reconciled_at", mysql.DATETIME(fsp=6)))
    op.add_column("accounts", sa.Column("reconciled_balance_jpy", sa.BigInteger()))
    mark_debit_payments()
    request_recalculation()
