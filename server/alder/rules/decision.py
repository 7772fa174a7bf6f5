"""The decision on a purchase. Real authorizations and simulations both come here."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from datetime import datetime
from math import ceil

from alder.rules.distance import get_distance_km
from alder.rules.inputs import MAX_POSITION_AGE, CardState, Override, Purchase
from alder.rules.regions import US, get_covering_destinations, get_destination
from alder.rules.types import DeclineReason, LimitPeriod
from alder.rules.violations import (
    DECLINE_REASON_BY_RULE,
    CardStatusViolation,
    CategoryViolation,
    DestinationViolation,
    DistanceViolation,
    LimitViolation,
    MerchantViolation,
    OnlineViolation,
    RuleViolation,
    get_rule_key,
    is_waivable,
)

POSITION_ROUNDING_ERROR_KM = 0.79
"""The farthest that rounding latitude and longitude to two decimals moves a position."""


@dataclass(frozen=True, slots=True)
class Decision:
    violations: Sequence[RuleViolation]
    """Every rule that stops the purchase, the one that names the decline first."""
    is_location_unverified: bool = False
    """The purchase was approved in `nearPhone` mode without a distance to judge."""
    consumed_override_ids: Sequence[str] = ()

    @property
    def decline_reason(self) -> DeclineReason | None:
        return DECLINE_REASON_BY_RULE[self.violations[0].rule] if self.violations else None


def evaluate_authorization(purchase: Purchase, card: CardState, now: datetime) -> Decision:
    """Decide on `purchase`. Pure: `now` only dates the phone's position."""
    needs_distance = card.location_mode == "nearPhone" and purchase.channel != "online"
    distance_km = _measure_phone_distance(purchase, card, now) if needs_distance else None
    violations = [
        *_check_status(purchase, card),
        *_check_merchant(purchase, card),
        *_check_channels(purchase, card),
        *_check_region(purchase, card),
        *_check_distance(distance_km, card),
        *_check_category(purchase, card),
        *_check_limits(purchase, card),
    ]

    overrides = [override for override in card.overrides if _covers_purchase(override, purchase)]
    remaining_violations = [
        violation
        for violation in violations
        if not any(_waives_violation(override, violation) for override in overrides)
    ]
    if remaining_violations:
        return Decision(remaining_violations)
    if purchase.amount_cents == 0:
        return Decision([])
    return Decision(
        [],
        is_location_unverified=needs_distance and distance_km is None,
        consumed_override_ids=[
            override.id
            for override in overrides
            if override.consuming_transaction_id is None
            and any(_waives_violation(override, violation) for violation in violations)
        ],
    )


def exceeds_limit(*, limit_cents: int, used_cents: int, amount_cents: int) -> bool:
    """Spending exactly the limit is allowed, and a $0 verification uses none of it."""
    return amount_cents > 0 and used_cents + amount_cents > limit_cents


def _check_status(purchase: Purchase, card: CardState) -> Iterator[RuleViolation]:
    if card.status == "closed":
        yield CardStatusViolation(rule="closed")
    is_exempt = purchase.is_recurring and card.frozen_card_allows_recurring
    if card.status == "frozen" and not is_exempt:
        yield CardStatusViolation(rule="frozen")


def _check_merchant(purchase: Purchase, card: CardState) -> Iterator[RuleViolation]:
    if card.is_merchant_blocked and purchase.merchant_id:
        yield MerchantViolation(merchant_id=purchase.merchant_id)


def _check_channels(purchase: Purchase, card: CardState) -> Iterator[RuleViolation]:
    if purchase.channel == "online" and not card.online_allowed:
        yield OnlineViolation()
    is_restricted = purchase.country != US and not card.international_allowed
    if is_restricted and not _is_covered(purchase, list(card.travel_destinations)):
        yield DestinationViolation(rule="international", destination=purchase.country)


def _check_region(purchase: Purchase, card: CardState) -> Iterator[RuleViolation]:
    # An online seller's address says nothing about where the card is.
    if card.location_mode != "region" or purchase.channel == "online":
        return
    home_destinations = [get_destination(US, state) for state in card.home_states]
    if not _is_covered(purchase, [*home_destinations, *card.travel_destinations]):
        destination = get_destination(purchase.country, purchase.region)
        yield DestinationViolation(rule="region", destination=destination)


def _is_covered(purchase: Purchase, destinations: list[str]) -> bool:
    return not get_covering_destinations(purchase.country, purchase.region).isdisjoint(destinations)


def _measure_phone_distance(purchase: Purchase, card: CardState, now: datetime) -> float | None:
    position = card.phone_position
    if position is None or now - position.recorded_at > MAX_POSITION_AGE:
        return None
    if purchase.coordinate is None:
        return None
    return get_distance_km(position.coordinate, purchase.coordinate)


def _check_distance(distance_km: float | None, card: CardState) -> Iterator[RuleViolation]:
    if distance_km is None or card.phone_position is None:
        return
    uncertainty_km = POSITION_ROUNDING_ERROR_KM + card.phone_position.accuracy_meters / 1000
    if distance_km > card.radius_km + uncertainty_km:
        yield DistanceViolation(distance_km=ceil(distance_km), radius_km=card.radius_km)


def _check_category(purchase: Purchase, card: CardState) -> Iterator[RuleViolation]:
    if purchase.category in card.blocked_categories:
        yield CategoryViolation(category=purchase.category)


def _check_limits(purchase: Purchase, card: CardState) -> Iterator[RuleViolation]:
    for limit in card.limits:
        amount_cents = _get_judged_amount(purchase, limit.period)
        if exceeds_limit(
            limit_cents=limit.amount_cents, used_cents=limit.used_cents, amount_cents=amount_cents
        ):
            yield LimitViolation(
                limit_id=limit.id,
                scope_type=limit.scope_type,
                scope_value=limit.scope_value,
                period=limit.period,
                limit_cents=limit.amount_cents,
                used_cents=limit.used_cents,
                amount_cents=amount_cents,
            )


def _get_judged_amount(purchase: Purchase, period: LimitPeriod) -> int:
    """A period's usage already holds an increment's earlier amount; `perTxn` has no usage."""
    is_judged_whole = period == "perTxn" and purchase.amount_cents > 0
    return purchase.total_cents if is_judged_whole else purchase.amount_cents


def _covers_purchase(override: Override, purchase: Purchase) -> bool:
    """A consumed override still covers the increments of the transaction that consumed it."""
    is_available = override.consuming_transaction_id in (None, purchase.transaction_id)
    return is_available and purchase.total_cents <= override.max_amount_cents


def _waives_violation(override: Override, violation: RuleViolation) -> bool:
    return is_waivable(violation) and get_rule_key(violation) in override.rule_keys
