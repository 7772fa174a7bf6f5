"""Imports a newly linked card's past messages: never judged again, and raising no alert."""

from collections.abc import Iterable, Iterator
from datetime import datetime
from typing import Any, cast

import structlog
from pydantic import TypeAdapter, ValidationError
from sqlalchemy.orm import Session

from alder.authorization.card_events import apply_card_event
from alder.authorization.events import CardEvent, ProcessorEvent, UnknownEvent
from alder.authorization.ledger import find_message, record_message
from alder.core.errors import ConflictError
from alder.core.schemas import CamelModel
from alder.rules.types import DeclineReason
from alder.rules.violations import DECLINE_REASON_BY_RULE
from alder.transactions.messages import AuthorizationRequest, TransactionEvent
from alder.transactions.recording import load_related_messages
from alder.transactions.state import StoredMessage

PastEvent = StoredMessage | CardEvent

_EVENT_ADAPTER: TypeAdapter[ProcessorEvent] = TypeAdapter(ProcessorEvent)

logger = structlog.get_logger()


class _PastDecision(CamelModel):
    approved: bool
    decline_reason: str | None = None

    def get_decline_reason(self) -> DeclineReason | None:
        if self.approved:
            return None
        is_known = self.decline_reason in DECLINE_REASON_BY_RULE.values()
        return cast(DeclineReason, self.decline_reason) if is_known else "other"


def parse_past_events(items: Iterable[dict[str, Any]]) -> Iterator[PastEvent]:
    """Skip a malformed item with a warning, so that it cannot hold back the rest."""
    for item in items:
        try:
            event = _parse_past_event(item)
        except ValidationError as error:
            fields = [".".join(map(str, problem["loc"])) for problem in error.errors()]
            logger.warning("past_event_invalid", message_id=item.get("id"), fields=fields)
            continue
        if not isinstance(event, UnknownEvent):
            yield event


def _parse_past_event(item: dict[str, Any]) -> PastEvent | UnknownEvent:
    if item.get("type") == "authorization":
        decline_reason = _PastDecision.model_validate(item).get_decline_reason()
        return StoredMessage(AuthorizationRequest.model_validate(item), decline_reason)
    event = _EVENT_ADAPTER.validate_python(item)
    return StoredMessage(event) if isinstance(event, TransactionEvent) else event


def import_past_event(session: Session, *, card_id: str, event: PastEvent, now: datetime) -> None:
    """Record `event` on a locked card, unless live traffic or an earlier attempt already did."""
    if not isinstance(event, StoredMessage):
        apply_card_event(session, card_id=card_id, event=event, is_live=False, now=now)
        return
    try:
        earlier_messages = load_related_messages(session, card_id=card_id, body=event.body)
        if not find_message(earlier_messages, event.body.id):
            record_message(
                session, card_id=card_id, message=event, earlier_messages=earlier_messages
            )
    except ConflictError as error:
        logger.warning("past_event_conflict", message_id=event.body.id, reason=error.message)
