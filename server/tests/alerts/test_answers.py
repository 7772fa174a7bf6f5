import pytest

from tests.support.accounts import list_audit_actions, run_in_parallel
from tests.support.alerts import (
    add_wallet,
    flag_card,
    flag_purchase,
    get_summary,
    list_inbox,
    post_answer,
    put_push_token,
)
from tests.support.card_requests import create_limit, set_frozen


def post_dispute(device, transaction_id):
    return device.api.post("/alerts", json={"transactionId": transaction_id})


def test_not_me_freezes_the_card_and_records_the_answer(cardholder):
    alert = post_answer(cardholder, flag_purchase(cardholder), "notMine").json()

    assert (alert["response"], alert["read"], alert["card"]["status"]) == (
        "notMine",
        True,
        "frozen",
    )
    assert cardholder.traffic.authorize_purchase()["declineReason"] == "frozen"


def test_not_me_is_audited_with_the_freeze(cardholder):
    post_answer(cardholder, flag_purchase(cardholder), "notMine")

    assert sorted(list_audit_actions(cardholder.api)) == ["alertAnswered", "cardFrozen"]


def test_answer_is_not_recorded_when_the_freeze_fails(cardholder, monkeypatch):
    def fail_freeze(*_arguments, **_keywords):
        raise RuntimeError("freeze failed")

    monkeypatch.setattr("alder.api.alerts.freeze_card", fail_freeze)

    with pytest.raises(RuntimeError):
        post_answer(cardholder, flag_purchase(cardholder), "notMine")

    assert list_inbox(cardholder)[0]["response"] == "none"


def test_not_me_freezes_for_a_new_wallet(cardholder):
    add_wallet(cardholder)

    alert = post_answer(cardholder, list_inbox(cardholder)[0]["id"], "notMine").json()

    assert alert["card"]["status"] == "frozen"


def test_not_me_leaves_a_closed_card_closed(cardholder):
    alert_id = flag_purchase(cardholder)
    cardholder.traffic.send_event("card.closed")

    alert = post_answer(cardholder, alert_id, "notMine").json()

    assert (alert["response"], alert["card"]["status"]) == ("notMine", "closed")


def test_repeated_not_me_freezes_an_unfrozen_card_again(cardholder):
    alert_id = flag_purchase(cardholder)
    post_answer(cardholder, alert_id, "notMine")
    set_frozen(cardholder, is_frozen=False)

    assert post_answer(cardholder, alert_id, "notMine").json()["card"]["status"] == "frozen"


def test_parallel_answers_are_audited_once(cardholder):
    alert_id = flag_purchase(cardholder)

    run_in_parallel(lambda: post_answer(cardholder, alert_id, "notMine"), 6)

    assert sorted(list_audit_actions(cardholder.api)) == ["alertAnswered", "cardFrozen"]


def test_this_was_me_leaves_the_card_active(cardholder):
    alert = post_answer(cardholder, flag_purchase(cardholder), "mine").json()

    assert (alert["response"], alert["card"]["status"]) == ("mine", "active")


def test_this_was_me_never_unfreezes(cardholder):
    alert_id = flag_purchase(cardholder)
    post_answer(cardholder, alert_id, "notMine")

    alert = post_answer(cardholder, alert_id, "mine").json()

    assert (alert["response"], alert["card"]["status"]) == ("mine", "frozen")


def test_this_was_me_can_be_changed_to_not_me(cardholder):
    alert_id = flag_purchase(cardholder)
    post_answer(cardholder, alert_id, "mine")

    alert = post_answer(cardholder, alert_id, "notMine").json()

    assert (alert["response"], alert["card"]["status"]) == ("notMine", "frozen")


def test_answer_applies_to_the_other_alerts_of_the_transaction(server):
    cardholder = server.create_cardholder(alerts_every_purchase=True)
    flag_purchase(cardholder)
    _, purchase_alert = list_inbox(cardholder)

    post_answer(cardholder, purchase_alert["id"], "mine")

    assert get_summary(cardholder) == {"unreadCount": 0, "pinnedAlert": None}


def test_answer_leaves_other_alerts_without_a_transaction_open(cardholder):
    open_alert_id = flag_card(cardholder)

    post_answer(cardholder, flag_card(cardholder), "mine")

    assert get_summary(cardholder)["pinnedAlert"]["id"] == open_alert_id


@pytest.mark.parametrize("answer", ["none", "yes", None])
def test_invalid_answer_is_refused(cardholder, answer):
    assert post_answer(cardholder, flag_purchase(cardholder), answer).status_code == 422


def test_dispute_creates_a_read_purchase_alert_without_a_push(server, cardholder):
    put_push_token(cardholder)
    transaction_id = cardholder.traffic.post_purchase()

    alert = post_dispute(cardholder, transaction_id).json()
    server.jobs.run_due_jobs()

    assert list_inbox(cardholder) == [alert]
    assert (alert["type"], alert["read"], alert["response"]) == ("purchase", True, "none")
    assert server.push_outbox.list_pushes("token-1") == []


def test_parallel_disputes_create_one_alert(cardholder):
    transaction_id = cardholder.traffic.post_purchase()

    run_in_parallel(lambda: post_dispute(cardholder, transaction_id), 6)

    assert len(list_inbox(cardholder)) == 1


def test_disputed_purchase_gets_no_second_purchase_alert(server):
    cardholder = server.create_cardholder(alerts_above_amount_cents=2000)
    cardholder.traffic.authorize_purchase(2000, transactionId="txn_1")
    post_dispute(cardholder, "txn_1")

    cardholder.traffic.send_transaction_event("cleared", 2400, transactionId="txn_1")

    assert len(list_inbox(cardholder)) == 1


def test_dispute_opens_the_suspicious_alert_before_a_newer_one(server):
    cardholder = server.create_cardholder(alerts_every_purchase=True)
    suspicious_alert_id = flag_card(cardholder, transactionId="txn_1")
    cardholder.traffic.authorize_purchase(transactionId="txn_1")

    assert post_dispute(cardholder, "txn_1").json()["id"] == suspicious_alert_id


def test_dispute_does_not_open_a_limit_warning(cardholder):
    create_limit(cardholder, 10000)
    transaction_id = cardholder.traffic.post_purchase(8500)

    assert post_dispute(cardholder, transaction_id).json()["type"] == "purchase"


def test_dispute_of_another_users_transaction_is_not_found(server, cardholder):
    transaction_id = cardholder.traffic.post_purchase()

    assert post_dispute(server.create_cardholder(), transaction_id).status_code == 404
