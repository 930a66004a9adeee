import uuid
from collections.abc import Iterator
from contextlib import contextmanager

from sqlalchemy import make_url

from tsuzuri.database.engine import create_database_engine
from tsuzuri.database.migration import migrate_database


def execute_on_server(database_url: str, statement: str) -> None:
    """Run `statement`, with `{database}` replaced by the quoted name in `database_url`."""
    url = make_url(database_url)
    engine = create_database_engine(url.set(database="").render_as_string(hide_password=False))
    database = engine.dialect.identifier_preparer.quote_identifier(str(url.database))
    with engine.connect() as connection:
        connection.exec_driver_sql(statement.format(database=database))
    engine.dispose()


def prepare_database(database_url: str) -> None:
    """Create the database if it is missing, and migrate it."""
    execute_on_server(database_url, "CREATE DATABASE IF NOT EXISTS {database}")
    engine = create_database_engine(database_url)
    migrate_database(engine)
    engine.dispose()


@contextmanager
def create_temporary_database(database_url: str) -> Iterator[str]:
    """Yield the URL of a migrated database on the server of `database_url`, then drop it."""
    url = make_url(database_url).set(database=f"tsuzuri_test_{uuid.uuid4().hex[:12]}")
    temporary_url = url.render_as_string(hide_password=False)
    try:
        prepare_database(temporary_url)
        yield temporary_url
    finally:
        execute_on_server(temporary_url, "DROP DATABASE IF EXISTS {database}")
