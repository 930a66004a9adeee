from argon2 import PasswordHasher
from argon2.exceptions import VerifyMismatchError

from tsuzuri.api.errors import ApiError
from tsuzuri.auth.limits import PASSWORD_CHECK_LIMIT
from tsuzuri.context import AppContext
from tsuzuri.rate_limits.service import enforce_rate_limit, reset_rate_limit
from tsuzuri.users.models import User

# OWASP's Argon2id profile. At the default of 64 MiB per hash, 16 concurrent logins use 1 GiB.
password_hasher = PasswordHasher(time_cost=2, memory_cost=19 * 1024, parallelism=1)


class WrongPasswordError(ApiError):
    """Not a 401, which would sign the app out."""

    code = "wrong_password"


def hash_password(password: str) -> str:
    return password_hasher.hash(password)


def is_password_correct(password: str, *, password_hash: str | None) -> bool:
    """`password_hash` is None for an unknown login, which takes as long as a wrong password."""
    if password_hash is None:
        hash_password(password)
        return False
    try:
        return password_hasher.verify(password_hash, password)
    except VerifyMismatchError:
        return False


def require_password(context: AppContext, user: User, *, password: str) -> None:
    """Reauthenticate a signed-in user before a sensitive change."""
    enforce_rate_limit(context, PASSWORD_CHECK_LIMIT, subject=user.id)
    if not is_password_correct(password, password_hash=user.password_hash):
        raise WrongPasswordError("password is incorrect")
    reset_rate_limit(context, PASSWORD_CHECK_LIMIT, subject=user.id)
