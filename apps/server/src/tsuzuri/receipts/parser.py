import datetime
import math
from collections.abc import Sequence
from dataclasses import dataclass, replace

from tsuzuri.receipts.amount_corrections import find_amounts
from tsuzuri.receipts.dates import find_date
from tsuzuri.receipts.layout import TextSpan, build_rows
from tsuzuri.receipts.merchant_name import find_merchant_name
from tsuzuri.receipts.ocr_text import normalize_text
from tsuzuri.receipts.text_row import TextRow
from tsuzuri.receipts.total import find_total

ALTERNATIVE_SKEWS = [math.radians(degrees) for degrees in (-2, 2, -4, 4)]


@dataclass(frozen=True)
class Receipt:
    total_jpy: int | None = None
    date: datetime.date | None = None
    merchant_name: str | None = None
    # Whether the total is missing, unconfirmed or contradicted by another row.
    is_low_confidence: bool = True


def parse_receipt(rows: Sequence[TextRow], *, today: datetime.date) -> Receipt:
    """Return the fields in `rows`. Text with neither a total nor a date is not a receipt."""
    rows = [replace(row, text=normalize_text(row.text)) for row in rows]
    total = find_total(find_amounts(rows))
    purchase_date = find_date(rows, today=today)
    if total is None and purchase_date is None:
        return Receipt()
    return Receipt(
        total_jpy=total.value_jpy if total else None,
        date=purchase_date,
        merchant_name=find_merchant_name(rows),
        is_low_confidence=total is None or total.is_low_confidence,
    )


def parse_spans(spans: Sequence[TextSpan], *, today: datetime.date) -> Receipt:
    """Group `spans` into rows and parse them.

    On curled paper, a label can be grouped with the amount of the next row. If one of
    ALTERNATIVE_SKEWS confirms a total, that total replaces an unconfirmed one. It stays
    low-confidence, because a wrong grouping can also confirm a total by chance.
    """
    receipt = parse_receipt(build_rows(spans), today=today)
    if not receipt.is_low_confidence:
        return receipt
    for skew in ALTERNATIVE_SKEWS:
        alternative = parse_receipt(build_rows(spans, skew=skew), today=today)
        if not alternative.is_low_confidence:
            return replace(receipt, total_jpy=alternative.total_jpy)
    return receipt


def merge_receipts(first: Receipt, second: Receipt) -> Receipt:
    """Combine two readings of one image: the better total, and otherwise `first` unless null."""
    total_source = min(
        (first, second), key=lambda receipt: (receipt.is_low_confidence, receipt.total_jpy is None)
    )
    return replace(
        total_source,
        date=first.date or second.date,
        merchant_name=first.merchant_name or second.merchant_name,
    )
