from datetime import date, timedelta

from sqlalchemy import event

from tests.helpers.ledger import build_row, create_account
from tsuzuri.transactions.models import TransactionSource


def count_ingestion_queries(user, *, month_count):
    bank = create_account(user, "みずほ銀行", "deposit")
    card = create_account(user, "楽天カード", "card")
    rows = []
    for index in range(month_count):
        day = date(2015, 1, 10) + timedelta(days=30 * index)
        rows += [
            build_row(card, day, -1000 - index, "ﾕﾆｸﾛ"),
            build_row(bank, day + timedelta(days=47), -1000 - index, "ﾗｸﾃﾝｶｰﾄﾞｻｰﾋﾞｽ"),
        ]
    statements = []

    def record_statement(_connection, _cursor, statement, *_arguments):
        statements.append(statement)

    event.listen(user.context.engine, "before_cursor_execute", record_statement)
    user.ingest(rows, TransactionSource.IMPORT)
    event.remove(user.context.engine, "before_cursor_execute", record_statement)
    return len(statements)


def test_ingestion_query_count_does_not_grow_with_the_row_count(user, other_user):
    small_count = count_ingestion_queries(user, month_count=2)

    assert count_ingestion_queries(other_user, month_count=100) <= small_count + 1
