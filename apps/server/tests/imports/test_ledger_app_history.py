import pytest

from tests.helpers.ledger import edit_row, get_totals
from tests.helpers.statements import (
    build_bank_file,
    build_file,
    build_money_forward_file,
    build_zaim_file,
    import_file,
    list_amounts,
    preview_file,
    start_import,
)


@pytest.fixture
def user(premium_user):
    return premium_user


def import_money_forward_row(user, line):
    import_file(user, build_money_forward_file(line))
    (row,) = user.list_transactions()
    return row


def get_balances_by_name(user):
    return {account["name"]: account["balanceJpy"] for account in user.get_snapshot()["accounts"]}


def test_money_forward_row_keeps_its_category_and_memo(user):
    row = import_money_forward_row(
        user, "1,2025/03/02,青空堂,-900,楽天カード,食費,カフェ,打合せ,0,a"
    )

    assert (row["categoryId"], row["memo"], row["kind"]) == ("food.cafe", "打合せ", "expense")


def test_money_forward_row_keeps_its_exclusion(user):
    row = import_money_forward_row(user, "0,2025/03/02,立替,-900,楽天カード,食費,外食,,0,a")

    assert row["excluded"] is True


def test_money_forward_transfer_stays_a_transfer(user):
    row = import_money_forward_row(user, "0,2025/03/02,振込,-900,楽天銀行,未分類,未分類,,1,a")

    assert row["kind"] == "transfer"


def test_money_forward_refund_reduces_its_category(user):
    row = import_money_forward_row(user, "1,2025/03/02,青空堂,900,楽天カード,食費,食費,,0,a")

    assert (row["kind"], row["categoryId"]) == ("expense", "food")


def test_uncategorized_money_forward_row_is_classified(user):
    row = import_money_forward_row(user, "1,2025/03/02,東京ガス,-4100,楽天銀行,未分類,未分類,,0,a")

    assert row["categoryId"] == "utilities.gas"


def test_preview_lists_each_account_with_an_inferred_type(user):
    content = build_money_forward_file(
        "1,2025/03/02,青空堂,-900,楽天カード,食費,カフェ,,0,a",
        "1,2025/03/03,水道料,-8400,三菱UFJ銀行,水道・光熱費,水道代,,0,b",
        "1,2025/03/04,八百屋,-300,財布,食費,食料品,,0,c",
    )

    accounts = preview_file(user, content)["accounts"]

    assert [(account["name"], account["type"], account["accountId"]) for account in accounts] == [
        ("楽天カード", "card", None),
        ("三菱UFJ銀行", "deposit", None),
        ("財布", "cash", user.wallet_id),
    ]


def test_rows_go_to_the_mapped_account(user):
    content = build_money_forward_file("1,2025/03/02,青空堂,-900,へそくり,食費,カフェ,,0,a")
    preview = preview_file(user, content)

    user.put(f"/imports/{preview['id']}/accounts", json={"accountIds": [user.wallet_id]})
    start_import(user, preview["id"])

    assert [row["accountId"] for row in user.list_transactions()] == [user.wallet_id]


def test_account_number_in_an_account_name_is_dropped(user):
    content = build_money_forward_file("1,2025/03/02,青空堂,-900,楽天銀行(7654321),食費,,,0,a")

    assert preview_file(user, content)["accounts"][0]["name"] == "楽天銀行"


def test_zaim_method_selects_the_amount_column(user):
    content = build_zaim_file(
        "2025-03-02,payment,食費,食料品,財布,-,牛乳,-,青空商店,JPY,0,250,0,0,,常に集計に含める",
        "2025-03-02,payment,食費,食料品,財布,-,割引,-,青空商店,JPY,0,-30,0,0,,常に集計に含める",
        "2025-03-25,income,給与所得,-,-,給与口座,-,-,-,JPY,280000,0,0,0,,常に集計に含める",
        "2025-03-26,balance,-,-,-,給与口座,-,-,-,JPY,0,0,0,-120,,常に集計に含める",
    )

    import_file(user, content)

    assert sorted((row["amountJpy"], row["kind"]) for row in user.list_transactions()) == [
        (-250, "expense"),
        (-120, "adjustment"),
        (30, "expense"),
        (280000, "income"),
    ]


def test_zaim_transfer_moves_each_balance_once(user):
    content = build_zaim_file("2025-03-02,transfer,-,-,給与口座,貯蓄口座,-,-,-,JPY,0,0,30000,0,,")

    import_file(user, content)

    assert get_balances_by_name(user) == {"財布": 0, "給与口座": -30000, "貯蓄口座": 30000}


def test_zaim_row_keeps_its_exclusion(user):
    line = "2025-03-02,payment,食費,-,財布,-,-,-,青空商店,JPY,0,250,0,0,,集計に含めない"

    import_file(user, build_zaim_file(line))

    assert user.list_transactions()[0]["excluded"] is True


def test_custom_zaim_category_is_created(user):
    import_file(
        user, build_zaim_file("2025-03-02,payment,推し活,-,財布,-,-,-,売店,JPY,0,250,0,0,,")
    )

    names = {category["id"]: category["name"] for category in user.get_snapshot()["categories"]}
    assert names[user.list_transactions()[0]["categoryId"]] == "推し活"


def test_import_creates_no_category_beyond_the_limit(user):
    line = "2025-03-02,payment,分類{},-,財布,-,-,-,売店,JPY,0,250,0,0,,"

    import_file(user, build_zaim_file(*map(line.format, range(201))))

    assert sum(category["userDefined"] for category in user.get_snapshot()["categories"]) == 200


def test_identical_zaim_rows_are_both_kept(user):
    line = "2025-03-02,payment,食費,食料品,財布,-,牛乳,-,青空商店,JPY,0,250,0,0,,"

    import_file(user, build_zaim_file(line, line))

    assert list_amounts(user) == [-250, -250]


def test_money_forward_card_payment_pays_off_the_card(user):
    content = build_money_forward_file(
        "1,2025/05/12,青空堂,-5000,楽天カード,食費,カフェ,,0,a",
        "0,2025/06/27,ラクテンカードサービス,-5000,三菱UFJ銀行,現金・カード,カード引き落とし,,1,b",
    )

    import_file(user, content)

    assert get_balances_by_name(user)["楽天カード"] == 0


def test_money_forward_account_named_after_its_login_receives_the_cards_own_file(user):
    import_file(
        user,
        build_money_forward_file("1,2025/06/03,青空堂,-400,三井住友カード (VpassID),食費,,,0,a"),
    )

    import_file(user, build_file("2025/06/03,青空堂,400,１,１,400,"))

    assert list_amounts(user) == [-400]


BANK_FILE = build_bank_file("2025/7/28,振込,スズキ　イチロウ,70000,,30000")
RENT_FILE = build_money_forward_file(
    "1,2025/07/28,振込 スズキ,-70000,三菱UFJ銀行,住宅,家賃・地代,8月分,0,a"
)


def test_history_copies_its_category_and_memo_to_a_stored_row(user):
    import_file(user, BANK_FILE)

    import_file(user, RENT_FILE)

    (row,) = user.list_transactions()
    assert (row["categoryId"], row["memo"]) == ("housing.rent", "8月分")


def test_history_leaves_a_row_that_the_user_edited(user):
    import_file(user, BANK_FILE)
    edit_row(user, user.list_transactions()[0]["id"], categoryId="social")

    import_file(user, RENT_FILE)

    assert user.list_transactions()[0]["categoryId"] == "social"


@pytest.mark.parametrize(
    "history",
    [
        build_zaim_file("2025-07-28,transfer,-,-,三菱UFJ銀行,楽天銀行,-,-,-,JPY,0,0,70000,0"),
        build_money_forward_file("0,2025/07/28,振込,-70000,三菱UFJ銀行,未分類,未分類,,1,a"),
        build_money_forward_file("0,2025/07/28,立替,-70000,三菱UFJ銀行,食費,外食,,0,a"),
    ],
    ids=["zaim_transfer", "money_forward_transfer", "exclusion"],
)
def test_history_removes_a_stored_row_from_spending(user, history):
    import_file(user, BANK_FILE)

    import_file(user, history)

    assert get_totals(user) == (0, 0)
