from sqlalchemy.orm import Session

from tsuzuri.api.errors import NotFoundError
from tsuzuri.plans.limits import get_history_start_date, require_premium
from tsuzuri.transactions.errors import TransactionDeletedError
from tsuzuri.transactions.models import Transaction, TransactionTombstone
from tsuzuri.users.models import User


def find_transaction(session: Session, user: User, *, transaction_id: str) -> Transaction | None:
    """Return None for an unused id; raise for a deleted row or another user's id."""
    row = session.get(Transaction, transaction_id) or session.get(
        TransactionTombstone, transaction_id
    )
    if row is not None and row.user_id != user.id:
        raise NotFoundError(f"Transaction {transaction_id} does not exist")
    if isinstance(row, TransactionTombstone):
        raise TransactionDeletedError(f"Transaction {transaction_id} has been deleted")
    return row


def require_viewable(user: User, transaction: Transaction) -> None:
    history_start_date = get_history_start_date(user)
    if history_start_date is not None and transaction.date < history_start_date:
        require_premium(user, feature="history")


def get_transaction(session: Session, user: User, *, transaction_id: str) -> Transaction:
    """Return a row that the plan of `user` may view."""
    transaction = find_transaction(session, user, transaction_id=transaction_id)
    if transaction is None:
        raise NotFoundError(f"Transaction {transaction_id} does not exist")
    require_viewable(user, transaction)
    return transaction
