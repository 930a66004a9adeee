import datetime
from collections import defaultdict
from collections.abc import Callable, Iterable, Sequence
from itertools import islice
from typing import Protocol, TypeVar

from tsuzuri.payees.dictionary import find_merchant

# Bounds the work on thousands of rows with one amount and date.
MAX_COMPARISON_COUNT = 20


class DatedAmount(Protocol):
    @property
    def date(self) -> datetime.date: ...

    @property
    def amount_jpy(self) -> int: ...


RowT = TypeVar("RowT", bound=DatedAmount)


def pair_by_amount(
    rows: Iterable[RowT],
    other_rows: Iterable[RowT],
    *,
    day_offsets: Sequence[int],
    is_pair: Callable[[RowT, RowT], bool],
) -> list[tuple[RowT, RowT]]:
    """Pair rows of equal absolute amount one to one, trying `day_offsets` in order.

    An offset is the date of the other row minus the date of the row.
    """
    buckets: defaultdict[tuple[int, int], list[RowT]] = defaultdict(list)
    for other_row in other_rows:
        buckets[abs(other_row.amount_jpy), other_row.date.toordinal()].append(other_row)
    amounts = {amount_jpy for amount_jpy, _ in buckets}
    unpaired_rows = [row for row in rows if abs(row.amount_jpy) in amounts]

    pairs = []
    for day_offset in day_offsets:
        remaining_rows = []
        for row in unpaired_rows:
            bucket = buckets.get((abs(row.amount_jpy), row.date.toordinal() + day_offset), [])
            for index, other_row in enumerate(islice(bucket, MAX_COMPARISON_COUNT)):
                if is_pair(row, other_row):
                    pairs.append((row, bucket.pop(index)))
                    break
            else:
                remaining_rows.append(row)
        unpaired_rows = remaining_rows
    return pairs


def may_be_same_merchant(payee: str, other_payee: str) -> bool:
    """Return False only for two different known merchants. Statements spell one in many ways."""
    return len({find_merchant(payee), find_merchant(other_payee)} - {None}) <= 1


def list_day_offsets(*, before: int, after: int) -> list[int]:
    """Return the offsets from -`before` to `after`, nearest first."""
    return sorted(range(after, -before - 1, -1), key=abs)
