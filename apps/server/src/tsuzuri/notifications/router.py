from fastapi import APIRouter

from tsuzuri.api.dependencies import DatabaseSession
from tsuzuri.auth.dependencies import AuthSessionId, CurrentUser, LockedUser
from tsuzuri.notifications.inbox import mark_inbox_read
from tsuzuri.notifications.preferences import update_preferences
from tsuzuri.notifications.push_tokens import store_push_token
from tsuzuri.notifications.schemas import (
    MarkReadRequest,
    NotificationPreferencesResponse,
    NotificationPreferencesUpdate,
    PushTokenRequest,
)

router = APIRouter(prefix="/notifications", tags=["notifications"])


@router.patch("/preferences")
def update_notification_preferences(
    body: NotificationPreferencesUpdate, user: LockedUser, session: DatabaseSession
) -> NotificationPreferencesResponse:
    return update_preferences(session, user, body)


@router.post("/read", status_code=204)
def mark_notifications_read(
    body: MarkReadRequest, user: LockedUser, session: DatabaseSession
) -> None:
    mark_inbox_read(session, user, newest_id=body.newest_id)


@router.put("/push-token", status_code=204)
def register_push_token(
    body: PushTokenRequest,
    _user: CurrentUser,
    auth_session_id: AuthSessionId,
    session: DatabaseSession,
) -> None:
    store_push_token(
        session, auth_session_id=auth_session_id, platform=body.platform, token=body.token
    )
