"""Reverts the changes that annotations.py made to stored rows."""

from collections.abc import Container

from sqlalchemy import select
from sqlalchemy.orm import Session

from tsuzuri.categories.built_in import UNCATEGORIZED
from tsuzuri.categories.queries import list_categories
from tsuzuri.imports.annotations import VALUE_COLUMNS, Annotation, RowValues, load_annotations
from tsuzuri.imports.models import StatementImport
from tsuzuri.transactions.bulk_update import update_transactions
from tsuzuri.transactions.models import Transaction
from tsuzuri.users.models import User


def revert_values(
    values: RowValues, annotation: Annotation, *, category_ids: Container[str]
) -> RowValues:
    """Restore each previous value that nothing has changed since `annotation`."""
    _, previous, applied = annotation
    if values.memo == applied.memo:
        values = values._replace(memo=previous.memo)
    if values.excluded == applied.excluded:
        values = values._replace(excluded=previous.excluded)
    if applied.is_kind_edited and values.kind == applied.kind:
        values = values._replace(kind=previous.kind, is_kind_edited=False)
    if applied.is_category_edited and values.category_id == applied.category_id:
        is_deleted = previous.category_id not in category_ids
        values = values._replace(
            category_id=UNCATEGORIZED if is_deleted else previous.category_id,
            is_category_edited=False,
            kind=values.kind if values.is_kind_edited else previous.kind,
        )
    return values


def revert_annotations(session: Session, user: User, undone: StatementImport) -> None:
    """Leave the rows that the user has edited. The caller must recalculate the ledger."""
    annotations = load_annotations(undone)
    if not annotations:
        return
    query = select(Transaction.id, *VALUE_COLUMNS).where(
        Transaction.user_id == user.id,
        Transaction.date.between(undone.start_date, undone.end_date),
        Transaction.edited_at.is_(None),
    )
    stored_values = {row_id: RowValues._make(values) for row_id, *values in session.execute(query)}
    category_ids = {category.id for category in list_categories(session, user)}
    reverted_values: dict[str, RowValues] = {}
    for annotation in reversed(annotations):
        row_id = annotation.transaction_id
        if values := reverted_values.get(row_id) or stored_values.get(row_id):
            reverted_values[row_id] = revert_values(values, annotation, category_ids=category_ids)

    values_by_id = {row_id: values._asdict() for row_id, values in reverted_values.items()}
    update_transactions(session, user, values_by_id)
    # Transfer detection sets these again on a row that is still a transfer.
    cleared_links = {
        row_id: {"transfer_account_id": None, "transfer_peer_id": None}
        for row_id, values in reverted_values.items()
        if values.kind != stored_values[row_id].kind
    }
    update_transactions(session, user, cleared_links)
