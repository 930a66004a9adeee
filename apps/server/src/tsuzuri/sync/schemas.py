from datetime import date

from tsuzuri.accounts.schemas import AccountResponse
from tsuzuri.api.schema import ApiModel
from tsuzuri.billing.schemas import SubscriptionResponse
from tsuzuri.budgets.schemas import BudgetResponse
from tsuzuri.categories.schemas import CategoryResponse
from tsuzuri.connections.schemas import ConnectionResponse
from tsuzuri.goals.schemas import SavingsGoalResponse
from tsuzuri.groups.schemas import GroupResponse
from tsuzuri.notifications.schemas import NotificationPreferencesResponse, NotificationResponse
from tsuzuri.transactions.schemas import TransactionResponse
from tsuzuri.users.schemas import UserResponse


class Capabilities(ApiModel):
    """Which optional adapters this server has."""

    can_link_institutions: bool
    can_copy_links: bool
    can_verify_purchases: bool


class Snapshot(ApiModel):
    """Every record except transactions. It is small, so any change sends all of it."""

    user: UserResponse
    capabilities: Capabilities
    subscription: SubscriptionResponse | None
    connections: list[ConnectionResponse]
    # A downgrade disabled connections, and the user has not yet chosen which stay active.
    is_connection_choice_pending: bool
    accounts: list[AccountResponse]
    categories: list[CategoryResponse]
    groups: list[GroupResponse]
    budgets: list[BudgetResponse]
    savings_goals: list[SavingsGoalResponse]
    notification_preferences: NotificationPreferencesResponse
    notifications: list[NotificationResponse]


class SyncResponse(ApiModel):
    cursor: str
    # The app discards its cached transactions before it applies this page.
    is_reset: bool = False
    remaining_count: int = 0
    history_start_date: date | None
    transactions: list[TransactionResponse] = []
    deleted_transaction_ids: list[str] = []
    # Sent with the last page, unless nothing changed.
    snapshot: Snapshot | None = None
