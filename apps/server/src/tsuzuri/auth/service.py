from sqlalchemy import select
from sqlalchemy.exc import IntegrityError
from sqlalchemy.orm import Session

from tsuzuri.accounts.wallet import create_wallet
from tsuzuri.api.errors import ApiError
from tsuzuri.auth.limits import LOGIN_LIMIT
from tsuzuri.auth.passwords import hash_password, is_password_correct
from tsuzuri.context import AppContext
from tsuzuri.rate_limits.service import enforce_rate_limit, reset_rate_limit
from tsuzuri.users.consents import CONSENT_VERSION, record_consent
from tsuzuri.users.models import ConsentKind, Language, User


class EmailTakenError(ApiError):
    status_code = 409
    code = "email_taken"


class InvalidCredentialsError(ApiError):
    status_code = 401
    code = "invalid_credentials"


def flush_unique_email(session: Session) -> None:
    """Write a new or changed `User.email`. The unique index refuses a concurrent duplicate."""
    try:
        session.flush()
    except IntegrityError as error:
        raise EmailTakenError("email is already registered") from error


def lock_user_by_email(session: Session, *, email: str) -> User | None:
    """The lock serializes a login or a reset with a concurrent address change or deletion."""
    user_id = session.scalar(select(User.id).where(User.email == email, User.deleted_at.is_(None)))
    if user_id is None:
        return None
    # Locking by primary key takes the locks in the same order as `begin_revision`.
    user = session.get(User, user_id, with_for_update=True)
    # A deletion replaces the address too.
    return user if user is not None and user.email == email else None


def create_user(session: Session, *, email: str, password: str, language: Language) -> User:
    user = User(
        email=email,
        password_hash=hash_password(password),
        language=language,
        consent_version=CONSENT_VERSION,
        bank_data_consent=True,
    )
    session.add(user)
    flush_unique_email(session)
    for kind in ConsentKind:
        record_consent(session, user, kind=kind, is_granted=True)
    create_wallet(session, user)
    return user


def authenticate_user(session: Session, context: AppContext, *, email: str, password: str) -> User:
    enforce_rate_limit(context, LOGIN_LIMIT, subject=email)
    user = lock_user_by_email(session, email=email)
    is_correct = is_password_correct(password, password_hash=user.password_hash if user else None)
    if user is None or not is_correct:
        raise InvalidCredentialsError("email or password is incorrect")
    reset_rate_limit(context, LOGIN_LIMIT, subject=email)
    return user
