from datetime import date, timedelta

import pytest

from tests.helpers.api_user import ApiUser
from tests.helpers.ledger import build_row, create_account, edit_row
from tests.helpers.queries import record_row_counts

TWO_YEARS_AGO = date(2024, 6, 15)


def create_ledger(app, *, day_count):
    """Return a premium user with a purchase on each of `day_count` days up to two years ago."""
    user = ApiUser(app)
    user.set_premium()
    card = create_account(user, "楽天カード", "card")
    days = [TWO_YEARS_AGO - timedelta(days=offset) for offset in range(day_count)]
    user.ingest([build_row(card, day, -1_000, "ﾕﾆｸﾛ") for day in days])
    return user


@pytest.fixture
def small_ledger(app):
    return create_ledger(app, day_count=3)


@pytest.fixture
def large_ledger(app):
    return create_ledger(app, day_count=300)


def list_row_counts(user, operation):
    with record_row_counts(user.context.engine) as row_counts:
        operation(user)
    return row_counts


def add_entry(user):
    user.add_entry()


def edit_entry(user):
    edit_row(user, user.add_entry()["id"], amountJpy=-900)


def delete_entry(user):
    user.delete(f"/transactions/{user.add_entry()['id']}").raise_for_status()


def add_account(user):
    body = {"name": "貯金箱", "type": "cash", "balanceJpy": 5_000}
    user.post("/accounts", json=body).raise_for_status()


@pytest.mark.parametrize("operation", [add_entry, edit_entry, delete_entry, add_account])
def test_write_loads_and_stores_no_more_rows_in_a_large_ledger(
    small_ledger, large_ledger, operation
):
    assert list_row_counts(large_ledger, operation) == list_row_counts(small_ledger, operation)


@pytest.mark.parametrize(
    "path",
    [
        "/sync",
        "/asset-history",
        "/budget-suggestions",
        "/exports/transactions.csv",
        "/exports/records.json",
    ],
)
def test_read_runs_no_more_queries_in_a_large_ledger(small_ledger, large_ledger, path):
    def count_queries(user):
        return len(list_row_counts(user, lambda _: user.get(path).raise_for_status()))

    assert count_queries(large_ledger) == count_queries(small_ledger)


def test_sync_without_changes_runs_one_query(large_ledger):
    cursor = large_ledger.sync()["cursor"]

    assert len(list_row_counts(large_ledger, lambda user: user.sync(cursor))) == 1


def test_asset_history_does_not_load_each_day_of_past_years(large_ledger):
    row_counts = list_row_counts(
        large_ledger, lambda user: user.get("/asset-history").raise_for_status()
    )

    assert sum(row_counts) < 30
