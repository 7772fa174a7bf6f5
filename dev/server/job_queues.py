import time
from datetime import UTC, datetime

from sqlalchemy import or_, select

from alder.core.database import Database
from alder.core.errors import UnavailableError
from alder.handlers.registry import JOB_HANDLERS
from alder.jobs.executor import JobQueue
from alder.jobs.models import Job

TIMEOUT_SECONDS = 60
POLL_INTERVAL_SECONDS = 0.02


def _has_pending_job(database: Database, job_names: list[str]) -> bool:
    is_pending = or_(Job.is_running, Job.run_at <= datetime.now(UTC))
    statement = select(Job.id).where(Job.name.in_(job_names), Job.failed_at.is_(None), is_pending)
    with database.read() as session:
        return session.scalar(statement.limit(1)) is not None


def wait_for_jobs(database: Database, queue: JobQueue | None = None) -> None:
    """Return once no job of `queue`, or of any queue, is due or running."""
    job_names = [name for name, handler in JOB_HANDLERS.items() if queue in (None, handler.queue)]
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while _has_pending_job(database, job_names):
        if time.monotonic() > deadline:
            raise UnavailableError(
                "jobs_pending", f"Jobs of {queue=} did not finish in {TIMEOUT_SECONDS} seconds."
            )
        time.sleep(POLL_INTERVAL_SECONDS)
