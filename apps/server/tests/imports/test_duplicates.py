import pytest

from tests.helpers.statements import (
    build_bank_file,
    build_card_file,
    build_file,
    build_money_forward_file,
    build_zaim_file,
    import_file,
    list_amounts,
)

COFFEE_LINE = "2025/03/02,青空珈琲,本人,1回払い,480,0"
BOOK_LINE = "2025/03/09,青空書店,本人,1回払い,1650,0"
MONEY_FORWARD_FILE = build_money_forward_file(
    "1,2025/03/27,東京都水道局,-8400,三菱UFJ銀行,水道・光熱費,水道代,,0,a"
)
BANK_FILE = build_bank_file("2025/3/27,水道,トウキヨウトスイドウ,8400,,9000")
ZAIM_RECEIPT_FILE = build_zaim_file(
    "2025-03-09,payment,エンタメ,書籍,楽天カード,-,辞書,-,本屋,JPY,0,1200,0,0,,",
    "2025-03-09,payment,エンタメ,書籍,楽天カード,-,雑誌,-,本屋,JPY,0,450,0,0,,",
)


@pytest.fixture
def user(premium_user):
    return premium_user


def build_money_forward_line(provider_id, account_name="楽天カード"):
    return f"1,2025/03/02,青空珈琲,-480,{account_name},食費,カフェ,,0,{provider_id}"


def test_identical_purchases_are_still_two_after_a_repeated_import(user):
    content = build_card_file(COFFEE_LINE, COFFEE_LINE)
    import_file(user, content)

    result = import_file(user, content)

    assert (result["newCount"], result["duplicateCount"]) == (0, 2)
    assert list_amounts(user) == [-480, -480]


def test_overlapping_file_adds_only_the_missing_rows(user):
    import_file(user, build_card_file(COFFEE_LINE))

    import_file(user, build_card_file(BOOK_LINE, COFFEE_LINE, COFFEE_LINE))

    assert list_amounts(user) == [-1650, -480, -480]


def test_same_amount_at_another_store_on_the_next_statement_is_new(user):
    import_file(user, build_card_file(COFFEE_LINE))

    import_file(user, build_card_file("2025/03/02,山手薬局,本人,1回払い,480,0"))

    assert list_amounts(user) == [-480, -480]


def test_payee_prefix_that_disappears_once_settled_is_the_same_row(user):
    import_file(
        user, build_card_file("2025/03/02,ＶＩＳＡ国内利用　VS ﾌｱﾐﾘ-ﾏ-ﾄ,本人,1回払い,480,0")
    )

    import_file(user, build_card_file("2025/03/02,ファミリーマート,本人,1回払い,480,0"))

    assert list_amounts(user) == [-480]


def test_one_id_twice_in_a_file_is_one_row(user):
    import_file(user, build_money_forward_file(*map(build_money_forward_line, ["aB", "aB"])))

    assert list_amounts(user) == [-480]


def test_ids_that_differ_in_letter_case_are_different_rows(user):
    import_file(user, build_money_forward_file(build_money_forward_line("aB")))

    import_file(user, build_money_forward_file(build_money_forward_line("Ab")))

    assert list_amounts(user) == [-480, -480]


def test_one_id_in_two_accounts_is_two_rows(user):
    lines = [build_money_forward_line("aB", name) for name in ("楽天カード", "楽天銀行")]

    import_file(user, build_money_forward_file(*lines))

    assert list_amounts(user) == [-480, -480]


def test_ids_corrupted_by_a_spreadsheet_neither_merge_nor_duplicate_rows(user):
    import_file(user, build_money_forward_file(build_money_forward_line("-aB")))

    import_file(user, build_money_forward_file(*[build_money_forward_line("#NAME?")] * 2))

    assert list_amounts(user) == [-480, -480]


def test_instalment_purchase_counts_once_and_its_fee_separately(user):
    for payment_number in (1, 2):
        line = f"2025/03/02,山手電機,本人,分割3回払い({payment_number}回目),60000,1224,61224,20408"
        import_file(user, build_card_file(line))

    purchase, fee = sorted(user.list_transactions(), key=lambda row: row["amountJpy"])
    assert (purchase["date"], purchase["amountJpy"]) == ("2025-03-02", -60000)
    assert (fee["categoryId"], fee["amountJpy"]) == ("fees", -1224)


@pytest.mark.parametrize(
    "files", [(MONEY_FORWARD_FILE, BANK_FILE), (BANK_FILE, MONEY_FORWARD_FILE)]
)
def test_money_forward_history_and_the_banks_file_give_each_row_once(user, files):
    for content in files:
        import_file(user, content)

    assert list_amounts(user) == [-8400]


def test_card_row_is_a_duplicate_of_the_zaim_items_that_it_paid(user):
    import_file(user, ZAIM_RECEIPT_FILE)

    import_file(user, build_card_file(BOOK_LINE))

    assert list_amounts(user) == [-1200, -450]


def test_zaim_items_are_duplicates_of_the_card_row_that_paid_them(user):
    import_file(user, build_card_file(BOOK_LINE))

    import_file(user, ZAIM_RECEIPT_FILE)

    assert list_amounts(user) == [-1650]


def test_bank_row_is_a_duplicate_of_its_side_of_a_zaim_transfer(user):
    import_file(
        user, build_zaim_file("2025-03-27,transfer,-,-,三菱UFJ銀行,財布,-,-,-,JPY,0,0,8400,0")
    )

    import_file(user, BANK_FILE)

    assert list_amounts(user) == [-8400, 8400]


def test_purchase_that_another_service_dates_differently_is_the_same_row(user):
    import_file(user, build_money_forward_file("1,2025/03/04,青空珈琲,-480,楽天カード,食費,,,0,a"))

    import_file(user, build_card_file(COFFEE_LINE, BOOK_LINE))

    assert list_amounts(user) == [-1650, -480]


def test_similar_purchase_after_the_end_of_the_file_is_another_row(user):
    import_file(user, build_money_forward_file("1,2025/03/04,青空珈琲,-480,楽天カード,食費,,,0,a"))

    import_file(user, build_card_file(COFFEE_LINE))

    assert list_amounts(user) == [-480, -480]


def test_card_funded_paypay_payment_on_both_statements_is_spent_once(user):
    paypay_file = build_file(
        "取引日,出金金額（円）,入金金額（円）,取引内容,取引先,取引方法",
        "2025/03/02 12:10:00,880,-,支払い,ダイソー 中野店,クレジット VISA 1111",
    )
    card_file = build_file(
        "利用日/キャンセル日,利用店名・商品名,支払区分,利用金額", "2025/3/2,ﾍﾟｲﾍﾟｲ ﾀﾞｲｿｰ,1回,880"
    )

    import_file(user, paypay_file)
    import_file(user, card_file)

    rows = user.list_transactions()
    assert [row["amountJpy"] for row in rows if row["kind"] == "expense"] == [-880]


def test_merchant_respelled_once_settled_is_the_same_row(user):
    import_file(user, build_card_file("2025/03/02,STARBUCKS,本人,1回払い,540,0"))

    import_file(user, build_card_file("2025/03/02,ｽﾀ-ﾊﾞﾂｸｽ ｺ-ﾋ-,本人,1回払い,540,0"))

    assert list_amounts(user) == [-540]
