from collections import defaultdict
from collections.abc import Sequence
from datetime import date

from sqlalchemy import ColumnElement, Select, asc, desc, func, select, true, tuple_
from sqlalchemy.orm import Session

from tsuzuri.accounts.models import Account
from tsuzuri.balances.calculation import DayBalance
from tsuzuri.balances.models import DailyBalance
from tsuzuri.transactions.models import Transaction
from tsuzuri.users.models import User

# The queries name their index, because MySQL scans whole accounts while its statistics are stale,
# as they are after an import.
REPORT_INDEX = "ix_daily_balances_account_id_is_reported_date"


def select_rows(
    *conditions: ColumnElement[bool], index_name: str = "PRIMARY"
) -> Select[str, date, int, bool]:
    columns = (
        DailyBalance.account_id,
        DailyBalance.date,
        DailyBalance.balance_jpy,
        DailyBalance.is_reported,
    )
    return (
        select(*columns).where(*conditions).with_hint(DailyBalance, f"FORCE INDEX ({index_name})")
    )


def get_row_by_account(
    session: Session,
    accounts: Sequence[Account],
    condition: ColumnElement[bool],
    *,
    is_newest: bool,
    index_name: str = "PRIMARY",
) -> dict[str, DayBalance]:
    """Return the newest or oldest row of each account among those that match `condition`."""
    direction = desc if is_newest else asc
    first_row = (
        select_rows(DailyBalance.account_id == Account.id, condition, index_name=index_name)
        # Without `account_id` in the order, MySQL sorts the account's rows instead of reading one.
        .order_by(direction(DailyBalance.account_id), direction(DailyBalance.date))
        .limit(1)
        .lateral()
    )
    query = (
        select(first_row)
        .join_from(Account, first_row, true())
        .where(Account.id.in_([account.id for account in accounts]))
    )
    return {
        account_id: DayBalance(day, balance_jpy, is_reported)
        for account_id, day, balance_jpy, is_reported in session.execute(query)
    }


def get_report_by_account(
    session: Session, accounts: Sequence[Account], *, is_newest: bool
) -> dict[str, DayBalance]:
    is_reported = DailyBalance.is_reported == true()
    return get_row_by_account(
        session, accounts, is_reported, is_newest=is_newest, index_name=REPORT_INDEX
    )


def list_rows_by_account(
    session: Session, accounts: Sequence[Account], condition: ColumnElement[bool]
) -> dict[str, list[DayBalance]]:
    query = select_rows(
        DailyBalance.account_id.in_([account.id for account in accounts]), condition
    ).order_by(DailyBalance.account_id, DailyBalance.date)
    rows_by_account = defaultdict(list)
    for account_id, day, balance_jpy, is_reported in session.execute(query):
        rows_by_account[account_id].append(DayBalance(day, balance_jpy, is_reported))
    return rows_by_account


def list_month_ends_by_account(
    session: Session, accounts: Sequence[Account], condition: ColumnElement[bool]
) -> dict[str, list[DayBalance]]:
    """Return each account's last row of each calendar month among those that match `condition`."""
    last_keys = (
        select(DailyBalance.account_id, func.max(DailyBalance.date))
        .where(DailyBalance.account_id.in_([account.id for account in accounts]), condition)
        .group_by(DailyBalance.account_id, func.last_day(DailyBalance.date))
        .subquery()
    )
    key = tuple_(DailyBalance.account_id, DailyBalance.date)
    return list_rows_by_account(session, accounts, key == tuple_(*last_keys.c))


def find_earliest_changed_date(session: Session, user: User) -> date | None:
    """Return the earliest date among the transactions written in the user's open revision."""
    return session.scalar(
        select(func.min(Transaction.date)).where(
            Transaction.user_id == user.id, Transaction.revision == user.revision
        )
    )
