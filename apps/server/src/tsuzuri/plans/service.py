"""Plan changes. Every function expects the caller to hold the user's row lock."""

from datetime import datetime

from sqlalchemy import delete, func, select
from sqlalchemy.orm import Session

from tsuzuri.api.errors import NotFoundError
from tsuzuri.billing.models import Subscription
from tsuzuri.clock import get_now
from tsuzuri.connections.models import Connection, ConnectionStatus
from tsuzuri.connections.service import disable_connections, enable_connections
from tsuzuri.plans.limits import FREE_CONNECTION_LIMIT, enforce_connection_limit
from tsuzuri.plans.models import PendingConnectionChoice, PlanGrant
from tsuzuri.users.models import Plan, User


def find_premium_end(session: Session, user: User) -> datetime | None:
    """Return the latest future end among the subscription and the grants."""
    subscription = session.get(Subscription, user.id)
    end_times = [
        subscription.premium_until if subscription else None,
        session.scalar(select(func.max(PlanGrant.expires_at)).filter_by(user_id=user.id)),
    ]
    return max((end for end in end_times if end and end > get_now()), default=None)


def clear_connection_choice(session: Session, user: User) -> None:
    session.execute(delete(PendingConnectionChoice).filter_by(user_id=user.id))


def disable_surplus_connections(session: Session, user: User) -> None:
    """Keep the oldest connections active until the user chooses."""
    active_ids = session.scalars(
        select(Connection.id)
        .where(Connection.user_id == user.id, Connection.status != ConnectionStatus.DISABLED)
        .order_by(Connection.created_at)
    ).all()
    if len(active_ids) > FREE_CONNECTION_LIMIT:
        disable_connections(session, user, keep_ids=set(active_ids[:FREE_CONNECTION_LIMIT]))
        session.merge(PendingConnectionChoice(user_id=user.id))


def refresh_plan(session: Session, user: User) -> None:
    """Recompute `user.premium_until` and apply the resulting upgrade or downgrade."""
    user.premium_until = find_premium_end(session, user)
    # A deleted user's connections have no credentials and must stay disabled until the purge.
    if user.deleted_at is not None:
        return
    if user.plan == Plan.PREMIUM:
        enable_connections(session, user)
        clear_connection_choice(session, user)
    else:
        disable_surplus_connections(session, user)


def choose_connections(session: Session, user: User, *, connection_ids: set[str]) -> None:
    """Make `connection_ids` the active connections. Premium has nothing to disable."""
    owned_ids = session.scalars(select(Connection.id).where(Connection.user_id == user.id))
    if unknown_ids := connection_ids.difference(owned_ids):
        raise NotFoundError(f"Connection {min(unknown_ids)} does not exist")
    if user.plan == Plan.FREE:
        enforce_connection_limit(user, new_active_count=len(connection_ids))
        disable_connections(session, user, keep_ids=connection_ids)
        clear_connection_choice(session, user)
