from datetime import datetime
from typing import Annotated, get_args

from fastapi import APIRouter
from pydantic import Field, StrictBool
from sqlalchemy.orm import Session

from alder.api.dependencies import CardIdPath, Context, CurrentCaller
from alder.auth.sessions import Caller
from alder.authorization.card_changes import record_card_change
from alder.cards.service import get_card, lock_open_card
from alder.controls import models
from alder.controls.positions import PositionSource, get_position_source
from alder.controls.service import (
    MAX_RADIUS_KM,
    MIN_RADIUS_KM,
    ControlSetUpdate,
    update_control_set,
)
from alder.core.schemas import CamelModel, ItemList, RequestModel
from alder.rules.types import Category, LocationMode
from alder.transactions.category_usage import count_recent_purchases
from alder.users.models import User

router = APIRouter(prefix="/cards/{cardId}", tags=["controls"])


class ControlSetRequest(RequestModel):
    version: int = Field(description="The version that was read. A stale one gets 409.")
    location_mode: LocationMode
    radius_km: Annotated[int, Field(ge=MIN_RADIUS_KM, le=MAX_RADIUS_KM, strict=True)] | None = None
    blocked_categories: list[Category] = Field(max_length=100)
    online_allowed: StrictBool
    international_allowed: StrictBool
    use_this_phone: StrictBool = Field(
        default=False, description="In `nearPhone` mode, follow the calling phone from now on."
    )


class ControlSet(CamelModel):
    card_id: str
    version: int
    location_mode: LocationMode
    radius_km: int | None
    blocked_categories: list[Category]
    online_allowed: bool
    international_allowed: bool
    updated_at: datetime
    home_states: list[str]
    position_source: PositionSource | None = Field(
        description="Null outside `nearPhone` mode, and after the chosen phone has signed out."
    )


class CategoryUsage(CamelModel):
    category: Category
    purchase_count: int


def _load_control_set(
    session: Session, *, card_id: str, caller: Caller, now: datetime
) -> ControlSet:
    controls = session.get_one(models.ControlSet, card_id)
    return ControlSet(
        card_id=card_id,
        version=controls.version,
        location_mode=controls.location_mode,
        radius_km=controls.radius_km,
        blocked_categories=controls.blocked_categories,
        online_allowed=controls.online_allowed,
        international_allowed=controls.international_allowed,
        updated_at=controls.updated_at,
        home_states=session.get_one(User, caller.user_id).home_states,
        position_source=get_position_source(
            session, controls=controls, caller_session_id=caller.session_id, now=now
        ),
    )


@router.get("/controls")
def get_controls(card_id: CardIdPath, context: Context, caller: CurrentCaller) -> ControlSet:
    """Return a card's location mode, blocked categories and channels."""
    now = context.clock.get_now()
    with context.database.read() as session:
        get_card(session, user_id=caller.user_id, card_id=card_id)
        return _load_control_set(session, card_id=card_id, caller=caller, now=now)


@router.put("/controls")
def replace_controls(
    card_id: CardIdPath, body: ControlSetRequest, context: Context, caller: CurrentCaller
) -> ControlSet:
    """Replace a card's controls; `nearPhone` follows the phone that chooses it."""
    now = context.clock.get_now()
    update = ControlSetUpdate(**dict(body))
    with context.database.write() as session:
        card = lock_open_card(session, user_id=caller.user_id, card_id=card_id)
        changes = update_control_set(
            session, card_id=card_id, update=update, session_id=caller.session_id, now=now
        )
        if changes is not None:
            record_card_change(
                session,
                card=card,
                caller=caller,
                action="controlsChanged",
                topic="controls",
                details=changes,
                now=now,
            )
        return _load_control_set(session, card_id=card_id, caller=caller, now=now)


@router.get("/category-usage")
def list_category_usage(
    card_id: CardIdPath, context: Context, caller: CurrentCaller
) -> ItemList[CategoryUsage]:
    """Count a card's purchases of the last 90 days in each category."""
    with context.database.read() as session:
        get_card(session, user_id=caller.user_id, card_id=card_id)
        counts = count_recent_purchases(session, card_id=card_id, now=context.clock.get_now())
    return ItemList(
        items=[
            CategoryUsage(category=category, purchase_count=counts.get(category, 0))
            for category in get_args(Category)
        ]
    )
