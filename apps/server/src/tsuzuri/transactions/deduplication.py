from collections import defaultdict
from collections.abc import Sequence
from typing import Any

from sqlalchemy import ColumnElement, Row, bindparam, false, or_, select, update
from sqlalchemy.orm import Session

from tsuzuri.payees.normalization import normalize_payee
from tsuzuri.transactions.date_range import select_date_range
from tsuzuri.transactions.external_ids import get_import_origin, is_fingerprint
from tsuzuri.transactions.ingestion import IncomingRow
from tsuzuri.transactions.models import Transaction, TransactionSource
from tsuzuri.transactions.row_matching import ComparableRow, RowMatch, match_rows
from tsuzuri.users.models import User

# Manual and receipt entries are absent: the user confirms those merges.
COMPARED_SOURCES = {
    TransactionSource.SYNC: [TransactionSource.IMPORT],
    TransactionSource.IMPORT: [TransactionSource.IMPORT, TransactionSource.SYNC],
}

# Beyond this, reading all ids of the accounts is faster than binding the incoming ones.
MAX_BOUND_ID_COUNT = 5_000

RowKey = tuple[str, str]


def get_row_key(row: IncomingRow | ComparableRow) -> RowKey:
    return row.account_id, row.external_id


def build_key_condition(rows: Sequence[IncomingRow]) -> ColumnElement[bool]:
    """Select at least the stored rows with the account and the external id of one of `rows`."""
    if len(rows) > MAX_BOUND_ID_COUNT:
        return Transaction.account_id.in_({row.account_id for row in rows})
    ids_by_account = defaultdict(list)
    for row in rows:
        ids_by_account[row.account_id].append(row.external_id)
    # Two independent IN lists would make MySQL look up every id in every account.
    account_conditions = (
        (Transaction.account_id == account_id) & Transaction.external_id.in_(external_ids)
        for account_id, external_ids in ids_by_account.items()
    )
    return or_(false(), *account_conditions)


def drop_known_ids(session: Session, rows: Sequence[IncomingRow]) -> list[IncomingRow]:
    """Drop the `rows` whose external id is in the ledger or earlier in `rows`."""
    query = select(Transaction.account_id, Transaction.external_id).where(build_key_condition(rows))
    known_keys = {(account_id, external_id) for account_id, external_id in session.execute(query)}
    unknown_rows = []
    for row in rows:
        if get_row_key(row) not in known_keys:
            known_keys.add(get_row_key(row))
            unknown_rows.append(row)
    return unknown_rows


def build_comparable_row(
    row: IncomingRow | Row[*tuple[Any, ...]], *, payee_key: str, source: TransactionSource
) -> ComparableRow:
    is_imported = source == TransactionSource.IMPORT
    return ComparableRow(
        account_id=row.account_id,
        external_id=row.external_id,
        date=row.date,
        amount_jpy=row.amount_jpy,
        payee_key=payee_key,
        origin=get_import_origin(row.external_id) if is_imported else source,
        has_provider_id=not (is_imported and is_fingerprint(row.external_id)),
    )


def load_candidates(
    session: Session, user: User, rows: Sequence[IncomingRow], *, source: TransactionSource
) -> list[ComparableRow]:
    """Return the stored rows within the period of `rows` that no id in `rows` refers to.

    A row outside that period is never a candidate: a file that ends the day before a sync starts
    holds other transactions, however similar they are.
    """
    dates = [row.date for row in rows]
    columns = (
        Transaction.source,
        Transaction.payee_key,
        Transaction.account_id,
        Transaction.external_id,
        Transaction.date,
        Transaction.amount_jpy,
    )
    query = select_date_range(user, *columns, start_date=min(dates), end_date=max(dates)).where(
        Transaction.account_id.in_({row.account_id for row in rows}),
        Transaction.source.in_(COMPARED_SOURCES[source]),
        Transaction.external_id.is_not(None),
    )
    incoming_keys = {get_row_key(row) for row in rows}
    candidates = (
        build_comparable_row(row, payee_key=row.payee_key, source=row.source)
        for row in session.execute(query)
    )
    return [candidate for candidate in candidates if get_row_key(candidate) not in incoming_keys]


def compare_with_ledger(
    session: Session, user: User, rows: Sequence[IncomingRow], *, source: TransactionSource
) -> tuple[list[IncomingRow], list[RowMatch]]:
    """Return the new rows, and the matches of those that the ledger has under another id."""
    unknown_rows = drop_known_ids(session, rows)
    candidates = load_candidates(session, user, rows, source=source) if unknown_rows else []
    if not candidates:
        return unknown_rows, []
    comparable_rows = [
        build_comparable_row(row, payee_key=normalize_payee(row.payee), source=source)
        for row in unknown_rows
    ]
    matches = match_rows(comparable_rows, candidates)
    matched_keys = {get_row_key(row) for match in matches for row in match.incoming_rows}
    return [row for row in unknown_rows if get_row_key(row) not in matched_keys], matches


def reconcile_synced_rows(
    session: Session, user: User, rows: Sequence[IncomingRow]
) -> list[IncomingRow]:
    """Return the synced `rows` that the ledger lacks, and turn imported twins into synced rows.

    A twin takes the institution's id, so it cannot absorb a second identical purchase in a later
    sync, and undoing its import no longer deletes it.
    """
    new_rows, matches = compare_with_ledger(session, user, rows, source=TransactionSource.SYNC)
    parameters = []
    for match in matches:
        synced_ids = (row.external_id for row in match.incoming_rows)
        parameters += [
            {
                "twin_account_id": twin.account_id,
                "twin_external_id": twin.external_id,
                "external_id": next(synced_ids, twin.external_id),
            }
            for twin in match.stored_rows
        ]
    if parameters:
        statement = (
            update(Transaction)
            .where(
                Transaction.account_id == bindparam("twin_account_id"),
                Transaction.external_id == bindparam("twin_external_id"),
            )
            .values(source=TransactionSource.SYNC, import_id=None, revision=user.revision)
        )
        session.connection().execute(statement, parameters)
    return new_rows
