"""Signs that the header of a file does not determine."""

import pytest

from tests.helpers.statements import build_file, import_file, list_amounts, preview_file

PAIR_HEADER = "取引日,摘要,お支払金額,お預り金額,残高"


@pytest.fixture
def user(premium_user):
    return premium_user


def import_amounts(user, *lines):
    """Import a file of `lines`, and return the ledger's amounts in ascending order."""
    result = import_file(user, build_file(*lines))
    assert result["unreadableCount"] == 0
    return list_amounts(user)


def test_negative_value_among_positive_withdrawals_is_a_reversal(user):
    lines = ["2025/3/27,水道,8400,,", "2025/3/27,水道,-8400,,", "2025/3/28,ガス,4100,,"]

    assert import_amounts(user, PAIR_HEADER, *lines) == [-8400, -4100, 8400]


def test_withdrawals_that_are_all_negative_are_outflows(user):
    lines = ["2025/3/25,給与,,280000,", "2025/3/27,水道,-8400,,"]

    assert import_amounts(user, PAIR_HEADER, *lines) == [-8400, 280000]


def test_positive_value_among_negative_withdrawals_is_a_reversal(user):
    lines = ["2025/3/27,水道,-8400,,", "2025/3/27,水道,8400,,", "2025/3/28,ガス,-4100,,"]

    assert import_amounts(user, PAIR_HEADER, *lines) == [-8400, -4100, 8400]


def test_balance_shows_that_the_only_withdrawal_is_a_reversal(user):
    lines = ["2025/3/25,給与,,280000,300000", "2025/3/27,水道,-8400,,308400"]

    assert import_amounts(user, PAIR_HEADER, *lines) == [8400, 280000]


def test_negative_deposit_is_a_reversal(user):
    lines = ["2025/3/25,給与,,280000,", "2025/3/26,給与,,-280000,"]

    assert import_amounts(user, PAIR_HEADER, *lines) == [-280000, 280000]


def test_smbc_withdrawals_are_outflows_in_either_sign(user):
    header = "年月日,お引出し,お預入れ,お取り扱い内容,残高"

    amounts = import_amounts(user, header, "2025/3/27,-8400,,水道,", "2025/4/27,4100,,ガス,")

    assert amounts == [-8400, -4100]


def test_balance_gives_the_sign_of_a_cancellation_in_the_withdrawal_column(user):
    amounts = import_amounts(
        user,
        "明細区分,取扱日付,お支払金額,お預り金額,取引区分,残高,摘要",
        ",2025/3/25,,280000,振込入金,300000,給与",
        ",2025/3/27,8400,,出金,,水道",
        "取消,2025/3/27,8400,,出金,300000,水道",
    )

    assert amounts == [-8400, 8400, 280000]


@pytest.mark.parametrize("step", [1, -1], ids=["oldest_first", "newest_first"])
def test_balances_give_the_signs_of_unsigned_amounts(user, step):
    lines = ["2025/3/25,給与,2000,3000", "2025/3/27,ヤマダ,500,2500", "2025/3/27,ヤマダ,300,2800"]

    assert import_amounts(user, "日付,摘要,金額,残高", *lines[::step]) == [-500, 300, 2000]


@pytest.mark.parametrize(
    "lines",
    [
        ["取引日,取引区分,金額,摘要", "2025/3/27,振込,500,ヤマダ", "2025/3/28,出金,8400,水道"],
        ["日付,摘要,金額,残高", "2025/3/27,振込 ヤマダ,500,9000", "2025/3/28,水道,8400,600"],
        [
            "利用日,利用先,利用金額,ステータス",
            "2025/3/27,山手靴店,500,利用不可",
            "2025/3/28,青空書店,8400,確定",
        ],
    ],
    ids=["unknown_type", "first_unsigned_row", "declined_payment"],
)
def test_row_without_evidence_of_its_direction_is_unreadable(user, lines):
    preview = preview_file(user, build_file(*lines))

    assert preview["unreadableRows"] == [{"lineNumber": 2, "cause": "direction"}]
    assert (preview["inflowJpy"], preview["outflowJpy"]) == (0, -8400)


def test_card_that_writes_its_purchases_negative_is_not_inverted(user):
    lines = ["2025/3/2,青空書店,-1650", "2025/3/3,山手薬局,-900", "2025/3/4,青空珈琲,-480"]

    assert import_amounts(user, "利用日,利用先,利用金額", *lines) == [-1650, -900, -480]


def test_card_statement_of_refunds_from_one_store_stays_refunds(user):
    lines = ["2025/3/2,ユニクロ,-1650", "2025/3/3,ユニクロ,-900", "2025/3/4,ユニクロ,-480"]

    assert import_amounts(user, "利用日,利用先,利用金額", *lines) == [480, 900, 1650]


def test_negative_value_in_a_list_of_positive_purchases_is_a_discount(user):
    lines = [
        "2025/3/1,ローソン,500",
        "2025/3/2,ユニクロ,900",
        "2025/3/2,ダイソー,700",
        "2025/3/3,ユニクロ,-100",
    ]

    assert import_amounts(user, "日付,内容,金額", *lines) == [-900, -700, -500, 100]


def test_unsigned_list_of_unknown_stores_is_spending(user):
    lines = ["2025/3/1,青空堂,500", "2025/3/2,こもれび,900"]

    assert import_amounts(user, "日付,内容,金額", *lines) == [-900, -500]
