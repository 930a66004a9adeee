import pytest

from tests.helpers.ledger import create_account
from tests.helpers.statements import (
    build_bank_file,
    build_card_file,
    build_money_forward_file,
    get_account_id,
    import_file,
    list_account_names,
    list_amounts,
    preview_file,
    undo_import,
)

JANUARY_FILE = build_bank_file("2025/1/27,ガス料,,5000,,24100")
FEBRUARY_FILE = build_bank_file("2025/2/27,ガス料,,4100,,20000")
MARCH_FILE = build_bank_file("2025/3/25,給与,,,280000,300000", "2025/3/27,水道料,,8400,,291600")


@pytest.fixture
def user(premium_user):
    return premium_user


def test_undo_deletes_only_the_rows_of_that_import(user):
    import_file(user, FEBRUARY_FILE)

    undo_import(user, import_file(user, MARCH_FILE))

    assert list_amounts(user) == [-4100]


def test_undo_keeps_an_edited_row(user):
    result = import_file(user, MARCH_FILE)
    water_row = user.list_transactions()[1]
    user.patch(f"/transactions/{water_row['id']}", json={"memo": "2か月分"})

    undone_result = undo_import(user, result)

    assert undone_result["keptCount"] == 1
    assert list_amounts(user) == [-8400]


def test_undo_restores_a_merged_entry(user):
    entry = user.add_entry(date="2025-03-02", amountJpy=-1650, payee="青空書店", memo="辞書")
    result = import_file(user, build_card_file("2025/03/02,青空書店,本人,1回払い,1650,0"))
    card_row = next(row for row in user.list_transactions() if row["source"] == "import")
    decision = {"transactionId": card_row["id"], "entryId": entry["id"]}
    user.post("/merges/accept", json=decision).raise_for_status()

    undo_import(user, result)

    assert [(row["source"], row["memo"]) for row in user.list_transactions()] == [
        ("manual", "辞書")
    ]


def test_undo_of_card_purchases_makes_their_payment_spending_again(user):
    import_file(user, build_bank_file("2025/4/28,口座振替,ラクテンカードサービス,1650,,9000"))
    result = import_file(user, build_card_file("2025/03/02,青空書店,本人,1回払い,1650,0"))

    undo_import(user, result)

    assert [row["kind"] for row in user.list_transactions()] == ["expense"]


def test_undo_deletes_the_account_that_the_import_created(user):
    undo_import(user, import_file(user, MARCH_FILE))

    assert list_account_names(user) == ["財布"]


def test_undo_restores_the_previous_balance(user):
    account_id = get_account_id(import_file(user, FEBRUARY_FILE))

    undo_import(user, import_file(user, MARCH_FILE))

    assert user.get_balance(account_id) == 20000


def test_undo_falls_back_to_an_older_statement_imported_later(user):
    march_result = import_file(user, MARCH_FILE)
    import_file(user, FEBRUARY_FILE)

    undo_import(user, march_result)

    assert user.get_balance(get_account_id(march_result)) == 20000


def test_undo_does_not_restore_the_balance_of_an_undone_import(user):
    account_id = get_account_id(import_file(user, JANUARY_FILE))
    february_result = import_file(user, FEBRUARY_FILE)
    march_result = import_file(user, MARCH_FILE)

    undo_import(user, february_result)
    undo_import(user, march_result)

    assert user.get_balance(account_id) == 24100


def test_file_can_be_imported_again_after_undo(user):
    undo_import(user, import_file(user, MARCH_FILE))

    import_file(user, MARCH_FILE)

    assert list_amounts(user) == [-8400, 280000]


def test_repeated_undo_gives_the_same_result(user):
    result = import_file(user, MARCH_FILE)

    assert undo_import(user, result) == undo_import(user, result)


def test_preview_cannot_be_undone(user):
    preview = preview_file(user, MARCH_FILE)

    assert user.post(f"/imports/{preview['id']}/undo").status_code == 409


OVERLAPPING_FILE = build_bank_file("2025/3/27,水道料,,8400,,291600", "2025/4/2,電話料,,600,,291000")


def test_undo_keeps_a_row_that_a_later_file_also_holds(user):
    result = import_file(user, MARCH_FILE)
    import_file(user, OVERLAPPING_FILE)

    undo_import(user, result)

    assert list_amounts(user) == [-8400, -600]


def test_undo_of_a_history_keeps_the_rows_of_the_banks_own_file(user):
    line = "1,2025/03/27,東京都水道局,-8400,三菱UFJ銀行,水道・光熱費,水道代,,0,a"
    result = import_file(user, build_money_forward_file(line))
    import_file(user, OVERLAPPING_FILE)

    undo_import(user, result)

    assert list_amounts(user) == [-8400, -600]


def test_undo_of_a_history_keeps_the_rows_of_a_bank_file_that_added_nothing(user):
    line = "1,2025/02/27,東京ガス,-4100,三菱UFJ銀行,水道・光熱費,ガス・灯油代,,0,a"
    result = import_file(user, build_money_forward_file(line))
    import_file(user, FEBRUARY_FILE)

    undo_import(user, result)

    assert list_amounts(user) == [-4100]


def test_undo_of_both_overlapping_imports_leaves_no_row(user):
    results = [import_file(user, MARCH_FILE), import_file(user, OVERLAPPING_FILE)]

    for result in results:
        undo_import(user, result)

    assert list_amounts(user) == []


def test_repeated_import_does_not_block_the_undo_of_the_first(user):
    result = import_file(user, MARCH_FILE)
    import_file(user, MARCH_FILE)

    undo_import(user, result)

    assert list_amounts(user) == []


@pytest.mark.parametrize("step", [1, -1], ids=["oldest_first", "newest_first"])
def test_undo_of_both_overlapping_imports_deletes_their_account(user, step):
    results = [import_file(user, MARCH_FILE), import_file(user, OVERLAPPING_FILE)]

    for result in results[::step]:
        undo_import(user, result)

    assert list_account_names(user) == ["財布"]


def test_undo_keeps_an_account_that_the_user_created(user):
    account_id = create_account(user, "生活費", "deposit")

    undo_import(user, import_file(user, MARCH_FILE, accountId=account_id))

    assert list_account_names(user) == ["財布", "生活費"]


def test_import_without_a_readable_row_can_be_undone(user):
    result = import_file(user, build_bank_file("2025/3/32,給与,,,280000"))

    assert undo_import(user, result)["status"] == "undone"
