from sqlalchemy.orm import Session

from tsuzuri.auth import emails
from tsuzuri.auth.codes import InvalidCodeError, issue_code, redeem_code, revoke_codes
from tsuzuri.auth.limits import LOGIN_LIMIT, PASSWORD_RESET_LIMIT
from tsuzuri.auth.models import CodePurpose
from tsuzuri.auth.passwords import hash_password
from tsuzuri.auth.service import lock_user_by_email
from tsuzuri.auth.sessions import revoke_all_auth_sessions
from tsuzuri.context import AppContext
from tsuzuri.rate_limits.service import enforce_rate_limit, reset_rate_limit
from tsuzuri.users.models import User


def replace_password(
    session: Session, user: User, *, new_password: str, keep_auth_session_id: str | None = None
) -> None:
    """Set the password and revoke the sessions and codes obtained with the previous one."""
    user.password_hash = hash_password(new_password)
    revoke_all_auth_sessions(session, user, keep_id=keep_auth_session_id)
    revoke_codes(session, user)
    if user.is_email_verified:
        emails.enqueue_account_email(session, user, emails.PASSWORD_CHANGED, recipient=user.email)


def send_reset_code(session: Session, context: AppContext, *, email: str) -> None:
    enforce_rate_limit(context, PASSWORD_RESET_LIMIT, subject=email)
    user = lock_user_by_email(session, email=email)
    if user is None:
        return
    if not user.is_email_verified:
        # The address may be a typo that belongs to someone else.
        emails.enqueue_account_email(
            session, user, emails.PASSWORD_RESET_UNAVAILABLE, recipient=email
        )
        return
    code = issue_code(session, context, user, purpose=CodePurpose.PASSWORD_RESET, email=email)
    emails.enqueue_account_email(session, user, emails.PASSWORD_RESET, recipient=email, code=code)


def reset_password(
    session: Session, context: AppContext, *, email: str, code: str, new_password: str
) -> User:
    user = lock_user_by_email(session, email=email)
    if user is None:
        raise InvalidCodeError
    redeem_code(session, context, user, purpose=CodePurpose.PASSWORD_RESET, code=code)
    replace_password(session, user, new_password=new_password)
    reset_rate_limit(context, LOGIN_LIMIT, subject=email)
    return user
