import logging
from unittest.mock import AsyncMock

import pytest
import structlog
from sqlalchemy import func, select

from dev.stand_ins import general_ledger
from dev.stand_ins.institution_connector import LOGIN_ID, PASSWORD
from tests.helpers.connections import link_institution, refresh_connection, request_link
from tsuzuri.database.migration import load_metadata
from tsuzuri.vault.models import VaultEntry

SECRET = "canary-7f3a"
CREDENTIALS = {"login_id": f"id-{SECRET}", "password": f"password-{SECRET}"}


def dump_database(context):
    with context.engine.connect() as connection:
        tables = load_metadata().sorted_tables
        return str([[*row] for table in tables for row in connection.execute(select(table))])


def count_vault_entries(context):
    with context.session_factory() as session:
        return session.scalar(select(func.count(VaultEntry.id)))


def test_database_holds_no_plain_credential(user, context):
    link_institution(user, **CREDENTIALS)

    assert count_vault_entries(context) == 1
    assert SECRET not in dump_database(context)


def test_database_holds_no_general_ledger_password(user, context):
    login = {"email": general_ledger.EMAIL, "password": general_ledger.PASSWORD}

    user.post("/general-ledger/copies", json={**login, "linkIds": ["link-0005"]}).raise_for_status()

    assert general_ledger.PASSWORD not in dump_database(context)


def test_responses_hold_no_credential(user):
    response = request_link(user, **CREDENTIALS).raise_for_status()

    assert SECRET not in response.text + str(user.sync())


@pytest.mark.parametrize("password", [SECRET * 100, [SECRET], {SECRET: SECRET}])
def test_validation_error_holds_no_credential(user, password):
    response = request_link(user, login_id=SECRET, password=password)

    assert response.status_code == 422
    assert SECRET not in response.text


def test_log_omits_a_connector_error_that_quotes_the_password(user, context):
    error = RuntimeError(f"POST /login?password={CREDENTIALS['password']} failed")
    context.adapters.institution_connector.fetch_accounts = AsyncMock(side_effect=error)

    with structlog.testing.capture_logs([structlog.processors.format_exc_info]) as log_entries:
        link_institution(user, **CREDENTIALS)

    assert "connection_fetch_failed" in str(log_entries)
    assert SECRET not in str(log_entries)


def test_debug_log_of_a_full_flow_holds_no_credential(user, caplog):
    caplog.set_level(logging.DEBUG)

    with structlog.testing.capture_logs([structlog.processors.format_exc_info]) as log_entries:
        connection_id = link_institution(user, **CREDENTIALS)
        path = f"/connections/{connection_id}"
        user.put(f"{path}/credentials", json={"loginId": LOGIN_ID, "password": PASSWORD})
        refresh_connection(user, connection_id)
        user.delete(path).raise_for_status()

    log_text = str(log_entries) + caplog.text
    assert f"{path}/credentials" in log_text
    assert [secret for secret in (SECRET, PASSWORD) if secret in log_text] == []


def test_unlink_deletes_the_credentials(user, context):
    user.delete(f"/connections/{link_institution(user)}")

    assert count_vault_entries(context) == 0


def test_relink_deletes_the_old_credentials(user, context):
    connection_id = link_institution(user)

    user.put(f"/connections/{connection_id}/credentials", json={"loginId": "a", "password": "b"})

    assert count_vault_entries(context) == 1
