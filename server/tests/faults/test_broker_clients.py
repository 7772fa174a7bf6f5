"""The Celery runner and the Redis event bus alone, against a real Redis."""

import queue
import ssl
from contextlib import ExitStack

import pytest

from alder.adapters.redis_event_bus import RedisEventBus
from alder.core.live_events import LiveEvent
from alder.handlers.registry import create_job_executor
from alder.scheduler import sweep_jobs
from tests.support.card_requests import set_frozen
from tests.support.service_servers import TIMEOUT_SECONDS
from tests.support.waiting import wait_until

pytestmark = pytest.mark.broker

FIRST_EVENT = LiveEvent("user-1", "cards")
SECOND_EVENT = LiveEvent("user-2", "alerts")


@pytest.fixture
def celery_runner_module(broker):
    return pytest.importorskip("alder.jobs.celery_runner")


@pytest.fixture
def runner(celery_runner_module, broker, server):
    celery_app = celery_runner_module.create_celery_app(broker.url, prefix=broker.prefix)
    runner = celery_runner_module.CeleryJobRunner(celery_app, create_job_executor(server.context))
    runner.start()
    yield runner
    runner.stop()


@pytest.fixture
def start_bus(broker):
    """Return a function that starts a bus, and returns it with the queue of its events."""
    with ExitStack() as stack:

        def start_subscribed_bus():
            subscriber_count = broker.count_subscribers()
            bus, events = RedisEventBus(broker.url, prefix=broker.prefix), queue.Queue()
            bus.start(events.put)
            stack.callback(bus.stop)
            wait_until(lambda: broker.count_subscribers() > subscriber_count)
            return bus, events

        yield start_subscribed_bus


def test_sweeps_without_a_worker_queue_a_job_once(runner, broker, server, cardholder):
    set_frozen(cardholder)

    for _ in range(20):
        sweep_jobs(server.context, runner)
    runner.stop()

    assert wait_until(lambda: broker.count_messages("processor")) == 1


def test_sweep_repeats_a_message_that_redis_lost(runner, broker, server, cardholder):
    set_frozen(cardholder)
    sweep_jobs(server.context, runner)
    wait_until(lambda: broker.count_messages("processor"))
    broker.delete_keys()

    sweep_jobs(server.context, runner)

    assert wait_until(lambda: broker.count_messages("processor")) == 1


def test_tls_connection_verifies_the_certificate(celery_runner_module):
    celery_app = celery_runner_module.create_celery_app("rediss://127.0.0.1:1/0", prefix="alder")

    assert celery_app.connection_for_write().ssl == {"ssl_cert_reqs": ssl.CERT_REQUIRED}


def test_each_bus_hears_an_event_once(start_bus):
    (first_bus, first_events), (second_bus, second_events) = start_bus(), start_bus()

    first_bus.publish_event(FIRST_EVENT)
    assert second_events.get(timeout=TIMEOUT_SECONDS) == FIRST_EVENT
    second_bus.publish_event(SECOND_EVENT)

    events = [first_events.get(timeout=TIMEOUT_SECONDS) for _ in range(2)]
    assert events == [FIRST_EVENT, SECOND_EVENT]


def test_bus_reconnects_after_an_outage(start_bus, broker):
    (publisher, _), (_, events) = start_bus(), start_bus()
    broker.relay.refuse_traffic()
    wait_until(lambda: broker.relay.refused_count and not broker.count_subscribers())
    broker.relay.resume_traffic()
    wait_until(lambda: broker.count_subscribers() == 2)

    publisher.publish_event(FIRST_EVENT)

    assert events.get(timeout=TIMEOUT_SECONDS) == FIRST_EVENT


def test_bus_skips_a_message_that_it_cannot_read(start_bus, broker):
    (publisher, _), (_, events) = start_bus(), start_bus()
    broker.publish_message(b'{"sender_id": "x", "event": {"user_id": "1", "topic": "newer"}}')

    publisher.publish_event(FIRST_EVENT)

    assert events.get(timeout=TIMEOUT_SECONDS) == FIRST_EVENT
