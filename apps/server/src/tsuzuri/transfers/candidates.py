import datetime
from typing import NamedTuple

from sqlalchemy import and_, or_
from sqlalchemy.orm import Session

from tsuzuri.payees.movement import Movement
from tsuzuri.transactions.date_range import select_date_range
from tsuzuri.transactions.models import Transaction, TransactionKind
from tsuzuri.users.models import User


class Candidate(NamedTuple):
    """A row that is a transfer or may become one. With `is_kind_edited`, it stays one."""

    id: str
    account_id: str
    date: datetime.date
    amount_jpy: int
    payee: str
    payee_key: str
    category_id: str
    kind: TransactionKind
    movement: Movement | None
    is_kind_edited: bool
    transfer_account_id: str | None
    transfer_peer_id: str | None


def load_candidates(
    session: Session, user: User, *, start_date: datetime.date, end_date: datetime.date
) -> list[Candidate]:
    is_undecided = and_(Transaction.movement.is_not(None), ~Transaction.is_kind_edited)
    columns = (getattr(Transaction, field) for field in Candidate._fields)
    query = (
        select_date_range(user, *columns, start_date=start_date, end_date=end_date)
        .where(or_(is_undecided, Transaction.kind == TransactionKind.TRANSFER))
        .order_by(Transaction.date, Transaction.id)
    )
    return [Candidate._make(row) for row in session.execute(query)]
