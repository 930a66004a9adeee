import cmath
import math

from tests.helpers.receipt_text import TODAY
from tsuzuri.receipts.layout import TextBox, TextSpan, build_rows
from tsuzuri.receipts.parser import Receipt, parse_spans


def create_span(text, center, *, width=120, height=30, angle=0.0):
    box = TextBox(center * cmath.rect(1, angle), width, height, angle)
    return TextSpan(box, text, confidence=1)


def get_texts(spans):
    return [row.text for row in build_rows(spans)]


def test_joins_label_and_amount_of_skewed_row():
    angle = math.radians(4)
    spans = [
        create_span("¥980", 560 + 100j, angle=angle),
        create_span("¥1,078", 560 + 135j, angle=angle),
        create_span("小計", 60 + 100j, angle=angle),
        create_span("合計", 60 + 135j, angle=angle),
    ]

    assert get_texts(spans) == ["小計 ¥980", "合計 ¥1,078"]


def test_recovers_total_from_amounts_shifted_against_their_labels():
    rows = [
        ("小計", "¥780"),
        ("外税", "¥62"),
        ("合計", "¥842"),
        ("現金", "¥1,042"),
        ("お釣", "¥200"),
    ]
    spans = []
    for index, (label, amount) in enumerate(rows):
        y = 100 + 36 * index
        spans += [create_span(label, complex(60, y)), create_span(amount, complex(560, y - 24))]

    assert parse_spans(spans, today=TODAY) == Receipt(total_jpy=842, is_low_confidence=True)


def test_keeps_overlapping_lines_in_separate_rows():
    spans = [create_span("上", 60 + 100j), create_span("下", 60 + 115j)]

    assert get_texts(spans) == ["上", "下"]


def test_measures_height_against_body_text():
    spans = [
        create_span("店名", 60 + 40j, height=60),
        create_span("牛乳", 60 + 100j),
        create_span("卵", 60 + 140j),
    ]

    assert [row.relative_height for row in build_rows(spans)] == [2, 1, 1]
