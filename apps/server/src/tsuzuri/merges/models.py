import datetime

from sqlalchemy import ForeignKey, String
from sqlalchemy.orm import Mapped, mapped_column

from tsuzuri.categories.models import CATEGORY_ID_TYPE
from tsuzuri.database.base import UUID_TYPE, Base, UserForeignKey
from tsuzuri.transactions.models import (
    MAX_MEMO_LENGTH,
    MAX_PAYEE_LENGTH,
    TransactionKind,
    TransactionSource,
)


class MergedEntry(Base):
    """The manual or receipt entry that `transaction_id` replaced, kept for import undo."""

    __tablename__ = "merged_entries"

    transaction_id: Mapped[str] = mapped_column(
        UUID_TYPE, ForeignKey("transactions.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UserForeignKey]
    account_id: Mapped[str] = mapped_column(
        UUID_TYPE, ForeignKey("accounts.id", ondelete="CASCADE")
    )
    date: Mapped[datetime.date]
    amount_jpy: Mapped[int]
    payee: Mapped[str] = mapped_column(String(MAX_PAYEE_LENGTH))
    category_id: Mapped[str] = mapped_column(CATEGORY_ID_TYPE)
    memo: Mapped[str] = mapped_column(String(MAX_MEMO_LENGTH))
    source: Mapped[TransactionSource]
    kind: Mapped[TransactionKind]
    transfer_account_id: Mapped[str | None] = mapped_column(UUID_TYPE)
    created_at: Mapped[datetime.datetime]


class MergeDismissal(Base):
    """The user said that the row `transaction_id` and the entry `entry_id` are two purchases."""

    __tablename__ = "merge_dismissals"

    transaction_id: Mapped[str] = mapped_column(
        UUID_TYPE, ForeignKey("transactions.id", ondelete="CASCADE"), primary_key=True
    )
    entry_id: Mapped[str] = mapped_column(
        UUID_TYPE, ForeignKey("transactions.id", ondelete="CASCADE"), primary_key=True
    )
