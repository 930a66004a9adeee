from sqlalchemy.orm import Session

from tsuzuri.notifications.models import NotificationPreferences
from tsuzuri.notifications.queries import get_notification_preferences
from tsuzuri.notifications.schemas import (
    NotificationPreferencesResponse,
    NotificationPreferencesUpdate,
)
from tsuzuri.plans.limits import require_premium
from tsuzuri.users.models import User

PREMIUM_FIELDS = ("alert_email_on", "budget_alert_on", "monthly_summary_on")


def update_preferences(
    session: Session, user: User, update: NotificationPreferencesUpdate
) -> NotificationPreferencesResponse:
    changes = update.model_dump(exclude_unset=True)
    if any(changes.get(field) for field in PREMIUM_FIELDS):
        require_premium(user, feature="notifications")
    preferences = get_notification_preferences(session, user).model_copy(update=changes)
    session.merge(NotificationPreferences(user_id=user.id, **preferences.model_dump()))
    return preferences
