import re

import pytest

from dev.server import page_routes, routes
from tests.support.dev_server import create_client, sign_in

PHONE_CLIENT = ("192.0.2.10", 50000)


@pytest.fixture
def phone(client):
    """An in-process client that reports the address of another machine."""
    phone = create_client(client.app.app, PHONE_CLIENT)
    phone.portal = client.portal
    return phone


def test_every_dev_route_but_pushes_refuses_another_machine(phone):
    statuses = {
        phone.request(method, re.sub(r"{\w+}", "value", route.path)).status_code
        for route in [*routes.loopback_router.routes, *page_routes.router.routes]
        for method in route.methods
    }

    assert statuses == {403}


def test_another_machine_reads_its_pushes_with_a_token(client, phone, login):
    assert phone.get("/dev/pushes").status_code == 401
    assert phone.get("/dev/pushes", headers=sign_in(client, login)).status_code == 200


@pytest.mark.parametrize(
    "headers", [{"Host": "example.com"}, {"Origin": "https://localhost.example.com"}]
)
def test_page_of_another_site_is_refused(client, headers):
    assert client.post("/dev/cardholders", headers=headers).status_code == 403


def test_preview_on_localhost_may_read_retry_after(client):
    headers = client.get("/health", headers={"Origin": "http://localhost:8081"}).headers

    assert headers["access-control-allow-origin"] == "http://localhost:8081"
    assert headers["access-control-expose-headers"] == "Retry-After"


def test_other_origins_get_no_cors_permission(client):
    headers = client.get("/health", headers={"Origin": "https://example.com"}).headers

    assert "access-control-allow-origin" not in headers


def test_only_the_files_of_the_page_are_served(client):
    assert "Processor simulator" in client.get("/dev").text
    assert client.get("/dev/page/routes.py").status_code == 404
