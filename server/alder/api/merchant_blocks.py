from datetime import datetime
from typing import Annotated

from fastapi import APIRouter, Path, Query
from sqlalchemy.orm import Session

from alder.api.dependencies import CardIdPath, Context, CurrentCaller
from alder.audit.details import AuditDetails
from alder.audit.models import AuditAction
from alder.auth.sessions import Caller
from alder.authorization.card_changes import record_card_change
from alder.cards.models import Card
from alder.cards.service import get_card, lock_open_card
from alder.controls.merchant_blocks import (
    add_merchant_block,
    list_merchant_blocks,
    remove_merchant_block,
)
from alder.core.errors import NotFoundError
from alder.core.schemas import CamelModel, Identifier, ItemList
from alder.transactions.merchant_search import (
    KnownMerchant,
    get_known_merchants,
    search_known_merchants,
)

router = APIRouter(prefix="/cards/{cardId}", tags=["controls"])

MerchantIdPath = Annotated[Identifier, Path(alias="merchantId")]
SearchQuery = Annotated[str, Query(max_length=100, pattern=r"^[^\x00]*$")]


class MerchantBlock(CamelModel):
    merchant: KnownMerchant
    created_at: datetime


def _get_merchant(session: Session, *, card_id: str, merchant_id: str) -> KnownMerchant:
    merchants = get_known_merchants(session, card_id=card_id, merchant_ids=[merchant_id])
    if merchant_id not in merchants:
        raise NotFoundError("merchantId", merchant_id)
    return merchants[merchant_id]


def _record_block_change(
    session: Session,
    card: Card,
    caller: Caller,
    action: AuditAction,
    merchant: KnownMerchant,
    now: datetime,
) -> None:
    details = AuditDetails(merchant_name=merchant.name)
    record_card_change(
        session, card=card, caller=caller, action=action, topic="controls", details=details, now=now
    )


@router.get("/merchants")
def search_card_merchants(
    card_id: CardIdPath, context: Context, caller: CurrentCaller, search: SearchQuery = ""
) -> ItemList[KnownMerchant]:
    """List up to 50 merchants of a card's history, the most recently used first."""
    with context.database.read() as session:
        get_card(session, user_id=caller.user_id, card_id=card_id)
        return ItemList(items=search_known_merchants(session, card_id=card_id, search=search))


@router.get("/merchant-blocks")
def list_blocked_merchants(
    card_id: CardIdPath, context: Context, caller: CurrentCaller
) -> ItemList[MerchantBlock]:
    """List the merchants that a card declines, the most recently blocked first."""
    with context.database.read() as session:
        get_card(session, user_id=caller.user_id, card_id=card_id)
        blocks = list_merchant_blocks(session, card_id=card_id)
        merchants = get_known_merchants(
            session, card_id=card_id, merchant_ids=[block.merchant_id for block in blocks]
        )
    return ItemList(
        items=[
            MerchantBlock(merchant=merchants[block.merchant_id], created_at=block.created_at)
            for block in blocks
        ]
    )


# A processor's merchant id may contain a slash.
@router.put("/merchant-blocks/{merchantId:path}", status_code=204)
def block_merchant(
    card_id: CardIdPath, merchant_id: MerchantIdPath, context: Context, caller: CurrentCaller
) -> None:
    """Decline every charge of a merchant in the card's history. Repeating it changes nothing."""
    now = context.clock.get_now()
    with context.database.write() as session:
        card = lock_open_card(session, user_id=caller.user_id, card_id=card_id)
        merchant = _get_merchant(session, card_id=card_id, merchant_id=merchant_id)
        if add_merchant_block(session, card_id=card_id, merchant_id=merchant_id, now=now):
            _record_block_change(session, card, caller, "merchantBlocked", merchant, now)


@router.delete("/merchant-blocks/{merchantId:path}", status_code=204)
def unblock_merchant(
    card_id: CardIdPath, merchant_id: MerchantIdPath, context: Context, caller: CurrentCaller
) -> None:
    """Allow a blocked merchant again. Repeating it changes nothing."""
    now = context.clock.get_now()
    with context.database.write() as session:
        card = lock_open_card(session, user_id=caller.user_id, card_id=card_id)
        merchant = _get_merchant(session, card_id=card_id, merchant_id=merchant_id)
        if remove_merchant_block(session, card_id=card_id, merchant_id=merchant_id):
            _record_block_change(session, card, caller, "merchantUnblocked", merchant, now)
