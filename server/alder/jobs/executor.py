"""Runs one job: claim, call its handler, then delete it or schedule a retry."""

from collections.abc import Callable, Mapping
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from typing import Any, Literal

import structlog
from sqlalchemy import bindparam, delete, update

from alder.core.database import Database
from alder.jobs.models import Job

JobQueue = Literal["push", "mail", "processor", "analysis"]
"""Each queue has its own workers, so a slow service delays only its own jobs."""

LEASE_DURATION = timedelta(minutes=2)
MAX_RETRY_DELAY = timedelta(minutes=5)
DEFAULT_MAX_ATTEMPT_COUNT = 300  # About a day at the longest delay.

logger = structlog.get_logger()

_CLAIM_JOB = (
    update(Job)
    .where(Job.id == bindparam("job_id"), Job.run_at <= bindparam("now"), Job.failed_at.is_(None))
    .values(is_running=True, run_at=bindparam("lease_end"), attempt_count=Job.attempt_count + 1)
    .returning(Job.name, Job.payload, Job.attempt_count)
)
_DELETE_JOB = delete(Job).where(Job.id == bindparam("job_id"))


class RetryLaterError(Exception):
    """Raised by a handler that knows the least time to wait before its next attempt."""

    def __init__(self, message: str, *, min_delay: timedelta) -> None:
        super().__init__(message)
        self.min_delay = min_delay


@dataclass(frozen=True, slots=True)
class JobHandler:
    """`run` takes the payload's entries as keyword arguments. It may run more than once."""

    queue: JobQueue
    run: Callable[..., None]
    max_attempt_count: int = DEFAULT_MAX_ATTEMPT_COUNT


def get_retry_delay(attempt_count: int, error: Exception) -> timedelta:
    backoff = timedelta(seconds=min(2 ** (attempt_count - 1), MAX_RETRY_DELAY.total_seconds()))
    return max(backoff, error.min_delay) if isinstance(error, RetryLaterError) else backoff


class JobExecutor:
    def __init__(self, database: Database, handlers: Mapping[str, JobHandler]) -> None:
        self._database = database
        self._handlers = handlers

    def get_queue(self, job_name: str) -> JobQueue:
        return self._handlers[job_name].queue

    def run_job(self, job_id: str) -> None:
        """Run the job if it is due. Another worker's claim, or its completion, makes it not due."""
        now = datetime.now(UTC)
        with self._database.write() as session:
            parameters = {"job_id": job_id, "now": now, "lease_end": now + LEASE_DURATION}
            job = session.connection().execute(_CLAIM_JOB, parameters).one_or_none()
        if job is None:
            return

        try:
            self._handlers[job.name].run(**job.payload)
        except Exception as error:
            logger.exception("job_failed", job_id=job_id, name=job.name, attempt=job.attempt_count)
            self._record_failure(job_id, job.name, job.attempt_count, error)
            return

        with self._database.write() as session:
            session.connection().execute(_DELETE_JOB, {"job_id": job_id})

    def _record_failure(self, job_id: str, name: str, attempt_count: int, error: Exception) -> None:
        now = datetime.now(UTC)
        # During an upgrade, a worker may receive a name that only newer workers know.
        handler = self._handlers.get(name)
        is_last_attempt = handler is not None and attempt_count >= handler.max_attempt_count
        values: dict[str, Any] = {
            "is_running": False,
            "run_at": now + get_retry_delay(attempt_count, error),
            "last_error": repr(error)[:500],
            "failed_at": now if is_last_attempt else None,
        }
        with self._database.write() as session:
            session.execute(update(Job).where(Job.id == job_id).values(values))
