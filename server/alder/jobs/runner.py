"""Decides where a job runs. The job table, not the runner, is the record of what is owed."""

from collections.abc import Sequence
from concurrent.futures import ThreadPoolExecutor
from typing import Protocol, get_args

import structlog

from alder.core.database import Database
from alder.jobs.executor import JobExecutor, JobQueue
from alder.jobs.service import JobReference, release_job_leases

THREADS_PER_QUEUE = 4

logger = structlog.get_logger()


class JobRunner(Protocol):
    def start(self) -> None: ...

    def dispatch_job(self, job: JobReference) -> None:
        """Have `job` run soon. Must not block; the sweep repeats a dispatch that was lost."""

    def redispatch_jobs(self, queue: JobQueue, jobs: Sequence[JobReference]) -> None:
        """Dispatch the sweep's `jobs` without piling up duplicates. Must not block."""

    def stop(self) -> None: ...


class InProcessJobRunner:
    """Runs jobs on threads of the server process, one pool for each queue."""

    def __init__(self, database: Database, executor: JobExecutor) -> None:
        self._database = database
        self._executor = executor
        self._dispatched_job_ids: set[str] = set()
        self._pools = {
            queue: ThreadPoolExecutor(THREADS_PER_QUEUE, thread_name_prefix=f"jobs-{queue}")
            for queue in get_args(JobQueue)
        }

    def start(self) -> None:
        with self._database.write() as session:
            release_job_leases(session)

    def dispatch_job(self, job: JobReference) -> None:
        if job.id not in self._dispatched_job_ids:
            self._dispatched_job_ids.add(job.id)
            self._pools[self._executor.get_queue(job.name)].submit(self._run_job, job.id)

    def redispatch_jobs(self, queue: JobQueue, jobs: Sequence[JobReference]) -> None:
        for job in jobs:
            self.dispatch_job(job)

    def stop(self) -> None:
        """Finish the running jobs. Waiting jobs stay in the table for the next start."""
        for pool in self._pools.values():
            pool.shutdown(wait=False, cancel_futures=True)
        for pool in self._pools.values():
            pool.shutdown()

    def _run_job(self, job_id: str) -> None:
        try:
            self._executor.run_job(job_id)
        except Exception:
            logger.exception("job_table_update_failed", job_id=job_id)
        finally:
            self._dispatched_job_ids.discard(job_id)
