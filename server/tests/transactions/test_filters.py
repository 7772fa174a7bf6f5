import pytest

from tests.support.processor import COFFEE_SHOP, GAS_STATION, GROCERY_STORE
from tests.support.transaction_list import list_ids, list_transactions


def post_at_merchant(cardholder, name):
    merchant = COFFEE_SHOP | {"id": name, "name": name}
    cardholder.traffic.post_purchase(transactionId=name, merchant=merchant)


@pytest.fixture
def _purchases(cardholder):
    traffic = cardholder.traffic
    traffic.post_purchase(100, transactionId="coffee")
    traffic.post_purchase(2000, transactionId="fuel", merchant=GAS_STATION | {"city": "ASTORIA"})
    traffic.authorize_purchase(30, transactionId="market", merchant=GROCERY_STORE, channel="online")


@pytest.mark.parametrize(
    ("search", "name"),
    [
        ("cafe", "CAFÉ LUMIÈRE"),
        ("CAFÉ", "Cafe Luna"),
        ("  cafe   lum ", "CAFÉ LUMIÈRE"),
        ("joe’s", "JOE'S DINER"),
        ("ridenow trip", "RIDENOW *TRIP"),
        ("sq *basalt", "SQ *BASALT COFFEE 0042"),
        ("0042", "SQ *BASALT COFFEE 0042"),
        ("%", "100% JUICE"),
        ("_", "SNAKE_CASE BAR"),
        ("/", "24/7 MART"),
        ("\\", "BACK\\SLASH"),
    ],
)
def test_search_finds_the_display_name_or_the_descriptor(cardholder, search, name):
    post_at_merchant(cardholder, name)
    post_at_merchant(cardholder, "FERNHILL MARKET")

    assert list_ids(cardholder, search=search) == [name]


@pytest.mark.usefixtures("_purchases")
@pytest.mark.parametrize(
    ("params", "expected_ids"),
    [
        ({"search": " "}, {"coffee", "fuel", "market"}),
        ({"category": "gas"}, {"fuel"}),
        ({"category": ["gas", "grocery"]}, {"fuel", "market"}),
        ({"status": "pending"}, {"market"}),
        ({"merchantId": "mer_coffee"}, {"coffee"}),
        ({"locationKey": "online"}, {"market"}),
        ({"locationKey": ["Astoria, OR, US", "Portland, OR, US"]}, {"coffee", "fuel"}),
        ({"category": ["gas", "grocery"], "status": "posted"}, {"fuel"}),
    ],
)
def test_filters_select_transactions(cardholder, params, expected_ids):
    assert set(list_ids(cardholder, pageSize=1, **params)) == expected_ids


@pytest.mark.parametrize(
    ("occurred_at", "expected_date"),
    [
        ("2026-04-01T06:59:00Z", "2026-03-31"),
        ("2026-04-01T07:00:00Z", "2026-04-01"),
        ("2026-03-09T07:30:00Z", "2026-03-09"),
    ],
)
def test_dates_are_inclusive_local_days(cardholder, occurred_at, expected_date):
    cardholder.traffic.post_purchase(occurredAt=occurred_at)

    [item] = list_transactions(cardholder, startDate=expected_date, endDate=expected_date)

    assert item["localDate"] == expected_date


def test_either_date_may_be_given_alone(cardholder):
    cardholder.traffic.post_purchase(transactionId="march", occurredAt="2026-04-01T06:59:00Z")
    cardholder.traffic.post_purchase(transactionId="april", occurredAt="2026-04-01T07:00:00Z")

    assert list_ids(cardholder, endDate="2026-03-31") == ["march"]
    assert list_ids(cardholder, startDate="2026-04-01") == ["april"]


@pytest.mark.parametrize(
    ("params", "field"),
    [
        ({"startDate": "2026-04-02", "endDate": "2026-04-01"}, "endDate"),
        ({"endDate": "9999-12-31"}, "endDate"),
        ({"category": "pets"}, "category.0"),
        ({"status": "open"}, "status"),
        ({"search": "a" * 201}, "search"),
        ({"pageSize": 51}, "pageSize"),
    ],
)
def test_invalid_filter_is_named(cardholder, params, field):
    response = cardholder.api.get("/transactions", params=params)

    assert response.status_code == 422
    assert list(response.json()["fields"]) == [field]


@pytest.mark.usefixtures("_purchases")
def test_totals_separate_spend_from_pending_money(cardholder):
    cardholder.traffic.send_transaction_event("refunded", 500, merchant=GAS_STATION)

    response = cardholder.api.get("/transaction-totals", params={"category": ["gas", "grocery"]})

    assert response.json() == {"spendCents": 1500, "pendingCents": 30}
