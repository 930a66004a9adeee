from sqlalchemy import Engine, create_engine, make_url
from sqlalchemy.orm import Session, sessionmaker

from tsuzuri.database.migration import load_metadata

MAX_REQUEST_SESSIONS = 16


def create_database_engine(database_url: str) -> Engine:
    url = make_url(database_url).set(drivername="mysql+pymysql")
    return create_engine(
        url.update_query_dict({"charset": "utf8mb4"}),
        # A query that follows the user's row lock must see what the previous holder committed.
        isolation_level="READ COMMITTED",
        pool_size=MAX_REQUEST_SESSIONS,
        # Rate-limit counters and background tasks take a second connection.
        max_overflow=2 * MAX_REQUEST_SESSIONS,
        pool_pre_ping=True,
        # Statement parameters hold user data and must stay out of exception messages and logs.
        hide_parameters=True,
    )


def create_session_factory(engine: Engine) -> sessionmaker[Session]:
    # A flush resolves foreign keys, whose target models a CLI command may not have imported.
    load_metadata()
    return sessionmaker(engine, expire_on_commit=False)
