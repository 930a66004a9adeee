"""Development entry point: the API, the worker and an SMTP sink in one process."""

import signal
import sys
from contextlib import ExitStack
from typing import Annotated

import typer
import uvicorn
from sqlalchemy import make_url
from sqlalchemy.exc import OperationalError
from starlette.middleware.cors import CORSMiddleware

from dev.app import create_dev_app
from dev.database import create_temporary_database, prepare_database
from dev.seed.users import seed_database
from dev.settings import create_dev_settings, get_database_url
from dev.smtp_sink import SmtpSink
from tsuzuri.logs.configuration import configure_logging
from tsuzuri.worker import run_scheduler


def open_database(exit_stack: ExitStack, *, is_temporary: bool) -> str:
    database_url = get_database_url()
    try:
        if is_temporary:
            return exit_stack.enter_context(create_temporary_database(database_url))
        prepare_database(database_url)
    except OperationalError as error:
        sys.exit(
            f"Cannot use MySQL at {make_url(database_url)} {error.orig}: "
            "start MySQL 8.4, or set DATABASE_URL=mysql://USER:PASSWORD@HOST:PORT/DATABASE."
        )
    return database_url


def run_dev_server(
    # All interfaces, so that a phone on the same network reaches the API.
    host: str = "0.0.0.0",
    port: int = 8000,
    smtp_port: int = 8025,
    temporary_database: Annotated[bool, typer.Option(help="Drop the database on exit.")] = False,
) -> None:
    # Uvicorn re-raises SIGTERM after shutdown; exiting normally lets the cleanup below run.
    signal.signal(signal.SIGTERM, lambda *_: sys.exit())
    configure_logging("WARNING")
    with ExitStack() as exit_stack:
        database_url = open_database(exit_stack, is_temporary=temporary_database)
        app = create_dev_app(create_dev_settings(database_url=database_url, smtp_port=smtp_port))
        seed_database(app.state.context)

        app.state.smtp_sink = SmtpSink(port=smtp_port)
        app.state.smtp_sink.start()
        exit_stack.callback(app.state.smtp_sink.stop)

        exit_stack.enter_context(run_scheduler(app.state.context))

        # The browser preview is served from another port.
        cors_app = CORSMiddleware(
            app, allow_origins=["*"], allow_methods=["*"], allow_headers=["*"], expose_headers=["*"]
        )
        uvicorn.run(cors_app, host=host, port=port, access_log=False)


typer.run(run_dev_server)
