from typing import cast

from fastapi import APIRouter, Request
from sqlalchemy import select

from dev.smtp_sink import ReceivedEmail, SmtpSink
from dev.stand_ins.push_sender import StandInPushSender
from tsuzuri.api.dependencies import Context, DatabaseSession
from tsuzuri.auth.dependencies import AuthSessionId, CurrentUser
from tsuzuri.notifications.models import PushToken
from tsuzuri.notifications.push_sender import PushMessage

router = APIRouter()


@router.get("/emails")
def list_received_emails(recipient: str, request: Request) -> list[ReceivedEmail]:
    """Unauthenticated, because a password reset code is read while signed out."""
    smtp_sink: SmtpSink = request.app.state.smtp_sink
    return smtp_sink.list_emails(recipient)


@router.post("/pushes/take")
def pop_pushes(
    _user: CurrentUser, auth_session_id: AuthSessionId, session: DatabaseSession, context: Context
) -> list[PushMessage]:
    """Return and remove the pushes that were sent to the calling device."""
    token = session.scalar(select(PushToken.token).filter_by(auth_session_id=auth_session_id))
    push_sender = cast(StandInPushSender, context.adapters.push_sender)
    return push_sender.pop_messages(token) if token else []
