"""Applies a live transaction event. Events are facts: no rule can refuse one."""

from collections.abc import Sequence
from datetime import datetime

from sqlalchemy.orm import Session

from alder.authorization.ledger import TransactionChange, find_message, record_message
from alder.authorization.linked_card import LinkedCard
from alder.authorization.transaction_alerts import TransactionAlerts
from alder.controls.models import MerchantBlock
from alder.core.live_events import emit_live_event
from alder.jobs.service import enqueue_job
from alder.limits.purchase_limits import load_purchase_limits
from alder.rules.categories import get_category
from alder.rules.violations import (
    VIOLATIONS_ADAPTER,
    CardStatusViolation,
    MerchantViolation,
    RuleViolation,
)
from alder.transactions.messages import TransactionEvent
from alder.transactions.recording import load_related_messages
from alder.transactions.state import StoredMessage, TransactionState


def apply_transaction_event(
    session: Session, *, card: LinkedCard, event: TransactionEvent, now: datetime
) -> None:
    earlier_messages = load_related_messages(session, card_id=card.id, body=event)
    if find_message(earlier_messages, event.id):
        return
    change = record_message(
        session, card_id=card.id, message=StoredMessage(event), earlier_messages=earlier_messages
    )
    if change.current is None:
        return
    emit_live_event(session, user_id=card.user_id, topic="transactions")

    alerts = TransactionAlerts(session, card, event, now)
    if event.type == "transaction.declined" and not _is_known_decline(
        event, change, earlier_messages
    ):
        alerts.report_decline("other", [])
    if event.type == "transaction.cleared":
        enqueue_series_detection(
            session, card_id=card.id, merchant_id=change.current.source.merchant.id
        )
    if _is_unapproved_charge(event, change) and (
        violations := _list_bypassed_rules(session, card, event, change.previous)
    ):
        alerts.report_forced_post(violations)
    if change.added_cents > 0:
        alerts.report_purchase(change.current.amount_cents)
        _report_limit_usage(session, alerts, change.current)


def enqueue_series_detection(session: Session, *, card_id: str, merchant_id: str) -> None:
    payload = {"card_id": card_id, "merchant_id": merchant_id}
    enqueue_job(session, name="detect_recurring_series", payload=payload)


def _is_known_decline(
    event: TransactionEvent, change: TransactionChange, earlier_messages: Sequence[StoredMessage]
) -> bool:
    """Return whether the transaction, or the increment that `event` names, was declined before."""
    authorization = find_message(earlier_messages, event.authorization_id or "")
    if authorization and authorization.decline_reason:
        return True
    return change.previous is not None and change.previous.status == "declined"


def _is_unapproved_charge(event: TransactionEvent, change: TransactionChange) -> bool:
    """Return whether `event` takes money for a transaction that had no approval before it."""
    was_authorized = change.previous is not None and change.previous.is_authorized
    is_charge = event.type in ("transaction.advised", "transaction.cleared")
    return is_charge and event.amount_cents > 0 and not was_authorized


def _list_bypassed_rules(
    session: Session, card: LinkedCard, event: TransactionEvent, previous: TransactionState | None
) -> list[RuleViolation]:
    """Return the freeze or merchant block that holds now, or that held at the decline."""
    violations: list[RuleViolation] = []
    if card.status != "active":
        violations.append(CardStatusViolation(rule=card.status))
    if session.get(MerchantBlock, (card.id, event.merchant.id)):
        violations.append(MerchantViolation(merchant_id=event.merchant.id))
    if violations or previous is None:
        return violations
    return [
        violation
        for violation in VIOLATIONS_ADAPTER.validate_python(previous.violations or [])
        if isinstance(violation, CardStatusViolation | MerchantViolation)
    ]


def _report_limit_usage(
    session: Session, alerts: TransactionAlerts, state: TransactionState
) -> None:
    source = state.source
    limits = load_purchase_limits(
        session,
        card_id=alerts.card.id,
        category=get_category(source.merchant.mcc),
        merchant_id=source.merchant.id,
        dated_at=source.occurred_at,
        time_zone=alerts.card.time_zone,
    )
    for limit in limits:
        alerts.report_limit_usage(limit, used_cents=limit.used_cents, dated_at=source.occurred_at)
