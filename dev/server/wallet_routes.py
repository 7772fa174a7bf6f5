"""The route through which the stand-in wallet tells the simulated processor about a card."""

import json
import secrets
from typing import Annotated, Literal

from fastapi import APIRouter, Depends

from alder.api.dependencies import CurrentCaller
from alder.cards.service import get_card
from alder.core.schemas import Identifier, RequestModel
from alder.wallet.models import WalletName
from dev.server.processor import IssuedCard
from dev.server.simulator import CurrentSimulator

DEVICE_NAME = "Preview phone"

router = APIRouter(prefix="/dev")


class WalletTokenUpdate(RequestModel):
    wallet: WalletName
    status: Literal["active", "pending"]


def _get_issued_card(
    simulator: CurrentSimulator, caller: CurrentCaller, card_id: Identifier
) -> IssuedCard:
    with simulator.context.database.read() as session:
        card = get_card(session, user_id=caller.user_id, card_id=card_id)
        return simulator.processor.cards[card.processor_card_id]


def _select_token_id(card: IssuedCard, wallet: WalletName) -> str:
    """Keep the wallet's token until it is removed, as the simulator page does."""
    updates = [
        event
        for event in card.events
        if event.get("type") == "wallet.updated" and event["wallet"] == wallet
    ]
    if updates and updates[-1]["status"] != "removed":
        return str(updates[-1]["tokenId"])
    return f"token_{secrets.token_hex(8)}"


@router.put("/cards/{card_id}/wallet-token", status_code=204)
async def update_wallet_token(
    simulator: CurrentSimulator,
    card: Annotated[IssuedCard, Depends(_get_issued_card)],
    update: WalletTokenUpdate,
) -> None:
    """Have the processor send `wallet.updated` for one of the caller's cards."""
    event = {
        "type": "wallet.updated",
        "id": f"msg_{secrets.token_hex(8)}",
        "processorCardId": card.processor_card_id,
        "occurredAt": simulator.clock.get_now().isoformat(),
        "tokenId": _select_token_id(card, update.wallet),
        "wallet": update.wallet,
        "status": update.status,
        "deviceName": DEVICE_NAME,
    }
    response = await simulator.webhooks.send_event(json.dumps(event).encode())
    response.raise_for_status()
