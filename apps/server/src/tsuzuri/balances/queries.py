from collections import Counter, defaultdict
from collections.abc import Sequence
from datetime import date

from sqlalchemy import ColumnElement, Select, case, func, select, true, union_all
from sqlalchemy.orm import Session

from tsuzuri.accounts.models import Account
from tsuzuri.balances.calculation import DayBalance
from tsuzuri.balances.models import DailyBalance
from tsuzuri.transactions.models import Transaction
from tsuzuri.users.models import User

IS_REPORTED = DailyBalance.is_reported == true()


def select_rows(*conditions: ColumnElement[bool]) -> Select[str, date, int, bool]:
    return select(
        DailyBalance.account_id,
        DailyBalance.date,
        DailyBalance.balance_jpy,
        DailyBalance.is_reported,
    ).where(*conditions)


def get_row_by_account(
    session: Session, accounts: Sequence[Account], condition: ColumnElement[bool], *, newest: bool
) -> dict[str, DayBalance]:
    """Return the newest or oldest row of each account among those that match `condition`."""
    if not accounts:
        return {}
    order = DailyBalance.date.desc() if newest else DailyBalance.date.asc()
    # Each branch is one index lookup; MySQL sorts all rows for the equivalent correlated subquery.
    branches = [
        select_rows(DailyBalance.account_id == account.id, condition).order_by(order).limit(1)
        for account in accounts
    ]
    return {
        account_id: DayBalance(day, balance_jpy, is_reported)
        for account_id, day, balance_jpy, is_reported in session.execute(union_all(*branches))
    }


def list_rows_by_account(
    session: Session, accounts: Sequence[Account], *, start_date: date
) -> dict[str, list[DayBalance]]:
    query = select_rows(
        DailyBalance.account_id.in_([account.id for account in accounts]),
        DailyBalance.date >= start_date,
    ).order_by(DailyBalance.account_id, DailyBalance.date)
    rows_by_account = defaultdict(list)
    for account_id, day, balance_jpy, is_reported in session.execute(query):
        rows_by_account[account_id].append(DayBalance(day, balance_jpy, is_reported))
    return rows_by_account


def sum_movements_by_account(
    session: Session, user: User, *, start_date: date
) -> dict[str, Counter[date]]:
    """Return the net yen that entered each account on each day from `start_date`."""
    unpaired_account_id = case(
        (Transaction.transfer_peer_id.is_(None), Transaction.transfer_account_id)
    ).label("unpaired_account_id")
    keys = (Transaction.account_id, unpaired_account_id, Transaction.date)
    query = (
        select(*keys, func.sum(Transaction.amount_jpy))
        .where(Transaction.user_id == user.id, Transaction.date >= start_date)
        .group_by(*keys)
    )
    movements: dict[str, Counter[date]] = defaultdict(Counter)
    for account_id, other_account_id, day, amount in session.execute(query):
        movements[account_id][day] += int(amount)
        if other_account_id is not None:
            movements[other_account_id][day] -= int(amount)
    return movements


def find_earliest_changed_date(session: Session, user: User) -> date | None:
    """Return the earliest date among the transactions written in the user's open revision."""
    return session.scalar(
        select(func.min(Transaction.date)).where(
            Transaction.user_id == user.id, Transaction.revision == user.revision
        )
    )
