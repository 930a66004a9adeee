from datetime import date

import pytest

from tests.helpers.statements import BANK_HEADER, build_bank_file, build_file, list_rows, parse_file
from tsuzuri.statements.statement import ClosingBalance

EXPECTED_ROWS = [("2025-03-25", 280000, "給与"), ("2025-03-27", -8400, "水道料")]

BANK_FILES = {
    "mufg": [
        BANK_HEADER,
        '2025/3/25,給与,,,"280,000","300,000",,,',
        "2025/3/27,水道料,,8400,,291600",
    ],
    "sbi_sumishin": [
        "日付,内容,出金金額(円),入金金額(円),残高(円),メモ",
        '2025/03/27,水道料,"8,400",,"291,600",-',
        '2025/03/25,給与,,"280,000","300,000",-',
    ],
    "smbc": [
        "年月日（和暦）,お引出し,お預入れ,お取り扱い内容,残高",
        "R07.03.25,,280000,給与,300000",
        "R07.03.27,-8400,,水道料,291600",
    ],
    "mizuho": [
        "店番号,001",
        "口座番号,7654321",
        "照会期間,2025.03.01 ～ 2025.03.31",
        "明細通番,日付,お引出金額,お預入金額,残高,お取引内容",
        "1,2025.03.25,,280000,300000,給与",
        "2,2025.03.27,8400,,291600,水道料",
    ],
    "yucho": [
        "お客さま口座番号：11110-22223331",
        "取引日,入出金明細ＩＤ,受入金額（円）,払出金額（円）,詳細１,詳細２,現在（貸付）高,",
        "20250325,202503250000001,280000,,給与,,300000,",
        "20250327,202503270000001,,8400,水道料,,291600,",
    ],
    "rakuten_bank": [
        "取引日,入出金(円),残高(円),入出金先内容",
        "20250325,280000,300000,給与",
        "20250327,-8400,291600,水道料",
    ],
    "ja_bank": [
        "番号,明細区分,取扱日付,起算日,お支払金額,お預り金額,取引区分,残高,摘要",
        r'001,,3月25日,,,"\280,000",振込入金,"\300,000",給与',
        r'002,,3月27日,,"\8,400",,水道料,"\291,600",',
    ],
    "sbi_shinsei": [
        "取引日,摘要,出金金額,入金金額,残高",
        "2025/03/27,水道料,8400,,291600",
        "2025/03/25,給与,,280000,300000",
    ],
}

UNLISTED_FILES = {
    "withdrawal and deposit columns": [
        "お取り引き日,摘要,お預け入れ額,お引き出し額,差し引き残高",
        "2025年3月25日,給与,280000,,300000",
        "2025年3月27日,水道料,,8400,291600",
    ],
    "signed amount": ["日付,内容,金額", "2025-03-25,給与,280000", "2025-03-27,水道料,-8400"],
    "direction column": [
        "取引名,取扱日付　年,取扱日付　月,取扱日付　日,金額,摘要",
        "入金,2025,3,25,280000,給与",
        "支払,2025,3,27,8400,水道料",
    ],
    "date in three columns": [
        "操作日(年),操作日(月),操作日(日),摘要,お支払金額,お預り金額",
        "2025,3,25,給与,,280000",
        "2025,3,27,水道料,8400,",
    ],
    "signed amount beside a word that cards use": [
        "取引日,ご利用内容,入出金額",
        "2025/03/25,給与,280000",
        "2025/03/27,水道料,-8400",
    ],
    "English header": [
        "Value Date,Description,Debit,Credit",
        "2025/03/25,給与,,280000",
        "2025/03/27,水道料,8400,",
    ],
}


@pytest.mark.parametrize("format_id", BANK_FILES)
def test_bank_file_is_recognized_and_read(format_id):
    statement = parse_file(build_file(*BANK_FILES[format_id]))

    assert statement.format.id == format_id
    assert sorted(list_rows(statement)) == EXPECTED_ROWS


@pytest.mark.parametrize("format_id", BANK_FILES)
def test_closing_balance_comes_from_the_newest_row(format_id):
    statement = parse_file(build_file(*BANK_FILES[format_id]))

    assert statement.closing_balance == ClosingBalance(date(2025, 3, 27), 291600)


@pytest.mark.parametrize("header_kind", UNLISTED_FILES)
def test_unlisted_bank_is_read_by_its_header_words(header_kind):
    statement = parse_file(build_file(*UNLISTED_FILES[header_kind]))

    assert (statement.format.name, statement.format.account_type) == ("", "deposit")
    assert list_rows(statement) == EXPECTED_ROWS


def test_balances_decide_the_order_of_rows_within_one_day():
    content = build_bank_file("2025/3/27,水道料,,300,,600", "2025/3/27,ガス料,,100,,900")

    assert parse_file(content).closing_balance.balance_jpy == 600


def test_closing_balance_includes_rows_after_the_last_printed_balance():
    content = build_bank_file("2025/3/26,ガス料,,100,,900", "2025/3/27,水道料,,300,,")

    assert parse_file(content).closing_balance == ClosingBalance(date(2025, 3, 27), 600)


def test_mufg_payee_joins_both_text_columns():
    content = build_bank_file("2025/3/27,口座振替３,トウキヨウガス,4100,,900")

    assert parse_file(content).rows[0].payee == "口座振替３ トウキヨウガス"


def test_mufg_card_row_is_marked_as_an_atm_movement():
    content = build_bank_file("2025/3/27,カ－ド,,10000,,900")

    assert parse_file(content).rows[0].payee == "ATM カ－ド"


def test_carried_forward_balance_is_a_row_of_zero_yen():
    content = build_bank_file("2025/3/1,繰越,,,,900")

    assert list_rows(parse_file(content)) == [("2025-03-01", 0, "繰越")]


def test_carried_forward_balance_in_the_deposit_column_is_not_a_deposit():
    content = build_bank_file("2025/3/1,前月繰越,,,900,900")

    assert list_rows(parse_file(content)) == [("2025-03-01", 0, "前月繰越")]
