import datetime
from enum import StrEnum

from sqlalchemy import ForeignKey, Index, PrimaryKeyConstraint, String, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from tsuzuri.categories.models import CATEGORY_ID_TYPE
from tsuzuri.database.base import (
    UUID_TYPE,
    Base,
    CreatedAt,
    PrimaryKey,
    UserForeignKey,
    create_binary_string_type,
    generate_id,
)
from tsuzuri.payees.movement import Movement

MAX_PAYEE_LENGTH = 200
MAX_MEMO_LENGTH = 500
SYNC_INDEX_NAME = "ix_transactions_sync_order"


class TransactionKind(StrEnum):
    """Only EXPENSE and INCOME count in totals. A refund is an EXPENSE with a positive amount."""

    EXPENSE = "expense"
    INCOME = "income"
    TRANSFER = "transfer"
    ADJUSTMENT = "adjustment"


class TransactionSource(StrEnum):
    SYNC = "sync"
    MANUAL = "manual"
    RECEIPT = "receipt"
    IMPORT = "import"
    # The part of a card's bill that no purchase in the ledger explains.
    DERIVED = "derived"


# Rows that the user typed or scanned.
ENTRY_SOURCES = (TransactionSource.MANUAL, TransactionSource.RECEIPT)
# Rows from an institution or a file.
STATEMENT_SOURCES = (TransactionSource.SYNC, TransactionSource.IMPORT)
# The value of `funding_card` if the statement does not name the issuer.
UNKNOWN_CARD = ""


class Transaction(Base):
    __tablename__ = "transactions"
    __table_args__ = (
        # InnoDB stores rows in primary key order, so a user's date range is one sequential read.
        PrimaryKeyConstraint("user_id", "date", "id"),
        UniqueConstraint("account_id", "external_id"),
        Index(SYNC_INDEX_NAME, "user_id", "revision", "date", "id"),
    )
    __mapper_args__ = {"primary_key": ["id"]}

    id: Mapped[str] = mapped_column(UUID_TYPE, unique=True, default=generate_id)
    user_id: Mapped[UserForeignKey]
    account_id: Mapped[str] = mapped_column(
        UUID_TYPE, ForeignKey("accounts.id", ondelete="CASCADE")
    )
    date: Mapped[datetime.date]
    amount_jpy: Mapped[int]
    # The text as the institution or the user wrote it.
    payee: Mapped[str] = mapped_column(String(MAX_PAYEE_LENGTH))
    # The normalized payee; rules are keyed on it.
    payee_key: Mapped[str] = mapped_column(create_binary_string_type(MAX_PAYEE_LENGTH))
    merchant_name: Mapped[str | None] = mapped_column(String(MAX_PAYEE_LENGTH))
    category_id: Mapped[str] = mapped_column(CATEGORY_ID_TYPE)
    memo: Mapped[str] = mapped_column(String(MAX_MEMO_LENGTH), default="")
    source: Mapped[TransactionSource]
    kind: Mapped[TransactionKind]
    excluded: Mapped[bool] = mapped_column(default=False)
    external_id: Mapped[str | None] = mapped_column(create_binary_string_type(128))
    movement: Mapped[Movement | None]
    # The counterparty name of the credit card that paid for this e-money payment or top-up.
    funding_card: Mapped[str | None] = mapped_column(String(30))
    # The other account of a transfer. Without `transfer_peer_id`, this row also moves that
    # account's balance by the opposite amount; with it, each row moves only its own account.
    transfer_account_id: Mapped[str | None] = mapped_column(UUID_TYPE)
    transfer_peer_id: Mapped[str | None] = mapped_column(UUID_TYPE)
    # A manual or receipt entry that appears to be the same purchase as this row.
    merge_candidate_id: Mapped[str | None] = mapped_column(UUID_TYPE)
    import_id: Mapped[str | None] = mapped_column(UUID_TYPE)
    # Automatic classification never overwrites what these mark as the user's choice.
    is_category_edited: Mapped[bool] = mapped_column(default=False)
    is_kind_edited: Mapped[bool] = mapped_column(default=False)
    edited_at: Mapped[datetime.datetime | None]
    created_at: Mapped[CreatedAt]
    # `User.revision` of the last write. A change that does not set it never reaches the app.
    revision: Mapped[int]


class TransactionTombstone(Base):
    """Tells other devices about a deletion and stops a retried upload from undoing it."""

    __tablename__ = "transaction_tombstones"
    __table_args__ = (Index(None, "user_id", "revision"),)

    id: Mapped[PrimaryKey]
    user_id: Mapped[UserForeignKey]
    revision: Mapped[int]
