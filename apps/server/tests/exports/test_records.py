import re

from tests.helpers.connections import link_institution

from tests.helpers.schema import list_user_tables
from tsuzuri.exports.records import EXPORTED_TABLES

# Secrets, and bookkeeping that has no meaning outside the server.
INTERNAL_TABLES = {
    "auth_sessions",
    "one_time_codes",
    "pending_connection_choices",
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


def test_export_is_unaffected_by_other_users(user, other_user):
    expected = export_records(user) | {"exportedAt": None}
    link_institution(other_user)
    other_user.post(
        "/groups", json={"name": "家族", "accountIds": [other_user.wallet_id]}
    ).raise_for_status()

    assert export_records(user) | {"exportedAt": None} == expected


def test_export_has_no_field_named_like_a_secret(user):
    link_institution(user)

    text = user.get("/exports/records.json").text

    assert re.findall(r'(?i)"\w*(?:password|credential|token|secret)\w*":', text) == []
