import pytest

from tests.support.card_requests import (
    block_merchant,
    create_limit,
    list_alerts,
    list_items,
    list_statuses_and_amounts,
    set_frozen,
)
from tests.support.processor import COFFEE_SHOP, post_signed


def send_messages(cardholder, steps):
    """Send `(action, dollars)` pairs, a minute apart, as messages `msg_0`... of one transaction."""
    for index, (action, dollars) in enumerate(steps):
        fields = {
            "id": f"msg_{index}",
            "transactionId": "txn_1",
            "occurredAt": f"2026-04-15T18:{index:02d}:00Z",
        }
        if action == "authorize":
            cardholder.traffic.authorize_purchase(dollars * 100, **fields)
        else:
            cardholder.traffic.send_transaction_event(action, dollars * 100, **fields)


@pytest.mark.parametrize(
    ("steps", "expected"),
    [
        ([("authorize", 20), ("cleared", 24)], ("posted", 2400)),
        ([("authorize", 1), ("advised", 48)], ("pending", 4800)),
        ([("authorize", 100), ("authorize", 50)], ("pending", 15000)),
        ([("authorize", 100), ("cleared", 60), ("cleared", 40)], ("posted", 10000)),
        ([("authorize", 50), ("reversed", 20)], ("pending", 3000)),
        ([("authorize", 50), ("reversed", 50)], ("reversed", 5000)),
        ([("authorize", 50), ("expired", 50)], ("reversed", 5000)),
        ([("reversed", 20), ("authorize", 50)], ("pending", 3000)),
        ([("authorize", 50), ("expired", 50), ("cleared", 50)], ("posted", 5000)),
        ([("cleared", 50)], ("posted", 5000)),
        ([("declined", 50)], ("declined", 5000)),
        ([("declined", 50), ("cleared", 50)], ("posted", 5000)),
        ([("authorize", 100), ("declined", 50)], ("pending", 10000)),
    ],
    ids=str,
)
def test_messages_add_up_to_one_row(cardholder, steps, expected):
    send_messages(cardholder, steps)

    assert list_statuses_and_amounts(cardholder) == [expected]


def test_cleared_purchase_is_dated_at_its_authorization(cardholder):
    send_messages(cardholder, [("authorize", 20), ("cleared", 24)])

    [transaction] = list_items(cardholder, "/transactions")
    assert transaction["occurredAt"] == "2026-04-15T18:00:00Z"


def test_increment_declined_by_a_limit_leaves_the_first_amount_pending(cardholder):
    create_limit(cardholder, 12000)

    send_messages(cardholder, [("authorize", 100), ("authorize", 50)])

    assert list_statuses_and_amounts(cardholder) == [("pending", 10000)]


def test_processor_decline_voids_only_the_authorization_that_it_names(cardholder):
    send_messages(cardholder, [("authorize", 100), ("authorize", 50)])

    cardholder.traffic.send_transaction_event(
        "declined", 5000, transactionId="txn_1", authorizationId="msg_1"
    )

    assert list_statuses_and_amounts(cardholder) == [("pending", 10000)]


def test_processor_decline_of_the_only_authorization_has_reason_other(cardholder):
    send_messages(cardholder, [("authorize", 100)])

    cardholder.traffic.send_transaction_event(
        "declined", 10000, transactionId="txn_1", authorizationId="msg_0"
    )

    [transaction] = list_items(cardholder, "/transactions")
    [alert] = list_alerts(cardholder, "declined")
    assert (transaction["status"], transaction["declineReason"]) == ("declined", "other")
    assert alert["details"]["declineReason"] == "other"


def test_repeated_clearing_counts_once(cardholder):
    for _ in range(2):
        send_messages(cardholder, [("cleared", 50)])

    assert list_statuses_and_amounts(cardholder) == [("posted", 5000)]


def test_refund_is_a_row_of_its_own_and_nets_the_spend(cardholder):
    purchase_id = cardholder.traffic.post_purchase(10000)

    cardholder.traffic.send_transaction_event("refunded", 3000, originalTransactionId=purchase_id)

    insights = cardholder.api.get("/insights", params={"groupBy": "category"}).json()
    assert list_statuses_and_amounts(cardholder) == [("posted", 3000), ("posted", 10000)]
    assert insights["totalCents"] == 7000


def test_refund_under_its_purchases_id_is_refused_and_changes_nothing(server, cardholder):
    purchase_id = cardholder.traffic.post_purchase(10000)
    refund = cardholder.traffic.build_message(
        3000, type="transaction.refunded", transactionId=purchase_id
    )

    response = post_signed(server.client, "/processor/events", refund)

    assert (response.status_code, response.json()["code"]) == (409, "transaction_id_conflict")
    assert list_statuses_and_amounts(cardholder) == [("posted", 10000)]


def test_forced_post_on_a_frozen_card_raises_an_alert(cardholder):
    set_frozen(cardholder)

    send_messages(cardholder, [("cleared", 50)])

    [alert] = list_alerts(cardholder, "postedWhileBlocked")
    assert alert["details"]["violations"] == [{"rule": "frozen"}]


def test_forced_post_by_a_blocked_merchant_raises_an_alert(cardholder):
    cardholder.traffic.authorize_purchase()
    block_merchant(cardholder, COFFEE_SHOP["id"])

    send_messages(cardholder, [("authorize", 50), ("cleared", 50)])

    [alert] = list_alerts(cardholder, "postedWhileBlocked")
    assert alert["details"]["violations"] == [{"rule": "merchant", "merchantId": "mer_coffee"}]


def test_clearing_of_a_purchase_approved_before_the_freeze_raises_no_alert(cardholder):
    cardholder.traffic.authorize_purchase(transactionId="txn_1")
    set_frozen(cardholder)

    cardholder.traffic.send_transaction_event("cleared", transactionId="txn_1")

    assert list_items(cardholder, "/alerts") == []


def test_foreign_amount_follows_the_clearing(cardholder):
    fields = {"transactionId": "txn_1", "originalCurrency": "eur"}
    cardholder.traffic.authorize_purchase(2200, originalAmountMinorUnits=2000, **fields)

    cardholder.traffic.send_transaction_event(
        "cleared", 2640, originalAmountMinorUnits=2400, **fields
    )

    detail = cardholder.api.get("/transactions/txn_1").json()
    assert (detail["originalAmountMinorUnits"], detail["originalCurrency"]) == (2400, "EUR")


@pytest.mark.parametrize(
    "steps",
    [[("advised", 50)], [("authorize", 50), ("advised", 50), ("cleared", 50)]],
    ids=str,
)
def test_advice_on_a_frozen_card_raises_one_alert(cardholder, steps):
    set_frozen(cardholder)

    send_messages(cardholder, steps)

    assert len(list_alerts(cardholder, "postedWhileBlocked")) == 1


def test_advice_of_a_purchase_approved_before_the_freeze_raises_no_alert(cardholder):
    cardholder.traffic.authorize_purchase(100, transactionId="txn_1")
    set_frozen(cardholder)

    cardholder.traffic.send_transaction_event("advised", 4800, transactionId="txn_1")

    assert list_items(cardholder, "/alerts") == []


def test_processors_echo_of_a_declined_increment_raises_no_second_alert(cardholder):
    create_limit(cardholder, 12000)
    send_messages(cardholder, [("authorize", 70), ("authorize", 60)])

    cardholder.traffic.send_transaction_event(
        "declined", 6000, transactionId="txn_1", authorizationId="msg_1"
    )

    [alert] = list_alerts(cardholder, "declined")
    assert alert["details"]["declineReason"] == "limit"


def test_refund_with_a_blank_original_id_is_recorded(cardholder):
    cardholder.traffic.send_transaction_event("refunded", 3000, originalTransactionId="")

    assert list_statuses_and_amounts(cardholder) == [("posted", 3000)]
