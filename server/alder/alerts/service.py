"""The inbox: reading alerts, marking them read and recording the cardholder's answer."""

from collections.abc import Sequence
from datetime import datetime

from sqlalchemy import bindparam, func, literal, select, tuple_, update
from sqlalchemy.orm import Session

from alder.alerts.details import AlertDetails
from alder.alerts.models import (
    IS_UNANSWERED_SECURITY_ALERT,
    IS_UNREAD,
    Alert,
    AlertResponse,
)
from alder.core.errors import NotFoundError
from alder.core.live_events import emit_live_event

MAX_UNREAD_COUNT = 100
"""Counting stops here, so that a neglected inbox costs no more than a full badge."""

_NEWEST_FIRST = (Alert.created_at.desc(), Alert.id.desc())
# An overLimit alert names the purchase that crossed the threshold, but it is about the limit.
_IS_ABOUT_TRANSACTION = Alert.type != "overLimit"

_COUNT_UNREAD_ALERTS = select(func.count()).select_from(
    select(Alert.user_id)
    .where(Alert.user_id == bindparam("user_id"), IS_UNREAD)
    .limit(MAX_UNREAD_COUNT)
    .subquery()
)
_SELECT_PINNED_ALERT = (
    select(Alert)
    .where(Alert.user_id == bindparam("user_id"), IS_UNANSWERED_SECURITY_ALERT)
    .order_by(*_NEWEST_FIRST)
    .limit(1)
)


def list_alerts(
    session: Session, *, user_id: str, before: tuple[datetime, str] | None, row_count: int
) -> Sequence[Alert]:
    """Return the newest alerts that sort before the `(created_at, id)` position `before`."""
    query = select(Alert).where(Alert.user_id == user_id).order_by(*_NEWEST_FIRST).limit(row_count)
    if before:
        created_at, alert_id = before
        position = tuple_(literal(created_at, Alert.created_at.type), literal(alert_id))
        query = query.where(tuple_(Alert.created_at, Alert.id) < position)
    return session.scalars(query).all()


def get_alert(session: Session, *, user_id: str, alert_id: str) -> Alert:
    alert = session.get(Alert, alert_id)
    if alert is None or alert.user_id != user_id:
        raise NotFoundError("alertId", alert_id)
    return alert


def count_unread_alerts(session: Session, *, user_id: str) -> int:
    return session.connection().execute(_COUNT_UNREAD_ALERTS, {"user_id": user_id}).scalar_one()


def find_pinned_alert(session: Session, *, user_id: str) -> Alert | None:
    """Return the newest security alert that has no answer."""
    return session.scalar(_SELECT_PINNED_ALERT, {"user_id": user_id})


def mark_alert_read(session: Session, alert: Alert) -> None:
    if not alert.read:
        alert.read = True
        emit_live_event(session, user_id=alert.user_id, topic="alerts")


def mark_all_alerts_read(session: Session, *, user_id: str) -> None:
    session.execute(
        update(Alert).where(Alert.user_id == user_id, IS_UNREAD).values(read=True),
        execution_options={"synchronize_session": False},
    )
    emit_live_event(session, user_id=user_id, topic="alerts")


def record_alert_response(session: Session, alert: Alert, response: AlertResponse) -> None:
    """Answer `alert` and the other alerts of its transaction, so that none asks again."""
    siblings = (
        _list_transaction_alerts(
            session, card_id=alert.card_id, transaction_id=alert.transaction_id
        )
        if alert.transaction_id
        else []
    )
    for answered_alert in {alert, *siblings}:
        answered_alert.response = response
        answered_alert.read = True
    emit_live_event(session, user_id=alert.user_id, topic="alerts")


def get_or_create_transaction_alert(
    session: Session,
    *,
    user_id: str,
    card_id: str,
    transaction_id: str,
    details: AlertDetails,
    now: datetime,
) -> Alert:
    """Return the alert of a locked card's transaction: the suspicious one, else the newest.

    A new alert is already read and is not pushed, because the cardholder asked for it.
    """
    alerts = _list_transaction_alerts(session, card_id=card_id, transaction_id=transaction_id)
    if alerts:
        return next((alert for alert in alerts if alert.type == "suspicious"), alerts[0])

    alert = Alert(
        user_id=user_id,
        card_id=card_id,
        transaction_id=transaction_id,
        type="purchase",
        details=details.model_dump(mode="json"),
        read=True,
        created_at=now,
    )
    session.add(alert)
    session.flush()
    emit_live_event(session, user_id=user_id, topic="alerts")
    return alert


def _list_transaction_alerts(
    session: Session, *, card_id: str, transaction_id: str
) -> Sequence[Alert]:
    return session.scalars(
        select(Alert)
        .where(
            Alert.card_id == card_id, Alert.transaction_id == transaction_id, _IS_ABOUT_TRANSACTION
        )
        .order_by(*_NEWEST_FIRST)
    ).all()
