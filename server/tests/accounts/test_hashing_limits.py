import threading
from concurrent.futures import ThreadPoolExecutor, as_completed
from contextlib import contextmanager
from itertools import islice

import bcrypt

from alder.api import hashing_limits
from alder.api.hashing_limits import MAX_SIGN_IN_HASH_COUNT
from tests.support.accounts import PASSWORD, get_error

REQUEST_COUNT = 60
"""More than the 40 threads on which the server runs its routes."""
TIMEOUT_SECONDS = 30


@contextmanager
def block_sign_ins(account, monkeypatch):
    """Start a burst of sign-ins whose hashes do not end; yield the futures of its responses."""
    has_started = threading.Semaphore(0)
    can_finish = threading.Event()

    def block_hash(*_arguments):
        has_started.release()
        can_finish.wait(TIMEOUT_SECONDS)
        return b""

    monkeypatch.setattr(bcrypt, "hashpw", block_hash)
    with ThreadPoolExecutor(REQUEST_COUNT) as pool:
        futures = [
            pool.submit(account.post_login, username=f"unknown-{index}")
            for index in range(REQUEST_COUNT)
        ]
        try:
            for _ in range(MAX_SIGN_IN_HASH_COUNT):
                assert has_started.acquire(timeout=TIMEOUT_SECONDS)
            yield futures
        finally:
            can_finish.set()


def test_burst_of_sign_ins_leaves_unlock_and_freeze_working(server, account, device, monkeypatch):
    card, _ = server.create_card(account.user)

    with block_sign_ins(account, monkeypatch) as futures:
        unlock = device.api.post("/auth/unlock", json={"password": PASSWORD})
        freeze = device.api.patch(f"/cards/{card.id}/freeze", json={"frozen": True})
        assert not any(future.done() for future in futures)

    assert (unlock.status_code, freeze.status_code) == (204, 200)


def test_sign_ins_beyond_the_limit_time_out_without_hashing(account, monkeypatch):
    monkeypatch.setattr(hashing_limits, "QUEUE_TIMEOUT_SECONDS", 0.01)
    expected_count = REQUEST_COUNT - MAX_SIGN_IN_HASH_COUNT

    with block_sign_ins(account, monkeypatch) as futures:
        finished = islice(as_completed(futures, TIMEOUT_SECONDS), expected_count)
        errors = [get_error(future.result()) for future in finished]

    assert errors == [(503, "server_busy")] * expected_count
    assert account.post_login().status_code == 200
