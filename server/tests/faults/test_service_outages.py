"""Each service is down, then slow, then back; with the in-process runner and with Celery."""

import re

import pytest

from alder.jobs.runner import THREADS_PER_QUEUE
from tests.support.accounts import PASSWORD, TIME_ZONE, Account
from tests.support.alerts import flag_card, put_push_token
from tests.support.card_requests import change_controls, create_limit, set_frozen
from tests.support.waiting import wait_until


@pytest.fixture(params=["in-process", pytest.param("celery", marks=pytest.mark.broker)])
def process(request, deployment):
    if request.param == "celery":
        deployment.use_broker(request.getfixturevalue("broker"))
        for queue in ("push", "mail", "processor"):
            deployment.start_command("worker", queue)
    return deployment.start_server()


def post_login(process, account):
    body = {"username": account.user.username, "password": PASSWORD}
    return process.client.post("/auth/login", json=body).raise_for_status().json()


def test_processor_ends_with_the_newest_settings(deployment, process, server, cardholder):
    relay = deployment.processor_relay
    cardholder = process.connect_cardholder(cardholder)
    relay.refuse_traffic()
    create_limit(cardholder, 10000)
    wait_until(lambda: relay.refused_count)
    relay.hold_traffic()
    change_controls(cardholder, onlineAllowed=False)
    wait_until(lambda: relay.held_connections)
    set_frozen(cardholder)

    relay.resume_traffic()

    wait_until(lambda: not server.jobs.list_jobs())
    settings = server.processor.cards[cardholder.processor_card_id].settings
    card = cardholder.api.get(f"/cards/{cardholder.card_id}").json()
    assert (settings.status, settings.online_allowed, len(settings.limits)) == ("frozen", False, 1)
    assert card["freezeConfirmation"] == "confirmed"


def test_code_requested_during_a_mail_outage_signs_in(deployment, process, server):
    relay = deployment.smtp_relay
    relay.refuse_traffic()
    challenge = post_login(process, Account(server))
    wait_until(lambda: relay.refused_count)
    relay.hold_traffic()
    wait_until(lambda: relay.held_connections)

    relay.resume_traffic()

    code = re.search(r"\d{6}", deployment.smtp_server.receive_mail()[1].get_content())[0]
    body = challenge | {"code": code, "timeZone": TIME_ZONE}
    assert process.client.post("/auth/verify", json=body).status_code == 200


def test_alert_reaches_both_push_services_after_an_outage(deployment, process, server, cardholder):
    relays = [deployment.apns_relay, deployment.fcm_relay]
    put_push_token(cardholder, "ab" * 32, "apns").raise_for_status()
    put_push_token(server.create_device(cardholder.user_id), "token-2", "fcm").raise_for_status()
    cardholder = process.connect_cardholder(cardholder)
    for relay in relays:
        relay.refuse_traffic()
    alert_id = flag_card(cardholder)
    wait_until(lambda: all(relay.refused_count for relay in relays))
    for relay in relays:
        relay.hold_traffic()
    wait_until(lambda: all(relay.held_connections for relay in relays))
    assert cardholder.traffic.authorize_purchase()["approved"]

    for relay in relays:
        relay.resume_traffic()

    assert alert_id in wait_until(lambda: deployment.apns_server.requests)[0].body.decode()
    assert alert_id in wait_until(lambda: deployment.fcm_server.requests)[0].body.decode()


def test_hanging_processor_and_mail_server_delay_no_push_or_authorization(
    deployment, process, server, cardholder
):
    relays = [deployment.processor_relay, deployment.smtp_relay]
    put_push_token(cardholder)
    cardholder = process.connect_cardholder(cardholder)
    for relay in relays:
        relay.hold_traffic()
    for index in range(THREADS_PER_QUEUE + 1):
        change_controls(cardholder, onlineAllowed=index % 2 == 1)
        post_login(process, Account(server))
    wait_until(lambda: all(len(relay.held_connections) == THREADS_PER_QUEUE for relay in relays))

    decision = cardholder.traffic.authorize_purchase()
    alert_id = flag_card(cardholder)

    [push] = wait_until(lambda: deployment.fcm_server.requests)
    assert decision["approved"]
    assert alert_id in push.body.decode()
    assert [job for job in server.jobs.list_jobs() if job.last_error] == []
    assert [len(relay.held_connections) for relay in relays] == [THREADS_PER_QUEUE] * 2
