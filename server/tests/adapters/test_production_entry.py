import os
import re
import subprocess
from contextlib import contextmanager

import httpx
import pytest

from alder.main import create_production_context
from dev.server.processor_api import create_processor_api
from tests.support.accounts import PASSWORD, TIME_ZONE, Account
from tests.support.deployment import ALDER_COMMAND, API_KEY
from tests.support.processor import WEBHOOK_SECRET
from tests.support.server import SESSION_SECRET
from tests.support.service_servers import (
    LOOPBACK_ADDRESS,
    SMTP_PASSWORD,
    TIMEOUT_SECONDS,
    run_http_server,
    run_process,
    run_smtp_server,
)

SERVE_COMMAND = [ALDER_COMMAND, "serve", "--host", LOOPBACK_ADDRESS, "--port", "0"]


@pytest.fixture
def environment(server, database_url, tmp_path, monkeypatch):
    """Set valid production settings, which point to local servers; yield the SMTP server."""
    with (
        run_smtp_server(tmp_path, "starttls") as smtp_server,
        run_http_server(create_processor_api(server.processor, api_key=API_KEY)) as processor_url,
    ):
        for name in [name for name in os.environ if name.startswith("ALDER_")]:
            monkeypatch.delenv(name)
        variables = {
            "DATABASE_URL": database_url,
            "SESSION_SECRET": SESSION_SECRET,
            "PROCESSOR_WEBHOOK_SECRET": WEBHOOK_SECRET,
            "PROCESSOR_URL": processor_url,
            "PROCESSOR_API_KEY": API_KEY,
            "SMTP_HOST": LOOPBACK_ADDRESS,
            "SMTP_PORT": smtp_server.port,
            "SMTP_CA_FILE": smtp_server.certificate_path,
            "SMTP_USERNAME": "alder",
            "SMTP_PASSWORD": SMTP_PASSWORD,
            "MAIL_FROM": "no-reply@example.com",
        }
        for name, value in variables.items():
            monkeypatch.setenv(f"ALDER_{name}", str(value))
        yield smtp_server


@contextmanager
def run_production_server(directory):
    """Yield a client of a server process, and the list that receives its log lines."""
    with run_process(SERVE_COMMAND, stderr=subprocess.STDOUT, cwd=directory) as output:
        while not (match := re.search(r"running on (\S+)", output.read_line())):
            pass
        with httpx.Client(base_url=match[1], timeout=TIMEOUT_SECONDS) as client:
            yield client, output.lines


def test_real_adapters_sign_in_and_link_without_logging_secrets(server, environment, tmp_path):
    account = Account(server, username="maya")

    with run_production_server(tmp_path) as (client, log_lines):
        challenge = client.post("/auth/login", json={"username": "maya", "password": PASSWORD})
        code = re.search(r"\d{6}", environment.receive_mail()[1].get_content())[0]
        body = challenge.json() | {"code": code, "timeZone": TIME_ZONE}
        token = client.post("/auth/verify", json=body).json()["token"]
        headers = {"Authorization": f"Bearer {token}"}
        card = client.post("/cards/link", json=account.card_details, headers=headers).json()

    log = "".join(log_lines)
    assert card["processorCardId"] == account.issued_card.processor_card_id
    assert "/cards/link" in log
    assert not any(secret in log for secret in (PASSWORD, token, account.issued_card.card_number))


def test_no_dev_route_is_served(environment, tmp_path):
    with run_production_server(tmp_path) as (client, _):
        assert client.get("/health").status_code == 200
        for path in ("/dev", "/dev/mail", "/dev/cardholders", "/dev/clock"):
            assert client.get(path).status_code == 404


def test_process_without_a_secret_exits_with_a_message_alone(environment, monkeypatch, tmp_path):
    monkeypatch.delenv("ALDER_SESSION_SECRET")

    result = subprocess.run(
        SERVE_COMMAND, capture_output=True, text=True, cwd=tmp_path, timeout=TIMEOUT_SECONDS
    )

    assert result.returncode == 1
    assert result.stderr == "Invalid settings:\n  ALDER_SESSION_SECRET is not set\n"


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("ALDER_SESSION_SECRET", "change-me"),
        ("ALDER_SESSION_SECRET", "ab" * 32),
        ("ALDER_PROCESSOR_WEBHOOK_SECRET", "whsec_c2hvcnQ="),
        ("ALDER_PROCESSOR_WEBHOOK_SECRET", ""),
        ("ALDER_PROCESSOR_API_KEY", ""),
        ("ALDER_BCRYPT_ROUNDS", "4"),
        ("ALDER_SMTP_HOST", ""),
        ("ALDER_DATABASE_URL", "not a url"),
        ("ALDER_BROKER_URL", "amqp://guest:secret@localhost"),
        ("ALDER_METRICS_TOKEN", "2short"),
    ],
)
def test_missing_or_weak_setting_is_named_without_its_value(environment, monkeypatch, name, value):
    monkeypatch.setenv(name, value)

    with pytest.raises(SystemExit, match=name) as error:
        create_production_context()

    assert value == "" or value not in str(error.value)
