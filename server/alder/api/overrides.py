"""Allow once."""

from datetime import datetime
from typing import Annotated, Literal

from fastapi import APIRouter, Path
from sqlalchemy.orm import Session

from alder.api.dependencies import Context, CurrentCaller, OptionalCardIdQuery
from alder.audit.details import AuditDetails
from alder.audit.service import record_audit_event
from alder.auth.sessions import Caller
from alder.cards.service import list_card_ids, lock_card
from alder.controls.models import AuthorizationOverride
from alder.controls.overrides import (
    covers_decline,
    create_override,
    find_unused_override,
    get_override,
    list_current_overrides,
)
from alder.core.errors import NotFoundError
from alder.core.live_events import emit_live_event
from alder.core.schemas import CamelModel, Identifier, ItemList, RequestModel
from alder.merchants.models import Merchant
from alder.rules.violations import VIOLATIONS_ADAPTER
from alder.transactions.models import Transaction

router = APIRouter(prefix="/overrides", tags=["overrides"])


class OverrideRequest(RequestModel):
    card_id: Identifier
    transaction_id: Identifier
    """The declined transaction."""


class OverrideResponse(CamelModel):
    id: str
    card_id: str
    merchant_id: str
    transaction_id: str
    max_amount_cents: int
    expires_at: datetime
    remaining_seconds: int
    """For a countdown that does not depend on the phone's clock."""
    is_used: bool


def _create_response(override: AuthorizationOverride, now: datetime) -> OverrideResponse:
    return OverrideResponse(
        id=override.id,
        card_id=override.card_id,
        merchant_id=override.merchant_id,
        transaction_id=override.declined_transaction_id,
        max_amount_cents=override.max_amount_cents,
        expires_at=override.expires_at,
        remaining_seconds=int((override.expires_at - now).total_seconds()),
        is_used=override.consuming_transaction_id is not None,
    )


def _record_override_change(
    session: Session,
    *,
    override: AuthorizationOverride,
    action: Literal["overrideCreated", "overrideCancelled"],
    caller: Caller,
    now: datetime,
) -> None:
    merchant = session.get_one(Merchant, override.merchant_id)
    record_audit_event(
        session,
        user_id=caller.user_id,
        card_id=override.card_id,
        action=action,
        caller=caller,
        details=AuditDetails(merchant_name=merchant.name, amount_cents=override.max_amount_cents),
        now=now,
    )
    emit_live_event(session, user_id=caller.user_id, topic="overrides")


@router.get("")
def list_overrides(
    context: Context, caller: CurrentCaller, card_id: OptionalCardIdQuery = None
) -> ItemList[OverrideResponse]:
    """List the overrides that have neither expired nor been cancelled, newest first."""
    now = context.clock.get_now()
    with context.database.read() as session:
        card_ids = list_card_ids(session, user_id=caller.user_id, card_id=card_id)
        overrides = list_current_overrides(session, card_ids=card_ids, now=now)
    return ItemList(items=[_create_response(override, now) for override in overrides])


@router.post("", status_code=201)
def allow_purchase_once(
    body: OverrideRequest, context: Context, caller: CurrentCaller
) -> OverrideResponse:
    """Let a declined purchase's merchant charge up to its amount, once, within 15 minutes."""
    now = context.clock.get_now()
    with context.database.write() as session:
        card = lock_card(session, user_id=caller.user_id, card_id=body.card_id)
        transaction = session.get(Transaction, (card.id, body.transaction_id))
        if transaction is None:
            raise NotFoundError("transactionId", body.transaction_id)
        violations = VIOLATIONS_ADAPTER.validate_python(transaction.violations or [])
        amount_cents = transaction.declined_total_cents or 0
        override = find_unused_override(
            session, card_id=card.id, declined_transaction_id=transaction.id, now=now
        )
        if override and covers_decline(override, violations=violations, amount_cents=amount_cents):
            return _create_response(override, now)

        override = create_override(
            session,
            card=card,
            declined_transaction_id=transaction.id,
            merchant_id=transaction.merchant_id,
            violations=violations,
            max_amount_cents=amount_cents,
            replaced_override=override,
            now=now,
        )
        _record_override_change(
            session, override=override, action="overrideCreated", caller=caller, now=now
        )
    return _create_response(override, now)


@router.delete("/{overrideId}", status_code=204)
def cancel_override(
    override_id: Annotated[Identifier, Path(alias="overrideId")],
    context: Context,
    caller: CurrentCaller,
) -> None:
    """Cancel an override. Cancelling it again changes nothing."""
    now = context.clock.get_now()
    with context.database.write() as session:
        override = get_override(session, user_id=caller.user_id, override_id=override_id)
        lock_card(session, user_id=caller.user_id, card_id=override.card_id)
        session.refresh(override)
        if override.cancelled_at is None and override.expires_at > now:
            override.cancelled_at = now
            _record_override_change(
                session, override=override, action="overrideCancelled", caller=caller, now=now
            )
