from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest

from tests.support.card_requests import change_controls, create_limit, list_items, set_frozen
from tests.support.processor import GAS_STATION


def buy_gas(cardholder, amount_cents=4800, **fields):
    fields = {"merchant": GAS_STATION} | fields
    return cardholder.traffic.authorize_purchase(amount_cents, **fields)["declineReason"]


def post_override(cardholder, transaction_id="txn_declined"):
    body = {"cardId": cardholder.card_id, "transactionId": transaction_id}
    return cardholder.api.post("/overrides", json=body)


@pytest.fixture
def override(cardholder):
    """Gas is blocked, and a declined $48 purchase of it is allowed once."""
    change_controls(cardholder, blockedCategories=["gas"])
    buy_gas(cardholder, transactionId="txn_declined")
    return post_override(cardholder).raise_for_status().json()


@pytest.mark.usefixtures("override")
class TestActiveOverride:
    def test_allows_one_purchase(self, cardholder):
        assert [buy_gas(cardholder), buy_gas(cardholder)] == [None, "category"]

    def test_allows_a_retry_under_the_same_transaction_id(self, cardholder):
        assert buy_gas(cardholder, transactionId="txn_declined") is None

    def test_does_not_cover_a_larger_amount(self, cardholder):
        assert buy_gas(cardholder, 4801) == "category"

    def test_does_not_cover_another_merchant(self, cardholder):
        assert buy_gas(cardholder, merchant=GAS_STATION | {"id": "mer_other"}) == "category"

    def test_covers_increments_up_to_its_amount(self, cardholder):
        reasons = [buy_gas(cardholder, cents, transactionId="txn_1") for cents in (100, 4700, 1)]

        assert reasons == [None, None, "category"]

    def test_waives_only_the_rules_that_its_decline_listed(self, cardholder):
        create_limit(cardholder, 1000, scopeValue="gas")

        assert buy_gas(cardholder) == "limit"

    def test_is_not_consumed_by_a_verification(self, cardholder):
        assert [buy_gas(cardholder, 0), buy_gas(cardholder)] == [None, None]

    def test_is_not_consumed_by_a_purchase_that_does_not_need_it(self, cardholder):
        change_controls(cardholder, blockedCategories=[])
        buy_gas(cardholder)
        change_controls(cardholder, blockedCategories=["gas"])

        assert buy_gas(cardholder) is None

    @pytest.mark.parametrize(("seconds", "expected"), [(899, None), (900, "category")])
    def test_lasts_15_minutes(self, server, cardholder, seconds, expected):
        server.clock.advance_time(timedelta(seconds=seconds))

        assert buy_gas(cardholder) == expected

    def test_is_cancelled_by_a_freeze(self, cardholder):
        set_frozen(cardholder)
        set_frozen(cardholder, False)

        assert buy_gas(cardholder) == "category"

    def test_can_be_cancelled(self, cardholder, override):
        cardholder.api.delete(f"/overrides/{override['id']}").raise_for_status()

        assert buy_gas(cardholder) == "category"
        assert list_items(cardholder, "/overrides") == []

    def test_is_returned_by_a_second_tap(self, cardholder, override):
        assert post_override(cardholder).json()["id"] == override["id"]

    def test_second_tap_covers_a_retry_that_asked_for_more(self, server, cardholder):
        server.clock.advance_time(timedelta(seconds=10))
        buy_gas(cardholder, 6000, transactionId="txn_declined")

        post_override(cardholder)

        assert buy_gas(cardholder, 6000) is None

    def test_second_tap_covers_a_retry_that_another_rule_declined(self, server, cardholder):
        server.clock.advance_time(timedelta(seconds=10))
        create_limit(cardholder, 1000, scopeValue="gas")
        buy_gas(cardholder, transactionId="txn_declined")

        post_override(cardholder)

        assert buy_gas(cardholder) is None

    def test_is_used_once_by_parallel_retries(self, cardholder):
        with ThreadPoolExecutor(8) as pool:
            reasons = list(pool.map(lambda _: buy_gas(cardholder), range(8)))

        assert reasons.count(None) == 1

    def test_is_listed_as_used_after_the_purchase(self, cardholder):
        buy_gas(cardholder)

        assert [item["isUsed"] for item in list_items(cardholder, "/overrides")] == [True]

    def test_is_audited(self, cardholder):
        buy_gas(cardholder)

        actions = [event["action"] for event in list_items(cardholder, "/audit-events")]
        assert actions[:2] == ["overrideUsed", "overrideCreated"]


def test_declined_increment_can_be_allowed(cardholder):
    create_limit(cardholder, 12000, "perTxn", scopeValue="gas")
    buy_gas(cardholder, 10000, transactionId="txn_1")
    buy_gas(cardholder, 5000, transactionId="txn_1")

    post_override(cardholder, "txn_1").raise_for_status()

    assert buy_gas(cardholder, 5000, transactionId="txn_1") is None


def test_frozen_card_gets_no_override(cardholder):
    change_controls(cardholder, blockedCategories=["gas"])
    buy_gas(cardholder, transactionId="txn_declined")
    set_frozen(cardholder)

    assert post_override(cardholder).json()["code"] == "card_not_active"


def test_decline_by_the_freeze_alone_gets_no_override(cardholder):
    set_frozen(cardholder)
    buy_gas(cardholder, transactionId="txn_declined")
    set_frozen(cardholder, False)

    assert post_override(cardholder).json()["code"] == "not_overridable"
