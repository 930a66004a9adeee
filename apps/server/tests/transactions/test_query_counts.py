from datetime import date, timedelta

from tests.helpers.ledger import build_row, create_account
from tests.helpers.queries import record_row_counts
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
    with record_row_counts(user.context.engine) as row_counts:
        user.ingest(rows, TransactionSource.IMPORT)
    return len(row_counts)


def test_ingestion_query_count_does_not_grow_with_the_row_count(user, other_user):
    small_count = count_ingestion_queries(user, month_count=2)

    assert count_ingestion_queries(other_user, month_count=100) <= small_count + 1
