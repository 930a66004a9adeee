import datetime

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from tsuzuri.database.base import UUID_TYPE, Base


class CardBill(Base):
    """One payment of a card, derived from the transactions. `Bill` describes the columns."""

    __tablename__ = "card_bills"
    __table_args__ = (Index(None, "is_applied", "date"),)

    account_id: Mapped[str] = mapped_column(
        UUID_TYPE, ForeignKey("accounts.id", ondelete="CASCADE"), primary_key=True
    )
    date: Mapped[datetime.date] = mapped_column(primary_key=True)
    # Orders the bills of one date.
    position: Mapped[int] = mapped_column(primary_key=True)
    closing_date: Mapped[datetime.date]
    closing_day: Mapped[int]
    is_assumed: Mapped[bool]
    charged_jpy: Mapped[int]
    carried_jpy: Mapped[int]
    instalment_jpy: Mapped[int]
    correction_jpy: Mapped[int]
    # The account's balance includes `correction_jpy`. False until an assumed payment is due.
    is_applied: Mapped[bool]
