"""Compares a file as a whole with the stored rows, before single rows are matched."""

import datetime
from collections import Counter, defaultdict
from collections.abc import Iterable, Sequence

from tsuzuri.transactions.comparable_row import ComparableRow

Rows = Sequence[ComparableRow]
DayBalance = tuple[str, datetime.date, int]


def collect_balances(rows: Iterable[ComparableRow], *, is_before_row: bool) -> set[DayBalance]:
    """Return the account id, the date and the balance before or after each of `rows`."""
    return {
        (row.account_id, row.date, row.balance_jpy - (row.amount_jpy if is_before_row else 0))
        for row in rows
        if row.balance_jpy is not None
    }


def discard_unrelated_balances(incoming_rows: Rows, stored_rows: Rows) -> None:
    """Keep a day's balances only if a row of one side starts at a closing balance of the other.

    Otherwise the two files may order that day's rows differently, which changes their balances.
    """
    continued_days = {
        (account_id, date)
        for earlier_rows, later_rows in [(stored_rows, incoming_rows), (incoming_rows, stored_rows)]
        for account_id, date, _ in collect_balances(earlier_rows, is_before_row=False)
        & collect_balances(later_rows, is_before_row=True)
    }
    for row in incoming_rows:
        if (row.account_id, row.date) not in continued_days:
            row.balance_jpy = None


def discard_merged_billing_months(incoming_rows: Rows, stored_rows: Rows) -> None:
    """Ignore the billing months of a file that repeats several stored rows in another month.

    Such a file is several statements that the user pasted under the header of one.
    """
    stored_months = defaultdict(set)
    for row in stored_rows:
        if row.billing_month and not row.is_matched:
            stored_months[row.account_id, row.fingerprint].add(row.billing_month)
    repeated_fingerprints = {
        row.fingerprint
        for row in incoming_rows
        if row.billing_month
        and not row.is_matched
        and stored_months.get((row.account_id, row.fingerprint), set()) - {row.billing_month}
    }
    if len(repeated_fingerprints) > 1:
        for row in incoming_rows:
            row.billing_month = None


def mark_covered_imports(incoming_rows: Rows, stored_rows: Rows) -> None:
    """Mark the rows of each import whose dates and amounts are mostly in the incoming file.

    A later version of a statement covers the earlier one. A second card's statement does not.
    """
    incoming_keys = {(row.account_id, row.date, row.amount_jpy) for row in incoming_rows}
    row_counts = Counter(row.import_id for row in stored_rows)
    covered_counts = Counter(
        row.import_id
        for row in stored_rows
        if (row.account_id, row.date, row.amount_jpy) in incoming_keys
    )
    for row in stored_rows:
        row.is_import_covered = 2 * covered_counts[row.import_id] > row_counts[row.import_id]


def mark_sharing_imports(incoming_rows: Rows, stored_rows: Rows) -> None:
    """Mark the rows of each import that shares a row with the incoming file.

    An instalment purchase does not count, because every statement repeats it.
    """
    incoming_keys = {
        (row.account_id, row.fingerprint)
        for row in incoming_rows
        if row.fingerprint and not row.is_instalment
    }
    import_ids = {
        row.import_id for row in stored_rows if (row.account_id, row.fingerprint) in incoming_keys
    }
    for row in stored_rows:
        row.has_shared_row = row.import_id in import_ids


def apply_file_evidence(incoming_rows: Rows, stored_rows: Rows) -> None:
    """Both arguments include the rows that their external ids have already matched."""
    discard_unrelated_balances(incoming_rows, stored_rows)
    discard_merged_billing_months(incoming_rows, stored_rows)
    mark_covered_imports(incoming_rows, stored_rows)
    mark_sharing_imports(incoming_rows, stored_rows)
