"""Needs mysqldump and mysql on PATH."""

import pytest
from fastapi.testclient import TestClient
from sqlalchemy import select
from typer.testing import CliRunner

from dev.app import create_dev_app
from dev.database import create_temporary_database, execute_on_server
from dev.settings import create_dev_settings
from tests.helpers.connections import link_institution
from tests.helpers.identity import build_headers, log_in
from tests.helpers.mail import Mailbox
from tsuzuri import cli
from tsuzuri.database.migration import load_metadata
from tsuzuri.mail.queue import enqueue_email

TABLES_RESET_BY_RESTORE = {"auth_sessions", "push_tokens", "queued_emails", "notifications"}


def run_command(*arguments, database_url):
    arguments = [str(argument) for argument in arguments]
    return CliRunner().invoke(cli.app, arguments, env={"DATABASE_URL": database_url})


def read_tables(engine):
    with engine.connect() as connection:
        return {
            table.name: connection.execute(select(table).order_by(*table.primary_key)).all()
            for table in load_metadata().sorted_tables
            if table.name not in TABLES_RESET_BY_RESTORE
        }


@pytest.fixture
def backup_path(premium_user, context, database_url, tmp_path):
    link_institution(premium_user)
    link_institution(premium_user, "0009", password="incorrect")
    premium_user.add_entry(payee="𠮷野家 'ﾊﾊ' \\", memo="🍣\n2行目")
    with context.session_factory.begin() as session:
        enqueue_email(
            session, user_id=premium_user.id, recipient=premium_user.email, subject="Hi", body="Hi"
        )
    path = tmp_path / "backup.sql"
    result = run_command("backup", path, database_url=database_url)
    assert result.exit_code == 0, result.output
    return path


@pytest.fixture
def empty_database_url(database_url):
    with create_temporary_database(database_url) as url:
        execute_on_server(url, "DROP DATABASE {database}")
        execute_on_server(url, "CREATE DATABASE {database}")
        yield url


@pytest.fixture
def restored_app(backup_path, empty_database_url, smtp_port):
    result = run_command("restore", backup_path, database_url=empty_database_url)
    assert result.exit_code == 0, result.output
    return create_dev_app(create_dev_settings(database_url=empty_database_url, smtp_port=smtp_port))


def test_restored_tables_equal_originals(restored_app, context):
    assert read_tables(restored_app.state.context.engine) == read_tables(context.engine)


def test_user_syncs_same_ledger_from_restored_database(restored_app, premium_user):
    client = TestClient(restored_app)

    page = client.get("/sync", headers=build_headers(log_in(client, premium_user.email))).json()

    assert page == premium_user.sync()


def test_restore_ends_earlier_sessions(restored_app, premium_user):
    assert TestClient(restored_app).get("/sync", headers=premium_user.headers).status_code == 401


def test_restore_does_not_resend_queued_email(restored_app, premium_user):
    with Mailbox(restored_app.state.context) as mailbox:
        assert mailbox.receive_emails(premium_user.email) == []


def test_backup_is_readable_only_by_owner(backup_path):
    assert backup_path.stat().st_mode & 0o777 == 0o600


def test_failed_backup_keeps_previous_file(backup_path, empty_database_url):
    previous_content = backup_path.read_bytes()
    execute_on_server(empty_database_url, "DROP DATABASE {database}")

    result = run_command("backup", backup_path, database_url=empty_database_url)

    assert result.output.startswith("mysqldump failed:")
    assert backup_path.read_bytes() == previous_content


def test_restore_refuses_database_with_tables(backup_path, database_url):
    result = run_command("restore", backup_path, database_url=database_url)

    assert (result.exit_code, result.output.endswith("is not empty\n")) == (1, True)


def test_restore_refuses_truncated_backup(backup_path, empty_database_url):
    backup_path.write_bytes(backup_path.read_bytes()[:5_000])

    result = run_command("restore", backup_path, database_url=empty_database_url)

    assert result.output == f"{backup_path} is not a complete mysqldump file\n"
