from datetime import date, datetime
from enum import StrEnum

from sqlalchemy import ForeignKey, String
from sqlalchemy.orm import Mapped, mapped_column

from tsuzuri.database.base import (
    UUID_TYPE,
    Base,
    CreatedAt,
    PrimaryKey,
    UserForeignKey,
    create_binary_string_type,
)


class AccountType(StrEnum):
    DEPOSIT = "deposit"
    CARD = "card"
    EMONEY = "emoney"
    POINTS = "points"
    CASH = "cash"
    SECURITIES = "securities"


class Account(Base):
    __tablename__ = "accounts"

    id: Mapped[PrimaryKey]
    user_id: Mapped[UserForeignKey]
    connection_id: Mapped[str | None] = mapped_column(
        UUID_TYPE, ForeignKey("connections.id", ondelete="SET NULL")
    )
    # The next three outlive an unlink, so that linking again reattaches the account.
    institution_id: Mapped[str | None] = mapped_column(create_binary_string_type(64))
    institution_name: Mapped[str | None] = mapped_column(String(100))
    external_id: Mapped[str | None] = mapped_column(create_binary_string_type(128))
    name: Mapped[str] = mapped_column(String(100))
    type: Mapped[AccountType]
    is_wallet: Mapped[bool] = mapped_column(default=False)
    # The newest known balance, at the end of `balance_date`.
    dated_balance_jpy: Mapped[int] = mapped_column(default=0)
    balance_date: Mapped[date]
    # The day and the instant at which the user last entered the actual balance.
    reconciled_date: Mapped[date | None]
    reconciled_at: Mapped[datetime | None]
    # The balance at `reconciled_at`. It includes that day's rows that existed by then.
    reconciled_balance_jpy: Mapped[int | None]
    # Linked: `dated_balance_jpy`. Otherwise `dated_balance_jpy` plus the rows after its date.
    balance_jpy: Mapped[int] = mapped_column(default=0)
    created_at: Mapped[CreatedAt]
