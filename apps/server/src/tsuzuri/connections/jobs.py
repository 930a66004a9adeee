from tsuzuri.job import Job

JOBS: list[Job] = []
