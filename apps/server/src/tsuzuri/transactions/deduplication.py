from collections.abc import Sequence

from sqlalchemy import select
from sqlalchemy.orm import Session

from tsuzuri.transactions.ingestion import IncomingRow
from tsuzuri.transactions.models import Transaction, TransactionSource
from tsuzuri.users.models import User


def find_new_rows(
    session: Session, user: User, rows: Sequence[IncomingRow], *, source: TransactionSource
) -> list[IncomingRow]:
    """Return the `rows` that the ledger lacks. Writes nothing, so a preview can call it."""
    query = select(Transaction.account_id, Transaction.external_id).where(
        Transaction.account_id.in_({row.account_id for row in rows}),
        Transaction.external_id.in_({row.external_id for row in rows}),
    )
    known_keys = {(account_id, external_id) for account_id, external_id in session.execute(query)}
    new_rows = []
    for row in rows:
        if (row.account_id, row.external_id) not in known_keys:
            known_keys.add((row.account_id, row.external_id))
            new_rows.append(row)
    return new_rows
