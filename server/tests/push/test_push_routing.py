import os

import pytest
from pydantic import ValidationError

from alder.adapters.push import PushConfigurationError
from alder.adapters.push_routing import create_push_sender
from tests.support.push_servers import write_apns_key, write_fcm_credentials


@pytest.fixture(autouse=True)
def _clear_push_settings(monkeypatch):
    for name in list(os.environ):
        if name.startswith(("ALDER_APNS_", "ALDER_FCM_")):
            monkeypatch.delenv(name)


def test_each_token_goes_to_its_service(
    monkeypatch, tmp_path, apns_server, apns_sandbox_server, fcm_server, message
):
    write_apns_key(tmp_path / "key.p8")
    write_fcm_credentials(tmp_path / "account.json", fcm_server.url)
    environment = {
        "ALDER_APNS_KEY_FILE": str(tmp_path / "key.p8"),
        "ALDER_APNS_KEY_ID": "KEY123",
        "ALDER_APNS_TEAM_ID": "TEAM456",
        "ALDER_APNS_TOPIC": "com.example.alder",
        "ALDER_APNS_URL": apns_server.url,
        "ALDER_APNS_SANDBOX_URL": apns_sandbox_server.url,
        "ALDER_FCM_CREDENTIALS_FILE": str(tmp_path / "account.json"),
        "ALDER_FCM_URL": fcm_server.url,
    }
    for name, value in environment.items():
        monkeypatch.setenv(name, value)
    sender = create_push_sender()

    for service in ("apns", "apnsSandbox", "fcm"):
        sender.send_push(service=service, token="ab12", message=message)

    servers = (apns_server, apns_sandbox_server, fcm_server)
    assert [len(server.requests) for server in servers] == [1, 1, 1]


def test_service_without_settings_is_a_configuration_error(message):
    with pytest.raises(PushConfigurationError, match="service='fcm'"):
        create_push_sender().send_push(service="fcm", token="ab12", message=message)


def test_incomplete_settings_are_refused_at_start(monkeypatch):
    monkeypatch.setenv("ALDER_APNS_KEY_ID", "KEY123")

    with pytest.raises(ValidationError, match="apns_team_id"):
        create_push_sender()
