"""Delivers one alert to one device."""

from dataclasses import dataclass
from datetime import datetime

import structlog
from sqlalchemy import bindparam, select
from sqlalchemy.orm import Session

from alder.adapters.push import (
    PushConfigurationError,
    PushMessage,
    PushService,
    PushTokenExpiredError,
    PushUnavailableError,
)
from alder.alerts.models import SECURITY_ALERT_TYPES, Alert
from alder.alerts.push_text import create_push_message
from alder.auth.models import AuthSession
from alder.auth.sessions import SESSION_IDLE_TIMEOUT
from alder.cards.models import Card
from alder.context import ServerContext
from alder.core.local_time import get_local_date
from alder.devices.models import PushToken
from alder.devices.service import delete_push_token
from alder.jobs.executor import RetryLaterError
from alder.transactions.models import Transaction
from alder.users.models import User

logger = structlog.get_logger()

_SELECT_DELIVERY = (
    select(
        Alert, Card, Transaction, PushToken, AuthSession.last_used_at, User.language, User.time_zone
    )
    .select_from(Alert)
    .join(Card, Card.id == Alert.card_id)
    .join(User, User.id == Alert.user_id)
    .join(AuthSession, AuthSession.user_id == Alert.user_id)
    .join(PushToken, PushToken.session_id == AuthSession.id)
    .outerjoin(
        Transaction,
        (Transaction.card_id == Alert.card_id) & (Transaction.id == Alert.transaction_id),
    )
    .where(Alert.id == bindparam("alert_id"), AuthSession.id == bindparam("session_id"))
)


@dataclass(frozen=True, slots=True)
class _Delivery:
    service: PushService
    token: str
    message: PushMessage


def _find_delivery(
    session: Session, *, alert_id: str, session_id: str, now: datetime
) -> _Delivery | None:
    """Return what to send, or None when the device has no token or no longer needs the alert."""
    parameters = {"alert_id": alert_id, "session_id": session_id}
    row = session.execute(_SELECT_DELIVERY, parameters).one_or_none()
    if row is None:
        return None
    alert, card, transaction, push_token, last_used_at, language, time_zone = row
    is_session_expired = now - last_used_at > SESSION_IDLE_TIMEOUT
    if alert.response != "none" or (is_session_expired and alert.type not in SECURITY_ALERT_TYPES):
        return None
    today = get_local_date(now, time_zone)
    message = create_push_message(
        alert, card=card, transaction=transaction, language=language, today=today
    )
    return _Delivery(push_token.service, push_token.token, message)


def send_push(context: ServerContext, *, alert_id: str, session_id: str) -> None:
    with context.database.read() as session:
        delivery = _find_delivery(
            session, alert_id=alert_id, session_id=session_id, now=context.clock.get_now()
        )
    if delivery is None:
        return

    try:
        context.push_sender.send_push(
            service=delivery.service, token=delivery.token, message=delivery.message
        )
    except PushTokenExpiredError:
        with context.database.write() as session:
            delete_push_token(session, session_id=session_id, token=delivery.token)
    except PushConfigurationError as error:
        logger.error(
            "push_configuration_error",
            alert_id=alert_id,
            session_id=session_id,
            service=delivery.service,
            error=str(error),
        )
    except PushUnavailableError as error:
        raise RetryLaterError(str(error), min_delay=error.min_delay) from error
