"""Insights read a rollup, while the card tile and the lists read transactions. They must agree."""

from calendar import monthrange
from datetime import UTC, date, datetime, timedelta

from hypothesis import given, settings
from hypothesis import strategies as st

from tests.support.processor import COFFEE_SHOP, GAS_STATION, GROCERY_STORE

APRIL = {"startDate": "2026-04-01", "endDate": "2026-04-30"}
TIME_ZONES = ["America/Los_Angeles", "UTC", "Asia/Kathmandu", "Pacific/Kiritimati"]
MERCHANTS = [
    COFFEE_SHOP,
    GAS_STATION | {"city": "Beaverton", "lat": 45.49, "lng": -122.8},
    GROCERY_STORE | {"city": "Montréal", "region": "QC", "country": "CA", "lng": -73.57},
    GROCERY_STORE | {"city": None},
    GROCERY_STORE | {"lat": None},
]
MONTH_BOUNDARY = datetime(2026, 4, 1, tzinfo=UTC)

instants = st.one_of(st.integers(-60, 60), st.integers(-3500, 1400)).map(
    lambda quarter_hours: (MONTH_BOUNDARY + timedelta(minutes=15 * quarter_hours)).isoformat()
)
messages = st.fixed_dictionaries(
    {
        "action": st.sampled_from(
            ["cleared", "authorized", "refunded", "cleared", "advised", "reversed", "expired"]
        ),
        "index": st.integers(0, 5),
        "amount_cents": st.integers(0, 50000),
        "occurredAt": instants,
        "merchant": st.sampled_from(MERCHANTS),
        "channel": st.sampled_from(["inPerson", "inPerson", "online"]),
    }
)
dates = st.dates(date(2026, 2, 20), date(2026, 4, 30)) | st.sampled_from(
    [date(2026, 3, 8), date(2026, 3, 31), date(2026, 4, 1)]
)


def send_message(traffic, action, index, amount_cents, **fields):
    transaction_id = f"refund_{index}" if action == "refunded" else f"purchase_{index}"
    if action == "authorized":
        traffic.authorize_purchase(amount_cents, transactionId=transaction_id, **fields)
    else:
        traffic.send_transaction_event(action, amount_cents, transactionId=transaction_id, **fields)


def get_json(cardholder, path, **parameters):
    return cardholder.api.get(path, params=parameters).raise_for_status().json()


def sum_listed_transactions(cardholder, status="posted", **filters):
    """Return the net amount and the purchase count of the drill-down list."""
    page = get_json(cardholder, "/transactions", status=status, **filters)
    assert page["nextCursor"] is None
    purchases = [row for row in page["items"] if row["transactionType"] == "purchase"]
    refunds = [row for row in page["items"] if row["transactionType"] == "refund"]
    net_cents = sum(row["amountCents"] for row in purchases) - sum(
        row["amountCents"] for row in refunds
    )
    return net_cents, len(purchases)


def get_figure(item):
    return item["amountCents"], item["purchaseCount"]


def clip_to_month(period, month_key):
    day_count = monthrange(*map(int, month_key.split("-")))[1]
    return {
        "startDate": max(period["startDate"], f"{month_key}-01"),
        "endDate": min(period["endDate"], f"{month_key}-{day_count}"),
    }


def assert_figures_match_their_lists(cardholder, period):
    category, location, month = (
        get_json(cardholder, "/insights", groupBy=grouping, **period)
        for grouping in ("category", "location", "month")
    )
    listed_cents, _ = sum_listed_transactions(cardholder, **period)
    assert category["totalCents"] == location["totalCents"] == month["totalCents"] == listed_cents
    assert category["pendingCents"] == sum_listed_transactions(cardholder, "pending", **period)[0]

    drill_downs = [
        *((item, period | {"category": item["groupKey"]}) for item in category["items"]),
        *((item, period | {"locationKey": item["groupKey"]}) for item in location["items"]),
        *((item, period | {"locationKey": item["locationKeys"]}) for item in location["clusters"]),
        *((item, clip_to_month(period, item["groupKey"])) for item in month["items"]),
    ]
    for item, filters in drill_downs:
        assert get_figure(item) == sum_listed_transactions(cardholder, **filters)
    return category


@settings(max_examples=30)
@given(
    traffic=st.lists(messages, min_size=4, max_size=16),
    time_zone=st.sampled_from(TIME_ZONES),
    date_pair=st.tuples(dates, dates),
)
def test_three_totals_the_tile_and_the_lists_agree_to_the_cent(
    server, traffic, time_zone, date_pair
):
    cardholder = server.create_cardholder(time_zone=time_zone)
    for message in traffic:
        send_message(cardholder.traffic, **message)

    assert_figures_match_their_lists(
        cardholder, {"startDate": str(min(date_pair)), "endDate": str(max(date_pair))}
    )
    april = assert_figures_match_their_lists(cardholder, APRIL)
    [tile] = get_json(cardholder, "/cards")["items"]
    assert tile["monthSpendCents"] == april["totalCents"]
    assert tile["monthPendingCents"] == april["pendingCents"]
