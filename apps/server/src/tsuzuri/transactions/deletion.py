from sqlalchemy import ColumnElement, delete, insert, literal, select
from sqlalchemy.orm import Session

from tsuzuri.transactions.models import Transaction, TransactionTombstone
from tsuzuri.users.models import User


def delete_transactions(session: Session, user: User, *conditions: ColumnElement[bool]) -> None:
    """Delete the rows of `user` that match `conditions`, leaving a tombstone for each."""
    conditions = (Transaction.user_id == user.id, *conditions)
    tombstones = select(Transaction.id, Transaction.user_id, literal(user.revision))
    session.execute(
        insert(TransactionTombstone).from_select(
            ["id", "user_id", "revision"], tombstones.where(*conditions)
        )
    )
    session.execute(delete(Transaction).where(*conditions))
