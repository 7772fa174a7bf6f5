from datetime import UTC, datetime
from typing import get_args

from alder.rules.types import Category
from dev.server.clock import AdjustableClock
from tests.support.dev_server import link_card, sign_in
from tests.support.processor import CardTraffic


def build_message(login, amount_cents=2000, **fields):
    traffic = CardTraffic(None, AdjustableClock(), login["card"]["processorCardId"])
    return traffic.build_message(amount_cents, **fields)


def list_transactions(client, headers):
    items = client.get("/transactions", headers=headers).json()["items"]
    return [(item["status"], item["amountCents"]) for item in items]


def test_new_cardholder_links_a_card_without_history(client, login):
    headers = sign_in(client, login)
    assert client.get("/cards", headers=headers).json()["items"] == []

    card = link_card(client, headers, login["card"])

    assert card["last4"] == login["card"]["cardNumber"][-4:]
    assert list_transactions(client, headers) == []


def test_further_card_has_the_requested_digits_and_links(client, login):
    path = f"/dev/cardholders/{login['username']}/cards"
    card = client.post(path, json={"last4": "0937"}).json()

    assert link_card(client, sign_in(client, login), card)["last4"] == "0937"


def test_further_card_for_an_unknown_username_is_not_found(client):
    assert client.post("/dev/cardholders/nobody/cards").status_code == 404


def test_unknown_username_has_no_mail(client):
    assert client.get("/dev/mail", params={"username": "nobody"}).json() == {"items": []}


def test_authorization_returns_the_real_decision(client, login):
    headers = sign_in(client, login)
    card = link_card(client, headers, login["card"])
    client.patch(f"/cards/{card['id']}/freeze", json={"frozen": True}, headers=headers)

    response = client.post("/dev/processor/authorizations", json=build_message(login))

    assert response.json() == {"approved": False, "declineReason": "frozen"}


def test_invalid_message_returns_the_real_error_and_enters_no_history(client, login):
    response = client.post("/dev/processor/authorizations", json=build_message(login, -1))

    assert (response.status_code, response.json()["code"]) == (422, "invalid_input")
    events = client.get(f"/dev/cards/{login['card']['processorCardId']}/events")
    assert events.json() == {"items": []}


def test_event_of_an_unknown_type_is_accepted(client):
    assert client.post("/dev/processor/events", json={"type": "card.renamed"}).status_code == 200


def test_messages_before_the_link_become_the_history(client, login):
    authorization = build_message(login)
    clearing = authorization | {"id": "msg_2", "type": "transaction.cleared", "amountCents": 2400}
    client.post("/dev/processor/authorizations", json=authorization)
    client.post("/dev/processor/events", json=clearing)
    client.post("/dev/processor/events", json=clearing)
    headers = sign_in(client, login)

    link_card(client, headers, login["card"])

    assert list_transactions(client, headers) == [("posted", 2400)]


def test_pushes_are_listed_for_their_own_session_only(client, login):
    headers, other_headers = sign_in(client, login), sign_in(client, login)
    link_card(client, headers, login["card"])
    client.put("/me/push-token", json={"token": "fake-1", "service": "fcm"}, headers=headers)

    client.post("/dev/processor/events", json=build_message(login, type="risk.flagged"))

    [push] = client.get("/dev/pushes", headers=headers).json()["items"]
    assert push.keys() == {"id", "title", "body", "alertId", "alertType", "category"}
    assert push["alertType"] == "suspicious"
    assert client.get("/dev/pushes", headers=other_headers).json() == {"items": []}


def test_sessions_follow_the_clock(client, login):
    client.put("/dev/clock", json={"now": "2026-01-01T00:00:00Z"})
    headers = sign_in(client, login)

    client.put("/dev/clock", json={"now": "2026-02-15T00:00:00Z"})

    assert client.get("/cards", headers=headers).status_code == 401


def test_null_returns_the_clock_to_real_time(client):
    client.put("/dev/clock", json={"now": "2020-01-01T00:00:00Z"})
    start = datetime.now(UTC)

    now = client.put("/dev/clock", json={"now": None}).json()["now"]

    assert datetime.fromisoformat(now) >= start


def test_card_link_fails_while_the_processor_is_down(client, login):
    client.put("/dev/processor", json={"isAvailable": False})

    response = client.post("/cards/link", json=login["card"], headers=sign_in(client, login))

    assert response.json()["code"] == "processor_unavailable"


def test_page_offers_a_merchant_of_every_category(client):
    merchants = client.get("/dev/merchants").json()["items"]

    assert {merchant["category"] for merchant in merchants} == set(get_args(Category))
