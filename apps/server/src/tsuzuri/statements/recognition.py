"""Finds the header of a file and the format that it belongs to."""

import re
import unicodedata
from collections import Counter
from collections.abc import Sequence
from dataclasses import dataclass
from itertools import islice

from tsuzuri.statements.errors import EmptyStatementError, ForeignCurrencyError, UnknownFormatError
from tsuzuri.statements.format import StatementFormat
from tsuzuri.statements.formats.banks import BANK_FORMATS
from tsuzuri.statements.formats.cards import CARD_FORMATS
from tsuzuri.statements.formats.emoney import EMONEY_FORMATS
from tsuzuri.statements.formats.ledger_apps import LEDGER_APP_FORMATS
from tsuzuri.statements.formats.unlisted import describe_unlisted_format
from tsuzuri.statements.table import Line, read_lines

LISTED_FORMATS = [*LEDGER_APP_FORMATS, *EMONEY_FORMATS, *CARD_FORMATS, *BANK_FORMATS]
DELIMITERS = ",\t;"
MAX_PREAMBLE_LINES = 50
MAX_COLUMN_NAME_LENGTH = 60
DATE_UNIT_PATTERN = re.compile(r"\(([年月日])\)")
ANNOTATION_PATTERN = re.compile(r"\([^)]*\)|\[[^\]]*\]|【[^】]*】|\s")
FOREIGN_CURRENCY_PATTERN = re.compile(
    r"ドル|ユーロ|ポンド|フラン|ランド|人民元|[$€£]|\b(?!JPY|YEN)[A-Z]{3}\)"
)


@dataclass(frozen=True)
class Layout:
    format: StatementFormat
    delimiter: str
    # The rest are empty for a format without a header.
    columns: Sequence[str] = ()
    header_line_number: int = 0
    title_lines: Sequence[Line] = ()


def normalize_columns(cells: Sequence[str]) -> list[str]:
    """Drop spaces and units such as (円). A repeated name gets `#2`, `#3` and so on."""
    name_counts: Counter[str] = Counter()
    columns = []
    for cell in cells:
        name = unicodedata.normalize("NFKC", cell[:MAX_COLUMN_NAME_LENGTH])
        name = ANNOTATION_PATTERN.sub("", DATE_UNIT_PATTERN.sub(r"\1", name))
        name_counts[name] += 1
        columns.append(name if name_counts[name] == 1 else f"{name}#{name_counts[name]}")
    return columns


def has_header_columns(columns: Sequence[str], statement_format: StatementFormat) -> bool:
    required_columns = {
        *statement_format.date_columns,
        *statement_format.amounts,
        *statement_format.signature_columns,
    }
    has_payee = any(column in columns for column in statement_format.payee_columns)
    return not statement_format.line_patterns and has_payee and required_columns <= set(columns)


def find_header_format(columns: Sequence[str]) -> StatementFormat | None:
    for candidate in LISTED_FORMATS:
        if has_header_columns(columns, candidate):
            return candidate
    return describe_unlisted_format(columns)


def find_headerless_format(line: Line) -> StatementFormat | None:
    text = "\t".join(line.cells)
    for candidate in LISTED_FORMATS:
        if any(re.match(pattern, text) for pattern in candidate.marker_patterns):
            return candidate
    return None


def refuse_foreign_currency(header: Line, layout: Layout) -> None:
    for cell, column in zip(header.cells, layout.columns, strict=True):
        name = unicodedata.normalize("NFKC", cell)
        if column in layout.format.amounts and FOREIGN_CURRENCY_PATTERN.search(name):
            raise ForeignCurrencyError(f"Line {header.number}: the column {column} is not in yen")


def recognize_layout(text: str) -> Layout:
    if not text.strip():
        raise EmptyStatementError("The file is empty")
    for delimiter in DELIMITERS:
        lines = read_lines(text, delimiter=delimiter, is_strict=False)
        first_lines = list(islice(lines, MAX_PREAMBLE_LINES))
        for index, line in enumerate(first_lines):
            columns = normalize_columns(line.cells)
            if header_format := find_header_format(columns):
                layout = Layout(header_format, delimiter, columns, line.number, first_lines[:index])
                refuse_foreign_currency(line, layout)
                return layout
        for line in first_lines:
            if headerless_format := find_headerless_format(line):
                return Layout(headerless_format, delimiter)
    raise UnknownFormatError(
        f"None of the first {MAX_PREAMBLE_LINES} lines is a header that names a date, "
        "a description and an amount column"
    )
