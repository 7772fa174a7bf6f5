"""Travel notices: their date rules, their status and the issuer's own notices."""

from dataclasses import asdict, dataclass
from datetime import date, datetime
from typing import Literal

from sqlalchemy import bindparam, select
from sqlalchemy.orm import Session

from alder.cards.models import Card
from alder.core.errors import ConflictError, InvalidInputError, NotFoundError
from alder.travel.models import TravelNotice

TravelNoticeStatus = Literal["scheduled", "active", "ended", "cancelled"]

MAX_NOTICE_DAY_COUNT = 180
MAX_OPEN_NOTICE_COUNT = 50
MAX_LISTED_NOTICE_COUNT = 100

# Open notices sort first, so the row limit only ever drops old ones.
_SELECT_NOTICES = (
    select(TravelNotice)
    .where(TravelNotice.card_id == bindparam("card_id"))
    .order_by(TravelNotice.cancelled_at.is_not(None), TravelNotice.end_date.desc(), TravelNotice.id)
    .limit(MAX_LISTED_NOTICE_COUNT)
)


@dataclass(frozen=True, slots=True)
class Trip:
    """The editable fields of a notice. Both dates are inclusive."""

    destinations: list[str]
    start_date: date
    end_date: date
    note: str | None


def get_notice_status(notice: TravelNotice, today: date) -> TravelNoticeStatus:
    if notice.cancelled_at is not None:
        return "cancelled"
    if today > notice.end_date:
        return "ended"
    return "active" if today >= notice.start_date else "scheduled"


def get_notice(session: Session, *, user_id: str, notice_id: str) -> TravelNotice:
    notice = session.scalar(
        select(TravelNotice).join(Card).where(TravelNotice.id == notice_id, Card.user_id == user_id)
    )
    if notice is None:
        raise NotFoundError("noticeId", notice_id)
    return notice


def list_notices(session: Session, *, card_id: str, today: date) -> list[TravelNotice]:
    """List the cardholder's notices, then the issuer's: open ones soonest first, then past ones."""

    def get_sort_key(notice: TravelNotice) -> tuple[bool, bool, int]:
        is_past = get_notice_status(notice, today) in ("ended", "cancelled")
        start_ordinal = notice.start_date.toordinal()
        return notice.source == "issuer", is_past, -start_ordinal if is_past else start_ordinal

    return sorted(session.scalars(_SELECT_NOTICES, {"card_id": card_id}), key=get_sort_key)


def list_open_notices(session: Session, *, card_id: str, today: date) -> list[TravelNotice]:
    """List the scheduled and active notices."""
    return list(
        session.scalars(
            select(TravelNotice)
            .where(
                TravelNotice.card_id == card_id,
                TravelNotice.end_date >= today,
                TravelNotice.cancelled_at.is_(None),
            )
            .order_by(TravelNotice.start_date, TravelNotice.id)
        )
    )


def _create_date_error(field: str, code: str, message: str) -> InvalidInputError:
    return InvalidInputError(code, message, fields={field: code})


def _check_trip_dates(trip: Trip, *, today: date, saved_start_date: date | None = None) -> None:
    """`saved_start_date` is accepted even when past, so that an active notice can be edited."""
    start_date, end_date = trip.start_date, trip.end_date
    if end_date < start_date:
        message = f"endDate={end_date} is before startDate={start_date}."
        raise _create_date_error("endDate", "travel_end_before_start", message)
    if start_date < today and start_date != saved_start_date:
        message = f"startDate={start_date} is before the cardholder's current date, {today}."
        raise _create_date_error("startDate", "travel_start_in_past", message)
    if end_date < today:
        message = f"endDate={end_date} is before the cardholder's current date, {today}."
        raise _create_date_error("endDate", "travel_end_in_past", message)
    day_count = (end_date - start_date).days + 1
    if day_count > MAX_NOTICE_DAY_COUNT:
        message = (
            f"startDate={start_date} through endDate={end_date} is {day_count} days; "
            f"the maximum is {MAX_NOTICE_DAY_COUNT}."
        )
        raise _create_date_error("endDate", "travel_too_long", message)


def _check_notice_is_editable(notice: TravelNotice, today: date) -> None:
    if notice.source == "issuer":
        message = f"The notice with noticeId={notice.id!r} was filed by the issuer."
        raise ConflictError("travel_notice_read_only", message)
    status = get_notice_status(notice, today)
    if status in ("ended", "cancelled"):
        message = f"The notice with noticeId={notice.id!r} has status={status!r}."
        raise ConflictError("travel_notice_closed", message)


def create_notice(
    session: Session, *, card_id: str, trip: Trip, today: date, now: datetime
) -> TravelNotice:
    _check_trip_dates(trip, today=today)
    if len(list_open_notices(session, card_id=card_id, today=today)) >= MAX_OPEN_NOTICE_COUNT:
        message = f"The card with cardId={card_id!r} has {MAX_OPEN_NOTICE_COUNT} open notices."
        raise ConflictError("too_many_travel_notices", message)
    notice = TravelNotice(card_id=card_id, source="cardholder", created_at=now, **asdict(trip))
    session.add(notice)
    session.flush()
    return notice


def update_notice(notice: TravelNotice, *, trip: Trip, today: date) -> None:
    _check_notice_is_editable(notice, today)
    _check_trip_dates(trip, today=today, saved_start_date=notice.start_date)
    notice.destinations = trip.destinations
    notice.start_date = trip.start_date
    notice.end_date = trip.end_date
    notice.note = trip.note


def cancel_notice(notice: TravelNotice, *, today: date, now: datetime) -> None:
    _check_notice_is_editable(notice, today)
    notice.cancelled_at = now


def apply_issuer_notice(
    session: Session,
    *,
    card_id: str,
    issuer_notice_id: str,
    destinations: list[str],
    start_date: date,
    end_date: date,
    is_cancelled: bool,
    now: datetime,
) -> TravelNotice:
    """Create or replace a notice that the issuer filed for a locked card.

    `destinations` are normalized codes. The cardholder's date rules do not apply, and a
    cancellation is final, so a delayed filing cannot revive the notice.
    """
    notice = session.scalar(
        select(TravelNotice).where(
            TravelNotice.card_id == card_id, TravelNotice.issuer_notice_id == issuer_notice_id
        )
    ) or TravelNotice(
        card_id=card_id, source="issuer", issuer_notice_id=issuer_notice_id, created_at=now
    )
    notice.destinations = destinations
    notice.start_date = start_date
    notice.end_date = end_date
    if is_cancelled and notice.cancelled_at is None:
        notice.cancelled_at = now
    session.add(notice)
    session.flush()
    return notice
