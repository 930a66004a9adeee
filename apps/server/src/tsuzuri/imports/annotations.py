"""Copies a ledger app's categories, memos, transfers and exclusions to stored duplicates."""

from collections.abc import Container, Sequence
from typing import NamedTuple

from sqlalchemy.orm import Session

from tsuzuri.accounts.models import Account, AccountType
from tsuzuri.categories.queries import list_income_category_ids
from tsuzuri.imports.ledger_rows import Comparison
from tsuzuri.imports.models import StatementImport
from tsuzuri.imports.payload import BlobCodec
from tsuzuri.transactions.bulk_update import update_transactions
from tsuzuri.transactions.date_range import select_date_range
from tsuzuri.transactions.deduplication import RowKey, get_row_key
from tsuzuri.transactions.external_ids import LEDGER_APP_ORIGINS
from tsuzuri.transactions.ingestion import IncomingRow
from tsuzuri.transactions.kinds import COUNTED_KINDS, derive_kind
from tsuzuri.transactions.models import Transaction, TransactionKind
from tsuzuri.transactions.recalculation import recalculate_ledger
from tsuzuri.transactions.row_matching import RowMatch
from tsuzuri.users.models import User


class RowValues(NamedTuple):
    """The columns of a transaction that an annotation can change."""

    category_id: str
    is_category_edited: bool
    kind: TransactionKind
    is_kind_edited: bool
    memo: str
    excluded: bool


class Annotation(NamedTuple):
    transaction_id: str
    previous: RowValues
    applied: RowValues


ANNOTATIONS_CODEC = BlobCodec(list[Annotation])
VALUE_COLUMNS = [getattr(Transaction, field) for field in RowValues._fields]
IS_UNEDITED = (
    Transaction.edited_at.is_(None) & ~Transaction.is_category_edited & ~Transaction.is_kind_edited
)


def map_stored_keys(
    matches: Sequence[RowMatch], duplicate_rows: Sequence[IncomingRow]
) -> dict[RowKey, IncomingRow]:
    """Map the key of each matched stored row to its incoming row, the largest item of a receipt."""
    rows_by_key = {get_row_key(row): row for row in duplicate_rows}
    return {
        get_row_key(stored_row): rows_by_key[
            get_row_key(max(match.incoming_rows, key=lambda row: abs(row.amount_jpy)))
        ]
        for match in matches
        for stored_row in match.stored_rows
    }


def annotate_values(
    values: RowValues,
    row: IncomingRow,
    *,
    account_type: AccountType,
    income_category_ids: Container[str],
) -> RowValues:
    """Never replace a memo or clear an exclusion, so that one import owns each change."""
    is_transfer = row.kind == TransactionKind.TRANSFER
    kind = TransactionKind.TRANSFER if is_transfer else values.kind
    if row.category_id and kind in COUNTED_KINDS:
        kind = derive_kind(
            is_inflow=row.amount_jpy > 0,
            category_id=row.category_id,
            account_type=account_type,
            income_category_ids=income_category_ids,
        )
    return RowValues(
        category_id=row.category_id or values.category_id,
        is_category_edited=row.category_id is not None,
        kind=kind,
        is_kind_edited=is_transfer,
        memo=values.memo or row.memo,
        excluded=values.excluded or row.excluded,
    )


def annotate_duplicates(session: Session, user: User, comparison: Comparison) -> list[Annotation]:
    """Annotate the unedited rows that a ledger app's rows matched, and return the changes."""
    matches = [
        match for match in comparison.matches if match.incoming_rows[0].origin in LEDGER_APP_ORIGINS
    ]
    if not matches:
        return []
    rows_by_stored_key = map_stored_keys(matches, comparison.duplicate_rows)
    dates = [stored_row.date for match in matches for stored_row in match.stored_rows]
    start_date, end_date = min(dates), max(dates)
    columns = (Transaction.id, Transaction.account_id, Transaction.external_id, Account.type)
    query = select_date_range(
        user, *columns, *VALUE_COLUMNS, start_date=start_date, end_date=end_date
    ).where(Transaction.account_id == Account.id, IS_UNEDITED)
    income_category_ids = list_income_category_ids(session, user)
    annotations = []
    for transaction_id, account_id, external_id, account_type, *values in session.execute(query):
        if row := rows_by_stored_key.get((account_id, external_id)):
            previous = RowValues._make(values)
            applied = annotate_values(
                previous, row, account_type=account_type, income_category_ids=income_category_ids
            )
            if applied != previous:
                annotations.append(Annotation(transaction_id, previous, applied))
    if annotations:
        values_by_id = {each.transaction_id: each.applied._asdict() for each in annotations}
        update_transactions(session, user, values_by_id)
        recalculate_ledger(session, user, start_date=start_date, end_date=end_date)
    return annotations


def load_annotations(statement_import: StatementImport) -> list[Annotation]:
    blob = statement_import.annotations
    return ANNOTATIONS_CODEC.decode(blob) if blob else []


def record_annotations(statement_import: StatementImport, annotations: list[Annotation]) -> None:
    if annotations:
        all_annotations = load_annotations(statement_import) + annotations
        statement_import.annotations = ANNOTATIONS_CODEC.encode(all_annotations)
