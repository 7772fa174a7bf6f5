"""Applies the processor's events about a card itself."""

from datetime import datetime

from sqlalchemy.orm import Session

from alder.alerts.details import AlertDetails
from alder.alerts.recording import raise_alert
from alder.audit.details import AuditDetails
from alder.audit.service import record_audit_event
from alder.authorization.card_changes import record_card_change
from alder.authorization.events import (
    CardClosedEvent,
    CardEvent,
    RiskFlaggedEvent,
    TravelNoticeFiledEvent,
    WalletUpdatedEvent,
)
from alder.cards.models import Card
from alder.controls.overrides import cancel_card_overrides
from alder.merchants.names import get_display_name
from alder.transactions.models import Transaction
from alder.transactions.recording import list_card_event_payloads, store_card_event
from alder.travel.service import apply_issuer_notice
from alder.wallet.service import apply_wallet_update


def apply_card_event(
    session: Session, *, card_id: str, event: CardEvent, is_live: bool, now: datetime
) -> None:
    """Apply `event` to a locked card, once. An imported event (`is_live=False`) raises no alert."""
    if not store_card_event(session, card_id=card_id, event_type=event.type, event=event):
        return
    card = session.get_one(Card, card_id)
    match event:
        case RiskFlaggedEvent() if is_live:
            _report_risk(session, card, event, now)
        case CardClosedEvent():
            _close_card(session, card, now)
        case WalletUpdatedEvent():
            _update_wallet(session, card, event, is_live=is_live, now=now)
        case TravelNoticeFiledEvent():
            _file_travel_notice(session, card, event, now)


def _report_risk(session: Session, card: Card, event: RiskFlaggedEvent, now: datetime) -> None:
    details = AlertDetails()
    transaction = event.transaction_id and session.get(Transaction, (card.id, event.transaction_id))
    if transaction:
        details.merchant_name = get_display_name(transaction.descriptor)
        details.amount_cents = transaction.amount_cents
    raise_alert(
        session,
        user_id=card.user_id,
        card_id=card.id,
        transaction_id=event.transaction_id,
        alert_type="suspicious",
        details=details,
        now=now,
    )


def _close_card(session: Session, card: Card, now: datetime) -> None:
    if card.status == "closed":
        return
    card.status = "closed"
    card.frozen_at = card.frozen_settings_version = None
    cancel_card_overrides(session, card_id=card.id, now=now)
    record_card_change(session, card=card, caller=None, action="cardClosed", topic="cards", now=now)


def _update_wallet(
    session: Session, card: Card, event: WalletUpdatedEvent, *, is_live: bool, now: datetime
) -> None:
    change = apply_wallet_update(
        session,
        card=card,
        token_id=event.token_id,
        wallet=event.wallet,
        status=event.status,
        device_name=event.device_name,
        occurred_at=event.occurred_at,
    )
    if change is None or not is_live:
        return
    record_audit_event(
        session,
        user_id=card.user_id,
        card_id=card.id,
        action="walletAdded" if change == "added" else "walletRemoved",
        caller=None,
        details=AuditDetails(wallet=event.wallet, target_device_name=event.device_name),
        now=now,
    )
    if change == "added":
        raise_alert(
            session,
            user_id=card.user_id,
            card_id=card.id,
            alert_type="walletAdded",
            details=AlertDetails(wallet=event.wallet, wallet_device_name=event.device_name),
            now=now,
        )


def _has_newer_filing(session: Session, card: Card, event: TravelNoticeFiledEvent) -> bool:
    payloads = list_card_event_payloads(session, card_id=card.id, event_type=event.type)
    return any(
        filing.notice_id == event.notice_id and filing.occurred_at > event.occurred_at
        for filing in map(TravelNoticeFiledEvent.model_validate_json, payloads)
    )


def _file_travel_notice(
    session: Session, card: Card, event: TravelNoticeFiledEvent, now: datetime
) -> None:
    if not event.is_cancelled and _has_newer_filing(session, card, event):
        return
    apply_issuer_notice(
        session,
        card_id=card.id,
        issuer_notice_id=event.notice_id,
        destinations=event.destinations,
        start_date=event.start_date,
        end_date=event.end_date,
        is_cancelled=event.is_cancelled,
        now=now,
    )
    record_card_change(
        session,
        card=card,
        caller=None,
        action="travelNoticeCancelled" if event.is_cancelled else "travelNoticeCreated",
        topic="travel",
        details=AuditDetails(
            destinations=event.destinations, start_date=event.start_date, end_date=event.end_date
        ),
        now=now,
    )
