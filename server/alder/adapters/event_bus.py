"""Carries live events from the process that committed to the processes that hold WebSockets."""

from collections.abc import Callable
from typing import Protocol

from alder.core.live_events import LiveEvent

LiveEventListener = Callable[[LiveEvent], None]


class EventBus(Protocol):
    def start(self, listener: LiveEventListener | None = None) -> None:
        """Call `listener`, from any thread, with each event that any process publishes.

        A process that only publishes passes none.
        """

    def publish_event(self, event: LiveEvent) -> None:
        """Publish without blocking. Delivery is best effort."""

    def stop(self) -> None: ...


class InMemoryEventBus:
    """The bus of a single server process."""

    def __init__(self) -> None:
        self._listener: LiveEventListener | None = None

    def start(self, listener: LiveEventListener | None = None) -> None:
        self._listener = listener

    def publish_event(self, event: LiveEvent) -> None:
        if self._listener:
            self._listener(event)

    def stop(self) -> None:
        self._listener = None
