"""Best-effort network calls that a request must never wait for."""

import queue
import threading
from collections.abc import Callable
from contextlib import suppress

import structlog

MAX_PENDING_CALL_COUNT = 10_000
FLUSH_TIMEOUT_SECONDS = 5

logger = structlog.get_logger()


class BackgroundSender:
    """Runs calls in order on one thread. Drops them when it is full or the service fails."""

    def __init__(self, service_name: str) -> None:
        self._service_name = service_name
        self._calls: queue.Queue[Callable[[], object]] = queue.Queue(MAX_PENDING_CALL_COUNT)
        self._is_failing = False
        self._is_stopped = False
        self._thread = threading.Thread(target=self._run_calls, name=service_name, daemon=True)

    def start(self) -> None:
        self._thread.start()

    def submit_call(self, call: Callable[[], object]) -> None:
        with suppress(queue.Full):
            self._calls.put_nowait(call)

    def stop(self) -> None:
        """Wait at most `FLUSH_TIMEOUT_SECONDS` for the pending calls."""
        self._is_stopped = True
        self.submit_call(lambda: None)  # Wakes the thread.
        self._thread.join(FLUSH_TIMEOUT_SECONDS)

    def _run_calls(self) -> None:
        while not (self._is_stopped and self._calls.empty()):
            try:
                self._calls.get()()
            except Exception as error:
                if not self._is_failing:
                    logger.warning("send_failed", service=self._service_name, error=repr(error))
                self._is_failing = True
                self._drop_pending_calls()
            else:
                self._is_failing = False

    def _drop_pending_calls(self) -> None:
        # Each of them would wait for the same timeout.
        for _ in range(self._calls.qsize()):
            self._calls.get_nowait()
