"""Verification and change of address: a code sent to an address sets it as `User.email`."""

from sqlalchemy.orm import Session

from tsuzuri.auth import emails
from tsuzuri.auth.codes import issue_code, redeem_code, revoke_codes
from tsuzuri.auth.limits import EMAIL_CONFIRMATION_LIMIT
from tsuzuri.auth.models import CodePurpose
from tsuzuri.auth.service import flush_unique_email
from tsuzuri.clock import get_now
from tsuzuri.context import AppContext
from tsuzuri.rate_limits.service import enforce_rate_limit
from tsuzuri.users.models import User


def send_confirmation_code(
    session: Session, context: AppContext, user: User, *, email: str
) -> None:
    enforce_rate_limit(context, EMAIL_CONFIRMATION_LIMIT, subject=user.id)
    code = issue_code(session, context, user, purpose=CodePurpose.EMAIL_CONFIRMATION, email=email)
    emails.enqueue_account_email(
        session, user, emails.EMAIL_CONFIRMATION, recipient=email, code=code
    )


def confirm_email(session: Session, context: AppContext, user: User, *, code: str) -> None:
    email = redeem_code(session, context, user, purpose=CodePurpose.EMAIL_CONFIRMATION, code=code)
    if email != user.email and user.is_email_verified:
        emails.enqueue_account_email(session, user, emails.EMAIL_CHANGED, recipient=user.email)
    # A reset code that went to the previous address must stop working.
    revoke_codes(session, user)
    user.email = email
    user.email_verified_at = get_now()
    flush_unique_email(session)
