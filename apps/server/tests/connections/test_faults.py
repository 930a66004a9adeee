import asyncio
import os
import subprocess
import sys
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from datetime import timedelta
from threading import Event
from unittest.mock import AsyncMock

import pytest
import time_machine
from sqlalchemy import select

from tests.helpers.connections import (
    get_connection,
    link_institution,
    list_linked_accounts,
    refresh_connection,
    request_link,
)
from tests.helpers.faults import fail_statement
from tsuzuri.clock import get_now
from tsuzuri.connections.jobs import sync_due_connections
from tsuzuri.connections.models import Connection

EVENT_TIMEOUT_SECONDS = 30
VALID_ROW = {"external_id": "new", "date": "2027-01-05", "amount_jpy": -500, "payee": "書店"}
VALID_ACCOUNT = {"external_id": "main", "name": "普通預金", "type": "deposit", "balance_jpy": 1}


@contextmanager
def run_blocked_worker(context):
    """Run a worker whose first fetch blocks until exit. Yield an event set by any later fetch."""
    connector = context.adapters.institution_connector
    fetch_accounts = connector.fetch_accounts
    first_fetch_started, later_fetch_started, released = Event(), Event(), Event()

    async def fetch_after_release(request):
        if first_fetch_started.is_set():
            later_fetch_started.set()
        else:
            first_fetch_started.set()
            await asyncio.to_thread(released.wait)
        return await fetch_accounts(request)

    connector.fetch_accounts = fetch_after_release
    with ThreadPoolExecutor(1) as executor:
        worker = executor.submit(sync_due_connections, context)
        try:
            assert first_fetch_started.wait(EVENT_TIMEOUT_SECONDS)
            yield later_fetch_started
        finally:
            released.set()
        worker.result()


def kill_worker_before_commit(context):
    with subprocess.Popen(
        [sys.executable, "-m", "tests.connections.stalled_worker"],
        env={**os.environ, "DATABASE_URL": context.settings.database_url.get_secret_value()},
        stdout=subprocess.PIPE,
        text=True,
    ) as worker:
        first_line = worker.stdout.readline()
        worker.kill()
    assert first_line == "stalled\n"
    with context.session_factory() as session:
        # Returns once MySQL has rolled the killed worker back and released its locks.
        session.execute(select(Connection).with_for_update())


def sync_after_lease_expiry(context):
    with time_machine.travel(get_now() + timedelta(minutes=4)):
        sync_due_connections(context)


@pytest.mark.usefixtures("real_clock")
def test_killed_worker_leaves_no_partial_sync(user, context):
    request_link(user)

    kill_worker_before_commit(context)

    assert (list_linked_accounts(user), user.list_transactions()) == ([], [])


@pytest.mark.usefixtures("real_clock")
def test_next_worker_completes_the_sync_of_a_killed_one(user, context):
    connection_id = request_link(user).json()["id"]
    kill_worker_before_commit(context)

    sync_after_lease_expiry(context)

    assert get_connection(user, connection_id)["status"] == "ok"
    assert len(user.list_transactions()) == 4


def test_hanging_connector_times_out(user, context, connector):
    context.settings.connector_timeout_seconds = 0.01
    connector.fetch_accounts = lambda _request: asyncio.Event().wait()

    connection_id = link_institution(user)

    assert get_connection(user, connection_id)["status"] == "maintenance"


def test_storage_failure_starts_the_backoff(user, context):
    with fail_statement(context, containing="INSERT INTO accounts"):
        connection_id = link_institution(user)

    assert get_connection(user, connection_id)["status"] == "maintenance"


def test_stopping_worker_finishes_its_sync_and_claims_no_other(user, other_user, context):
    running_id = request_link(user).json()["id"]

    with run_blocked_worker(context):
        context.stop_requested.set()
        queued_id = request_link(other_user).json()["id"]

    assert get_connection(user, running_id)["status"] == "ok"
    assert get_connection(other_user, queued_id)["status"] == "syncing"


def test_slow_fetch_does_not_block_the_users_writes(user, context):
    request_link(user)

    with run_blocked_worker(context):
        response = user.post("/transactions", json=user.build_entry())

    assert response.status_code == 201


def test_slow_fetch_does_not_block_another_users_sync(user, other_user, context):
    request_link(user)

    with run_blocked_worker(context) as later_fetch_started:
        request_link(other_user)

        assert later_fetch_started.wait(EVENT_TIMEOUT_SECONDS)


def test_second_worker_skips_a_leased_connection(user, context):
    connection_id = request_link(user).json()["id"]

    with run_blocked_worker(context) as later_fetch_started:
        refresh_connection(user, connection_id)

    assert not later_fetch_started.is_set()
    assert len(user.list_transactions()) == 4


def test_result_of_an_expired_lease_is_discarded(user, context, connector):
    connection_id = request_link(user).json()["id"]

    with run_blocked_worker(context):
        sync_after_lease_expiry(context)
        connector.next_errors[connection_id] = ConnectionError()

    assert get_connection(user, connection_id)["status"] == "ok"
    assert len(user.list_transactions()) == 4


def test_relink_discards_the_running_fetch_of_the_old_password(user, context):
    connection_id = request_link(user, password="wrong").json()["id"]

    with run_blocked_worker(context):
        credentials = {"loginId": "demo", "password": "demo-password"}
        user.put(f"/connections/{connection_id}/credentials", json=credentials)

    assert get_connection(user, connection_id)["status"] == "ok"


def test_unlink_discards_the_running_fetch(user, context):
    connection_id = request_link(user).json()["id"]

    with run_blocked_worker(context):
        user.delete(f"/connections/{connection_id}")

    assert user.list_transactions() == []


@pytest.mark.parametrize(
    "invalid_fields",
    [
        {"amount_jpy": 12.5},
        {"amount_jpy": 10**20},
        {"date": "0001-01-01"},
        {"external_id": ""},
        {"external_id": "x" * 129},
        {"payee": None},
        {"payee": "\ud800"},
    ],
    ids=ascii,
)
def test_response_with_an_invalid_row_changes_no_data(user, connector, invalid_fields):
    connection_id = link_institution(user)
    rows = [VALID_ROW, {**VALID_ROW, "external_id": "invalid", **invalid_fields}]
    connector.fetch_accounts = AsyncMock(return_value=[{**VALID_ACCOUNT, "transactions": rows}])

    refresh_connection(user, connection_id)

    assert get_connection(user, connection_id)["status"] == "maintenance"
    assert list_linked_accounts(user)[0]["balanceJpy"] == 842_300
    assert len(user.list_transactions()) == 4


@pytest.mark.parametrize("response", [None, [], "<html>"])
def test_response_without_accounts_is_retried(user, connector, response):
    connector.fetch_accounts = AsyncMock(return_value=response)

    assert get_connection(user, link_institution(user))["status"] == "maintenance"


def test_long_payee_is_truncated(user, connector):
    rows = [{**VALID_ROW, "date": get_now().date(), "payee": "あ" * 300}]
    connector.fetch_accounts = AsyncMock(return_value=[{**VALID_ACCOUNT, "transactions": rows}])

    link_institution(user)

    assert [row["payee"] for row in user.list_transactions()] == ["あ" * 200]
