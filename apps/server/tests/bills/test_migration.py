import uuid

import pytest
from alembic import command
from sqlalchemy import make_url, select, text

from dev.database import execute_on_server
from dev.settings import get_database_url
from tests.helpers.ledger import add_row
from tsuzuri.bills.jobs import recalculate_migrated_ledgers
from tsuzuri.database.engine import create_database_engine
from tsuzuri.database.migration import create_alembic_config
from tsuzuri.transactions.models import Transaction
from tsuzuri.users.models import User


def upgrade_database(connection, revision):
    config = create_alembic_config()
    config.attributes["connection"] = connection
    command.upgrade(config, revision)


@pytest.fixture
def connection():
    """A connection to a database at revision 0001 that accepts rows with omitted columns."""
    url = make_url(get_database_url()).set(database=f"tsuzuri_test_{uuid.uuid4().hex[:12]}")
    database_url = url.render_as_string(hide_password=False)
    execute_on_server(database_url, "CREATE DATABASE {database}")
    engine = create_database_engine(database_url)
    with engine.begin() as connection:
        upgrade_database(connection, "0001")
        connection.execute(text("SET sql_mode = ''"))
        yield connection
    engine.dispose()
    execute_on_server(database_url, "DROP DATABASE {database}")


def insert_bank_rows(connection, payees):
    connection.execute(text("INSERT INTO users (id) VALUES ('user')"))
    connection.execute(
        text("INSERT INTO accounts (id, user_id, type) VALUES ('bank', 'user', 'deposit')")
    )
    statement = text(
        "INSERT INTO transactions (id, user_id, account_id, date, source, payee)"
        " VALUES (:id, 'user', 'bank', '2026-06-01', 'import', :payee)"
    )
    connection.execute(
        statement, [{"id": index, "payee": payee} for index, payee in enumerate(payees)]
    )


def test_migration_marks_the_stored_debit_payments(connection):
    insert_bank_rows(connection, ["JCBデビット A0000001 ﾛｰｿﾝ", "ﾃﾞﾋﾞｯﾄ 123456", "V123456", "ﾛｰｿﾝ"])

    upgrade_database(connection, "0002")

    movements = connection.scalars(select(Transaction.movement).order_by(Transaction.id))
    assert movements.all() == ["debit", "debit", "debit", None]


def test_migration_requests_a_recalculation(connection):
    insert_bank_rows(connection, ["ﾛｰｿﾝ"])

    upgrade_database(connection, "0002")

    assert connection.scalar(select(User.needs_recalculation)) is True


def test_worker_derives_the_bills_of_a_migrated_ledger(user, card, context):
    add_row(user, card, "2026-06-12", -30000, "ﾕﾆｸﾛ")
    with context.engine.begin() as connection:
        connection.execute(text("DELETE FROM card_bills"))
        connection.execute(text("UPDATE transactions SET date = '2024-03-12'"))
        connection.execute(text("UPDATE users SET needs_recalculation = TRUE"))

    recalculate_migrated_ledgers(context)

    assert user.get_balance(card) == 0
