"""Today is June 15. 楽天カード is next due on June 27, and JCBカード on July 10."""

import pytest

from tests.helpers.ledger import add_row, create_account
from tsuzuri.bills.jobs import apply_bills_due_today


def enter_balance(user, account_id, balance_jpy):
    body = {"balanceJpy": balance_jpy, "date": "2026-06-15"}
    user.put(f"/accounts/{account_id}/balance", json=body).raise_for_status()


def add_purchases(user, card):
    add_row(user, card, "2026-05-12", -8000, "ﾕﾆｸﾛ")
    add_row(user, card, "2026-06-03", -500, "ﾛｰｿﾝ")
    add_row(user, card, "2026-06-20", -1200, "ｽｼﾛｰ")


@pytest.mark.parametrize(
    ("entered_jpy", "expected_jpy"), [(0, -1200), (-500, -1700), (-3000, -1700), (-8500, -1700)]
)
def test_assumed_payment_pays_only_what_an_opening_balance_owes(
    user, time_machine, entered_jpy, expected_jpy
):
    body = {"name": "楽天カード", "type": "card", "balanceJpy": entered_jpy}
    card = user.post("/accounts", json=body).raise_for_status().json()["id"]
    add_purchases(user, card)
    time_machine.move_to("2026-06-27T03:00:00+00:00")

    apply_bills_due_today(user.context)

    assert user.get_balance(card) == expected_jpy


def test_bill_that_an_entered_balance_excludes_is_not_paid_again(user, card, time_machine):
    add_row(user, card, "2026-05-12", -8000, "ﾕﾆｸﾛ")
    add_row(user, card, "2026-06-03", -500, "ﾛｰｿﾝ")
    enter_balance(user, card, -500)
    time_machine.move_to("2026-06-27T03:00:00+00:00")

    apply_bills_due_today(user.context)

    assert user.get_balance(card) == -500


def test_period_that_spans_an_entered_balance_ends_at_zero(user, time_machine):
    card = create_account(user, "JCBカード", "card")
    add_row(user, card, "2026-06-03", -500, "ﾛｰｿﾝ")
    enter_balance(user, card, 0)
    add_row(user, card, "2026-06-15", -1200, "ｽｼﾛｰ")
    time_machine.move_to("2026-07-10T03:00:00+00:00")

    apply_bills_due_today(user.context)

    assert user.get_balance(card) == 0


def test_settlement_pays_off_an_entered_debt(user, bank, card):
    enter_balance(user, card, -50000)

    add_row(user, bank, "2026-06-29", -42000, "ラクテンカード")

    assert user.get_balance(card) == -8000
