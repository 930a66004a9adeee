import pytest
from sqlalchemy import select, text

from tests.helpers.ledger import add_row
from tests.helpers.migrations import create_database_at_revision, upgrade_database
from tsuzuri.bills.jobs import recalculate_migrated_ledgers
from tsuzuri.transactions.models import Transaction
from tsuzuri.users.models import User


@pytest.fixture
def connection():
    """A connection to a database at revision 0001 that accepts rows with omitted columns."""
    with create_database_at_revision("0001") as engine, engine.begin() as connection:
        connection.execute(text("SET sql_mode = ''"))
        yield connection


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
