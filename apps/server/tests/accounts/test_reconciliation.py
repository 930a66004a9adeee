from datetime import date

import pytest

from tests.helpers.connections import link_institution, list_linked_accounts
from tests.helpers.ledger import add_row, create_account, edit_row
from tsuzuri.accounts.models import Account
from tsuzuri.accounts.service import record_dated_balance
from tsuzuri.sync.revisions import begin_revision
from tsuzuri.transactions.recalculation import recalculate_ledger


def set_balance(user, balance_jpy, *, account_id=None, **overrides):
    body = {"balanceJpy": balance_jpy, "date": "2026-06-15", **overrides}
    return user.put(f"/accounts/{account_id or user.wallet_id}/balance", json=body)


def record_statement_balance(user, *, balance_jpy, balance_date):
    with user.context.session_factory.begin() as session:
        locked_user = begin_revision(session, user_id=user.id)
        wallet = session.get_one(Account, user.wallet_id)
        record_dated_balance(wallet, balance_jpy=balance_jpy, balance_date=balance_date)
        recalculate_ledger(session, locked_user, start_date=balance_date, end_date=balance_date)


def merge_entry(user, entry, *, row_id):
    body = {"transactionId": row_id, "entryId": entry["id"]}
    user.post("/merges/accept", json=body).raise_for_status()


def list_kinds_and_amounts(user):
    return sorted((row["kind"], row["amountJpy"]) for row in user.list_transactions())


def test_difference_is_recorded_as_an_adjustment(user):
    user.add_entry(amountJpy=-580)

    set_balance(user, 10_000)

    assert list_kinds_and_amounts(user) == [("adjustment", 10_580), ("expense", -580)]
    assert user.get_balance(user.wallet_id) == 10_000


def test_repeated_request_adds_no_second_row(user):
    set_balance(user, 10_000)

    set_balance(user, 10_000)

    assert list_kinds_and_amounts(user) == [("adjustment", 10_000)]


def test_wallet_shortfall_can_be_recorded_as_spending(user):
    set_balance(user, 10_000)

    set_balance(user, 8_500, isShortfallSpending=True)

    [row] = [row for row in user.list_transactions() if row["kind"] == "expense"]
    assert (row["categoryId"], row["amountJpy"]) == ("other_expense.unaccounted", -1_500)


def test_surplus_is_never_recorded_as_spending(user):
    set_balance(user, 2_000, isShortfallSpending=True)

    assert list_kinds_and_amounts(user) == [("adjustment", 2_000)]


def test_entry_later_that_day_moves_the_balance(user):
    set_balance(user, 10_000)

    user.add_entry(amountJpy=-580)

    assert user.get_balance(user.wallet_id) == 9_420


def test_deleting_an_entry_from_after_the_count_restores_the_balance(user):
    set_balance(user, 10_000)
    entry = user.add_entry(amountJpy=-580)

    user.delete(f"/transactions/{entry['id']}").raise_for_status()

    assert user.get_balance(user.wallet_id) == 10_000


def test_deleting_an_entry_from_before_the_count_keeps_the_balance(user):
    entry = user.add_entry(amountJpy=-580)
    set_balance(user, 10_000)

    user.delete(f"/transactions/{entry['id']}").raise_for_status()

    assert user.get_balance(user.wallet_id) == 10_000


@pytest.mark.parametrize("changes", [{"amountJpy": -900}, {"date": "2026-06-14"}])
def test_editing_an_entry_from_before_the_count_keeps_the_balance(user, changes):
    entry = user.add_entry(amountJpy=-580)
    set_balance(user, 10_000)

    edit_row(user, entry["id"], **changes)

    assert user.get_balance(user.wallet_id) == 10_000


def test_merging_an_entry_from_before_the_count_keeps_the_balance(user):
    card = create_account(user, "楽天カード", "card")
    entry = user.add_entry(amountJpy=-580)
    set_balance(user, 10_000)
    row_id = add_row(user, card, "2026-06-15", -580, "ﾛｰｿﾝ")

    merge_entry(user, entry, row_id=row_id)

    assert user.get_balance(user.wallet_id) == 10_000


def test_merging_a_withdrawal_from_before_the_count_keeps_the_balance(user):
    bank = create_account(user, "みずほ銀行", "deposit")
    entry = user.add_entry(
        accountId=bank, transferAccountId=user.wallet_id, kind="transfer", amountJpy=-10_000
    )
    set_balance(user, 12_000)
    row_id = add_row(user, bank, "2026-06-15", -10_000, "ＡＴＭ　セブン銀行")

    merge_entry(user, entry, row_id=row_id)

    assert user.get_balance(user.wallet_id) == 12_000


def test_deleting_the_difference_row_restores_the_previous_balance(user):
    user.add_entry(amountJpy=-580)
    set_balance(user, 10_000)
    [row] = [row for row in user.list_transactions() if row["kind"] == "adjustment"]

    user.delete(f"/transactions/{row['id']}").raise_for_status()

    assert user.get_balance(user.wallet_id) == -580


def test_count_sets_the_balance_despite_a_future_entry(user):
    user.add_entry(amountJpy=-580, date="2026-06-20")

    set_balance(user, 10_000)

    assert user.get_balance(user.wallet_id) == 10_000


def test_backdated_entry_does_not_move_the_balance(user, time_machine):
    time_machine.move_to("2026-06-18T03:00:00+00:00")
    set_balance(user, 10_000, date="2026-06-18")

    user.add_entry(amountJpy=-580, date="2026-06-17")

    assert user.get_balance(user.wallet_id) == 10_000


def test_earlier_rows_are_not_counted_twice(user, time_machine):
    user.add_entry(amountJpy=-580)
    time_machine.move_to("2026-06-18T03:00:00+00:00")

    set_balance(user, 10_000, date="2026-06-18")

    assert user.get_balance(user.wallet_id) == 10_000


def test_older_statement_does_not_overwrite_the_balance(user):
    set_balance(user, 10_000)

    record_statement_balance(user, balance_jpy=7_000, balance_date=date(2026, 6, 14))

    assert user.get_balance(user.wallet_id) == 10_000


def test_statement_of_the_same_day_overwrites_the_balance(user):
    set_balance(user, 10_000)

    record_statement_balance(user, balance_jpy=7_000, balance_date=date(2026, 6, 15))

    assert user.get_balance(user.wallet_id) == 7_000


def test_date_other_than_today_is_refused(user):
    assert set_balance(user, 10_000, date="2026-06-01").status_code == 422


def test_balance_of_a_linked_account_cannot_be_set(user):
    link_institution(user)
    [account] = list_linked_accounts(user)

    assert set_balance(user, 1, account_id=account["id"]).json()["code"] == "account_linked"
