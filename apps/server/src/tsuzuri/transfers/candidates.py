import datetime
from typing import NamedTuple

from sqlalchemy import ColumnElement, and_, or_
from sqlalchemy.orm import Session

from tsuzuri.payees.movement import Movement
from tsuzuri.transactions.date_range import select_date_range
from tsuzuri.transactions.models import Transaction, TransactionKind, TransactionSource
from tsuzuri.users.models import User


class Transfer(NamedTuple):
    """`account_id` is None if the other account is not in the ledger."""

    account_id: str | None = None
    peer_id: str | None = None


class Candidate(NamedTuple):
    """A row that is a transfer or may become one. With `is_kind_edited`, it stays one."""

    id: str
    account_id: str
    date: datetime.date
    amount_jpy: int
    payee: str
    payee_key: str
    category_id: str
    source: TransactionSource
    kind: TransactionKind
    excluded: bool
    movement: Movement | None
    funding_card: str | None
    is_kind_edited: bool
    transfer_account_id: str | None
    transfer_peer_id: str | None


def load_candidate_rows(
    session: Session, user: User, *conditions: ColumnElement[bool], start_date: datetime.date
) -> list[Candidate]:
    columns = (getattr(Transaction, field) for field in Candidate._fields)
    query = (
        select_date_range(user, *columns, start_date=start_date)
        .where(Transaction.source != TransactionSource.DERIVED, *conditions)
        .order_by(Transaction.date, Transaction.id)
    )
    return [Candidate._make(row) for row in session.execute(query)]


def load_candidates(session: Session, user: User, *, start_date: datetime.date) -> list[Candidate]:
    is_undecided = and_(Transaction.movement.is_not(None), ~Transaction.is_kind_edited)
    is_candidate = or_(is_undecided, Transaction.kind == TransactionKind.TRANSFER)
    return load_candidate_rows(session, user, is_candidate, start_date=start_date)
