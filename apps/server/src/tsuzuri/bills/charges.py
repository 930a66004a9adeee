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

    def sum_period(self, period: Period) -> int:
        start_index, end_index = (bisect_right(self.dates, date) for date in period)
        return self.running_totals[end_index] - self.running_totals[start_index]

    def find_exact_period(self, payment_date: datetime.date, amount_jpy: int) -> Period | None:
        """Return a period that a payment on `payment_date` can settle and that sums to it."""
        periods = list_possible_periods(payment_date) if self.dates else ()
        return next((period for period in periods if self.sum_period(period) == amount_jpy), None)


@dataclass(frozen=True)
class Charges:
    total: DailyAmounts = field(default_factory=DailyAmounts)
    # The part of `total` that is paid in instalments.
    instalments: DailyAmounts = field(default_factory=DailyAmounts)


ChargesByAccount = Mapping[str, Charges]


def load_charges(
    session: Session, user: User, *, account_ids: Collection[str], start_date: datetime.date
) -> ChargesByAccount:
    """Return the charges from `start_date` on. An account outside `account_ids` has none."""
    keys = (Transaction.account_id, Transaction.date)
    is_instalment = Transaction.movement == Movement.INSTALMENT
    sums = (
        func.sum(Transaction.amount_jpy),
        func.sum(func.if_(is_instalment, Transaction.amount_jpy, 0)),
    )
    query = (
        select_date_range(user, *keys, *sums, start_date=start_date)
        .where(
            Transaction.account_id.in_(account_ids),
            Transaction.kind != TransactionKind.ADJUSTMENT,
            Transaction.source != TransactionSource.DERIVED,
            ~IS_PAYMENT_RECEIVED,
        )
        .group_by(*keys)
    )
    totals: defaultdict[str, dict[datetime.date, int]] = defaultdict(dict)
    instalments: defaultdict[str, dict[datetime.date, int]] = defaultdict(dict)
    for account_id, date, total_jpy, instalment_jpy in session.execute(query):
        totals[account_id][date] = -int(total_jpy)
        if instalment_jpy:
            instalments[account_id][date] = -int(instalment_jpy)
    charges = {
        account_id: Charges(DailyAmounts(amounts), DailyAmounts(instalments[account_id]))
        for account_id, amounts in totals.items()
    }
    return defaultdict(Charges, charges)
