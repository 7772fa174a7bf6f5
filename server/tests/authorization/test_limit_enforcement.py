from datetime import timedelta

import pytest

from tests.support.card_requests import create_limit, get_used_cents, list_alerts
from tests.support.processor import COFFEE_SHOP, GAS_STATION


def list_warnings(cardholder):
    limits = [alert["details"]["limit"] for alert in list_alerts(cardholder, "overLimit")]
    return sorted((limit["usedCents"], limit["threshold"]) for limit in limits)


def test_breach_is_declined_with_the_figures_of_that_moment(cardholder):
    create_limit(cardholder, 10000)
    cardholder.traffic.post_purchase(8500)

    decision = cardholder.traffic.authorize_purchase(2000)

    [alert] = list_alerts(cardholder, "declined")
    [violation] = alert["details"]["violations"]
    figures = (violation["usedCents"], violation["limitCents"], violation["amountCents"])
    assert decision["declineReason"] == "limit"
    assert figures == (8500, 10000, 2000)


def test_purchases_before_the_limit_was_created_count(cardholder):
    cardholder.traffic.authorize_purchase(9000)
    create_limit(cardholder, 10000)

    assert cardholder.traffic.authorize_purchase(2000)["declineReason"] == "limit"


def test_merchant_limit_leaves_other_merchants_alone(cardholder):
    cardholder.traffic.authorize_purchase(1000)
    create_limit(cardholder, 1000, scopeType="merchant", scopeValue=COFFEE_SHOP["id"])

    assert not cardholder.traffic.authorize_purchase(1)["approved"]
    assert cardholder.traffic.authorize_purchase(merchant=COFFEE_SHOP | {"id": "mer_2"})["approved"]


def test_other_categories_declines_and_reversals_use_nothing(cardholder):
    create_limit(cardholder, 10000)
    cardholder.traffic.authorize_purchase(3000, merchant=GAS_STATION)
    cardholder.traffic.authorize_purchase(20000)
    cardholder.traffic.authorize_purchase(5000, transactionId="txn_1")
    cardholder.traffic.send_transaction_event("reversed", 5000, transactionId="txn_1")

    assert get_used_cents(cardholder) == 0


@pytest.mark.parametrize(
    ("refund_cents", "original_id", "expected"),
    [(3000, "txn_1", 3000), (9000, "txn_1", 1000), (3000, None, 6000)],
    ids=["linked", "larger than its purchase", "unlinked"],
)
def test_refund_frees_at_most_its_own_purchase(cardholder, refund_cents, original_id, expected):
    create_limit(cardholder, 10000)
    cardholder.traffic.post_purchase(5000, transactionId="txn_1")
    cardholder.traffic.post_purchase(1000)

    cardholder.traffic.send_transaction_event(
        "refunded", refund_cents, originalTransactionId=original_id
    )

    assert get_used_cents(cardholder) == expected


@pytest.mark.parametrize(
    ("period", "first_at", "second_at", "expected"),
    [
        ("monthly", "2026-03-15T12:00:00Z", "2026-04-01T06:59:00Z", "limit"),
        ("monthly", "2026-03-15T12:00:00Z", "2026-04-01T07:00:00Z", None),
        ("daily", "2026-03-08T20:00:00Z", "2026-03-09T06:59:00Z", "limit"),
        ("daily", "2026-03-08T20:00:00Z", "2026-03-09T07:30:00Z", None),
        ("perTxn", "2026-03-08T20:00:00Z", "2026-03-08T20:00:00Z", None),
    ],
)
def test_period_follows_the_users_calendar(cardholder, period, first_at, second_at, expected):
    create_limit(cardholder, 10000, period)
    cardholder.traffic.authorize_purchase(10000, occurredAt=first_at)

    decision = cardholder.traffic.authorize_purchase(100, occurredAt=second_at)

    assert decision["declineReason"] == expected


@pytest.mark.parametrize("period", ["perTxn", "daily"])
@pytest.mark.parametrize(("increment_cents", "expected"), [(2000, None), (5000, "limit")])
def test_increment_is_judged_on_the_new_total_in_the_first_period(
    server, cardholder, period, increment_cents, expected
):
    create_limit(cardholder, 12000, period)
    cardholder.traffic.authorize_purchase(10000, transactionId="txn_1")
    server.clock.advance_time(timedelta(days=1))

    decision = cardholder.traffic.authorize_purchase(increment_cents, transactionId="txn_1")

    assert decision["declineReason"] == expected


@pytest.mark.parametrize(("amount_cents", "expected"), [(7999, []), (8000, [(8000, "near")])])
def test_warning_starts_at_80_percent(cardholder, amount_cents, expected):
    create_limit(cardholder, 10000)

    cardholder.traffic.authorize_purchase(amount_cents)

    assert list_warnings(cardholder) == expected


def test_warning_is_sent_once_in_each_period(server, cardholder):
    create_limit(cardholder, 10000, "daily")
    cardholder.traffic.post_purchase(8500)
    cardholder.traffic.post_purchase(500)
    server.clock.advance_time(timedelta(days=1))
    cardholder.traffic.post_purchase(8100)

    assert list_warnings(cardholder) == [(8100, "near"), (8500, "near")]


def test_tip_that_crosses_80_percent_warns(cardholder):
    create_limit(cardholder, 10000)
    cardholder.traffic.authorize_purchase(7500, transactionId="txn_1")

    cardholder.traffic.send_transaction_event("cleared", 8500, transactionId="txn_1")

    assert list_warnings(cardholder) == [(8500, "near")]


def test_per_transaction_limit_never_warns(cardholder):
    create_limit(cardholder, 10000, "perTxn")

    cardholder.traffic.post_purchase(9900)

    assert list_warnings(cardholder) == []


def test_clearing_past_the_limit_posts_and_sends_one_more_alert(cardholder):
    create_limit(cardholder, 10000)
    cardholder.traffic.post_purchase(8500)
    cardholder.traffic.authorize_purchase(1400, transactionId="txn_1")

    cardholder.traffic.send_transaction_event("cleared", 1800, transactionId="txn_1")
    cardholder.traffic.send_transaction_event("cleared", 100)

    assert get_used_cents(cardholder) == 10400
    assert list_warnings(cardholder) == [(8500, "near"), (10300, "exceeded")]


def test_purchase_counts_in_its_own_period_after_an_earlier_verification(server, cardholder):
    create_limit(cardholder, 10000, "daily")
    cardholder.traffic.authorize_purchase(0, transactionId="txn_1")
    server.clock.advance_time(timedelta(days=1))

    cardholder.traffic.authorize_purchase(10000, transactionId="txn_1")

    assert get_used_cents(cardholder) == 10000
