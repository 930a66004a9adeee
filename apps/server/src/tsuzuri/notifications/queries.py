from sqlalchemy import select
from sqlalchemy.orm import Session

from tsuzuri.clock import get_now
from tsuzuri.notifications.inbox import RETENTION
from tsuzuri.notifications.models import Notification, NotificationPreferences
from tsuzuri.notifications.schemas import NotificationPreferencesResponse, NotificationResponse
from tsuzuri.notifications.texts import render_notification
from tsuzuri.users.models import Language, User

INBOX_SIZE = 50


def get_notification_preferences(session: Session, user: User) -> NotificationPreferencesResponse:
    preferences = session.get(NotificationPreferences, user.id)
    return NotificationPreferencesResponse.model_validate(preferences or {})


def list_notifications(session: Session, user: User) -> list[NotificationResponse]:
    query = (
        select(Notification)
        .where(Notification.user_id == user.id, Notification.created_at >= get_now() - RETENTION)
        .order_by(Notification.created_at.desc())
        .limit(INBOX_SIZE)
    )
    return [build_notification_response(row, user.language) for row in session.scalars(query)]


def build_notification_response(
    notification: Notification, language: Language
) -> NotificationResponse:
    text = render_notification(notification, language)
    return NotificationResponse(
        id=notification.id,
        kind=notification.kind,
        title=text.title,
        body=text.body,
        transaction_id=notification.transaction_id,
        ticket_id=notification.ticket_id,
        created_at=notification.created_at,
        read_at=notification.read_at,
    )
