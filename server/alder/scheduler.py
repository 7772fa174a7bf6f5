"""Timed tasks. Each is idempotent, so every server process may run its own scheduler."""

from datetime import UTC, datetime

from apscheduler.schedulers.background import BackgroundScheduler

from alder.context import ServerContext
from alder.controls.positions import delete_obsolete_positions
from alder.jobs.runner import JobRunner
from alder.jobs.service import list_due_jobs

JOB_SWEEP_INTERVAL_SECONDS = 1
POSITION_PURGE_INTERVAL_SECONDS = 60


def sweep_jobs(context: ServerContext, job_runner: JobRunner) -> None:
    """Dispatch retries, and jobs whose first dispatch was lost."""
    with context.database.read() as session:
        due_jobs = list_due_jobs(session)
    for job in due_jobs:
        job_runner.dispatch_job(job)


def purge_positions(context: ServerContext) -> None:
    with context.database.write() as session:
        delete_obsolete_positions(session, now=context.clock.get_now())


def create_scheduler(context: ServerContext, job_runner: JobRunner) -> BackgroundScheduler:
    scheduler = BackgroundScheduler(timezone=UTC, job_defaults={"misfire_grace_time": None})
    scheduler.add_job(
        sweep_jobs,
        "interval",
        args=[context, job_runner],
        seconds=JOB_SWEEP_INTERVAL_SECONDS,
        next_run_time=datetime.now(UTC),
    )
    scheduler.add_job(
        purge_positions, "interval", args=[context], seconds=POSITION_PURGE_INTERVAL_SECONDS
    )
    return scheduler
