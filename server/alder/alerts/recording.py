"""Writes an alert to the inbox and arranges its delivery, in the caller's transaction."""

from datetime import datetime

from sqlalchemy import bindparam, insert, select
from sqlalchemy.orm import Session

from alder.alerts.details import AlertDetails
from alder.alerts.models import Alert, AlertType, generate_alert_id
from alder.auth.models import AuthSession
from alder.core.live_events import emit_live_event
from alder.devices.models import PushToken
from alder.jobs.service import enqueue_job

_INSERT_ALERT = insert(Alert)
_SELECT_PUSH_SESSION_IDS = (
    select(PushToken.session_id)
    .join(AuthSession, AuthSession.id == PushToken.session_id)
    .where(AuthSession.user_id == bindparam("user_id"))
)
_SELECT_TRANSACTION_ALERT_TYPES = select(Alert.type).where(
    Alert.card_id == bindparam("card_id"), Alert.transaction_id == bindparam("transaction_id")
)


def raise_alert(
    session: Session,
    *,
    user_id: str,
    card_id: str,
    alert_type: AlertType,
    details: AlertDetails,
    now: datetime,
    transaction_id: str | None = None,
) -> None:
    """Record an alert and enqueue one push for each device, so that each retries alone."""
    alert_id = generate_alert_id()
    connection = session.connection()
    connection.execute(
        _INSERT_ALERT,
        {
            "id": alert_id,
            "user_id": user_id,
            "card_id": card_id,
            "transaction_id": transaction_id,
            "type": alert_type,
            "details": details.model_dump(mode="json"),
            "created_at": now,
        },
    )
    for session_id in connection.scalars(_SELECT_PUSH_SESSION_IDS, {"user_id": user_id}).all():
        payload = {"alert_id": alert_id, "session_id": session_id}
        enqueue_job(session, name="send_push", payload=payload)
    emit_live_event(session, user_id=user_id, topic="alerts")


def get_transaction_alert_types(
    session: Session, *, card_id: str, transaction_id: str
) -> set[AlertType]:
    parameters = {"card_id": card_id, "transaction_id": transaction_id}
    return set(session.connection().scalars(_SELECT_TRANSACTION_ALERT_TYPES, parameters))
