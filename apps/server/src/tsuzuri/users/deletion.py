from sqlalchemy import delete
from sqlalchemy.orm import Session

from tsuzuri.auth.codes import revoke_codes
from tsuzuri.auth.sessions import revoke_all_auth_sessions
from tsuzuri.clock import get_now
from tsuzuri.connections.service import delete_all_credentials
from tsuzuri.context import AppContext
from tsuzuri.mail.queue import delete_user_emails
from tsuzuri.users.batches import process_users
from tsuzuri.users.models import User


def mark_user_deleted(session: Session, user: User) -> None:
    """End all access now. Deleting a large ledger is slow, so the worker does that."""
    revoke_all_auth_sessions(session, user)
    revoke_codes(session, user)
    delete_all_credentials(session, user)
    delete_user_emails(session, user_id=user.id)
    user.deleted_at = get_now()
    user.bank_data_consent = False
    # Releases the address for a new sign-up. `.invalid` is a reserved, undeliverable domain.
    user.email = f"{user.id}@deleted.invalid"
    user.email_verified_at = None


def purge_user(session: Session, user: User) -> None:
    """Foreign keys cascade to every other record."""
    session.execute(delete(User).where(User.id == user.id))


def purge_deleted_users(context: AppContext) -> None:
    process_users(context, purge_user, where=User.deleted_at.is_not(None))
