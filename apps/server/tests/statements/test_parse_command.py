import pytest
from typer.testing import CliRunner

from tests.helpers.statements import build_bank_file
from tsuzuri.cli import app


@pytest.fixture
def run_parse(tmp_path):
    def run(content):
        path = tmp_path / "statement.csv"
        path.write_bytes(content)
        return CliRunner().invoke(app, ["statements", "parse", str(path)])

    return run


def test_parse_prints_one_json_object_a_row(run_parse):
    result = run_parse(build_bank_file("2025/3/25,給与,,,280000", "2025/3/27,水道料,,8400,"))

    assert result.exit_code == 0
    assert result.stdout.splitlines() == [
        '{"date": "2025-03-25", "amountJpy": 280000, "payee": "給与"}',
        '{"date": "2025-03-27", "amountJpy": -8400, "payee": "水道料"}',
    ]


def test_parse_names_an_unreadable_line_and_fails(run_parse):
    result = run_parse(build_bank_file("2025/3/32,給与,,,280000"))

    assert (result.exit_code, result.stderr) == (1, "Line 2: the date is missing or invalid\n")


def test_parse_names_the_cause_of_a_refusal_and_fails(run_parse):
    result = run_parse(b"")

    assert (result.exit_code, result.stderr) == (1, "The file is empty\n")
