from typing import Any

from pydantic.alias_generators import to_camel
from pydantic_core import to_json
from sqlalchemy import ColumnElement, Table, select
from sqlalchemy.orm import Session

from tsuzuri.clock import get_now
from tsuzuri.database.base import Base
from tsuzuri.database.json_rows import fetch_json_rows
from tsuzuri.users.models import User

FORMAT_VERSION = 1

# A test fails until a new table with users' rows is listed here or named as internal.
EXPORTED_TABLES = [
    "users",
    "consent_records",
    "connections",
    "accounts",
    "daily_balances",
    "account_groups",
    "account_group_members",
    "transactions",
    "imports",
    "import_accounts",
    "merged_entries",
    "merge_dismissals",
    "user_categories",
    "category_rules",
    "budgets",
    "savings_goals",
    "goal_contributions",
    "notification_preferences",
    "notifications",
    "subscriptions",
    "plan_grants",
    "partner_pseudonyms",
    "support_tickets",
    "support_messages",
]
OMITTED_COLUMNS = {
    # Secrets.
    "password_hash",
    "credential_ref",
    "purchase_token",
    # The staff member's address.
    "granted_by",
    # Internal state.
    "user_id",
    "revision",
    "needs_recalculation",
    "deleted_at",
    "payload",
    "duplicate_keys",
    "file_rows",
    "annotations",
}


def build_owner_condition(table: Table, user: User) -> ColumnElement[bool]:
    if table is User.__table__:
        return table.c.id == user.id
    if "user_id" in table.c:
        return table.c.user_id == user.id
    parent_key = next(key for key in table.foreign_keys if "user_id" in key.column.table.c)
    return parent_key.parent.in_(
        select(parent_key.column).where(parent_key.column.table.c.user_id == user.id)
    )


def list_records(session: Session, user: User, table: Table) -> list[dict[str, Any]]:
    columns = [
        column.label(to_camel(column.name))
        for column in table.c
        if column.name not in OMITTED_COLUMNS
    ]
    return fetch_json_rows(session, select(*columns).where(build_owner_condition(table, user)))


def build_records_json(session: Session, user: User) -> bytes:
    tables = {
        to_camel(name): list_records(session, user, Base.metadata.tables[name])
        for name in EXPORTED_TABLES
    }
    return to_json({"formatVersion": FORMAT_VERSION, "exportedAt": get_now(), **tables})
