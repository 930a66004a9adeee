from datetime import timedelta

import pytest

from tests.helpers.clock import TODAY
from tests.helpers.ledger import (
    add_row,
    build_row,
    create_account,
    get_row,
    get_spending_by_category,
    get_totals,
)
from tsuzuri.budgets.spending import select_category_spending

LAST_WEEK = TODAY - timedelta(days=7)


@pytest.fixture
def bank(user):
    return create_account(user, "みずほ銀行", "deposit")


@pytest.fixture
def card(user):
    return create_account(user, "楽天カード", "card")


def test_row_keeps_its_text_and_gains_a_readable_name(user, card):
    row = get_row(user, add_row(user, card, TODAY, -300, "ﾌｱﾐﾘ-ﾏ-ﾄ/ID"))

    assert (row["payee"], row["merchantName"]) == ("ﾌｱﾐﾘ-ﾏ-ﾄ/ID", "ファミリーマート")


def test_unknown_half_width_payee_gains_a_readable_name(user, card):
    row_id = add_row(user, card, TODAY, -300, "ｻﾄｳﾍﾞ-ｶﾘ-  ＮＯ１")

    assert get_row(user, row_id)["merchantName"] == "サトウベーカリー NO1"


def test_text_with_quotes_and_emoji_is_stored_unchanged(user, card):
    row_id = add_row(user, card, TODAY, -300, "null", memo="'\"\\ 100% :rows 🍣\n")

    row = get_row(user, row_id)
    assert (row["payee"], row["memo"]) == ("null", "'\"\\ 100% :rows 🍣\n")


def test_merchant_code_comes_before_the_dictionary(user, card):
    add_row(user, card, TODAY, -4000, "ｺｽﾄｺ", merchant_code="5542")

    assert get_spending_by_category(user) == {"car.fuel": 4000}


def test_unknown_merchant_code_leaves_the_row_to_the_dictionary(user, card):
    add_row(user, card, TODAY, -4000, "ｺｽﾄｺ", merchant_code="0000")

    assert get_spending_by_category(user) == {"food.groceries": 4000}


def test_unknown_payee_is_uncategorized(user, card):
    add_row(user, card, TODAY, -4000, "ｶ)ﾔﾏﾀﾞｼﾖｳｶｲ")

    assert get_spending_by_category(user) == {"uncategorized": 4000}


def test_category_from_a_file_is_kept(user, card):
    add_row(user, card, TODAY, -4000, "ﾛｰｿﾝ", category_id="social.gifts")

    assert get_spending_by_category(user) == {"social.gifts": 4000}


def test_refund_reduces_its_category_and_is_not_income(user, card):
    add_row(user, card, LAST_WEEK, -8000, "ﾕﾆｸﾛ")

    add_row(user, card, TODAY, 3000, "ﾕﾆｸﾛ")

    assert get_spending_by_category(user) == {"clothing_beauty.clothes": 5000}


def test_card_refund_from_an_unknown_shop_is_not_income(user, card):
    add_row(user, card, TODAY, 3000, "ｶ)ﾔﾏﾀﾞｼﾖｳｶｲ")

    assert get_totals(user) == (-3000, 0)


@pytest.mark.parametrize("order", [1, -1])
def test_refund_takes_the_category_of_its_purchase(user, card, order):
    rows = [
        build_row(card, LAST_WEEK, -8000, "ﾔﾏﾀﾞｼﾖｳｶｲ", merchant_code="5651"),
        build_row(card, TODAY, 3000, "ﾔﾏﾀﾞｼﾖｳｶｲ 返品"),
    ]

    for row in rows[::order]:
        user.ingest([row])

    assert get_spending_by_category(user) == {"clothing_beauty.clothes": 5000}


def test_cancelled_debit_purchase_is_a_refund(user, bank):
    add_row(user, bank, TODAY, 1200, "JCBデビット A0000002 ﾕﾆｸﾛ")

    assert get_spending_by_category(user) == {"clothing_beauty.clothes": -1200}


def test_waived_bank_fee_cancels_the_fee(user, bank):
    add_row(user, bank, TODAY, -110, "振込手数料")

    add_row(user, bank, TODAY, 110, "振込手数料")

    assert get_totals(user) == (0, 0)


def test_bank_deposit_from_a_shop_is_income(user, bank):
    add_row(user, bank, TODAY, 180000, "ﾕﾆｸﾛ")

    assert get_totals(user) == (0, 180000)


def test_card_payment_wording_on_a_bank_deposit_is_income(user, bank):
    add_row(user, bank, TODAY, 5000, "ご入金")

    assert get_totals(user) == (0, 5000)


def test_cashback_on_a_card_is_income(user, card):
    add_row(user, card, TODAY, 500, "キャッシュバック")

    assert get_totals(user) == (0, 500)


def test_budget_spending_equals_the_sum_of_the_category_rows(user, card):
    rows = [(-900, "ﾛｰｿﾝ"), (-1500, "ｽｼﾛｰ"), (400, "ｽｼﾛｰ"), (-3000, "ﾕﾆｸﾛ")]
    user.ingest([build_row(card, TODAY, *row) for row in rows])
    user.ingest([build_row(card, TODAY, -700, "ﾛｰｿﾝ", excluded=True)])

    with user.context.session_factory() as session:
        query = select_category_spending(start_date=TODAY, end_date=TODAY)
        totals = dict(session.execute(query).all())

    spending = get_spending_by_category(user)
    assert totals["food"] == spending["food.convenience"] + spending["food.dining"] == 2000
