import json
from dataclasses import replace
from datetime import UTC, datetime, timedelta
from email.utils import format_datetime

import jwt
import pytest

from alder.adapters.fcm import FcmSender, FcmSettings
from alder.adapters.push import PushConfigurationError, PushTokenExpiredError, PushUnavailableError
from alder.alerts.push_text import MAX_BODY_LENGTH, MAX_TITLE_LENGTH
from tests.support.push_servers import Response, write_fcm_credentials


@pytest.fixture
def public_key(tmp_path, fcm_server):
    return write_fcm_credentials(tmp_path / "account.json", fcm_server.url)


@pytest.fixture
def send_push(fcm_server, public_key, tmp_path, message):
    settings = FcmSettings(fcm_credentials_file=tmp_path / "account.json", fcm_url=fcm_server.url)
    sender = FcmSender(settings)
    defaults = {"service": "fcm", "token": "device:1", "message": message}
    return lambda **arguments: sender.send_push(**defaults | arguments)


def create_error(status, error_code, headers=None):
    detail = {"@type": "type.googleapis.com/google.firebase.fcm.v1.FcmError"}
    error = {"code": status, "details": [detail | {"errorCode": error_code}]}
    return Response(status, {"error": error}, headers or {})


def list_authorizations(server):
    return [request.headers["authorization"] for request in server.requests]


def test_payload_is_data_only_with_the_keys_that_the_app_reads(send_push, fcm_server, message):
    send_push()

    [request] = fcm_server.requests
    assert request.path == "/v1/projects/alder-test/messages:send"
    assert json.loads(request.body) == {
        "message": {
            "token": "device:1",
            "android": {"priority": "HIGH"},
            "data": {
                "title": message.title,
                "message": message.body,
                "body": '{"alertId": "alert-1"}',
                "channelId": "suspicious",
                "categoryId": "suspicious",
                "tag": "alert-1",
            },
        }
    }


def test_access_token_is_requested_for_the_messaging_scope(send_push, fcm_server, public_key):
    send_push()

    [assertion] = fcm_server.oauth_assertions
    claims = jwt.decode(assertion, public_key, ["RS256"], options={"verify_aud": False})
    assert claims["scope"] == "https://www.googleapis.com/auth/firebase.messaging"


def test_access_token_is_reused(send_push, fcm_server):
    send_push()
    send_push()

    assert list_authorizations(fcm_server) == ["Bearer access-1", "Bearer access-1"]


def test_rejected_access_token_is_renewed_and_the_push_resent(send_push, fcm_server):
    fcm_server.responses.append(Response(401, {"error": {"status": "UNAUTHENTICATED"}}))

    send_push()

    assert list_authorizations(fcm_server) == ["Bearer access-1", "Bearer access-2"]


@pytest.mark.parametrize(
    ("status", "error_code", "expected_error"),
    [
        (404, "UNREGISTERED", PushTokenExpiredError),
        (403, "SENDER_ID_MISMATCH", PushConfigurationError),
        (400, "INVALID_ARGUMENT", PushConfigurationError),
        (429, "QUOTA_EXCEEDED", PushUnavailableError),
        (500, "INTERNAL", PushUnavailableError),
        (503, "UNAVAILABLE", PushUnavailableError),
    ],
)
def test_error_response_is_classified(send_push, fcm_server, status, error_code, expected_error):
    fcm_server.responses.append(create_error(status, error_code))

    with pytest.raises(expected_error, match=error_code):
        send_push()


def test_unknown_project_does_not_expire_the_token(send_push, fcm_server):
    fcm_server.responses.append(Response(404, {"error": {"status": "NOT_FOUND"}}))

    with pytest.raises(PushConfigurationError):
        send_push()


@pytest.mark.parametrize(
    ("status", "headers", "expected_seconds"),
    [
        (429, {}, 60),
        (429, {"retry-after": "5"}, 60),
        (429, {"retry-after": "120"}, 120),
        (503, {"retry-after": "7"}, 7),
        (503, {"retry-after": "soon"}, 0),
    ],
)
def test_retry_delay(send_push, fcm_server, status, headers, expected_seconds):
    fcm_server.responses.append(create_error(status, "UNAVAILABLE", headers))

    with pytest.raises(PushUnavailableError) as error:
        send_push()

    assert error.value.min_delay == timedelta(seconds=expected_seconds)


def test_retry_after_may_be_a_date(send_push, fcm_server):
    retry_at = format_datetime(datetime.now(UTC) + timedelta(hours=2), usegmt=True)
    fcm_server.responses.append(create_error(503, "UNAVAILABLE", {"retry-after": retry_at}))

    with pytest.raises(PushUnavailableError) as error:
        send_push()

    assert timedelta(hours=1) < error.value.min_delay <= timedelta(hours=2)


def test_longest_message_fits_4096_bytes(send_push, fcm_server, message):
    escaped_character = "\x01"
    title, body = escaped_character * MAX_TITLE_LENGTH, escaped_character * MAX_BODY_LENGTH

    send_push(message=replace(message, alert_id="a" * 36, title=title, body=body))

    assert len(fcm_server.requests[0].body) <= 4096
