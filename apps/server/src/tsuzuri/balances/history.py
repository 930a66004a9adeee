from collections import Counter, defaultdict
from collections.abc import Sequence
from datetime import date, timedelta

from dateutil.relativedelta import relativedelta
from sqlalchemy import select
from sqlalchemy.orm import Session

from tsuzuri.accounts.models import Account, AccountType
from tsuzuri.api.schema import MIN_DATE
from tsuzuri.balances.calculation import DayBalance
from tsuzuri.balances.models import DailyBalance
from tsuzuri.balances.queries import (
    get_report_by_account,
    get_row_by_account,
    list_month_ends_by_account,
    list_rows_by_account,
)
from tsuzuri.balances.schemas import AssetSnapshot
from tsuzuri.clock import get_today
from tsuzuri.groups.queries import list_group_account_ids
from tsuzuri.plans.limits import get_history_start_date
from tsuzuri.users.models import Plan, User

# Older history is reduced to the last change of each calendar month.
DAILY_RESOLUTION_PERIOD = relativedelta(years=1)


def list_group_accounts(session: Session, user: User, *, group_id: str | None) -> Sequence[Account]:
    query = select(Account).where(Account.user_id == user.id)
    if group_id is not None:
        query = query.where(
            Account.id.in_(list_group_account_ids(session, user, group_id=group_id))
        )
    return session.scalars(query).all()


def get_displayed_balance(account: Account, row: DayBalance, *, first_report_date: date) -> int:
    if account.connection_id is not None and row.date > account.balance_date:
        return account.dated_balance_jpy
    if account.type == AccountType.CARD and row.date < first_report_date:
        # A card's statement omits the payments, so counting back would turn debt into an asset.
        return min(row.balance_jpy, 0)
    return row.balance_jpy


def load_history_rows(
    session: Session, accounts: Sequence[Account], *, start_date: date, daily_start_date: date
) -> dict[str, list[DayBalance]]:
    """Return each account's balance on `start_date`, first change, month ends and daily rows."""
    is_change = DailyBalance.date > start_date
    is_daily = DailyBalance.date >= daily_start_date
    opening_rows = get_row_by_account(session, accounts, ~is_change, is_newest=True)
    first_changes = get_row_by_account(session, accounts, is_change, is_newest=False)
    month_ends = list_month_ends_by_account(session, accounts, is_change & ~is_daily)
    daily_rows = list_rows_by_account(session, accounts, is_change & is_daily)
    rows_by_account = {}
    for account in accounts:
        first_rows = filter(None, (opening_rows.get(account.id), first_changes.get(account.id)))
        rows = {*first_rows, *month_ends[account.id], *daily_rows[account.id]}
        rows_by_account[account.id] = sorted(rows)
    return rows_by_account


def collect_balances_by_date(
    session: Session, accounts: Sequence[Account], *, start_date: date, daily_start_date: date
) -> dict[date, dict[str, int]]:
    """Return the new balance of each account that changed, per date from `start_date`."""
    first_reports = get_report_by_account(session, accounts, is_newest=False)
    rows_by_account = load_history_rows(
        session, accounts, start_date=start_date, daily_start_date=daily_start_date
    )
    balances_by_date: dict[date, dict[str, int]] = defaultdict(dict)
    for account in accounts:
        rows = rows_by_account[account.id]
        for index, row in enumerate(rows):
            day = max(row.date, start_date)
            if row.date == MIN_DATE and index + 1 < len(rows):
                # The ¥0 of an unknown balance starts just before the account's first transaction.
                day = max(rows[index + 1].date - timedelta(days=1), start_date)
            elif row.date == MIN_DATE:
                continue
            balances_by_date[day][account.id] = get_displayed_balance(
                account, row, first_report_date=first_reports[account.id].date
            )
    return balances_by_date


def create_snapshot(
    user: User, accounts: Sequence[Account], *, day: date, balances: dict[str, int]
) -> AssetSnapshot:
    by_type: Counter[AccountType] = Counter()
    for account in accounts:
        by_type[account.type] += balances[account.id]
    return AssetSnapshot(
        date=day, total_jpy=by_type.total(), by_type=by_type if user.plan == Plan.PREMIUM else None
    )


def list_asset_snapshots(
    session: Session, user: User, *, group_id: str | None
) -> list[AssetSnapshot]:
    """Return a snapshot for each viewable day on which a balance changed, and one for today."""
    today = get_today()
    accounts = list_group_accounts(session, user, group_id=group_id)
    start_date = get_history_start_date(user) or MIN_DATE
    daily_start_date = today - DAILY_RESOLUTION_PERIOD
    balances_by_date = collect_balances_by_date(
        session, accounts, start_date=start_date, daily_start_date=daily_start_date
    )
    current_balances = {account.id: account.balance_jpy for account in accounts}
    dates = sorted(balances_by_date)
    # An account's first balance extends backward, so that linking it does not look like income.
    balances = dict(current_balances)
    for day in reversed(dates):
        balances |= balances_by_date[day]

    snapshots: list[AssetSnapshot] = []
    for day, next_day in zip(dates, [*dates[1:], today], strict=False):
        balances |= balances_by_date[day]
        is_last_of_month = day.replace(day=1) != next_day.replace(day=1)
        if day < today and (next_day >= daily_start_date or is_last_of_month or not snapshots):
            snapshots.append(create_snapshot(user, accounts, day=day, balances=balances))
    return [*snapshots, create_snapshot(user, accounts, day=today, balances=current_balances)]
