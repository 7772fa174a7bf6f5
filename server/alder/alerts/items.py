"""How an alert appears in responses: its facts when raised, and the current state around it."""

from collections.abc import Sequence
from datetime import datetime

from sqlalchemy import bindparam, select
from sqlalchemy.orm import Session

from alder.alerts.details import AlertDetails
from alder.alerts.models import Alert, AlertResponse, AlertType
from alder.cards.models import Card
from alder.core.schemas import CamelModel
from alder.rules.types import CardStatus
from alder.transactions.items import TransactionItem, get_transaction_items

_SELECT_CARDS = select(Card.id, Card.last4, Card.nickname, Card.status).where(
    Card.user_id == bindparam("user_id")
)


class AlertCard(CamelModel):
    id: str
    last4: str
    nickname: str | None
    status: CardStatus


class AlertItem(CamelModel):
    id: str
    card_id: str
    transaction_id: str | None
    type: AlertType
    created_at: datetime
    read: bool
    response: AlertResponse
    details: AlertDetails
    card: AlertCard
    transaction: TransactionItem | None
    """Null without a `transactionId`, and until the transaction of a risk flag arrives."""


def build_alert_items(
    session: Session, *, alerts: Sequence[Alert], time_zone: str
) -> list[AlertItem]:
    """Turn the alerts of one user into items, in the same order."""
    if not alerts:
        return []
    card_rows = session.execute(_SELECT_CARDS, {"user_id": alerts[0].user_id})
    cards = {row.id: AlertCard.model_validate(row) for row in card_rows}
    keys = {(alert.card_id, alert.transaction_id) for alert in alerts if alert.transaction_id}
    transactions = get_transaction_items(session, keys=keys, time_zone=time_zone)
    return [
        AlertItem(
            id=alert.id,
            card_id=alert.card_id,
            transaction_id=alert.transaction_id,
            type=alert.type,
            created_at=alert.created_at,
            read=alert.read,
            response=alert.response,
            details=AlertDetails.model_validate(alert.details),
            card=cards[alert.card_id],
            transaction=transactions.get((alert.card_id, alert.transaction_id or "")),
        )
        for alert in alerts
    ]


def build_alert_item(session: Session, *, alert: Alert, time_zone: str) -> AlertItem:
    return build_alert_items(session, alerts=[alert], time_zone=time_zone)[0]
