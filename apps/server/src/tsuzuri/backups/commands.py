import sys
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from typing import Annotated

import typer

from tsuzuri.backups.mysql_tools import BackupError
from tsuzuri.backups.service import create_backup, restore_backup
from tsuzuri.database.command_session import exit_on_database_error
from tsuzuri.settings import load_database_url

app = typer.Typer()


@contextmanager
def exit_on_backup_error() -> Iterator[None]:
    """Print one line instead of a traceback for the failures that an operator can correct."""
    try:
        yield
    except (BackupError, OSError) as error:
        sys.exit(str(error))


@app.command("backup")
def back_up_database(output_path: Annotated[Path, typer.Argument(dir_okay=False)]) -> None:
    """Write the database at DATABASE_URL to OUTPUT_PATH with mysqldump."""
    with exit_on_backup_error():
        create_backup(load_database_url(), output_path=output_path)


@app.command("restore")
def restore_database(
    input_path: Annotated[Path, typer.Argument(exists=True, dir_okay=False)],
) -> None:
    """Load the backup at INPUT_PATH into the empty database at DATABASE_URL."""
    with exit_on_backup_error(), exit_on_database_error():
        restore_backup(load_database_url(), input_path=input_path)
