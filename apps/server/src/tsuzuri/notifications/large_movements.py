import hashlib
import json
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


def build_deduplication_key(account: Account, transaction: Transaction) -> str:
    """Hash the institution's ids. `transaction.id` changes if a relink stores the row again."""
    external_ids = [account.institution_id, account.external_id, transaction.external_id]
    return f"large_movement:{hashlib.sha256(json.dumps(external_ids).encode()).hexdigest()}"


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
        select(Transaction, Account)
        .join(Account, Account.id == Transaction.account_id)
        .where(
            Transaction.user_id == user.id,
            Transaction.id.in_(transaction_ids),
            func.abs(Transaction.amount_jpy) >= threshold_jpy,
        )
    )
    templates = LARGE_MOVEMENT if user.is_email_verified else LARGE_MOVEMENT_UNVERIFIED
    emails = []
    for transaction, account in session.execute(query):
        text = templates[user.language].fill(
            threshold=format_yen(threshold_jpy),
            date=transaction.date,
            institution=connection.institution_name,
            account=account.name,
            # A line break in a payee would otherwise add a line to the e-mail.
            payee=" ".join(transaction.payee.split()),
            amount=format_signed_yen(transaction.amount_jpy),
        )
        deduplication_key = build_deduplication_key(account, transaction)
        emails.append(Email(user.id, user.email, text.title, text.body, deduplication_key))
    enqueue_emails(session, emails)
