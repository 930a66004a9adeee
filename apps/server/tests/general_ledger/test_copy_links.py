import asyncio
from unittest.mock import AsyncMock

import pytest

from dev.stand_ins.general_ledger import EMAIL, PASSWORD
from tests.helpers.connections import get_connection, list_linked_accounts, request_link
from tsuzuri.connections.jobs import sync_due_connections

LOGIN = {"email": EMAIL, "password": PASSWORD}


def list_links(user, **overrides):
    return user.post("/general-ledger/links", json={**LOGIN, **overrides})


def copy_links(user, *link_ids):
    response = user.post("/general-ledger/copies", json={**LOGIN, "linkIds": link_ids})
    return response.raise_for_status().json()


def test_list_shows_institutions_and_balances_without_credentials(user):
    assert list_links(user).json()[1] == {
        "id": "link-0005",
        "institutionId": "0005",
        "institutionName": "三菱UFJ銀行",
        "accounts": [{"name": "生活費の口座", "balanceJpy": 842_300}],
    }


def test_wrong_password_does_not_end_the_session(user):
    response = list_links(user, password="wrong")

    assert (response.status_code, response.json()["code"]) == (422, "general_ledger_login_failed")


def test_login_attempts_are_rate_limited(user):
    status_codes = [list_links(user, password="wrong").status_code for _ in range(21)]

    assert status_codes == [422] * 20 + [429]


def test_copy_stores_no_transaction(user):
    copy_links(user, "link-0005")

    assert user.list_transactions() == []


@pytest.mark.parametrize(
    ("link_id", "expected_status"), [("link-0005", "ok"), ("link-rakuten-card", "login_error")]
)
def test_first_sync_tests_the_copied_login(user, context, link_id, expected_status):
    [result] = copy_links(user, link_id)

    sync_due_connections(context)

    assert get_connection(user, result["connectionId"])["status"] == expected_status


def test_copy_keeps_the_users_account_name(user, context):
    copy_links(user, "link-0005")

    sync_due_connections(context)

    [account] = list_linked_accounts(user)
    assert (account["name"], account["balanceJpy"]) == ("生活費の口座", 842_300)


def test_each_link_has_its_own_outcome(user):
    request_link(user, "0005")
    for index in range(8):
        request_link(user, "0001", login_id=f"member-{index}")

    results = copy_links(user, "link-0005", "link-mobile-suica", "link-d-point", "removed")

    outcomes = [result["outcome"] for result in results]
    assert outcomes == ["already_linked", "copied", "over_limit", "unavailable"]


def test_failing_general_ledger_is_reported_as_unavailable(user, context):
    context.adapters.general_ledger_client.fetch_links = AsyncMock(side_effect=ConnectionError)

    assert list_links(user).json()["code"] == "general_ledger_unavailable"


def test_hanging_general_ledger_times_out(user, context, monkeypatch):
    monkeypatch.setattr("tsuzuri.general_ledger.fetching.TIMEOUT_SECONDS", 0.01)
    context.adapters.general_ledger_client.fetch_links = lambda **_login: asyncio.Event().wait()

    assert list_links(user).json()["code"] == "general_ledger_unavailable"


def test_copy_holds_no_database_connection_while_it_waits(user, context):
    checked_out_counts = []

    async def record_pool_usage(**_login):
        checked_out_counts.append(context.engine.pool.checkedout())
        return []

    context.adapters.general_ledger_client.fetch_links = record_pool_usage

    copy_links(user, "link-0005")

    assert checked_out_counts == [0]
