import pytest
from fastapi.testclient import TestClient
from prometheus_client.parser import text_string_to_metric_families
from sqlalchemy.exc import OperationalError

from tests.support.card_requests import set_frozen
from tests.support.deployment import METRICS_TOKEN

with_metrics = pytest.mark.parametrize("server_settings", [{"metrics_token": METRICS_TOKEN}])


def get_metrics(server, token=METRICS_TOKEN):
    return server.client.get("/metrics", headers={"Authorization": f"Bearer {token}"})


def read_samples(server):
    """Return each sample's value by its name and label values."""
    families = text_string_to_metric_families(get_metrics(server).raise_for_status().text)
    return {
        (sample.name, *sample.labels.values()): sample.value
        for family in families
        for sample in family.samples
    }


@pytest.fixture
def database_outage(server, monkeypatch):
    def refuse_connection():
        raise OperationalError("connect", None, ConnectionRefusedError())

    monkeypatch.setattr(server.database, "read", refuse_connection)


def test_server_with_a_database_is_ready(server):
    assert server.client.get("/ready").status_code == 200


def test_server_without_a_database_is_healthy_but_not_ready(server, database_outage):
    assert server.client.get("/health").status_code == 200
    assert server.client.get("/ready").status_code == 503


def test_metrics_are_off_without_a_token(server):
    assert server.client.get("/metrics").status_code == 404
    assert get_metrics(server).status_code == 404


@with_metrics
def test_metrics_refuse_any_other_token(server, cardholder):
    assert server.client.get("/metrics").status_code == 401
    assert get_metrics(server, cardholder.token).status_code == 401


@with_metrics
def test_metrics_count_decisions_and_their_latency(server, cardholder):
    before = read_samples(server)
    cardholder.traffic.authorize_purchase()
    set_frozen(cardholder)
    cardholder.traffic.authorize_purchase()
    server.client.post("/processor/authorizations", json={})

    increases = {key: value - before.get(key, 0) for key, value in read_samples(server).items()}

    assert increases["alder_authorization_decisions_total", "approved"] == 1
    assert increases["alder_authorization_decisions_total", "frozen"] == 1
    assert increases["alder_authorization_duration_seconds_count",] == 2
    assert increases["alder_http_responses_total", "401"] == 1


@with_metrics
def test_metrics_show_the_job_backlog(server, cardholder):
    set_frozen(cardholder)

    samples = read_samples(server)

    assert samples["alder_jobs", "sync_card_settings", "pending"] == 1
    assert samples["alder_jobs", "sync_card_settings", "failed"] == 0
    assert samples["alder_oldest_job_age_seconds", "sync_card_settings"] > 0


def test_each_response_has_its_own_request_id(server):
    responses = [server.client.get(path) for path in ("/health", "/cards", "/missing", "/a%00")]

    assert len({response.headers["x-request-id"] for response in responses}) == 4


@pytest.mark.parametrize(
    ("request_id", "is_kept"), [("proxy-17", True), ("x" * 65, False), ('a "b"', False)]
)
def test_only_a_well_formed_request_id_is_kept(server, request_id, is_kept):
    response = server.client.get("/health", headers={"x-request-id": request_id})

    assert (response.headers["x-request-id"] == request_id) == is_kept


def test_server_error_has_a_request_id(server, cardholder, database_outage):
    client = TestClient(server.app, raise_server_exceptions=False)

    response = client.get("/cards", headers={"x-request-id": "17", **cardholder.api.headers})

    assert (response.status_code, response.headers["x-request-id"]) == (500, "17")
