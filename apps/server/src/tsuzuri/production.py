"""Production entry points: the settings come from the environment, the adapters from a factory."""

import signal
import threading

import structlog
from apscheduler.executors.pool import ThreadPoolExecutor
from apscheduler.schedulers.background import BackgroundScheduler
from fastapi import FastAPI

from tsuzuri.adapters import Adapters
from tsuzuri.app import create_app
from tsuzuri.context import create_context
from tsuzuri.logs.configuration import configure_logging
from tsuzuri.settings import Settings, load_settings
from tsuzuri.worker import JOBS, schedule_jobs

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
    # One thread per job, so that slow jobs never delay the others.
    scheduler = BackgroundScheduler(executors={"default": ThreadPoolExecutor(len(JOBS))})
    schedule_jobs(scheduler, create_context(settings, create_adapters(settings)))
    stop_requested = threading.Event()
    for signal_number in (signal.SIGINT, signal.SIGTERM):
        signal.signal(signal_number, lambda *_: stop_requested.set())
    scheduler.start()
    logger.info("worker_started")
    stop_requested.wait()
    scheduler.shutdown()
    logger.info("worker_stopped")
