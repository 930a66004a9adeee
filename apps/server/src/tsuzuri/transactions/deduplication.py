from collections import defaultdict
from collections.abc import Sequence
from typing import Any

from sqlalchemy import ColumnElement, Row, bindparam, false, or_, select, update
from sqlalchemy.orm import Session

from tsuzuri.payees.normalization import normalize_payee
from tsuzuri.transactions.comparable_row import ComparableRow
from tsuzuri.transactions.date_range import select_date_range
from tsuzuri.transactions.external_ids import get_import_origin, parse_fingerprint_id
from tsuzuri.transactions.file_evidence import apply_file_evidence
from tsuzuri.transactions.ingestion import IncomingRow
from tsuzuri.transactions.models import Transaction, TransactionSource
from tsuzuri.transactions.row_matching import RowMatch, match_rows
from tsuzuri.users.models import User

# Manual and receipt entries are absent: the user confirms those merges.
COMPARED_SOURCES = {
    TransactionSource.SYNC: [TransactionSource.IMPORT],
    TransactionSource.IMPORT: [TransactionSource.IMPORT, TransactionSource.SYNC],
}

STORED_COLUMNS = (
    Transaction.source,
    Transaction.import_id,
    Transaction.payee_key,
    Transaction.account_id,
    Transaction.external_id,
    Transaction.date,
    Transaction.amount_jpy,
)

# Above this count, reading all ids of the accounts is faster than binding the incoming ones.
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
    comparable = ComparableRow(
        row.account_id, row.external_id, row.date, row.amount_jpy, payee_key, origin=source
    )
    if source == TransactionSource.IMPORT:
        comparable.origin = get_import_origin(row.external_id)
        comparable.fingerprint, details = parse_fingerprint_id(row.external_id)
        comparable.balance_jpy, comparable.billing_month, comparable.is_pending = details
    return comparable


def load_stored_rows(
    session: Session, user: User, rows: Sequence[IncomingRow], *, source: TransactionSource
) -> list[ComparableRow]:
    """Return the stored rows within the period of `rows`, matched if `rows` has their id.

    A row outside that period is never compared: a file that ends the day before a sync starts
    holds other transactions, however similar they are.
    """
    dates = [row.date for row in rows]
    query = select_date_range(user, *STORED_COLUMNS, start_date=min(dates), end_date=max(dates))
    query = query.where(
        Transaction.account_id.in_({row.account_id for row in rows}),
        Transaction.source.in_(COMPARED_SOURCES[source]),
        Transaction.external_id.is_not(None),
    )
    incoming_keys = {get_row_key(row) for row in rows}
    stored_rows = []
    for row in session.execute(query):
        comparable = build_comparable_row(row, payee_key=row.payee_key, source=row.source)
        comparable.import_id = row.import_id
        comparable.is_matched = get_row_key(comparable) in incoming_keys
        stored_rows.append(comparable)
    return stored_rows


def compare_with_ledger(
    session: Session, user: User, rows: Sequence[IncomingRow], *, source: TransactionSource
) -> tuple[list[IncomingRow], list[RowMatch]]:
    """Return the new rows, and the matches of those that the ledger has under another id."""
    unknown_rows = drop_known_ids(session, rows)
    stored_rows = load_stored_rows(session, user, rows, source=source) if unknown_rows else []
    if all(row.is_matched for row in stored_rows):
        return unknown_rows, []
    # By identity, because `rows` can hold one external id twice.
    unknown_row_ids = set(map(id, unknown_rows))
    incoming_rows = []
    for row in rows:
        comparable = build_comparable_row(row, payee_key=normalize_payee(row.payee), source=source)
        comparable.is_instalment = row.is_instalment
        comparable.is_matched = id(row) not in unknown_row_ids
        incoming_rows.append(comparable)
    apply_file_evidence(incoming_rows, stored_rows)
    matches = match_rows(incoming_rows, stored_rows)
    new_rows = [
        row
        for row, comparable in zip(rows, incoming_rows, strict=True)
        if not comparable.is_matched
    ]
    return new_rows, matches


def reconcile_synced_rows(
    session: Session, user: User, rows: Sequence[IncomingRow]
) -> list[IncomingRow]:
    """Return the synced `rows` that the ledger lacks, and give imported duplicates their ids.

    Such a duplicate becomes a synced row, so it cannot match a second identical purchase in a later
    sync, and undoing its import no longer deletes it.
    """
    new_rows, matches = compare_with_ledger(session, user, rows, source=TransactionSource.SYNC)
    parameters = []
    for match in matches:
        synced_ids = (row.external_id for row in match.incoming_rows)
        parameters += [
            {
                "stored_account_id": stored.account_id,
                "stored_external_id": stored.external_id,
                "external_id": next(synced_ids, stored.external_id),
            }
            for stored in match.stored_rows
        ]
    if parameters:
        statement = (
            update(Transaction)
            .where(
                Transaction.account_id == bindparam("stored_account_id"),
                Transaction.external_id == bindparam("stored_external_id"),
            )
            .values(source=TransactionSource.SYNC, import_id=None, revision=user.revision)
        )
        session.connection().execute(statement, parameters)
    return new_rows
