"""Pairs incoming rows with stored rows that record the same transaction under another id."""

import datetime
from collections import defaultdict
from collections.abc import Callable, Iterable, Iterator, Sequence
from dataclasses import dataclass

from tsuzuri.payees.dictionary import find_merchant
from tsuzuri.transactions.external_ids import ImportOrigin

# These export a receipt as one row per item.
ITEMIZING_ORIGINS = {ImportOrigin.MONEY_FORWARD, ImportOrigin.ZAIM}
# Services date one card purchase by its use or by its posting.
NEARBY_DAY_OFFSETS = (-1, 1, -2, 2, -3, 3)
# Keeps matching linear when a file repeats one date and amount.
MAX_CANDIDATES_PER_DAY = 50


@dataclass(slots=True, eq=False)
class ComparableRow:
    account_id: str
    external_id: str
    date: datetime.date
    amount_jpy: int
    payee_key: str
    origin: str
    has_provider_id: bool
    is_matched: bool = False


@dataclass(frozen=True, slots=True)
class RowMatch:
    """One side has several rows if it lists the items of a purchase separately."""

    incoming_rows: list[ComparableRow]
    stored_rows: list[ComparableRow]


RowGroup = list[ComparableRow]
Predicate = Callable[[ComparableRow, ComparableRow], bool]


def has_other_origin(first: ComparableRow, second: ComparableRow) -> bool:
    return first.origin != second.origin


def has_same_payee(first: ComparableRow, second: ComparableRow) -> bool:
    """Compare by containment, because statements truncate payees and add branch names."""
    shorter_key, longer_key = sorted((first.payee_key, second.payee_key), key=len)
    if shorter_key in longer_key:
        return bool(shorter_key)
    # A card prints a pending purchase in Latin letters and the settled one in kana.
    merchant = find_merchant(shorter_key)
    return merchant is not None and merchant == find_merchant(longer_key)


def is_reworded_row(first: ComparableRow, second: ComparableRow) -> bool:
    """Two ids that one provider assigned always mean two transactions."""
    has_distinct_ids = first.has_provider_id and second.has_provider_id
    return (has_other_origin(first, second) or not has_distinct_ids) and has_same_payee(
        first, second
    )


def is_redated_row(first: ComparableRow, second: ComparableRow) -> bool:
    return has_other_origin(first, second) and has_same_payee(first, second)


def list_unmatched_rows(rows: Iterable[ComparableRow]) -> list[RowGroup]:
    return [[row] for row in rows if not row.is_matched]


def list_unmatched_purchases(rows: Iterable[ComparableRow]) -> list[RowGroup]:
    """Group itemized rows by store and day. Any other row is a group of its own."""
    groups: defaultdict[object, RowGroup] = defaultdict(list)
    for row in rows:
        if not row.is_matched:
            purchase_key = (row.account_id, row.date, row.payee_key, row.origin)
            groups[purchase_key if row.origin in ITEMIZING_ORIGINS else row].append(row)
    return list(groups.values())


def build_group_key(group: RowGroup, day_offset: int = 0) -> tuple[str, int, int]:
    amount_jpy = sum(row.amount_jpy for row in group)
    return group[0].account_id, group[0].date.toordinal() + day_offset, amount_jpy


def pair_groups(
    incoming_groups: Sequence[RowGroup],
    stored_groups: Sequence[RowGroup],
    predicate: Predicate,
    day_offset: int = 0,
) -> Iterator[RowMatch]:
    """Pair, one to one, groups of one account and sum that are `day_offset` days apart."""
    candidates_by_key: defaultdict[tuple[str, int, int], list[RowGroup]] = defaultdict(list)
    for group in stored_groups:
        candidates_by_key[build_group_key(group)].append(group)
    for group in incoming_groups:
        candidates = candidates_by_key.get(build_group_key(group, day_offset), [])
        for index in range(len(candidates))[::-1][:MAX_CANDIDATES_PER_DAY]:
            if predicate(group[0], candidates[index][0]):
                match = RowMatch(incoming_rows=group, stored_rows=candidates.pop(index))
                for row in (*match.incoming_rows, *match.stored_rows):
                    row.is_matched = True
                yield match
                break


def match_rows(
    incoming_rows: Sequence[ComparableRow], stored_rows: Sequence[ComparableRow]
) -> list[RowMatch]:
    """Run the passes from the strongest evidence to the weakest. A row matches at most once."""
    passes = [
        (list_unmatched_rows, is_reworded_row, 0),
        (list_unmatched_rows, has_other_origin, 0),
        (list_unmatched_purchases, has_other_origin, 0),
        *((list_unmatched_rows, is_redated_row, offset) for offset in NEARBY_DAY_OFFSETS),
    ]
    matches: list[RowMatch] = []
    for list_groups, predicate, day_offset in passes:
        matches += pair_groups(
            list_groups(incoming_rows), list_groups(stored_rows), predicate, day_offset
        )
    return matches
