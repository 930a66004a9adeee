"""Separates the transactions of a file from its titles, notes and totals."""

import re
from collections.abc import Iterable
from dataclasses import dataclass, replace
from functools import cache

from tsuzuri.statements.dates import DateFields, split_date
from tsuzuri.statements.errors import UndatedLinesError
from tsuzuri.statements.recognition import Layout, has_header_columns, normalize_columns
from tsuzuri.statements.statement import UnreadableCause, UnreadableRow
from tsuzuri.statements.table import Line

# Telling what an undated line is costs far more than reading a row.
MAX_UNDATED_LINES = 2_000
SUMMARY_PATTERN = re.compile(
    r"合\s*計|小\s*計|総\s*[計額]|^計$|繰越|^残高$|^※|^total", re.IGNORECASE
)
LEADING_DATE_PATTERN = re.compile(r"\d{2,4}[/.年-]\d{1,2}[/.月-]\d")


@dataclass(slots=True)
class Record:
    """A dated line, with its cells by column name."""

    line_number: int
    date_fields: DateFields
    cells: dict[str, str]
    is_refund: bool
    continuation: str = ""


def name_cells(line: Line, layout: Layout) -> dict[str, str]:
    """Return nothing if the cells of `line` do not fit the columns."""
    if layout.columns:
        has_surplus_cells = any(line.cells[len(layout.columns) :])
        return {} if has_surplus_cells else dict(zip(layout.columns, line.cells, strict=False))
    text = "\t".join(line.cells)
    for pattern in layout.format.line_patterns:
        if match := re.match(pattern, text):
            groups = match.groupdict("").items()
            return {name: value.strip("\t").replace("\t", ",") for name, value in groups}
    return {}


def is_damaged_transaction(line: Line, cells: dict[str, str], layout: Layout) -> bool:
    """Tell whether `line`, which has no readable date, is a transaction nonetheless."""
    if any(SUMMARY_PATTERN.search(cell) for cell in line.cells):
        return False
    identifying_columns = (*layout.format.date_columns, *layout.format.payee_columns)
    has_identity = any(cells.get(column) for column in identifying_columns)
    has_amount = any(cells.get(column, "").strip("-0") for column in layout.format.amounts)
    return (has_identity and has_amount) or bool(LEADING_DATE_PATTERN.match(line.cells[0]))


def read_records(lines: Iterable[Line], layout: Layout) -> tuple[list[Record], list[UnreadableRow]]:
    statement_format = layout.format
    split_cached_date = cache(split_date)
    records: list[Record] = []
    unreadable_rows = []
    is_refund = False
    for index, line in enumerate(lines):
        cells = name_cells(line, layout)
        date_cell = "/".join([cells.get(column, "") for column in statement_format.date_columns])
        section_title = statement_format.refund_section_title
        if date_fields := split_cached_date(date_cell):
            records.append(Record(line.number, date_fields, cells, is_refund))
        elif index - len(records) >= MAX_UNDATED_LINES:
            raise UndatedLinesError(
                f"By line {line.number}, over {MAX_UNDATED_LINES} lines have no readable date"
            )
        elif has_header_columns(columns := normalize_columns(line.cells), statement_format):
            # Concatenated files and later sections repeat the header, not always in one order.
            layout = replace(layout, columns=columns)
        elif not cells:
            if split_date(line.cells[0]) or any(map(LEADING_DATE_PATTERN.match, line.cells)):
                unreadable_rows.append(UnreadableRow(line.number, UnreadableCause.COLUMN_COUNT))
        elif section_title and any(section_title in cell for cell in line.cells):
            is_refund = True
        elif is_damaged_transaction(line, cells, layout):
            unreadable_rows.append(UnreadableRow(line.number, UnreadableCause.DATE))
        elif statement_format.has_continuation_lines and records and not date_cell:
            records[-1].continuation = cells.get(statement_format.payee_columns[0], "")
    return records, unreadable_rows
