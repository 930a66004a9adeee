"""Pairs incoming rows with stored rows that record the same transaction under another id."""

from collections import defaultdict
from collections.abc import Callable, Hashable, Iterable, Iterator, Sequence
from dataclasses import dataclass
from functools import partial

from tsuzuri.payees.dictionary import find_merchant
from tsuzuri.transactions.comparable_row import ComparableRow
from tsuzuri.transactions.external_ids import LEDGER_APP_ORIGINS

# Services date one card purchase by its use or by its posting.
NEARBY_DAY_OFFSETS = (-1, 1, -2, 2, -3, 3)
# Keeps matching linear when a file repeats one date and amount.
MAX_CANDIDATES_PER_KEY = 50

RowGroup = list[ComparableRow]


@dataclass(frozen=True, slots=True)
class RowMatch:
    """One side has several rows if it lists the items of a purchase separately."""

    incoming_rows: RowGroup
    stored_rows: RowGroup


def has_other_origin(incoming: ComparableRow, stored: ComparableRow) -> bool:
    return incoming.origin != stored.origin


def has_same_payee(incoming: ComparableRow, stored: ComparableRow) -> bool:
    """Compare by containment, because statements truncate payees and add branch names."""
    shorter_key, longer_key = sorted((incoming.payee_key, stored.payee_key), key=len)
    if shorter_key in longer_key:
        return bool(shorter_key)
    # A card prints a pending purchase in Latin letters and the settled one in kana.
    merchant = find_merchant(shorter_key)
    return merchant is not None and merchant == find_merchant(longer_key)


def has_conflict(first: int | None, second: int | None) -> bool:
    return first is not None and second is not None and first != second


def may_be_same_row(incoming: ComparableRow, stored: ComparableRow) -> bool:
    """Return False if one origin gives the rows two ids, balances or billing months."""
    if has_other_origin(incoming, stored):
        return True
    has_provider_ids = incoming.fingerprint is None and stored.fingerprint is None
    # A pending purchase can move to a later bill when it settles.
    has_other_bill = incoming.is_pending == stored.is_pending and has_conflict(
        incoming.billing_month, stored.billing_month
    )
    has_other_balance = has_conflict(incoming.balance_jpy, stored.balance_jpy)
    return not (has_provider_ids or has_other_bill or has_other_balance)


def is_reworded_row(incoming: ComparableRow, stored: ComparableRow) -> bool:
    return may_be_same_row(incoming, stored) and has_same_payee(incoming, stored)


def is_reissued_row(incoming: ComparableRow, stored: ComparableRow) -> bool:
    """Return True if the rows are on two versions of one statement, whatever their payees."""
    is_same_bill = incoming.billing_month is not None and (
        incoming.billing_month == stored.billing_month
    )
    is_same_statement = stored.is_import_covered and (
        is_same_bill or stored.has_shared_row or incoming.is_pending != stored.is_pending
    )
    return is_same_statement and may_be_same_row(incoming, stored)


def is_redated_row(incoming: ComparableRow, stored: ComparableRow) -> bool:
    has_settled = stored.is_import_covered and incoming.is_pending != stored.is_pending
    return (has_other_origin(incoming, stored) or has_settled) and has_same_payee(incoming, stored)


def group_single_rows(rows: Iterable[ComparableRow]) -> list[RowGroup]:
    return [[row] for row in rows]


def group_receipt_items(rows: Iterable[ComparableRow]) -> list[RowGroup]:
    """Group a ledger app's rows by store and day. Any other row is a group of its own."""
    groups: defaultdict[Hashable, RowGroup] = defaultdict(list)
    for row in rows:
        purchase_key = (row.account_id, row.date, row.payee_key, row.origin)
        groups[purchase_key if row.origin in LEDGER_APP_ORIGINS else row].append(row)
    return list(groups.values())


def build_fingerprint_key(group: RowGroup) -> Hashable:
    return group[0].account_id, group[0].fingerprint or group[0]


def build_amount_key(group: RowGroup, day_offset: int = 0) -> Hashable:
    amount_jpy = sum(row.amount_jpy for row in group)
    return group[0].account_id, group[0].date.toordinal() + day_offset, amount_jpy


@dataclass(frozen=True)
class MatchingPass:
    """Pairs, one to one, the groups whose keys are equal and whose first rows satisfy `is_pair`."""

    is_pair: Callable[[ComparableRow, ComparableRow], bool]
    build_incoming_key: Callable[[RowGroup], Hashable] = build_amount_key
    build_stored_key: Callable[[RowGroup], Hashable] = build_amount_key
    group_rows: Callable[[Iterable[ComparableRow]], list[RowGroup]] = group_single_rows

    def find_matches(self, incoming_rows: RowGroup, stored_rows: RowGroup) -> Iterator[RowMatch]:
        candidates_by_key = defaultdict(list)
        for group in self.group_rows(stored_rows):
            candidates_by_key[self.build_stored_key(group)].append(group)
        for group in self.group_rows(incoming_rows):
            candidates = candidates_by_key.get(self.build_incoming_key(group), [])
            for index in reversed(range(len(candidates))[-MAX_CANDIDATES_PER_KEY:]):
                if self.is_pair(group[0], candidates[index][0]):
                    yield RowMatch(incoming_rows=group, stored_rows=candidates.pop(index))
                    break


# From the strongest evidence to the weakest.
MATCHING_PASSES = [
    MatchingPass(may_be_same_row, build_fingerprint_key, build_fingerprint_key),
    MatchingPass(is_reworded_row),
    MatchingPass(is_reissued_row),
    MatchingPass(has_other_origin),
    MatchingPass(has_other_origin, group_rows=group_receipt_items),
    *(
        MatchingPass(is_redated_row, partial(build_amount_key, day_offset=day_offset))
        for day_offset in NEARBY_DAY_OFFSETS
    ),
]


def match_rows(
    incoming_rows: Sequence[ComparableRow], stored_rows: Sequence[ComparableRow]
) -> list[RowMatch]:
    """Pair the rows without `is_matched`, each at most once, and set it on them."""
    matches = []
    for matching_pass in MATCHING_PASSES:
        incoming_rows = [row for row in incoming_rows if not row.is_matched]
        stored_rows = [row for row in stored_rows if not row.is_matched]
        if not (incoming_rows and stored_rows):
            break
        for match in matching_pass.find_matches(incoming_rows, stored_rows):
            for row in (*match.incoming_rows, *match.stored_rows):
                row.is_matched = True
            matches.append(match)
    return matches
