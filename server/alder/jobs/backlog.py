"""What an operator sees of the job table, and does with the jobs that failed."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta

from sqlalchemy import delete, func, select, update
from sqlalchemy.orm import Session

from alder.jobs.models import Job

FAILED_JOB_RETENTION = timedelta(days=30)


@dataclass(frozen=True, slots=True)
class JobBacklog:
    name: str
    pending_count: int
    failed_count: int
    oldest_created_at: datetime | None
    """Of the pending jobs."""


def list_job_backlogs(session: Session) -> list[JobBacklog]:
    is_pending = Job.failed_at.is_(None)
    rows = session.execute(
        select(
            Job.name,
            func.count().filter(is_pending),
            func.count(Job.failed_at),
            func.min(Job.created_at).filter(is_pending),
        )
        .group_by(Job.name)
        .order_by(Job.name)
    )
    return [JobBacklog(*row) for row in rows]


def list_failed_jobs(session: Session, *, max_count: int) -> list[Job]:
    """Return the jobs that used up their attempts, most recent failure first."""
    statement = select(Job).where(Job.failed_at.is_not(None)).order_by(Job.failed_at.desc())
    return list(session.scalars(statement.limit(max_count)))


def retry_failed_jobs(session: Session, *, job_ids: Sequence[str] | None) -> list[str]:
    """Make the failed jobs among `job_ids`, or all for None, due again; return their ids."""
    statement = (
        update(Job)
        .where(Job.failed_at.is_not(None))
        .values(failed_at=None, attempt_count=0, run_at=datetime.now(UTC))
    )
    if job_ids is not None:
        statement = statement.where(Job.id.in_(job_ids))
    return list(session.scalars(statement.returning(Job.id)))


def delete_expired_jobs(session: Session) -> None:
    session.execute(delete(Job).where(Job.failed_at < datetime.now(UTC) - FAILED_JOB_RETENTION))
