"""Keeps one derived expense for each settlement that the ledger's purchases cover only in part."""

import datetime
from collections.abc import Sequence
from typing import NamedTuple

from sqlalchemy.orm import Session

from tsuzuri.clock import get_now
from tsuzuri.database.base import generate_id
from tsuzuri.transactions.bulk_insert import insert_transactions
from tsuzuri.transactions.bulk_update import update_transactions
from tsuzuri.transactions.date_range import select_date_range
from tsuzuri.transactions.deletion import delete_transactions
from tsuzuri.transactions.models import Transaction, TransactionKind, TransactionSource
from tsuzuri.transfers.candidates import Candidate
from tsuzuri.users.models import User


class Remainder(NamedTuple):
    settlement: Candidate
    account_id: str
    amount_jpy: int

    @property
    def key(self) -> tuple[str, str]:
        """The `account_id` and the `external_id` of the derived row."""
        return self.account_id, f"remainder:{self.settlement.id}"


def insert_remainders(session: Session, user: User, remainders: Sequence[Remainder]) -> None:
    rows = [
        {
            "id": generate_id(),
            "account_id": remainder.account_id,
            "external_id": remainder.key[1],
            "date": remainder.settlement.date,
            "amount_jpy": -remainder.amount_jpy,
            "category_id": remainder.settlement.category_id,
            "excluded": remainder.settlement.excluded,
        }
        for remainder in remainders
    ]
    shared_values = {
        "user_id": user.id,
        "payee": "",
        "payee_key": "",
        "kind": TransactionKind.EXPENSE,
        "source": TransactionSource.DERIVED,
        "revision": user.revision,
        "created_at": get_now(),
    }
    insert_transactions(session, rows, shared_values=shared_values)


def replace_remainders(
    session: Session, user: User, remainders: Sequence[Remainder], *, start_date: datetime.date
) -> list[datetime.date]:
    """Replace the derived rows from `start_date` on. Return the dates of the deleted ones.

    A row that only changes its amount keeps its id and the user's edits.
    """
    columns = (
        Transaction.id,
        Transaction.account_id,
        Transaction.external_id,
        Transaction.date,
        Transaction.amount_jpy,
    )
    query = select_date_range(user, *columns, start_date=start_date).where(
        Transaction.source == TransactionSource.DERIVED
    )
    stored_rows = {(row.account_id, row.external_id): row for row in session.execute(query)}
    amounts = {remainder.key: -remainder.amount_jpy for remainder in remainders}

    obsolete_rows = [row for key, row in stored_rows.items() if key not in amounts]
    if obsolete_rows:
        delete_transactions(session, user, Transaction.id.in_([row.id for row in obsolete_rows]))
    values_by_id = {
        row.id: {"amount_jpy": amounts[key]}
        for key, row in stored_rows.items()
        if key in amounts and amounts[key] != row.amount_jpy
    }
    update_transactions(session, user, values_by_id)
    new_remainders = [remainder for remainder in remainders if remainder.key not in stored_rows]
    if new_remainders:
        insert_remainders(session, user, new_remainders)
    return [row.date for row in obsolete_rows]
