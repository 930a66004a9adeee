from collections.abc import Sequence

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from tsuzuri.accounts.models import Account
from tsuzuri.connections.models import Connection
from tsuzuri.mail.queue import Email, enqueue_emails
from tsuzuri.notifications.texts import (
    LARGE_MOVEMENT,
    LARGE_MOVEMENT_UNVERIFIED,
    format_signed_yen,
    format_yen,
)
from tsuzuri.transactions.models import Transaction
from tsuzuri.users.models import User


def enqueue_large_movement_emails(
    session: Session,
    user: User,
    *,
    connection: Connection,
    transaction_ids: Sequence[str],
    threshold_jpy: int,
) -> None:
    """Queue one e-mail per transaction whose absolute amount reaches `threshold_jpy`."""
    query = (
        select(Transaction, Account.name)
        .join(Account, Account.id == Transaction.account_id)
        .where(
            Transaction.user_id == user.id,
            Transaction.id.in_(transaction_ids),
            func.abs(Transaction.amount_jpy) >= threshold_jpy,
        )
    )
    templates = LARGE_MOVEMENT if user.is_email_verified else LARGE_MOVEMENT_UNVERIFIED
    emails = []
    for transaction, account_name in session.execute(query):
        text = templates[user.language].fill(
            threshold=format_yen(threshold_jpy),
            date=transaction.date,
            institution=connection.institution_name,
            account=account_name,
            # A line break in a payee could otherwise pass for another line of the e-mail.
            payee=" ".join(transaction.payee.split()),
            amount=format_signed_yen(transaction.amount_jpy),
        )
        deduplication_key = f"large_movement:{transaction.id}"
        emails.append(Email(user.id, user.email, text.title, text.body, deduplication_key))
    enqueue_emails(session, emails)
