from datetime import UTC, datetime

from sqlalchemy import select, update

from alder.handlers.registry import JOB_HANDLERS, create_job_executor
from alder.jobs.models import Job
from alder.jobs.service import list_due_jobs


class ManualJobRunner:
    """A `JobRunner` that runs jobs only when a test asks, on the test's thread."""

    def __init__(self, context):
        self._database = context.database
        self._executor = create_job_executor(context)

    def start(self):
        pass

    def dispatch_job(self, job):
        pass

    def redispatch_jobs(self, queue, jobs):
        pass

    def stop(self):
        pass

    def run_due_jobs(self):
        """Run the due jobs, and those that they enqueue. A failed job waits for its retry."""
        while due_jobs := self._list_due_jobs():
            for job in due_jobs:
                self._executor.run_job(job.id)

    def retry_jobs(self):
        """Skip every backoff delay, then run the jobs."""
        with self._database.write() as session:
            session.execute(update(Job).values(run_at=datetime.now(UTC)))
        self.run_due_jobs()

    def list_jobs(self):
        with self._database.read() as session:
            return list(session.scalars(select(Job).order_by(Job.created_at)))

    def _list_due_jobs(self):
        with self._database.read() as session:
            return list_due_jobs(session, names=JOB_HANDLERS)
