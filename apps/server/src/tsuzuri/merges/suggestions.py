"""Finds statement rows that repeat a manual or receipt entry. Only the user merges them."""

import datetime
from typing import NamedTuple

from sqlalchemy import ColumnElement, exists, or_, select
from sqlalchemy.orm import Session

from tsuzuri.accounts.models import Account
from tsuzuri.categories.built_in import UNACCOUNTED
from tsuzuri.merges.models import MergedEntry, MergeDismissal
from tsuzuri.transactions.bulk_update import update_transactions
from tsuzuri.transactions.date_range import select_date_range
from tsuzuri.transactions.matching import list_day_offsets, may_be_same_merchant, pair_by_amount
from tsuzuri.transactions.models import (
    ENTRY_SOURCES,
    STATEMENT_SOURCES,
    Transaction,
    TransactionKind,
)
from tsuzuri.users.models import User

# A card posts a purchase up to several days late; an entry is sometimes typed the next day.
DAY_OFFSETS = list_day_offsets(before=2, after=5)
MAX_GAP = datetime.timedelta(days=max(DAY_OFFSETS))


class MergeRow(NamedTuple):
    id: str
    account_id: str
    date: datetime.date
    amount_jpy: int
    payee: str
    kind: TransactionKind
    merge_candidate_id: str | None


def load_merge_rows(
    session: Session,
    user: User,
    *conditions: ColumnElement[bool],
    start_date: datetime.date,
    end_date: datetime.date,
) -> list[MergeRow]:
    columns = (getattr(Transaction, field) for field in MergeRow._fields)
    query = (
        select_date_range(user, *columns, start_date=start_date, end_date=end_date)
        .where(*conditions)
        .order_by(Transaction.date, Transaction.id)
    )
    return [MergeRow._make(row) for row in session.execute(query)]


def is_same_purchase(entry: MergeRow, row: MergeRow, *, wallet_id: str | None) -> bool:
    is_transfer = entry.kind == TransactionKind.TRANSFER
    if entry.amount_jpy != row.amount_jpy or (
        row.kind == TransactionKind.TRANSFER and not is_transfer
    ):
        return False
    # Quick Add preselects the wallet, so an entry there may have been paid from any account.
    if entry.account_id != row.account_id and (is_transfer or entry.account_id != wallet_id):
        return False
    return may_be_same_merchant(entry.payee, row.payee)


def suggest_merges(
    session: Session, user: User, *, start_date: datetime.date, end_date: datetime.date
) -> None:
    """Update `merge_candidate_id` of the statement rows within MAX_GAP of the date range."""
    start_date, end_date = start_date - MAX_GAP, end_date + MAX_GAP
    is_countable = Transaction.kind != TransactionKind.ADJUSTMENT
    entries = load_merge_rows(
        session,
        user,
        Transaction.source.in_(ENTRY_SOURCES),
        is_countable & ~Transaction.excluded,
        # A wallet's shortfall is cash, so no statement repeats it.
        Transaction.category_id != UNACCOUNTED,
        start_date=start_date - MAX_GAP,
        end_date=end_date + MAX_GAP,
    )
    is_possible_match = (
        Transaction.amount_jpy.in_({entry.amount_jpy for entry in entries})
        & ~exists().where(MergedEntry.transaction_id == Transaction.id)
        & is_countable
    )
    nearby_rows = load_merge_rows(
        session,
        user,
        Transaction.source.in_(STATEMENT_SOURCES),
        or_(is_possible_match, Transaction.merge_candidate_id.is_not(None)),
        start_date=start_date - 2 * MAX_GAP,
        end_date=end_date + 2 * MAX_GAP,
    )
    rows = [row for row in nearby_rows if start_date <= row.date <= end_date]
    if not rows:
        return
    # A row outside the range keeps its entry.
    claimed_ids = {
        row.merge_candidate_id for row in nearby_rows if not start_date <= row.date <= end_date
    }
    dismissal_query = select(MergeDismissal.entry_id, MergeDismissal.transaction_id).where(
        MergeDismissal.transaction_id.in_([row.id for row in rows])
    )
    dismissed_pairs = {(entry_id, row_id) for entry_id, row_id in session.execute(dismissal_query)}
    wallet_id = session.scalar(select(Account.id).filter_by(user_id=user.id, is_wallet=True))

    pairs = pair_by_amount(
        [entry for entry in entries if entry.id not in claimed_ids],
        rows,
        day_offsets=DAY_OFFSETS,
        is_pair=lambda entry, row: (
            is_same_purchase(entry, row, wallet_id=wallet_id)
            and (entry.id, row.id) not in dismissed_pairs
        ),
    )
    entry_ids = {row.id: entry.id for entry, row in pairs}
    values_by_id = {
        row.id: {"merge_candidate_id": entry_ids.get(row.id)}
        for row in rows
        if row.merge_candidate_id != entry_ids.get(row.id)
    }
    update_transactions(session, user, values_by_id)
