"""Keeps the rows that two overlapping files share until both imports are undone."""

import zlib

from pydantic import TypeAdapter
from sqlalchemy import select
from sqlalchemy.orm import Session

from tsuzuri.imports.ledger_rows import Comparison
from tsuzuri.imports.models import ImportStatus, StatementImport
from tsuzuri.transactions.bulk_update import update_transactions
from tsuzuri.transactions.deduplication import RowKey, get_row_key
from tsuzuri.transactions.models import Transaction
from tsuzuri.users.models import User

KEYS_ADAPTER = TypeAdapter(list[RowKey])


def record_overlap(statement_import: StatementImport, comparison: Comparison) -> None:
    """An import that adds nothing repeats an earlier one, and must not block its undo."""
    if comparison.new_rows and comparison.duplicate_rows:
        keys = [get_row_key(row) for row in comparison.duplicate_rows]
        keys += [get_row_key(twin) for match in comparison.matches for twin in match.stored_rows]
        statement_import.duplicate_keys = zlib.compress(KEYS_ADAPTER.dump_json(keys), level=1)


def reassign_shared_rows(session: Session, user: User, undone: StatementImport) -> None:
    """Assign each row of `undone` that another import's file also holds to that import."""
    overlaps = session.execute(
        select(StatementImport.id, StatementImport.duplicate_keys).where(
            StatementImport.user_id == user.id,
            StatementImport.id != undone.id,
            StatementImport.status == ImportStatus.COMPLETED,
            StatementImport.start_date <= undone.end_date,
            StatementImport.end_date >= undone.start_date,
        )
    )
    import_ids = {
        key: import_id
        for import_id, duplicate_keys in overlaps
        if duplicate_keys is not None
        for key in KEYS_ADAPTER.validate_json(zlib.decompress(duplicate_keys))
    }
    if not import_ids:
        return
    query = select(Transaction.id, Transaction.account_id, Transaction.external_id).where(
        Transaction.user_id == user.id, Transaction.import_id == undone.id
    )
    values_by_id = {
        row.id: {"import_id": import_id}
        for row in session.execute(query)
        if (import_id := import_ids.get((row.account_id, row.external_id)))
    }
    update_transactions(session, user, values_by_id)
