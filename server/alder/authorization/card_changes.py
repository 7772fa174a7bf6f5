"""The steps that span domains and accompany each change of a card's settings."""

from datetime import datetime

from sqlalchemy.orm import Session

from alder.audit.details import AuditDetails
from alder.audit.models import AuditAction
from alder.audit.service import record_audit_event
from alder.auth.sessions import Caller
from alder.cards.models import Card
from alder.cards.service import mirror_card_settings, set_card_frozen
from alder.controls.overrides import cancel_card_overrides
from alder.core.live_events import LiveTopic, emit_live_event


def record_card_change(
    session: Session,
    *,
    card: Card,
    caller: Caller | None,
    action: AuditAction,
    topic: LiveTopic,
    now: datetime,
    details: AuditDetails | None = None,
) -> None:
    """Audit a change of a locked card, mirror it to the processor and tell the user's apps."""
    record_audit_event(
        session,
        user_id=card.user_id,
        card_id=card.id,
        caller=caller,
        action=action,
        details=details,
        now=now,
    )
    mirror_card_settings(session, card)
    emit_live_event(session, user_id=card.user_id, topic=topic)


def freeze_card(session: Session, *, card: Card, caller: Caller, now: datetime) -> None:
    """Freeze a locked card and cancel its overrides. A frozen or closed card stays as it is."""
    if card.status != "active":
        return
    set_card_frozen(card, is_frozen=True, now=now)
    cancel_card_overrides(session, card_id=card.id, now=now)
    emit_live_event(session, user_id=card.user_id, topic="overrides")
    record_card_change(
        session, card=card, caller=caller, action="cardFrozen", topic="cards", now=now
    )
