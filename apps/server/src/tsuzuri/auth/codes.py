import hmac
import secrets
from datetime import timedelta

from sqlalchemy import delete, select, update
from sqlalchemy.orm import Session

from tsuzuri.api.errors import ApiError
from tsuzuri.auth.models import CodePurpose, OneTimeCode
from tsuzuri.clock import get_now
from tsuzuri.context import AppContext
from tsuzuri.users.models import User

CODE_LIFETIME_MINUTES = 15
MAX_CODE_ATTEMPTS = 5


class InvalidCodeError(ApiError):
    """One error for every cause, so that it does not reveal whether a code was issued."""

    code = "invalid_code"

    def __init__(self) -> None:
        super().__init__("code is incorrect, expired or already used")


def hash_code(context: AppContext, user: User, code: str) -> str:
    """The hash is keyed because an unkeyed hash of six digits is reversed by enumeration."""
    key = context.settings.jwt_secret.get_secret_value().encode()
    return hmac.new(key, f"one_time_code:{user.id}:{code}".encode(), "sha256").hexdigest()


def issue_code(
    session: Session, context: AppContext, user: User, *, purpose: CodePurpose, email: str
) -> str:
    """Return a new code that replaces the previous one. The caller holds the user's row lock."""
    code = f"{secrets.randbelow(1_000_000):06d}"
    session.execute(delete(OneTimeCode).filter_by(user_id=user.id, purpose=purpose))
    session.add(
        OneTimeCode(
            user_id=user.id,
            purpose=purpose,
            email=email,
            code_hash=hash_code(context, user, code),
            expires_at=get_now() + timedelta(minutes=CODE_LIFETIME_MINUTES),
        )
    )
    return code


def record_failed_attempt(context: AppContext, *, code_id: str) -> None:
    """Commit on a separate connection, because the failing request rolls back."""
    with context.engine.begin() as connection:
        connection.execute(
            update(OneTimeCode)
            .where(OneTimeCode.id == code_id)
            .values(attempt_count=OneTimeCode.attempt_count + 1)
        )


def redeem_code(
    session: Session, context: AppContext, user: User, *, purpose: CodePurpose, code: str
) -> str:
    """Return the address that `code` was sent to. The caller holds the user's row lock."""
    issued_code = session.scalar(
        select(OneTimeCode)
        .filter_by(user_id=user.id, purpose=purpose)
        .where(OneTimeCode.expires_at > get_now(), OneTimeCode.attempt_count < MAX_CODE_ATTEMPTS)
    )
    if issued_code is None:
        raise InvalidCodeError
    if not hmac.compare_digest(issued_code.code_hash, hash_code(context, user, code)):
        record_failed_attempt(context, code_id=issued_code.id)
        raise InvalidCodeError
    session.delete(issued_code)
    session.flush()
    return issued_code.email


def revoke_codes(session: Session, user: User) -> None:
    session.execute(delete(OneTimeCode).where(OneTimeCode.user_id == user.id))
