from datetime import date
from typing import Any

from sqlalchemy import ColumnElement, Select, and_, func, or_, select
from sqlalchemy.orm import Session

from tsuzuri.adapters import Adapters
from tsuzuri.plans.limits import get_history_start_date
from tsuzuri.sync.cursor import SyncCursor, format_cursor
from tsuzuri.sync.schemas import SyncResponse
from tsuzuri.sync.snapshot import build_snapshot
from tsuzuri.transactions.models import SYNC_INDEX_NAME, Transaction, TransactionTombstone
from tsuzuri.transactions.schemas import TransactionResponse
from tsuzuri.users.models import User

PAGE_SIZE = 2_000
PAGE_FIELDS = (*TransactionResponse.model_fields, "revision")


def select_unsent(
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
        # Without the hint, MySQL reads all of the user's rows when most of them are unsent.
        .with_hint(Transaction, f"FORCE INDEX ({SYNC_INDEX_NAME})")
    )


def list_deleted_ids(session: Session, user: User, start: SyncCursor, end: SyncCursor) -> list[str]:
    query = select(TransactionTombstone.id).where(
        TransactionTombstone.user_id == user.id,
        TransactionTombstone.revision.between(start.revision + 1, end.revision),
    )
    return list(session.scalars(query))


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

    rows = session.execute(
        select_unsent(user, cursor, *Transaction.__table__.c[PAGE_FIELDS])
        .order_by(Transaction.revision, Transaction.date, Transaction.id)
        .limit(PAGE_SIZE)
    ).all()
    if len(rows) == PAGE_SIZE:
        page_cursor = SyncCursor(end_cursor.plan, rows[-1].revision, (rows[-1].date, rows[-1].id))
        response.remaining_count = session.execute(
            select_unsent(user, page_cursor, func.count())
        ).scalar_one()
        if response.remaining_count:
            end_cursor = page_cursor
            response.cursor = format_cursor(page_cursor)

    first_visible_date = history_start_date or date.min
    response.transactions = [
        TransactionResponse.model_validate(dict(zip(PAGE_FIELDS, row, strict=True)))
        for row in rows
        if row.date >= first_visible_date
    ]
    if not response.is_reset:
        # An edit can move a cached row out of the viewable period.
        hidden_ids = [row.id for row in rows if row.date < first_visible_date]
        deleted_ids = list_deleted_ids(session, user, cursor, end_cursor)
        response.deleted_transaction_ids = deleted_ids + hidden_ids
    if not response.remaining_count:
        response.snapshot = build_snapshot(session, user, adapters)
    return response
