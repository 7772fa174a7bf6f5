from datetime import date, datetime
from typing import Annotated

from fastapi import APIRouter, Path
from sqlalchemy.orm import Session

from alder.api.dependencies import CardIdQuery, Context, CurrentCaller
from alder.api.travel_notices_schemas import (
    CreateTravelNoticeRequest,
    TravelNotice,
    UpdateTravelNoticeRequest,
)
from alder.audit.details import AuditDetails
from alder.audit.models import AuditAction
from alder.auth.sessions import Caller
from alder.authorization.card_changes import record_card_change
from alder.cards.models import Card
from alder.cards.service import get_card, lock_open_card
from alder.core.local_time import get_local_date
from alder.core.schemas import Identifier, ItemList
from alder.travel import models, service

router = APIRouter(prefix="/travel-notices", tags=["travel"])

NoticeIdPath = Annotated[Identifier, Path(alias="noticeId")]


def _describe_notice(notice: models.TravelNotice, today: date) -> TravelNotice:
    return TravelNotice(
        id=notice.id,
        card_id=notice.card_id,
        source=notice.source,
        destinations=notice.destinations,
        start_date=notice.start_date,
        end_date=notice.end_date,
        note=notice.note,
        status=service.get_notice_status(notice, today),
    )


def _lock_notice(
    session: Session, caller: Caller, notice_id: str
) -> tuple[Card, models.TravelNotice]:
    notice = service.get_notice(session, user_id=caller.user_id, notice_id=notice_id)
    card = lock_open_card(session, user_id=caller.user_id, card_id=notice.card_id)
    # Another request may have changed the notice before the lock was granted.
    session.refresh(notice)
    return card, notice


def _record_notice_change(
    session: Session,
    card: Card,
    caller: Caller,
    action: AuditAction,
    notice: models.TravelNotice,
    now: datetime,
) -> None:
    details = AuditDetails(
        destinations=notice.destinations, start_date=notice.start_date, end_date=notice.end_date
    )
    record_card_change(
        session, card=card, caller=caller, action=action, topic="travel", details=details, now=now
    )


@router.get("")
def list_travel_notices(
    card_id: CardIdQuery, context: Context, caller: CurrentCaller
) -> ItemList[TravelNotice]:
    """List a card's notices: the cardholder's own first, and open ones before past ones."""
    today = get_local_date(context.clock.get_now(), caller.time_zone)
    with context.database.read() as session:
        get_card(session, user_id=caller.user_id, card_id=card_id)
        notices = service.list_notices(session, card_id=card_id, today=today)
    return ItemList(items=[_describe_notice(notice, today) for notice in notices])


@router.post("", status_code=201)
def create_travel_notice(
    body: CreateTravelNoticeRequest, context: Context, caller: CurrentCaller
) -> TravelNotice:
    """File a notice of at most 180 days. Its dates are inclusive, in the user's time zone."""
    now = context.clock.get_now()
    today = get_local_date(now, caller.time_zone)
    trip = service.Trip(body.destinations, body.start_date, body.end_date, body.note or None)
    with context.database.write() as session:
        card = lock_open_card(session, user_id=caller.user_id, card_id=body.card_id)
        notice = service.create_notice(session, card_id=card.id, trip=trip, today=today, now=now)
        _record_notice_change(session, card, caller, "travelNoticeCreated", notice, now)
    return _describe_notice(notice, today)


@router.get("/{noticeId}")
def get_travel_notice(
    notice_id: NoticeIdPath, context: Context, caller: CurrentCaller
) -> TravelNotice:
    """Return a notice."""
    with context.database.read() as session:
        notice = service.get_notice(session, user_id=caller.user_id, notice_id=notice_id)
    return _describe_notice(notice, get_local_date(context.clock.get_now(), caller.time_zone))


@router.put("/{noticeId}", name="replace_travel_notice")
@router.patch("/{noticeId}")
def update_travel_notice(
    notice_id: NoticeIdPath,
    body: UpdateTravelNoticeRequest,
    context: Context,
    caller: CurrentCaller,
) -> TravelNotice:
    """Change a scheduled or active notice that the cardholder filed."""
    if body.status == "cancelled":
        return cancel_travel_notice(notice_id, context, caller)
    now = context.clock.get_now()
    today = get_local_date(now, caller.time_zone)
    with context.database.write() as session:
        card, notice = _lock_notice(session, caller, notice_id)
        trip = service.Trip(
            destinations=body.destinations or notice.destinations,
            start_date=body.start_date or notice.start_date,
            end_date=body.end_date or notice.end_date,
            note=(body.note or None) if "note" in body.model_fields_set else notice.note,
        )
        service.update_notice(notice, trip=trip, today=today)
        _record_notice_change(session, card, caller, "travelNoticeUpdated", notice, now)
    return _describe_notice(notice, today)


@router.delete("/{noticeId}")
def cancel_travel_notice(
    notice_id: NoticeIdPath, context: Context, caller: CurrentCaller
) -> TravelNotice:
    """Cancel a notice that has not ended. It stays in the list; repeating it changes nothing."""
    now = context.clock.get_now()
    today = get_local_date(now, caller.time_zone)
    with context.database.write() as session:
        card, notice = _lock_notice(session, caller, notice_id)
        if notice.cancelled_at is None:
            service.cancel_notice(notice, today=today, now=now)
            _record_notice_change(session, card, caller, "travelNoticeCancelled", notice, now)
    return _describe_notice(notice, today)
