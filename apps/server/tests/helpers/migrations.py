import uuid
from contextlib import contextmanager

from alembic import command
from sqlalchemy import make_url

from dev.database import execute_on_server
from dev.settings import get_database_url
from tsuzuri.database.engine import create_database_engine
from tsuzuri.database.migration import create_alembic_config


def upgrade_database(connection, revision):
    config = create_alembic_config()
    config.attributes["connection"] = connection
    command.upgrade(config, revision)


@contextmanager
def create_database_at_revision(revision):
    """Yield the engine of a new database that is migrated to `revision`, then drop it."""
    url = make_url(get_database_url()).set(database=f"tsuzuri_test_{uuid.uuid4().hex[:12]}")
    database_url = url.render_as_string(hide_password=False)
    execute_on_server(database_url, "CREATE DATABASE {database}")
    engine = create_database_engine(database_url)
    try:
        with engine.begin() as connection:
            upgrade_database(connection, revision)
        yield engine
    finally:
        engine.dispose()
        execute_on_server(database_url, "DROP DATABASE {database}")
