"""Loads what the decision function needs to know about a card."""

from datetime import datetime

from sqlalchemy import bindparam, exists, select
from sqlalchemy.orm import Session

from alder.authorization.linked_card import LinkedCard
from alder.controls.models import ControlSet, DevicePosition, MerchantBlock
from alder.controls.overrides import IS_CURRENT_FOR_MERCHANT, load_merchant_overrides
from alder.core.local_time import get_local_date
from alder.core.settings import Settings
from alder.limits.purchase_limits import APPLIES_TO_PURCHASE, load_purchase_limits
from alder.rules.distance import Coordinate
from alder.rules.inputs import DEFAULT_RADIUS_KM, CardState, PhonePosition, Purchase
from alder.travel.models import TravelNotice

_IS_ACTIVE_NOTICE = (
    (TravelNotice.card_id == bindparam("card_id"))
    & (TravelNotice.start_date <= bindparam("day"))
    & (TravelNotice.end_date >= bindparam("day"))
    & TravelNotice.cancelled_at.is_(None)
)
# One statement answers for most purchases; its flags say when a further one is needed.
_SELECT_CONTROLS = (
    select(
        ControlSet.location_mode,
        ControlSet.radius_km,
        ControlSet.blocked_categories,
        ControlSet.online_allowed,
        ControlSet.international_allowed,
        DevicePosition.lat,
        DevicePosition.lng,
        DevicePosition.accuracy_meters,
        DevicePosition.recorded_at,
        exists()
        .where(MerchantBlock.card_id == bindparam("card_id"))
        .where(MerchantBlock.merchant_id == bindparam("merchant_id"))
        .label("is_merchant_blocked"),
        exists().where(APPLIES_TO_PURCHASE).label("has_limits"),
        exists().where(IS_CURRENT_FOR_MERCHANT).label("has_overrides"),
        exists().where(_IS_ACTIVE_NOTICE).label("has_travel_notices"),
    )
    .select_from(ControlSet)
    .outerjoin(DevicePosition, DevicePosition.session_id == ControlSet.position_session_id)
    .where(ControlSet.card_id == bindparam("card_id"))
)
_SELECT_DESTINATIONS = select(TravelNotice.destinations).where(_IS_ACTIVE_NOTICE)


def load_card_state(
    session: Session,
    *,
    card: LinkedCard,
    purchase: Purchase,
    occurred_at: datetime,
    dated_at: datetime,
    settings: Settings,
    now: datetime,
) -> CardState:
    """Travel is judged at `occurred_at`; limits at `dated_at`, the first authorization's time."""
    parameters = {
        "card_id": card.id,
        "merchant_id": purchase.merchant_id,
        "category": purchase.category,
        "day": get_local_date(occurred_at, card.time_zone),
        "now": now,
    }
    connection = session.connection()
    row = connection.execute(_SELECT_CONTROLS, parameters).one()

    travel_destinations: list[str] = []
    if row.has_travel_notices:
        notices = connection.scalars(_SELECT_DESTINATIONS, parameters)
        travel_destinations = [destination for notice in notices for destination in notice]

    limits = []
    if row.has_limits:
        limits = load_purchase_limits(
            session,
            card_id=card.id,
            category=purchase.category,
            merchant_id=purchase.merchant_id,
            dated_at=dated_at,
            time_zone=card.time_zone,
        )

    overrides = []
    if row.has_overrides:
        overrides = load_merchant_overrides(
            session, card_id=card.id, merchant_id=purchase.merchant_id, now=now
        )

    phone_position = None
    if row.recorded_at is not None:
        phone_position = PhonePosition(
            coordinate=Coordinate(row.lat, row.lng),
            accuracy_meters=row.accuracy_meters,
            recorded_at=row.recorded_at,
        )

    return CardState(
        status=card.status,
        frozen_card_allows_recurring=settings.frozen_card_allows_recurring,
        is_merchant_blocked=row.is_merchant_blocked,
        online_allowed=row.online_allowed,
        international_allowed=row.international_allowed,
        location_mode=row.location_mode,
        home_states=card.home_states,
        travel_destinations=travel_destinations,
        radius_km=row.radius_km or DEFAULT_RADIUS_KM,
        phone_position=phone_position,
        blocked_categories=row.blocked_categories,
        limits=limits,
        overrides=overrides,
    )
