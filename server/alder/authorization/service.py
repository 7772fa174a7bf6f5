"""Answers an authorization: lock the card, load its state, decide, and record."""

from datetime import datetime

from sqlalchemy.orm import Session

from alder.audit.details import AuditDetails
from alder.audit.service import record_audit_event
from alder.authorization.card_state import load_card_state
from alder.authorization.ledger import find_message, record_message
from alder.authorization.linked_card import LinkedCard, lock_linked_card
from alder.authorization.transaction_alerts import TransactionAlerts
from alder.controls.overrides import consume_overrides
from alder.core.live_events import emit_live_event
from alder.core.settings import Settings
from alder.merchants.names import get_display_name
from alder.rules.categories import get_category
from alder.rules.decision import Decision, evaluate_authorization
from alder.rules.distance import create_coordinate
from alder.rules.inputs import Purchase
from alder.rules.types import DeclineReason
from alder.transactions.messages import AuthorizationRequest
from alder.transactions.recording import MessageIdConflictError, load_related_messages
from alder.transactions.state import StoredMessage, get_transaction_state


def authorize_purchase(
    session: Session, *, request: AuthorizationRequest, settings: Settings, now: datetime
) -> DeclineReason | None:
    """Return None to approve. A repeated request gets the answer that the first one got."""
    card = lock_linked_card(session, request.processor_card_id)
    if card is None:
        return None  # Nobody has linked the card, so it has no controls.
    earlier_messages = load_related_messages(session, card_id=card.id, body=request)
    if duplicate := find_message(earlier_messages, request.id):
        if duplicate.type != "authorization":
            raise MessageIdConflictError(request.id, duplicate.type)
        return duplicate.decline_reason

    held_cents, dated_at = 0, request.occurred_at
    earlier_state = get_transaction_state(earlier_messages) if earlier_messages else None
    if earlier_state and earlier_state.status != "declined":
        # An increment is judged on the new total, in the period of the first authorization.
        held_cents, dated_at = earlier_state.counted_cents, earlier_state.source.occurred_at
    purchase = _create_purchase(request, held_cents)
    card_state = load_card_state(
        session,
        card=card,
        purchase=purchase,
        occurred_at=request.occurred_at,
        dated_at=dated_at,
        settings=settings,
        now=now,
    )
    decision = evaluate_authorization(purchase, card_state, now)

    violations = [violation.model_dump(mode="json") for violation in decision.violations]
    message = StoredMessage(request, decision.decline_reason, violations or None)
    change = record_message(
        session, card_id=card.id, message=message, earlier_messages=earlier_messages
    )
    emit_live_event(session, user_id=card.user_id, topic="transactions")
    if decision.consumed_override_ids:
        _record_override_use(session, card=card, request=request, decision=decision, now=now)

    alerts = TransactionAlerts(session, card, request, now)
    if decision.decline_reason:
        alerts.report_decline(decision.decline_reason, decision.violations)
    if decision.is_location_unverified:
        alerts.report_unverified_location()
    if change.added_cents > 0:
        alerts.report_purchase(purchase.total_cents)
        for limit in card_state.limits:
            used_cents = limit.used_cents + change.added_cents
            alerts.report_limit_usage(limit, used_cents=used_cents, dated_at=dated_at)
    return decision.decline_reason


def _create_purchase(request: AuthorizationRequest, held_cents: int) -> Purchase:
    merchant = request.merchant
    return Purchase(
        transaction_id=request.transaction_id,
        merchant_id=merchant.id,
        amount_cents=request.amount_cents,
        held_cents=held_cents,
        category=get_category(merchant.mcc),
        channel=request.channel,
        is_recurring=bool(request.is_recurring),
        country=merchant.country,
        region=merchant.region,
        coordinate=create_coordinate(merchant.lat, merchant.lng),
    )


def _record_override_use(
    session: Session,
    *,
    card: LinkedCard,
    request: AuthorizationRequest,
    decision: Decision,
    now: datetime,
) -> None:
    consume_overrides(
        session, override_ids=decision.consumed_override_ids, transaction_id=request.transaction_id
    )
    record_audit_event(
        session,
        user_id=card.user_id,
        card_id=card.id,
        action="overrideUsed",
        caller=None,
        details=AuditDetails(
            merchant_name=get_display_name(request.merchant.name),
            amount_cents=request.amount_cents,
        ),
        now=now,
    )
    emit_live_event(session, user_id=card.user_id, topic="overrides")
