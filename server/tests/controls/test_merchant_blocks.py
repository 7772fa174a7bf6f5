from datetime import timedelta

import pytest

from tests.support.card_settings import list_audit_entries
from tests.support.processor import COFFEE_SHOP, GAS_STATION
from tests.support.server import START_TIME


@pytest.fixture
def blocks_path(cardholder):
    cardholder.traffic.post_purchase()
    return f"/cards/{cardholder.card_id}/merchant-blocks"


def search_merchant_ids(cardholder, search=""):
    response = cardholder.api.get(
        f"/cards/{cardholder.card_id}/merchants", params={"search": search}
    )
    return [item["id"] for item in response.json()["items"]]


def test_blocked_merchant_is_listed(cardholder, blocks_path):
    cardholder.api.put(f"{blocks_path}/mer_coffee")

    [block] = cardholder.api.get(blocks_path).json()["items"]

    assert block["merchant"] == {
        "id": "mer_coffee",
        "name": "Basalt Coffee",
        "logoUrl": None,
        "category": "restaurants",
    }


def test_blocked_merchant_is_declined(cardholder, blocks_path):
    cardholder.api.put(f"{blocks_path}/mer_coffee")

    assert cardholder.traffic.authorize_purchase()["declineReason"] == "merchant"


def test_unblocked_merchant_is_approved(cardholder, blocks_path):
    cardholder.api.put(f"{blocks_path}/mer_coffee")

    cardholder.api.delete(f"{blocks_path}/mer_coffee")

    assert cardholder.traffic.authorize_purchase()["approved"]


def test_repeated_requests_succeed_and_are_audited_once(server, cardholder, blocks_path):
    for method in ("PUT", "PUT", "DELETE", "DELETE"):
        cardholder.api.request(method, f"{blocks_path}/mer_coffee").raise_for_status()

    assert list_audit_entries(server) == [
        ("merchantBlocked", {"merchantName": "Basalt Coffee"}),
        ("merchantUnblocked", {"merchantName": "Basalt Coffee"}),
    ]


def test_merchant_id_may_contain_a_slash(cardholder, blocks_path):
    cardholder.traffic.post_purchase(merchant=COFFEE_SHOP | {"id": "acquirer/42"})

    assert cardholder.api.put(f"{blocks_path}/acquirer%2F42").status_code == 204


def test_merchant_of_another_card_cannot_be_blocked(server, cardholder, blocks_path):
    server.create_cardholder().traffic.post_purchase(merchant=GAS_STATION)

    assert cardholder.api.put(f"{blocks_path}/mer_fuel").status_code == 404


@pytest.mark.parametrize("method", ["PUT", "DELETE"])
def test_another_user_cannot_change_a_block(server, blocks_path, method):
    response = server.create_cardholder().api.request(method, f"{blocks_path}/mer_coffee")

    assert response.status_code == 404


def test_merchants_are_listed_most_recent_first(cardholder):
    cardholder.traffic.post_purchase(occurredAt=(START_TIME - timedelta(days=1)).isoformat())
    cardholder.traffic.post_purchase(merchant=GAS_STATION)

    assert search_merchant_ids(cardholder) == ["mer_fuel", "mer_coffee"]


@pytest.mark.parametrize(
    ("search", "expected_ids"), [(" cafe ", ["mer_cafe"]), ("LUMIÈRE", ["mer_cafe"]), ("%", [])]
)
def test_merchant_search_ignores_case_and_accents(cardholder, search, expected_ids):
    cardholder.traffic.post_purchase()
    cardholder.traffic.post_purchase(
        merchant=COFFEE_SHOP | {"id": "mer_cafe", "name": "CAFÉ LUMIÈRE"}
    )

    assert search_merchant_ids(cardholder, search) == expected_ids
