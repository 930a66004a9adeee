import os
from pathlib import Path

from sqlalchemy import Engine, delete, inspect, update

from tsuzuri.auth.models import AuthSession
from tsuzuri.backups.mysql_tools import BackupError, run_mysql_tool
from tsuzuri.database.engine import create_database_engine
from tsuzuri.database.migration import migrate_database
from tsuzuri.mail.models import QueuedEmail
from tsuzuri.notifications.models import Notification

DUMP_OPTIONS = ("--single-transaction", "--hex-blob", "--no-tablespaces", "--set-gtid-purged=OFF")
# mysqldump writes this on the last line, followed by the time.
COMPLETION_MARKER = b"-- Dump completed"
TRAILER_BYTE_COUNT = 100


def create_backup(database_url: str, *, output_path: Path) -> None:
    """Dump a consistent snapshot. `output_path` is replaced only by a complete dump."""
    partial_path = output_path.with_name(f"{output_path.name}.partial")
    try:
        partial_path.touch(mode=0o600)
        with partial_path.open("wb") as dump_file:
            run_mysql_tool("mysqldump", *DUMP_OPTIONS, database_url=database_url, stdout=dump_file)
        partial_path.replace(output_path)
    finally:
        partial_path.unlink(missing_ok=True)


def restore_backup(database_url: str, *, input_path: Path) -> None:
    if not is_complete_dump(input_path):
        raise BackupError(f"{input_path} is not a complete mysqldump file")
    engine = create_database_engine(database_url)
    if inspect(engine).get_table_names():
        raise BackupError(f"Database {engine.url.database} is not empty")
    with input_path.open("rb") as dump_file:
        run_mysql_tool("mysql", database_url=database_url, stdin=dump_file)
    migrate_database(engine)
    discard_stale_state(engine)
    engine.dispose()


def is_complete_dump(path: Path) -> bool:
    with path.open("rb") as dump_file:
        dump_file.seek(-min(TRAILER_BYTE_COUNT, path.stat().st_size), os.SEEK_END)
        return COMPLETION_MARKER in dump_file.read()


def discard_stale_state(engine: Engine) -> None:
    """Since the backup, sessions can have been revoked and pending messages sent."""
    with engine.begin() as connection:
        connection.execute(delete(AuthSession))
        connection.execute(update(QueuedEmail).values(subject="", body="", next_attempt_at=None))
        connection.execute(update(Notification).values(is_push_pending=False))
