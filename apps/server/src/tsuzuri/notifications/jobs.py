from datetime import timedelta

from tsuzuri.job import Job
from tsuzuri.notifications.premium_checks import run_premium_checks
from tsuzuri.notifications.push_delivery import deliver_pending_pushes

JOBS = [
    Job(deliver_pending_pushes, interval=timedelta(seconds=1)),
    Job(run_premium_checks, interval=timedelta(seconds=15)),
]
