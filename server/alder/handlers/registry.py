"""Every job handler, by the name under which services enqueue it."""

from dataclasses import replace
from functools import partial

from alder.context import ServerContext
from alder.handlers.account_mails import send_code_mail, send_notice_mail
from alder.handlers.card_history import import_card_history
from alder.handlers.card_settings import sync_card_settings
from alder.handlers.push import send_push
from alder.handlers.recurring import detect_recurring_series
from alder.jobs.executor import JobExecutor, JobHandler

# Each `run` takes the `ServerContext` first, then the payload's entries as keyword arguments.
JOB_HANDLERS: dict[str, JobHandler] = {
    # Not on the `processor` queue, where a long import would delay the mirror of a freeze.
    "import_card_history": JobHandler("analysis", import_card_history),
    "detect_recurring_series": JobHandler("analysis", detect_recurring_series),
    "sync_card_settings": JobHandler("processor", sync_card_settings),
    "send_push": JobHandler("push", send_push),
    "send_code_mail": JobHandler("mail", send_code_mail),
    "send_notice_mail": JobHandler("mail", send_notice_mail),
}


def create_job_executor(context: ServerContext) -> JobExecutor:
    handlers = {
        name: replace(handler, run=partial(handler.run, context))
        for name, handler in JOB_HANDLERS.items()
    }
    return JobExecutor(context.database, handlers)
