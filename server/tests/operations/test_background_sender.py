import threading
from functools import partial

from alder.core.background_sender import MAX_PENDING_CALL_COUNT, BackgroundSender
from tests.support.waiting import wait_until


def raise_outage():
    raise ConnectionError("service is down")


def test_stop_waits_for_the_pending_calls():
    sender, values = BackgroundSender("test"), []
    for value in range(3):
        sender.submit_call(partial(values.append, value))
    sender.start()

    sender.stop()

    assert values == [0, 1, 2]


def test_full_sender_drops_calls_instead_of_blocking():
    sender, values = BackgroundSender("test"), []
    for value in range(MAX_PENDING_CALL_COUNT + 5):
        sender.submit_call(partial(values.append, value))
    sender.start()

    sender.stop()

    assert len(values) == MAX_PENDING_CALL_COUNT


def test_failure_drops_the_pending_calls_but_not_later_ones():
    sender, values, was_sent = BackgroundSender("test"), [], threading.Event()
    sender.submit_call(raise_outage)
    sender.submit_call(partial(values.append, "pending"))
    sender.start()

    wait_until(lambda: sender.submit_call(was_sent.set) or was_sent.is_set())

    sender.stop()
    assert values == []
