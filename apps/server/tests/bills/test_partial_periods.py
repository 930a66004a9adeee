import itertools

import pytest

from tests.helpers.ledger import (
    add_row,
    create_account,
    edit_row,
    get_error,
    get_spending_by_category,
    get_totals,
)
from tests.helpers.statements import build_card_file, import_file, undo_import
from tsuzuri.transactions.models import TransactionKind

RAKUTEN_CARD = "ラクテンカ－ト゛サ－ヒ゛ス"


def list_derived_rows(user):
    return [row for row in user.list_transactions() if row["source"] == "derived"]


@pytest.fixture
def remainder(user, bank, card):
    """The ¥30,000 of a ¥50,000 bill that no purchase explains."""
    add_row(user, card, "2026-04-12", -20000, "ﾕﾆｸﾛ")
    add_row(user, bank, "2026-05-27", -50000, RAKUTEN_CARD)
    [row] = list_derived_rows(user)
    return row


@pytest.mark.parametrize("purchase_jpy", [500, 39000, 41000, 79880])
def test_partly_imported_bill_counts_exactly_once(user, bank, card, purchase_jpy):
    add_row(user, card, "2026-04-30", -purchase_jpy, "ﾛｰｿﾝ")

    add_row(user, bank, "2026-05-27", -80000, RAKUTEN_CARD)

    assert (get_totals(user), user.get_balance(card)) == ((80000, 0), 0)


def test_remainder_is_a_card_payment_on_the_day_of_the_settlement(card, remainder):
    fields = ("accountId", "date", "amountJpy", "kind", "categoryId")

    assert [remainder[field] for field in fields] == [
        card,
        "2026-05-27",
        -30000,
        "expense",
        "card_payment",
    ]


def test_remainder_shrinks_with_each_purchase(user, card, remainder):
    add_row(user, card, "2026-04-20", -12000, "ｽｼﾛｰ")

    assert [(row["id"], row["amountJpy"]) for row in list_derived_rows(user)] == [
        (remainder["id"], -18000)
    ]


def test_synced_device_deletes_the_remainder_of_a_complete_period(user, card, remainder):
    cursor = user.sync()["cursor"]

    add_row(user, card, "2026-04-20", -30000, "ｽｼﾛｰ")

    assert user.sync(cursor)["deletedTransactionIds"] == [remainder["id"]]


def test_undoing_an_import_restores_the_remainder(user, card, remainder):
    content = build_card_file("2026/04/20,ｽｼﾛｰ,本人,1回払い,30000,0,30000,30000")

    undo_import(user, import_file(user, content, accountId=card))

    assert get_spending_by_category(user)["card_payment"] == 30000


def test_moving_an_entry_off_the_card_restores_the_remainder(user, card, remainder):
    entry = user.add_entry(accountId=card, date="2026-04-20", amountJpy=-30000)

    edit_row(user, entry["id"], accountId=user.wallet_id)

    assert get_spending_by_category(user)["card_payment"] == 30000


def test_deleting_the_bank_deletes_the_remainder(user, bank, remainder):
    user.delete(f"/accounts/{bank}").raise_for_status()

    assert get_totals(user) == (20000, 0)


def test_remainder_keeps_the_category_that_the_user_gave_it(user, card, remainder):
    edit_row(user, remainder["id"], categoryId="social")

    add_row(user, card, "2026-04-20", -12000, "ｽｼﾛｰ")

    assert get_spending_by_category(user)["social"] == 18000


def test_remainder_cannot_be_deleted(user, remainder):
    response = user.delete(f"/transactions/{remainder['id']}")

    assert get_error(response) == (422, "transaction_not_manual")


def test_remainder_is_not_suggested_for_merging(user, remainder):
    user.add_entry(date="2026-05-27", amountJpy=-30000)

    assert list_derived_rows(user)[0]["mergeCandidateId"] is None


def test_declared_transfer_has_no_remainder(user, bank, card):
    add_row(user, card, "2026-04-12", -20000, "ﾕﾆｸﾛ")

    add_row(user, bank, "2026-05-27", -50000, RAKUTEN_CARD, kind=TransactionKind.TRANSFER)

    assert (get_totals(user), user.get_balance(card)) == ((20000, 0), 0)


def test_remainder_of_a_phone_bill_is_a_phone_bill(user, card):
    carrier = create_account(user, "NTTドコモ", "card")
    add_row(user, carrier, "2026-04-30", -5000, "基本使用料", category_id="communication")

    add_row(user, card, "2026-05-31", -7315, "ドコモご利用料金　５月分")

    assert get_spending_by_category(user) == {"communication": 5000, "communication.mobile": 2315}


@pytest.mark.parametrize("order", list(itertools.permutations(range(3))))
def test_purchase_posted_on_the_next_bill_counts_once(user, bank, card, order):
    statements = [
        [(card, "2026-03-10", -40000, "ﾕﾆｸﾛ"), (bank, "2026-04-27", -40000, RAKUTEN_CARD)],
        [(card, "2026-03-08", -2400, "ETC"), (card, "2026-04-10", -30000, "ﾕﾆｸﾛ")],
        [(bank, "2026-05-27", -32400, RAKUTEN_CARD)],
    ]

    for index in order:
        for row in statements[index]:
            add_row(user, *row)

    assert (get_totals(user), user.get_balance(card)) == ((72400, 0), 0)


def test_late_posting_from_before_the_first_settlement_counts_once(user, bank, card):
    add_row(user, card, "2026-03-05", -40000, "ﾕﾆｸﾛ")
    add_row(user, card, "2026-03-29", -2400, "ﾛｰｿﾝ")
    add_row(user, card, "2026-04-10", -30000, "ﾕﾆｸﾛ")

    add_row(user, bank, "2026-05-27", -32400, RAKUTEN_CARD)

    assert (get_totals(user), user.get_balance(card)) == ((72400, 0), 0)


def test_purchases_of_an_earlier_bill_do_not_cover_a_settlement(user, bank, card):
    add_row(user, card, "2026-03-05", -40000, "ﾕﾆｸﾛ")
    add_row(user, card, "2026-04-10", -10000, "ﾕﾆｸﾛ")

    add_row(user, bank, "2026-05-27", -35000, RAKUTEN_CARD)

    assert get_spending_by_category(user)["card_payment"] == 25000


@pytest.mark.parametrize("purchase_date", ["2026-06-05", "2026-06-15"])
def test_early_payment_of_one_purchase_counts_once(user, bank, card, purchase_date):
    add_row(user, card, "2026-06-02", -1590, "ﾛｰｿﾝ")
    add_row(user, card, purchase_date, -5000, "ﾕﾆｸﾛ")

    add_row(user, bank, "2026-06-15", -5000, RAKUTEN_CARD)

    assert (get_totals(user), user.get_balance(card)) == ((6590, 0), -1590)


def test_refund_in_a_partly_imported_period_counts_once(user, bank, card):
    add_row(user, card, "2026-04-12", 3000, "ﾕﾆｸﾛ")

    add_row(user, bank, "2026-05-27", -10000, RAKUTEN_CARD)

    assert (get_totals(user), user.get_balance(card)) == ((10000, 0), 0)
