from contextlib import suppress

from hypothesis import given, settings
from hypothesis import strategies as st

from tests.helpers.statements import BANK_HEADER, build_file, parse_file
from tsuzuri.api.schema import MAX_DATE, MIN_DATE
from tsuzuri.statements.errors import StatementError
from tsuzuri.statements.recognition import LISTED_FORMATS
from tsuzuri.transactions.models import MAX_PAYEE_LENGTH

HEADERS = [
    "綴　様,4980-1111-2222-3***,カード"
    if each.line_patterns
    else ",".join([*each.date_columns, *each.amounts, *each.payee_columns, *each.signature_columns])
    for each in LISTED_FORMATS
]

dates = st.dates(MIN_DATE, MAX_DATE)
cells = st.one_of(
    st.text(max_size=12),
    st.text('0123456789０٣²/-.,年月日HR元平¥円()▲"', max_size=12),
    st.sampled_from(["", "-", "2/29", "Feb 99999999999", "transfer", "income", "合計", "1"]),
    st.integers().map(str),
    dates.map(str),
)
lines = st.lists(cells, max_size=8).map(",".join)


@settings(deadline=None)
@given(st.binary(max_size=300))
def test_arbitrary_bytes_raise_only_statement_errors(content):
    with suppress(StatementError):
        assert parse_file(content).format in LISTED_FORMATS


@settings(deadline=None, max_examples=500)
@given(st.sampled_from(HEADERS), st.lists(lines, max_size=6))
def test_arbitrary_cells_give_storable_rows_or_a_statement_error(header, body_lines):
    with suppress(StatementError):
        for row in parse_file(build_file(header, *body_lines, encoding="utf-8")).rows:
            assert MIN_DATE <= row.date <= MAX_DATE
            assert abs(row.amount_jpy) < 2**53
            assert len(row.payee) <= MAX_PAYEE_LENGTH


@settings(deadline=None)
@given(st.lists(st.tuples(dates, cells), min_size=1, max_size=10))
def test_every_dated_line_is_a_row_or_is_reported(values):
    body_lines = [f"{date},振込,,{' '.join(amount.split())}" for date, amount in values]
    content = build_file(BANK_HEADER, *body_lines, encoding="utf-8").replace(b'"', b"")

    statement = parse_file(content)

    assert len(statement.rows) + len(statement.unreadable_rows) == len(values)


@settings(deadline=None)
@given(
    st.lists(st.tuples(dates, st.integers(-(10**9), 10**9)), min_size=1, max_size=10),
    st.sampled_from(["utf-8", "utf-8-sig", "cp932"]),
)
def test_written_rows_are_read_back(values, encoding):
    body_lines = [f'{date:%Y/%m/%d},ｶﾞｽ料金,"{amount:,}"' for date, amount in values]

    statement = parse_file(build_file("日付,内容,金額", *body_lines, encoding=encoding))

    assert [(row.date, row.amount_jpy) for row in statement.rows] == values
