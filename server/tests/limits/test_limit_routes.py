from concurrent.futures import ThreadPoolExecutor

import pytest

from alder.limits import service
from tests.support.card_settings import close_card, list_audit_entries, post_limit


@pytest.fixture
def limit_path(cardholder):
    return f"/limits/{post_limit(cardholder).json()['id']}"


def list_limits(cardholder):
    return cardholder.api.get("/limits", params={"cardId": cardholder.card_id}).json()["items"]


def test_created_limit_is_listed(cardholder):
    response = post_limit(cardholder)

    assert response.status_code == 201
    assert list_limits(cardholder) == [response.json()]


def test_purchases_before_the_limit_count(cardholder):
    cardholder.traffic.post_purchase(6000)
    cardholder.traffic.authorize_purchase(2500)

    assert post_limit(cardholder).json()["usedCents"] == 8500


@pytest.mark.parametrize(("spent_cents", "expected"), [(7999, False), (8000, True)])
def test_limit_is_near_from_80_percent(cardholder, spent_cents, expected):
    cardholder.traffic.authorize_purchase(spent_cents)

    assert post_limit(cardholder).json()["isNearLimit"] is expected


@pytest.mark.parametrize(
    ("period", "expected_instant"),
    [("daily", "2026-04-16T07:00:00Z"), ("monthly", "2026-05-01T07:00:00Z"), ("perTxn", None)],
)
def test_limit_resets_at_local_midnight(cardholder, period, expected_instant):
    assert post_limit(cardholder, period=period).json()["resetsAt"] == expected_instant


def test_merchant_limit_names_its_merchant(cardholder):
    cardholder.traffic.post_purchase()

    limit = post_limit(cardholder, scopeType="merchant", scopeValue="mer_coffee").json()

    assert limit["merchant"]["name"] == "Basalt Coffee"


@pytest.mark.parametrize(
    ("amount_cents", "expected_status"),
    [(99, 422), (100, 201), (10_000_000, 201), (10_000_001, 422), (100.5, 422)],
)
def test_amount_is_from_1_to_100000_dollars(cardholder, amount_cents, expected_status):
    assert post_limit(cardholder, amountCents=amount_cents).status_code == expected_status


@pytest.mark.parametrize("scope_type", ["category", "merchant"])
def test_unknown_scope_is_refused(cardholder, scope_type):
    response = post_limit(cardholder, scopeType=scope_type, scopeValue="dining")

    assert (response.status_code, response.json()["code"]) == (422, f"unknown_{scope_type}")


def test_one_scope_takes_one_limit_per_period(cardholder, limit_path):
    assert post_limit(cardholder, amountCents=500).json()["code"] == "limit_exists"
    assert post_limit(cardholder, period="daily").status_code == 201


def test_parallel_duplicates_create_one_limit(cardholder):
    with ThreadPoolExecutor(8) as executor:
        responses = list(executor.map(lambda _: post_limit(cardholder), range(8)))

    assert sorted(response.status_code for response in responses) == [201] + [409] * 7


def test_limit_count_is_bounded(cardholder, limit_path, monkeypatch):
    monkeypatch.setattr(service, "MAX_LIMIT_COUNT", 1)

    assert post_limit(cardholder, period="daily").json()["code"] == "too_many_limits"


@pytest.mark.parametrize("method", ["PATCH", "PUT"])
def test_update_keeps_the_absent_fields(cardholder, limit_path, method):
    cardholder.api.request(method, limit_path, json={"amountCents": 25_000})

    limit = cardholder.api.get(limit_path).json()
    assert (limit["amountCents"], limit["period"]) == (25_000, "monthly")


def test_update_cannot_duplicate_another_limit(cardholder, limit_path):
    post_limit(cardholder, period="daily")

    assert cardholder.api.patch(limit_path, json={"period": "daily"}).status_code == 409


def test_raised_limit_warns_again_at_its_new_80_percent(cardholder, limit_path):
    cardholder.traffic.authorize_purchase(8500)
    cardholder.api.patch(limit_path, json={"amountCents": 20_000})

    cardholder.traffic.authorize_purchase(8500)

    alerts = cardholder.api.get("/alerts").json()["items"]
    assert [alert["type"] for alert in alerts] == ["overLimit", "overLimit"]


def test_deleted_limit_declines_nothing(cardholder, limit_path):
    cardholder.traffic.authorize_purchase(9000)

    assert cardholder.api.delete(limit_path).status_code == 204

    assert cardholder.traffic.authorize_purchase(9000)["approved"]


def test_each_change_is_audited(server, cardholder, limit_path):
    cardholder.api.patch(limit_path, json={"amountCents": 500})
    cardholder.api.delete(limit_path)

    details = {"category": "restaurants", "period": "monthly"}
    assert list_audit_entries(server) == [
        ("limitCreated", details | {"amountCents": 10_000}),
        ("limitUpdated", details | {"amountCents": 500}),
        ("limitDeleted", details | {"amountCents": 500}),
    ]


def test_closed_card_refuses_a_limit(server, cardholder):
    close_card(server, cardholder.card_id)

    assert post_limit(cardholder).json()["code"] == "card_closed"


@pytest.mark.parametrize("method", ["GET", "PATCH", "DELETE"])
def test_another_user_cannot_reach_a_limit(server, limit_path, method):
    assert server.create_cardholder().api.request(method, limit_path, json={}).status_code == 404


def test_another_user_cannot_list_or_add_limits(server, cardholder):
    other = server.create_cardholder()

    assert other.api.get("/limits", params={"cardId": cardholder.card_id}).status_code == 404
    assert post_limit(other, cardId=cardholder.card_id).status_code == 404
