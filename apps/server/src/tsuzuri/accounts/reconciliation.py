"""Sets the actual balance of an account that no institution reports."""

from datetime import date, timedelta

from sqlalchemy.orm import Session

from tsuzuri.accounts.models import Account, AccountType
from tsuzuri.accounts.schemas import BalanceUpdate
from tsuzuri.api.errors import ApiError
from tsuzuri.balances.service import update_balances
from tsuzuri.categories.built_in import UNACCOUNTED, UNCATEGORIZED
from tsuzuri.clock import get_now, get_today
from tsuzuri.transactions.models import Transaction, TransactionKind, TransactionSource
from tsuzuri.transactions.recalculation import recalculate_ledger
from tsuzuri.users.models import User

ONE_DAY = timedelta(days=1)


def record_reconciliation(account: Account, *, balance_jpy: int, today: date) -> None:
    """Make `balance_jpy` the balance at this instant, independent of changes to the existing rows.

    The dated balance is that of the end of yesterday, so an entry made later today still counts.
    `update_balances` derives it from `reconciled_balance_jpy`.
    """
    if abs(today - get_today()) > ONE_DAY:
        raise ApiError(f"date must be within one day of {get_today()}", field="date")
    account.reconciled_date = today
    account.reconciled_at = get_now()
    account.reconciled_balance_jpy = balance_jpy
    account.balance_date = today - ONE_DAY


def build_difference_row(user: User, account: Account, update: BalanceUpdate) -> Transaction:
    difference_jpy = update.balance_jpy - account.balance_jpy
    is_spending = (
        update.is_shortfall_spending and difference_jpy < 0 and account.type == AccountType.CASH
    )
    return Transaction(
        user_id=user.id,
        account_id=account.id,
        date=update.date,
        amount_jpy=difference_jpy,
        payee="",
        payee_key="",
        category_id=UNACCOUNTED if is_spending else UNCATEGORIZED,
        kind=TransactionKind.EXPENSE if is_spending else TransactionKind.ADJUSTMENT,
        source=TransactionSource.MANUAL,
        is_category_edited=True,
        is_kind_edited=True,
        revision=user.revision,
    )


def reconcile_balance(
    session: Session, user: User, account: Account, update: BalanceUpdate
) -> None:
    """Record the current balance, then add a row for its difference from `update.balance_jpy`.

    The row is newer than `reconciled_at`, so deleting it restores the previous balance.
    """
    difference_row = build_difference_row(user, account, update)
    record_reconciliation(account, balance_jpy=account.balance_jpy, today=update.date)
    if difference_row.amount_jpy != 0:
        session.add(difference_row)
    recalculate_ledger(session, user, start_date=update.date, end_date=update.date)
    # `balance_jpy` also includes the rows that are dated in the future.
    if future_jpy := account.balance_jpy - update.balance_jpy:
        account.reconciled_balance_jpy = update.balance_jpy - difference_row.amount_jpy - future_jpy
        update_balances(session, user, start_date=update.date)
