import pytest

from dev.server import storage
from tests.support.databases import create_database
from tests.support.dev_server import run_dev_server


@pytest.fixture
def empty_database_url(tmp_path, monkeypatch):
    # The state of a PostgreSQL database would otherwise go to dev/.data.
    monkeypatch.setattr(storage, "DEFAULT_DATA_DIRECTORY", tmp_path)
    with create_database(tmp_path) as url:
        yield url


@pytest.fixture
def client(empty_database_url):
    with run_dev_server(empty_database_url) as client:
        yield client


@pytest.fixture
def login(client):
    return client.post("/dev/cardholders").json()
