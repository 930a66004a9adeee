"""What each account was charged per day: purchases less refunds, without payments received."""

import datetime
from bisect import bisect_right
from collections import Counter, defaultdict
from collections.abc import Collection, Mapping
from dataclasses import dataclass, field
from itertools import accumulate

from sqlalchemy import func, or_
from sqlalchemy.orm import Session

from tsuzuri.bills.periods import Period, list_possible_periods
from tsuzuri.payees.movement import Movement
from tsuzuri.transactions.date_range import select_date_range
from tsuzuri.transactions.models import Transaction, TransactionKind, TransactionSource
from tsuzuri.users.models import User

IS_PAYMENT_RECEIVED = (Transaction.amount_jpy > 0) & or_(
    Transaction.movement.is_not_distinct_from(Movement.CARD_SETTLEMENT),
    Transaction.is_kind_edited & (Transaction.kind == TransactionKind.TRANSFER),
)


class DailyAmounts:
    def __init__(self, amounts_by_date: Mapping[datetime.date, int] | None = None) -> None:
        self.amounts_by_date = Counter(amounts_by_date)
        self.dates = sorted(self.amounts_by_date)
        self.running_totals = [0, *accumulate(self.amounts_by_date[date] for date in self.dates)]

    def add_amounts(self, amounts_by_date: Mapping[datetime.date, int]) -> "DailyAmounts":
        """Return a copy that also holds `amounts_by_date`."""
        sums = self.amounts_by_date.copy()
        sums.update(amounts_by_date)
        return DailyAmounts(sums)

    def sum_until(self, end_date: datetime.date) -> int:
        return self.running_totals[bisect_right(self.dates, end_date)]

    def sum_period(self, period: Period) -> int:
        return self.sum_until(period.closing_date) - self.sum_until(period.previous_closing_date)

    def has_daily_amount(self, period: Period, amount_jpy: int) -> bool:
        return any(self.amounts_by_date[date] == amount_jpy for date in period.list_dates())

    def find_exact_period(self, payment_date: datetime.date, amount_jpy: int) -> Period | None:
        """Return a period that a payment on `payment_date` can settle and that sums to it."""
        periods = list_possible_periods(payment_date) if self.dates else ()
        return next((period for period in periods if self.sum_period(period) == amount_jpy), None)


@dataclass(frozen=True)
class Charges:
    total: DailyAmounts = field(default_factory=DailyAmounts)
    # The part of `total` that is paid in instalments.
    instalments: DailyAmounts = field(default_factory=DailyAmounts)
    # The debt that balance adjustments added. It is not part of `total`.
    adjustments: DailyAmounts = field(default_factory=DailyAmounts)


ChargesByAccount = Mapping[str, Charges]
AmountsByAccount = defaultdict[str, Counter[datetime.date]]


def load_charges(
    session: Session, user: User, *, account_ids: Collection[str], start_date: datetime.date
) -> ChargesByAccount:
    """Return the charges from `start_date` on. An account outside `account_ids` has none."""
    keys = (
        Transaction.account_id,
        Transaction.date,
        (Transaction.kind == TransactionKind.ADJUSTMENT).label("is_adjustment"),
        (Transaction.movement == Movement.INSTALMENT).label("is_instalment"),
    )
    query = (
        select_date_range(user, *keys, func.sum(Transaction.amount_jpy), start_date=start_date)
        .where(
            Transaction.account_id.in_(account_ids),
            Transaction.source != TransactionSource.DERIVED,
            ~IS_PAYMENT_RECEIVED,
        )
        .group_by(*keys)
    )
    totals: AmountsByAccount = defaultdict(Counter)
    instalments: AmountsByAccount = defaultdict(Counter)
    adjustments: AmountsByAccount = defaultdict(Counter)
    for account_id, date, is_adjustment, is_instalment, amount_jpy in session.execute(query):
        (adjustments if is_adjustment else totals)[account_id][date] -= int(amount_jpy)
        if is_instalment:
            instalments[account_id][date] -= int(amount_jpy)
    charges = {
        account_id: Charges(
            total=DailyAmounts(totals[account_id]),
            instalments=DailyAmounts(instalments[account_id]),
            adjustments=DailyAmounts(adjustments[account_id]),
        )
        for account_id in account_ids
    }
    return defaultdict(Charges, charges)
