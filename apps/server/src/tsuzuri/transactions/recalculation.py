from datetime import date

from sqlalchemy.orm import Session

from tsuzuri.accounts.models import Account
from tsuzuri.api.schema import MAX_DATE, MIN_DATE
from tsuzuri.balances.queries import find_earliest_changed_date
from tsuzuri.balances.service import update_balances
from tsuzuri.clock import get_today
from tsuzuri.merges.suggestions import suggest_merges
from tsuzuri.transactions.models import ENTRY_SOURCES, Transaction, TransactionKind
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


def affects_transfers(session: Session, transaction: Transaction) -> bool:
    """Return False for an entry that transfer detection does not read, such as cash spending."""
    if transaction.source not in ENTRY_SOURCES or transaction.kind == TransactionKind.TRANSFER:
        return True
    return has_charges(build_ledger_account(session.get_one(Account, transaction.account_id)))


def recalculate_transaction(session: Session, user: User, transaction: Transaction) -> None:
    """Update everything derived from `transaction`, which was added or deleted."""
    dates = {"start_date": transaction.date, "end_date": transaction.date}
    if affects_transfers(session, transaction):
        recalculate_ledger(session, user, **dates)
    else:
        update_derived_values(session, user, **dates)


def recalculate_transfers(session: Session, user: User) -> None:
    """Detect the whole ledger's transfers again, after an account was linked or renamed.

    Nothing else depends on the accounts' names, so the rest follows only the rows that changed.
    """
    changed_dates = detect_transfers(session, user, start_date=MIN_DATE)
    start_date = min([find_earliest_changed_date(session, user) or get_today(), *changed_dates])
    update_derived_values(session, user, start_date=start_date, end_date=MAX_DATE)
