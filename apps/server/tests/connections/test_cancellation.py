from unittest.mock import AsyncMock

import pytest

from tests.helpers.connections import link_institution, refresh_connection
from tests.helpers.ledger import edit_row, get_totals
from tsuzuri.connections.connector import FetchedAccount, FetchedTransaction

PURCHASE = FetchedTransaction(external_id="a", date="2026-06-10", amount_jpy=-500, payee="青空書店")


def report_card(connector, *transactions, cancelled_ids=()):
    account = FetchedAccount(
        external_id="main",
        name="カード",
        type="card",
        balance_jpy=0,
        transactions=transactions,
        cancelled_external_ids=cancelled_ids,
    )
    connector.fetch_accounts = AsyncMock(return_value=[account])


@pytest.fixture
def connection_id(user, connector):
    """A linked card with `PURCHASE`."""
    report_card(connector, PURCHASE)
    return link_institution(user, "jcb-card")


def test_changed_row_with_an_existing_external_id_is_skipped(user, connector, connection_id):
    report_card(connector, PURCHASE.model_copy(update={"amount_jpy": -700}))

    refresh_connection(user, connection_id)

    assert get_totals(user) == (500, 0)


def test_row_that_a_fetch_omits_stays(user, connector, connection_id):
    report_card(connector)

    refresh_connection(user, connection_id)

    assert get_totals(user) == (500, 0)


def test_cancelled_row_is_deleted_on_other_devices(user, connector, connection_id):
    page = user.sync()
    report_card(connector, cancelled_ids=["a"])

    refresh_connection(user, connection_id)

    assert user.sync(page["cursor"])["deletedTransactionIds"] == [page["transactions"][0]["id"]]


def test_revised_row_replaces_the_cancelled_one(user, connector, connection_id):
    revised_row = PURCHASE.model_copy(update={"external_id": "b", "amount_jpy": -700})
    report_card(connector, revised_row, cancelled_ids=["a"])

    refresh_connection(user, connection_id)

    assert get_totals(user) == (700, 0)


def test_cancelled_row_that_is_still_listed_is_not_added(user, connector, connection_id):
    report_card(connector, PURCHASE, cancelled_ids=["a"])

    refresh_connection(user, connection_id)

    assert user.list_transactions() == []


def test_cancelled_row_that_the_user_edited_stays_but_is_excluded(user, connector, connection_id):
    edit_row(user, user.list_transactions()[0]["id"], memo="辞書")
    report_card(connector, cancelled_ids=["a"])

    refresh_connection(user, connection_id)

    assert [(row["memo"], row["excluded"]) for row in user.list_transactions()] == [("辞書", True)]


def test_cancellation_restores_a_merged_entry(user, connector, connection_id):
    row_id = user.list_transactions()[0]["id"]
    entry = user.add_entry(date="2026-06-10", amountJpy=-500)
    decision = {"transactionId": row_id, "entryId": entry["id"]}
    user.post("/merges/accept", json=decision).raise_for_status()
    report_card(connector, cancelled_ids=["a"])

    refresh_connection(user, connection_id)

    assert [row["source"] for row in user.list_transactions()] == ["manual"]
