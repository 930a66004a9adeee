from typing import Any, Literal

from alembic import context
from alembic.autogenerate.api import AutogenContext
from sqlalchemy import Connection

from tsuzuri.database.base import UtcDateTime
from tsuzuri.database.engine import create_database_engine
from tsuzuri.database.migration import load_metadata
from tsuzuri.settings import load_database_url


def render_item(item_type: str, item: Any, _context: AutogenContext) -> str | Literal[False]:
    """Keep application types out of generated revisions, which must never change."""
    if item_type == "type" and isinstance(item, UtcDateTime):
        return "mysql.DATETIME(fsp=6)"
    return False


def run_migrations(connection: Connection) -> None:
    context.configure(connection, target_metadata=load_metadata(), render_item=render_item)
    with context.begin_transaction():
        context.run_migrations()


if "connection" in context.config.attributes:
    run_migrations(context.config.attributes["connection"])
else:
    engine = create_database_engine(load_database_url())
    with engine.begin() as command_line_connection:
        run_migrations(command_line_connection)
