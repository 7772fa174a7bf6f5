"""Assembles the real application on the stand-ins and adds the `/dev` routes."""

from fastapi import FastAPI
from pydantic import SecretStr

from alder.adapters.event_bus import InMemoryEventBus
from alder.app import create_app
from alder.context import ServerContext
from alder.core.database import Database
from alder.core.settings import EnvironmentSettings, Settings
from alder.handlers.registry import create_job_executor
from alder.jobs.runner import InProcessJobRunner
from dev.server import page_routes, routes, wallet_routes
from dev.server.cardholders import CardholderRegistry
from dev.server.clock import AdjustableClock
from dev.server.mailbox import Mailbox
from dev.server.persistent_processor import PersistentProcessor
from dev.server.push_outbox import PushOutbox
from dev.server.simulator import Simulator
from dev.server.storage import DEFAULT_DATABASE_URL, load_secret, prepare_storage
from dev.server.webhook_client import WebhookClient

MIN_BCRYPT_ROUNDS = 4


class DevSettings(EnvironmentSettings):
    port: int = 8000
    database_url: str = DEFAULT_DATABASE_URL
    processor_webhook_secret: SecretStr | None = None


def create_dev_app(dev_settings: DevSettings) -> FastAPI:
    """Create the application. Its `state.simulator` is the `Simulator`."""
    state_directory = prepare_storage(dev_settings.database_url)
    settings = Settings(
        database_url=dev_settings.database_url,
        session_secret=SecretStr(load_secret(state_directory / "session-secret")),
        processor_webhook_secret=dev_settings.processor_webhook_secret
        or SecretStr(f"whsec_{load_secret(state_directory / 'webhook-secret')}"),
        broker_url=None,
        logo_directory=state_directory / "logos",
        bcrypt_rounds=MIN_BCRYPT_ROUNDS,
    )
    clock = AdjustableClock()
    mailbox = Mailbox()
    push_outbox = PushOutbox()
    processor = PersistentProcessor(state_directory)
    context = ServerContext(
        settings=settings,
        database=Database(settings.database_url),
        clock=clock,
        processor=processor,
        mail_sender=mailbox,
        push_sender=push_outbox,
        event_bus=InMemoryEventBus(),
    )
    app = create_app(context, InProcessJobRunner(context.database, create_job_executor(context)))
    app.state.simulator = Simulator(
        context=context,
        clock=clock,
        mailbox=mailbox,
        push_outbox=push_outbox,
        processor=processor,
        webhooks=WebhookClient(app, settings, processor),
        cardholders=CardholderRegistry(context, state_directory),
    )
    app.include_router(routes.device_router)
    app.include_router(wallet_routes.router)
    app.include_router(routes.loopback_router)
    app.include_router(page_routes.router)
    return app
