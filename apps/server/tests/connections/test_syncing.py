from datetime import UTC, date, datetime, timedelta
from unittest.mock import AsyncMock

import pytest
import time_machine

from tests.helpers.connections import (
    add_bank_transaction,
    get_connection,
    link_institution,
    list_linked_accounts,
    refresh_connection,
)
from tsuzuri.connections.connector import FetchedAccount, MaintenanceError
from tsuzuri.connections.jobs import sync_due_connections
from tsuzuri.connections.service import disable_connections, enable_connections
from tsuzuri.sync.revisions import begin_revision


@pytest.fixture(autouse=True)
def clock():
    with time_machine.travel(datetime(2027, 3, 10, 3, tzinfo=UTC), tick=False) as traveller:
        yield traveller


def disable_all_connections(user):
    with user.context.session_factory.begin() as session:
        disable_connections(session, begin_revision(session, user_id=user.id), keep_ids=[])


def enable_all_connections(user):
    with user.context.session_factory.begin() as session:
        enable_connections(session, begin_revision(session, user_id=user.id))


def test_refresh_adds_no_duplicate(user):
    refresh_connection(user, link_institution(user))

    assert len(user.list_transactions()) == 4


def test_new_row_moves_the_reported_balance(user):
    add_bank_transaction(user, link_institution(user), amountJpy=-2_300, payee="書店")

    assert list_linked_accounts(user)[0]["balanceJpy"] == 840_000


def test_sync_keeps_a_renamed_account(user):
    connection_id = link_institution(user)
    user.patch(f"/accounts/{list_linked_accounts(user)[0]['id']}", json={"name": "生活費"})

    refresh_connection(user, connection_id)

    assert list_linked_accounts(user)[0]["name"] == "生活費"


def test_account_that_is_no_longer_reported_becomes_manual(user, connector):
    connection_id = link_institution(user)
    new_account = FetchedAccount(external_id="new", name="貯蓄預金", type="deposit", balance_jpy=1)
    connector.fetch_accounts = AsyncMock(return_value=[new_account])

    refresh_connection(user, connection_id)

    assert [account["name"] for account in list_linked_accounts(user)] == ["貯蓄預金"]
    assert len(user.list_transactions()) == 4


def test_later_fetch_overlaps_the_previous_one_by_sixty_days(user, connector):
    connector.fetch_accounts = AsyncMock(wraps=connector.fetch_accounts)

    refresh_connection(user, link_institution(user))

    start_dates = [call.args[0].start_date for call in connector.fetch_accounts.call_args_list]
    assert start_dates == [None, date(2027, 1, 9)]


@pytest.mark.parametrize(
    ("elapsed", "expected_sync_time"),
    [
        (timedelta(hours=5, minutes=59), "2027-03-10T03:00:00Z"),
        (timedelta(hours=6), "2027-03-10T09:00:00Z"),
    ],
)
def test_schedule_syncs_every_six_hours(user, context, clock, elapsed, expected_sync_time):
    connection_id = link_institution(user)

    clock.shift(elapsed)
    sync_due_connections(context)

    assert get_connection(user, connection_id)["lastSyncAt"] == expected_sync_time


def test_login_error_stops_scheduled_syncs(user, context, connector, clock):
    link_institution(user, password="wrong")
    connector.fetch_accounts = AsyncMock()

    clock.shift(timedelta(days=2))
    sync_due_connections(context)

    connector.fetch_accounts.assert_not_called()


def test_refresh_after_a_login_error_requires_a_relink(user):
    connection_id = link_institution(user, password="wrong")

    assert user.post(f"/connections/{connection_id}/refresh").json()["code"] == "relink_required"


def test_refresh_is_rate_limited(user):
    url = f"/connections/{link_institution(user)}/refresh"

    status_codes = [user.post(url).status_code for _ in range(21)]

    assert status_codes == [202] * 20 + [429]


def test_maintenance_retries_at_the_announced_time(user, context):
    connection_id = link_institution(user)

    user.post(f"/dev/connections/{connection_id}/maintenance")
    sync_due_connections(context)

    connection = get_connection(user, connection_id)
    assert connection["status"] == "maintenance"
    assert connection["nextSyncAt"] == "2027-03-10T04:00:00Z"


def test_retry_delay_doubles_after_each_failure(user, context, connector, clock):
    connector.fetch_accounts = AsyncMock(side_effect=MaintenanceError())
    connection_id = link_institution(user)

    retry_times = []
    for _ in range(3):
        retry_times.append(get_connection(user, connection_id)["nextSyncAt"])
        clock.move_to(datetime.fromisoformat(retry_times[-1]))
        sync_due_connections(context)

    assert retry_times == ["2027-03-10T03:05:00Z", "2027-03-10T03:15:00Z", "2027-03-10T03:35:00Z"]


def test_disabled_connection_does_not_sync(user, context, clock):
    connection_id = link_institution(user)
    disable_all_connections(user)

    clock.shift(timedelta(hours=7))
    sync_due_connections(context)

    connection = get_connection(user, connection_id)
    assert (connection["status"], connection["lastSyncAt"]) == ("disabled", "2027-03-10T03:00:00Z")


def test_refresh_of_a_disabled_connection_is_a_plan_limit(user):
    connection_id = link_institution(user)
    disable_all_connections(user)

    assert user.post(f"/connections/{connection_id}/refresh").json()["code"] == "plan_limit"


def test_enabled_connection_syncs_again(user, context):
    connection_id = link_institution(user)
    disable_all_connections(user)

    enable_all_connections(user)
    sync_due_connections(context)

    assert get_connection(user, connection_id)["status"] == "ok"


def test_enabled_connection_does_not_retry_a_rejected_login(user):
    connection_id = link_institution(user, password="wrong")
    disable_all_connections(user)

    enable_all_connections(user)

    connection = get_connection(user, connection_id)
    assert (connection["status"], connection["nextSyncAt"]) == ("login_error", None)


def test_relinked_connection_syncs_after_it_is_enabled_again(user):
    connection_id = link_institution(user, password="wrong")
    disable_all_connections(user)
    enable_all_connections(user)
    credentials = {"loginId": "demo", "password": "demo-password"}
    user.put(f"/connections/{connection_id}/credentials", json=credentials).raise_for_status()
    disable_all_connections(user)

    enable_all_connections(user)

    assert get_connection(user, connection_id)["status"] == "syncing"


def test_backfilled_rows_cause_no_notification(user):
    link_institution(user)

    assert user.get_snapshot()["notifications"] == []


def test_row_on_the_link_day_causes_a_notification(user):
    add_bank_transaction(user, link_institution(user), amountJpy=-2_300, payee="書店")

    assert len(user.get_snapshot()["notifications"]) == 1
