"""The dev server's application, called without a socket."""

import re
from contextlib import contextmanager

from fastapi.testclient import TestClient

from dev.server.access import allow_preview_origins
from dev.server.app import DevSettings, create_dev_app

LOOPBACK_CLIENT = ("127.0.0.1", 50000)


def create_client(app, address=LOOPBACK_CLIENT):
    return TestClient(allow_preview_origins(app), base_url="http://localhost", client=address)


@contextmanager
def run_dev_server(database_url, **settings):
    with create_client(
        create_dev_app(DevSettings(database_url=database_url, **settings))
    ) as client:
        yield client


def sign_in(client, login):
    """Return the headers of a new session."""
    credentials = {"username": login["username"], "password": login["password"]}
    challenge = client.post("/auth/login", json=credentials).raise_for_status().json()
    mails = client.get("/dev/mail", params={"username": login["username"]}).json()["items"]
    body = {
        "challengeId": challenge["challengeId"],
        "code": re.search(r"\b\d{6}\b", mails[0]["body"])[0],
        "timeZone": "America/Los_Angeles",
    }
    token = client.post("/auth/verify", json=body).raise_for_status().json()["token"]
    return {"Authorization": f"Bearer {token}"}


def link_card(client, headers, card):
    """Link the card and wait for its history."""
    details = {name: card[name] for name in ("cardNumber", "expiryMonth", "expiryYear", "cvv")}
    linked_card = client.post("/cards/link", json=details, headers=headers).raise_for_status()
    client.post("/dev/jobs/wait").raise_for_status()
    return linked_card.json()
