"""The `EventBus` of several processes, on Redis pub/sub."""

import threading
import uuid
from functools import partial

import structlog
from pydantic import BaseModel, ValidationError
from redis import Redis, RedisError
from redis.backoff import NoBackoff
from redis.retry import Retry

from alder.adapters.event_bus import LiveEventListener
from alder.core.background_sender import BackgroundSender
from alder.core.live_events import LiveEvent
from alder.core.settings import BROKER_TIMEOUT_SECONDS

RECONNECT_DELAY_SECONDS = 0.5
STOP_CHECK_INTERVAL_SECONDS = 0.5

logger = structlog.get_logger()


class _Message(BaseModel):
    sender_id: str
    event: LiveEvent


def get_channel_name(prefix: str) -> str:
    return f"{prefix}:live-events"


class RedisEventBus:
    """Delivers a process's own events directly, so they arrive while Redis is down."""

    def __init__(self, broker_url: str, *, prefix: str) -> None:
        self._redis = Redis.from_url(
            broker_url,
            socket_timeout=BROKER_TIMEOUT_SECONDS,
            socket_connect_timeout=BROKER_TIMEOUT_SECONDS,
            socket_keepalive=True,
            retry=Retry(NoBackoff(), retries=1),
        )
        self._channel = get_channel_name(prefix)
        self._sender_id = uuid.uuid4().hex
        self._sender = BackgroundSender("event-bus")
        self._listener: LiveEventListener | None = None
        self._stopped = threading.Event()

    def start(self, listener: LiveEventListener | None = None) -> None:
        self._listener = listener
        self._sender.start()
        if listener:
            threading.Thread(target=self._receive_events, args=[listener], daemon=True).start()

    def publish_event(self, event: LiveEvent) -> None:
        if self._listener:
            self._listener(event)
        self._sender.submit_call(partial(self._send_event, event))

    def stop(self) -> None:
        self._listener = None
        self._stopped.set()
        self._sender.stop()

    def _send_event(self, event: LiveEvent) -> None:
        message = _Message(sender_id=self._sender_id, event=event)
        self._redis.publish(self._channel, message.model_dump_json())

    def _receive_events(self, listener: LiveEventListener) -> None:
        is_failing = False
        while not self._stopped.is_set():
            try:
                with self._redis.pubsub(ignore_subscribe_messages=True) as pubsub:  # type: ignore[no-untyped-call]
                    pubsub.subscribe(self._channel)
                    is_failing = False
                    while not self._stopped.is_set():
                        if message := pubsub.get_message(timeout=STOP_CHECK_INTERVAL_SECONDS):
                            self._deliver_message(message["data"], listener)
            except RedisError as error:
                if not is_failing and not self._stopped.is_set():
                    logger.warning("event_bus_disconnected", error=repr(error))
                is_failing = True
                self._stopped.wait(RECONNECT_DELAY_SECONDS)

    def _deliver_message(self, data: bytes, listener: LiveEventListener) -> None:
        try:
            message = _Message.model_validate_json(data)
        except ValidationError:
            # During an upgrade, a newer process may publish a topic that this one lacks.
            logger.warning("live_event_invalid", channel=self._channel)
            return
        if message.sender_id != self._sender_id:
            listener(message.event)
