"""Every job handler, by the name under which services enqueue it."""

from dataclasses import replace
from functools import partial

from alder.context import ServerContext
from alder.jobs.executor import JobExecutor, JobHandler

# Each `run` takes the `ServerContext` first, then the payload's entries as keyword arguments.
JOB_HANDLERS: dict[str, JobHandler] = {}


def create_job_executor(context: ServerContext) -> JobExecutor:
    handlers = {
        name: replace(handler, run=partial(handler.run, context))
        for name, handler in JOB_HANDLERS.items()
    }
    return JobExecutor(context.database, handlers)
