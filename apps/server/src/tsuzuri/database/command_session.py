from collections.abc import Iterator
from contextlib import contextmanager

from sqlalchemy.orm import Session

from tsuzuri.database.engine import create_database_engine
from tsuzuri.settings import load_database_settings


@contextmanager
def begin_command_session() -> Iterator[Session]:
    """Yield one transaction for a CLI command that needs no setting but DATABASE_URL."""
    engine = create_database_engine(load_database_settings().database_url.get_secret_value())
    try:
        with Session(engine) as session, session.begin():
            yield session
    finally:
        engine.dispose()
