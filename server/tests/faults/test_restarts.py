import threading
from concurrent.futures import ThreadPoolExecutor

import httpx
import pytest
from sqlalchemy import func, select
from websockets.exceptions import ConnectionClosed

from alder.transactions.models import Transaction
from tests.support.accounts import get_card_details
from tests.support.alerts import flag_card, put_push_token
from tests.support.card_requests import create_limit, get_used_cents
from tests.support.processor import post_signed
from tests.support.service_servers import TIMEOUT_SECONDS
from tests.support.waiting import wait_until

MESSAGE_COUNT = 120
ANSWER_COUNT_BEFORE_KILL = 25
CLOSE_CODE_SERVICE_RESTART = 1012


def post_authorization(process, message):
    response = post_signed(process.client, "/processor/authorizations", message)
    return response.raise_for_status().json()


def authorize_until_killed(process, messages):
    """Kill `process` amid the requests; return the decisions that it sent, by message id."""
    decisions = {}
    kill_lock = threading.Lock()

    def send_message(message):
        try:
            decisions[message["id"]] = post_authorization(process, message)
        except httpx.TransportError:
            return
        if len(decisions) >= ANSWER_COUNT_BEFORE_KILL:
            with kill_lock:
                process.send_sigkill()

    with ThreadPoolExecutor(8) as pool:
        list(pool.map(send_message, messages))
    return decisions


def test_sigkill_loses_no_answer_and_retries_spend_the_limit_once(deployment, server, cardholder):
    create_limit(cardholder, 50000)
    messages = [cardholder.traffic.build_message(1000) for _ in range(MESSAGE_COUNT)]
    acknowledged = authorize_until_killed(deployment.start_server(), messages)
    with server.database.read() as session:
        stored_ids = set(session.scalars(select(Transaction.id)))

    process = deployment.start_server()
    # In reverse, so that a lost approval would find the limit spent.
    retried = {message["id"]: post_authorization(process, message) for message in messages[::-1]}

    assert ANSWER_COUNT_BEFORE_KILL <= len(acknowledged) < MESSAGE_COUNT
    assert {item["transactionId"] for item in messages if item["id"] in acknowledged} <= stored_ids
    assert acknowledged.items() <= retried.items()
    assert sum(decision["approved"] for decision in retried.values()) == 50
    assert get_used_cents(cardholder) == 50000
    with server.database.read() as session:
        assert session.scalar(select(func.count()).select_from(Transaction)) == MESSAGE_COUNT


def test_alert_committed_before_sigkill_is_pushed_after_restart(deployment, cardholder):
    put_push_token(cardholder)
    deployment.fcm_relay.hold_traffic()
    process = deployment.start_server()
    alert_id = flag_card(process.connect_cardholder(cardholder))
    wait_until(lambda: deployment.fcm_relay.held_connections)
    process.send_sigkill()
    deployment.fcm_relay.refuse_traffic()
    wait_until(lambda: not deployment.fcm_relay.held_connections)
    assert deployment.fcm_server.requests == []

    deployment.fcm_relay.resume_traffic()
    deployment.start_server()

    [push] = wait_until(lambda: deployment.fcm_server.requests)
    assert alert_id in push.body.decode()


def test_sigterm_closes_sockets_and_finishes_the_running_request(deployment, server):
    cardholder = server.create_cardholder(auth_subject="member-17")
    card_details = get_card_details(server.processor.issue_card("member-17"))
    process = deployment.start_server()
    api = process.connect_cardholder(cardholder).api
    deployment.processor_relay.hold_traffic()

    with ThreadPoolExecutor() as pool, process.open_live_socket(cardholder) as websocket:
        link = pool.submit(api.post, "/cards/link", json=card_details)
        wait_until(lambda: deployment.processor_relay.held_connections)
        process.send_sigterm()
        with pytest.raises(ConnectionClosed) as closure:
            websocket.recv(TIMEOUT_SECONDS)
        deployment.processor_relay.resume_traffic()

    process.wait_for_exit()
    assert closure.value.rcvd.code == CLOSE_CODE_SERVICE_RESTART
    assert link.result().is_success
    assert "Application shutdown complete." in "".join(process.output.lines)
