"""Push provisioning. The processor does the cryptography; the server authorizes and relays."""

from typing import TypeVar

from fastapi import APIRouter, Depends, Response
from pydantic import ValidationError

from alder.adapters.processor import ProcessorUnavailableError
from alder.api.dependencies import CardIdPath, Context, CurrentCaller
from alder.api.wallet_schemas import (
    AppleProvisioningPayload,
    AppleProvisioningRequest,
    CardWallet,
    GoogleProvisioningPayload,
    GoogleProvisioningRequest,
    WalletToken,
)
from alder.audit.details import AuditDetails
from alder.audit.service import record_audit_event
from alder.auth.sessions import Caller, is_recently_verified
from alder.auth.throttles import WALLET_REQUESTS, count_attempt
from alder.cards.service import check_card_active, get_card, lock_card
from alder.context import ServerContext
from alder.core.errors import ConflictError
from alder.core.schemas import CamelModel, RequestModel
from alder.users.service import get_user
from alder.wallet.models import WalletName
from alder.wallet.service import list_wallet_tokens

Payload = TypeVar("Payload", bound=CamelModel)


async def _forbid_caching(response: Response) -> None:
    response.headers["Cache-Control"] = "no-store"


router = APIRouter(
    prefix="/cards/{cardId}/wallet", tags=["wallet"], dependencies=[Depends(_forbid_caching)]
)


def _relay_provisioning_request(
    context: ServerContext,
    caller: Caller,
    *,
    card_id: str,
    wallet: WalletName,
    request: RequestModel,
    payload_type: type[Payload],
) -> Payload:
    now = context.clock.get_now()
    with context.database.write() as session:
        card = get_card(session, user_id=caller.user_id, card_id=card_id)
        check_card_active(card)
        if not is_recently_verified(caller, now):
            message = "The session has not passed a one-time code recently; use /auth/step-up."
            raise ConflictError("verification_required", message)
        count_attempt(session, WALLET_REQUESTS, key=caller.user_id, now=now)

    response = context.processor.create_provisioning_payload(
        card.processor_card_id, wallet=wallet, request=request.model_dump()
    )
    try:
        payload = payload_type.model_validate(response)
    except ValidationError:
        # The validation error would carry the payload into the log.
        message = f"The processor's payload for wallet={wallet!r} is malformed."
        raise ProcessorUnavailableError(message) from None

    with context.database.write() as session:
        # The card may have been frozen while the processor worked.
        check_card_active(lock_card(session, user_id=caller.user_id, card_id=card_id))
        record_audit_event(
            session,
            user_id=caller.user_id,
            card_id=card_id,
            action="walletRequested",
            caller=caller,
            details=AuditDetails(wallet=wallet),
            now=now,
        )
    return payload


@router.get("")
def get_card_wallet(context: Context, caller: CurrentCaller, card_id: CardIdPath) -> CardWallet:
    """Return what the system sheet needs, and the wallets that hold the card."""
    with context.database.read() as session:
        card = get_card(session, user_id=caller.user_id, card_id=card_id)
        tokens = list_wallet_tokens(session, card_id=card.id)
        return CardWallet(
            is_verification_required=not is_recently_verified(caller, context.clock.get_now()),
            cardholder_name=get_user(session, user_id=caller.user_id).display_name,
            last4=card.last4,
            network=card.network,
            tokens=[WalletToken.model_validate(token) for token in tokens],
        )


@router.post("/apple")
def create_apple_payload(
    context: Context, caller: CurrentCaller, card_id: CardIdPath, body: AppleProvisioningRequest
) -> AppleProvisioningPayload:
    """Return Apple Wallet's payload for an active card, within 10 minutes of a one-time code."""
    return _relay_provisioning_request(
        context,
        caller,
        card_id=card_id,
        wallet="apple",
        request=body,
        payload_type=AppleProvisioningPayload,
    )


@router.post("/google")
def create_google_payload(
    context: Context, caller: CurrentCaller, card_id: CardIdPath, body: GoogleProvisioningRequest
) -> GoogleProvisioningPayload:
    """Return Google Wallet's payload for an active card, within 10 minutes of a one-time code."""
    return _relay_provisioning_request(
        context,
        caller,
        card_id=card_id,
        wallet="google",
        request=body,
        payload_type=GoogleProvisioningPayload,
    )
