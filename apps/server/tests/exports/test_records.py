import re

from tests.helpers.owned_records import OwnedRecords
from tests.helpers.schema import list_user_tables
from tsuzuri.exports.records import EXPORTED_TABLES

# Secrets, and state that has no meaning outside the server.
INTERNAL_TABLES = {
    "auth_sessions",
    "card_bills",
    "one_time_codes",
    "pending_connection_choices",
    "peer_cohort_members",
    "premium_checks",
    "push_tokens",
    "queued_emails",
    "transaction_tombstones",
    "vault_entries",
}


def export_records(user):
    return user.get("/exports/records.json").raise_for_status().json()


def test_every_table_with_user_data_is_exported_or_internal():
    assert {table.name for table in list_user_tables()} - set(EXPORTED_TABLES) == INTERNAL_TABLES


def test_export_includes_history_hidden_by_the_free_plan(user):
    user.add_entry(date="2010-04-01", amountJpy=-1200)

    [row] = export_records(user)["transactions"]

    assert (row["date"], row["amountJpy"]) == ("2010-04-01", -1200)


def test_export_includes_rows_that_belong_to_the_user_through_a_parent(user):
    OwnedRecords(user).create_all()

    records = export_records(user)

    assert [row["body"] for row in records["supportMessages"]] == ["本文"]
    assert [row["accountId"] for row in records["accountGroupMembers"]] == [user.wallet_id]


def test_export_is_unaffected_by_other_users(user, other_user):
    expected = export_records(user) | {"exportedAt": None}
    OwnedRecords(other_user).create_all()

    assert export_records(user) | {"exportedAt": None} == expected


def test_export_has_no_field_named_like_a_secret(user):
    OwnedRecords(user).create_all()

    text = user.get("/exports/records.json").text

    assert re.findall(r'(?i)"\w*(?:password|credential|token|secret)\w*":', text) == []
