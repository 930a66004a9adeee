from argon2 import PasswordHasher
from argon2.exceptions import VerifyMismatchError
from sqlalchemy import delete, select
from sqlalchemy.exc import IntegrityError
from sqlalchemy.orm import Session

from tsuzuri.accounts.wallet import create_wallet
from tsuzuri.api.errors import ApiError
from tsuzuri.auth.models import AuthSession
from tsuzuri.auth.tokens import TOKEN_LIFETIME
from tsuzuri.clock import get_now
from tsuzuri.users.models import Language, User

CONSENT_VERSION = "2027-01"

password_hasher = PasswordHasher()


class EmailTakenError(ApiError):
    status_code = 409
    code = "email_taken"


class InvalidCredentialsError(ApiError):
    status_code = 401
    code = "invalid_credentials"


def create_user(session: Session, *, email: str, password: str, language: Language) -> User:
    user = User(
        email=email,
        password_hash=password_hasher.hash(password),
        language=language,
        consent_version=CONSENT_VERSION,
        bank_data_consent=True,
    )
    session.add(user)
    try:
        session.flush()
    except IntegrityError as error:
        raise EmailTakenError("email is already registered") from error
    create_wallet(session, user)
    return user


def authenticate_user(session: Session, *, email: str, password: str) -> User:
    user = session.scalar(select(User).where(User.email == email))
    if user is None:
        # Hashing keeps the response time of an unknown address equal to that of a known one.
        password_hasher.hash(password)
        raise InvalidCredentialsError("email or password is incorrect")
    try:
        password_hasher.verify(user.password_hash, password)
    except VerifyMismatchError as error:
        raise InvalidCredentialsError("email or password is incorrect") from error
    return user


def create_auth_session(session: Session, user: User) -> AuthSession:
    auth_session = AuthSession(user_id=user.id, expires_at=get_now() + TOKEN_LIFETIME)
    session.add(auth_session)
    session.flush()
    return auth_session


def renew_auth_session(session: Session, *, auth_session_id: str) -> AuthSession:
    auth_session = session.get_one(AuthSession, auth_session_id)
    auth_session.expires_at = get_now() + TOKEN_LIFETIME
    return auth_session


def revoke_auth_session(session: Session, *, auth_session_id: str) -> None:
    session.execute(delete(AuthSession).where(AuthSession.id == auth_session_id))
