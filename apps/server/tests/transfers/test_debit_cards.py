import pytest

from tests.helpers.ledger import add_row, create_account, get_spending_by_category, get_totals


@pytest.fixture
def debit_card(user):
    return create_account(user, "三菱UFJ-VISAデビット", "card")


@pytest.mark.parametrize("order", [1, -1])
@pytest.mark.parametrize("bank_payee", ["デビット１ 123456 ﾕﾆｸﾛ", "デビット 123456", "V123456"])
def test_payment_on_both_statements_counts_once(user, bank, debit_card, order, bank_payee):
    rows = [(debit_card, "2026-06-05", -3990, "ﾕﾆｸﾛ"), (bank, "2026-06-08", -3990, bank_payee)]

    for row in rows[::order]:
        add_row(user, *row)

    assert get_spending_by_category(user) == {"clothing_beauty.clothes": 3990}


@pytest.mark.parametrize("day", ["2026-01-05", "2026-06-05"])
def test_payment_leaves_only_the_bank(user, bank, debit_card, day):
    add_row(user, debit_card, day, -3990, "ﾕﾆｸﾛ")

    add_row(user, bank, day, -3990, "デビット１ 123456 ﾕﾆｸﾛ")

    assert (user.get_balance(bank), user.get_balance(debit_card)) == (-3990, 0)


def test_refund_on_both_statements_counts_once(user, bank, debit_card):
    add_row(user, debit_card, "2026-06-05", 3990, "ﾕﾆｸﾛ")

    add_row(user, bank, "2026-06-05", 3990, "デビット１ 123456 ﾕﾆｸﾛ")

    assert get_totals(user) == (-3990, 0)


def test_top_up_on_both_statements_loads_the_emoney_once(user, bank, debit_card, suica):
    add_row(user, debit_card, "2026-06-15", -3000, "モバイルＳｕｉｃａ")

    add_row(user, bank, "2026-06-15", -3000, "デビット１ 123456 モバイルＳｕｉｃａ")

    assert (get_totals(user), user.get_balance(suica)) == ((0, 0), 3000)


def test_card_with_a_nickname_is_matched_by_the_shop(user, bank):
    card_id = create_account(user, "取り込んだ口座", "card")
    add_row(user, card_id, "2026-06-05", -3990, "ﾕﾆｸﾛ")

    add_row(user, bank, "2026-06-08", -3990, "デビット１ 123456 ﾕﾆｸﾛ")

    assert get_totals(user) == (3990, 0)


def test_equal_payments_at_two_shops_both_count(user, bank, debit_card):
    add_row(user, debit_card, "2026-06-05", -550, "ﾛｰｿﾝ")

    add_row(user, bank, "2026-06-05", -550, "デビット１ 123456 ﾀﾞｲｿｰ")

    assert get_totals(user) == (1100, 0)


def test_credit_card_purchase_of_another_day_also_counts(user, bank, card):
    add_row(user, card, "2026-06-04", -550, "ﾛｰｿﾝ")

    add_row(user, bank, "2026-06-05", -550, "デビット１ 123456 ﾛｰｿﾝ")

    assert get_totals(user) == (1100, 0)


@pytest.mark.parametrize(("amount_jpy", "expected_totals"), [(-900, (900, 0)), (900, (-900, 0))])
def test_deleting_the_debit_card_counts_the_bank_row_again(
    user, bank, debit_card, amount_jpy, expected_totals
):
    add_row(user, debit_card, "2026-06-05", amount_jpy, "ﾔﾏﾀﾞｼﾖｳｶｲ")
    add_row(user, bank, "2026-06-05", amount_jpy, "デビット 123456")

    user.delete(f"/accounts/{debit_card}").raise_for_status()

    assert get_totals(user) == expected_totals


def test_debit_purchases_do_not_cover_a_credit_card_settlement(user, bank):
    card_id = create_account(user, "楽天銀行デビット", "card")
    add_row(user, card_id, "2026-04-12", -5000, "ﾕﾆｸﾛ")

    add_row(user, bank, "2026-05-27", -5000, "ラクテンカ－ド")

    assert get_totals(user) == (10000, 0)
