import sys
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from typing import Annotated

import typer
from sqlalchemy.exc import OperationalError

from tsuzuri.backups.mysql_tools import BackupError
from tsuzuri.backups.service import create_backup, restore_backup
from tsuzuri.database.engine import create_database_engine
from tsuzuri.database.migration import migrate_database
from tsuzuri.settings import load_database_settings

app = typer.Typer()


def get_database_url() -> str:
    return load_database_settings().database_url.get_secret_value()


@contextmanager
def exit_on_failure() -> Iterator[None]:
    """Print one line instead of a traceback for the failures that an operator can correct."""
    try:
        yield
    except OperationalError as error:
        sys.exit(f"Cannot use the database at DATABASE_URL: {error.orig}")
    except (BackupError, OSError) as error:
        sys.exit(str(error))


@app.command("migrate")
def run_migrations() -> None:
    """Upgrade the database at DATABASE_URL to the current schema."""
    with exit_on_failure():
        migrate_database(create_database_engine(get_database_url()))


@app.command("backup")
def back_up_database(output_path: Annotated[Path, typer.Argument(dir_okay=False)]) -> None:
    """Write the database at DATABASE_URL to OUTPUT_PATH with mysqldump."""
    with exit_on_failure():
        create_backup(get_database_url(), output_path=output_path)


@app.command("restore")
def restore_database(
    input_path: Annotated[Path, typer.Argument(exists=True, dir_okay=False)],
) -> None:
    """Load the backup at INPUT_PATH into the empty database at DATABASE_URL."""
    with exit_on_failure():
        restore_backup(get_database_url(), input_path=input_path)
