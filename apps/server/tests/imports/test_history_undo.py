"""Undo of imports in which a ledger app's file and a bank's file describe one transaction."""

import pytest

from tests.helpers.ledger import edit_row, get_spending_by_category, get_totals
from tests.helpers.statements import (
    build_bank_file,
    build_money_forward_file,
    build_zaim_file,
    import_file,
    list_account_names,
    list_amounts,
    undo_import,
)

WATER_LINE = "2025/7/28,水道,トウキヨウトスイドウ,8400,,30000"
BANK_FILE = build_bank_file(WATER_LINE)
LONGER_BANK_FILE = build_bank_file(WATER_LINE, "2025/7/29,ガス,トウキヨウガス,600,,29400")
RENT_LINE = "1,2025/07/28,東京都水道局,-8400,三菱UFJ銀行,住宅,家賃・地代,8月分,0,a"
CAFE_LINE = "1,2025/07/30,青空珈琲,-480,三菱UFJ銀行,食費,カフェ,,0,b"
RENT_FILE = build_money_forward_file(RENT_LINE)
UNCOUNTED_FILES = {
    "exclusion": build_money_forward_file("0,2025/07/28,立替,-8400,三菱UFJ銀行,食費,外食,,0,a"),
    "transfer": build_money_forward_file("0,2025/07/28,振込,-8400,三菱UFJ銀行,未分類,未分類,,1,a"),
    "two_sided_transfer": build_zaim_file(
        "2025-07-28,transfer,-,-,三菱UFJ銀行,楽天銀行,-,-,-,JPY,0,0,8400,0"
    ),
}


@pytest.fixture
def user(premium_user):
    return premium_user


def get_water_row(user):
    return next(row for row in user.list_transactions() if row["amountJpy"] == -8400)


def get_category_and_memo(user):
    row = get_water_row(user)
    return row["categoryId"], row["memo"]


def test_undo_reverts_the_category_and_memo_given_to_a_stored_row(user):
    import_file(user, BANK_FILE)

    undo_import(user, import_file(user, RENT_FILE))

    assert get_category_and_memo(user) == ("utilities.water", "")


@pytest.mark.parametrize("file_name", UNCOUNTED_FILES)
def test_undo_counts_a_stored_row_as_spending_again(user, file_name):
    import_file(user, BANK_FILE)

    undo_import(user, import_file(user, UNCOUNTED_FILES[file_name]))

    assert get_spending_by_category(user) == {"utilities.water": 8400}


def test_undo_of_a_transfer_deletes_the_account_of_its_other_side(user):
    import_file(user, BANK_FILE)

    undo_import(user, import_file(user, UNCOUNTED_FILES["two_sided_transfer"]))

    assert list_account_names(user) == ["財布", "三菱UFJ銀行"]


def test_undo_keeps_a_transfer_that_the_ledger_detected_itself(user):
    import_file(user, build_bank_file("2025/7/28,振替,ＳＢＩ証券,8400,,30000"))

    undo_import(user, import_file(user, UNCOUNTED_FILES["transfer"]))

    assert get_totals(user) == (0, 0)


def test_undo_keeps_what_the_user_edited_afterwards(user):
    import_file(user, BANK_FILE)
    result = import_file(user, RENT_FILE)
    edit_row(user, get_water_row(user)["id"], categoryId="social")

    undo_import(user, result)

    assert get_category_and_memo(user) == ("social", "8月分")


def test_reverted_row_reaches_other_devices(user):
    import_file(user, BANK_FILE)
    result = import_file(user, RENT_FILE)
    cursor = user.sync()["cursor"]

    undo_import(user, result)

    assert [row["categoryId"] for row in user.sync(cursor)["transactions"]] == ["utilities.water"]


def test_history_can_be_applied_again_after_undo(user):
    import_file(user, BANK_FILE)
    undo_import(user, import_file(user, RENT_FILE))

    import_file(user, RENT_FILE)

    assert get_category_and_memo(user) == ("housing.rent", "8月分")


def test_undo_keeps_the_category_that_a_later_history_also_gives(user):
    import_file(user, BANK_FILE)
    result = import_file(user, RENT_FILE)
    import_file(user, build_money_forward_file(RENT_LINE, CAFE_LINE))

    undo_import(user, result)

    assert get_category_and_memo(user) == ("housing.rent", "8月分")


@pytest.mark.parametrize("step", [1, -1], ids=["oldest_first", "newest_first"])
def test_undo_of_two_histories_reverts_the_stored_row(user, step):
    import_file(user, BANK_FILE)
    files = [RENT_FILE, build_money_forward_file(RENT_LINE, CAFE_LINE)]
    results = [import_file(user, content) for content in files]

    for result in results[::step]:
        undo_import(user, result)

    assert get_category_and_memo(user) == ("utilities.water", "")


@pytest.mark.parametrize("file_name", UNCOUNTED_FILES)
def test_undo_of_an_earlier_history_leaves_the_banks_own_version_of_a_row(user, file_name):
    result = import_file(user, UNCOUNTED_FILES[file_name])
    import_file(user, LONGER_BANK_FILE)

    undo_import(user, result)

    assert get_spending_by_category(user) == {"utilities.water": 8400, "utilities.gas": 600}


def test_undo_of_an_earlier_history_restores_one_of_two_identical_bank_rows(user):
    result = import_file(user, RENT_FILE)
    import_file(user, build_bank_file(WATER_LINE, WATER_LINE.replace("30000", "21600")))

    undo_import(user, result)

    assert list_amounts(user) == [-8400, -8400]


def test_undo_of_the_banks_file_leaves_the_row_of_a_later_history(user):
    result = import_file(user, BANK_FILE)
    import_file(user, build_money_forward_file(RENT_LINE, CAFE_LINE))

    undo_import(user, result)

    assert get_spending_by_category(user) == {"housing.rent": 8400, "food.cafe": 480}


def test_row_restored_after_its_category_was_deleted_is_classified(user):
    result = import_file(user, BANK_FILE)
    import_file(user, build_money_forward_file(RENT_LINE.replace("住宅", "実家"), CAFE_LINE))
    user.delete(
        f"/categories/{get_water_row(user)['categoryId']}", params={"destinationId": "social"}
    ).raise_for_status()

    undo_import(user, result)

    assert get_water_row(user)["categoryId"] == "utilities.water"
