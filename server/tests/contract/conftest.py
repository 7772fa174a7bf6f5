import pytest

from tests.support.api_examples import ExampleUser
from tests.support.databases import create_database
from tests.support.server import AlderServer


@pytest.fixture(scope="module")
def server(template_database_url, tmp_path_factory):
    """One server for a module's many cases, each of which has its own users."""
    directory = tmp_path_factory.mktemp("contract")
    with create_database(directory, template_url=template_database_url) as database_url:
        server = AlderServer(database_url, directory)
        with server.client:
            yield server


@pytest.fixture
def owner(server):
    return ExampleUser(server)
