from sqlalchemy import select
from sqlalchemy.orm import Session

from tsuzuri.notifications.models import Notification, NotificationPreferences
from tsuzuri.notifications.schemas import NotificationPreferencesResponse, NotificationResponse
from tsuzuri.users.models import User

INBOX_SIZE = 50


def get_notification_preferences(session: Session, user: User) -> NotificationPreferencesResponse:
    preferences = session.get(NotificationPreferences, user.id)
    return NotificationPreferencesResponse.model_validate(preferences or {})


def list_notifications(session: Session, user: User) -> list[NotificationResponse]:
    query = (
        select(Notification)
        .where(Notification.user_id == user.id)
        .order_by(Notification.created_at.desc())
        .limit(INBOX_SIZE)
    )
    return [NotificationResponse.model_validate(row) for row in session.scalars(query)]
