from datetime import UTC, datetime, timedelta

import pytest
from sqlalchemy import select
from structlog.testing import capture_logs

from alder.adapters.push import PushConfigurationError, PushTokenExpiredError, PushUnavailableError
from alder.devices.models import PushToken
from tests.support.alerts import add_wallet, flag_purchase, list_inbox, post_answer, put_push_token
from tests.support.card_requests import create_limit, set_frozen
from tests.support.server import START_TIME


def list_pushes(server, token="token-1"):
    server.jobs.run_due_jobs()
    return server.push_outbox.list_pushes(token)


def list_push_jobs(server):
    return [job for job in server.jobs.list_jobs() if job.name == "send_push"]


def list_stored_tokens(server):
    with server.database.read() as session:
        return list(session.scalars(select(PushToken.token)))


@pytest.fixture
def fail_next_push(server, monkeypatch):
    send_push = server.push_outbox.send_push
    errors = []

    def send_or_fail(**arguments):
        if errors:
            raise errors.pop()
        send_push(**arguments)

    monkeypatch.setattr(server.push_outbox, "send_push", send_or_fail)
    return errors.append


def test_alert_is_pushed_to_each_device_of_its_user(server, cardholder):
    put_push_token(cardholder, "phone")
    put_push_token(server.create_device(cardholder.user_id), "tablet", "apns")
    put_push_token(server.create_cardholder(), "stranger")

    alert_id = flag_purchase(cardholder)

    for token, expected_ids in {"phone": [alert_id], "tablet": [alert_id], "stranger": []}.items():
        assert [push.alert_id for push in list_pushes(server, token)] == expected_ids


def test_push_is_in_the_users_language(server):
    cardholder = server.create_cardholder(language="fr")
    put_push_token(cardholder)

    flag_purchase(cardholder)

    assert list_pushes(server)[0].title == "Était-ce vous\u00a0?"


def test_decline_push_has_the_figures_of_that_moment(server, cardholder):
    create_limit(cardholder, 10000)
    cardholder.traffic.post_purchase(8500)
    put_push_token(cardholder)

    cardholder.traffic.authorize_purchase(2000)

    [push] = list_pushes(server)
    assert push.body.startswith("Restaurants limit: $85.00 of $100.00 used; this was $20.00.")


def test_inbox_records_an_alert_without_any_token(server, cardholder):
    flag_purchase(cardholder)

    assert (len(list_inbox(cardholder)), list_push_jobs(server)) == (1, [])


def test_new_token_replaces_the_sessions_previous_one(server, cardholder):
    put_push_token(cardholder, "old")
    put_push_token(cardholder, "new")
    put_push_token(cardholder, "new").raise_for_status()

    assert list_stored_tokens(server) == ["new"]


def test_second_user_of_a_phone_gets_only_their_own_alerts(server, cardholder):
    second_cardholder = server.create_cardholder()
    put_push_token(cardholder)
    flag_purchase(cardholder)

    put_push_token(second_cardholder)
    flag_purchase(cardholder)
    alert_id = flag_purchase(second_cardholder)

    assert [push.alert_id for push in list_pushes(server)] == [alert_id]


def test_sign_out_deletes_the_token(server, cardholder):
    put_push_token(cardholder)
    flag_purchase(cardholder)

    cardholder.api.post("/auth/logout").raise_for_status()

    assert (list_stored_tokens(server), list_pushes(server)) == ([], [])


def test_revocation_deletes_the_token(server, cardholder):
    stolen_phone = server.create_device(cardholder.user_id)
    put_push_token(stolen_phone)

    cardholder.api.delete(f"/sessions/{stolen_phone.session_id}").raise_for_status()

    assert list_stored_tokens(server) == []


def test_expired_session_gets_only_security_alerts(server, cardholder):
    put_push_token(cardholder)
    set_frozen(cardholder)
    server.clock.set_now(START_TIME + timedelta(days=31))

    cardholder.traffic.authorize_purchase()
    cardholder.traffic.send_event("risk.flagged")
    add_wallet(cardholder)

    assert sorted(push.alert_type for push in list_pushes(server)) == ["suspicious", "walletAdded"]


def test_answered_alert_is_not_pushed_late(server, cardholder):
    put_push_token(cardholder)

    post_answer(cardholder, flag_purchase(cardholder), "mine")

    assert list_pushes(server) == []


def test_expired_token_is_deleted(server, cardholder, fail_next_push):
    put_push_token(cardholder)
    fail_next_push(PushTokenExpiredError())

    flag_purchase(cardholder)
    server.jobs.run_due_jobs()

    assert (list_stored_tokens(server), list_push_jobs(server)) == ([], [])


def test_configuration_error_is_logged_and_not_retried(server, cardholder, fail_next_push):
    put_push_token(cardholder)
    fail_next_push(PushConfigurationError("reason=BadTopic"))

    flag_purchase(cardholder)
    with capture_logs() as logs:
        server.jobs.run_due_jobs()

    assert [entry["error"] for entry in logs] == ["reason=BadTopic"]
    assert (list_stored_tokens(server), list_push_jobs(server)) == (["token-1"], [])


def test_retry_waits_as_long_as_the_service_asks(server, cardholder, fail_next_push):
    put_push_token(cardholder)
    fail_next_push(PushUnavailableError("status=429", min_delay=timedelta(hours=2)))

    flag_purchase(cardholder)
    server.jobs.run_due_jobs()

    [job] = list_push_jobs(server)
    assert job.run_at > datetime.now(UTC) + timedelta(hours=1)


def test_retry_repeats_only_the_failed_device(server, cardholder, fail_next_push):
    put_push_token(cardholder, "phone")
    put_push_token(server.create_device(cardholder.user_id), "tablet")
    fail_next_push(ConnectionError())

    flag_purchase(cardholder)
    server.jobs.run_due_jobs()
    server.jobs.retry_jobs()

    assert [len(list_pushes(server, token)) for token in ("phone", "tablet")] == [1, 1]


@pytest.mark.parametrize("token", ["", "a/../b", "a b", "a" * 1025])
def test_malformed_token_is_refused(cardholder, token):
    response = put_push_token(cardholder, token)

    assert (response.status_code, list(response.json()["fields"])) == (422, ["token"])


@pytest.mark.parametrize(
    ("period", "expected"),
    [("daily", "used on March 31, 2026."), ("monthly", "used in March.")],
)
def test_limit_push_names_a_period_that_is_over(server, cardholder, period, expected):
    put_push_token(cardholder)
    create_limit(cardholder, 5000, period)
    fields = {"transactionId": "txn_1"}
    cardholder.traffic.authorize_purchase(3500, occurredAt="2026-04-01T02:00:00Z", **fields)

    cardholder.traffic.send_transaction_event("cleared", 4200, **fields)

    [push] = list_pushes(server)
    assert f"$42.00 of $50.00 {expected}" in push.body
