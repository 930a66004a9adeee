"""Production entry points: the settings come from the environment, the adapters from a factory."""

import signal

import structlog
from fastapi import FastAPI

from tsuzuri.adapters import Adapters
from tsuzuri.app import create_app
from tsuzuri.context import create_context
from tsuzuri.logs.configuration import configure_logging
from tsuzuri.settings import Settings, load_settings
from tsuzuri.worker import run_scheduler

logger = structlog.get_logger()


def create_adapters(settings: Settings) -> Adapters:
    return settings.adapters_factory() if settings.adapters_factory else Adapters()


def create_production_app() -> FastAPI:
    """Uvicorn calls this once in each process."""
    settings = load_settings()
    configure_logging(settings.log_level)
    return create_app(settings, create_adapters(settings))


def run_jobs(settings: Settings) -> None:
    """Run the jobs until SIGINT or SIGTERM, then wait for those in progress."""
    context = create_context(settings, create_adapters(settings))
    for signal_number in (signal.SIGINT, signal.SIGTERM):
        signal.signal(signal_number, lambda *_: context.stop_requested.set())
    with run_scheduler(context):
        logger.info("worker_started")
        context.stop_requested.wait()
    logger.info("worker_stopped")
