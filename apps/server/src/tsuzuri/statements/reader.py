import datetime
from itertools import islice

from tsuzuri.statements.balance import RowWithBalance, find_closing_balance, parse_balance
from tsuzuri.statements.dates import resolve_dates
from tsuzuri.statements.errors import EmptyStatementError, TooManyRowsError
from tsuzuri.statements.recognition import Layout, recognize_layout
from tsuzuri.statements.records import read_records
from tsuzuri.statements.rows import RowBuilder
from tsuzuri.statements.signs import negate_unsigned_purchases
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
    builder = RowBuilder(layout.format)
    balance_column = layout.format.balance_column
    rows: list[RowWithBalance] = []
    for record in records:
        date = dates[record.line_number]
        if date is None:
            unreadable_rows.append(UnreadableRow(record.line_number, UnreadableCause.DATE))
            continue
        try:
            row = builder.build_row(record, date)
        except ValueError:
            unreadable_rows.append(UnreadableRow(record.line_number, UnreadableCause.AMOUNT))
            continue
        balance = parse_balance(record.cells.get(balance_column, "")) if balance_column else None
        rows.append((row, balance))
    if layout.format.may_be_unsigned:
        negate_unsigned_purchases([row for row, _ in rows])

    return Statement(
        format=layout.format,
        rows=[row for row, _ in rows],
        unreadable_rows=sorted(unreadable_rows, key=lambda row: row.line_number),
        closing_balance=find_closing_balance(rows, is_newest_first=layout.format.is_newest_first),
        is_year_inferred=any(len(fields) == 2 for fields in fields_by_line.values()),
    )
