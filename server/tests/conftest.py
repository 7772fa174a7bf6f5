import pytest
from hypothesis import HealthCheck, settings

from alder.core.migrations import migrate_database
from tests.support.databases import create_database
from tests.support.server import AlderServer

settings.register_profile(
    "seeded",
    derandomize=True,
    deadline=None,
    suppress_health_check=[HealthCheck.function_scoped_fixture, HealthCheck.too_slow],
)
settings.load_profile("seeded")


@pytest.fixture(scope="session")
def template_database_url(tmp_path_factory):
    with create_database(tmp_path_factory.mktemp("template")) as url:
        migrate_database(url)
        yield url


@pytest.fixture
def database_url(template_database_url, tmp_path):
    with create_database(tmp_path, template_url=template_database_url) as url:
        yield url


@pytest.fixture
def server_settings():
    """Override or parametrize this fixture to change the server's `Settings`."""
    return {}


@pytest.fixture
def server(database_url, tmp_path, server_settings):
    server = AlderServer(database_url, tmp_path, **server_settings)
    with server.client:
        yield server


@pytest.fixture
def cardholder(server):
    return server.create_cardholder()
