"""The stand-ins of one dev server, as the `/dev` routes and the demo data use them."""

from dataclasses import dataclass
from typing import Annotated

from fastapi import Depends, Request

from alder.context import ServerContext
from dev.server.cardholders import CardholderRegistry
from dev.server.clock import AdjustableClock
from dev.server.mailbox import Mailbox
from dev.server.persistent_processor import PersistentProcessor
from dev.server.push_outbox import PushOutbox
from dev.server.webhook_client import WebhookClient


@dataclass(frozen=True, slots=True)
class Simulator:
    context: ServerContext
    clock: AdjustableClock
    mailbox: Mailbox
    push_outbox: PushOutbox
    processor: PersistentProcessor
    webhooks: WebhookClient
    cardholders: CardholderRegistry


async def get_simulator(request: Request) -> Simulator:
    simulator: Simulator = request.app.state.simulator
    return simulator


CurrentSimulator = Annotated[Simulator, Depends(get_simulator)]
