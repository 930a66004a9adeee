from datetime import timedelta

from tsuzuri.auth.cleanup import delete_expired_sessions_and_codes
from tsuzuri.job import Job
from tsuzuri.users.deletion import purge_deleted_users

JOBS = [
    Job(purge_deleted_users, interval=timedelta(minutes=5)),
    Job(delete_expired_sessions_and_codes, interval=timedelta(hours=1)),
]
