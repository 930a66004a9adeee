from datetime import timedelta
from typing import Annotated

from fastapi import APIRouter, Depends, Query

from tsuzuri.api.dependencies import Context, DatabaseSession
from tsuzuri.api.schema import Uuid
from tsuzuri.auth.dependencies import CurrentUser, LockedUser
from tsuzuri.connections import service
from tsuzuri.connections.models import Connection
from tsuzuri.connections.schemas import ConnectionCreate, ConnectionResponse
from tsuzuri.connections.unlinking import unlink_connection
from tsuzuri.institutions.directory import get_institution
from tsuzuri.rate_limits.service import RateLimit, enforce_rate_limit
from tsuzuri.vault.credentials import Credentials

# Each of these requests causes a login at an institution.
LINK_RATE_LIMIT = RateLimit("link", max_attempts=60, window=timedelta(hours=1))
REFRESH_RATE_LIMIT = RateLimit("refresh", max_attempts=20, window=timedelta(hours=1))

router = APIRouter(prefix="/connections", tags=["connections"])


def limit_link_rate(context: Context, user: CurrentUser) -> None:
    enforce_rate_limit(context, LINK_RATE_LIMIT, subject=user.id)


def get_locked_connection(
    connection_id: Uuid, user: LockedUser, session: DatabaseSession
) -> Connection:
    return service.lock_connection(session, user, connection_id=connection_id)


LockedConnection = Annotated[Connection, Depends(get_locked_connection)]


@router.post("", status_code=201, dependencies=[Depends(limit_link_rate)])
def create_connection(
    body: ConnectionCreate, user: LockedUser, session: DatabaseSession, context: Context
) -> ConnectionResponse:
    """Respond with status `syncing`. The worker fetches, and `GET /sync` returns the result."""
    institution = get_institution(context.adapters, institution_id=body.institution_id)
    connection = service.create_connection(
        session, context, user, institution=institution, credentials=body
    )
    return ConnectionResponse.model_validate(connection)


@router.post("/{connection_id}/refresh", status_code=202)
def refresh_connection(connection: LockedConnection, context: Context) -> ConnectionResponse:
    enforce_rate_limit(context, REFRESH_RATE_LIMIT, subject=connection.id)
    service.refresh_connection(connection)
    return ConnectionResponse.model_validate(connection)


@router.put(
    "/{connection_id}/credentials", status_code=202, dependencies=[Depends(limit_link_rate)]
)
def relink_connection(
    body: Credentials,
    connection: LockedConnection,
    user: LockedUser,
    session: DatabaseSession,
    context: Context,
) -> ConnectionResponse:
    service.relink_connection(session, context, user, connection, credentials=body)
    return ConnectionResponse.model_validate(connection)


@router.delete("/{connection_id}", status_code=204)
def delete_connection(
    connection: LockedConnection,
    user: LockedUser,
    session: DatabaseSession,
    deletes_history: Annotated[bool, Query(alias="deletesHistory")] = False,
) -> None:
    unlink_connection(session, user, connection, deletes_history=deletes_history)
