import pytest

from alder.core.live_events import LiveEvent
from tests.support.accounts import Account


@pytest.fixture
def account(server):
    return Account(server, username="maya", email="maya@example.com")


@pytest.fixture
def device(server, account):
    return server.create_device(account.user.id)


@pytest.fixture
def live_topics(server):
    """The topics of the live events that are emitted during the test."""
    topics = []
    server.database.add_commit_listener(LiveEvent, lambda event: topics.append(event.topic))
    return topics
