"""A worker process that writes a sync's rows, prints `stalled`, and blocks before the commit."""

import signal

from dev.adapters import create_stand_in_adapters
from dev.settings import create_dev_settings, get_database_url
from tsuzuri.connections import aggregation
from tsuzuri.connections.jobs import sync_due_connections
from tsuzuri.context import create_context


def block_forever(_connection):
    print("stalled", flush=True)
    signal.pause()


aggregation.mark_synced = block_forever
settings = create_dev_settings(database_url=get_database_url(), smtp_port=25)
sync_due_connections(create_context(settings, create_stand_in_adapters()))
