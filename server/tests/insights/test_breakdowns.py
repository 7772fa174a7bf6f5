import pytest

from tests.support.processor import COFFEE_SHOP, GAS_STATION, GROCERY_STORE

APRIL = {"startDate": "2026-04-01", "endDate": "2026-04-30"}
BEAVERTON = {"city": "Beaverton", "lat": 45.49, "lng": -122.8}
SEATTLE = {"city": "Seattle", "region": "WA", "lat": 47.61, "lng": -122.33}


def get_insights(cardholder, group_by, **parameters):
    response = cardholder.api.get("/insights", params={"groupBy": group_by} | parameters)
    return response.raise_for_status().json()


def list_amounts(insights):
    return [(item["groupKey"], item["amountCents"]) for item in insights["items"]]


def test_categories_are_sorted_by_descending_spend(cardholder):
    cardholder.traffic.post_purchase(4000, merchant=GAS_STATION)
    cardholder.traffic.post_purchase(7000, merchant=GROCERY_STORE)
    cardholder.traffic.post_purchase(5000, merchant=GROCERY_STORE)

    insights = get_insights(cardholder, "category", **APRIL)

    assert insights["items"] == [
        {"groupKey": "grocery", "amountCents": 12000, "purchaseCount": 2},
        {"groupKey": "gas", "amountCents": 4000, "purchaseCount": 1},
    ]
    assert insights["totalCents"] == 16000


def test_pending_money_is_reported_beside_spend(cardholder):
    cardholder.traffic.post_purchase(4000)
    cardholder.traffic.authorize_purchase(900)

    insights = get_insights(cardholder, "category", **APRIL)

    assert (insights["totalCents"], insights["pendingCents"]) == (4000, 900)


def test_refund_counts_in_the_month_in_which_it_occurred(cardholder):
    purchase_id = cardholder.traffic.post_purchase(10000, occurredAt="2026-03-20T19:00:00Z")
    cardholder.traffic.send_transaction_event("refunded", 3000, originalTransactionId=purchase_id)

    assert get_insights(cardholder, "category", **APRIL)["items"] == [
        {"groupKey": "restaurants", "amountCents": -3000, "purchaseCount": 0}
    ]


def test_late_authorization_moves_a_posted_purchase_to_its_date_and_category(cardholder):
    cardholder.traffic.send_transaction_event("cleared", 2400, transactionId="txn_1")
    cardholder.traffic.authorize_purchase(
        2000, transactionId="txn_1", occurredAt="2026-03-20T19:00:00Z", merchant=GAS_STATION
    )

    assert list_amounts(get_insights(cardholder, "category", **APRIL)) == []
    assert list_amounts(get_insights(cardholder, "category")) == [("gas", 2400)]


def test_online_and_unlocated_spend_have_their_own_rows(cardholder):
    cardholder.traffic.post_purchase(3000)
    cardholder.traffic.post_purchase(2000, channel="online")
    cardholder.traffic.post_purchase(1000, merchant=COFFEE_SHOP | {"city": None})

    insights = get_insights(cardholder, "location", **APRIL)

    assert list_amounts(insights) == [
        ("Portland, OR, US", 3000),
        ("online", 2000),
        ("unknown", 1000),
    ]
    assert [cluster["amountCents"] for cluster in insights["clusters"]] == [3000]


def test_neighbouring_cities_share_a_cluster_when_the_map_is_wide(cardholder):
    cardholder.traffic.post_purchase(3000)
    cardholder.traffic.post_purchase(2000, merchant=COFFEE_SHOP | BEAVERTON)
    cardholder.traffic.post_purchase(1000, merchant=COFFEE_SHOP | SEATTLE)

    portland, seattle = get_insights(cardholder, "location", **APRIL)["clusters"]

    assert portland == {
        "lat": 45.52,
        "lng": -122.68,
        "amountCents": 5000,
        "purchaseCount": 2,
        "locationKeys": ["Portland, OR, US", "Beaverton, OR, US"],
    }
    assert seattle["locationKeys"] == ["Seattle, WA, US"]


def test_neighbouring_cities_stay_apart_when_they_fill_the_map(cardholder):
    cardholder.traffic.post_purchase(3000)
    cardholder.traffic.post_purchase(2000, merchant=COFFEE_SHOP | BEAVERTON)

    assert len(get_insights(cardholder, "location", **APRIL)["clusters"]) == 2


def test_city_without_coordinates_is_listed_and_not_mapped(cardholder):
    cardholder.traffic.post_purchase(3000, merchant=COFFEE_SHOP | {"lat": None})

    insights = get_insights(cardholder, "location", **APRIL)

    assert (list_amounts(insights), insights["clusters"]) == ([("Portland, OR, US", 3000)], [])


def test_current_month_is_compared_up_to_the_same_day(cardholder):
    cardholder.traffic.post_purchase(1000, occurredAt="2026-03-16T06:59:00Z")
    cardholder.traffic.post_purchase(5000, occurredAt="2026-03-16T07:00:00Z")

    assert get_insights(cardholder, "category", **APRIL)["comparison"] == {
        "startDate": "2026-03-01",
        "endDate": "2026-03-15",
        "totalCents": 1000,
    }


def test_there_is_no_comparison_with_days_before_the_first_purchase(cardholder):
    cardholder.traffic.post_purchase(1000)

    assert get_insights(cardholder, "category", **APRIL)["comparison"] is None


def test_trend_has_12_months_with_the_empty_ones(cardholder):
    cardholder.traffic.post_purchase(700, occurredAt="2025-04-30T19:00:00Z")
    cardholder.traffic.post_purchase(1000, occurredAt="2026-04-01T06:59:00Z")
    cardholder.traffic.post_purchase(2000, occurredAt="2026-04-01T07:00:00Z")

    amounts = list_amounts(get_insights(cardholder, "month"))

    assert len(amounts) == 12
    assert amounts[0] == ("2025-05", 0)
    assert amounts[-2:] == [("2026-03", 1000), ("2026-04", 2000)]


def test_average_covers_the_finished_months_since_the_first_purchase(cardholder):
    cardholder.traffic.post_purchase(9000, occurredAt="2026-01-10T19:00:00Z")
    cardholder.traffic.post_purchase(50000)

    assert get_insights(cardholder, "month")["monthlyAverageCents"] == 3000


def test_change_of_time_zone_moves_the_month_boundary(cardholder):
    cardholder.traffic.post_purchase(1000, occurredAt="2026-04-01T06:00:00Z")

    cardholder.api.patch("/me", json={"timeZone": "Europe/Paris"}).raise_for_status()

    assert list_amounts(get_insights(cardholder, "month"))[-1] == ("2026-04", 1000)


def test_user_without_a_card_has_empty_insights(server):
    device = server.create_device(server.create_user().id)

    insights = get_insights(device, "category")

    assert (insights["totalCents"], insights["items"]) == (0, [])


def test_another_users_card_is_not_found(server, cardholder):
    parameters = {"groupBy": "category", "cardId": server.create_cardholder().card_id}

    assert cardholder.api.get("/insights", params=parameters).status_code == 404


@pytest.mark.parametrize(
    ("parameters", "field"),
    [
        ({"groupBy": "merchant"}, "groupBy"),
        ({"groupBy": "month", "startDate": "2026-02-30"}, "startDate"),
        ({"groupBy": "month", "startDate": "2026-04-02", "endDate": "2026-04-01"}, "endDate"),
        ({"groupBy": "category", "startDate": "2026-04-02", "endDate": "2026-04-01"}, "endDate"),
    ],
)
def test_invalid_query_names_its_parameter(cardholder, parameters, field):
    response = cardholder.api.get("/insights", params=parameters)

    assert (response.status_code, list(response.json()["fields"])) == (422, [field])
