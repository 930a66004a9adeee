import pytest

from tests.helpers.ledger import (
    add_row,
    create_account,
    edit_row,
    get_row,
    get_spending_by_category,
    get_totals,
)
from tsuzuri.transactions.models import TransactionKind

RAKUTEN_CARD = "ラクテンカ－ト゛サ－ヒ゛ス"


def test_settlement_of_recorded_purchases_is_not_spending(user, bank, card):
    add_row(user, card, "2025-05-12", -5000, "ﾕﾆｸﾛ")

    add_row(user, bank, "2025-06-27", -5000, RAKUTEN_CARD)

    assert get_totals(user) == (5000, 0)


def test_settlement_pays_off_the_card_balance(user, bank, card):
    add_row(user, card, "2025-05-12", -5000, "ﾕﾆｸﾛ")

    add_row(user, bank, "2025-06-27", -5000, RAKUTEN_CARD)

    assert (user.get_balance(bank), user.get_balance(card)) == (-5000, 0)


def test_settlement_of_a_card_outside_the_ledger_is_spending(user, bank):
    add_row(user, bank, "2025-06-27", -5000, RAKUTEN_CARD)

    assert get_spending_by_category(user) == {"card_payment": 5000}


def test_settlement_becomes_a_transfer_when_the_purchases_arrive(user, bank, card):
    add_row(user, bank, "2025-06-27", -5000, RAKUTEN_CARD)

    add_row(user, card, "2025-05-12", -5000, "ﾕﾆｸﾛ")

    assert get_spending_by_category(user) == {"clothing_beauty.clothes": 5000}


def test_renaming_a_card_to_its_issuer_makes_an_old_settlement_a_transfer(user, bank):
    card = create_account(user, "三井住友カード", "card")
    add_row(user, card, "2025-05-12", -5000, "ﾕﾆｸﾛ")
    add_row(user, bank, "2025-06-27", -5000, RAKUTEN_CARD)
    assert get_totals(user) == (10000, 0)

    user.patch(f"/accounts/{card}", json={"name": "楽天カード"}).raise_for_status()

    assert get_totals(user) == (5000, 0)


def test_purchases_of_a_later_period_do_not_cover_a_settlement(user, bank, card):
    add_row(user, card, "2025-06-02", -42000, "ﾕﾆｸﾛ")

    add_row(user, bank, "2025-06-27", -30000, RAKUTEN_CARD)

    assert get_totals(user) == (72000, 0)


def test_settlement_of_another_issuer_stays_spending_despite_an_equal_amount(user, bank, card):
    add_row(user, card, "2025-05-12", -5000, "ﾕﾆｸﾛ")

    add_row(user, bank, "2025-06-10", -5000, "シ゛エ－シ－ヒ゛－")

    assert get_totals(user) == (10000, 0)


@pytest.mark.parametrize(
    ("card_name", "payee"),
    [
        ("三井住友カード", "ﾐﾂｲｽﾐﾄﾓｶ-ﾄﾞ (ｶ"),
        ("ビューカード", "口座振替 カ)ビユ-カ-ド"),
        ("JCBカード", "自払 ｼﾞｪｰｼｰﾋﾞｰ"),
        ("そらいろカード", "ｿﾗｲﾛｶｰﾄﾞ"),
        ("そらいろカード", "そらいろカード 引き落とし"),
    ],
)
def test_settlement_finds_its_card_by_name(user, bank, card_name, payee):
    card_id = create_account(user, card_name, "card")
    add_row(user, card_id, "2025-05-01", -4800, "ﾕﾆｸﾛ")

    settlement_id = add_row(user, bank, "2025-06-10", -5000, payee)

    assert get_row(user, settlement_id)["transferAccountId"] == card_id


def test_settlement_finds_a_nicknamed_card_by_its_bill(user, bank):
    card_id = create_account(user, "メイン", "card")
    add_row(user, card_id, "2025-04-20", -3210, "ﾕﾆｸﾛ")
    add_row(user, card_id, "2025-05-14", -1000, "ﾛｰｿﾝ")
    add_row(user, card_id, "2025-05-20", -700, "ﾛｰｿﾝ")

    add_row(user, bank, "2025-06-10", -4210, "ﾐﾂｲｽﾐﾄﾓｶ-ﾄﾞ (ｶ")

    assert get_totals(user) == (4910, 0)


def test_payment_shown_on_both_statements_moves_the_card_balance_once(user, bank, card):
    add_row(user, card, "2025-05-12", -5000, "ﾕﾆｸﾛ")
    add_row(user, bank, "2025-06-27", -5000, RAKUTEN_CARD)

    add_row(user, card, "2025-06-27", 5000, "前回分口座振替金額")

    assert (user.get_balance(card), get_totals(user)) == (0, (5000, 0))


def test_payment_shown_only_on_the_card_is_neither_income_nor_a_refund(user, card):
    add_row(user, card, "2025-06-27", 5000, "前回分口座振替金額")

    assert get_totals(user) == (0, 0)


def test_bill_of_a_carrier_in_the_ledger_counts_once(user, card):
    carrier = create_account(user, "NTTドコモ", "card")
    add_row(user, carrier, "2025-05-31", -7315, "基本使用料")

    add_row(user, card, "2025-06-30", -7315, "ドコモご利用料金　６月分")

    assert get_totals(user) == (7315, 0)


def test_deleting_the_card_turns_its_settlement_back_into_spending(user, bank, card):
    add_row(user, card, "2025-05-12", -5000, "ﾕﾆｸﾛ")
    add_row(user, bank, "2025-06-27", -5000, RAKUTEN_CARD)

    user.delete(f"/accounts/{card}").raise_for_status()

    assert get_spending_by_category(user) == {"card_payment": 5000}


def test_deleting_the_purchase_turns_its_settlement_back_into_spending(user, bank, card):
    entry = user.add_entry(accountId=card, date="2025-05-12", amountJpy=-5000)
    add_row(user, bank, "2025-06-27", -5000, RAKUTEN_CARD)

    user.delete(f"/transactions/{entry['id']}").raise_for_status()

    assert get_spending_by_category(user) == {"card_payment": 5000}


def test_unmarked_settlement_stays_spending_after_more_purchases_arrive(user, bank, card):
    add_row(user, card, "2025-05-12", -5000, "ﾕﾆｸﾛ")
    edit_row(user, add_row(user, bank, "2025-06-27", -5000, RAKUTEN_CARD), kind="expense")

    add_row(user, card, "2025-05-13", -100, "ﾛｰｿﾝ")

    assert get_totals(user) == (10100, 0)


def test_settlement_that_changes_kind_reaches_a_synced_device(user, bank, card):
    settlement_id = add_row(user, bank, "2025-06-27", -5000, RAKUTEN_CARD)
    cursor = user.sync()["cursor"]

    add_row(user, card, "2025-05-12", -5000, "ﾕﾆｸﾛ")

    kinds = {row["id"]: row["kind"] for row in user.sync(cursor)["transactions"]}
    assert kinds[settlement_id] == "transfer"


@pytest.mark.parametrize("recorded_bill_jpy", [50000, 50120])
def test_bill_of_a_second_card_from_the_same_issuer_is_spending(
    user, bank, card, recorded_bill_jpy
):
    add_row(user, card, "2025-05-12", -50000, "ﾕﾆｸﾛ")
    settlement_id = add_row(user, bank, "2025-06-27", -31000, RAKUTEN_CARD)

    add_row(user, bank, "2025-06-27", -recorded_bill_jpy, RAKUTEN_CARD)

    assert get_row(user, settlement_id)["kind"] == "expense"


def test_bill_paid_in_two_parts_counts_once(user, bank, card):
    add_row(user, card, "2025-05-12", -50000, "ﾕﾆｸﾛ")

    add_row(user, bank, "2025-06-20", -30000, RAKUTEN_CARD)
    add_row(user, bank, "2025-06-27", -20000, RAKUTEN_CARD)

    assert get_totals(user) == (50000, 0)


def test_declared_payment_of_an_earlier_bill_does_not_reduce_the_next_bill(user, bank, card):
    add_row(user, card, "2025-06-27", 50000, "", kind=TransactionKind.TRANSFER)
    add_row(user, card, "2025-06-12", -52000, "ﾕﾆｸﾛ")

    add_row(user, bank, "2025-07-28", -52300, RAKUTEN_CARD)

    assert get_spending_by_category(user)["card_payment"] == 300


def test_two_cards_of_one_issuer_each_take_the_nearest_settlement(user, bank, card):
    second_card = create_account(user, "楽天カード 2枚目", "card")
    add_row(user, card, "2025-05-12", -50000, "ﾕﾆｸﾛ")
    add_row(user, second_card, "2025-05-12", -8000, "ｽｼﾛｰ")

    row_ids = [add_row(user, bank, "2025-06-27", -bill, RAKUTEN_CARD) for bill in (8100, 50100)]

    assert [get_row(user, row_id)["transferAccountId"] for row_id in row_ids] == [second_card, card]


def test_payment_on_both_statements_identifies_a_nicknamed_card(user, bank):
    card_id = create_account(user, "メイン", "card")
    add_row(user, card_id, "2025-05-12", -4000, "ﾕﾆｸﾛ")
    add_row(user, card_id, "2025-06-27", 5000, "前回分口座振替金額")

    add_row(user, bank, "2025-06-27", -5000, RAKUTEN_CARD)

    assert (get_totals(user), user.get_balance(card_id)) == ((5000, 0), 0)
