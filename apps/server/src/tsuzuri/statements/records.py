"""Separates the transactions of a file from its titles, notes and totals."""

import re
from collections.abc import Iterable
from dataclasses import dataclass, replace
from functools import cache
from itertools import pairwise

from tsuzuri.accounts.models import AccountType
from tsuzuri.statements.billing_months import read_billing_month
from tsuzuri.statements.dates import DateFields, split_date
from tsuzuri.statements.errors import UndatedLinesError
from tsuzuri.statements.recognition import (
    Layout,
    find_header_format,
    has_header_columns,
    normalize_columns,
)
from tsuzuri.statements.statement import UnreadableCause, UnreadableRow
from tsuzuri.statements.table import Line
from tsuzuri.transactions.external_ids import ImportOrigin

# Classifying an undated line costs far more than reading a row.
MAX_UNDATED_LINES = 2_000
SUMMARY_PATTERN = re.compile(
    r"合\s*計|小\s*計|総\s*[計額]|^計$|繰越|^残高$|^※|^(sub|grand )?totals?\W*$", re.IGNORECASE
)
# A line with one of these as its payee is a total, even if it has a date.
TOTAL_LABELS = {"合計", "小計", "総合計", "総計", "日計", "月計", "【合計】", "【小計】"}
REFUND_TITLE_PATTERN = re.compile(
    r"(?=■|.*(明細|一覧|など))[^※]{0,10}(返品|取消|キャンセル|返金).{0,12}"
)
LEADING_DATE_PATTERN = re.compile(r"\d{2,4}[/.年-]\d{1,2}[/.月-]\d")
NUMERIC_CELL_PATTERN = re.compile(r"[^\w※]{0,2}\d")


@dataclass(frozen=True, slots=True)
class Section:
    """What the undated lines above a record state about it."""

    layout: Layout
    billing_month: int | None = None
    # The index of the title line under which a card writes refunds like purchases.
    refund_title_index: int | None = None


@dataclass(slots=True)
class Record:
    """A dated line, with its cells by column name."""

    line_number: int
    date_fields: DateFields
    cells: dict[str, str]
    section: Section
    continuation: str = ""


def map_cells(line: Line, layout: Layout) -> dict[str, str]:
    """Return an empty mapping if the cells of `line` do not fit the columns of `layout`."""
    if layout.columns:
        has_surplus_cells = any(line.cells[len(layout.columns) :])
        return {} if has_surplus_cells else dict(zip(layout.columns, line.cells, strict=False))
    text = "\t".join(line.cells)
    for pattern in layout.format.line_patterns:
        if match := re.match(pattern, text):
            groups = match.groupdict("").items()
            return {name: value.strip("\t").replace("\t", ",") for name, value in groups}
    return {}


def has_amount(cells: dict[str, str], layout: Layout) -> bool:
    return any(cells.get(column, "").strip("-0") for column in layout.format.amounts)


def has_total_label(cells: dict[str, str], layout: Layout) -> bool:
    return layout.format.origin == ImportOrigin.STATEMENT and (
        cells.get(layout.format.payee_columns[0]) in TOTAL_LABELS
    )


def update_section(section: Section, line: Line, *, index: int) -> Section | None:
    """Return the section that `line` starts, or None if it is neither a header nor a title."""
    layout = section.layout
    columns = normalize_columns(line.cells)
    # Concatenated files repeat the header, not always in one order.
    is_readable = has_header_columns(columns, layout.format)
    if is_readable or find_header_format(columns):
        # Without columns, the rows under another format's header are reported as unreadable.
        follows_refund_title = section.refund_title_index == index - 1
        return Section(
            replace(layout, columns=columns if is_readable else ()),
            section.billing_month,
            section.refund_title_index if follows_refund_title else None,
        )
    if layout.format.account_type != AccountType.CARD:
        return None
    if billing_month := read_billing_month(dict(pairwise(line.cells))):
        return replace(section, billing_month=billing_month)
    is_refund_title = any(map(REFUND_TITLE_PATTERN.fullmatch, line.cells))
    if is_refund_title and not has_amount(map_cells(line, layout), layout):
        return replace(section, refund_title_index=index)
    return None


def may_be_transaction(line: Line, layout: Layout) -> bool:
    """Return False if `line`, whose cells do not fit the columns, is a title or a note."""
    if layout.format.line_patterns:
        return bool(split_date(line.cells[0])) or any(map(LEADING_DATE_PATTERN.match, line.cells))
    # The position of the date is unknown, but every transaction has an amount or a date.
    return any(NUMERIC_CELL_PATTERN.match(cell) for cell in line.cells)


def find_unreadable_cause(
    line: Line, cells: dict[str, str], layout: Layout
) -> UnreadableCause | None:
    """Return None unless `line`, which has no readable date, is a transaction nonetheless."""
    statement_format = layout.format
    if not cells:
        return UnreadableCause.COLUMN_COUNT if may_be_transaction(line, layout) else None
    date_text = "".join(cells.get(column, "") for column in statement_format.date_columns)
    # A payee can contain the word for a total, so later cells count only without a date.
    summary_cells = [line.cells[0], date_text] if date_text else line.cells
    if any(map(SUMMARY_PATTERN.search, summary_cells)) or has_total_label(cells, layout):
        return None
    has_payee = any(cells.get(column) for column in statement_format.payee_columns)
    if has_amount(cells, layout) and (date_text or has_payee):
        return UnreadableCause.DATE
    return UnreadableCause.DATE if LEADING_DATE_PATTERN.match(line.cells[0]) else None


def read_records(lines: Iterable[Line], layout: Layout) -> tuple[list[Record], list[UnreadableRow]]:
    statement_format = layout.format
    split_cached_date = cache(split_date)
    title_months = (read_billing_month(dict(pairwise(line.cells))) for line in layout.title_lines)
    section = Section(layout, billing_month=next(filter(None, title_months), None))
    records: list[Record] = []
    unreadable_rows = []
    for index, line in enumerate(lines):
        cells = map_cells(line, section.layout)
        date_cell = "/".join([cells.get(column, "") for column in statement_format.date_columns])
        if date_fields := split_cached_date(date_cell):
            if not has_total_label(cells, layout):
                records.append(Record(line.number, date_fields, cells, section))
        elif index - len(records) >= MAX_UNDATED_LINES:
            raise UndatedLinesError(
                f"By line {line.number}, over {MAX_UNDATED_LINES} lines have no readable date"
            )
        elif next_section := update_section(section, line, index=index):
            section = next_section
        elif cause := find_unreadable_cause(line, cells, section.layout):
            unreadable_rows.append(UnreadableRow(line.number, cause))
        elif statement_format.has_continuation_lines and records and cells and not date_cell:
            records[-1].continuation = cells.get(statement_format.payee_columns[0], "")
    return records, unreadable_rows
