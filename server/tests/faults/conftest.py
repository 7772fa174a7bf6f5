from contextlib import ExitStack

import pytest

from tests.support.broker import open_broker
from tests.support.deployment import Deployment


@pytest.fixture
def server(server):
    """The in-process server only arranges and inspects data, in real time like the processes."""
    server.clock.set_now(None)
    return server


@pytest.fixture
def deployment(server, tmp_path):
    with ExitStack() as stack:
        yield Deployment(server, tmp_path, stack)


@pytest.fixture
def broker():
    with open_broker() as broker:
        yield broker


@pytest.fixture
def scaled_deployment(broker, deployment):
    deployment.use_broker(broker)
    return deployment
