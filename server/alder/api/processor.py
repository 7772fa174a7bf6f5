"""The routes that the card processor calls, signed by the Standard Webhooks scheme."""

from functools import partial
from typing import Annotated

from fastapi import APIRouter, Body, Depends, Request

from alder.api.processor_threads import run_processor_task
from alder.api.signatures import read_signed_body
from alder.authorization.card_events import apply_card_event
from alder.authorization.events import CardEvent, ProcessorEvent, UnknownEvent
from alder.authorization.linked_card import lock_linked_card
from alder.authorization.service import authorize_purchase
from alder.authorization.transaction_events import apply_transaction_event
from alder.context import ServerContext
from alder.core.metrics import record_decision
from alder.core.schemas import CamelModel
from alder.rules.types import DeclineReason
from alder.transactions.messages import AuthorizationRequest, TransactionEvent

router = APIRouter(
    prefix="/processor", tags=["processor"], dependencies=[Depends(read_signed_body)]
)


class AuthorizationResponse(CamelModel):
    approved: bool
    decline_reason: DeclineReason | None


class EventReceipt(CamelModel):
    received: bool = True


@router.post("/authorizations")
async def answer_authorization(
    body: AuthorizationRequest, request: Request
) -> AuthorizationResponse:
    """Approve or decline a purchase. The answer is durable before it is sent."""
    context: ServerContext = request.app.state.context
    decline_reason = await run_processor_task(request, partial(_commit_decision, context, body))
    record_decision(decline_reason)
    return AuthorizationResponse(approved=decline_reason is None, decline_reason=decline_reason)


@router.post("/events")
async def receive_event(event: Annotated[ProcessorEvent, Body()], request: Request) -> EventReceipt:
    """Record what happened to a transaction or a card."""
    if not isinstance(event, UnknownEvent):
        await run_processor_task(request, partial(_commit_event, request.app.state.context, event))
    return EventReceipt()


def _commit_decision(context: ServerContext, body: AuthorizationRequest) -> DeclineReason | None:
    with context.database.write() as session:
        return authorize_purchase(
            session, request=body, settings=context.settings, now=context.clock.get_now()
        )


def _commit_event(context: ServerContext, event: TransactionEvent | CardEvent) -> None:
    with context.database.write() as session:
        now = context.clock.get_now()
        card = lock_linked_card(session, event.processor_card_id)
        if card is None:
            return
        if isinstance(event, TransactionEvent):
            apply_transaction_event(session, card=card, event=event, now=now)
        else:
            apply_card_event(session, card_id=card.id, event=event, is_live=True, now=now)
