import pytest

from tests.support.card_requests import list_alerts, list_items, set_frozen


def test_approved_purchase_raises_no_alert_by_default(cardholder):
    cardholder.traffic.post_purchase(50000)

    assert list_items(cardholder, "/alerts") == []


def test_purchase_raises_one_alert_over_its_whole_lifecycle(server):
    cardholder = server.create_cardholder(alerts_every_purchase=True, alerts_above_amount_cents=100)

    cardholder.traffic.authorize_purchase(2000, transactionId="txn_1")
    cardholder.traffic.authorize_purchase(500, transactionId="txn_1")
    cardholder.traffic.send_transaction_event("cleared", 3000, transactionId="txn_1")

    assert len(list_alerts(cardholder, "purchase")) == 1


@pytest.mark.parametrize(("cleared_cents", "expected_count"), [(5000, 0), (5001, 1)])
def test_amount_alert_follows_the_final_amount(server, cleared_cents, expected_count):
    cardholder = server.create_cardholder(alerts_above_amount_cents=5000)

    cardholder.traffic.authorize_purchase(100, transactionId="txn_1")
    cardholder.traffic.send_transaction_event("cleared", cleared_cents, transactionId="txn_1")

    assert len(list_alerts(cardholder, "purchase")) == expected_count


def test_refund_and_verification_are_not_purchases(server):
    cardholder = server.create_cardholder(alerts_every_purchase=True)

    cardholder.traffic.authorize_purchase(0)
    cardholder.traffic.send_transaction_event("refunded")

    assert list_items(cardholder, "/alerts") == []


def test_suspicious_only_keeps_just_the_risk_flag(server):
    cardholder = server.create_cardholder(alerts_declined=False)
    set_frozen(cardholder)

    cardholder.traffic.authorize_purchase(transactionId="txn_1")
    cardholder.traffic.send_event("risk.flagged", transactionId="txn_1")

    assert [alert["type"] for alert in list_items(cardholder, "/alerts")] == ["suspicious"]
