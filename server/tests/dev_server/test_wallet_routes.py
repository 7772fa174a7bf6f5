import pytest

from tests.support.dev_server import link_card, sign_in


@pytest.fixture
def headers(client, login):
    return sign_in(client, login)


@pytest.fixture
def card(client, login, headers):
    return link_card(client, headers, login["card"])


def update_token(client, headers, card, status):
    body = {"wallet": "apple", "status": status}
    return client.put(f"/dev/cards/{card['id']}/wallet-token", json=body, headers=headers)


@pytest.mark.parametrize(("status", "is_in_wallet"), [("active", True), ("pending", False)])
def test_in_wallet_follows_the_token_status(client, headers, card, status, is_in_wallet):
    update_token(client, headers, card, status).raise_for_status()

    assert client.get("/cards", headers=headers).json()["items"][0]["inWallet"] is is_in_wallet


def test_activation_keeps_the_pending_token(client, login, headers, card):
    update_token(client, headers, card, "pending")
    update_token(client, headers, card, "active")

    events = client.get(f"/dev/cards/{login['card']['processorCardId']}/events").json()["items"]
    assert len(events) == 2
    assert events[0]["tokenId"] == events[1]["tokenId"]


def test_card_of_another_cardholder_is_not_found(client, card):
    other_headers = sign_in(client, client.post("/dev/cardholders").json())

    assert update_token(client, other_headers, card, "active").status_code == 404


def test_bearer_token_is_required(client, card):
    assert update_token(client, {}, card, "active").status_code == 401
