from collections.abc import Sequence

from sqlalchemy import func, or_, select, update
from sqlalchemy.orm import Session

from tsuzuri.accounts.models import Account
from tsuzuri.api.schema import MAX_DATE
from tsuzuri.clock import get_today
from tsuzuri.merges.service import restore_merged_entries
from tsuzuri.transactions.deletion import delete_transactions
from tsuzuri.transactions.models import Transaction
from tsuzuri.transactions.recalculation import recalculate_ledger
from tsuzuri.users.models import User


def delete_accounts(session: Session, user: User, accounts: Sequence[Account]) -> None:
    """Delete `accounts` with their rows, and recompute the transfers that refer to them."""
    account_ids = [account.id for account in accounts]
    is_own_row = Transaction.account_id.in_(account_ids)
    is_counterpart = Transaction.transfer_account_id.in_(account_ids)
    first_date_query = select(func.min(Transaction.date)).where(
        Transaction.user_id == user.id, or_(is_own_row, is_counterpart)
    )
    start_date = session.scalar(first_date_query) or get_today()
    transaction_ids = session.scalars(select(Transaction.id).where(is_own_row)).all()
    restore_merged_entries(session, user, transaction_ids=transaction_ids)
    delete_transactions(session, user, is_own_row)
    session.execute(
        update(Transaction)
        .where(Transaction.user_id == user.id, Transaction.date >= start_date, is_counterpart)
        .values(transfer_account_id=None, transfer_peer_id=None, revision=user.revision)
    )
    for account in accounts:
        session.delete(account)
    recalculate_ledger(session, user, start_date=start_date, end_date=MAX_DATE)
