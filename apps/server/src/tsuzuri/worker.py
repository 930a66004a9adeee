from collections.abc import Iterator
from contextlib import contextmanager
from datetime import timedelta

from apscheduler.executors.pool import ThreadPoolExecutor
from apscheduler.schedulers.background import BackgroundScheduler

from tsuzuri.billing import jobs as billing_jobs
from tsuzuri.bills import jobs as bill_jobs
from tsuzuri.budgets import jobs as budget_jobs
from tsuzuri.clock import get_now
from tsuzuri.connections import jobs as connection_jobs
from tsuzuri.context import AppContext
from tsuzuri.imports import jobs as import_jobs
from tsuzuri.job import Job
from tsuzuri.mail import jobs as mail_jobs
from tsuzuri.notifications import jobs as notification_jobs
from tsuzuri.rate_limits.service import delete_expired_counters
from tsuzuri.users import jobs as user_jobs

JOBS = [
    *connection_jobs.JOBS,
    *import_jobs.JOBS,
    *mail_jobs.JOBS,
    *notification_jobs.JOBS,
    *budget_jobs.JOBS,
    *billing_jobs.JOBS,
    *bill_jobs.JOBS,
    *user_jobs.JOBS,
    Job(delete_expired_counters, interval=timedelta(hours=1)),
]


@contextmanager
def run_scheduler(context: AppContext) -> Iterator[None]:
    """Run JOBS in the background. On exit, wait for the work in progress."""
    # One thread per job, so that slow jobs never delay the others.
    scheduler = BackgroundScheduler(executors={"default": ThreadPoolExecutor(len(JOBS))})
    for job in JOBS:
        scheduler.add_job(
            job.run,
            "interval",
            args=[context],
            seconds=job.interval.total_seconds(),
            next_run_time=get_now(),
            misfire_grace_time=None,
        )
    scheduler.start()
    try:
        yield
    finally:
        context.stop_requested.set()
        scheduler.shutdown()
