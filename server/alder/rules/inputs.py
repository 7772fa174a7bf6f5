"""Everything that a decision depends on, as plain values."""

from collections.abc import Collection, Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta

from alder.rules.distance import Coordinate
from alder.rules.types import (
    CardStatus,
    Category,
    Channel,
    LimitPeriod,
    LimitScopeType,
    LocationMode,
)

DEFAULT_RADIUS_KM = 50
MAX_POSITION_AGE = timedelta(hours=24)


@dataclass(frozen=True, slots=True, kw_only=True)
class Purchase:
    transaction_id: str | None
    merchant_id: str | None
    """None, like `transaction_id`, only in a simulation."""
    amount_cents: int
    held_cents: int = 0
    """What earlier messages of the same transaction already hold, if this is an increment."""
    category: Category
    channel: Channel
    is_recurring: bool = False
    country: str
    region: str | None = None
    coordinate: Coordinate | None = None

    @property
    def total_cents(self) -> int:
        return self.held_cents + self.amount_cents


@dataclass(frozen=True, slots=True, kw_only=True)
class PhonePosition:
    coordinate: Coordinate
    accuracy_meters: float
    recorded_at: datetime


@dataclass(frozen=True, slots=True, kw_only=True)
class LimitUsage:
    id: str
    scope_type: LimitScopeType
    scope_value: str
    period: LimitPeriod
    amount_cents: int
    used_cents: int
    """Usage in the purchase's period, `Purchase.held_cents` included."""


@dataclass(frozen=True, slots=True, kw_only=True)
class Override:
    id: str
    rule_keys: Collection[str]
    max_amount_cents: int
    consuming_transaction_id: str | None = None


@dataclass(frozen=True, slots=True, kw_only=True)
class CardState:
    """A card as it bears on one purchase. The defaults are those of a new card."""

    status: CardStatus = "active"
    frozen_card_allows_recurring: bool = False
    is_merchant_blocked: bool = False
    online_allowed: bool = True
    international_allowed: bool = True
    location_mode: LocationMode = "anywhere"
    home_states: Collection[str] = ()
    travel_destinations: Collection[str] = ()
    """The destinations of the notices that are active on the purchase's date."""
    radius_km: int = DEFAULT_RADIUS_KM
    phone_position: PhonePosition | None = None
    blocked_categories: Collection[Category] = ()
    limits: Sequence[LimitUsage] = ()
    """The limits on the purchase's category or merchant."""
    overrides: Sequence[Override] = ()
    """The unexpired, uncancelled overrides for the purchase's merchant."""
