"""The production entry.

uvicorn --factory alder.main:create_production_app --ws-max-size 65536
"""

from fastapi import FastAPI

from alder.adapters.event_bus import InMemoryEventBus
from alder.adapters.processor_http import HttpProcessorClient, ProcessorSettings
from alder.adapters.push_routing import create_push_sender
from alder.adapters.smtp import SmtpMailSender, SmtpSettings
from alder.app import create_app
from alder.context import ServerContext
from alder.core.clock import SystemClock
from alder.core.logging import configure_logging
from alder.core.settings import ProductionSettings
from alder.handlers.registry import create_job_executor
from alder.jobs.runner import InProcessJobRunner
from alder.startup import exit_on_invalid_settings, open_migrated_database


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
        event_bus=InMemoryEventBus(),
    )


def create_production_app() -> FastAPI:
    configure_logging()
    context = create_production_context()
    job_runner = InProcessJobRunner(context.database, create_job_executor(context))
    return create_app(context, job_runner)
