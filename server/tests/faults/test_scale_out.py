"""Several server processes and Celery workers on one Redis."""

import pytest
from websockets.exceptions import ConnectionClosed

from alder.api.live import CLOSE_CODE_UNAUTHORIZED
from tests.support.alerts import flag_card, put_push_token
from tests.support.card_requests import change_controls, set_frozen
from tests.support.deployment import METRICS_TOKEN, receive_topic
from tests.support.service_servers import TIMEOUT_SECONDS
from tests.support.waiting import wait_until

pytestmark = pytest.mark.broker


def test_socket_hears_a_change_made_on_another_process(scaled_deployment, broker, cardholder):
    first, second = scaled_deployment.start_servers(2)
    wait_until(lambda: broker.count_subscribers() == 2)

    with first.open_live_socket(cardholder) as websocket:
        set_frozen(second.connect_cardholder(cardholder))

        assert receive_topic(websocket, "cards")


def test_socket_hears_a_change_made_by_a_worker(scaled_deployment, broker, cardholder):
    set_frozen(cardholder)
    process = scaled_deployment.start_server()
    wait_until(broker.count_subscribers)

    with process.open_live_socket(cardholder) as websocket:
        scaled_deployment.start_command("worker", "processor")

        assert receive_topic(websocket, "cards")
    assert cardholder.api.get("/cards").json()["items"][0]["freezeConfirmation"] == "confirmed"


def test_socket_hears_the_cardholder_commands(scaled_deployment, broker, server):
    cardholder = server.create_cardholder(username="maya")
    process = scaled_deployment.start_server()
    wait_until(broker.count_subscribers)

    with process.open_live_socket(cardholder) as websocket:
        # A heartbeat would also notice the revocation; only an event reports `profile`.
        scaled_deployment.start_command("cardholders", "update", "maya", "--home-states", "CA")
        assert receive_topic(websocket, "profile")
        scaled_deployment.start_command("cardholders", "disable", "maya")

        with pytest.raises(ConnectionClosed) as closure:
            receive_topic(websocket, "sessions")
    assert closure.value.rcvd.code == CLOSE_CODE_UNAUTHORIZED


def test_work_accepted_during_a_redis_outage_is_done_afterwards(
    scaled_deployment, broker, server, cardholder
):
    put_push_token(cardholder)
    worker = scaled_deployment.start_command("worker", "push", "processor")
    process = scaled_deployment.start_server()
    worker.wait_for_log("ready")
    cardholder = process.connect_cardholder(cardholder)

    broker.relay.refuse_traffic()
    change_controls(cardholder, onlineAllowed=False)
    alert_id = flag_card(cardholder)
    wait_until(lambda: broker.relay.refused_count)
    broker.relay.hold_traffic()
    wait_until(lambda: broker.relay.held_connections)
    set_frozen(cardholder)
    assert cardholder.traffic.authorize_purchase()["declineReason"] == "frozen"
    assert scaled_deployment.fcm_server.requests == []
    broker.relay.resume_traffic()

    wait_until(lambda: not server.jobs.list_jobs())
    settings = server.processor.cards[cardholder.processor_card_id].settings
    assert (settings.status, settings.online_allowed) == ("frozen", False)
    assert any(alert_id in push.body.decode() for push in scaled_deployment.fcm_server.requests)


def test_server_starts_and_decides_while_redis_is_down(scaled_deployment, broker, cardholder):
    broker.relay.refuse_traffic()
    process = scaled_deployment.start_server()

    with process.open_live_socket(cardholder) as websocket:
        assert process.connect_cardholder(cardholder).traffic.authorize_purchase()["approved"]

        assert "transactions" in websocket.recv(TIMEOUT_SECONDS)


def test_sigterm_lets_a_worker_finish_its_job(scaled_deployment, server, cardholder):
    relay = scaled_deployment.processor_relay
    relay.hold_traffic()
    worker = scaled_deployment.start_command("worker", "processor")
    set_frozen(scaled_deployment.start_server().connect_cardholder(cardholder))
    wait_until(lambda: relay.held_connections)

    worker.send_sigterm()
    relay.resume_traffic()

    assert worker.wait_for_exit() == 0
    assert server.jobs.list_jobs() == []


def test_metrics_add_up_the_processes_of_one_command(scaled_deployment, broker, cardholder):
    process = scaled_deployment.start_server("--processes", "2")
    wait_until(lambda: broker.count_subscribers() == 2)
    traffic = process.connect_cardholder(cardholder).traffic
    scraper = process.create_client(METRICS_TOKEN)

    for _ in range(40):
        traffic.authorize_purchase()

    for _ in range(10):
        metrics = scraper.get("/metrics").text
        assert 'alder_authorization_decisions_total{outcome="approved"} 40.0' in metrics
