import json
from concurrent.futures import ThreadPoolExecutor
from dataclasses import replace
from datetime import timedelta

import jwt
import pytest

from alder.adapters.apns import ApnsSender, ApnsSettings
from alder.adapters.push import PushConfigurationError, PushTokenExpiredError, PushUnavailableError
from alder.alerts.push_text import MAX_BODY_LENGTH, MAX_TITLE_LENGTH
from dev.server.clock import AdjustableClock
from tests.support.push_servers import Response, write_apns_key
from tests.support.server import START_TIME


@pytest.fixture
def clock():
    clock = AdjustableClock()
    clock.set_now(START_TIME)
    return clock


@pytest.fixture
def public_key(tmp_path):
    return write_apns_key(tmp_path / "key.p8")


@pytest.fixture
def send_push(apns_server, apns_sandbox_server, clock, public_key, tmp_path, message):
    settings = ApnsSettings(
        apns_key_file=tmp_path / "key.p8",
        apns_key_id="KEY123",
        apns_team_id="TEAM456",
        apns_topic="com.example.alder",
        apns_url=apns_server.url,
        apns_sandbox_url=apns_sandbox_server.url,
    )
    sender = ApnsSender(settings, clock)
    defaults = {"service": "apns", "token": "ab12", "message": message}
    return lambda **arguments: sender.send_push(**defaults | arguments)


def list_provider_tokens(server):
    return [request.headers["authorization"].removeprefix("bearer ") for request in server.requests]


def test_payload_has_the_shape_that_the_app_reads(send_push, apns_server, message):
    send_push()

    assert json.loads(apns_server.requests[0].body) == {
        "aps": {
            "alert": {"title": message.title, "body": message.body},
            "sound": "default",
            "category": "suspicious",
        },
        "body": {"alertId": "alert-1"},
    }


def test_request_is_an_immediate_alert_for_the_device(send_push, apns_server):
    send_push()

    expected_headers = {
        ":method": "POST",
        ":path": "/3/device/ab12",
        "apns-topic": "com.example.alder",
        "apns-push-type": "alert",
        "apns-priority": "10",
        "apns-collapse-id": "alert-1",
    }
    assert expected_headers.items() <= apns_server.requests[0].headers.items()


def test_sandbox_token_goes_to_the_sandbox_host(send_push, apns_server, apns_sandbox_server):
    send_push(service="apnsSandbox")

    assert (len(apns_server.requests), len(apns_sandbox_server.requests)) == (0, 1)


def test_provider_token_is_signed_with_the_team_key(send_push, apns_server, public_key):
    send_push()

    [provider_token] = list_provider_tokens(apns_server)
    assert jwt.get_unverified_header(provider_token)["kid"] == "KEY123"
    claims = jwt.decode(provider_token, public_key, ["ES256"])
    assert claims == {"iss": "TEAM456", "iat": START_TIME.timestamp()}


@pytest.mark.parametrize(("age_minutes", "expected_token_count"), [(20, 1), (59, 2)])
def test_provider_token_is_renewed_between_20_and_60_minutes(
    send_push, apns_server, clock, age_minutes, expected_token_count
):
    send_push()
    clock.set_now(START_TIME + timedelta(minutes=age_minutes))
    send_push()

    assert len(set(list_provider_tokens(apns_server))) == expected_token_count


def test_expired_provider_token_is_renewed_and_the_push_resent(send_push, apns_server):
    apns_server.responses.append(Response(403, {"reason": "ExpiredProviderToken"}))

    send_push()

    assert len(set(list_provider_tokens(apns_server))) == 2


@pytest.mark.parametrize(
    ("status", "reason", "expected_error"),
    [
        (410, "Unregistered", PushTokenExpiredError),
        (400, "BadDeviceToken", PushConfigurationError),
        (400, "DeviceTokenNotForTopic", PushConfigurationError),
        (403, "InvalidProviderToken", PushConfigurationError),
        (400, "IdleTimeout", PushUnavailableError),
        (429, "TooManyRequests", PushUnavailableError),
        (500, "InternalServerError", PushUnavailableError),
        (503, "ServiceUnavailable", PushUnavailableError),
    ],
)
def test_error_response_is_classified(send_push, apns_server, status, reason, expected_error):
    apns_server.responses.append(Response(status, {"reason": reason}))

    with pytest.raises(expected_error, match=reason):
        send_push()


def test_error_response_without_a_body_is_retried(send_push, apns_server):
    apns_server.responses.append(Response(502))

    with pytest.raises(PushUnavailableError):
        send_push()


def test_longest_message_fits_4096_bytes(send_push, apns_server, message):
    escaped_character = "\x01"
    title, body = escaped_character * MAX_TITLE_LENGTH, escaped_character * MAX_BODY_LENGTH

    send_push(message=replace(message, alert_id="a" * 36, title=title, body=body))

    assert len(apns_server.requests[0].body) <= 4096


def test_parallel_pushes_all_arrive(send_push, apns_server):
    with ThreadPoolExecutor(4) as pool:
        list(pool.map(lambda index: send_push(token=f"token{index}"), range(40)))

    assert len({request.path for request in apns_server.requests}) == 40
