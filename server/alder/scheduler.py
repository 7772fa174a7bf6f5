"""Timed tasks. Each is idempotent, so every server process may run its own scheduler."""

from datetime import UTC, datetime
from typing import get_args

from apscheduler.schedulers.background import BackgroundScheduler
from sqlalchemy import select

from alder.auth.challenges import delete_expired_challenges
from alder.auth.sessions import delete_expired_sessions
from alder.auth.throttles import delete_expired_counters
from alder.context import ServerContext
from alder.controls.positions import delete_obsolete_positions
from alder.devices.models import PushToken
from alder.handlers.registry import JOB_HANDLERS
from alder.jobs.backlog import delete_expired_jobs
from alder.jobs.executor import JobQueue
from alder.jobs.runner import JobRunner
from alder.jobs.service import list_due_jobs

JOB_SWEEP_INTERVAL_SECONDS = 1
POSITION_PURGE_INTERVAL_SECONDS = 60
AUTH_PURGE_INTERVAL_SECONDS = 15 * 60
JOB_PURGE_INTERVAL_SECONDS = 60 * 60


def sweep_jobs(context: ServerContext, job_runner: JobRunner) -> None:
    """Dispatch retries, and jobs whose first dispatch was lost.

    A job whose name has no handler is left for the version that knows it.
    """
    for queue in get_args(JobQueue):
        names = [name for name, handler in JOB_HANDLERS.items() if handler.queue == queue]
        with context.database.read() as session:
            due_jobs = list_due_jobs(session, names=names)
        if due_jobs:
            job_runner.redispatch_jobs(queue, due_jobs)


def purge_failed_jobs(context: ServerContext) -> None:
    with context.database.write() as session:
        delete_expired_jobs(session)


def purge_positions(context: ServerContext) -> None:
    with context.database.write() as session:
        delete_obsolete_positions(session, now=context.clock.get_now())


def purge_auth_records(context: ServerContext) -> None:
    """Delete expired challenges, counters and sessions."""
    now = context.clock.get_now()
    with context.database.write() as session:
        delete_expired_challenges(session, now=now)
    with context.database.write() as session:
        delete_expired_counters(session, now=now)
    with context.database.write() as session:
        # An expired session with a push token still receives suspicious alerts.
        delete_expired_sessions(session, now=now, retained_session_ids=select(PushToken.session_id))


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
    scheduler.add_job(
        purge_auth_records, "interval", args=[context], seconds=AUTH_PURGE_INTERVAL_SECONDS
    )
    scheduler.add_job(
        purge_failed_jobs, "interval", args=[context], seconds=JOB_PURGE_INTERVAL_SECONDS
    )
    return scheduler
