from sqlalchemy.orm import Session

from tsuzuri.accounts.queries import list_accounts
from tsuzuri.adapters import Adapters
from tsuzuri.billing.queries import find_subscription
from tsuzuri.budgets.queries import list_budgets
from tsuzuri.categories.queries import list_categories
from tsuzuri.connections.queries import list_connections
from tsuzuri.goals.queries import list_savings_goals
from tsuzuri.groups.queries import list_groups
from tsuzuri.notifications.queries import get_notification_preferences, list_notifications
from tsuzuri.plans.queries import is_connection_choice_pending
from tsuzuri.sync.schemas import Capabilities, Snapshot
from tsuzuri.users.models import User
from tsuzuri.users.schemas import UserResponse


def build_snapshot(session: Session, user: User, adapters: Adapters) -> Snapshot:
    connections = list_connections(session, user)
    return Snapshot(
        user=UserResponse.model_validate(user),
        capabilities=Capabilities(
            can_link_institutions=adapters.institution_connector is not None,
            can_copy_links=adapters.general_ledger_client is not None,
            can_verify_purchases=adapters.purchase_verifier is not None,
        ),
        subscription=find_subscription(session, user),
        connections=connections,
        is_connection_choice_pending=is_connection_choice_pending(
            session, user, connections=connections
        ),
        accounts=list_accounts(session, user),
        categories=list_categories(session, user),
        groups=list_groups(session, user),
        budgets=list_budgets(session, user),
        savings_goals=list_savings_goals(session, user),
        notification_preferences=get_notification_preferences(session, user),
        notifications=list_notifications(session, user),
    )
