"""For each operation that takes a record's id, a request that succeeds for the records' owner."""

from tests.helpers.connections import LOGIN_ID, PASSWORD
from tests.helpers.owned_records import GOAL, STATEMENT
from tsuzuri.clock import get_today


def build_entry_fields(records):
    return {
        "accountId": records.user.wallet_id,
        "transferAccountId": records.account_id,
        "categoryId": records.category_id,
        "kind": "transfer",
    }


VALID_REQUEST_BUILDERS = {
    "rename_account": lambda records: {"account_id": records.account_id, "name": "旅費"},
    "delete_account": lambda records: {"account_id": records.account_id},
    "set_account_balance": lambda records: {
        "account_id": records.account_id,
        "balanceJpy": 5_000,
        "date": get_today().isoformat(),
    },
    "get_asset_history": lambda records: {"groupId": records.group_id},
    "choose_active_connections": lambda records: {"connectionIds": [records.connection_id]},
    "set_budget_limits": lambda records: {
        "month": f"{get_today():%Y-%m}",
        "limits": [{"categoryId": records.category_id, "limitJpy": 5_000}],
    },
    "create_category": lambda records: {"name": "えさ", "parentId": records.category_id},
    "rename_category": lambda records: {"category_id": records.category_id, "name": "犬"},
    "delete_category": lambda records: {
        "category_id": records.category_id,
        "destinationId": records.create_record("/categories", name="趣味"),
    },
    "accept_merge": lambda records: records.merge_pair,
    "dismiss_merge": lambda records: records.merge_pair,
    "refresh_connection": lambda records: {"connection_id": records.connection_id},
    "relink_connection": lambda records: {
        "connection_id": records.connection_id,
        "loginId": LOGIN_ID,
        "password": PASSWORD,
    },
    "delete_connection": lambda records: {"connection_id": records.connection_id},
    "create_savings_goal": lambda records: {**GOAL, "accountId": records.account_id},
    "update_savings_goal": lambda records: {
        **GOAL,
        "goal_id": records.goal_id,
        "accountId": records.account_id,
    },
    "delete_savings_goal": lambda records: {"goal_id": records.goal_id},
    "list_goal_contributions": lambda records: {"goal_id": records.goal_id},
    "create_goal_contribution": lambda records: {
        "goal_id": records.goal_id,
        "date": get_today().isoformat(),
        "amountJpy": 1_000,
    },
    "delete_goal_contribution": lambda records: {
        "goal_id": records.goal_id,
        "contribution_id": records.contribution_id,
    },
    "create_group": lambda records: {"name": "仕事", "accountIds": [records.account_id]},
    "update_group": lambda records: {
        "group_id": records.group_id,
        "accountIds": [records.account_id],
    },
    "delete_group": lambda records: {"group_id": records.group_id},
    "preview_import": lambda records: {"file": STATEMENT, "accountId": records.account_id},
    "get_import": lambda records: {"import_id": records.import_id},
    "map_import_accounts": lambda records: {
        "import_id": records.import_id,
        "accountIds": [records.account_id],
    },
    "start_import": lambda records: {"import_id": records.import_id},
    "undo_import": lambda records: {"import_id": records.completed_import_id},
    "mark_notifications_read": lambda records: {"newestId": records.notification_id},
    "update_rule": lambda records: {"rule_id": records.rule_id, "categoryId": records.category_id},
    "delete_rule": lambda records: {"rule_id": records.rule_id},
    "create_ticket_message": lambda records: {"ticket_id": records.ticket_id, "body": "追記"},
    "create_transaction": lambda records: records.user.build_entry(**build_entry_fields(records)),
    "update_transaction": lambda records: {
        **build_entry_fields(records),
        "transaction_id": records.transaction_id,
    },
    "delete_transaction": lambda records: {"transaction_id": records.transaction_id},
}
