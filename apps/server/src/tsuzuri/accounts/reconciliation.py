"""Sets the actual balance of an account that no institution reports."""

from datetime import date, timedelta

from sqlalchemy.orm import Session

from tsuzuri.accounts.models import Account, AccountType
from tsuzuri.accounts.schemas import BalanceUpdate
from tsuzuri.api.errors import ApiError
from tsuzuri.categories.built_in import UNACCOUNTED, UNCATEGORIZED
from tsuzuri.clock import get_today
from tsuzuri.transactions.models import Transaction, TransactionKind, TransactionSource
from tsuzuri.transactions.recalculation import recalculate_ledger
from tsuzuri.users.models import User

ONE_DAY = timedelta(days=1)


def anchor_balance(
    session: Session, user: User, account: Account, *, balance_jpy: int, today: date
) -> None:
    """Make the current balance `balance_jpy`, independent of every row dated before `today`.

    The dated balance is that of the end of yesterday, so an entry made later today still counts.
    """
    if abs(today - get_today()) > ONE_DAY:
        raise ApiError(f"date must be within one day of {get_today()}", field="date")
    account.reconciled_date = today
    account.balance_date = today - ONE_DAY
    recalculate_ledger(session, user, start_date=today, end_date=today)
    account.dated_balance_jpy += balance_jpy - account.balance_jpy
    recalculate_ledger(session, user, start_date=today, end_date=today)


def reconcile_balance(
    session: Session, user: User, account: Account, update: BalanceUpdate
) -> None:
    """Record the difference from the ledger's balance as a row, then anchor the balance."""
    difference_jpy = update.balance_jpy - account.balance_jpy
    is_spending = (
        update.is_shortfall_spending and difference_jpy < 0 and account.type == AccountType.CASH
    )
    if difference_jpy != 0:
        session.add(
            Transaction(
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
        )
    anchor_balance(session, user, account, balance_jpy=update.balance_jpy, today=update.date)
