from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from tsuzuri.auth.codes import revoke_codes
from tsuzuri.auth.sessions import revoke_all_auth_sessions
from tsuzuri.clock import get_now
from tsuzuri.connections.service import delete_all_credentials
from tsuzuri.context import AppContext
from tsuzuri.users.models import User


def mark_user_deleted(session: Session, user: User) -> None:
    """End all access now. Deleting a large ledger is slow, so the worker does that."""
    revoke_all_auth_sessions(session, user)
    revoke_codes(session, user)
    delete_all_credentials(session, user)
    user.deleted_at = get_now()
    user.bank_data_consent = False
    # Frees the address for a new sign-up. The `.invalid` domain is reserved and takes no mail.
    user.email = f"{user.id}@deleted.invalid"
    user.email_verified_at = None


def purge_deleted_users(context: AppContext) -> None:
    """Delete each marked user in its own transaction; foreign keys cascade to every record."""
    next_user_id = (
        select(User.id)
        .where(User.deleted_at.is_not(None))
        .limit(1)
        .with_for_update(skip_locked=True)
    )
    while True:
        with context.engine.begin() as connection:
            user_id = connection.scalar(next_user_id)
            if user_id is None:
                return
            connection.execute(delete(User).where(User.id == user_id))
