"""Finds the month in which a card bills a row."""

import re
import unicodedata
from collections.abc import Mapping
from functools import lru_cache

# The label of a cell that holds a date or a month. Vpass lines name it `billing_month`.
PAYMENT_DATE_PATTERN = re.compile(
    r"(今回の?|当月)?[おご]?(支払い?|請求)(開始)?(年?月日?|日)|billing_month"
)
# 楽天カード puts the month in the name of the billed amount's column.
BILLED_AMOUNT_PATTERN = re.compile(r"(1[0-2]|[1-9])月支払金額")
# In other spellings, such as 04/10/2025, the position of the month is ambiguous.
MONTH_PATTERN = re.compile(
    r"(?:(?:20|')\d\d\s*[-/.年]\s*|(?=\d+月$))0?(1[0-2]|[1-9])(?:月?$|\D+\d)"
)
MAX_CELL_LENGTH = 30


@lru_cache(maxsize=256)
def parse_month(cell: str) -> int | None:
    match = MONTH_PATTERN.match(unicodedata.normalize("NFKC", cell))
    return int(match[1]) if match else None


@lru_cache(maxsize=256)
def find_billing_label(labels: tuple[str, ...]) -> str | None:
    patterns = (PAYMENT_DATE_PATTERN, BILLED_AMOUNT_PATTERN)
    matches = (label for label in labels if any(each.fullmatch(label) for each in patterns))
    return next(matches, None)


def read_billing_month(cells: Mapping[str, str]) -> int | None:
    """Return the month, from 1 to 12, that `cells` state. The keys are columns or labels."""
    label = find_billing_label(tuple(cells))
    if label is None:
        return None
    if match := BILLED_AMOUNT_PATTERN.fullmatch(label):
        # A row that a later month bills has no amount in this column.
        return int(match[1]) if cells[label].strip("-0") else None
    return parse_month(cells[label][:MAX_CELL_LENGTH])
