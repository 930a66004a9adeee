from datetime import timedelta

import pytest
from pydantic_core import to_jsonable_python
from sqlalchemy import select

from tests.helpers.owned_records import OwnedRecords
from tsuzuri.clock import get_now
from tsuzuri.database.base import Base
from tsuzuri.database.json_rows import fetch_json_rows
from tsuzuri.exports.records import EXPORTED_TABLES, OMITTED_COLUMNS
from tsuzuri.transactions.models import Transaction
from tsuzuri.users.models import User


def fetch_rows(context, *columns):
    with context.session_factory() as session:
        return fetch_json_rows(session, select(*columns))


def test_rows_of_every_exported_table_equal_those_that_the_driver_decodes(context, user):
    OwnedRecords(user).create_all()

    with context.session_factory() as session:
        for table in (Base.metadata.tables[name] for name in EXPORTED_TABLES):
            columns = [column for column in table.c if column.name not in OMITTED_COLUMNS]
            query = select(*columns).order_by(*table.primary_key)
            expected_rows = to_jsonable_python([row._asdict() for row in session.execute(query)])

            assert fetch_json_rows(session, query) == expected_rows


def test_text_keeps_quotes_control_characters_and_four_byte_characters(context, user):
    user.add_entry(memo='"\\ \x00\n\t 𠮷🍣 null')

    assert fetch_rows(context, Transaction.memo) == [{"memo": '"\\ \x00\n\t 𠮷🍣 null'}]


def test_boolean_is_not_a_number(context, user):
    [row] = fetch_rows(context, User.bank_data_consent)

    assert row["bank_data_consent"] is True


@pytest.mark.parametrize(
    ("microsecond_count", "expected_text"),
    [(0, "2026-06-16T03:00:00Z"), (120, "2026-06-16T03:00:00.000120Z")],
)
def test_time_is_iso_8601_in_utc(context, user, microsecond_count, expected_text):
    with context.session_factory.begin() as session:
        noon = get_now().replace(minute=0, second=0, microsecond=microsecond_count)
        session.get_one(User, user.id).premium_until = noon + timedelta(days=1)

    assert fetch_rows(context, User.premium_until) == [{"premium_until": expected_text}]
