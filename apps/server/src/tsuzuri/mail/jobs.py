from datetime import timedelta

from tsuzuri.job import Job
from tsuzuri.mail.delivery import delete_expired_emails, deliver_queued_emails

JOBS = [
    Job(deliver_queued_emails, interval=timedelta(seconds=1)),
    Job(delete_expired_emails, interval=timedelta(hours=1)),
]
