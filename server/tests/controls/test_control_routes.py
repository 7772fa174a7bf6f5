from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest

from tests.support.card_settings import close_card, get_controls, list_audit_entries, put_controls
from tests.support.processor import GAS_STATION
from tests.support.server import START_TIME


def test_new_card_allows_everything(cardholder):
    controls = get_controls(cardholder, cardholder.card_id)

    assert controls == {
        "cardId": cardholder.card_id,
        "version": 1,
        "locationMode": "anywhere",
        "radiusKm": None,
        "blockedCategories": [],
        "onlineAllowed": True,
        "internationalAllowed": True,
        "updatedAt": "2026-04-15T19:00:00Z",
        "homeStates": ["OR", "WA"],
        "positionSource": None,
    }


def test_saved_controls_are_returned_with_the_next_version(cardholder):
    fields = {"locationMode": "region", "blockedCategories": ["gas"], "onlineAllowed": False}

    saved = put_controls(cardholder, cardholder.card_id, **fields).json()

    assert saved == saved | fields | {"version": 2}
    assert get_controls(cardholder, cardholder.card_id) == saved


def test_stale_version_is_refused_and_changes_nothing(cardholder):
    put_controls(cardholder, cardholder.card_id, blockedCategories=["gas"])

    response = put_controls(cardholder, cardholder.card_id, version=1, blockedCategories=[])

    assert (response.status_code, response.json()["code"]) == (409, "stale_version")
    assert get_controls(cardholder, cardholder.card_id)["blockedCategories"] == ["gas"]


def test_parallel_saves_of_one_version_accept_exactly_one(cardholder):
    def save_controls(_):
        return put_controls(cardholder, cardholder.card_id, version=1, onlineAllowed=False)

    with ThreadPoolExecutor(8) as executor:
        responses = list(executor.map(save_controls, range(8)))

    assert sorted(response.status_code for response in responses) == [200] + [409] * 7


def test_repeated_categories_are_stored_once(cardholder):
    response = put_controls(cardholder, cardholder.card_id, blockedCategories=["atm", "gas", "atm"])

    assert response.json()["blockedCategories"] == ["gas", "atm"]


@pytest.mark.parametrize(("radius_km", "expected_km"), [(None, 50), (1, 1), (100, 100)])
def test_near_phone_radius_defaults_to_50_km(cardholder, radius_km, expected_km):
    response = put_controls(
        cardholder, cardholder.card_id, locationMode="nearPhone", radiusKm=radius_km
    )

    assert response.json()["radiusKm"] == expected_km


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("radiusKm", 0),
        ("radiusKm", 101),
        ("radiusKm", 2.5),
        ("locationMode", "nearby"),
        ("blockedCategories", ["fuel"]),
        ("onlineAllowed", None),
    ],
)
def test_invalid_value_is_refused_by_name(cardholder, field, value):
    response = put_controls(cardholder, cardholder.card_id, **{field: value})

    assert response.status_code == 422
    assert response.json()["message"].startswith(field)


def test_audit_event_holds_only_the_changed_values(server, cardholder):
    put_controls(cardholder, cardholder.card_id, blockedCategories=["gas"])

    put_controls(cardholder, cardholder.card_id, blockedCategories=["atm"], onlineAllowed=False)

    assert list_audit_entries(server)[-1] == (
        "controlsChanged",
        {"blockedCategories": ["atm"], "unblockedCategories": ["gas"], "onlineAllowed": False},
    )


def test_save_without_a_change_is_not_audited(server, cardholder):
    put_controls(cardholder, cardholder.card_id).raise_for_status()

    assert list_audit_entries(server) == []


def test_closed_card_refuses_changes(server, cardholder):
    close_card(server, cardholder.card_id)

    response = put_controls(cardholder, cardholder.card_id, onlineAllowed=False)

    assert (response.status_code, response.json()["code"]) == (409, "card_closed")


def test_another_user_cannot_change_the_controls(server, cardholder):
    body = get_controls(cardholder, cardholder.card_id)

    response = server.create_cardholder().api.put(f"/cards/{body['cardId']}/controls", json=body)

    assert response.status_code == 404


@pytest.mark.parametrize(
    "path", ["controls", "category-usage", "merchants", "merchant-blocks", "subscription-checks"]
)
def test_another_user_cannot_read_the_card(server, cardholder, path):
    response = server.create_cardholder().api.get(f"/cards/{cardholder.card_id}/{path}")

    assert response.status_code == 404


def test_category_usage_counts_approved_purchases_of_the_last_90_days(cardholder):
    traffic = cardholder.traffic
    traffic.post_purchase(occurredAt=(START_TIME - timedelta(days=91)).isoformat())
    traffic.post_purchase(occurredAt=(START_TIME - timedelta(days=89)).isoformat())
    traffic.authorize_purchase()
    traffic.send_transaction_event("refunded")
    put_controls(cardholder, cardholder.card_id, blockedCategories=["gas"])
    traffic.authorize_purchase(merchant=GAS_STATION)

    items = cardholder.api.get(f"/cards/{cardholder.card_id}/category-usage").json()["items"]

    counts = {item["category"]: item["purchaseCount"] for item in items}
    assert (counts["restaurants"], counts["gas"], len(counts)) == (2, 0, 14)
