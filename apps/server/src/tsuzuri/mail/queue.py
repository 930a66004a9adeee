from collections.abc import Sequence
from dataclasses import asdict, dataclass

from sqlalchemy import delete
from sqlalchemy.dialects.mysql import insert
from sqlalchemy.orm import Session

from tsuzuri.clock import get_now
from tsuzuri.mail.models import MAX_SUBJECT_LENGTH, QueuedEmail


@dataclass(frozen=True)
class Email:
    user_id: str
    recipient: str
    subject: str
    body: str
    # A second e-mail to the same user with the same key is discarded.
    deduplication_key: str | None = None


def enqueue_emails(session: Session, emails: Sequence[Email]) -> None:
    """Queue `emails` in the caller's transaction. The worker delivers them after the commit."""
    if not emails:
        return
    rows = [
        asdict(email) | {"subject": normalize_subject(email.subject), "next_attempt_at": get_now()}
        for email in emails
    ]
    session.execute(insert(QueuedEmail).values(rows).on_duplicate_key_update(id=QueuedEmail.id))


def enqueue_email(
    session: Session,
    *,
    user_id: str,
    recipient: str,
    subject: str,
    body: str,
    deduplication_key: str | None = None,
) -> None:
    enqueue_emails(session, [Email(user_id, recipient, subject, body, deduplication_key)])


def normalize_subject(subject: str) -> str:
    """Return one line. "=?" is split so that no mail parser decodes it as an RFC 2047 word."""
    return " ".join(subject.split()).replace("=?", "= ?")[:MAX_SUBJECT_LENGTH]


def delete_user_emails(session: Session, *, user_id: str) -> None:
    session.execute(delete(QueuedEmail).where(QueuedEmail.user_id == user_id))
