import json

from typer.testing import CliRunner

from tests.helpers.receipt_images import RECEIPT_PATH
from tsuzuri.cli import app

READ_FIELDS = {
    "totalJpy": 1234,
    "date": "2026-03-01",
    "merchantName": "スーパーあおば",
    "isLowConfidence": False,
}
NULL_FIELDS = {"totalJpy": None, "date": None, "merchantName": None, "isLowConfidence": True}


def run_read_command(*paths):
    return CliRunner().invoke(
        app, ["receipts", "read", *map(str, paths)], env={"DATABASE_URL": None}
    )


def test_prints_one_line_per_file_in_order(tmp_path):
    result = run_read_command(tmp_path / "missing.jpg", RECEIPT_PATH)

    assert [json.loads(line) for line in result.stdout.splitlines()] == [NULL_FIELDS, READ_FIELDS]


def test_reports_refused_file_on_stderr(tmp_path):
    path = tmp_path / "notes.txt"
    path.write_text("not an image")

    result = run_read_command(path)

    assert result.exit_code == 1
    assert result.stderr == f"{path}: The file is not a valid image in one of JPEG, PNG, WEBP\n"
