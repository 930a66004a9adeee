import datetime

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from tsuzuri.database.base import UUID_TYPE, Base


class DailyBalance(Base):
    """An account's balance from the end of `date` until the account's next row."""

    __tablename__ = "daily_balances"
    __table_args__ = (Index(None, "account_id", "is_reported", "date"),)

    account_id: Mapped[str] = mapped_column(
        UUID_TYPE, ForeignKey("accounts.id", ondelete="CASCADE"), primary_key=True
    )
    date: Mapped[datetime.date] = mapped_column(primary_key=True)
    balance_jpy: Mapped[int]
    # A former or current `Account.dated_balance_jpy`. Other rows are derived from transactions.
    is_reported: Mapped[bool]
