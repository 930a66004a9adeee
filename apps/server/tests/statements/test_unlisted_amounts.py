import pytest

from tests.helpers.statements import build_file, list_rows, parse_file


def parse_amounts(*lines):
    return [row.amount_jpy for row in parse_file(build_file(*lines)).rows]


def test_payment_terms_mark_a_file_as_a_cards():
    amounts = parse_amounts("日付,店名,金額,支払区分", "2025/03/02,青空書店,1650,1回")

    assert amounts == [-1650]


def test_unsigned_list_of_purchases_is_spending_except_its_income():
    amounts = parse_amounts(
        "日付,内容,金額",
        "2025/03/02,ローソン,500",
        "2025/03/03,青空堂,900",
        "2025/03/25,給与,280000",
    )

    assert amounts == [-500, -900, 280000]


def test_signed_list_keeps_a_refund_positive():
    amounts = parse_amounts("日付,内容,金額", "2025/03/02,ユニクロ,-900", "2025/03/03,ユニクロ,900")

    assert amounts == [-900, 900]


def test_list_of_deposits_stays_positive():
    assert parse_amounts("日付,内容,金額", "2025/03/02,振込 ヤマダ タロウ,5000") == [5000]


@pytest.mark.parametrize(("column", "value"), [("収入/支出", "支出"), ("種別", "決済")])
def test_direction_column_marks_an_outflow(column, value):
    assert parse_amounts(f"日付,内容,金額,{column}", f"2025/03/02,青空堂,900,{value}") == [-900]


@pytest.mark.parametrize("row_type", ["返金", "チャージ"])
def test_type_column_marks_an_inflow_among_positive_purchases(row_type):
    amounts = parse_amounts(
        "利用日時,利用店舗,種別,利用額（円）",
        "2025/03/02 12:00,青空堂,支払い,900",
        f"2025/03/03 12:00,青空堂,{row_type},900",
    )

    assert amounts == [-900, 900]


def test_card_fee_with_only_a_billed_amount_is_read():
    content = build_file(
        "ご利用年月日,ご利用場所,ご利用内容,ご利用金額,お支払金額", "2025/03/27,－,分割手数料,,612"
    )

    assert list_rows(parse_file(content)) == [("2025-03-27", -612, "分割手数料")]


def test_fee_beside_a_card_purchase_is_kept():
    content = build_file(
        "ご利用日,ご利用先,ご利用金額,手数料・利息", "2025/03/02,山手電機,50000,3400"
    )

    assert parse_file(content).rows[0].fee_jpy == 3400


def test_purpose_in_the_type_column_joins_the_payee():
    content = build_file(
        "取引日,取引区分,摘要,お支払金額,お預り金額", "2025/03/25,給与,カ）サンエイ,,250000"
    )

    assert parse_file(content).rows[0].payee == "給与 カ）サンエイ"
