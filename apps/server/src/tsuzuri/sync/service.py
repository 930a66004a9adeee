from datetime import date
from typing import Any

from pydantic import TypeAdapter
from sqlalchemy import ColumnElement, Select, and_, func, or_, select
from sqlalchemy.orm import Session

from tsuzuri.adapters import Adapters
from tsuzuri.database.json_rows import fetch_json_rows
from tsuzuri.plans.limits import get_history_start_date
from tsuzuri.sync.cursor import SyncCursor, format_cursor
from tsuzuri.sync.schemas import SyncResponse
from tsuzuri.sync.snapshot import build_snapshot
from tsuzuri.transactions.models import SYNC_INDEX_NAME, Transaction, TransactionTombstone
from tsuzuri.transactions.schemas import TransactionResponse
from tsuzuri.users.models import User

PAGE_SIZE = 2_000
PAGE_FIELDS = (*TransactionResponse.model_fields, "revision")
TRANSACTIONS_VALIDATOR = TypeAdapter(list[TransactionResponse])


def select_rows_after(
    user: User, cursor: SyncCursor, *columns: ColumnElement[Any]
) -> Select[*tuple[Any, ...]]:
    is_after_cursor = Transaction.revision > cursor.revision
    if cursor.last_row is not None:
        last_date, last_id = cursor.last_row
        is_same_revision = Transaction.revision == cursor.revision
        is_after_cursor = or_(
            is_after_cursor,
            and_(is_same_revision, Transaction.date > last_date),
            and_(is_same_revision, Transaction.date == last_date, Transaction.id > last_id),
        )
    return (
        select(*columns)
        .where(Transaction.user_id == user.id, is_after_cursor)
        # A revision that commits while this request runs is left to the next request.
        .where(Transaction.revision <= user.revision)
        # Without the hint, MySQL reads all of the user's rows when most of them match.
        .with_hint(Transaction, f"FORCE INDEX ({SYNC_INDEX_NAME})")
    )


def list_deleted_ids(session: Session, user: User, start: SyncCursor, end: SyncCursor) -> list[str]:
    query = select(TransactionTombstone.id).where(
        TransactionTombstone.user_id == user.id,
        TransactionTombstone.revision.between(start.revision + 1, end.revision),
    )
    return list(session.scalars(query))


def fetch_page(
    session: Session, user: User, cursor: SyncCursor
) -> tuple[list[TransactionResponse], SyncCursor | None]:
    """Return the rows that follow `cursor` and, if they fill a page, the cursor of the last."""
    query = (
        select_rows_after(user, cursor, *Transaction.__table__.c[PAGE_FIELDS])
        .order_by(Transaction.revision, Transaction.date, Transaction.id)
        .limit(PAGE_SIZE)
    )
    rows = fetch_json_rows(session, query)
    transactions = TRANSACTIONS_VALIDATOR.validate_python(rows)
    if len(rows) < PAGE_SIZE:
        return transactions, None
    last_row = (transactions[-1].date, transactions[-1].id)
    return transactions, SyncCursor(cursor.plan, rows[-1]["revision"], last_row)


def get_changes(
    session: Session, user: User, adapters: Adapters, *, cursor: SyncCursor | None
) -> SyncResponse:
    """Return the page of changes that follows `cursor`."""
    history_start_date = get_history_start_date(user)
    end_cursor = SyncCursor(user.plan, user.revision)
    response = SyncResponse(cursor=format_cursor(end_cursor), history_start_date=history_start_date)
    if cursor == end_cursor:
        return response

    # A cursor ahead of the user's revision means that the database was restored from a backup.
    if cursor is None or cursor.plan != end_cursor.plan or cursor.revision > user.revision:
        response.is_reset = True
        cursor = SyncCursor(end_cursor.plan, revision=0)

    rows, page_cursor = fetch_page(session, user, cursor)
    if page_cursor is not None:
        response.remaining_count = session.execute(
            select_rows_after(user, page_cursor, func.count())
        ).scalar_one()
        if response.remaining_count:
            end_cursor = page_cursor
            response.cursor = format_cursor(page_cursor)

    first_visible_date = history_start_date or date.min
    response.transactions = [row for row in rows if row.date >= first_visible_date]
    if not response.is_reset:
        # An edit can move a cached row out of the viewable period.
        hidden_ids = [row.id for row in rows if row.date < first_visible_date]
        deleted_ids = list_deleted_ids(session, user, cursor, end_cursor)
        response.deleted_transaction_ids = deleted_ids + hidden_ids
    if not response.remaining_count:
        response.snapshot = build_snapshot(session, user, adapters)
    return response
