from datetime import date

import pytest

from tests.helpers.receipt_text import parse_lines


@pytest.mark.parametrize(
    "text",
    [
        "2025年4月6日(日) 9:05",
        "2025年 4月 6日",
        "２０２５年０４月０６日",
        "2 0 2 5年 4月 6日",
        "2025/04/06 18:21",
        "2025-04-0618:21:07",
        "2025/04/069:05",
        "20250406 18:21",
        "7.4.6 18:21",
        "2025.4.6",
        "2025.-4.-6",
        "2025 04 06 18:21",
        "25/04/06 18:21",
        "25.04.06",
        "25-04-06 18:21",
        "'25年4月6日",
        "令和7年4月6日",
        "令和 7年 4月 6日",
        "R7.4.6",
        "R07/04/06",
        "07年04月06日",
        "04/06/2025 18:21",
        "Apr 6, 2025",
        "06 APR 2025",
        "レジ0134 2025/4/6(日) 17:02 No.88",
        "取引No:000320250406191608857",
        "2025年O4月06日",
        "2025年4目6日(日)",
    ],
)
def test_reads_date_format(text):
    assert parse_lines(text).date == date(2025, 4, 6)


def test_reads_first_year_of_era():
    assert parse_lines("令和元年10月1日").date == date(2019, 10, 1)


def test_reads_heisei_year():
    assert parse_lines("平成30年12月24日").date == date(2018, 12, 24)


def test_resolves_two_digit_year_by_weekday():
    assert parse_lines("24年6月1日(金)").date == date(2012, 6, 1)


def test_skips_expiry_date():
    assert parse_lines("有効期限 2026年2月28日", "2026年2月1日").date == date(2026, 2, 1)


def test_skips_date_below_expiry_label():
    receipt = parse_lines("2026年2月1日", "有効期限", "2026年2月28日(土) 23:59")

    assert receipt.date == date(2026, 2, 1)


@pytest.mark.parametrize("label", ["仕上日", "配送日", "上映日"])
def test_prefers_purchase_date_to_service_date(label):
    receipt = parse_lines("2026/03/01", f"{label} 2026/03/04(水) 17:00")

    assert receipt.date == date(2026, 3, 1)


def test_prefers_date_with_time_to_announcement():
    receipt = parse_lines("2026年2月20日 改装オープン", "2026/03/01 12:30")

    assert receipt.date == date(2026, 3, 1)


def test_prefers_exit_date_of_parking_receipt():
    receipt = parse_lines("入庫 2026/02/27 18:00", "精算 2026/03/01 09:30")

    assert receipt.date == date(2026, 3, 1)


@pytest.mark.parametrize(
    "text",
    [
        "2026年3月12日",
        "2026年2月30日",
        "港区芝浦12-10-15",
        "TEL 06-6465-3095",
        "Ver 1.2.10",
        "3月1日",
    ],
    ids=["future", "nonexistent", "address", "phone number", "version", "no year"],
)
def test_leaves_date_empty_instead_of_guessing(text):
    assert parse_lines(text, "合計 ¥500").date is None
