"""Database access for CLI commands that need no setting but DATABASE_URL."""

import sys
from collections.abc import Iterator
from contextlib import contextmanager

from sqlalchemy.exc import OperationalError
from sqlalchemy.orm import Session

from tsuzuri.database.engine import create_database_engine, create_session_factory
from tsuzuri.settings import load_database_url


@contextmanager
def exit_on_database_error() -> Iterator[None]:
    """Print one line instead of a traceback if MySQL is unreachable or refuses the login."""
    try:
        yield
    except OperationalError as error:
        sys.exit(f"Cannot use the database at DATABASE_URL: {error.orig}")


@contextmanager
def begin_command_session() -> Iterator[Session]:
    engine = create_database_engine(load_database_url())
    try:
        with exit_on_database_error(), create_session_factory(engine).begin() as session:
            yield session
    finally:
        engine.dispose()
