from datetime import timedelta

import pytest

from tests.helpers.connections import link_institution, list_linked_accounts
from tests.helpers.statements import list_account_names
from tsuzuri.clock import get_today


def create_account(user, **overrides):
    return user.post("/accounts", json={"name": "へそくり", "type": "cash", **overrides})


def test_opening_balance_adds_no_row(user):
    account_id = create_account(user, balanceJpy=50_000).json()["id"]

    assert (user.get_balance(account_id), user.list_transactions()) == (50_000, [])


def test_entry_on_the_opening_day_moves_the_balance(user):
    account_id = create_account(user, balanceJpy=50_000).json()["id"]

    user.add_entry(accountId=account_id, amountJpy=-580)

    assert user.get_balance(account_id) == 49_420


def test_opening_day_follows_a_phone_that_is_behind_tokyo(user):
    phone_date = (get_today() - timedelta(days=1)).isoformat()
    account_id = create_account(user, balanceJpy=50_000, date=phone_date).json()["id"]

    user.add_entry(accountId=account_id, amountJpy=-580, date=phone_date)

    assert user.get_balance(account_id) == 49_420


def test_account_can_belong_to_an_institution(user):
    assert create_account(user, institutionId="0001").json()["institutionName"] == "みずほ銀行"


@pytest.mark.parametrize(
    "fields", [{"name": " "}, {"name": "あ" * 31}, {"balanceJpy": 10**12}, {"balanceJpy": 1.5}]
)
def test_invalid_account_is_refused(user, fields):
    assert create_account(user, **fields).status_code == 422


def test_manual_account_count_is_limited(user, monkeypatch):
    monkeypatch.setattr("tsuzuri.accounts.service.MAX_MANUAL_ACCOUNT_COUNT", 2)
    create_account(user)

    assert create_account(user).json()["code"] == "too_many_accounts"


def test_rename_changes_the_name(user):
    user.patch(f"/accounts/{user.wallet_id}", json={"name": "小銭入れ"})

    assert list_account_names(user) == ["小銭入れ"]


def test_delete_removes_the_account_and_its_rows(user):
    account_id = create_account(user).json()["id"]
    user.add_entry(accountId=account_id)

    user.delete(f"/accounts/{account_id}")

    assert (list_account_names(user), user.list_transactions()) == (["財布"], [])


def test_delete_releases_a_transfer_into_the_account(user):
    account_id = create_account(user).json()["id"]
    user.add_entry(kind="transfer", transferAccountId=account_id, amountJpy=-3_000)

    user.delete(f"/accounts/{account_id}")

    [row] = user.list_transactions()
    assert (row["kind"], row["transferAccountId"]) == ("transfer", None)
    assert user.get_balance(user.wallet_id) == -3_000


def test_wallet_cannot_be_deleted(user):
    assert user.delete(f"/accounts/{user.wallet_id}").json()["code"] == "wallet_required"


def test_linked_account_cannot_be_deleted(user):
    link_institution(user)
    [account] = list_linked_accounts(user)

    assert user.delete(f"/accounts/{account['id']}").json()["code"] == "account_linked"


def test_another_users_account_is_not_found(user, other_user):
    response = other_user.patch(f"/accounts/{user.wallet_id}", json={"name": "小銭入れ"})

    assert response.status_code == 404
