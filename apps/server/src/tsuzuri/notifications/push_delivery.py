import structlog
from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from tsuzuri.context import AppContext
from tsuzuri.notifications.models import Notification, PushToken
from tsuzuri.notifications.push_sender import InvalidPushTokenError, PushMessage, PushSender
from tsuzuri.notifications.push_tokens import list_active_push_tokens
from tsuzuri.notifications.texts import render_notification
from tsuzuri.users.models import User

logger = structlog.get_logger()


def deliver_pending_pushes(context: AppContext) -> None:
    """Send each push after its claim has committed, so a slow push service holds no lock."""
    push_sender = context.adapters.push_sender
    while notification := claim_pending_notification(context):
        if push_sender is None:
            continue
        with context.session_factory() as session:
            messages = build_push_messages(session, notification)
        for message in messages:
            send_push(context, push_sender, message)


def claim_pending_notification(context: AppContext) -> Notification | None:
    with context.session_factory.begin() as session:
        notification = session.scalar(
            select(Notification)
            .filter_by(is_push_pending=True)
            .order_by(Notification.created_at)
            .limit(1)
            .with_for_update(skip_locked=True)
        )
        if notification:
            notification.is_push_pending = False
        return notification


def build_push_messages(session: Session, notification: Notification) -> list[PushMessage]:
    user = session.get_one(User, notification.user_id)
    text = render_notification(notification, user.language)
    data: dict[str, str] = {"kind": notification.kind.value}
    if notification.transaction_id:
        data["transactionId"] = notification.transaction_id
    if notification.ticket_id:
        data["ticketId"] = notification.ticket_id
    return [
        PushMessage(push_token.platform, push_token.token, text.title, text.body, data)
        for push_token in list_active_push_tokens(session, user_id=user.id)
    ]


def send_push(context: AppContext, push_sender: PushSender, message: PushMessage) -> None:
    try:
        push_sender.send_push(message)
    except InvalidPushTokenError:
        with context.engine.begin() as connection:
            connection.execute(delete(PushToken).where(PushToken.token == message.token))
    except Exception as error:
        # An adapter's message and traceback can quote the payee, so only the type is logged.
        logger.warning("push_failed", platform=message.platform, error_type=type(error).__name__)
