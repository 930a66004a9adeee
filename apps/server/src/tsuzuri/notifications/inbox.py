from datetime import timedelta
from typing import Any

from sqlalchemy import delete, update
from sqlalchemy.orm import Session

from tsuzuri.clock import get_now
from tsuzuri.database.ownership import get_owned
from tsuzuri.notifications.models import Notification, NotificationKind
from tsuzuri.users.models import User

# Over two ledger months, so that a deduplication key is kept until its month is no longer checked.
RETENTION = timedelta(days=90)


def add_notification(
    session: Session,
    user: User,
    *,
    kind: NotificationKind,
    parameters: dict[str, Any],
    should_push: bool = True,
    transaction_id: str | None = None,
    deduplication_key: str | None = None,
) -> None:
    """Add a notification and delete the user's expired ones. The caller holds the user's lock."""
    session.execute(
        delete(Notification).where(
            Notification.user_id == user.id, Notification.created_at < get_now() - RETENTION
        )
    )
    session.add(
        Notification(
            user_id=user.id,
            kind=kind,
            parameters=parameters,
            transaction_id=transaction_id,
            deduplication_key=deduplication_key,
            is_push_pending=should_push,
        )
    )


def mark_inbox_read(session: Session, user: User, *, newest_id: str) -> None:
    """Mark the notification `newest_id` and all earlier ones."""
    newest = get_owned(session, Notification, user_id=user.id, row_id=newest_id)
    session.execute(
        update(Notification)
        .where(
            Notification.user_id == user.id,
            Notification.created_at <= newest.created_at,
            Notification.read_at.is_(None),
        )
        .values(read_at=get_now())
    )


def mark_login_errors_read(session: Session, user: User, *, connection_id: str) -> None:
    session.execute(
        update(Notification)
        .where(
            Notification.user_id == user.id,
            Notification.kind == NotificationKind.LOGIN_ERROR,
            Notification.parameters["connection_id"].as_string() == connection_id,
            Notification.read_at.is_(None),
        )
        .values(read_at=get_now(), is_push_pending=False)
    )
