from collections.abc import Mapping, Sequence
from datetime import date, timedelta

from sqlalchemy import select
from sqlalchemy.orm import Session

from tsuzuri.accounts.models import Account
from tsuzuri.api.schema import MIN_DATE
from tsuzuri.balances.calculation import (
    DayBalance,
    backfill_opening_balance,
    calculate_daily_balances,
    create_opening_row,
)
from tsuzuri.balances.changes import BalanceChanges
from tsuzuri.balances.models import DailyBalance
from tsuzuri.balances.movements import sum_movements_by_account, sum_reconciled_movements
from tsuzuri.balances.queries import (
    find_earliest_changed_date,
    get_report_by_account,
    get_row_by_account,
    list_rows_by_account,
)
from tsuzuri.bills.due_bills import apply_due_bills
from tsuzuri.users.models import User


def add_unknown_balance(session: Session, account: Account) -> None:
    """Store the first report of a new `account`, so that `update_balances` reads no past rows."""
    session.add(DailyBalance(account_id=account.id, date=MIN_DATE, balance_jpy=0, is_reported=True))


def restore_reconciled_balance(
    session: Session, user: User, account: Account, *, start_date: date
) -> None:
    """Set `dated_balance_jpy` so that the balance at `reconciled_at` stays what it was."""
    day = account.balance_date + timedelta(days=1)
    if account.reconciled_balance_jpy is None or account.connection_id is not None:
        return
    if day == account.reconciled_date and day >= start_date:
        movement_jpy = sum_reconciled_movements(session, user, account, day=day)
        account.dated_balance_jpy = account.reconciled_balance_jpy - movement_jpy


def get_report_change_dates(session: Session, accounts: Sequence[Account]) -> dict[str, date]:
    """Return, per account id, the earliest date affected by a dated balance not stored yet."""
    newest_reports = get_report_by_account(session, accounts, is_newest=True)
    dates = {}
    for account in accounts:
        report = DayBalance(account.balance_date, account.dated_balance_jpy, True)
        stored_report = newest_reports.get(account.id)
        if report != stored_report:
            dates[account.id] = min(report.date, (stored_report or report).date)
    return dates


def collect_reports(
    account: Account, stored_rows: Sequence[DayBalance], *, start_date: date
) -> dict[date, int]:
    """Return the account's reported balances from `start_date` on.

    A report after `balance_date` has been withdrawn. One dated MIN_DATE is the placeholder for an
    unknown balance.
    """
    reports = {
        row.date: row.balance_jpy
        for row in stored_rows
        if row.is_reported and MIN_DATE < row.date < account.balance_date
    }
    if account.balance_date >= start_date:
        reports[account.balance_date] = account.dated_balance_jpy
    return reports


def update_account_balances(
    account: Account,
    changes: BalanceChanges,
    *,
    previous_row: DayBalance | None,
    has_earlier_report: bool,
    stored_rows: Sequence[DayBalance],
    movements: Mapping[date, int],
) -> None:
    """Recompute one account from `changes.start_date`; `previous_row` is its row before then."""
    reports = collect_reports(account, stored_rows, start_date=changes.start_date)
    opening_row = None
    if not has_earlier_report:
        if account.is_wallet:
            # Cash spent before the wallet's start says nothing about what the wallet held.
            start_date = min(reports)
            movements = {day: amount for day, amount in movements.items() if day > start_date}
        if previous_row is None:
            previous_row = opening_row = create_opening_row(movements, reports)
        else:
            balance = backfill_opening_balance(movements, reports)
            changes.shift_earlier_rows(account.id, offset_jpy=balance - previous_row.balance_jpy)
            previous_row = previous_row._replace(balance_jpy=balance)

    rows = calculate_daily_balances(previous_row, movements, reports)
    changes.replace_rows(
        account.id, stored_rows=stored_rows, rows=[opening_row, *rows] if opening_row else rows
    )
    last_row = rows[-1] if rows else previous_row
    if account.connection_id is None and last_row is not None:
        account.balance_jpy = last_row.balance_jpy
    else:
        account.balance_jpy = account.dated_balance_jpy


def recalculate_daily_balances(
    session: Session, user: User, accounts: Sequence[Account], *, start_date: date
) -> None:
    first_reports = get_report_by_account(session, accounts, is_newest=False)
    previous_rows = get_row_by_account(
        session, accounts, DailyBalance.date < start_date, is_newest=True
    )
    stored_rows = list_rows_by_account(session, accounts, DailyBalance.date >= start_date)
    movements = sum_movements_by_account(session, user, accounts, start_date=start_date)

    changes = BalanceChanges(start_date=start_date)
    for account in accounts:
        first_report = first_reports.get(account.id)
        update_account_balances(
            account,
            changes,
            previous_row=previous_rows.get(account.id),
            has_earlier_report=first_report is not None and first_report.date < start_date,
            stored_rows=stored_rows[account.id],
            movements=movements[account.id],
        )
    changes.save(session)


def update_balances(session: Session, user: User, *, start_date: date) -> None:
    """Update `Account.balance_jpy` and the daily balances after a change to rows or accounts.

    Only days from the earliest change are read. Written transactions and new dated balances are
    detected, but `start_date` must cover the former date of any deleted or re-dated transaction.
    """
    accounts = session.scalars(select(Account).where(Account.user_id == user.id)).all()
    start_date = min(start_date, find_earliest_changed_date(session, user) or start_date)
    start_date = min([start_date, *apply_due_bills(session, accounts)])
    for account in accounts:
        restore_reconciled_balance(session, user, account, start_date=start_date)
    earlier_dates = {
        account_id: change_date
        for account_id, change_date in get_report_change_dates(session, accounts).items()
        if change_date < start_date
    }
    if other_accounts := [account for account in accounts if account.id not in earlier_dates]:
        recalculate_daily_balances(session, user, other_accounts, start_date=start_date)
    # A new dated balance can reach back by years, but only in its own account.
    if backdated_accounts := [account for account in accounts if account.id in earlier_dates]:
        recalculate_daily_balances(
            session, user, backdated_accounts, start_date=min(earlier_dates.values())
        )
