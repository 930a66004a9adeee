import datetime
from collections.abc import Sequence
from dataclasses import dataclass

from sqlalchemy import insert
from sqlalchemy.orm import Session

from tsuzuri.categories.built_in import UNCATEGORIZED
from tsuzuri.database.base import generate_id
from tsuzuri.transactions.models import Transaction, TransactionKind, TransactionSource
from tsuzuri.transactions.recalculation import recalculate_ledger
from tsuzuri.users.models import User


@dataclass(frozen=True, slots=True)
class IncomingRow:
    """A row from an institution or a file. `None` leaves the field to classification."""

    account_id: str
    external_id: str
    date: datetime.date
    amount_jpy: int
    payee: str
    merchant_code: str | None = None
    memo: str = ""
    category_id: str | None = None
    kind: TransactionKind | None = None
    transfer_account_id: str | None = None
    excluded: bool = False


def ingest_rows(
    session: Session,
    user: User,
    rows: Sequence[IncomingRow],
    *,
    source: TransactionSource,
    import_id: str | None = None,
) -> list[str]:
    """Classify and insert de-duplicated `rows`, and return their ids in the same order."""
    if not rows:
        return []
    transaction_ids = [generate_id() for _ in rows]
    values = [
        {
            "id": transaction_id,
            "user_id": user.id,
            "account_id": row.account_id,
            "external_id": row.external_id,
            "date": row.date,
            "amount_jpy": row.amount_jpy,
            "payee": row.payee,
            "payee_key": row.payee,
            "category_id": row.category_id or UNCATEGORIZED,
            "memo": row.memo,
            "kind": row.kind
            or (TransactionKind.EXPENSE if row.amount_jpy < 0 else TransactionKind.INCOME),
            "transfer_account_id": row.transfer_account_id,
            "excluded": row.excluded,
            "source": source,
            "import_id": import_id,
            "revision": user.revision,
        }
        for transaction_id, row in zip(transaction_ids, rows, strict=True)
    ]
    session.execute(insert(Transaction), values)
    dates = [row.date for row in rows]
    recalculate_ledger(session, user, start_date=min(dates), end_date=max(dates))
    return transaction_ids
