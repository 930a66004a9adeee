import unicodedata

import pytest

from tests.helpers.statements import build_file, list_rows, parse_file

HEADER = "日付,内容,出金金額(円),入金金額(円)"
TEXT = f"{HEADER}\r\n2025/03/25,給与,,280000\r\n2025/03/27,ガス料,8400,\r\n"

RESAVED_TEXTS = {
    "LF": TEXT.replace("\r\n", "\n"),
    "CR": TEXT.replace("\r\n", "\r"),
    "tabs": TEXT.replace(",", "\t"),
    "semicolons": TEXT.replace(",", ";"),
    "spaces after separators": TEXT.replace(",", ", "),
    "padded rows": TEXT.replace("\r\n", ",,\r\n"),
    "blank rows": TEXT.replace("\r\n", "\r\n,,,\r\n  \r\n"),
    "title rows": f"入出金明細\r\n出力日,2025/04/01\r\n\r\n{TEXT}",
    "total row": f"{TEXT}合計,,8400,280000\r\n",
    "repeated header": TEXT.replace("2025/03/27", f"{HEADER}\r\n2025/03/27"),
    "full-width header": TEXT.replace("(円)", " （円）"),
    "decomposed kana": unicodedata.normalize("NFD", TEXT),
    "control characters": TEXT.replace("給与", "給与\x00"),
    "reversed columns": "\n".join(",".join(line.split(",")[::-1]) for line in TEXT.splitlines()),
}
EXPECTED_ROWS = [("2025-03-25", 280000, "給与"), ("2025-03-27", -8400, "ガス料")]


@pytest.mark.parametrize("encoding", ["utf-8", "utf-8-sig", "cp932", "utf-16"])
def test_encoding_does_not_change_the_rows(encoding):
    assert list_rows(parse_file(TEXT.encode(encoding))) == EXPECTED_ROWS


@pytest.mark.parametrize("variant", RESAVED_TEXTS)
def test_resaved_file_gives_the_same_rows(variant):
    statement = parse_file(RESAVED_TEXTS[variant].encode())

    assert list_rows(statement) == EXPECTED_ROWS
    assert statement.unreadable_rows == []


@pytest.mark.parametrize(
    "cell",
    [
        "2025/3/27",
        "2025-03-27T09:30:00",
        "2025.03.27",
        "20250327",
        "250327",
        "25/03/27",
        "２０２５／０３／２７",
        "2025年3月27日(木)",
        "2025/3/27 0:00",
        "R7.3.27",
        "令和 7 年 3 月 27 日",
        "3/27/2025",
        "27.03.2025",
        "3/27/25",
        "27-Mar-25",
        '"Mar 27, 2025"',
        "45743",
    ],
)
def test_date_spelling_is_read(cell):
    statement = parse_file(build_file(HEADER, f"{cell},ガス料,8400,"))

    assert statement.rows[0].date.isoformat() == "2025-03-27"


@pytest.mark.parametrize(
    ("cell", "expected_amount"),
    [
        ('"8,400"', 8400),
        ("８，４００", 8400),
        ("¥8400", 8400),
        ("8400円", 8400),
        ("+8400", 8400),
        ("8400.00", 8400),
        ("−8400", -8400),
        ("▲8400", -8400),
        ("(8400)", -8400),
        ("8400-", -8400),
        ("-¥8400", -8400),
    ],
)
def test_amount_spelling_is_read(cell, expected_amount):
    content = build_file("日付,内容,金額", f"2025/3/27,調整,{cell}", encoding="utf-8")

    assert parse_file(content).rows[0].amount_jpy == expected_amount
