from fastapi import APIRouter, Request

from dev.smtp_sink import ReceivedEmail, SmtpSink

router = APIRouter()


@router.get("/emails")
def list_received_emails(recipient: str, request: Request) -> list[ReceivedEmail]:
    """Take no token, because a password reset is read while signed out."""
    smtp_sink: SmtpSink = request.app.state.smtp_sink
    return smtp_sink.list_emails(recipient)
