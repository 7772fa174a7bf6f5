"""The Redis at ALDER_TEST_REDIS_URL. A test touches only the keys of its own random prefix."""

import os
import uuid
from contextlib import contextmanager
from importlib.util import find_spec

import httpx
import pytest
from redis import Redis

from alder.adapters.redis_event_bus import get_channel_name
from tests.support.service_servers import LOOPBACK_ADDRESS
from tests.support.tcp_relay import run_tcp_relay

REDIS_URL = os.environ.get("ALDER_TEST_REDIS_URL")
DEFAULT_REDIS_PORT = 6379


class Broker:
    """`url` leads through `relay`, so an outage affects no other client of this Redis."""

    def __init__(self, redis, relay):
        self.relay = relay
        self.url = str(httpx.URL(REDIS_URL).copy_with(host=LOOPBACK_ADDRESS, port=relay.port))
        self.prefix = f"alder-test-{uuid.uuid4().hex}"
        self._redis = redis

    def count_messages(self, queue):
        return self._redis.llen(f"{self.prefix}:{queue}")

    def count_subscribers(self):
        [(_, subscriber_count)] = self._redis.pubsub_numsub(get_channel_name(self.prefix))
        return subscriber_count

    def publish_message(self, data):
        self._redis.publish(get_channel_name(self.prefix), data)

    def delete_keys(self):
        for key in self._redis.scan_iter(f"{self.prefix}:*"):
            self._redis.delete(key)


@contextmanager
def open_broker():
    if not REDIS_URL:
        pytest.skip("ALDER_TEST_REDIS_URL is not set")
    assert find_spec("celery"), "ALDER_TEST_REDIS_URL needs requirements/worker.txt installed"
    url = httpx.URL(REDIS_URL)
    with (
        Redis.from_url(REDIS_URL) as redis,
        run_tcp_relay(url.port or DEFAULT_REDIS_PORT, url.host) as relay,
    ):
        broker = Broker(redis, relay)
        try:
            yield broker
        finally:
            relay.refuse_traffic()
            broker.delete_keys()
