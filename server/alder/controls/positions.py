"""The one rounded position that a phone shares while a card is in `nearPhone` mode."""

from datetime import datetime

from sqlalchemy import ColumnExpressionArgument, Exists, delete, exists, select
from sqlalchemy.orm import Session

from alder.auth.models import AuthSession
from alder.cards.models import Card
from alder.controls.models import ControlSet, DevicePosition
from alder.core.database import create_upsert
from alder.core.schemas import CamelModel
from alder.rules.inputs import MAX_POSITION_AGE

COORDINATE_DECIMAL_COUNT = 2


class PositionSource(CamelModel):
    """The phone whose position counts for a card."""

    is_this_phone: bool
    device_name: str | None
    recorded_at: datetime | None
    """Null when the phone has sent no position in the last 24 hours."""


def _build_usage_condition(session_id: str | ColumnExpressionArgument[str]) -> Exists:
    return exists().where(
        ControlSet.position_session_id == session_id,
        Card.id == ControlSet.card_id,
        Card.status != "closed",
    )


_IS_UNUSED = ~_build_usage_condition(DevicePosition.session_id)


def is_position_used(session: Session, *, session_id: str) -> bool:
    """Return whether an open card follows the position of the session's phone."""
    return bool(session.scalar(select(_build_usage_condition(session_id))))


def get_position_source(
    session: Session, *, controls: ControlSet, caller_session_id: str, now: datetime
) -> PositionSource | None:
    if controls.position_session_id is None:
        return None
    row = session.execute(
        select(AuthSession.device_name, DevicePosition.recorded_at)
        .outerjoin(DevicePosition)
        .where(AuthSession.id == controls.position_session_id)
    ).one_or_none()
    if row is None:
        return None
    is_fresh = row.recorded_at is not None and now - row.recorded_at <= MAX_POSITION_AGE
    return PositionSource(
        is_this_phone=controls.position_session_id == caller_session_id,
        device_name=row.device_name,
        recorded_at=row.recorded_at if is_fresh else None,
    )


def store_position(
    session: Session,
    *,
    session_id: str,
    lat: float,
    lng: float,
    accuracy_meters: float,
    now: datetime,
) -> bool:
    """Replace the phone's position. Return False, storing nothing, if no card follows it."""
    if not is_position_used(session, session_id=session_id):
        return False
    values = {
        "lat": round(lat, COORDINATE_DECIMAL_COUNT),
        "lng": round(lng, COORDINATE_DECIMAL_COUNT),
        "accuracy_meters": accuracy_meters,
        "recorded_at": now,
    }
    session.execute(
        create_upsert(session, DevicePosition)
        .values(session_id=session_id, **values)
        .on_conflict_do_update(index_elements=["session_id"], set_=values)
    )
    return True


def delete_unused_position(session: Session, *, session_id: str) -> None:
    session.execute(
        delete(DevicePosition).where(DevicePosition.session_id == session_id, _IS_UNUSED)
    )


def delete_obsolete_positions(session: Session, *, now: datetime) -> None:
    """Delete the positions that are older than 24 hours or that no open card follows."""
    is_expired = DevicePosition.recorded_at < now - MAX_POSITION_AGE
    session.execute(delete(DevicePosition).where(is_expired | _IS_UNUSED))
