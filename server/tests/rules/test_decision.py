from dataclasses import replace
from datetime import UTC, datetime, timedelta

import pytest

from alder.rules.decision import evaluate_authorization
from alder.rules.distance import Coordinate
from alder.rules.inputs import CardState, LimitUsage, Override, PhonePosition, Purchase

NOW = datetime(2026, 4, 15, 19, 0, tzinfo=UTC)
PORTLAND = Coordinate(45.52, -122.68)
SALEM = Coordinate(44.94, -123.04)  # 70.4 km from PORTLAND
PURCHASE = Purchase(
    transaction_id="txn_1",
    merchant_id="mer_1",
    amount_cents=2000,
    category="restaurants",
    channel="inPerson",
    country="US",
    region="OR",
    coordinate=PORTLAND,
)
REGION_MODE = CardState(location_mode="region", home_states=["OR", "WA"])


def evaluate_purchase(card, **changes):
    return evaluate_authorization(replace(PURCHASE, **changes), card, NOW)


def create_limit(amount_cents, used_cents=0, period="monthly", limit_id="limit_1"):
    return LimitUsage(
        id=limit_id,
        scope_type="category",
        scope_value="restaurants",
        period=period,
        amount_cents=amount_cents,
        used_cents=used_cents,
    )


def create_near_phone_card(radius_km=50, accuracy_meters=0, age=timedelta(0)):
    position = PhonePosition(
        coordinate=PORTLAND, accuracy_meters=accuracy_meters, recorded_at=NOW - age
    )
    return CardState(location_mode="nearPhone", radius_km=radius_km, phone_position=position)


def test_new_card_approves_a_foreign_online_purchase():
    assert evaluate_purchase(CardState(), channel="online", country="FR").violations == []


def test_every_violated_rule_is_listed_in_the_order_of_decline_reasons():
    card = replace(
        REGION_MODE,
        status="frozen",
        is_merchant_blocked=True,
        international_allowed=False,
        blocked_categories=["restaurants"],
        limits=[create_limit(100)],
    )

    decision = evaluate_purchase(card, country="FR")

    rules = [violation.rule for violation in decision.violations]
    assert rules == ["frozen", "merchant", "international", "region", "category", "limit"]
    assert decision.decline_reason == "frozen"


@pytest.mark.parametrize(
    ("status", "allows_recurring", "is_recurring", "expected"),
    [
        ("frozen", False, True, "frozen"),
        ("frozen", True, True, None),
        ("frozen", True, False, "frozen"),
        ("closed", True, True, "closed"),
    ],
)
def test_recurring_policy(status, allows_recurring, is_recurring, expected):
    card = CardState(status=status, frozen_card_allows_recurring=allows_recurring)

    assert evaluate_purchase(card, is_recurring=is_recurring).decline_reason == expected


@pytest.mark.parametrize(
    ("channel", "is_recurring", "expected"),
    [("online", False, "channel"), ("online", True, "channel"), ("inPerson", False, None)],
)
def test_online_switch(channel, is_recurring, expected):
    card = CardState(online_allowed=False)

    decision = evaluate_purchase(card, channel=channel, is_recurring=is_recurring)

    assert decision.decline_reason == expected


@pytest.mark.parametrize(
    ("country", "channel", "destinations", "expected"),
    [
        ("US", "inPerson", [], None),
        ("CA", "inPerson", [], "channel"),
        ("CA", "online", [], "channel"),
        ("CA", "inPerson", ["CA"], None),
        ("CA", "inPerson", ["US-CA"], "channel"),
        ("PR", "inPerson", ["US-PR"], None),
    ],
)
def test_international_switch(country, channel, destinations, expected):
    card = CardState(international_allowed=False, travel_destinations=destinations)

    assert evaluate_purchase(card, country=country, channel=channel).decline_reason == expected


@pytest.mark.parametrize(
    ("country", "region", "destinations", "expected"),
    [
        ("US", "WA", [], None),
        ("AU", "WA", [], "location"),
        ("US", "CA", [], "location"),
        ("US", "CA", ["US-CA"], None),
        ("US", "CA", ["CA"], "location"),
        ("CA", "BC", ["CA"], None),
        ("CA", "BC", ["US-CA"], "location"),
        ("US", "TX", ["US"], None),
        ("US", "PR", ["PR"], None),
        ("PR", None, ["US-PR"], None),
        ("US", None, ["US-CA"], "location"),
    ],
)
def test_region_mode(country, region, destinations, expected):
    card = replace(REGION_MODE, travel_destinations=destinations)

    assert evaluate_purchase(card, country=country, region=region).decline_reason == expected


@pytest.mark.parametrize(("channel", "expected"), [("atm", "location"), ("online", None)])
@pytest.mark.parametrize("card", [REGION_MODE, create_near_phone_card()])
def test_location_modes_judge_only_where_the_card_is_present(card, channel, expected):
    decision = evaluate_purchase(card, channel=channel, region="CA", coordinate=SALEM)

    assert decision.decline_reason == expected
    assert not decision.is_location_unverified


@pytest.mark.parametrize(
    ("radius_km", "accuracy_meters", "expected"),
    [(69, 0, "location"), (70, 0, None), (66, 3000, "location"), (66, 4000, None)],
)
def test_rounding_error_and_accuracy_widen_the_radius(radius_km, accuracy_meters, expected):
    card = create_near_phone_card(radius_km, accuracy_meters)

    assert evaluate_purchase(card, coordinate=SALEM).decline_reason == expected


def test_position_of_exactly_24_hours_is_still_judged():
    card = create_near_phone_card(age=timedelta(hours=24))

    assert evaluate_purchase(card, coordinate=SALEM).decline_reason == "location"


@pytest.mark.parametrize(
    ("card", "coordinate"),
    [
        (create_near_phone_card(age=timedelta(hours=24, seconds=1)), SALEM),
        (CardState(location_mode="nearPhone"), SALEM),
        (create_near_phone_card(), None),
    ],
    ids=["stale position", "no position", "merchant without coordinates"],
)
def test_unknown_distance_is_approved_as_unverified(card, coordinate):
    decision = evaluate_purchase(card, coordinate=coordinate)

    assert decision.violations == []
    assert decision.is_location_unverified


@pytest.mark.parametrize(("amount_cents", "expected"), [(1500, None), (1501, "limit")])
def test_spending_exactly_the_limit_is_approved(amount_cents, expected):
    card = CardState(limits=[create_limit(10000, used_cents=8500)])

    assert evaluate_purchase(card, amount_cents=amount_cents).decline_reason == expected


def test_verification_passes_an_exceeded_limit():
    card = CardState(limits=[create_limit(10000, used_cents=10300)])

    assert evaluate_purchase(card, amount_cents=0).violations == []


@pytest.mark.parametrize("status", ["frozen", "closed"])
def test_override_never_waives_the_card_status(status):
    override = Override(id="override_1", rule_keys=[status], max_amount_cents=2000)

    decision = evaluate_purchase(CardState(status=status, overrides=[override]))

    assert decision.decline_reason == status


def test_override_of_one_limit_leaves_another_in_force():
    card = CardState(
        limits=[create_limit(100, limit_id="daily"), create_limit(100, limit_id="monthly")],
        overrides=[Override(id="override_1", rule_keys=["limit:daily"], max_amount_cents=2000)],
    )

    decision = evaluate_purchase(card)

    assert [violation.limit_id for violation in decision.violations] == ["monthly"]
    assert not decision.consumed_override_ids
