"""The status transitions of a connection, and when each one syncs next."""

from datetime import datetime, timedelta

from tsuzuri.clock import get_now
from tsuzuri.connections.models import Connection, ConnectionStatus

SYNC_INTERVAL = timedelta(hours=6)
MIN_RETRY_DELAY = timedelta(minutes=5)
MAX_BACKOFF_EXPONENT = 6


def set_status(
    connection: Connection, status: ConnectionStatus, *, next_sync_at: datetime | None
) -> None:
    """Also end the lease, which discards the result of a fetch that is still running."""
    connection.status = status
    connection.next_sync_at = next_sync_at
    connection.lease_id = None


def request_sync(connection: Connection) -> None:
    set_status(connection, ConnectionStatus.SYNCING, next_sync_at=get_now())


def mark_synced(connection: Connection) -> None:
    connection.last_sync_at = get_now()
    connection.failure_count = 0
    set_status(connection, ConnectionStatus.OK, next_sync_at=get_now() + SYNC_INTERVAL)


def mark_unavailable(connection: Connection, *, ends_at: datetime | None) -> None:
    """Retry at `ends_at` if that is in the future, else after an exponential backoff."""
    now = get_now()
    retry_delay = MIN_RETRY_DELAY * 2 ** min(connection.failure_count, MAX_BACKOFF_EXPONENT)
    connection.failure_count += 1
    next_sync_at = ends_at if ends_at is not None and ends_at > now else now + retry_delay
    set_status(connection, ConnectionStatus.MAINTENANCE, next_sync_at=next_sync_at)


def mark_login_error(connection: Connection) -> None:
    """Stop syncing: an institution locks a login after repeated failures."""
    set_status(connection, ConnectionStatus.LOGIN_ERROR, next_sync_at=None)


def mark_enabled(connection: Connection) -> None:
    """Resume a disabled connection. A rejected login is not tried again until a relink."""
    if connection.is_login_rejected:
        mark_login_error(connection)
    else:
        request_sync(connection)


def mark_disabled(connection: Connection) -> None:
    connection.is_login_rejected |= connection.status == ConnectionStatus.LOGIN_ERROR
    set_status(connection, ConnectionStatus.DISABLED, next_sync_at=None)
