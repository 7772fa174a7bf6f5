from datetime import timedelta
from unittest.mock import Mock

import pytest

from alder.cards.models import Card
from tests.support.accounts import get_error, list_stored_values

APPLE_REQUEST = {
    "nonce": "bm9uY2U=",
    "nonceSignature": "c2ln",
    "certificates": ["bGVhZg==", "Y2E="],
}
GOOGLE_REQUEST = {"deviceId": "device-1", "walletAccountId": "account-1"}


@pytest.fixture
def card(server, account):
    return server.create_card(account.user)[0]


@pytest.fixture
def unverified_device(server, device):
    server.clock.advance_time(timedelta(minutes=10, seconds=1))
    return device


def request_apple_payload(device, card, **fields):
    return device.api.post(f"/cards/{card.id}/wallet/apple", json=APPLE_REQUEST | fields)


def start_step_up(device):
    return device.api.post("/auth/step-up").raise_for_status().json()["challengeId"]


def post_step_up_code(device, challenge_id, code):
    return device.api.post("/auth/step-up/verify", json={"challengeId": challenge_id, "code": code})


def is_verification_required(device, card):
    return device.api.get(f"/cards/{card.id}/wallet").json()["isVerificationRequired"]


def test_wallet_details_describe_the_card(device, card):
    assert device.api.get(f"/cards/{card.id}/wallet").json() == {
        "isVerificationRequired": False,
        "cardholderName": "Test Cardholder",
        "last4": card.last4,
        "network": "visa",
        "tokens": [],
    }


def test_apple_request_is_relayed_to_the_processor(server, device, card):
    payload = {"activationData": "YQ==", "encryptedPassData": "Yg==", "ephemeralPublicKey": "Yw=="}
    server.processor.create_provisioning_payload = Mock(return_value=payload)

    assert request_apple_payload(device, card).json() == payload
    server.processor.create_provisioning_payload.assert_called_once_with(
        card.processor_card_id, wallet="apple", request=APPLE_REQUEST
    )


def test_google_payload_has_the_opaque_card_and_address(device, card):
    payload = device.api.post(f"/cards/{card.id}/wallet/google", json=GOOGLE_REQUEST).json()

    assert payload["opaquePaymentCard"]
    assert payload["userAddress"]["postalCode"] == "97205"


def test_payload_is_not_stored_logged_or_cached(server, device, card, capfd):
    response = request_apple_payload(device, card)

    text = " ".join([*list_stored_values(server), *capfd.readouterr()])
    assert not any(value in text for value in [*response.json().values(), APPLE_REQUEST["nonce"]])
    assert response.headers["Cache-Control"] == "no-store"


def test_request_is_audited(device, card):
    request_apple_payload(device, card)

    [event] = device.api.get("/audit-events").json()["items"]
    assert (event["action"], event["details"]["wallet"]) == ("walletRequested", "apple")


def test_text_that_is_not_base64_is_refused(device, card):
    assert list(request_apple_payload(device, card, nonce="no nonce").json()["fields"]) == ["nonce"]


def test_malformed_payload_is_a_processor_failure(server, device, card):
    server.processor.create_provisioning_payload = Mock(return_value={"activationData": "secret"})

    response = request_apple_payload(device, card)

    assert get_error(response) == (503, "processor_unavailable")
    assert "secret" not in response.text


def test_frozen_card_gets_no_payload(device, card):
    device.api.patch(f"/cards/{card.id}/freeze", json={"frozen": True})

    assert get_error(request_apple_payload(device, card)) == (409, "card_not_active")


def test_freeze_during_the_processor_call_withholds_the_payload(server, device, card):
    create_payload = server.processor.create_provisioning_payload

    def freeze_and_create_payload(*arguments, **options):
        with server.database.write() as session:
            session.get_one(Card, card.id).status = "frozen"
        return create_payload(*arguments, **options)

    server.processor.create_provisioning_payload = freeze_and_create_payload

    assert get_error(request_apple_payload(device, card)) == (409, "card_not_active")


def test_requests_are_throttled(device, card):
    statuses = [request_apple_payload(device, card).status_code for _ in range(11)]

    assert statuses == [200] * 10 + [429]


def test_code_older_than_ten_minutes_requires_verification(unverified_device, card):
    response = request_apple_payload(unverified_device, card)

    assert get_error(response) == (409, "verification_required")
    assert is_verification_required(unverified_device, card)


def test_step_up_allows_a_payload(account, unverified_device, card):
    challenge_id = start_step_up(unverified_device)

    post_step_up_code(unverified_device, challenge_id, account.get_code()).raise_for_status()

    assert request_apple_payload(unverified_device, card).status_code == 200


def test_step_up_code_works_only_in_its_own_session(server, account, unverified_device, card):
    challenge_id = start_step_up(server.create_device(account.user.id))

    response = post_step_up_code(unverified_device, challenge_id, account.get_code())

    assert get_error(response) == (422, "challenge_expired")
    assert is_verification_required(unverified_device, card)


def test_step_up_code_does_not_sign_in(account, device):
    assert get_error(account.post_code(start_step_up(device))) == (401, "challenge_expired")


def test_five_wrong_codes_throttle_the_step_up_but_not_sign_in(account, device):
    challenge_id = start_step_up(device)
    for _ in range(5):
        response = post_step_up_code(device, challenge_id, account.get_wrong_code())
        assert get_error(response) == (422, "invalid_code")

    response = post_step_up_code(device, challenge_id, account.get_code())

    assert get_error(response) == (429, "throttled")
    assert account.post_login().status_code == 200


def test_step_up_cannot_flood_a_mailbox(device):
    assert [device.api.post("/auth/step-up").status_code for _ in range(6)] == [200] * 5 + [429]
