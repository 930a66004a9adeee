from datetime import timedelta

import jwt

from tsuzuri.api.errors import UnauthorizedError
from tsuzuri.auth.models import AuthSession
from tsuzuri.clock import get_now
from tsuzuri.settings import Settings

TOKEN_LIFETIME = timedelta(days=30)
ALGORITHM = "HS256"


def load_key(settings: Settings) -> jwt.Key:
    return jwt.Key.load(settings.jwt_secret.get_secret_value(), ALGORITHM)


def encode_token(settings: Settings, auth_session: AuthSession) -> str:
    claims = {
        "sub": auth_session.user_id,
        "sid": auth_session.id,
        "iat": get_now(),
        "exp": auth_session.expires_at,
    }
    return jwt.encode(claims, load_key(settings), ALGORITHM)


def decode_auth_session_id(settings: Settings, token: str) -> str:
    try:
        claims = jwt.decode(
            token,
            load_key(settings),
            [ALGORITHM],
            # `iat` is informational; verifying it fails when the API hosts' clocks differ.
            options={"require": ["exp", "sid"], "verify_iat": False},
        )
    except jwt.InvalidTokenError as error:
        raise UnauthorizedError("The bearer token is invalid or expired") from error
    return str(claims["sid"])
