"""The production entry, which `alder serve` runs."""

from fastapi import FastAPI

from alder.adapters.processor_http import HttpProcessorClient, ProcessorSettings
from alder.adapters.push_routing import create_push_sender
from alder.adapters.smtp import SmtpMailSender, SmtpSettings
from alder.app import create_app
from alder.context import ServerContext
from alder.core.clock import SystemClock
from alder.core.logging import configure_logging
from alder.core.settings import LoggingSettings, ProductionSettings
from alder.handlers.registry import create_job_executor
from alder.jobs.runner import InProcessJobRunner, JobRunner
from alder.startup import (
    check_celery_installed,
    create_event_bus,
    exit_on_invalid_settings,
    open_migrated_database,
)


def configure_production_logging() -> None:
    with exit_on_invalid_settings():
        configure_logging(level=LoggingSettings().log_level)


def create_production_context() -> ServerContext:
    """Assemble the real adapters from the environment, or exit with a message."""
    with exit_on_invalid_settings():
        settings = ProductionSettings()
        processor = HttpProcessorClient(ProcessorSettings())
        mail_sender = SmtpMailSender(SmtpSettings())
        push_sender = create_push_sender()
    return ServerContext(
        settings=settings,
        database=open_migrated_database(settings.database_url),
        clock=SystemClock(),
        processor=processor,
        mail_sender=mail_sender,
        push_sender=push_sender,
        event_bus=create_event_bus(settings),
    )


def create_job_runner(context: ServerContext) -> JobRunner:
    settings = context.settings
    executor = create_job_executor(context)
    if settings.broker_url is None:
        return InProcessJobRunner(context.database, executor)

    check_celery_installed()
    from alder.jobs.celery_runner import CeleryJobRunner, create_celery_app

    celery_app = create_celery_app(settings.broker_url, prefix=settings.broker_prefix)
    return CeleryJobRunner(celery_app, executor)


def create_production_app() -> FastAPI:
    configure_production_logging()
    context = create_production_context()
    return create_app(context, create_job_runner(context))
