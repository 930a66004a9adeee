import typer

from tsuzuri.database.command_session import exit_on_database_error
from tsuzuri.database.engine import create_database_engine
from tsuzuri.database.migration import migrate_database
from tsuzuri.settings import load_database_url

app = typer.Typer()


@app.command("migrate")
def run_migrations() -> None:
    """Upgrade the database at DATABASE_URL to the current schema."""
    with exit_on_database_error():
        migrate_database(create_database_engine(load_database_url()))
