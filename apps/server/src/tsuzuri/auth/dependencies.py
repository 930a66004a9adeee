from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlalchemy import bindparam, select

from tsuzuri.api.dependencies import Context, DatabaseSession
from tsuzuri.api.errors import UnauthorizedError
from tsuzuri.auth.models import AuthSession
from tsuzuri.auth.sessions import SessionRevokedError
from tsuzuri.auth.tokens import decode_auth_session_id
from tsuzuri.sync.revisions import increment_revision
from tsuzuri.users.models import User

bearer_scheme = HTTPBearer(auto_error=False)

# Built once, because every request runs one of them.
USER_QUERY = select(User).join(AuthSession).where(AuthSession.id == bindparam("auth_session_id"))
LOCKING_USER_QUERY = USER_QUERY.with_for_update(of=User).execution_options(populate_existing=True)


async def get_auth_session_id(
    context: Context,
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(bearer_scheme)],
) -> str:
    if credentials is None:
        raise UnauthorizedError("The Authorization header is missing")
    return decode_auth_session_id(context.settings, credentials.credentials)


AuthSessionId = Annotated[str, Depends(get_auth_session_id)]


def get_current_user(auth_session_id: AuthSessionId, session: DatabaseSession) -> User:
    user = session.scalar(USER_QUERY, {"auth_session_id": auth_session_id})
    if user is None:
        raise SessionRevokedError
    return user


CurrentUser = Annotated[User, Depends(get_current_user)]


def get_detached_user(auth_session_id: AuthSessionId, context: Context) -> User:
    with context.session_factory() as session:
        return get_current_user(auth_session_id, session)


# For a slow route, which must not hold a database connection while it waits.
DetachedUser = Annotated[User, Depends(get_detached_user)]


def lock_current_user(auth_session_id: AuthSessionId, session: DatabaseSession) -> User:
    """Authenticate and do the work of `begin_revision` with one SELECT."""
    user = session.scalar(LOCKING_USER_QUERY, {"auth_session_id": auth_session_id})
    # The account can be deleted while this request waits for the lock.
    if user is None or user.deleted_at is not None:
        raise SessionRevokedError
    increment_revision(session, user)
    return user


# For every route that changes what `GET /sync` returns.
LockedUser = Annotated[User, Depends(lock_current_user)]
