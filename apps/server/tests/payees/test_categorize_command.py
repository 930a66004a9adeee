import pytest
from typer.testing import CliRunner

from tsuzuri.cli import app


def run_command(text):
    return CliRunner().invoke(app, ["payees", "categorize"], input=text.encode())


def test_prints_one_top_level_category_per_row():
    result = run_command('\ufeffpayee,direction\r\n"ﾛｰｿﾝ, ｼﾌﾞﾔ",out\r\n給与,in\r\n,out\r\n')

    assert result.stdout == "food\nsalary\nuncategorized\n"


@pytest.mark.parametrize("payee", ["ｴﾎﾟｽｶｰﾄﾞ", "nanacoチャージ", "定期預金へ振替", "ﾗｸﾃﾝｼﾖｳｹﾝ"])
def test_prints_transfer_for_a_movement_between_own_accounts(payee):
    assert run_command(f"payee,direction\n{payee},out\n").stdout == "transfer\n"


def test_missing_column_is_reported():
    result = run_command("payee\nﾛｰｿﾝ\n")

    assert result.exit_code == 1
    assert result.stderr == "The header must name the columns payee and direction\n"


def test_invalid_direction_is_reported_with_its_line():
    result = run_command("payee,direction\nﾛｰｿﾝ,out\nﾛｰｿﾝ,up\n")

    assert (result.exit_code, result.stderr) == (1, "Line 3: direction is 'up', not in or out\n")
