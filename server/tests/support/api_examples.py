"""A user who owns one resource of every kind, and so has a valid request for every operation."""

import io
import itertools
from functools import cached_property
from typing import get_args

from PIL import Image

from alder.rules.types import Category
from alder.users.passwords import hash_password
from tests.support.accounts import NEW_PASSWORD, PASSWORD, TIME_ZONE, Account, get_card_details
from tests.support.alerts import flag_purchase
from tests.support.card_requests import create_limit, create_travel_notice
from tests.support.openapi import create_request, send_request
from tests.support.processor import COFFEE_SHOP, generate_message_id

CONSTANT_EXAMPLES = COFFEE_SHOP | {
    "password": PASSWORD,
    "currentPassword": PASSWORD,
    "newPassword": NEW_PASSWORD,
    "timeZone": TIME_ZONE,
    "occurredAt": "2026-04-15T19:00:00Z",
    "startDate": "2026-04-15",
    "endDate": "2026-04-20",
    "date": "2026-04-16",
    "destination": "FR",
    "destinations": ["FR"],
    "radiusKm": 50,
    "originalCurrency": "EUR",
    "pageSize": 10,
    "search": "basalt",
}


def _create_png():
    content = io.BytesIO()
    Image.new("RGB", (8, 8)).save(content, "PNG")
    return content.getvalue()


class ExampleUser:
    """Each resource is created when a request first names it."""

    def __init__(self, server):
        self._server = server
        self.cardholder = server.create_cardholder(password_hash=hash_password(PASSWORD, rounds=4))
        self.merchant_id = generate_message_id("mer")
        self.transaction_id = generate_message_id("txn")
        self._categories = itertools.cycle(get_args(Category))
        self._limit = create_limit(self.cardholder, 5000, "daily")
        merchant = COFFEE_SHOP | {"id": self.merchant_id}
        self.cardholder.traffic.post_purchase(merchant=merchant)
        self.cardholder.traffic.authorize_purchase(
            9000, transactionId=self.transaction_id, merchant=merchant
        )

    def create_request(self, operation):
        values = self._create_single_use_values(operation)
        request = create_request(
            operation, lambda name: values.get(name) or self._find_example(name)
        )
        request.values["query"].pop("cursor", None)
        if operation.path.endswith("/logo"):
            request.content, request.content_type = _create_png(), "image/png"
        if operation.path.endswith("/check"):
            request.values["body"]["category"] = None  # It excludes `merchantId`.
        return request

    def send_request(self, request):
        return send_request(self._server.client, request, token=self.cardholder.token)

    def _find_example(self, name):
        cardholder = self.cardholder
        factories = {
            "id": lambda: generate_message_id("msg"),
            "cardId": lambda: cardholder.card_id,
            "processorCardId": lambda: cardholder.processor_card_id,
            "merchantId": lambda: self.merchant_id,
            "transactionId": lambda: self.transaction_id,
            "limitId": lambda: self._limit["id"],
            "scopeValue": lambda: next(self._categories),
            "noticeId": lambda: self._notice_id,
            "alertId": lambda: self._alert_id,
            "overrideId": lambda: self._override_id,
            "sessionId": lambda: self._server.create_device(cardholder.user_id).session_id,
            "version": lambda: self._get_json(f"/cards/{cardholder.card_id}/controls")["version"],
        }
        return factories[name]() if name in factories else CONSTANT_EXAMPLES.get(name)

    def _create_single_use_values(self, operation):
        """Return the single-use values that the operation needs: an id, a card or a challenge."""
        server, path = self._server, operation.path
        if operation.takes_signature:
            return {"transactionId": generate_message_id("txn")}
        if path == "/cards/link":
            subject = server.processor.cards[self.cardholder.processor_card_id].auth_subject
            return get_card_details(server.processor.issue_card(subject))
        if path == "/auth/step-up/verify":
            return self._post_json("/auth/step-up", {}) | {"code": "123456"}
        if not path.startswith("/auth/") or operation.takes_token:
            return {}

        account = Account(server)
        values = {"username": account.user.username} | account.card_details
        if path in ("/auth/verify", "/auth/resend"):
            values |= {"challengeId": account.start_sign_in(), "code": account.get_code()}
        elif path.startswith("/auth/password-reset/"):
            values |= self._post_json("/auth/password-reset", values) | {"code": account.get_code()}
            if path.endswith("/complete"):
                server.client.post("/auth/password-reset/verify", json=values).raise_for_status()
        return values

    @cached_property
    def _notice_id(self):
        return create_travel_notice(self.cardholder, ["PT"], "2026-04-15", "2026-04-20")["id"]

    @cached_property
    def _alert_id(self):
        return flag_purchase(self.cardholder, 1000)

    @cached_property
    def _override_id(self):
        body = {"cardId": self.cardholder.card_id, "transactionId": self.transaction_id}
        return self._post_json("/overrides", body)["id"]

    def _get_json(self, path):
        return self.cardholder.api.get(path).raise_for_status().json()

    def _post_json(self, path, body):
        return self.cardholder.api.post(path, json=body).raise_for_status().json()
