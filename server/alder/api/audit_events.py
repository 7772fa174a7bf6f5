from datetime import datetime
from typing import Annotated

from fastapi import APIRouter, Query

from alder.api.dependencies import Context, CurrentCaller
from alder.audit import service
from alder.audit.details import AuditDetails
from alder.audit.models import AuditAction, AuditActor
from alder.cards.service import list_cards
from alder.core.schemas import CamelModel, Page

PAGE_SIZE = 50

router = APIRouter(tags=["audit"])


class AuditCard(CamelModel):
    id: str
    last4: str
    nickname: str | None


class AuditEvent(CamelModel):
    id: str
    action: AuditAction
    actor: AuditActor
    device_name: str | None
    card: AuditCard | None
    details: AuditDetails
    created_at: datetime


@router.get("/audit-events")
def list_audit_events(
    context: Context,
    caller: CurrentCaller,
    cursor: Annotated[str | None, Query(pattern=r"^[0-9]{1,18}$")] = None,
) -> Page[AuditEvent]:
    """List the user's security activity, newest first, 50 a page."""
    with context.database.read() as session:
        events = service.list_audit_events(
            session,
            user_id=caller.user_id,
            before_id=int(cursor) if cursor else None,
            max_count=PAGE_SIZE + 1,
        )
        cards = list_cards(session, user_id=caller.user_id)
    cards_by_id = {card.id: AuditCard.model_validate(card) for card in cards}
    items = [
        AuditEvent(
            id=str(event.id),
            action=event.action,
            actor=event.actor,
            device_name=event.device_name,
            card=cards_by_id.get(event.card_id) if event.card_id else None,
            details=AuditDetails.model_validate(event.details),
            created_at=event.created_at,
        )
        for event in events[:PAGE_SIZE]
    ]
    return Page(items=items, next_cursor=items[-1].id if len(events) > PAGE_SIZE else None)
