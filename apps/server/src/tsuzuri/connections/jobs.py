from concurrent.futures import FIRST_COMPLETED, Future, ThreadPoolExecutor, wait
from datetime import timedelta

import structlog

from tsuzuri.connections.aggregation import store_fetch_result
from tsuzuri.connections.fetching import Unavailable, fetch_connection
from tsuzuri.connections.leases import Lease, claim_due_connections
from tsuzuri.context import AppContext
from tsuzuri.job import Job

POLL_INTERVAL = timedelta(seconds=1)
MAX_CONCURRENT_SYNCS = 32

logger = structlog.get_logger()


def sync_connection(context: AppContext, lease: Lease) -> None:
    result = fetch_connection(context, lease)
    try:
        store_fetch_result(context, lease, result)
    except Exception:
        logger.exception("connection_storage_failed", connection_id=lease.connection_id)
        # Starts the backoff. If this fails too, the connection becomes due when its lease ends.
        store_fetch_result(context, lease, Unavailable())


def sync_due_connections(context: AppContext) -> None:
    """Return once nothing is due or running. Claiming continues while a slow fetch runs."""
    running_syncs: set[Future[None]] = set()
    with ThreadPoolExecutor(MAX_CONCURRENT_SYNCS) as executor:
        while not context.stop_requested.is_set():
            leases = claim_due_connections(context, limit=MAX_CONCURRENT_SYNCS - len(running_syncs))
            running_syncs |= {executor.submit(sync_connection, context, lease) for lease in leases}
            if not running_syncs:
                return
            _, running_syncs = wait(running_syncs, POLL_INTERVAL.total_seconds(), FIRST_COMPLETED)


JOBS = [Job(sync_due_connections, interval=POLL_INTERVAL)]
