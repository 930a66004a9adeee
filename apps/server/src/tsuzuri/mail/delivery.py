"""At-most-once delivery of the mail queue.

SMTP cannot deliver exactly once: after a crash or a disconnect during DATA, the sender does not
know whether the server kept the message. A row is therefore marked as sent just before DATA, and
goes back into the queue only on an explicit temporary refusal. Any earlier failure is retried.
"""

from datetime import timedelta

import structlog
from email_validator import EmailNotValidError
from sqlalchemy import delete, select, update

from tsuzuri.clock import get_now
from tsuzuri.context import AppContext
from tsuzuri.mail.models import QueuedEmail
from tsuzuri.mail.smtp import (
    MessageRefusedError,
    build_message,
    connect_to_smtp,
    send_content,
    send_envelope,
)

RETRY_DELAY_STEP = timedelta(seconds=30)
MAX_RETRY_DELAY = timedelta(minutes=10)
RETENTION = timedelta(days=7)

logger = structlog.get_logger()


def deliver_queued_emails(context: AppContext) -> None:
    while email := claim_due_email(context):
        try:
            deliver_email(context, email)
        except MessageRefusedError as error:
            # The response text is not logged, because it usually quotes the recipient.
            logger.warning("email_refused", email_id=email.id, smtp_code=error.smtp_code)
            if error.is_permanent:
                dequeue_email(context, email)
        except EmailNotValidError:
            logger.warning("email_recipient_invalid", email_id=email.id)
            dequeue_email(context, email)
        except OSError as error:
            logger.warning("smtp_unavailable", email_id=email.id, error=repr(error))
            return


def claim_due_email(context: AppContext) -> QueuedEmail | None:
    """Return the oldest due e-mail with its next attempt scheduled, so other workers skip it."""
    with context.session_factory.begin() as session:
        email = session.scalar(
            select(QueuedEmail)
            .where(QueuedEmail.next_attempt_at <= get_now())
            .order_by(QueuedEmail.next_attempt_at)
            .limit(1)
            .with_for_update(skip_locked=True)
        )
        if email:
            email.attempt_count += 1
            retry_delay = min(RETRY_DELAY_STEP * email.attempt_count, MAX_RETRY_DELAY)
            email.next_attempt_at = get_now() + retry_delay
        return email


def deliver_email(context: AppContext, email: QueuedEmail) -> None:
    message = build_message(context.settings, email)
    with connect_to_smtp(context.settings) as connection:
        send_envelope(connection, context.settings, email)
        if not dequeue_email(context, email):
            return
        try:
            send_content(connection, message)
        except MessageRefusedError as error:
            if not error.is_permanent:
                requeue_email(context, email)
            raise
    logger.info("email_sent", email_id=email.id)


def dequeue_email(context: AppContext, email: QueuedEmail) -> bool:
    """Erase the content and stop further attempts. Return False if another worker did so first."""
    with context.engine.begin() as connection:
        result = connection.execute(
            update(QueuedEmail)
            .where(QueuedEmail.id == email.id, QueuedEmail.next_attempt_at.is_not(None))
            .values(subject="", body="", next_attempt_at=None)
        )
    return result.rowcount == 1


def requeue_email(context: AppContext, email: QueuedEmail) -> None:
    with context.engine.begin() as connection:
        connection.execute(
            update(QueuedEmail)
            .where(QueuedEmail.id == email.id)
            .values(subject=email.subject, body=email.body, next_attempt_at=email.next_attempt_at)
        )


def delete_expired_emails(context: AppContext) -> None:
    """Delete rows older than RETENTION, including any that could never be delivered."""
    with context.engine.begin() as connection:
        connection.execute(
            delete(QueuedEmail).where(QueuedEmail.created_at < get_now() - RETENTION)
        )
