from datetime import datetime
from typing import Annotated, Literal

from fastapi import APIRouter
from pydantic import Field, StrictBool
from sqlalchemy.orm import Session

from alder.adapters.processor import CardNetwork
from alder.api.account_fields import CardDetailsRequest, normalize_label
from alder.api.card_link import link_card, verify_user_card
from alder.api.dependencies import CardIdPath, Context, CurrentCaller
from alder.auth.sessions import Caller
from alder.authorization.card_changes import freeze_card, record_card_change
from alder.cards import models, service
from alder.cards.service import FreezeConfirmation
from alder.context import ServerContext
from alder.core.live_events import emit_live_event
from alder.core.local_time import get_local_date, get_month_range
from alder.core.schemas import CamelModel, ItemList, RequestModel
from alder.rules.types import CardStatus
from alder.transactions.spend import get_card_totals

MAX_NICKNAME_LENGTH = 40

router = APIRouter(prefix="/cards", tags=["cards"])


class Card(CamelModel):
    id: str
    user_id: str
    processor_card_id: str
    last4: str
    network: CardNetwork
    nickname: str | None
    status: CardStatus
    frozen_at: datetime | None
    freeze_confirmation: FreezeConfirmation | None = Field(
        description="Whether the processor holds the freeze; `overdue` after a minute without."
    )
    allows_recurring_when_frozen: bool
    in_wallet: bool
    currency: Literal["USD"] = "USD"
    month_spend_cents: int = Field(description="Posted purchases minus refunds, this month.")
    month_pending_cents: int
    created_at: datetime


class CardUpdate(RequestModel):
    nickname: Annotated[str, Field(max_length=MAX_NICKNAME_LENGTH)] | None


class FreezeRequest(RequestModel):
    frozen: StrictBool


def _build_cards(
    context: ServerContext, session: Session, caller: Caller, cards: list[models.Card]
) -> list[Card]:
    now = context.clock.get_now()
    month = get_month_range(get_local_date(now, caller.time_zone), caller.time_zone)
    totals = get_card_totals(session, card_ids=[card.id for card in cards], period=month)
    return [
        Card(
            id=card.id,
            user_id=card.user_id,
            processor_card_id=card.processor_card_id,
            last4=card.last4,
            network=card.network,
            nickname=card.nickname,
            status=card.status,
            frozen_at=card.frozen_at,
            freeze_confirmation=service.get_freeze_confirmation(card, now),
            allows_recurring_when_frozen=context.settings.frozen_card_allows_recurring,
            in_wallet=card.in_wallet,
            month_spend_cents=totals[card.id].spend_cents,
            month_pending_cents=totals[card.id].pending_cents,
            created_at=card.created_at,
        )
        for card in cards
    ]


def _build_card(context: ServerContext, caller: Caller, card: models.Card) -> Card:
    """Read the totals after the commit, so that they do not lengthen the write lock."""
    with context.database.read() as session:
        return _build_cards(context, session, caller, [card])[0]


@router.get("")
def list_cards(context: Context, caller: CurrentCaller) -> ItemList[Card]:
    """List the user's cards in the order of linking, closed cards last."""
    with context.database.read() as session:
        cards = service.list_cards(session, user_id=caller.user_id)
        return ItemList(items=_build_cards(context, session, caller, cards))


@router.post("/link")
def verify_and_link_card(context: Context, caller: CurrentCaller, body: CardDetailsRequest) -> Card:
    """Verify a card with the processor and add it. Linking it again returns it."""
    verified_card = verify_user_card(
        context, user_id=caller.user_id, credentials=body.get_credentials()
    )
    with context.database.write() as session:
        card = link_card(
            session,
            user_id=caller.user_id,
            verified_card=verified_card,
            caller=caller,
            now=context.clock.get_now(),
        )
    return _build_card(context, caller, card)


@router.get("/{cardId}")
def get_card(context: Context, caller: CurrentCaller, card_id: CardIdPath) -> Card:
    """Return one card."""
    with context.database.read() as session:
        card = service.get_card(session, user_id=caller.user_id, card_id=card_id)
        return _build_cards(context, session, caller, [card])[0]


@router.patch("/{cardId}")
def rename_card(
    context: Context, caller: CurrentCaller, card_id: CardIdPath, body: CardUpdate
) -> Card:
    """Set the nickname. Null or blank text removes it."""
    with context.database.write() as session:
        card = service.lock_card(session, user_id=caller.user_id, card_id=card_id)
        card.nickname = normalize_label(body.nickname or "")
        emit_live_event(session, user_id=caller.user_id, topic="cards")
    return _build_card(context, caller, card)


@router.patch("/{cardId}/freeze")
def update_card_freeze(
    context: Context, caller: CurrentCaller, card_id: CardIdPath, body: FreezeRequest
) -> Card:
    """Freeze or unfreeze a card, from the next authorization on. A repeat changes nothing."""
    now = context.clock.get_now()
    with context.database.write() as session:
        card = service.lock_open_card(session, user_id=caller.user_id, card_id=card_id)
        if body.frozen:
            freeze_card(session, card=card, caller=caller, now=now)
        elif card.status == "frozen":
            service.set_card_frozen(card, is_frozen=False, now=now)
            record_card_change(
                session, card=card, caller=caller, action="cardUnfrozen", topic="cards", now=now
            )
    return _build_card(context, caller, card)
