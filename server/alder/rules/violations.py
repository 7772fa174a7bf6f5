"""The rules that a purchase can violate, each with its figures at the moment of the decision."""

from typing import Annotated, Literal

from pydantic import Field, TypeAdapter

from alder.core.schemas import CamelModel
from alder.rules.types import Category, DeclineReason, LimitPeriod, LimitScopeType


class CardStatusViolation(CamelModel):
    rule: Literal["closed", "frozen"]


class MerchantViolation(CamelModel):
    rule: Literal["merchant"] = "merchant"
    merchant_id: str


class OnlineViolation(CamelModel):
    rule: Literal["online"] = "online"


class DestinationViolation(CamelModel):
    rule: Literal["international", "region"]
    destination: str
    """The travel notice destination that would cover the purchase, such as `US-CA` or `FR`."""


class DistanceViolation(CamelModel):
    rule: Literal["nearPhone"] = "nearPhone"
    distance_km: int
    radius_km: int


class CategoryViolation(CamelModel):
    rule: Literal["category"] = "category"
    category: Category


class LimitViolation(CamelModel):
    rule: Literal["limit"] = "limit"
    limit_id: str
    scope_type: LimitScopeType
    scope_value: str
    period: LimitPeriod
    limit_cents: int
    used_cents: int
    amount_cents: int


RuleViolation = Annotated[
    CardStatusViolation
    | MerchantViolation
    | OnlineViolation
    | DestinationViolation
    | DistanceViolation
    | CategoryViolation
    | LimitViolation,
    Field(discriminator="rule"),
]

VIOLATIONS_ADAPTER = TypeAdapter(list[RuleViolation])

DECLINE_REASON_BY_RULE: dict[str, DeclineReason] = {
    "closed": "closed",
    "frozen": "frozen",
    "merchant": "merchant",
    "online": "channel",
    "international": "channel",
    "region": "location",
    "nearPhone": "location",
    "category": "category",
    "limit": "limit",
}


def get_rule_key(violation: RuleViolation) -> str:
    """Identify the violated rule, for an override to waive. Each limit is a rule of its own."""
    if isinstance(violation, LimitViolation):
        return f"limit:{violation.limit_id}"
    return violation.rule


def is_waivable(violation: RuleViolation) -> bool:
    return not isinstance(violation, CardStatusViolation)
