import json
from pathlib import Path

import typer
import uvicorn
from apscheduler.schedulers.blocking import BlockingScheduler

from tsuzuri.adapters import Adapters
from tsuzuri.app import create_api, create_app
from tsuzuri.back_office import commands as staff_commands
from tsuzuri.context import create_context
from tsuzuri.database.engine import create_database_engine
from tsuzuri.database.migration import migrate_database
from tsuzuri.offers import commands as offer_commands
from tsuzuri.payees import commands as payee_commands
from tsuzuri.receipts import commands as receipt_commands
from tsuzuri.settings import DatabaseSettings, Settings
from tsuzuri.statements import commands as statement_commands
from tsuzuri.vault import commands as vault_commands
from tsuzuri.worker import schedule_jobs

# Local variables in a traceback can hold secrets.
app = typer.Typer(no_args_is_help=True, pretty_exceptions_show_locals=False)
app.add_typer(offer_commands.app, name="offers")
app.add_typer(payee_commands.app, name="payees")
app.add_typer(receipt_commands.app, name="receipts")
app.add_typer(staff_commands.app, name="staff")
app.add_typer(statement_commands.app, name="statements")
app.add_typer(vault_commands.app, name="vault")


@app.command("migrate")
def run_migrations() -> None:
    """Upgrade the database at DATABASE_URL to the current schema."""
    migrate_database(create_database_engine(DatabaseSettings().database_url.get_secret_value()))


@app.command("serve")
def serve_api(host: str = "127.0.0.1", port: int = 8000) -> None:
    """Run the API."""
    uvicorn.run(create_app(Settings(), Adapters()), host=host, port=port)


@app.command("worker")
def run_worker() -> None:
    """Run the periodic jobs."""
    scheduler = BlockingScheduler()
    schedule_jobs(scheduler, create_context(Settings(), Adapters()))
    scheduler.start()


@app.command("openapi")
def write_openapi(output_path: Path) -> None:
    """Write the OpenAPI document to OUTPUT_PATH."""
    document = json.dumps(create_api().openapi(), indent=2, ensure_ascii=False)
    output_path.write_text(f"{document}\n", encoding="utf-8")
