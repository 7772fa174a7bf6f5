from datetime import timedelta

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from tests.support.card_requests import (
    block_merchant,
    change_controls,
    create_limit,
    create_travel_notice,
    list_items,
    set_frozen,
)
from tests.support.processor import COFFEE_SHOP, GAS_STATION
from tests.support.server import START_TIME

MERCHANT_BY_CATEGORY = {"restaurants": COFFEE_SHOP, "gas": GAS_STATION}
PLAN = {"amountCents": 2000, "channel": "inPerson", "category": "restaurants"}

categories = st.sampled_from(list(MERCHANT_BY_CATEGORY))
destinations = st.sampled_from(["US-OR", "US-CA", "CA", "PR", "US-PR"])
rule_sets = st.fixed_dictionaries(
    {
        "controls": st.fixed_dictionaries(
            {
                "locationMode": st.sampled_from(["anywhere", "region", "nearPhone"]),
                "blockedCategories": st.lists(categories, max_size=1),
                "onlineAllowed": st.booleans(),
                "internationalAllowed": st.booleans(),
            }
        ),
        "phone_lat": st.sampled_from([45.52, 47.61]),
        "limit_period": st.sampled_from(["perTxn", "daily", "monthly"]),
        "notice_destination": destinations,
        "restriction": st.sampled_from([None, None, "frozen", "blocked", "overridden"]),
    }
)
plans = st.fixed_dictionaries(
    {
        "amountCents": st.sampled_from([0, 1000, 2001, 6000]),
        "channel": st.sampled_from(["inPerson", "online", "atm"]),
        "destination": destinations,
        "isRecurring": st.booleans(),
    }
)


def post_check(cardholder, plan):
    return cardholder.api.post(f"/cards/{cardholder.card_id}/check", json=plan)


def apply_rules(cardholder, rules):
    for merchant in MERCHANT_BY_CATEGORY.values():
        cardholder.traffic.authorize_purchase(3000, merchant=merchant)
    change_controls(cardholder, **rules["controls"])
    position = {"lat": rules["phone_lat"], "lng": -122.68, "accuracyMeters": 20}
    cardholder.api.put("/me/position", json=position)
    create_limit(cardholder, 5000, rules["limit_period"])
    create_travel_notice(cardholder, [rules["notice_destination"]], "2026-04-16", "2026-04-18")
    if rules["restriction"] == "frozen":
        set_frozen(cardholder)
    if rules["restriction"] == "blocked":
        block_merchant(cardholder, COFFEE_SHOP["id"])
    if rules["restriction"] == "overridden":
        cardholder.traffic.authorize_purchase(6000, transactionId="txn_declined")
        body = {"cardId": cardholder.card_id, "transactionId": "txn_declined"}
        cardholder.api.post("/overrides", json=body).raise_for_status()


def build_merchant(category, destination, is_known_seller):
    merchant = MERCHANT_BY_CATEGORY[category]
    if is_known_seller and destination == "US-OR":
        return merchant
    country, _, region = destination.partition("-")
    merchant_id = merchant["id"] if is_known_seller else "mer_new"
    return merchant | {"id": merchant_id, "country": country, "region": region, "lat": None}


@settings(max_examples=60)
@given(
    rules=rule_sets,
    plan=plans,
    category=categories,
    is_known_seller=st.booleans(),
    day_offset=st.sampled_from([0, 0, 2, 20]),
)
def test_check_agrees_with_a_real_authorization(
    server, rules, plan, category, is_known_seller, day_offset
):
    server.clock.set_now(START_TIME)
    cardholder = server.create_cardholder()
    apply_rules(cardholder, rules)
    merchant = build_merchant(category, plan["destination"], is_known_seller)
    scope = {"merchantId": merchant["id"]} if is_known_seller else {"category": category}
    planned_at = START_TIME + timedelta(days=day_offset)

    check = post_check(cardholder, plan | scope | {"date": str(planned_at.date())}).json()
    server.clock.set_now(planned_at)
    decision = cardholder.traffic.authorize_purchase(
        plan["amountCents"],
        transactionId="txn_real",
        merchant=merchant,
        channel=plan["channel"],
        isRecurring=plan["isRecurring"],
    )

    assert check["declineReason"] == decision["declineReason"]
    if not decision["approved"]:
        transaction = cardholder.api.get("/transactions/txn_real").json()
        assert check["violations"] == transaction["violations"]


def test_check_records_nothing(cardholder):
    change_controls(cardholder, blockedCategories=["restaurants"])

    assert post_check(cardholder, PLAN).json()["declineReason"] == "category"
    assert list_items(cardholder, "/transactions") == []
    assert list_items(cardholder, "/alerts") == []


def test_place_defaults_to_the_home_state(cardholder):
    change_controls(cardholder, locationMode="region")

    assert post_check(cardholder, PLAN).json()["approved"]


@pytest.mark.parametrize(
    "fields", [{"date": "2026-04-14"}, {"category": None}, {"merchantId": "mer_coffee"}], ids=str
)
def test_impossible_plan_is_refused(cardholder, fields):
    assert post_check(cardholder, PLAN | fields).status_code == 422
