from datetime import UTC, date, datetime

import pytest
import time_machine

from tests.helpers.connections import link_institution, list_linked_accounts
from tsuzuri.accounts.models import Account
from tsuzuri.accounts.service import record_dated_balance
from tsuzuri.sync.revisions import begin_revision
from tsuzuri.transactions.recalculation import recalculate_ledger


@pytest.fixture(autouse=True)
def clock():
    with time_machine.travel(datetime(2027, 3, 10, 3, tzinfo=UTC)) as traveller:
        yield traveller


def set_balance(user, balance_jpy, *, account_id=None, **overrides):
    body = {"balanceJpy": balance_jpy, "date": "2027-03-10", **overrides}
    return user.put(f"/accounts/{account_id or user.wallet_id}/balance", json=body)


def record_statement_balance(user, *, balance_jpy, balance_date):
    with user.context.session_factory.begin() as session:
        locked_user = begin_revision(session, user_id=user.id)
        wallet = session.get_one(Account, user.wallet_id)
        record_dated_balance(wallet, balance_jpy=balance_jpy, balance_date=balance_date)
        recalculate_ledger(session, locked_user, start_date=balance_date, end_date=balance_date)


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


def test_backdated_entry_does_not_move_the_balance(user, clock):
    clock.move_to(datetime(2027, 3, 13, 3, tzinfo=UTC))
    set_balance(user, 10_000, date="2027-03-13")

    user.add_entry(amountJpy=-580, date="2027-03-12")

    assert user.get_balance(user.wallet_id) == 10_000


def test_earlier_rows_are_not_counted_twice(user, clock):
    user.add_entry(amountJpy=-580)
    clock.move_to(datetime(2027, 3, 13, 3, tzinfo=UTC))

    set_balance(user, 10_000, date="2027-03-13")

    assert user.get_balance(user.wallet_id) == 10_000


def test_older_statement_does_not_overwrite_the_balance(user):
    set_balance(user, 10_000)

    record_statement_balance(user, balance_jpy=7_000, balance_date=date(2027, 3, 9))

    assert user.get_balance(user.wallet_id) == 10_000


def test_statement_of_the_same_day_overwrites_the_balance(user):
    set_balance(user, 10_000)

    record_statement_balance(user, balance_jpy=7_000, balance_date=date(2027, 3, 10))

    assert user.get_balance(user.wallet_id) == 7_000


def test_date_other_than_today_is_refused(user):
    assert set_balance(user, 10_000, date="2027-03-01").status_code == 422


def test_balance_of_a_linked_account_cannot_be_set(user):
    link_institution(user)
    [account] = list_linked_accounts(user)

    assert set_balance(user, 1, account_id=account["id"]).json()["code"] == "account_linked"
