from dataclasses import dataclass
from datetime import date, timedelta

from sqlalchemy import select

from tsuzuri.clock import get_now, get_tokyo_date
from tsuzuri.connections.models import Connection
from tsuzuri.context import AppContext
from tsuzuri.database.base import generate_id

# A lease lasts for the connector's timeout plus this long, to store the result.
STORAGE_TIMEOUT = timedelta(minutes=2)
# Card purchases can post weeks after their date, so each fetch overlaps the previous one.
FETCH_OVERLAP = timedelta(days=60)


@dataclass(frozen=True)
class Lease:
    """One worker's claim on a connection. It holds no database lock."""

    id: str
    user_id: str
    connection_id: str
    institution_id: str
    credential_ref: str
    start_date: date | None


def create_lease(connection: Connection, *, duration: timedelta) -> Lease:
    connection.lease_id = generate_id()
    connection.next_sync_at = get_now() + duration
    last_sync_at = connection.last_sync_at
    return Lease(
        id=connection.lease_id,
        user_id=connection.user_id,
        connection_id=connection.id,
        institution_id=connection.institution_id,
        credential_ref=connection.credential_ref,
        start_date=get_tokyo_date(last_sync_at) - FETCH_OVERLAP if last_sync_at else None,
    )


def claim_due_connections(context: AppContext, *, limit: int) -> list[Lease]:
    duration = timedelta(seconds=context.settings.connector_timeout_seconds) + STORAGE_TIMEOUT
    query = (
        select(Connection)
        .where(Connection.next_sync_at <= get_now())
        .order_by(Connection.next_sync_at)
        .limit(limit)
        .with_for_update(skip_locked=True)
    )
    with context.session_factory.begin() as session:
        connections = session.scalars(query).all()
        return [create_lease(connection, duration=duration) for connection in connections]
