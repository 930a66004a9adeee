import pytest

from tests.helpers.ledger import (
    add_row,
    create_account,
    get_row,
    get_spending_by_category,
    get_totals,
)
from tsuzuri.clock import get_today


@pytest.mark.parametrize("order", [1, -1])
def test_top_up_on_both_statements_is_one_transfer(user, card, suica, order):
    rows = [
        (card, "2025-06-02", -3000, "モバイルＳｕｉｃａ（ＡｐｐｌｅＶ）●"),
        (suica, "2025-06-01", 3000, "ｶｰﾄﾞ モバイル"),
    ]

    for row in rows[::order]:
        add_row(user, *row)

    assert (get_totals(user), user.get_balance(suica)) == ((0, 0), 3000)


def test_top_up_of_emoney_outside_the_ledger_is_spending(user, card):
    add_row(user, card, "2025-06-02", -3000, "板橋駅　オートチャージ")

    assert get_spending_by_category(user) == {"transport.train": 3000}


def test_top_up_long_before_the_emoney_history_is_spending(user, card, suica):
    add_row(user, suica, "2025-09-01", -200, "物販")

    add_row(user, card, "2025-06-02", -3000, "モバイルＳｕｉｃａ")

    assert get_totals(user) == (3200, 0)


def test_top_up_loads_a_manual_emoney_account(user, card, suica):
    add_row(user, card, get_today(), -3000, "モバイルＳｕｉｃａ")

    assert (get_totals(user), user.get_balance(suica)) == ((0, 0), 3000)


def test_top_up_from_an_unknown_source_is_not_income(user, suica):
    add_row(user, suica, "2025-06-01", 3000, "ｵｰﾄ 都六本木")

    assert get_totals(user) == (0, 0)


def test_top_up_of_one_service_is_not_paired_with_another(user, bank, suica):
    add_row(user, suica, "2025-06-02", 3000, "Suica チャージ")

    top_up_id = add_row(user, bank, "2025-06-02", -3000, "ＲＴＫ　ペイペイ")

    assert get_row(user, top_up_id)["transferPeerId"] is None


@pytest.mark.parametrize("order", [1, -1])
def test_card_funded_paypay_payment_counts_once(user, card, paypay, order):
    rows = [
        (paypay, "2025-06-02", -1200, "ダイソー 渋谷マークシティ店"),
        (card, "2025-06-03", -1200, "ペイペイ＊ダイソー"),
    ]

    for row in rows[::order]:
        add_row(user, *row)

    assert get_spending_by_category(user) == {"daily_goods": 1200}


def test_card_funded_paypay_payment_is_owed_to_the_card(user, card, paypay):
    add_row(user, paypay, "2026-06-02", -1200, "定食の山田屋")

    add_row(user, card, "2026-06-02", -1200, "ﾍﾟｲﾍﾟｲ ﾃｲｼﾖｸﾉﾔﾏﾀﾞﾔ")

    assert (user.get_balance(paypay), user.get_balance(card)) == (0, -1200)


def test_paypay_card_row_without_a_prefix_counts_once(user, paypay):
    paypay_card = create_account(user, "PayPayカード", "card")
    add_row(user, paypay, "2025-06-02", -680, "セブン-イレブン - 板橋本町")

    add_row(user, paypay_card, "2025-06-02", -680, "ｾﾌﾞﾝｲﾚﾌﾞﾝ")

    assert get_totals(user) == (680, 0)


def test_paypay_payment_only_on_the_card_is_spending(user, card, paypay):
    add_row(user, card, "2025-06-03", -1200, "ペイペイ＊ダイソー")

    assert get_totals(user) == (1200, 0)


def test_equal_payments_at_two_shops_both_count(user, card, paypay):
    add_row(user, paypay, "2025-06-02", -550, "ローソン")

    add_row(user, card, "2025-06-02", -550, "ペイペイ＊ダイソー")

    assert get_totals(user) == (1100, 0)


def test_ordinary_card_purchase_is_not_taken_for_a_paypay_payment(user, card, paypay):
    add_row(user, paypay, "2025-06-02", -550, "ローソン")

    add_row(user, card, "2025-06-02", -550, "ﾛｰｿﾝ")

    assert get_totals(user) == (1100, 0)


def test_top_up_takes_nothing_from_a_second_account_of_the_service(user, suica):
    second_suica = create_account(user, "Suica 家族", "emoney")

    add_row(user, suica, get_today(), 3000, "Suica チャージ カード")

    assert user.get_balance(second_suica) == 0


def test_top_up_in_cash_leaves_the_wallet(user, suica):
    add_row(user, suica, get_today(), 3000, "Suica チャージ 現金")

    assert (user.get_balance(user.wallet_id), get_totals(user)) == (-3000, (0, 0))
