from datetime import timedelta

import pytest
from sqlalchemy import event

from alder.alerts.service import MAX_UNREAD_COUNT
from alder.api.alerts import PAGE_SIZE
from tests.support.alerts import (
    add_wallet,
    flag_card,
    flag_purchase,
    get_summary,
    list_inbox,
    post_answer,
)
from tests.support.card_requests import set_frozen
from tests.support.server import START_TIME


def raise_flags(cardholder, count):
    for index in range(count):
        cardholder.traffic.send_event("risk.flagged", transactionId=f"txn_{index}")


def test_new_user_has_no_alerts(cardholder):
    assert cardholder.api.get("/alerts").json() == {"items": [], "nextCursor": None}
    assert get_summary(cardholder) == {"unreadCount": 0, "pinnedAlert": None}


def test_alert_carries_its_card_and_transaction(cardholder):
    flag_purchase(cardholder, 41290)

    [alert] = list_inbox(cardholder)

    assert (alert["type"], alert["read"], alert["response"]) == ("suspicious", False, "none")
    assert alert["cardId"] == alert["card"]["id"] == cardholder.card_id
    assert alert["transactionId"] == alert["transaction"]["id"]
    assert alert["transaction"]["merchant"]["name"] == "Basalt Coffee"


def test_details_stay_while_the_transaction_changes(cardholder):
    cardholder.traffic.authorize_purchase(2000, transactionId="txn_1")
    flag_card(cardholder, transactionId="txn_1")

    cardholder.traffic.send_transaction_event("cleared", 2400, transactionId="txn_1")

    [alert] = list_inbox(cardholder)
    assert (alert["details"]["amountCents"], alert["transaction"]["amountCents"]) == (2000, 2400)


def test_flag_gains_its_transaction_when_that_arrives(cardholder):
    path = f"/alerts/{flag_card(cardholder, transactionId='txn_1')}"
    assert cardholder.api.get(path).json()["transaction"] is None

    cardholder.traffic.authorize_purchase(2000, transactionId="txn_1")

    assert cardholder.api.get(path).json()["transaction"]["amountCents"] == 2000


def test_alerts_are_listed_newest_first(server, cardholder):
    server.clock.set_now(START_TIME + timedelta(minutes=1))
    flag_card(cardholder, transactionId="txn_newer")
    server.clock.set_now(START_TIME)
    flag_card(cardholder, transactionId="txn_older")

    assert [alert["transactionId"] for alert in list_inbox(cardholder)] == [
        "txn_newer",
        "txn_older",
    ]


def test_pages_cover_alerts_of_one_instant_in_reverse_order_of_creation(cardholder):
    raise_flags(cardholder, PAGE_SIZE + 2)

    first_page = cardholder.api.get("/alerts").json()
    second_page = cardholder.api.get("/alerts", params={"cursor": first_page["nextCursor"]}).json()

    transaction_ids = [item["transactionId"] for item in first_page["items"] + second_page["items"]]
    assert transaction_ids == [f"txn_{index}" for index in reversed(range(PAGE_SIZE + 2))]
    assert second_page["nextCursor"] is None


def test_invalid_cursor_is_refused(cardholder):
    response = cardholder.api.get("/alerts", params={"cursor": "abc"})

    assert (response.status_code, response.json()["fields"]) == (422, {"cursor": "invalid"})


def test_marking_one_alert_read_leaves_the_others(cardholder):
    alert_id = flag_card(cardholder)
    flag_card(cardholder)

    cardholder.api.post(f"/alerts/{alert_id}/read").raise_for_status()

    assert [alert["read"] for alert in list_inbox(cardholder)] == [False, True]
    assert get_summary(cardholder)["unreadCount"] == 1


def test_marking_all_read_affects_only_the_caller(server, cardholder):
    other_cardholder = server.create_cardholder()
    raise_flags(cardholder, 2)
    raise_flags(other_cardholder, 1)

    cardholder.api.post("/alerts/read").raise_for_status()

    assert get_summary(cardholder)["unreadCount"] == 0
    assert get_summary(other_cardholder)["unreadCount"] == 1


def test_unread_count_is_capped(cardholder):
    raise_flags(cardholder, MAX_UNREAD_COUNT + 1)

    assert get_summary(cardholder)["unreadCount"] == MAX_UNREAD_COUNT


def test_read_alert_stays_pinned_until_it_is_answered(cardholder):
    alert_id = flag_purchase(cardholder)
    cardholder.api.post("/alerts/read")
    assert get_summary(cardholder)["pinnedAlert"]["id"] == alert_id

    post_answer(cardholder, alert_id, "mine")

    assert get_summary(cardholder)["pinnedAlert"] is None


def test_newest_unanswered_security_alert_is_pinned(cardholder):
    flag_purchase(cardholder)
    add_wallet(cardholder)
    set_frozen(cardholder)
    cardholder.traffic.authorize_purchase()

    assert get_summary(cardholder)["pinnedAlert"]["type"] == "walletAdded"


def test_summary_reads_only_the_partial_indexes(server, cardholder):
    engine = server.database.engine
    if not server.database.is_sqlite:
        pytest.skip("PostgreSQL scans a small table whatever its indexes.")
    plans = []

    @event.listens_for(engine, "before_cursor_execute")
    def record_plan(_connection, cursor, statement, parameters, *_):
        if "FROM alerts" in statement:
            plans.append(
                str(cursor.execute(f"EXPLAIN QUERY PLAN {statement}", parameters).fetchall())
            )

    get_summary(cardholder)

    pinned_plan, unread_plan = plans
    assert "ix_alerts_unanswered" in pinned_plan
    assert "ix_alerts_unread" in unread_plan


@pytest.mark.parametrize(
    ("method", "suffix"), [("GET", ""), ("POST", "/read"), ("POST", "/response")]
)
def test_alert_of_another_user_is_not_found(server, cardholder, method, suffix):
    path = f"/alerts/{flag_purchase(cardholder)}{suffix}"

    response = server.create_cardholder().api.request(method, path, json={"response": "notMine"})

    assert response.status_code == 404
    assert list_inbox(cardholder)[0]["card"]["status"] == "active"
