"""Hands live events, from any thread, to the WebSockets of this process."""

import asyncio
import threading
from collections.abc import Iterator
from contextlib import contextmanager, suppress

from alder.core.live_events import LiveEvent, LiveTopic


class LiveSubscription:
    """The topics that one socket has yet to send. As a set, they are bounded for a slow client."""

    def __init__(self) -> None:
        self._loop = asyncio.get_running_loop()
        self._lock = threading.Lock()
        self._topics: set[LiveTopic] = set()
        self._has_topics = asyncio.Event()

    def add_topic(self, topic: LiveTopic) -> None:
        with self._lock:
            if not self._topics:
                self._loop.call_soon_threadsafe(self._has_topics.set)
            self._topics.add(topic)

    async def take_topics(self, *, timeout_seconds: float) -> set[LiveTopic]:
        """Wait for a topic, then remove and return all that are pending; none after a timeout."""
        with suppress(TimeoutError):
            await asyncio.wait_for(self._has_topics.wait(), timeout_seconds)
        self._has_topics.clear()
        with self._lock:
            topics, self._topics = self._topics, set()
        return topics


class LiveSubscriptions:
    def __init__(self) -> None:
        # Only the event loop writes, and it replaces a user's set, so readers need no lock.
        self._subscriptions_by_user_id: dict[str, frozenset[LiveSubscription]] = {}

    @contextmanager
    def subscribe_user(self, user_id: str) -> Iterator[LiveSubscription]:
        subscription = LiveSubscription()
        self._subscriptions_by_user_id[user_id] = self._get_subscriptions(user_id) | {subscription}
        try:
            yield subscription
        finally:
            if remaining := self._get_subscriptions(user_id) - {subscription}:
                self._subscriptions_by_user_id[user_id] = remaining
            else:
                del self._subscriptions_by_user_id[user_id]

    def deliver_event(self, event: LiveEvent) -> None:
        for subscription in self._get_subscriptions(event.user_id):
            subscription.add_topic(event.topic)

    def _get_subscriptions(self, user_id: str) -> frozenset[LiveSubscription]:
        return self._subscriptions_by_user_id.get(user_id, frozenset())
