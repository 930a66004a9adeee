import pytest

from tests.helpers.ledger import add_row, get_spending_by_category, get_totals

RAKUTEN_CARD = "ラクテンカ－ト゛サ－ヒ゛ス"


def test_later_settlements_of_an_instalment_purchase_are_transfers(user, bank, card):
    add_row(user, bank, "2025-10-27", -10000, RAKUTEN_CARD)

    add_row(user, card, "2025-05-12", -120000, "ﾖﾄﾞﾊﾞｼｶﾒﾗ", is_instalment=True)

    assert get_totals(user) == (120000, 0)


def test_instalment_purchase_covers_no_more_than_its_amount(user, bank, card):
    add_row(user, card, "2025-03-12", -120000, "ﾖﾄﾞﾊﾞｼｶﾒﾗ", is_instalment=True)
    add_row(user, card, "2025-03-13", -70000, "ﾕﾆｸﾛ")

    for month in (4, 5, 6, 7):
        add_row(user, bank, f"2025-{month:02}-27", -80000, RAKUTEN_CARD)

    assert get_spending_by_category(user)["card_payment"] == 130000


def test_every_settlement_of_an_instalment_plan_is_a_transfer(user, bank, card):
    add_row(user, card, "2025-03-12", -60000, "ﾖﾄﾞﾊﾞｼｶﾒﾗ", is_instalment=True)

    for month in range(4, 10):
        add_row(user, bank, f"2025-{month:02}-27", -10000, RAKUTEN_CARD)

    assert (get_totals(user), user.get_balance(card)) == ((60000, 0), 0)


def test_instalments_that_the_statement_does_not_mark_count_once(user, bank, card):
    add_row(user, card, "2025-03-12", -60000, "ﾖﾄﾞﾊﾞｼｶﾒﾗ")

    for month in (4, 5, 6):
        add_row(user, bank, f"2025-{month:02}-27", -20000, RAKUTEN_CARD)

    assert (get_totals(user), user.get_balance(card)) == ((60000, 0), 0)


def test_instalments_without_a_settlement_are_repaid_month_by_month(user, card):
    add_row(user, card, "2026-02-12", -60000, "ﾖﾄﾞﾊﾞｼｶﾒﾗ", is_instalment=True)

    assert user.get_balance(card) == -30000


@pytest.mark.parametrize("bonus_amounts", [[90000], [9000], [60000, 30000]])
def test_bonus_purchase_counts_once_without_the_settlements_before_its_own(
    user, bank, card, bonus_amounts
):
    for amount_jpy in bonus_amounts:
        add_row(user, card, "2025-08-09", -amount_jpy, "ﾖﾄﾞﾊﾞｼｶﾒﾗ", is_instalment=True)
    add_row(user, card, "2025-12-20", -500, "ﾛｰｿﾝ")
    bill_jpy = sum(bonus_amounts) + 500

    add_row(user, bank, "2026-01-27", -bill_jpy, "ラクテンカード")

    assert (get_totals(user), user.get_balance(card)) == ((bill_jpy, 0), 0)
