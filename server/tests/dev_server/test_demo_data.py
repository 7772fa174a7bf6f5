import asyncio
from dataclasses import asdict
from datetime import datetime

import pytest

from dev.server import storage
from dev.server.app import DevSettings, create_dev_app
from dev.server.demo.seeding import ESTABLISHED_LOGIN, NEW_LOGIN, seed_demo_data
from tests.support.databases import create_database
from tests.support.dev_server import create_client, link_card, sign_in

SEED_TIMES = {
    "midnight on the 1st": "2026-11-01T00:00:30-07:00",
    "evening of the 31st": "2027-03-31T21:00:00-07:00",
}


@pytest.fixture(scope="module", params=SEED_TIMES)
def client(request, tmp_path_factory):
    directory = tmp_path_factory.mktemp("demo")
    now = datetime.fromisoformat(SEED_TIMES[request.param])
    with pytest.MonkeyPatch.context() as monkeypatch, create_database(directory) as url:
        monkeypatch.setattr(storage, "DEFAULT_DATA_DIRECTORY", directory)
        app = create_dev_app(DevSettings(database_url=url))
        app.state.simulator.clock.set_now(now)
        asyncio.run(seed_demo_data(app))
        app.state.simulator.clock.set_now(now)
        with create_client(app) as client:
            client.headers.update(sign_in(client, asdict(ESTABLISHED_LOGIN)))
            yield client


def list_items(client, path, **parameters):
    return client.get(path, params=parameters).raise_for_status().json()["items"]


@pytest.fixture
def card_id(client):
    return list_items(client, "/cards")[0]["id"]


def test_one_card_is_active_and_one_is_frozen(client):
    cards = [(card["nickname"], card["status"]) for card in list_items(client, "/cards")]

    assert cards == [("Everyday", "active"), ("Household", "frozen")]


def test_every_month_of_the_trend_has_spend(client):
    assert all(item["amountCents"] > 0 for item in list_items(client, "/insights", groupBy="month"))


def test_no_transaction_lies_in_the_future(client):
    newest = list_items(client, "/transactions")[0]
    now = client.get("/dev/clock").json()["now"]

    assert datetime.fromisoformat(newest["occurredAt"]) <= datetime.fromisoformat(now)


@pytest.mark.parametrize("status", ["pending", "posted", "declined", "reversed"])
def test_history_has_every_status(client, status):
    assert list_items(client, "/transactions", status=status)


def test_limits_are_in_different_states(client, card_id):
    states = {
        limit["scopeValue"]: (limit["isNearLimit"], limit["usedCents"] >= limit["amountCents"])
        for limit in list_items(client, "/limits", cardId=card_id)
    }

    assert states["grocery"] == (False, False)
    assert states["restaurants"] == (True, False)
    assert states["demo_basalt"] == (True, True)


def test_subscriptions_are_detected(client, card_id):
    items = list_items(client, "/recurring", cardId=card_id)
    monthly_ids = {item["merchantId"] for item in items if item["frequency"] == "monthly"}

    assert monthly_ids >= {"demo_streamline", "demo_peak", "demo_cloudbox", "demo_dispatch"}


def test_suspicious_alert_is_unanswered(client):
    [alert] = [alert for alert in list_items(client, "/alerts") if alert["type"] == "suspicious"]

    assert alert["response"] == "none"


def test_logo_is_served(client):
    transaction = list_items(client, "/transactions", search="fernhill")[0]

    assert client.get(transaction["merchant"]["logoUrl"]).headers["content-type"] == "image/png"


def test_unlinked_card_brings_its_history(client):
    logins = list_items(client, "/dev/cardholders")
    [login] = [login for login in logins if login["username"] == NEW_LOGIN.username]
    headers = sign_in(client, login)

    link_card(client, headers, login["cards"][0])

    assert len(client.get("/transactions", headers=headers).json()["items"]) == 50
