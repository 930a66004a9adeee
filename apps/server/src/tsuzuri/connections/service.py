"""Changes to a user's connections. Every caller holds the user's row lock."""

from collections.abc import Collection, Sequence

from sqlalchemy import select
from sqlalchemy.orm import Session

from tsuzuri.api.errors import ApiError
from tsuzuri.connections.models import Connection, ConnectionStatus
from tsuzuri.connections.scheduling import mark_disabled, mark_enabled, request_sync
from tsuzuri.context import AppContext
from tsuzuri.database.ownership import get_owned
from tsuzuri.institutions.directory import is_linkable
from tsuzuri.institutions.institution import Institution
from tsuzuri.notifications.inbox import mark_login_errors_read
from tsuzuri.plans.limits import PlanLimitError, enforce_connection_limit
from tsuzuri.users.models import User
from tsuzuri.vault import service as vault
from tsuzuri.vault.credentials import Credentials


class NotLinkableError(ApiError):
    code = "institution_not_linkable"


class AlreadyLinkedError(ApiError):
    status_code = 409
    code = "already_linked"


class RelinkRequiredError(ApiError):
    status_code = 409
    code = "relink_required"


def lock_connection(session: Session, user: User, *, connection_id: str) -> Connection:
    """A worker claims a connection without the user's row lock, so a change locks the row too."""
    connection = get_owned(session, Connection, user_id=user.id, row_id=connection_id)
    session.refresh(connection, with_for_update=True)
    return connection


def lock_connections(session: Session, user: User) -> Sequence[Connection]:
    query = select(Connection).where(Connection.user_id == user.id).with_for_update()
    return session.scalars(query.execution_options(populate_existing=True)).all()


def refuse_duplicate_login(
    session: Session,
    context: AppContext,
    connections: Sequence[Connection],
    *,
    institution_id: str,
    credentials: Credentials,
) -> None:
    """A household can link one institution more than once, but each login ID only once."""
    for connection in connections:
        if connection.institution_id != institution_id:
            continue
        stored_credentials = vault.load_credentials(
            session, context.settings, credential_ref=connection.credential_ref
        )
        if stored_credentials.login_id == credentials.login_id:
            raise AlreadyLinkedError(f"Connection {connection.id} already uses this loginId")


def create_connection(
    session: Session,
    context: AppContext,
    user: User,
    *,
    institution: Institution,
    credentials: Credentials,
) -> Connection:
    """Queue the first sync. A refusal is raised before anything is written."""
    if not is_linkable(context.adapters, institution):
        raise NotLinkableError(f"No connector supports institution {institution.id}")
    connections = lock_connections(session, user)
    refuse_duplicate_login(
        session, context, connections, institution_id=institution.id, credentials=credentials
    )
    active_count = sum(other.status != ConnectionStatus.DISABLED for other in connections)
    enforce_connection_limit(user, new_active_count=active_count + 1)
    connection = Connection(
        user_id=user.id,
        institution_id=institution.id,
        institution_name=institution.name,
        credential_ref=vault.store_credentials(
            session, context.settings, user_id=user.id, credentials=credentials
        ),
    )
    request_sync(connection)
    session.add(connection)
    session.flush()
    return connection


def refuse_disabled(connection: Connection) -> None:
    if connection.status == ConnectionStatus.DISABLED:
        raise PlanLimitError(f"Connection {connection.id} is disabled", limit="connections")


def refresh_connection(connection: Connection) -> None:
    refuse_disabled(connection)
    if connection.status == ConnectionStatus.LOGIN_ERROR:
        raise RelinkRequiredError(f"Connection {connection.id} needs new credentials")
    if connection.status != ConnectionStatus.SYNCING:
        request_sync(connection)


def relink_connection(
    session: Session,
    context: AppContext,
    user: User,
    connection: Connection,
    *,
    credentials: Credentials,
) -> None:
    refuse_disabled(connection)
    others = [other for other in lock_connections(session, user) if other is not connection]
    refuse_duplicate_login(
        session, context, others, institution_id=connection.institution_id, credentials=credentials
    )
    vault.delete_credentials(session, credential_ref=connection.credential_ref)
    connection.credential_ref = vault.store_credentials(
        session, context.settings, user_id=user.id, credentials=credentials
    )
    connection.is_login_rejected = False
    mark_login_errors_read(session, user, connection_id=connection.id)
    request_sync(connection)


def disable_connections(session: Session, user: User, *, keep_ids: Collection[str]) -> None:
    """Make `keep_ids` the active connections of `user`, and disable the others."""
    for connection in lock_connections(session, user):
        if connection.id not in keep_ids:
            mark_disabled(connection)
        elif connection.status == ConnectionStatus.DISABLED:
            mark_enabled(connection)


def enable_connections(session: Session, user: User) -> None:
    for connection in lock_connections(session, user):
        if connection.status == ConnectionStatus.DISABLED:
            mark_enabled(connection)


def delete_all_credentials(session: Session, user: User) -> None:
    """Delete the credentials of `user` and stop every sync."""
    disable_connections(session, user, keep_ids=())
    vault.delete_user_credentials(session, user_id=user.id)
