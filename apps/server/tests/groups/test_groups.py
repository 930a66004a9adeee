from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest


def post_group(user, name="家計", **fields):
    return user.post("/groups", json={"name": name, **fields})


def create_group(user, name="家計", **fields):
    return post_group(user, name, **fields).raise_for_status().json()["id"]


def list_groups(user):
    return [(group["name"], group["isLocked"]) for group in user.get_snapshot()["groups"]]


def get_wallet_group_ids(user):
    return user.get_snapshot()["accounts"][0]["groupIds"]


@pytest.fixture
def downgraded_group_ids(premium_user):
    group_ids = [create_group(premium_user, name) for name in ("家計", "事業")]
    premium_user.set_premium(timedelta(days=-1))
    return group_ids


def test_create_group_adds_its_accounts(user):
    group_id = create_group(user, accountIds=[user.wallet_id, user.wallet_id])

    assert get_wallet_group_ids(user) == [group_id]


@pytest.mark.parametrize(
    ("name", "expected_status"), [("", 422), ("　", 422), ("あ" * 30, 201), ("あ" * 31, 422)]
)
def test_name_has_1_to_30_characters(user, name, expected_status):
    assert post_group(user, name).status_code == expected_status


def test_rename_keeps_the_accounts(user):
    group_id = create_group(user, accountIds=[user.wallet_id])

    user.patch(f"/groups/{group_id}", json={"name": "事業"})

    assert (list_groups(user), get_wallet_group_ids(user)) == ([("事業", False)], [group_id])


def test_update_replaces_the_accounts(user):
    group_id = create_group(user, accountIds=[user.wallet_id])

    user.patch(f"/groups/{group_id}", json={"accountIds": []})

    assert get_wallet_group_ids(user) == []


def test_delete_group_keeps_accounts_and_transactions(user):
    group_id = create_group(user, accountIds=[user.wallet_id])
    user.add_entry()

    user.delete(f"/groups/{group_id}")

    assert (list_groups(user), len(user.list_transactions())) == ([], 1)


def test_group_refuses_an_account_of_another_user(user, other_user):
    response = post_group(user, accountIds=[other_user.wallet_id])

    assert (response.status_code, list_groups(user)) == (404, [])


@pytest.mark.parametrize("method", ["PATCH", "DELETE"])
def test_group_of_another_user_is_not_found(user, other_user, method):
    group_id = create_group(other_user)

    assert user.request(method, f"/groups/{group_id}", json={"name": "x"}).status_code == 404


def test_free_plan_refuses_a_second_group(user):
    create_group(user)

    response = post_group(user, "事業")

    assert (response.status_code, response.json()["details"]) == (403, {"limit": "groups"})
    assert list_groups(user) == [("家計", False)]


def test_concurrent_requests_cannot_exceed_the_group_limit(user):
    with ThreadPoolExecutor(6) as executor:
        statuses = executor.map(lambda _: post_group(user).status_code, range(6))

    assert sorted(statuses) == [201, 403, 403, 403, 403, 403]


def test_downgrade_locks_all_but_the_oldest_group(premium_user, downgraded_group_ids):
    assert list_groups(premium_user) == [("家計", False), ("事業", True)]


def test_locked_group_cannot_be_edited(premium_user, downgraded_group_ids):
    response = premium_user.patch(f"/groups/{downgraded_group_ids[1]}", json={"name": "副業"})

    assert response.status_code == 403


def test_locked_group_can_be_deleted(premium_user, downgraded_group_ids):
    premium_user.delete(f"/groups/{downgraded_group_ids[1]}")

    assert list_groups(premium_user) == [("家計", False)]


def test_deleting_the_unlocked_group_unlocks_the_next(premium_user, downgraded_group_ids):
    premium_user.delete(f"/groups/{downgraded_group_ids[0]}")

    assert list_groups(premium_user) == [("事業", False)]


def test_upgrade_unlocks_every_group(premium_user, downgraded_group_ids):
    premium_user.set_premium()

    assert list_groups(premium_user) == [("家計", False), ("事業", False)]
