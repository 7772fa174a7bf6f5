from datetime import date
from typing import Literal

from alder.core.schemas import CamelModel
from alder.rules.types import DeclineReason, LimitPeriod, LimitScopeType
from alder.rules.violations import RuleViolation


class LimitAlertDetails(CamelModel):
    limit_id: str
    scope_type: LimitScopeType
    scope_value: str
    period: LimitPeriod
    period_start_date: date
    limit_cents: int
    used_cents: int
    threshold: Literal["near", "exceeded"]


class AlertDetails(CamelModel):
    """The facts of an alert at the moment that it was raised."""

    merchant_name: str | None = None
    amount_cents: int | None = None
    decline_reason: DeclineReason | None = None
    violations: list[RuleViolation] = []  # noqa: RUF012 - Pydantic copies the default.
    """For `declined`, the rules that stopped it; for `postedWhileBlocked`, those it bypassed."""
    limit: LimitAlertDetails | None = None
    wallet: Literal["apple", "google"] | None = None
    wallet_device_name: str | None = None
