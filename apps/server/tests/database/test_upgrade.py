"""Upgrades revision_0001.sql, which holds one household.

Bank import: a salary of 300,000, a card settlement of 50,000 and a marked transfer of 20,000.
Card import: 20,000 in April, and 4,000 in May with a merged entry. Wallet: an entry of 580 that
taught a rule, then a count of 12,000. Also a disabled connection and a preview with a 4,100 row.
"""

from pathlib import Path

import pytest

from tests.helpers.api_user import PASSWORD, ApiUser
from tests.helpers.ledger import get_totals
from tests.helpers.migrations import create_database_at_revision
from tests.helpers.statements import (
    build_bank_file,
    list_amounts,
    preview_file,
    start_import,
    undo_import,
)
from tsuzuri.bills.jobs import recalculate_migrated_ledgers
from tsuzuri.connections.jobs import sync_due_connections
from tsuzuri.database.migration import migrate_database

DUMP_PATH = Path(__file__).with_name("revision_0001.sql")
EMAIL = "household@example.com"
CURSOR_BEFORE_UPGRADE = "free_10"
CARD_IMPORT_ID = "4a8f6909-cc3d-4212-ab66-37713d6c6b57"
PREVIEW_ID = "c4e843a4-f41f-473d-8fc6-d77d41de5253"
CONNECTION_ID = "977957e9-3215-496e-b29d-703c47fe643c"


class StoredUser(ApiUser):
    def fetch_token(self, signup_body):
        body = {"email": signup_body["email"], "password": PASSWORD}
        return self.post("/auth/login", json=body).raise_for_status().json()["token"]


@pytest.fixture
def database_url():
    with create_database_at_revision("0001") as engine:
        with engine.begin() as connection:
            connection.exec_driver_sql("SET foreign_key_checks = 0")
            for statement in DUMP_PATH.read_text(encoding="utf-8").splitlines()[1:]:
                connection.exec_driver_sql(statement, execution_options={"no_parameters": True})
            connection.exec_driver_sql("SET foreign_key_checks = 1")
        migrate_database(engine)
        yield engine.url.render_as_string(hide_password=False)


@pytest.fixture
def user(app, context):
    recalculate_migrated_ledgers(context)
    return StoredUser(app, email=EMAIL)


def test_partly_imported_bill_counts_once(user):
    assert get_totals(user) == (54580, 300000)


def test_card_owes_only_its_unpaid_purchase(user):
    balances = {each["name"]: each["balanceJpy"] for each in user.get_snapshot()["accounts"]}

    assert balances == {"財布": 12000, "三菱UFJ銀行": 430000, "楽天カード": -4000}


def test_device_with_an_old_cursor_receives_only_the_recalculated_rows(user):
    changes = user.sync(CURSOR_BEFORE_UPGRADE)

    rows = sorted((row["amountJpy"], row["kind"]) for row in changes["transactions"])
    assert (changes["isReset"], rows) == (False, [(-50000, "transfer"), (-30000, "expense")])


def test_stored_rule_is_a_category_rule(user):
    rules = user.get("/rules").raise_for_status().json()

    assert [(rule["payee"], rule["categoryId"], rule["isTransfer"]) for rule in rules] == [
        ("こもれび堂", "food", False)
    ]


def test_export_holds_every_row(user):
    records = user.get("/exports/records.json").raise_for_status().json()

    amounts = sorted(row["amountJpy"] for row in records["transactions"])
    assert amounts == [-50000, -30000, -20000, -20000, -4000, -580, 12580, 300000]


def test_file_that_was_imported_before_adds_no_row(user):
    content = build_bank_file("2026/5/25,給料,カ）アオバ,,300000,500000,,,")

    assert preview_file(user, content)["newCount"] == 0


def test_stored_preview_can_be_imported(user):
    start_import(user, PREVIEW_ID)

    assert -4100 in list_amounts(user)


def test_undo_of_a_stored_import_restores_its_merged_entry(user):
    undo_import(user, {"id": CARD_IMPORT_ID})

    rows = [row for row in user.list_transactions() if row["date"] < "2026-05-25"]
    assert [(row["source"], row["memo"]) for row in rows] == [("manual", "棚")]


def test_disabled_connection_syncs_with_its_stored_credentials(user, context):
    user.put("/plan/connections", json={"connectionIds": [CONNECTION_ID]}).raise_for_status()

    sync_due_connections(context)

    assert [each["status"] for each in user.get_snapshot()["connections"]] == ["ok"]
