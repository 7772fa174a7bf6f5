from typing import Annotated, Literal

from fastapi import APIRouter, Path, status

from alder.alerts import service
from alder.alerts.details import AlertDetails
from alder.alerts.items import AlertItem, build_alert_item, build_alert_items
from alder.api.dependencies import Context, CurrentCaller
from alder.audit.details import AuditDetails
from alder.audit.service import record_audit_event
from alder.authorization.card_changes import freeze_card
from alder.cards.service import list_card_ids, lock_card
from alder.core.cursors import decode_cursor, encode_cursor
from alder.core.schemas import CamelModel, Identifier, Page, RequestModel
from alder.transactions.items import get_transaction_detail

PAGE_SIZE = 30

router = APIRouter(tags=["alerts"])

AlertIdPath = Annotated[Identifier, Path(alias="alertId")]


class AlertSummary(CamelModel):
    unread_count: int
    """At most 100."""
    pinned_alert: AlertItem | None
    """The newest `suspicious` or `walletAdded` alert without an answer."""


class TransactionAlertRequest(RequestModel):
    transaction_id: Identifier
    card_id: Identifier | None = None


class AlertResponseRequest(RequestModel):
    response: Literal["mine", "notMine"]


@router.get("/alerts")
def list_alerts(
    context: Context, caller: CurrentCaller, cursor: str | None = None
) -> Page[AlertItem]:
    """List the user's alerts, newest first."""
    before = decode_cursor(cursor) if cursor else None
    with context.database.read() as session:
        alerts = service.list_alerts(
            session, user_id=caller.user_id, before=before, row_count=PAGE_SIZE + 1
        )
        items = build_alert_items(session, alerts=alerts[:PAGE_SIZE], time_zone=caller.time_zone)
    has_next_page = len(alerts) > PAGE_SIZE
    next_cursor = encode_cursor(items[-1].created_at, items[-1].id) if has_next_page else None
    return Page[AlertItem](items=items, next_cursor=next_cursor)


@router.post("/alerts")
def open_transaction_alert(
    context: Context, caller: CurrentCaller, body: TransactionAlertRequest
) -> AlertItem:
    """Return the alert by which to dispute a transaction, creating one if it has none."""
    with context.database.write() as session:
        transaction = get_transaction_detail(
            session,
            card_ids=list_card_ids(session, user_id=caller.user_id, card_id=body.card_id),
            transaction_id=body.transaction_id,
            time_zone=caller.time_zone,
        )
        lock_card(session, user_id=caller.user_id, card_id=transaction.card_id)
        alert = service.get_or_create_transaction_alert(
            session,
            user_id=caller.user_id,
            card_id=transaction.card_id,
            transaction_id=transaction.id,
            details=AlertDetails(
                merchant_name=transaction.merchant.name, amount_cents=transaction.amount_cents
            ),
            now=context.clock.get_now(),
        )
        return build_alert_item(session, alert=alert, time_zone=caller.time_zone)


@router.get("/alerts/summary")
def get_alert_summary(context: Context, caller: CurrentCaller) -> AlertSummary:
    """Return the unread count and the alert that most needs an answer."""
    with context.database.read() as session:
        alert = service.find_pinned_alert(session, user_id=caller.user_id)
        return AlertSummary(
            unread_count=service.count_unread_alerts(session, user_id=caller.user_id),
            pinned_alert=(
                build_alert_item(session, alert=alert, time_zone=caller.time_zone)
                if alert
                else None
            ),
        )


@router.post("/alerts/read", status_code=status.HTTP_204_NO_CONTENT)
def mark_all_alerts_read(context: Context, caller: CurrentCaller) -> None:
    """Mark every alert read. An unanswered alert stays pinned."""
    with context.database.write() as session:
        service.mark_all_alerts_read(session, user_id=caller.user_id)


@router.get("/alerts/{alertId}")
def get_alert(context: Context, caller: CurrentCaller, alert_id: AlertIdPath) -> AlertItem:
    """Return one alert, without marking it read."""
    with context.database.read() as session:
        alert = service.get_alert(session, user_id=caller.user_id, alert_id=alert_id)
        return build_alert_item(session, alert=alert, time_zone=caller.time_zone)


@router.post("/alerts/{alertId}/read", status_code=status.HTTP_204_NO_CONTENT)
def mark_alert_read(context: Context, caller: CurrentCaller, alert_id: AlertIdPath) -> None:
    """Mark one alert read."""
    with context.database.write() as session:
        alert = service.get_alert(session, user_id=caller.user_id, alert_id=alert_id)
        service.mark_alert_read(session, alert)


@router.post("/alerts/{alertId}/response")
def answer_alert(
    context: Context, caller: CurrentCaller, alert_id: AlertIdPath, body: AlertResponseRequest
) -> AlertItem:
    """Record the cardholder's answer: `notMine` also freezes the card, `mine` never unfreezes."""
    now = context.clock.get_now()
    with context.database.write() as session:
        alert = service.get_alert(session, user_id=caller.user_id, alert_id=alert_id)
        card = lock_card(session, user_id=caller.user_id, card_id=alert.card_id)
        session.refresh(alert)  # Another device may have answered before the lock was granted.

        if alert.response != body.response:
            service.record_alert_response(session, alert, body.response)
            details = AlertDetails.model_validate(alert.details)
            record_audit_event(
                session,
                user_id=caller.user_id,
                card_id=card.id,
                caller=caller,
                action="alertAnswered",
                details=AuditDetails(
                    response=body.response,
                    merchant_name=details.merchant_name,
                    amount_cents=details.amount_cents,
                    wallet=details.wallet,
                ),
                now=now,
            )
        if body.response == "notMine":
            freeze_card(session, card=card, caller=caller, now=now)
        return build_alert_item(session, alert=alert, time_zone=caller.time_zone)
