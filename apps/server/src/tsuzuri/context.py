from dataclasses import dataclass, field
from threading import Event

from sqlalchemy import Engine
from sqlalchemy.orm import Session, sessionmaker

from tsuzuri.adapters import Adapters
from tsuzuri.database.engine import create_database_engine, create_session_factory
from tsuzuri.settings import Settings


@dataclass(frozen=True)
class AppContext:
    """Process-wide dependencies of request handlers, jobs and commands."""

    settings: Settings
    adapters: Adapters
    engine: Engine
    session_factory: sessionmaker[Session]
    # Set when the worker shuts down. A job that can run indefinitely then claims no more rows.
    stop_requested: Event = field(default_factory=Event)


def create_context(settings: Settings, adapters: Adapters) -> AppContext:
    engine = create_database_engine(settings.database_url.get_secret_value())
    return AppContext(settings, adapters, engine, create_session_factory(engine))
