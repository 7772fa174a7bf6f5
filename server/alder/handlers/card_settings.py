"""Mirrors a card's settings to the processor, which applies them while this server is down."""

from datetime import datetime

from sqlalchemy import update
from sqlalchemy.orm import Session

from alder.adapters.processor import CardSettingsSnapshot, LimitSnapshot, TravelNoticeSnapshot
from alder.cards.models import Card
from alder.context import ServerContext
from alder.controls.merchant_blocks import list_merchant_blocks
from alder.controls.models import ControlSet
from alder.core.live_events import emit_live_event
from alder.core.local_time import get_local_date
from alder.limits.service import list_limits
from alder.travel.service import list_open_notices
from alder.users.models import User


def _load_snapshot(session: Session, card: Card, now: datetime) -> CardSettingsSnapshot:
    # `card` was read first, so the settings are never older than the version that labels them.
    user = session.get_one(User, card.user_id)
    controls = session.get_one(ControlSet, card.id)
    blocks = list_merchant_blocks(session, card_id=card.id)
    limits = list_limits(session, card_id=card.id)
    notices = list_open_notices(session, card_id=card.id, today=get_local_date(now, user.time_zone))
    return CardSettingsSnapshot(
        version=card.settings_version,
        status=card.status,
        time_zone=user.time_zone,
        home_states=user.home_states,
        location_mode=controls.location_mode,
        radius_km=controls.radius_km,
        blocked_categories=list(controls.blocked_categories),
        online_allowed=controls.online_allowed,
        international_allowed=controls.international_allowed,
        blocked_merchant_ids=[block.merchant_id for block in blocks],
        limits=[LimitSnapshot.model_validate(limit) for limit in limits],
        travel_notices=[TravelNoticeSnapshot.model_validate(notice) for notice in notices],
    )


def sync_card_settings(context: ServerContext, *, card_id: str) -> None:
    """Send the newest snapshot, so that one call serves a burst of changes."""
    with context.database.read() as session:
        card = session.get_one(Card, card_id)
        if card.confirmed_settings_version >= card.settings_version:
            return
        snapshot = _load_snapshot(session, card, context.clock.get_now())

    context.processor.update_card_settings(card.processor_card_id, snapshot)

    with context.database.write() as session:
        session.execute(
            update(Card)
            .where(Card.id == card_id, Card.confirmed_settings_version < snapshot.version)
            .values(confirmed_settings_version=snapshot.version)
        )
        emit_live_event(session, user_id=card.user_id, topic="cards")
