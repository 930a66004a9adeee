"""Removes the synced rows that an institution has withdrawn."""

from collections.abc import Collection

from sqlalchemy import select, tuple_
from sqlalchemy.orm import Session

from tsuzuri.merges.service import restore_merged_entries
from tsuzuri.transactions.bulk_update import update_transactions
from tsuzuri.transactions.deduplication import RowKey
from tsuzuri.transactions.deletion import delete_transactions
from tsuzuri.transactions.models import Transaction, TransactionSource
from tsuzuri.transactions.recalculation import recalculate_ledger
from tsuzuri.users.models import User


def cancel_rows(session: Session, user: User, keys: Collection[RowKey]) -> None:
    """Delete the rows with `keys`. One that the user has edited is excluded from totals instead."""
    if not keys:
        return
    query = select(Transaction.id, Transaction.date, Transaction.edited_at, Transaction.excluded)
    rows = session.execute(
        query.where(
            tuple_(Transaction.account_id, Transaction.external_id).in_(keys),
            Transaction.source == TransactionSource.SYNC,
        )
    ).all()
    if not rows:
        return
    excluded_ids = [row.id for row in rows if row.edited_at and not row.excluded]
    update_transactions(session, user, {row_id: {"excluded": True} for row_id in excluded_ids})
    deleted_ids = [row.id for row in rows if row.edited_at is None]
    restore_merged_entries(session, user, transaction_ids=deleted_ids)
    delete_transactions(session, user, Transaction.id.in_(deleted_ids))
    dates = [row.date for row in rows]
    recalculate_ledger(session, user, start_date=min(dates), end_date=max(dates))
