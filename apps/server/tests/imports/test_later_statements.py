"""Rows with one date and amount on two files of one institution."""

from itertools import product

import pytest

from tests.helpers.statements import (
    build_bank_file,
    build_card_file,
    build_file,
    import_file,
    list_amounts,
)


@pytest.fixture
def user(premium_user):
    return premium_user


def import_files(user, *files):
    for content in files:
        import_file(user, content)


def build_rakuten_bill(month, *purchases):
    """Each of `purchases` is a store and an amount, dated 2025-03-31."""
    lines = [f"2025/03/31,{store},1回払い,{amount},{amount}" for store, amount in purchases]
    return build_file(f"利用日,利用店名・商品名,支払方法,利用金額,{month}月支払金額", *lines)


def build_paypay_card_bill(month, purchase):
    return build_file(
        "利用日/キャンセル日,利用店名・商品名,支払区分,利用金額,当月お支払日",
        f"2025/3/31,{purchase[0]},1回,{purchase[1]},2025/{month}/27",
    )


def build_jcb_bill(month, purchase):
    return build_file(
        f",,今回のお支払日,2025/{month:02}/10",
        "ご利用者,カテゴリ,ご利用日,ご利用先など,ご利用金額(￥),支払区分",
        f"本人,≪ショッピング≫,2025/03/31,{purchase[0]},{purchase[1]},１回",
    )


def build_unsettled_vpass_bill(month, purchase):
    store, amount = purchase
    return build_file(f"2025/3/31,{store},ご本人,1回払い,,'25/{month:02},{amount},{amount},,,,,")


def build_unlisted_bill(month, purchase):
    return build_file(
        "ご利用日,ご利用先,ご利用金額,お支払開始月",
        f"2025/3/31,{purchase[0]},{purchase[1]},2025年{month}月",
    )


BILL_BUILDERS = [
    build_rakuten_bill,
    build_paypay_card_bill,
    build_jcb_bill,
    build_unsettled_vpass_bill,
    build_unlisted_bill,
]
COFFEE = ("青空珈琲", 480)
RESPELLED_COFFEE = ("AOZORA COFFEE", 480)
BOOK = ("青空書店", 1650)


@pytest.mark.parametrize("build_bill", BILL_BUILDERS)
def test_store_respelled_within_one_billing_month_is_the_same_row(user, build_bill):
    import_files(user, build_bill(4, RESPELLED_COFFEE), build_bill(4, COFFEE))

    assert list_amounts(user) == [-480]


@pytest.mark.parametrize("build_bill", BILL_BUILDERS)
def test_identical_purchase_in_the_next_billing_month_is_new(user, build_bill):
    import_files(user, build_bill(4, COFFEE), build_bill(5, COFFEE))

    assert list_amounts(user) == [-480, -480]


def test_identical_purchases_on_two_bills_are_still_two_after_repeated_imports(user):
    bills = [build_rakuten_bill(4, COFFEE), build_rakuten_bill(5, COFFEE)]

    import_files(user, *bills, *bills)

    assert list_amounts(user) == [-480, -480]


def test_same_amount_on_a_second_cards_bill_for_the_same_month_is_new(user):
    import_file(user, build_rakuten_bill(4, COFFEE, BOOK))

    import_file(user, build_rakuten_bill(4, ("山手薬局", 480)))

    assert list_amounts(user) == [-1650, -480, -480]


def test_bills_pasted_under_one_header_add_nothing(user):
    import_file(user, build_rakuten_bill(5, COFFEE, BOOK))

    import_file(user, build_rakuten_bill(4, COFFEE, BOOK))

    assert list_amounts(user) == [-1650, -480]


def test_instalment_purchase_in_two_billing_months_counts_once(user):
    for month in (4, 5):
        header = f"利用日,利用店名・商品名,支払方法,利用金額,{month}月支払金額"
        import_file(user, build_file(header, "2025/03/31,山手電機,分割3回払い,60000,20000"))

    assert list_amounts(user) == [-60000]


def test_purchase_listed_before_its_billing_month_counts_once(user):
    header = "利用日,利用店名・商品名,支払方法,利用金額,4月支払金額"
    import_file(user, build_file(header, "2025/03/31,青空珈琲,1回払い,480,"))

    import_file(user, build_rakuten_bill(5, COFFEE))

    assert list_amounts(user) == [-480]


def test_pending_purchase_that_settles_in_the_next_billing_month_counts_once(user):
    pending_purchase = ("ＶＩＳＡ国内利用　VS AOZORA COFFEE", 480)

    import_files(user, build_rakuten_bill(4, pending_purchase), build_rakuten_bill(5, COFFEE))

    assert list_amounts(user) == [-480]


@pytest.mark.parametrize("step", [1, -1], ids=["unsettled_first", "settled_first"])
def test_store_respelled_on_the_settled_vpass_statement_is_the_same_row(user, step):
    settled_file = build_file("2025/03/31,青空珈琲,480,１,１,480,")

    import_files(user, *[build_unsettled_vpass_bill(4, RESPELLED_COFFEE), settled_file][::step])

    assert list_amounts(user) == [-480]


def build_unsettled_vpass_file(*purchases):
    """Each of `purchases` is a day in March 2025, a store and an amount."""
    line = "2025/3/{0},{1},ご本人,1回払い,,'25/04,{2},{2},,,,,"
    return build_file(*(line.format(*purchase) for purchase in purchases))


def build_settled_vpass_file(*purchases):
    line = "2025/3/{0},{1},{2},１,１,{2},"
    return build_file(*(line.format(*purchase) for purchase in purchases))


def test_purchase_redated_on_the_settled_statement_is_the_same_row(user):
    import_file(user, build_unsettled_vpass_file((1, *BOOK), (2, *BOOK), (9, *COFFEE)))

    import_file(user, build_settled_vpass_file((1, *BOOK), (2, *BOOK), (10, *COFFEE)))

    assert list_amounts(user) == [-1650, -1650, -480]


def test_pending_purchase_a_day_after_a_similar_one_on_the_previous_bill_is_new(user):
    import_file(user, build_settled_vpass_file((15, *COFFEE)))

    import_file(user, build_unsettled_vpass_file((14, *BOOK), (16, *COFFEE)))

    assert list_amounts(user) == [-1650, -480, -480]


def test_store_respelled_in_a_file_that_shares_another_row_is_the_same_row(user):
    book_line = "2025/03/09,青空書店,本人,1回払い,1650,0"
    import_file(user, build_card_file(book_line, "2025/03/31,AOZORA COFFEE,本人,1回払い,480,0"))

    import_file(user, build_card_file(book_line, "2025/03/31,青空珈琲,本人,1回払い,480,0"))

    assert list_amounts(user) == [-1650, -480]


def test_shared_instalment_does_not_make_two_stores_the_same(user):
    instalment_line = "2025/03/09,山手電機,本人,分割3回払い,60000,0"
    import_file(user, build_card_file(instalment_line, "2025/03/31,山手薬局,本人,1回払い,480,0"))

    import_file(user, build_card_file(instalment_line, "2025/03/31,青空珈琲,本人,1回払い,480,0"))

    assert list_amounts(user) == [-60000, -480, -480]


FIRST_FEE_LINE = "2025/3/27,振込手数料,,220,,9780"
SECOND_FEE_LINE = "2025/3/27,振込手数料,,220,,9560"


@pytest.mark.parametrize("step", [1, -1], ids=["oldest_first", "newest_first"])
def test_identical_row_that_continues_the_balance_is_new(user, step):
    import_files(user, *[build_bank_file(FIRST_FEE_LINE), build_bank_file(SECOND_FEE_LINE)][::step])

    assert list_amounts(user) == [-220, -220]


def test_whole_day_after_its_two_halves_adds_nothing(user):
    import_files(user, build_bank_file(FIRST_FEE_LINE), build_bank_file(SECOND_FEE_LINE))

    import_file(user, build_bank_file(FIRST_FEE_LINE, SECOND_FEE_LINE))

    assert list_amounts(user) == [-220, -220]


def test_rows_reordered_within_a_day_add_nothing(user):
    import_file(user, build_bank_file("2025/3/27,ガス料,,100,,900", "2025/3/27,水道料,,300,,600"))

    import_file(user, build_bank_file("2025/3/27,水道料,,300,,700", "2025/3/27,ガス料,,100,,600"))

    assert list_amounts(user) == [-300, -100]


def test_file_without_its_balances_adds_nothing(user):
    import_file(user, build_bank_file(FIRST_FEE_LINE, SECOND_FEE_LINE))

    import_file(user, build_bank_file(*["2025/3/27,振込手数料,,220,,"] * 2))

    assert list_amounts(user) == [-220, -220]


def test_sixty_rows_of_one_date_and_amount_match_a_file_without_balances(user):
    names = ["".join(pair) for pair in product("山川森林田村中井", repeat=2)][:60]
    lines = [f"2025/3/27,振込,{name},,500," for name in names]
    import_file(user, build_bank_file(*lines))

    lines_with_balance = [f"{line}{500 * (index + 1)}" for index, line in enumerate(lines)]
    result = import_file(user, build_bank_file(*lines_with_balance))

    assert (result["newCount"], result["duplicateCount"]) == (0, 60)
