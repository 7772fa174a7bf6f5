"""A Celery worker process, which runs the same handlers as the in-process runner."""

import socket
from collections.abc import Sequence
from contextlib import ExitStack

from celery import signals

from alder.core.live_events import LiveEvent
from alder.handlers.registry import create_job_executor
from alder.jobs.celery_runner import TASK_NAME, CeleryJobRunner, create_celery_app
from alder.jobs.service import JobReference
from alder.main import create_production_context


def _keep_logging_configuration(**_arguments: object) -> None:
    """Celery leaves the loggers alone when `setup_logging` has a receiver."""


def run_worker(broker_url: str, *, queues: Sequence[str], thread_count: int) -> int:
    """Run the jobs of `queues` until SIGTERM or SIGINT, and return the exit status."""
    context = create_production_context()
    executor = create_job_executor(context)
    celery_app = create_celery_app(broker_url, prefix=context.settings.broker_prefix)

    def run_job(job_id: str) -> None:
        executor.run_job(job_id)

    celery_app.task(run_job, name=TASK_NAME)
    signals.setup_logging.connect(_keep_logging_configuration)

    # Handlers enqueue jobs and emit live events too.
    job_runner = CeleryJobRunner(celery_app, executor)
    context.database.add_commit_listener(JobReference, job_runner.dispatch_job)
    context.database.add_commit_listener(LiveEvent, context.event_bus.publish_event)

    with ExitStack() as stack:
        stack.callback(context.database.close)
        context.event_bus.start()
        stack.callback(context.event_bus.stop)
        job_runner.start()
        stack.callback(job_runner.stop)
        worker = celery_app.Worker(
            hostname=f"{'-'.join(queues)}@{socket.gethostname()}",
            queues=list(queues),
            pool_cls="threads",
            concurrency=thread_count,
            quiet=True,
            redirect_stdouts=False,
            without_gossip=True,
            without_heartbeat=True,
            without_mingle=True,
        )
        worker.start()
    return int(worker.exitcode or 0)
