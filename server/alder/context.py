from dataclasses import dataclass

from alder.adapters.event_bus import EventBus
from alder.adapters.mail import MailSender
from alder.adapters.processor import ProcessorClient
from alder.adapters.push import PushSender
from alder.core.clock import Clock
from alder.core.database import Database
from alder.core.settings import Settings


@dataclass(frozen=True, slots=True)
class ServerContext:
    """Everything that routes and job handlers use. An entry point assembles it."""

    settings: Settings
    database: Database
    clock: Clock
    processor: ProcessorClient
    mail_sender: MailSender
    push_sender: PushSender
    event_bus: EventBus
