"""A card's control set: location mode, blocked categories and channels."""

from dataclasses import dataclass
from datetime import datetime
from typing import get_args

from sqlalchemy.orm import Session

from alder.audit.details import AuditDetails
from alder.controls.models import ControlSet
from alder.controls.positions import delete_unused_position
from alder.core.errors import ConflictError
from alder.rules.inputs import DEFAULT_RADIUS_KM
from alder.rules.types import Category, LocationMode

MIN_RADIUS_KM = 1
MAX_RADIUS_KM = 100


@dataclass(frozen=True, slots=True)
class ControlSetUpdate:
    version: int
    location_mode: LocationMode
    radius_km: int | None
    blocked_categories: list[Category]
    online_allowed: bool
    international_allowed: bool
    use_this_phone: bool


def _sort_categories(categories: set[Category]) -> list[Category]:
    return [category for category in get_args(Category) if category in categories]


def _update_location(
    controls: ControlSet, update: ControlSetUpdate, session_id: str, changes: AuditDetails
) -> None:
    radius_km = position_session_id = None
    if update.location_mode == "nearPhone":
        radius_km = update.radius_km or controls.radius_km or DEFAULT_RADIUS_KM
        is_phone_chosen = update.use_this_phone or controls.location_mode != "nearPhone"
        position_session_id = session_id if is_phone_chosen else controls.position_session_id

    location = (update.location_mode, radius_km, position_session_id)
    if location != (controls.location_mode, controls.radius_km, controls.position_session_id):
        controls.location_mode, controls.radius_km, controls.position_session_id = location
        changes.location_mode = update.location_mode
        changes.radius_km = radius_km


def _update_switches(controls: ControlSet, update: ControlSetUpdate, changes: AuditDetails) -> None:
    saved_categories = set(controls.blocked_categories)
    new_categories = set(update.blocked_categories)
    changes.blocked_categories = _sort_categories(new_categories - saved_categories) or None
    changes.unblocked_categories = _sort_categories(saved_categories - new_categories) or None
    controls.blocked_categories = _sort_categories(new_categories)
    if update.online_allowed != controls.online_allowed:
        controls.online_allowed = changes.online_allowed = update.online_allowed
    if update.international_allowed != controls.international_allowed:
        controls.international_allowed = update.international_allowed
        changes.international_allowed = update.international_allowed


def update_control_set(
    session: Session, *, card_id: str, update: ControlSetUpdate, session_id: str, now: datetime
) -> AuditDetails | None:
    """Replace the controls of a locked card. Return the changed values, or None if none changed.

    `session_id` is the calling phone, whose position counts if it chooses `nearPhone`.
    """
    controls = session.get_one(ControlSet, card_id)
    if update.version != controls.version:
        message = f"version={update.version} is stale; the current version is {controls.version}."
        raise ConflictError("stale_version", message)

    previous_session_id = controls.position_session_id
    changes = AuditDetails()
    _update_location(controls, update, session_id, changes)
    _update_switches(controls, update, changes)
    controls.version += 1
    controls.updated_at = now
    session.flush()
    if previous_session_id is not None:
        delete_unused_position(session, session_id=previous_session_id)
    return changes if changes.model_dump(exclude_none=True) else None
