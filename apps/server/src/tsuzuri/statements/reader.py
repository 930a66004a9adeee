import datetime
from collections.abc import Iterable, Mapping
from itertools import islice

from tsuzuri.statements.balance import find_closing_balance, find_missing_amounts, sort_oldest_first
from tsuzuri.statements.dates import resolve_dates
from tsuzuri.statements.errors import EmptyStatementError, TooManyRowsError
from tsuzuri.statements.format import StatementFormat
from tsuzuri.statements.formats.unlisted import refine_account_type
from tsuzuri.statements.recognition import Layout, recognize_layout
from tsuzuri.statements.records import Record, read_records
from tsuzuri.statements.rows import ParsedLine, RowBuilder
from tsuzuri.statements.signs import resolve_signs
from tsuzuri.statements.statement import Statement, UnreadableCause, UnreadableRow
from tsuzuri.statements.table import Line, decode_file, read_lines

MAX_ROW_COUNT = 100_000
# A spreadsheet can pad a file with empty rows up to its own limit of 1,048,576.
MAX_LINE_COUNT = 1_100_000


def read_body_lines(text: str, layout: Layout) -> list[Line]:
    lines = read_lines(text, delimiter=layout.delimiter, is_strict=True)
    body_lines = (line for line in lines if line.number > layout.header_line_number)
    first_lines = list(islice(body_lines, MAX_ROW_COUNT + 1))
    if len(first_lines) > MAX_ROW_COUNT:
        raise TooManyRowsError(f"The file exceeds {MAX_ROW_COUNT} rows")
    return first_lines


def parse_records(
    records: Iterable[Record],
    dates: Mapping[int, datetime.date | None],
    statement_format: StatementFormat,
) -> tuple[list[ParsedLine], list[UnreadableRow]]:
    builder = RowBuilder(statement_format)
    lines = []
    unreadable_rows = []
    for record in records:
        date = dates[record.line_number]
        if date is None:
            unreadable_rows.append(UnreadableRow(record.line_number, UnreadableCause.DATE))
            continue
        try:
            lines.append(builder.parse_record(record, date))
        except ValueError:
            unreadable_rows.append(UnreadableRow(record.line_number, UnreadableCause.AMOUNT))
    return lines, unreadable_rows


def parse_statement(
    content: bytes, *, today: datetime.date, latest_year: int | None = None
) -> Statement:
    """Read a CSV file, or raise a `StatementError`. `latest_year` applies to dates without one."""
    text = decode_file(content)
    if max(text.count("\n"), text.count("\r")) > MAX_LINE_COUNT:
        raise TooManyRowsError(f"The file exceeds {MAX_LINE_COUNT} lines, empty ones included")
    layout = recognize_layout(text)
    records, unreadable_rows = read_records(read_body_lines(text, layout), layout)
    if not records and not unreadable_rows:
        raise EmptyStatementError("The file has a header but no dated row")

    fields_by_line = {record.line_number: record.date_fields for record in records}
    dates = resolve_dates(fields_by_line, today=today, latest_year=latest_year)
    lines, invalid_rows = parse_records(records, dates, layout.format)
    sorted_lines = sort_oldest_first(lines, is_newest_first=layout.format.is_newest_first)
    causes_by_line = dict.fromkeys(resolve_signs(sorted_lines), UnreadableCause.DIRECTION)
    if layout.format.allows_empty_amount:
        causes_by_line |= dict.fromkeys(find_missing_amounts(sorted_lines), UnreadableCause.AMOUNT)
    unreadable_rows += invalid_rows
    unreadable_rows += (UnreadableRow(line.number, cause) for line, cause in causes_by_line.items())
    rows = [line.row for line in lines if line not in causes_by_line]
    sorted_rows = [line.row for line in sorted_lines if line not in causes_by_line]
    return Statement(
        format=refine_account_type(layout.format, rows),
        rows=rows,
        unreadable_rows=sorted(unreadable_rows, key=lambda row: row.line_number),
        closing_balance=find_closing_balance(sorted_rows),
        is_year_inferred=any(len(fields) == 2 for fields in fields_by_line.values()),
    )
