from datetime import UTC, datetime

import pytest
import time_machine

from tests.helpers.api_user import ApiUser
from tests.helpers.ledger import create_account, create_category, get_error


def post_entry(user, **overrides):
    return user.post("/transactions", json=user.build_entry(**overrides))


@pytest.mark.parametrize("amount_jpy", [-1, -99_999_999])
def test_amount_at_a_limit_is_stored(user, amount_jpy):
    user.add_entry(amountJpy=amount_jpy)

    assert [row["amountJpy"] for row in user.list_transactions()] == [amount_jpy]


@pytest.mark.parametrize("amount_jpy", [0, -100_000_000, 100_000_000, -(10**30)])
def test_amount_outside_the_limits_is_refused(user, amount_jpy):
    assert get_error(post_entry(user, amountJpy=amount_jpy)) == (422, "amount_out_of_range")


@pytest.mark.parametrize("amount_jpy", [-580.5, "-580", True, None])
def test_amount_that_is_not_an_integer_is_refused(user, amount_jpy):
    assert get_error(post_entry(user, amountJpy=amount_jpy)) == (422, "invalid_request")


def test_retried_upload_stores_one_row(user):
    entry = user.build_entry()

    status_codes = [user.post("/transactions", json=entry).status_code for _ in range(2)]

    assert (status_codes, user.get_balance(user.wallet_id)) == ([201, 201], -580)


def test_retried_upload_keeps_a_later_edit(user):
    entry = user.build_entry()
    user.post("/transactions", json=entry)
    user.patch(f"/transactions/{entry['id']}", json={"memo": "昼食"})

    assert user.post("/transactions", json=entry).json()["memo"] == "昼食"


def test_retried_upload_does_not_undo_a_deletion(user):
    entry = user.build_entry()
    user.post("/transactions", json=entry)
    user.delete(f"/transactions/{entry['id']}")

    assert get_error(user.post("/transactions", json=entry)) == (410, "transaction_deleted")


def test_two_identical_entries_are_both_kept(user):
    user.add_entry(payee="ローソン")
    user.add_entry(payee="ローソン")

    assert user.get_balance(user.wallet_id) == -1160


def test_negative_income_is_refused(user):
    response = post_entry(user, kind="income", categoryId="salary", amountJpy=-580)

    assert get_error(response) == (422, "kind_sign_mismatch")


@pytest.mark.parametrize(("kind", "category_id"), [("income", "food"), ("expense", "salary")])
def test_category_of_the_other_kind_is_refused(user, kind, category_id):
    response = post_entry(user, kind=kind, categoryId=category_id, amountJpy=580)

    assert get_error(response) == (422, "category_kind_mismatch")


def test_transfer_moves_both_balances(user):
    bank = create_account(user, "貯金", "deposit")

    user.add_entry(kind="transfer", transferAccountId=bank, amountJpy=-3000)

    assert (user.get_balance(user.wallet_id), user.get_balance(bank)) == (-3000, 3000)


def test_transfer_without_a_destination_is_refused(user):
    assert get_error(post_entry(user, kind="transfer")) == (422, "transfer_account_invalid")


def test_transfer_to_the_same_account_is_refused(user):
    response = post_entry(user, kind="transfer", transferAccountId=user.wallet_id)

    assert get_error(response) == (422, "transfer_account_invalid")


def test_positive_transfer_is_refused(user):
    bank = create_account(user, "貯金", "deposit")

    response = post_entry(user, kind="transfer", transferAccountId=bank, amountJpy=580)

    assert get_error(response) == (422, "kind_sign_mismatch")


def test_expense_with_a_destination_is_refused(user):
    response = post_entry(user, transferAccountId=create_account(user, "貯金", "deposit"))

    assert get_error(response) == (422, "transfer_account_invalid")


def test_account_of_another_user_is_not_found(user, other_user):
    assert post_entry(user, accountId=other_user.wallet_id).status_code == 404


def test_category_of_another_user_is_not_found(user, other_user):
    assert post_entry(user, categoryId=create_category(other_user, "推し活")).status_code == 404


def test_id_of_another_user_is_not_found(user, other_user):
    assert post_entry(user, id=other_user.add_entry()["id"]).status_code == 404


def test_hidden_row_cannot_be_read_by_posting_its_id(user):
    hidden_entry = user.add_entry(date="2010-04-01")

    assert get_error(post_entry(user, id=hidden_entry["id"])) == (403, "plan_limit")


def test_payee_that_expands_under_normalization_is_stored(user):
    assert len(user.add_entry(payee="㌔" * 200)["payeeKey"]) == 200


def test_entry_just_after_midnight_in_tokyo_belongs_to_that_day(app):
    with time_machine.travel(datetime(2025, 6, 30, 15, 30, tzinfo=UTC)):
        user = ApiUser(app)

        entry = user.add_entry(date="2025-07-01")

        assert (entry["date"], user.get_balance(user.wallet_id)) == ("2025-07-01", -580)
