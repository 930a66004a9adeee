from datetime import date

from sqlalchemy.orm import Session

from tsuzuri.accounts.models import Account
from tsuzuri.api.schema import MAX_DATE, MIN_DATE
from tsuzuri.balances.queries import find_earliest_changed_date
from tsuzuri.balances.service import update_balances
from tsuzuri.clock import get_today
from tsuzuri.merges.suggestions import suggest_merges
from tsuzuri.transactions.models import Transaction, TransactionKind
from tsuzuri.transactions.refunds import categorize_refunds
from tsuzuri.transfers.accounts import build_ledger_account
from tsuzuri.transfers.detection import detect_transfers
from tsuzuri.transfers.window import has_charges
from tsuzuri.users.models import User


def update_derived_values(
    session: Session, user: User, *, start_date: date, end_date: date
) -> None:
    """Update the refunds, merge suggestions and balances, which all depend on the transfers."""
    categorize_refunds(session, user, start_date=start_date, end_date=end_date)
    suggest_merges(session, user, start_date=start_date, end_date=end_date)
    update_balances(session, user, start_date=start_date)


def recalculate_ledger(session: Session, user: User, *, start_date: date, end_date: date) -> None:
    """Update everything derived from the rows dated `start_date` to `end_date`.

    It writes rows directly, so refresh any `Transaction` object that is read afterwards.
    """
    changed_dates = detect_transfers(session, user, start_date=start_date)
    update_derived_values(
        session, user, start_date=min([start_date, *changed_dates]), end_date=end_date
    )


def recalculate_entry(session: Session, user: User, entry: Transaction) -> None:
    """Update everything derived from `entry`, which was added or deleted."""
    account = build_ledger_account(session.get_one(Account, entry.account_id))
    if entry.kind == TransactionKind.TRANSFER or has_charges(account):
        recalculate_ledger(session, user, start_date=entry.date, end_date=entry.date)
    else:
        update_derived_values(session, user, start_date=entry.date, end_date=entry.date)


def recalculate_transfers(session: Session, user: User) -> None:
    """Detect the whole ledger's transfers again, after an account was linked or renamed.

    Nothing else depends on the accounts' names, so the rest follows only the rows that changed.
    """
    changed_dates = detect_transfers(session, user, start_date=MIN_DATE)
    start_date = min([find_earliest_changed_date(session, user) or get_today(), *changed_dates])
    update_derived_values(session, user, start_date=start_date, end_date=MAX_DATE)
