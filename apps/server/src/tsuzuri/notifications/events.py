from collections.abc import Sequence

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from tsuzuri.connections.models import Connection
from tsuzuri.notifications.inbox import add_notification
from tsuzuri.notifications.large_movements import enqueue_large_movement_emails
from tsuzuri.notifications.models import NotificationKind
from tsuzuri.notifications.queries import get_notification_preferences
from tsuzuri.notifications.texts import format_signed_yen
from tsuzuri.support.models import SupportTicket
from tsuzuri.transactions.models import Transaction
from tsuzuri.users.models import Plan, User


def notify_new_transactions(
    session: Session, user: User, *, connection: Connection, transaction_ids: Sequence[str]
) -> None:
    """Add one notification for all of `transaction_ids`. The caller holds the user's lock."""
    preferences = get_notification_preferences(session, user)
    largest_row = session.scalars(
        select(Transaction)
        .where(Transaction.user_id == user.id, Transaction.id.in_(transaction_ids))
        .order_by(func.abs(Transaction.amount_jpy).desc())
        .limit(1)
    ).one()
    add_notification(
        session,
        user,
        kind=NotificationKind.NEW_TRANSACTIONS,
        parameters={
            "institution": connection.institution_name,
            "count": len(transaction_ids),
            "payee": largest_row.merchant_name or largest_row.payee,
            "amount": format_signed_yen(largest_row.amount_jpy),
        },
        should_push=preferences.push_new_tx,
        transaction_id=largest_row.id if len(transaction_ids) == 1 else None,
    )
    if preferences.alert_email_on and user.plan == Plan.PREMIUM:
        enqueue_large_movement_emails(
            session,
            user,
            connection=connection,
            transaction_ids=transaction_ids,
            threshold_jpy=preferences.alert_threshold_jpy,
        )


def notify_login_error(session: Session, user: User, *, connection: Connection) -> None:
    """The caller holds the user's lock."""
    add_notification(
        session,
        user,
        kind=NotificationKind.LOGIN_ERROR,
        parameters={"institution": connection.institution_name, "connection_id": connection.id},
    )


def notify_support_reply(session: Session, user: User, *, ticket: SupportTicket) -> None:
    """The caller holds the user's lock."""
    add_notification(
        session,
        user,
        kind=NotificationKind.SUPPORT_REPLY,
        parameters={"ticket_id": ticket.id, "subject": ticket.subject},
    )
