from dataclasses import dataclass
from email import message_from_bytes
from email.policy import default as default_policy
from typing import Any

from aiosmtpd.controller import Controller
from aiosmtpd.smtp import SMTP, Envelope, Session


@dataclass(frozen=True)
class ReceivedEmail:
    recipient: str
    subject: str
    body: str
    headers: dict[str, str]


class SmtpSink:
    """An SMTP server on the loopback interface that keeps each message in memory."""

    def __init__(self, *, port: int, **smtp_options: Any) -> None:
        self.emails: list[ReceivedEmail] = []
        self.controller = Controller(self, hostname="127.0.0.1", port=port, **smtp_options)

    def start(self) -> None:
        self.controller.start()

    def stop(self) -> None:
        self.controller.stop()

    def list_emails(self, recipient: str) -> list[ReceivedEmail]:
        return [email for email in self.emails if email.recipient == recipient]

    async def handle_DATA(self, server: SMTP, session: Session, envelope: Envelope) -> str:  # noqa: N802
        message = message_from_bytes(envelope.original_content or b"", policy=default_policy)
        body = message.get_content().replace("\r\n", "\n")
        headers = {name: str(value) for name, value in message.items()}
        for recipient in envelope.rcpt_tos:
            self.emails.append(ReceivedEmail(recipient, headers["Subject"], body, headers))
        return "250 OK"
