from collections.abc import Sequence

from sqlalchemy import delete, select
from sqlalchemy.dialects.mysql import insert
from sqlalchemy.orm import Session

from tsuzuri.auth.models import AuthSession
from tsuzuri.auth.sessions import lock_auth_session
from tsuzuri.clock import get_now
from tsuzuri.notifications.models import PushToken
from tsuzuri.notifications.push_sender import PushPlatform


def store_push_token(
    session: Session, *, auth_session_id: str, platform: PushPlatform, token: str
) -> None:
    """Make `token` the only one of `auth_session_id`, and detach it from any other session."""
    # A sign-out locks the auth session before its tokens, so the lock order here is the same.
    lock_auth_session(session, auth_session_id=auth_session_id)
    session.execute(delete(PushToken).where(PushToken.auth_session_id == auth_session_id))
    session.execute(
        insert(PushToken)
        .values(token=token, platform=platform, auth_session_id=auth_session_id)
        .on_duplicate_key_update(platform=platform, auth_session_id=auth_session_id)
    )


def list_active_push_tokens(session: Session, *, user_id: str) -> Sequence[PushToken]:
    query = (
        select(PushToken)
        .join(AuthSession)
        .where(AuthSession.user_id == user_id, AuthSession.expires_at > get_now())
    )
    return session.scalars(query).all()
