import pytest

from tests.helpers.statements import build_file, parse_file
from tsuzuri.statements.errors import StatementError
from tsuzuri.statements.statement import UnreadableRow

HEADER = "日付,内容,出金金額,入金金額"
VALID_LINE = "2025/03/25,給与,,280000"


def get_error(content):
    with pytest.raises(StatementError) as error_info:
        parse_file(content)
    return error_info.value


@pytest.mark.parametrize(
    ("line", "expected_cause"),
    [
        ("2025/02/30,ガス料,8400,", "date"),
        ("1899/12/31,ガス料,8400,", "date"),
        ("#####,ガス料,8400,", "date"),
        (",ガス料,8400,", "date"),
        ("#####,総合計画事務所,8400,", "date"),
        (",TOTAL FITNESS,8400,", "date"),
        ("2025/03/27,ガス料,8,400", "amount"),
        ("2025/03/27;ガス料;8400;", "date"),
        ("2025/03/27,ガス料,,", "amount"),
        ("2025/03/27,ガス料,#VALUE!,", "amount"),
        ("2025/03/27,ガス料,8.400,", "amount"),
        ("2025/03/27,ガス料,8.4E+03,", "amount"),
        ("2025/03/27,ガス料,99999999999999,", "amount"),
        ("2025/03/27,給与,,280,000", "column_count"),
    ],
)
def test_unreadable_line_is_reported_with_its_cause(line, expected_cause):
    statement = parse_file(build_file(HEADER, VALID_LINE, "", line))

    assert statement.unreadable_rows == [UnreadableRow(4, expected_cause)]
    assert len(statement.rows) == 1


@pytest.mark.parametrize(
    ("content", "expected_code"),
    [
        (b"", "statement_empty"),
        (build_file(HEADER), "statement_empty"),
        (build_file("氏名,住所", "綴 花子,東京都"), "statement_format_unknown"),
        (build_file("日付,内容,入金金額", VALID_LINE), "statement_format_unknown"),
        (
            build_file("日付,内容,金額(米ドル)", "2025/03/25,利息,1.00"),
            "statement_foreign_currency",
        ),
        (build_file(HEADER, "07-03-25,給与,,280000"), "statement_date_ambiguous"),
        (b"PK\x03\x04\x81\x20\xeb\x01\x85", "statement_not_csv"),
    ],
)
def test_unreadable_file_is_refused_with_its_cause(content, expected_code):
    assert get_error(content).code == expected_code


def test_row_in_a_foreign_currency_is_unreadable():
    statement = parse_file(build_file("日付,内容,通貨,金額", "2025/03/25,利息,USD,1.00"))

    assert statement.unreadable_rows == [UnreadableRow(2, "amount")]


def test_surplus_cell_is_reported_when_the_date_spans_three_columns():
    content = build_file("区分,年,月,日,内容,金額", "支出,2025,3,27,ガス料,8,400")

    assert parse_file(content).unreadable_rows == [UnreadableRow(2, "column_count")]


def test_row_under_the_header_of_another_layout_is_unreadable():
    other_lines = ["利用日,利用先,承認番号,利用金額", "2025/03/27,青空堂,123456,"]

    statement = parse_file(build_file(HEADER, VALID_LINE, *other_lines))

    assert statement.unreadable_rows == [UnreadableRow(4, "column_count")]


def test_unclosed_quote_names_its_line():
    error = get_error(build_file(HEADER, VALID_LINE, '2025/03/27,"ガス料,8400,', VALID_LINE))

    assert (error.code, error.details) == ("statement_malformed", {"line": 3})


def test_date_order_that_no_row_determines_is_refused():
    error = get_error(build_file(HEADER, "03/04/2025,ガス料,8400,"))

    assert (error.code, error.details) == ("statement_date_ambiguous", {"line": 2})


def test_one_row_determines_the_date_order_of_the_file():
    content = build_file(HEADER, "03/04/2025,ガス料,8400,", "25/04/2025,給与,,280000")

    assert parse_file(content).rows[0].date.isoformat() == "2025-04-03"


def test_file_over_the_row_limit_is_refused():
    assert get_error(build_file(HEADER, *[VALID_LINE] * 100_001)).code == "statement_too_many_rows"


def test_file_over_the_line_limit_is_refused():
    assert get_error(build_file(HEADER) + b"\n" * 2_000_000).code == "statement_too_many_rows"


def test_file_of_mostly_undated_lines_is_refused():
    assert (
        get_error(build_file(HEADER, *["#####,ガス料,8400,"] * 2_001)).code == "statement_undated"
    )


def test_file_over_the_size_limit_is_refused():
    assert get_error(b"0" * (20 * 1024 * 1024 + 1)).code == "statement_too_large"
