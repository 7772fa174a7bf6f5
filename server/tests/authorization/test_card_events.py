from tests.support.card_requests import change_controls, list_alerts, list_items
from tests.support.processor import COFFEE_SHOP, post_signed


def send_wallet_event(cardholder, status, occurred_at):
    cardholder.traffic.send_event(
        "wallet.updated", tokenId="token_1", wallet="apple", status=status, occurredAt=occurred_at
    )


def test_unknown_event_type_is_accepted(server):
    response = post_signed(server.client, "/processor/events", {"type": "card.reissued"})

    assert response.status_code == 200


def test_known_event_with_a_missing_field_is_refused(server):
    response = post_signed(server.client, "/processor/events", {"type": "card.closed"})

    assert response.status_code == 422
    assert "processorCardId" in response.json()["message"]


def test_repeated_risk_flag_raises_one_alert(cardholder):
    for _ in range(2):
        cardholder.traffic.send_event("risk.flagged", id="msg_1")

    assert len(list_alerts(cardholder, "suspicious")) == 1


def test_risk_flag_may_precede_its_transaction(cardholder):
    cardholder.traffic.send_event("risk.flagged", transactionId="txn_1")
    cardholder.traffic.authorize_purchase(41290, transactionId="txn_1")

    [alert] = list_alerts(cardholder, "suspicious")
    assert alert["transaction"]["amountCents"] == 41290


def test_closed_card_declines_and_keeps_its_history(cardholder):
    cardholder.traffic.post_purchase()

    cardholder.traffic.send_event("card.closed")

    assert cardholder.traffic.authorize_purchase()["declineReason"] == "closed"
    assert len(list_items(cardholder, "/transactions")) == 2


def test_new_wallet_raises_one_alert_and_marks_the_card(cardholder):
    send_wallet_event(cardholder, "active", "2026-04-15T18:00:00Z")
    send_wallet_event(cardholder, "active", "2026-04-15T18:01:00Z")

    assert len(list_alerts(cardholder, "walletAdded")) == 1
    assert list_items(cardholder, "/cards")[0]["inWallet"] is True


def test_removal_from_the_wallet_unmarks_the_card(cardholder):
    send_wallet_event(cardholder, "active", "2026-04-15T18:00:00Z")

    send_wallet_event(cardholder, "removed", "2026-04-15T18:01:00Z")

    assert list_items(cardholder, "/cards")[0]["inWallet"] is False


def test_issuers_travel_notice_is_enforced(cardholder):
    change_controls(cardholder, internationalAllowed=False)

    cardholder.traffic.send_event(
        "travelNotice.filed",
        noticeId="notice_1",
        destinations=["fra"],
        startDate="2026-04-10",
        endDate="2026-04-20",
    )

    decision = cardholder.traffic.authorize_purchase(merchant=COFFEE_SHOP | {"country": "FR"})
    assert decision["approved"]


def test_risk_flag_with_a_blank_transaction_id_raises_an_alert(cardholder):
    cardholder.traffic.send_event("risk.flagged", transactionId="")

    assert len(list_alerts(cardholder, "suspicious")) == 1


def file_notice(cardholder, occurred_at, **fields):
    defaults = {
        "noticeId": "notice_1",
        "destinations": ["FR"],
        "startDate": "2026-04-10",
        "endDate": "2026-04-12",
    }
    cardholder.traffic.send_event("travelNotice.filed", occurredAt=occurred_at, **defaults | fields)


def test_delayed_filing_does_not_replace_a_newer_one(cardholder):
    file_notice(cardholder, "2026-04-11T18:00:00Z", endDate="2026-04-30")

    file_notice(cardholder, "2026-04-09T18:00:00Z")

    [notice] = list_items(cardholder, "/travel-notices")
    assert notice["endDate"] == "2026-04-30"


def test_delayed_cancellation_is_final(cardholder):
    file_notice(cardholder, "2026-04-11T18:00:00Z", endDate="2026-04-30")

    file_notice(cardholder, "2026-04-09T18:00:00Z", isCancelled=True)

    [notice] = list_items(cardholder, "/travel-notices")
    assert notice["status"] == "cancelled"
