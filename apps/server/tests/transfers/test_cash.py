from datetime import timedelta

from tests.helpers.ledger import add_row, get_spending_by_category, get_totals
from tsuzuri.clock import get_today


def test_only_the_cash_logged_after_a_withdrawal_is_spending(user, bank):
    add_row(user, bank, get_today(), -10000, "ＡＴＭ　セブン銀行")

    user.add_entry(amountJpy=-580)

    assert (get_totals(user), user.get_balance(user.wallet_id)) == ((580, 0), 9420)


def test_withdrawal_before_the_wallet_started_is_spending(user, bank):
    add_row(user, bank, "2025-06-02", -10000, "カ－ド")

    assert get_spending_by_category(user) == {"cash_withdrawal": 10000}


def test_withdrawal_before_the_wallet_started_puts_no_cash_in_it(user, bank):
    add_row(user, bank, "2025-06-02", -10000, "ＡＴＭ　イーネット")

    assert user.get_balance(user.wallet_id) == 0


def test_deposit_before_the_wallet_started_is_neither_income_nor_spending(user, bank):
    add_row(user, bank, "2025-06-02", 200000, "ＡＴＭ　セブン銀行")

    assert (get_totals(user), user.get_balance(user.wallet_id)) == ((0, 0), 0)


def test_deposit_at_an_atm_takes_cash_from_the_wallet(user, bank):
    add_row(user, bank, get_today(), 3000, "ＡＴＭ　ゆうちょ銀行")

    assert (get_totals(user), user.get_balance(user.wallet_id)) == ((0, 0), -3000)


def test_atm_fee_is_spending(user, bank):
    add_row(user, bank, get_today(), -220, "ＡＴＭ利用手数料")

    assert get_spending_by_category(user) == {"fees": 220}


def test_counting_the_wallet_later_keeps_earlier_withdrawals_transfers(user, bank):
    add_row(user, bank, get_today(), -10000, "ＡＴＭ　セブン銀行")
    body = {"balanceJpy": 4000, "date": (get_today() + timedelta(days=1)).isoformat()}

    user.put(f"/accounts/{user.wallet_id}/balance", json=body).raise_for_status()

    assert get_totals(user) == (0, 0)


def test_cash_advance_on_a_card_goes_to_the_wallet(user, card):
    add_row(user, card, get_today(), -10000, "キャッシング")

    assert (user.get_balance(user.wallet_id), get_totals(user)) == (10000, (0, 0))
