"""The job table. Scheduling uses real time, whatever clock the card rules follow."""

from collections.abc import Iterable
from dataclasses import dataclass
from datetime import UTC, datetime
from typing import Any

from sqlalchemy import bindparam, insert, select, update
from sqlalchemy.orm import Session

from alder.core.database import emit_after_commit
from alder.core.models import generate_id
from alder.jobs.models import Job

MAX_SWEEP_JOB_COUNT = 1000

_INSERT_JOB = insert(Job)
_SELECT_DUE_JOBS = (
    select(Job.run_at, Job.id, Job.name)
    .where(Job.name == bindparam("name"), Job.run_at <= bindparam("now"), Job.failed_at.is_(None))
    .order_by(Job.run_at)
    .limit(MAX_SWEEP_JOB_COUNT)
)


@dataclass(frozen=True, slots=True)
class JobReference:
    id: str
    name: str


def enqueue_job(session: Session, *, name: str, payload: dict[str, Any]) -> None:
    """Write a job in the caller's transaction. `payload` is stored: keep secrets out of it."""
    job_id = generate_id()
    now = datetime.now(UTC)
    session.connection().execute(
        _INSERT_JOB,
        {"id": job_id, "name": name, "payload": payload, "run_at": now, "created_at": now},
    )
    emit_after_commit(session, JobReference(job_id, name))


def list_due_jobs(session: Session, *, names: Iterable[str]) -> list[JobReference]:
    """Return due jobs, oldest first. Each name has its own cap, so no backlog hides another."""
    now = datetime.now(UTC)
    rows = sorted(
        row
        for name in names
        for row in session.connection().execute(_SELECT_DUE_JOBS, {"name": name, "now": now})
    )
    return [JobReference(row.id, row.name) for row in rows]


def release_job_leases(session: Session) -> None:
    """Make the jobs that a killed process was running due at once."""
    session.execute(
        update(Job).where(Job.is_running).values(is_running=False, run_at=datetime.now(UTC))
    )
