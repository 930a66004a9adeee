import smtplib
import ssl
from collections.abc import Iterator
from contextlib import closing, contextmanager, suppress
from email.headerregistry import Address
from email.message import EmailMessage
from email.policy import SMTP
from email.utils import format_datetime

from email_validator import validate_email

from tsuzuri.mail.models import QueuedEmail
from tsuzuri.settings import Settings, SmtpSecurity

TIMEOUT_SECONDS = 15
FIRST_ERROR_CODE = 400
FIRST_PERMANENT_ERROR_CODE = 500


class MessageRefusedError(smtplib.SMTPResponseException):
    """The server refused this recipient or content, and has therefore not delivered it."""

    @property
    def is_permanent(self) -> bool:
        return self.smtp_code >= FIRST_PERMANENT_ERROR_CODE


@contextmanager
def connect_to_smtp(settings: Settings) -> Iterator[smtplib.SMTP]:
    """Yield an authenticated connection. The server's certificate and host name are verified."""
    host, port = settings.smtp_host, settings.smtp_port
    if settings.smtp_security == SmtpSecurity.TLS:
        connection: smtplib.SMTP = smtplib.SMTP_SSL(
            host, port, timeout=TIMEOUT_SECONDS, context=ssl.create_default_context()
        )
    else:
        connection = smtplib.SMTP(host, port, timeout=TIMEOUT_SECONDS)
    with closing(connection):
        if settings.smtp_security == SmtpSecurity.STARTTLS:
            connection.starttls(context=ssl.create_default_context())
        connection.ehlo_or_helo_if_needed()
        if settings.smtp_username:
            connection.login(settings.smtp_username, settings.smtp_password.get_secret_value())
        yield connection
        # The outcome of the delivery is already known, so a failed QUIT changes nothing.
        with suppress(OSError):
            connection.quit()


def get_ascii_address(address: str) -> str:
    """Encode an international domain name. A non-ASCII local part raises EmailNotValidError."""
    return str(
        validate_email(address, allow_smtputf8=False, check_deliverability=False).ascii_email
    )


def send_envelope(connection: smtplib.SMTP, settings: Settings, email: QueuedEmail) -> None:
    sender = settings.mail_from.email
    code, response = connection.mail(sender)
    if code >= FIRST_ERROR_CODE:
        raise smtplib.SMTPSenderRefused(code, response, sender)
    code, response = connection.rcpt(get_ascii_address(email.recipient))
    if code >= FIRST_ERROR_CODE:
        raise MessageRefusedError(code, response)


def send_content(connection: smtplib.SMTP, message: bytes) -> None:
    try:
        code, response = connection.data(message)
    except smtplib.SMTPDataError as error:
        raise MessageRefusedError(error.smtp_code, error.smtp_error) from error
    if code >= FIRST_ERROR_CODE:
        raise MessageRefusedError(code, response)


def build_message(settings: Settings, email: QueuedEmail) -> bytes:
    sender = Address(settings.mail_from.name, addr_spec=settings.mail_from.email)
    message = EmailMessage(policy=SMTP)
    message["From"] = sender
    message["To"] = get_ascii_address(email.recipient)
    message["Subject"] = email.subject
    message["Date"] = format_datetime(email.created_at)
    message["Message-ID"] = f"<{email.id}@{sender.domain}>"
    message["Auto-Submitted"] = "auto-generated"
    message.set_content(email.body, cte="base64")
    return message.as_bytes()
