import asyncio
from contextlib import contextmanager

import pytest
from fastapi import WebSocketDisconnect
from sqlalchemy import delete

from alder.api import live
from alder.api.live_subscriptions import LiveSubscriptions
from alder.auth.models import AuthSession
from alder.core.live_events import LiveEvent
from tests.support.card_requests import set_frozen


@contextmanager
def open_socket(server, device):
    with server.client.websocket_connect("/live") as socket:
        socket.send_json({"token": device.token})
        assert socket.receive_json() == {"type": "ready"}
        yield socket


def receive_until_topic(socket, topic):
    """Return the topics received through the message that holds `topic`."""
    topics = set()
    while topic not in topics:
        message = socket.receive_json()
        assert message["type"] == "changed", f"topic={topic!r} did not precede the heartbeat"
        topics |= set(message["topics"])
    return topics


def receive_close_code(socket, max_message_count=200):
    try:
        for _ in range(max_message_count):
            socket.receive_json()
    except WebSocketDisconnect as disconnect:
        return disconnect.code
    return None


def test_purchase_reaches_an_open_app(server, cardholder):
    with open_socket(server, cardholder) as socket:
        cardholder.traffic.authorize_purchase()

        assert "transactions" in receive_until_topic(socket, "transactions")


def test_freeze_reaches_each_of_the_users_other_devices(server, cardholder):
    phone, tablet = (server.create_device(cardholder.user_id) for _ in range(2))
    with open_socket(server, phone) as phone_socket, open_socket(server, tablet) as tablet_socket:
        set_frozen(cardholder)

        assert "cards" in receive_until_topic(phone_socket, "cards")
        assert "cards" in receive_until_topic(tablet_socket, "cards")


def test_another_users_changes_are_not_sent(server, cardholder):
    with open_socket(server, cardholder) as socket:
        set_frozen(server.create_cardholder())
        cardholder.traffic.send_event("risk.flagged")

        assert receive_until_topic(socket, "alerts") == {"alerts"}


@pytest.mark.parametrize("message", ['{"token": "forged"}', '{"token": 1}', "[]", "text", b"\x00"])
def test_invalid_first_message_closes_the_socket(server, message):
    with server.client.websocket_connect("/live") as socket:
        (socket.send_bytes if isinstance(message, bytes) else socket.send_text)(message)

        assert receive_close_code(socket, 1) == live.CLOSE_CODE_UNAUTHORIZED


def test_silent_client_is_closed_even_with_a_token_in_the_url(server, cardholder, monkeypatch):
    monkeypatch.setattr(live, "AUTHENTICATION_TIMEOUT_SECONDS", 0.01)

    with server.client.websocket_connect(f"/live?token={cardholder.token}") as socket:
        assert receive_close_code(socket, 1) == live.CLOSE_CODE_TIMEOUT


def test_idle_socket_gets_heartbeats(server, cardholder, monkeypatch):
    monkeypatch.setattr(live, "HEARTBEAT_INTERVAL_SECONDS", 0.01)

    with open_socket(server, cardholder) as socket:
        assert socket.receive_json() == {"type": "heartbeat"}


def test_revocation_closes_only_that_sessions_socket(server, cardholder):
    stolen_phone = server.create_device(cardholder.user_id)
    with open_socket(server, stolen_phone) as revoked, open_socket(server, cardholder) as socket:
        cardholder.api.delete(f"/sessions/{stolen_phone.session_id}").raise_for_status()

        assert receive_close_code(revoked, 1) == live.CLOSE_CODE_UNAUTHORIZED
        assert "sessions" in receive_until_topic(socket, "sessions")


def test_revocation_without_an_event_is_caught_by_the_heartbeat(server, cardholder, monkeypatch):
    monkeypatch.setattr(live, "HEARTBEAT_INTERVAL_SECONDS", 0.05)

    with open_socket(server, cardholder) as socket:
        with server.database.write() as session:
            session.execute(delete(AuthSession))

        assert receive_close_code(socket) == live.CLOSE_CODE_UNAUTHORIZED


def test_backlog_of_a_slow_client_holds_each_topic_once():
    async def take_backlog():
        subscriptions = LiveSubscriptions()
        with subscriptions.subscribe_user("user-1") as subscription:
            for topic in ["alerts", "cards"] * 1000:
                subscriptions.deliver_event(LiveEvent("user-1", topic))
            return [await subscription.take_topics(timeout_seconds=0) for _ in range(2)]

    assert asyncio.run(take_backlog()) == [{"alerts", "cards"}, set()]


def test_ended_subscription_receives_nothing():
    async def take_late_topics():
        subscriptions = LiveSubscriptions()
        with subscriptions.subscribe_user("user-1") as subscription:
            pass
        subscriptions.deliver_event(LiveEvent("user-1", "alerts"))
        return await subscription.take_topics(timeout_seconds=0)

    assert asyncio.run(take_late_topics()) == set()
