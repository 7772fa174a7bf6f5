from dataclasses import replace
from datetime import UTC, datetime, timedelta

from hypothesis import given, settings
from hypothesis import strategies as st

from alder.rules.decision import evaluate_authorization
from alder.rules.distance import Coordinate
from alder.rules.inputs import CardState, LimitUsage, Override, PhonePosition, Purchase

NOW = datetime(2026, 4, 15, 19, 0, tzinfo=UTC)

cents = st.integers(0, 20_000)
categories = st.sampled_from(["gas", "grocery"])
coordinates = st.builds(Coordinate, st.floats(45, 46), st.floats(-123, -122))
limits = st.builds(
    LimitUsage,
    id=st.sampled_from(["a", "b"]),
    scope_value=categories,
    amount_cents=cents,
    used_cents=cents,
)
purchases = st.builds(
    Purchase,
    transaction_id=st.just("txn_1"),
    merchant_id=st.just("mer_1"),
    amount_cents=cents,
    held_cents=cents,
    category=categories,
    is_recurring=st.booleans(),
    country=st.sampled_from(["US", "CA", "PR"]),
    region=st.sampled_from(["OR", "CA", None]),
    coordinate=st.none() | coordinates,
)
cards = st.builds(
    CardState,
    status=st.sampled_from(["active", "active", "frozen"]),
    frozen_card_allows_recurring=st.booleans(),
    is_merchant_blocked=st.booleans(),
    online_allowed=st.booleans(),
    international_allowed=st.booleans(),
    location_mode=st.sampled_from(["anywhere", "region", "nearPhone"]),
    home_states=st.just(["OR", "WA"]),
    travel_destinations=st.lists(st.sampled_from(["US-CA", "CA", "US", "US-PR"]), max_size=2),
    radius_km=st.integers(1, 100),
    phone_position=st.none()
    | st.builds(
        PhonePosition,
        coordinate=coordinates,
        accuracy_meters=st.floats(0, 5000),
        recorded_at=st.sampled_from([NOW, NOW - timedelta(hours=25)]),
    ),
    blocked_categories=st.lists(categories, max_size=1),
    limits=st.lists(limits, max_size=2),
    overrides=st.lists(
        st.builds(
            Override,
            rule_keys=st.sets(st.sampled_from(["category", "online", "region", "limit:a"])),
            max_amount_cents=cents,
        ),
        max_size=2,
    ),
)


def list_restricted_cards(card, category, limit):
    restricted_cards = [
        replace(card, status="frozen"),
        replace(card, status="closed"),
        replace(card, frozen_card_allows_recurring=False),
        replace(card, is_merchant_blocked=True),
        replace(card, online_allowed=False),
        replace(card, international_allowed=False),
        replace(card, travel_destinations=card.travel_destinations[1:]),
        replace(card, radius_km=1),
        replace(card, blocked_categories=[*card.blocked_categories, category]),
        replace(card, limits=[*card.limits, limit]),
        replace(card, overrides=card.overrides[1:]),
    ]
    if card.location_mode == "anywhere":
        restricted_cards += [replace(card, location_mode=mode) for mode in ("region", "nearPhone")]
    return restricted_cards


@settings(max_examples=500)
@given(purchase=purchases, card=cards, category=categories, limit=limits)
def test_adding_a_restriction_never_turns_a_decline_into_an_approval(
    purchase, card, category, limit
):
    is_declined = bool(evaluate_authorization(purchase, card, NOW).violations)

    for restricted_card in list_restricted_cards(card, category, limit):
        assert (
            bool(evaluate_authorization(purchase, restricted_card, NOW).violations) >= is_declined
        )
