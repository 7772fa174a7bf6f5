import json
import time

import pytest

from alder.adapters.webhook_signatures import create_signature_headers
from alder.core.settings import decode_webhook_keys
from tests.support.processor import WEBHOOK_SECRET

PREVIOUS_SECRET = "whsec_C2FVsBQIhrscChlQIMV+b5sSYspob7oD"


def post_authorization(server, cardholder, *, secret=WEBHOOK_SECRET, age_seconds=0, suffix=b""):
    body = json.dumps(cardholder.traffic.build_message()).encode()
    [key] = decode_webhook_keys(secret)
    timestamp = int(time.time()) - age_seconds
    headers = create_signature_headers(key, webhook_id="hook_1", body=body, timestamp=timestamp)
    headers["content-type"] = "application/json"
    return server.client.post("/processor/authorizations", content=body + suffix, headers=headers)


def test_signature_matches_the_published_test_vector():
    [key] = decode_webhook_keys("whsec_MfKQ9r8GKYqrTwjUPD8ILPZIo2LaLaSw")

    headers = create_signature_headers(
        key,
        webhook_id="msg_p5jXN8AQM9LWM0D4loKWxJek",
        timestamp=1614265330,
        body=b'{"test": 2432232314}',
    )

    assert headers["webhook-signature"] == "v1,g0hM9SsE+OTPJTGt/tmIKtSyZlE3uFJELVlNIOLJ1OE="


@pytest.mark.parametrize("path", ["/processor/authorizations", "/processor/events"])
def test_unsigned_message_is_refused(server, cardholder, path):
    response = server.client.post(path, json=cardholder.traffic.build_message())

    assert (response.status_code, response.json()["code"]) == (401, "invalid_signature")


@pytest.mark.parametrize(
    "fault",
    [{"secret": PREVIOUS_SECRET}, {"suffix": b" "}, {"age_seconds": 330}, {"age_seconds": -330}],
    ids=["other secret", "changed body", "old timestamp", "future timestamp"],
)
def test_wrong_signature_is_refused(server, cardholder, fault):
    assert post_authorization(server, cardholder, **fault).status_code == 401


@pytest.mark.parametrize(
    "server_settings", [{"processor_webhook_secret": f"{WEBHOOK_SECRET},{PREVIOUS_SECRET}"}]
)
@pytest.mark.parametrize("secret", [WEBHOOK_SECRET, PREVIOUS_SECRET])
def test_both_secrets_are_accepted_during_rotation(server, cardholder, secret):
    assert post_authorization(server, cardholder, secret=secret).status_code == 200
