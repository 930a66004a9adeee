from sqlalchemy import delete
from sqlalchemy.orm import Session

from tsuzuri.api.errors import UnauthorizedError
from tsuzuri.auth.models import AuthSession
from tsuzuri.auth.tokens import TOKEN_LIFETIME
from tsuzuri.clock import get_now
from tsuzuri.users.models import User


class SessionRevokedError(UnauthorizedError):
    def __init__(self) -> None:
        super().__init__("The session has been revoked")


def create_auth_session(session: Session, user: User) -> AuthSession:
    auth_session = AuthSession(user_id=user.id, expires_at=get_now() + TOKEN_LIFETIME)
    session.add(auth_session)
    session.flush()
    return auth_session


def lock_auth_session(session: Session, *, auth_session_id: str) -> AuthSession:
    auth_session = session.get(AuthSession, auth_session_id, with_for_update=True)
    if auth_session is None:
        raise SessionRevokedError
    return auth_session


def renew_auth_session(session: Session, *, auth_session_id: str) -> AuthSession:
    auth_session = lock_auth_session(session, auth_session_id=auth_session_id)
    auth_session.expires_at = get_now() + TOKEN_LIFETIME
    return auth_session


def revoke_auth_session(session: Session, *, auth_session_id: str) -> None:
    session.execute(delete(AuthSession).where(AuthSession.id == auth_session_id))


def revoke_all_auth_sessions(session: Session, user: User, *, keep_id: str | None = None) -> None:
    session.execute(
        delete(AuthSession).where(AuthSession.user_id == user.id, AuthSession.id != keep_id)
    )
