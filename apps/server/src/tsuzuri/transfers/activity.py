import datetime
from collections import defaultdict
from collections.abc import Iterable, Mapping, Sequence
from functools import cached_property
from typing import Any

from sqlalchemy import ColumnElement, and_, func, not_, or_
from sqlalchemy.orm import Session

from tsuzuri.payees.movement import Movement
from tsuzuri.transactions.date_range import select_date_range
from tsuzuri.transactions.models import Transaction, TransactionKind
from tsuzuri.users.models import User

# The longest instalment plan whose settlements are recognized.
INSTALMENT_TERM = datetime.timedelta(days=730)

DailyTotals = Mapping[str, Mapping[datetime.date, int]]

IS_PAYMENT_RECEIVED = and_(
    Transaction.amount_jpy > 0,
    or_(
        Transaction.movement.is_not_distinct_from(Movement.CARD_SETTLEMENT),
        Transaction.is_kind_edited & (Transaction.kind == TransactionKind.TRANSFER),
    ),
)


class AccountActivity:
    """Daily totals of the accounts that transfers can lead to, read only if a rule asks."""

    def __init__(
        self,
        session: Session,
        user: User,
        *,
        account_ids: list[str],
        start_date: datetime.date,
        end_date: datetime.date,
    ) -> None:
        self.session = session
        self.user = user
        self.account_ids = account_ids
        self.start_date = start_date
        self.end_date = end_date

    def load_outflows(
        self, condition: ColumnElement[bool], *, start_date: datetime.date
    ) -> DailyTotals:
        keys = (Transaction.account_id, Transaction.date)
        columns = (*keys, func.sum(Transaction.amount_jpy))
        query = (
            select_date_range(self.user, *columns, start_date=start_date, end_date=self.end_date)
            .where(Transaction.account_id.in_(self.account_ids))
            .where(Transaction.kind != TransactionKind.ADJUSTMENT, condition)
            .group_by(*keys)
        )
        return collect_outflows(self.session.execute(query))

    @cached_property
    def charges(self) -> DailyTotals:
        """Purchases less refunds."""
        return self.load_outflows(not_(IS_PAYMENT_RECEIVED), start_date=self.start_date)

    @cached_property
    def instalments(self) -> DailyTotals:
        return self.load_outflows(
            Transaction.movement == Movement.INSTALMENT,
            start_date=self.start_date - INSTALMENT_TERM,
        )

    @cached_property
    def single_payments(self) -> DailyTotals:
        """The charges that one bill pays in full, over the same dates as `instalments`."""
        return self.load_outflows(
            not_(IS_PAYMENT_RECEIVED) & Transaction.movement.is_distinct_from(Movement.INSTALMENT),
            start_date=self.start_date - INSTALMENT_TERM,
        )

    @cached_property
    def settlements(self) -> DailyTotals:
        """Payments to card issuers by payee key, over the same dates as `instalments`."""
        keys = (Transaction.payee_key, Transaction.date)
        query = select_date_range(
            self.user,
            *keys,
            func.sum(Transaction.amount_jpy),
            start_date=self.start_date - INSTALMENT_TERM,
            end_date=self.end_date,
        ).where(Transaction.movement == Movement.CARD_SETTLEMENT, Transaction.amount_jpy < 0)
        return collect_outflows(self.session.execute(query.group_by(*keys)))


def collect_outflows(sums: Iterable[Sequence[Any]]) -> DailyTotals:
    """Index (key, date, signed amount) rows, with outflows positive."""
    totals: defaultdict[str, dict[datetime.date, int]] = defaultdict(dict)
    for key, date, amount_jpy in sums:
        totals[key][date] = -int(amount_jpy)
    return totals


def sum_days(
    totals: Mapping[datetime.date, int], *, after: datetime.date, through: datetime.date
) -> int:
    days = map(datetime.date.fromordinal, range(after.toordinal() + 1, through.toordinal() + 1))
    return sum(totals.get(day, 0) for day in days)
