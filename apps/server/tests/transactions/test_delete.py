from tests.helpers.ledger import add_row, get_error
from tsuzuri.clock import get_today


def test_deleting_an_entry_restores_the_balance(user):
    user.delete(f"/transactions/{user.add_entry()['id']}")

    assert (user.list_transactions(), user.get_balance(user.wallet_id)) == ([], 0)


def test_edit_of_an_entry_deleted_on_another_phone_is_refused(user):
    path = f"/transactions/{user.add_entry()['id']}"
    user.delete(path)

    assert get_error(user.patch(path, json={"memo": "x"})) == (410, "transaction_deleted")


def test_statement_row_cannot_be_deleted(user):
    row_id = add_row(user, user.wallet_id, get_today(), -580, "ﾛｰｿﾝ")

    assert get_error(user.delete(f"/transactions/{row_id}")) == (422, "transaction_not_manual")


def test_entry_of_another_user_is_not_found(user, other_user):
    assert user.delete(f"/transactions/{other_user.add_entry()['id']}").status_code == 404


def test_free_user_cannot_delete_a_hidden_row(user):
    entry = user.add_entry(date="2010-04-01")

    assert get_error(user.delete(f"/transactions/{entry['id']}")) == (403, "plan_limit")
