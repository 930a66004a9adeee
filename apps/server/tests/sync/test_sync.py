from datetime import timedelta

import pytest

from tsuzuri.clock import get_today
from tsuzuri.sync import service
from tsuzuri.transactions.ingestion import IncomingRow

TWO_YEARS_AGO = "2024-06-15"


@pytest.fixture
def paged_user(user, monkeypatch):
    """A user with five rows in one revision, served two to a page."""
    monkeypatch.setattr(service, "PAGE_SIZE", 2)
    user.ingest(
        [
            IncomingRow(user.wallet_id, str(index), get_today(), -index, "店")
            for index in range(1, 6)
        ]
    )
    return user


def test_first_sync_is_a_reset(user):
    assert user.sync()["isReset"] is True


def test_sync_without_changes_returns_no_records(user):
    user.add_entry()

    page = user.sync(user.sync()["cursor"])

    assert (page["transactions"], page["snapshot"]) == ([], None)


def test_sync_returns_only_rows_changed_after_the_cursor(user):
    user.add_entry(amountJpy=-100)
    cursor = user.sync()["cursor"]
    user.add_entry(amountJpy=-200)

    assert [row["amountJpy"] for row in user.sync(cursor)["transactions"]] == [-200]


def test_sync_reports_a_deletion(user):
    entry = user.add_entry()
    cursor = user.sync()["cursor"]
    user.delete(f"/transactions/{entry['id']}")

    assert user.sync(cursor)["deletedTransactionIds"] == [entry["id"]]


def test_sync_omits_rows_of_another_user(user, other_user):
    other_user.add_entry()

    assert user.list_transactions() == []


def test_paging_delivers_each_row_of_one_revision_once(paged_user):
    amounts = sorted(row["amountJpy"] for row in paged_user.list_transactions())

    assert amounts == [-5, -4, -3, -2, -1]


def test_paging_counts_the_remaining_rows(paged_user):
    assert [page["remainingCount"] for page in paged_user.sync_all_pages()] == [3, 1, 0]


def test_row_edited_between_pages_is_delivered_again(paged_user):
    first_page = paged_user.sync()
    row_id = first_page["transactions"][0]["id"]
    paged_user.patch(f"/transactions/{row_id}", json={"memo": "edited"})

    last_page = paged_user.sync(paged_user.sync(first_page["cursor"])["cursor"])

    assert last_page["transactions"][-1]["memo"] == "edited"


def test_free_plan_hides_rows_older_than_a_year(premium_user):
    premium_user.add_entry(date=TWO_YEARS_AGO)

    premium_user.set_premium(timedelta(days=-1))

    assert premium_user.list_transactions() == []


def test_upgrade_resets_the_cache_with_the_hidden_rows(premium_user):
    premium_user.add_entry(date=TWO_YEARS_AGO)
    premium_user.set_premium(timedelta(days=-1))
    cursor = premium_user.sync()["cursor"]

    premium_user.set_premium()
    page = premium_user.sync(cursor)

    assert (page["isReset"], [row["date"] for row in page["transactions"]]) == (
        True,
        [TWO_YEARS_AGO],
    )


def test_cursor_ahead_of_the_server_resets_the_cache(user):
    assert user.sync("free_999")["isReset"] is True
