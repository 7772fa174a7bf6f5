"""The `/dev` routes."""

from dataclasses import asdict
from datetime import datetime
from typing import Annotated

import httpx
from fastapi import APIRouter, Depends, Query, Request, Response
from pydantic import Field
from sqlalchemy import select

from alder.api.dependencies import CurrentCaller
from alder.cards.models import Card
from alder.core.errors import NotFoundError
from alder.core.schemas import CamelModel, Identifier, Instant, ItemList, RequestModel
from alder.devices.models import PushToken
from dev.server.access import require_loopback
from dev.server.job_queues import wait_for_jobs
from dev.server.simulator import CurrentSimulator

device_router = APIRouter(prefix="/dev")
loopback_router = APIRouter(prefix="/dev", dependencies=[Depends(require_loopback)])


class CardDetails(CamelModel):
    card_number: str
    expiry_month: int
    expiry_year: int
    cvv: str
    processor_card_id: str


class ListedCard(CardDetails):
    nickname: str | None
    status: str | None
    """Null until the cardholder links the card."""


class NewCardholder(CamelModel):
    username: str
    password: str
    card: CardDetails


class ListedCardholder(CamelModel):
    username: str
    password: str
    display_name: str
    has_latest_mail: bool
    cards: list[ListedCard]


class CardOptions(RequestModel):
    last4: Annotated[str, Field(pattern=r"^[0-9]{4}$")] | None = None


class MailItem(CamelModel):
    subject: str
    body: str


class PushItem(CamelModel):
    id: str
    title: str
    body: str
    alert_id: str
    alert_type: str
    category: str


class ClockUpdate(RequestModel):
    now: Instant | None


class ClockState(CamelModel):
    now: datetime


class ProcessorState(RequestModel):
    is_available: bool


def _relay_response(response: httpx.Response) -> Response:
    return Response(response.content, response.status_code, media_type="application/json")


@device_router.get("/pushes")
def list_pushes(simulator: CurrentSimulator, caller: CurrentCaller) -> ItemList[PushItem]:
    """List the pushes for the session's push token, oldest first."""
    wait_for_jobs(simulator.context.database, "push")
    with simulator.context.database.read() as session:
        push_token = session.get(PushToken, caller.session_id)
    messages = simulator.push_outbox.list_pushes(push_token.token) if push_token else []
    return ItemList(
        items=[
            PushItem(id=f"{message.alert_id}:{index}", **asdict(message))
            for index, message in enumerate(messages)
        ]
    )


@loopback_router.post("/cardholders")
def create_cardholder(
    simulator: CurrentSimulator, options: CardOptions | None = None
) -> NewCardholder:
    """Create a cardholder with one unlinked card and no history."""
    login = simulator.cardholders.create_random_login()
    card = simulator.processor.issue_card(login.username, last4=options.last4 if options else None)
    return NewCardholder(
        username=login.username, password=login.password, card=CardDetails.model_validate(card)
    )


@loopback_router.post("/cardholders/{username}/cards")
def issue_card(
    simulator: CurrentSimulator, username: Identifier, options: CardOptions | None = None
) -> CardDetails:
    """Issue a further unlinked card."""
    login = simulator.cardholders.find_login(username)
    if login is None:
        raise NotFoundError("username", username)
    card = simulator.processor.issue_card(login.username, last4=options.last4 if options else None)
    return CardDetails.model_validate(card)


@loopback_router.get("/cardholders")
def list_cardholders(simulator: CurrentSimulator) -> ItemList[ListedCardholder]:
    """List every test login with its cards, oldest first."""
    with simulator.context.database.read() as session:
        linked_cards = {card.processor_card_id: card for card in session.scalars(select(Card))}
    latest_recipient = simulator.mailbox.get_latest_recipient()
    cardholders = {
        login.username: ListedCardholder(
            **asdict(login), has_latest_mail=login.email == latest_recipient, cards=[]
        )
        for login in simulator.cardholders.list_logins()
    }
    for card in list(simulator.processor.cards.values()):
        linked_card = linked_cards.get(card.processor_card_id)
        cardholders[card.auth_subject].cards.append(
            ListedCard(
                **dict(CardDetails.model_validate(card)),
                nickname=linked_card.nickname if linked_card else None,
                status=linked_card.status if linked_card else None,
            )
        )
    return ItemList(items=list(cardholders.values()))


@loopback_router.get("/mail")
def list_mails(
    simulator: CurrentSimulator, username: Annotated[Identifier, Query()]
) -> ItemList[MailItem]:
    """List a cardholder's mail, newest first, once the pending mail jobs have run."""
    wait_for_jobs(simulator.context.database, "mail")
    login = simulator.cardholders.find_login(username)
    mails = simulator.mailbox.list_mails(login.email) if login else []
    return ItemList(items=[MailItem.model_validate(mail) for mail in mails])


@loopback_router.post("/jobs/wait", status_code=204)
def wait_for_all_jobs(simulator: CurrentSimulator) -> None:
    """Answer once no job is due or running."""
    wait_for_jobs(simulator.context.database)


@loopback_router.get("/clock")
def get_clock(simulator: CurrentSimulator) -> ClockState:
    """Return the server's time."""
    return ClockState(now=simulator.clock.get_now())


@loopback_router.put("/clock")
def set_clock(simulator: CurrentSimulator, update: ClockUpdate) -> ClockState:
    """Fix the server's clock at `now`, or return to real time with null."""
    simulator.clock.set_now(update.now)
    return get_clock(simulator)


@loopback_router.get("/processor")
def get_processor_state(simulator: CurrentSimulator) -> ProcessorState:
    """Return whether the processor answers the server's calls."""
    return ProcessorState(is_available=simulator.processor.is_available)


@loopback_router.put("/processor")
def set_processor_state(simulator: CurrentSimulator, state: ProcessorState) -> ProcessorState:
    """Make the server's calls to the processor fail, or succeed again."""
    simulator.processor.is_available = state.is_available
    return state


@loopback_router.post("/processor/authorizations")
async def send_authorization(simulator: CurrentSimulator, request: Request) -> Response:
    """Sign the body and pass it to `POST /processor/authorizations`."""
    return _relay_response(await simulator.webhooks.send_authorization(await request.body()))


@loopback_router.post("/processor/events")
async def send_event(simulator: CurrentSimulator, request: Request) -> Response:
    """Sign the body and pass it to `POST /processor/events`."""
    return _relay_response(await simulator.webhooks.send_event(await request.body()))
