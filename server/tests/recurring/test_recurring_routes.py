from datetime import timedelta

import pytest

from alder.handlers.recurring import detect_recurring_series
from alder.recurring.service import MAX_ANALYZED_CHARGE_COUNT
from tests.support.card_requests import block_merchant
from tests.support.processor import COFFEE_SHOP
from tests.support.server import START_TIME

STREAMING = COFFEE_SHOP | {"id": "mer_stream", "name": "STREAMLINE", "mcc": "7841"}


def post_charges(cardholder, days_ago=(60, 30, 0), amount_cents=1500, action="cleared", **fields):
    for day_count in days_ago:
        occurred_at = (START_TIME - timedelta(days=day_count)).isoformat()
        message = {"merchant": STREAMING, "channel": "online", "occurredAt": occurred_at} | fields
        cardholder.traffic.send_transaction_event(action, amount_cents, **message)


def get_overview(server, cardholder):
    server.jobs.run_due_jobs()
    response = cardholder.api.get("/recurring", params={"cardId": cardholder.card_id})
    return response.raise_for_status().json()


def get_only_item(server, cardholder):
    [item] = get_overview(server, cardholder)["items"]
    return item


def set_ignored(cardholder, is_ignored, **fields):
    body = {"cardId": cardholder.card_id, "merchantId": STREAMING["id"], "ignored": is_ignored}
    return cardholder.api.patch("/recurring", json=body | fields)


def test_three_charges_thirty_days_apart_are_a_monthly_series(server, cardholder):
    post_charges(cardholder)

    item = get_only_item(server, cardholder)

    expected_fields = {
        "merchantId": "mer_stream",
        "frequency": "monthly",
        "typicalAmountCents": 1500,
        "lastChargeAt": "2026-04-15T19:00:00Z",
        "nextExpectedAt": "2026-05-15",
        "category": "entertainment",
        "channel": "online",
        "isActive": True,
        "ignored": False,
        "isBlocked": False,
        "storesCard": False,
    }
    assert {name: item[name] for name in expected_fields} == expected_fields


def test_next_date_counts_from_the_local_day(server, cardholder):
    for day in ("02-10", "03-12", "04-11"):
        post_charges(cardholder, [0], occurredAt=f"2026-{day}T05:00:00Z")

    assert get_only_item(server, cardholder)["nextExpectedAt"] == "2026-05-10"


@pytest.mark.parametrize("action", ["advised", "declined", "refunded"])
def test_only_posted_purchases_count(server, cardholder, action):
    post_charges(cardholder, [30], action=action)
    post_charges(cardholder, [60, 0])

    assert get_overview(server, cardholder)["items"] == []


def test_cash_withdrawals_are_no_series(server, cardholder):
    post_charges(cardholder, channel="atm")

    assert get_overview(server, cardholder)["items"] == []


def test_price_rise_is_flagged_and_sets_the_monthly_total(server, cardholder):
    post_charges(cardholder, [60, 30], 1549)
    post_charges(cardholder, [0], 1799)

    overview = get_overview(server, cardholder)

    assert [item["priceRiseCents"] for item in overview["items"]] == [250]
    assert overview["monthlyTotalCents"] == 1799


def test_monthly_total_converts_weekly_and_yearly_series(server, cardholder):
    post_charges(cardholder, [14, 7, 0], 300)
    post_charges(cardholder, [730, 365, 0], 12_000)

    assert get_overview(server, cardholder)["monthlyTotalCents"] == 1300 + 1000


@pytest.mark.parametrize(("days_ago", "expected_total_cents"), [(60, 1500), (61, 0)])
def test_series_more_than_one_interval_overdue_is_inactive(
    server, cardholder, days_ago, expected_total_cents
):
    post_charges(cardholder, [days_ago + 60, days_ago + 30, days_ago])

    overview = get_overview(server, cardholder)

    assert overview["items"][0]["isActive"] is (expected_total_cents > 0)
    assert overview["monthlyTotalCents"] == expected_total_cents


@pytest.mark.parametrize("flag", ["isCardOnFile", "isRecurring"])
def test_merchant_that_holds_the_card_is_listed_without_a_series(server, cardholder, flag):
    post_charges(cardholder, [9], 900, **{flag: True})
    post_charges(cardholder, [5], 1840)

    item = get_only_item(server, cardholder)

    assert (item["storesCard"], item["frequency"], item["nextExpectedAt"]) == (True, None, None)
    assert item["latestCharge"]["amountCents"] == 1840


def test_merchant_that_only_verified_the_card_has_no_charge(server, cardholder):
    cardholder.traffic.authorize_purchase(0, isCardOnFile=True)

    assert get_only_item(server, cardholder)["latestCharge"] is None


def test_merchant_holds_only_the_card_that_it_stored(server, cardholder):
    post_charges(server.create_cardholder(), isCardOnFile=True)
    post_charges(cardholder, [0])

    assert get_overview(server, cardholder)["items"] == []


def test_blocked_merchant_is_marked_and_left_out_of_the_total(server, cardholder):
    post_charges(cardholder)
    block_merchant(cardholder, STREAMING["id"])

    overview = get_overview(server, cardholder)

    assert overview["items"][0]["isBlocked"] is True
    assert overview["monthlyTotalCents"] == 0


def test_ignored_series_stays_ignored_and_keeps_its_id_after_a_new_charge(server, cardholder):
    post_charges(cardholder, [90, 60, 30])
    series_id = get_only_item(server, cardholder)["id"]
    set_ignored(cardholder, True)
    post_charges(cardholder, [0], isRecurring=True)

    item = get_only_item(server, cardholder)

    assert (item["id"], item["ignored"], item["nextExpectedAt"]) == (series_id, True, "2026-05-15")


def test_ignoring_can_be_undone(server, cardholder):
    post_charges(cardholder)
    server.jobs.run_due_jobs()

    assert set_ignored(cardholder, True).json()["monthlyTotalCents"] == 0
    assert set_ignored(cardholder, False).json()["monthlyTotalCents"] == 1500


def test_series_is_removed_when_late_charges_show_that_it_was_none(server, cardholder):
    post_charges(cardholder, [14, 7, 0])
    server.jobs.run_due_jobs()
    post_charges(cardholder, [12, 9, 5, 2])

    assert get_overview(server, cardholder)["items"] == []


def test_only_the_latest_charges_are_analyzed(server, cardholder):
    post_charges(cardholder, [61, 31, 1], 9900)
    post_charges(cardholder, [0] * (MAX_ANALYZED_CHARGE_COUNT - 2), 500)
    key = {"card_id": cardholder.card_id, "merchant_id": STREAMING["id"]}

    detect_recurring_series(server.context, **key)

    response = cardholder.api.get("/recurring", params={"cardId": cardholder.card_id})
    assert response.json()["items"] == []


def test_ignoring_an_unknown_merchant_is_not_found(cardholder):
    assert set_ignored(cardholder, True).status_code == 404


def test_other_users_card_is_not_found(server, cardholder):
    other_cardholder = server.create_cardholder()
    post_charges(other_cardholder)
    other_card = {"cardId": other_cardholder.card_id}

    assert cardholder.api.get("/recurring", params=other_card).status_code == 404
    assert set_ignored(cardholder, True, **other_card).status_code == 404
