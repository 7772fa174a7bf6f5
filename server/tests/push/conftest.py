import pytest

from alder.adapters.push import PushMessage
from tests.support.push_servers import run_apns_server, run_fcm_server


@pytest.fixture
def message():
    return PushMessage(
        alert_id="alert-1",
        alert_type="suspicious",
        title="Était-ce vous ?",
        body="412,90 $ chez Volt Electronics",
        category="suspicious",
    )


@pytest.fixture
def apns_server():
    with run_apns_server() as server:
        yield server


@pytest.fixture
def apns_sandbox_server():
    with run_apns_server() as server:
        yield server


@pytest.fixture
def fcm_server():
    with run_fcm_server() as server:
        yield server
