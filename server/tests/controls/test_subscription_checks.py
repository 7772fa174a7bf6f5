from datetime import timedelta

import pytest

from tests.support.card_settings import put_controls
from tests.support.server import START_TIME

STREAMING_SERVICE = {"id": "mer_stream", "name": "STREAMLINE", "mcc": "4899", "country": "US"}


@pytest.fixture
def subscriber(server, cardholder):
    """A cardholder whose monthly $15.49 is next due on April 25."""
    for age_days in (80, 50, 20):
        cardholder.traffic.post_purchase(
            1549,
            merchant=STREAMING_SERVICE,
            channel="online",
            occurredAt=(START_TIME - timedelta(days=age_days)).isoformat(),
        )
    server.jobs.run_due_jobs()
    return cardholder


def list_checks(cardholder):
    return cardholder.api.get(f"/cards/{cardholder.card_id}/subscription-checks").json()["items"]


def list_names_over_limit(cardholder, **terms):
    defaults = {"scopeType": "merchant", "scopeValue": "mer_stream", "period": "monthly"}
    path = f"/cards/{cardholder.card_id}/subscriptions-over-limit"
    items = cardholder.api.get(path, params=defaults | terms).json()["items"]
    return [item["merchantName"] for item in items]


def test_allowed_subscription_has_no_violation(subscriber):
    [check] = list_checks(subscriber)

    assert (check["dueDate"], check["amountCents"], check["violations"]) == ("2026-04-25", 1549, [])


def test_control_that_stops_a_subscription_is_named(subscriber):
    put_controls(subscriber, subscriber.card_id, onlineAllowed=False)

    [check] = list_checks(subscriber)

    assert check["violations"] == [{"rule": "online"}]


def test_overdue_charge_is_checked_for_today(server, subscriber):
    server.clock.set_now(START_TIME + timedelta(days=12))

    assert list_checks(subscriber)[0]["dueDate"] == "2026-04-27"


@pytest.mark.parametrize(("amount_cents", "expected_names"), [(1548, ["Streamline"]), (1549, [])])
def test_unsaved_limit_names_the_charge_above_it(subscriber, amount_cents, expected_names):
    assert list_names_over_limit(subscriber, amountCents=amount_cents) == expected_names


def test_unsaved_limit_counts_the_usage_of_the_due_period(subscriber):
    subscriber.traffic.authorize_purchase(500, merchant=STREAMING_SERVICE, channel="online")

    assert list_names_over_limit(subscriber, amountCents=2000) == ["Streamline"]
    assert list_names_over_limit(subscriber, amountCents=2000, period="daily") == []


def test_unsaved_limit_on_another_scope_names_nothing(subscriber):
    terms = {"scopeType": "category", "scopeValue": "gas", "amountCents": 100}

    assert list_names_over_limit(subscriber, **terms) == []
