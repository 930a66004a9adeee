from datetime import timedelta

from hypothesis import given, settings
from hypothesis import strategies as st

from tests.helpers.receipt_text import TODAY, parse_lines
from tsuzuri.api.schema import MAX_MANUAL_AMOUNT_JPY, MIN_DATE
from tsuzuri.receipts.text_row import TextRow

LABELS = ["合計", "小計", "お預り", "お釣り", "外税", "内税", "対象", "値引", "クレジット"]
NAME_PARTS = ["領収書", "株式会社", "店", "TEL", "ローソン"]
DATE_PARTS = ["令和", "平成", "R", "元", "2025", "Apr", "年", "月", "日", "(金)"]
FRAGMENTS = [*LABELS, *NAME_PARTS, *DATE_PARTS, *"¥円点%,./-:▲２٣²O "]
fragments = st.sampled_from(FRAGMENTS) | st.integers(0, 10**9).map(str) | st.text(max_size=3)
rows = st.builds(
    TextRow,
    text=st.lists(fragments, max_size=10).map("".join),
    relative_height=st.floats(0.1, 10),
    confidence=st.floats(0, 1),
)


@settings(max_examples=300, deadline=None)
@given(st.lists(rows, max_size=25))
def test_any_text_yields_fields_that_an_entry_accepts(text_rows):
    receipt = parse_lines(*text_rows)

    assert receipt.total_jpy is None or 0 < receipt.total_jpy <= MAX_MANUAL_AMOUNT_JPY
    assert receipt.date is None or MIN_DATE <= receipt.date <= TODAY + timedelta(days=1)
    assert receipt.merchant_name is None or 2 <= len(receipt.merchant_name) <= 40


@settings(deadline=None)
@given(
    prices=st.lists(st.integers(1, 50_000), min_size=1, max_size=20),
    tax_percent=st.sampled_from([8, 10]),
    change=st.integers(0, 9_999),
)
def test_reads_total_of_any_consistent_receipt(prices, tax_percent, change):
    tax = sum(prices) * tax_percent // 100
    expected_total = sum(prices) + tax

    receipt = parse_lines(
        *(f"商品 ¥{price:,}" for price in prices),
        f"小計 ¥{sum(prices):,}",
        f"外税{tax_percent}% ¥{tax:,}",
        f"合計 ¥{expected_total:,}",
        f"お預り ¥{expected_total + change:,}",
        f"お釣り ¥{change:,}",
    )

    assert (receipt.total_jpy, receipt.is_low_confidence) == (expected_total, False)
