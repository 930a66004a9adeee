"""Keeps a transaction that two files share in the ledger until both imports are undone.

A row with the same external id in both files moves to the remaining import. A row that the
remaining file describes differently is deleted, and that file's own version is imported.
"""

from collections.abc import Sequence
from dataclasses import replace

from sqlalchemy import select
from sqlalchemy.orm import Session, undefer

from tsuzuri.categories.queries import list_categories
from tsuzuri.imports.annotations import annotate_duplicates, record_annotations
from tsuzuri.imports.ledger_rows import Comparison, compare_rows
from tsuzuri.imports.models import ImportAccount, ImportStatus, StatementImport
from tsuzuri.imports.payload import BlobCodec
from tsuzuri.transactions.bulk_update import update_transactions
from tsuzuri.transactions.deduplication import RowKey, get_row_key
from tsuzuri.transactions.ingestion import IncomingRow, ingest_rows
from tsuzuri.transactions.models import Transaction, TransactionSource
from tsuzuri.users.models import User

KEYS_CODEC = BlobCodec(list[RowKey])
ROWS_CODEC = BlobCodec(list[IncomingRow])


def record_overlap(
    statement_import: StatementImport, rows: list[IncomingRow], comparison: Comparison
) -> None:
    """A file whose ids are all stored repeats an earlier import, and must not block its undo."""
    if comparison.matches or (comparison.new_rows and comparison.duplicate_rows):
        keys = [get_row_key(row) for row in comparison.duplicate_rows]
        statement_import.duplicate_keys = KEYS_CODEC.encode(keys)
        statement_import.file_rows = ROWS_CODEC.encode(rows) if comparison.matches else None


def list_account_ids(statement_import: StatementImport) -> set[str]:
    return {account.account_id for account in statement_import.accounts if account.account_id}


def list_overlapping_imports(
    session: Session, user: User, undone: StatementImport
) -> Sequence[StatementImport]:
    """Return the imports that skipped rows in the period and accounts of `undone`, oldest first."""
    query = (
        select(StatementImport)
        .options(undefer(StatementImport.duplicate_keys), undefer(StatementImport.file_rows))
        .where(
            StatementImport.user_id == user.id,
            StatementImport.id != undone.id,
            StatementImport.status == ImportStatus.COMPLETED,
            StatementImport.duplicate_keys.is_not(None),
            StatementImport.start_date <= undone.end_date,
            StatementImport.end_date >= undone.start_date,
            StatementImport.accounts.any(ImportAccount.account_id.in_(list_account_ids(undone))),
        )
        .order_by(StatementImport.created_at)
    )
    return session.scalars(query).all()


def reassign_shared_rows(
    session: Session, user: User, undone: StatementImport, overlaps: Sequence[StatementImport]
) -> None:
    """Assign each row of `undone` whose key one of `overlaps` also holds to that import."""
    import_ids = {
        key: overlap.id
        for overlap in overlaps
        if overlap.duplicate_keys
        for key in KEYS_CODEC.decode(overlap.duplicate_keys)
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


def replay_import(
    session: Session, user: User, overlap: StatementImport, *, account_ids: set[str]
) -> None:
    """Import the rows of `overlap` in `account_ids` again, which adds those that are missing."""
    if overlap.file_rows is None:
        return
    category_ids = {None, *(category.id for category in list_categories(session, user))}
    rows = [
        row if row.category_id in category_ids else replace(row, category_id=None)
        for row in ROWS_CODEC.decode(overlap.file_rows)
        if row.account_id in account_ids
    ]
    comparison = compare_rows(session, user, rows)
    record_annotations(overlap, annotate_duplicates(session, user, comparison))
    ingest_rows(
        session, user, comparison.new_rows, source=TransactionSource.IMPORT, import_id=overlap.id
    )
