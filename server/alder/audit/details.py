from datetime import date

from alder.core.schemas import CamelModel
from alder.rules.types import Category, LimitPeriod, LocationMode


class AuditDetails(CamelModel):
    """The values that an audit event set. Each action fills only the fields that it changed."""

    merchant_name: str | None = None
    category: Category | None = None
    amount_cents: int | None = None
    period: LimitPeriod | None = None
    location_mode: LocationMode | None = None
    radius_km: int | None = None
    blocked_categories: list[Category] | None = None
    unblocked_categories: list[Category] | None = None
    online_allowed: bool | None = None
    international_allowed: bool | None = None
    destinations: list[str] | None = None
    start_date: date | None = None
    end_date: date | None = None
    response: str | None = None
    wallet: str | None = None
    time_zone: str | None = None
    target_device_name: str | None = None
