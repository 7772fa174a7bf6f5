from datetime import timedelta

import jwt
import pytest
from sqlalchemy import func, select

from alder.auth.models import AuthSession, CodeChallenge, ThrottleCounter
from alder.controls.models import DevicePosition
from alder.devices.models import PushToken
from alder.scheduler import purge_auth_records
from tests.support.accounts import get_error, list_audit_actions


def count_rows(server, model):
    with server.database.read() as session:
        return session.scalar(select(func.count()).select_from(model))


def insert_push_token(server, device):
    server.insert_rows(PushToken(session_id=device.session_id, token="token-1", service="apns"))


def test_sign_out_revokes_the_token_at_once(device):
    device.api.post("/auth/logout").raise_for_status()

    assert get_error(device.api.get("/me")) == (401, "unauthorized")


def test_sign_out_keeps_the_other_sessions(server, device):
    other_device = server.create_device(device.user_id)

    device.api.post("/auth/logout")

    assert list_audit_actions(other_device.api) == ["signedOut"]


@pytest.mark.parametrize(("key", "algorithm"), [("k" * 40, "HS256"), (None, "none")])
def test_token_without_the_right_signature_is_refused(server, device, key, algorithm):
    token = jwt.encode({"sid": device.session_id, "aud": "alder:session"}, key, algorithm)

    response = server.client.get("/me", headers={"Authorization": f"Bearer {token}"})

    assert response.status_code == 401


def test_session_expires_after_thirty_days_without_use(server, device):
    server.clock.advance_time(timedelta(days=30, seconds=1))

    assert device.api.get("/me").status_code == 401


def test_use_extends_a_session(server, device):
    for _ in range(3):
        server.clock.advance_time(timedelta(days=29))

        assert device.api.get("/me").status_code == 200


def test_list_starts_with_the_current_device(server, account, device):
    server.clock.advance_time(timedelta(minutes=1))
    account.sign_in(deviceName="Pixel 9")
    server.create_cardholder()

    items = device.api.get("/sessions").json()["items"]

    assert [(item["deviceName"], item["isCurrent"]) for item in items] == [
        ("Test phone", True),
        ("Pixel 9", False),
    ]


def test_revoked_device_is_signed_out_and_told(server, device, live_topics):
    stolen_device = server.create_device(device.user_id, "Stolen phone")

    device.api.delete(f"/sessions/{stolen_device.session_id}").raise_for_status()

    assert stolen_device.api.get("/me").status_code == 401
    assert live_topics == ["sessions"]


def test_revocation_is_audited_with_both_devices(server, device):
    stolen_device = server.create_device(device.user_id, "Stolen phone")

    device.api.delete(f"/sessions/{stolen_device.session_id}")

    [event] = device.api.get("/audit-events").json()["items"]
    assert event["deviceName"] == "Test phone"
    assert event["details"]["targetDeviceName"] == "Stolen phone"


def test_revocation_deletes_the_push_token_and_position(server, device):
    stolen_device = server.create_device(device.user_id)
    insert_push_token(server, stolen_device)
    server.insert_rows(
        DevicePosition(
            session_id=stolen_device.session_id,
            lat=45.52,
            lng=-122.68,
            accuracy_meters=50,
            recorded_at=server.clock.get_now(),
        )
    )

    device.api.delete(f"/sessions/{stolen_device.session_id}")

    assert (count_rows(server, PushToken), count_rows(server, DevicePosition)) == (0, 0)


def test_session_of_another_user_is_not_found(device, cardholder):
    response = device.api.delete(f"/sessions/{cardholder.session_id}")

    assert get_error(response) == (404, "not_found")
    assert cardholder.api.get("/me").status_code == 200


def test_purge_deletes_expired_records(server, account, device):
    account.start_sign_in()
    account.fail_passwords(1)
    server.clock.advance_time(timedelta(days=31))

    purge_auth_records(server.context)

    for model in (AuthSession, CodeChallenge, ThrottleCounter):
        assert count_rows(server, model) == 0


def test_purge_keeps_records_in_force(server, account, device):
    challenge_id = account.start_sign_in()
    for _ in range(5):
        account.post_login(username="nobody")

    purge_auth_records(server.context)

    assert device.api.get("/me").status_code == 200
    assert account.post_code(challenge_id).status_code == 200
    assert account.post_login(username="nobody").status_code == 429


def test_expired_session_still_gets_suspicious_alerts_after_the_purge(server, cardholder):
    insert_push_token(server, cardholder)
    server.clock.advance_time(timedelta(days=31))
    purge_auth_records(server.context)

    cardholder.traffic.send_event("risk.flagged")
    server.jobs.run_due_jobs()

    assert [push.alert_type for push in server.push_outbox.list_pushes("token-1")] == ["suspicious"]
