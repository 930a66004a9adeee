import uuid

import pytest

from tests.helpers.ledger import add_row, create_account, edit_row, get_error, get_row, get_totals
from tsuzuri.clock import get_today


@pytest.fixture
def bank(user):
    return create_account(user, "みずほ銀行", "deposit")


def patch_row(user, transaction_id, **body):
    return user.patch(f"/transactions/{transaction_id}", json=body)


def test_edit_reaches_another_phone(user):
    entry = user.add_entry()
    cursor = user.sync()["cursor"]

    edit_row(user, entry["id"], amountJpy=-700)

    assert [row["amountJpy"] for row in user.sync(cursor)["transactions"]] == [-700]


def test_edits_to_different_fields_from_two_phones_both_survive(user):
    entry = user.add_entry()

    edit_row(user, entry["id"], memo="昼食")
    edit_row(user, entry["id"], categoryId="social")

    row = get_row(user, entry["id"])
    assert (row["memo"], row["categoryId"]) == ("昼食", "social")


def test_moving_an_entry_to_another_account_moves_the_balance(user, bank):
    edit_row(user, user.add_entry()["id"], accountId=bank)

    assert (user.get_balance(user.wallet_id), user.get_balance(bank)) == (0, -580)


def test_excluded_row_leaves_the_totals_but_not_the_balance(user):
    edit_row(user, user.add_entry()["id"], excluded=True)

    assert (get_totals(user), user.get_balance(user.wallet_id)) == ((0, 0), -580)


def test_expense_category_makes_an_inflow_a_refund(user, bank):
    row_id = add_row(user, bank, get_today(), 3000, "振込 ｽｽﾞｷ ｲﾁﾛｳ")

    edit_row(user, row_id, categoryId="social.parties")

    assert get_totals(user) == (-3000, 0)


def test_income_category_makes_a_refund_income(user):
    entry = user.add_entry(amountJpy=3000)

    edit_row(user, entry["id"], categoryId="other_income")

    assert get_totals(user) == (0, 3000)


def test_income_category_on_an_outflow_is_refused(user):
    response = patch_row(user, user.add_entry()["id"], categoryId="salary")

    assert get_error(response) == (422, "kind_sign_mismatch")


def test_refused_edit_changes_nothing(user):
    entry = user.add_entry()

    patch_row(user, entry["id"], categoryId="salary", memo="給料")

    assert get_row(user, entry["id"]) == entry


def test_changing_the_kind_clears_a_category_of_the_other_kind(user):
    row = edit_row(user, user.add_entry()["id"], kind="income", amountJpy=580)

    assert row["categoryId"] == "uncategorized"


def test_category_does_not_unmark_a_transfer(user, bank):
    entry = user.add_entry(kind="transfer", transferAccountId=bank)

    assert edit_row(user, entry["id"], categoryId="social")["kind"] == "transfer"


def test_row_marked_as_a_transfer_without_an_account_leaves_the_totals(user, bank):
    edit_row(user, add_row(user, bank, get_today(), -3000, "振込 ｽｽﾞｷ ｲﾁﾛｳ"), kind="transfer")

    assert get_totals(user) == (0, 0)


def test_unmarking_a_transfer_releases_the_other_balance(user, bank):
    entry = user.add_entry(kind="transfer", transferAccountId=bank)

    edit_row(user, entry["id"], kind="expense")

    assert (get_totals(user), user.get_balance(bank)) == ((580, 0), 0)


def test_moving_a_transfer_to_its_own_destination_is_refused(user, bank):
    entry = user.add_entry(kind="transfer", transferAccountId=bank)

    response = patch_row(user, entry["id"], accountId=bank)

    assert get_error(response) == (422, "transfer_account_invalid")


def test_amount_outside_the_limits_is_refused(user):
    response = patch_row(user, user.add_entry()["id"], amountJpy=0)

    assert get_error(response) == (422, "amount_out_of_range")


@pytest.mark.parametrize("body", [{"amountJpy": -1}, {"date": "2025-01-01"}, {"payee": "店"}])
def test_statement_row_keeps_what_the_institution_reported(user, bank, body):
    row_id = add_row(user, bank, get_today(), -3000, "ﾛｰｿﾝ")

    assert get_error(patch_row(user, row_id, **body)) == (422, "transaction_not_manual")


@pytest.mark.parametrize("body", [{}, {"memo": "x"}, {"date": "2099-01-01"}])
def test_free_user_cannot_read_or_move_a_hidden_row(user, body):
    entry = user.add_entry(date="2010-04-01")

    assert get_error(patch_row(user, entry["id"], **body)) == (403, "plan_limit")


def test_row_of_another_user_is_not_found(user, other_user):
    assert patch_row(user, other_user.add_entry()["id"], memo="x").status_code == 404


def test_unknown_row_is_not_found(user):
    assert patch_row(user, uuid.uuid4(), memo="x").status_code == 404
