from datetime import timedelta

import pytest
from sqlalchemy import select

from alder.transactions.models import CardMerchant, ProcessorMessage
from tests.support.card_requests import (
    block_merchant,
    change_controls,
    create_travel_notice,
    list_alerts,
    list_items,
    list_statuses_and_amounts,
    set_frozen,
)
from tests.support.processor import COFFEE_SHOP, GAS_STATION, post_signed

APPROVED = {"approved": True, "declineReason": None}
CALIFORNIA_SHOP = COFFEE_SHOP | {"region": "CA", "lat": 37.77, "lng": -122.42}


def share_portland_position(cardholder):
    change_controls(cardholder, locationMode="nearPhone")
    position = {"lat": 45.52, "lng": -122.68, "accuracyMeters": 20}
    cardholder.api.put("/me/position", json=position).raise_for_status()


def test_approved_purchase_is_recorded_as_pending(cardholder):
    assert cardholder.traffic.authorize_purchase(2000) == APPROVED
    assert list_statuses_and_amounts(cardholder) == [("pending", 2000)]


def test_frozen_card_declines(cardholder):
    set_frozen(cardholder)

    assert cardholder.traffic.authorize_purchase() == {"approved": False, "declineReason": "frozen"}


def test_unfrozen_card_approves_again(cardholder):
    set_frozen(cardholder)
    set_frozen(cardholder, False)

    assert cardholder.traffic.authorize_purchase() == APPROVED


@pytest.mark.parametrize(
    ("server_settings", "expected"),
    [({}, "frozen"), ({"frozen_card_allows_recurring": True}, None)],
)
def test_recurring_charge_on_a_frozen_card_follows_the_setting(cardholder, expected):
    set_frozen(cardholder)

    assert cardholder.traffic.authorize_purchase(isRecurring=True)["declineReason"] == expected


def test_unlinked_card_is_approved_and_nothing_is_stored(server, cardholder):
    assert cardholder.traffic.authorize_purchase(processorCardId="card_unlinked") == APPROVED
    with server.database.read() as session:
        assert session.scalars(select(ProcessorMessage)).all() == []


def test_repeated_authorization_has_one_effect_and_its_first_answer(cardholder):
    ids = {"id": "msg_1", "transactionId": "txn_1"}
    cardholder.traffic.authorize_purchase(2000, **ids)
    set_frozen(cardholder)

    assert cardholder.traffic.authorize_purchase(2000, **ids) == APPROVED
    assert list_statuses_and_amounts(cardholder) == [("pending", 2000)]


def test_repeated_decline_raises_one_alert(cardholder):
    set_frozen(cardholder)

    for _ in range(2):
        cardholder.traffic.authorize_purchase(id="msg_1", transactionId="txn_1")

    assert len(list_alerts(cardholder, "declined")) == 1


def test_blocked_category_declines_with_an_alert_that_names_the_rule(cardholder):
    change_controls(cardholder, blockedCategories=["gas"])

    decision = cardholder.traffic.authorize_purchase(merchant=GAS_STATION)

    [alert] = list_alerts(cardholder, "declined")
    assert decision["declineReason"] == "category"
    assert alert["details"]["violations"] == [{"rule": "category", "category": "gas"}]


def test_merchant_block_declines_only_that_merchant(cardholder):
    cardholder.traffic.authorize_purchase()
    block_merchant(cardholder, COFFEE_SHOP["id"])

    assert cardholder.traffic.authorize_purchase()["declineReason"] == "merchant"
    assert cardholder.traffic.authorize_purchase(merchant=GAS_STATION) == APPROVED


@pytest.mark.parametrize(
    ("occurred_at", "expected"),
    [
        ("2026-04-20T06:59:00Z", "location"),
        ("2026-04-20T07:00:00Z", None),
        ("2026-04-23T06:59:00Z", None),
        ("2026-04-23T07:00:00Z", "location"),
    ],
)
def test_travel_notice_covers_its_local_dates_inclusively(cardholder, occurred_at, expected):
    change_controls(cardholder, locationMode="region")
    create_travel_notice(cardholder, ["US-CA"], "2026-04-20", "2026-04-22")

    decision = cardholder.traffic.authorize_purchase(
        merchant=CALIFORNIA_SHOP, occurredAt=occurred_at
    )

    assert decision["declineReason"] == expected


def test_cancelled_travel_notice_covers_nothing(cardholder):
    change_controls(cardholder, locationMode="region")
    notice = create_travel_notice(cardholder, ["US-CA"], "2026-04-15", "2026-04-22")
    cardholder.api.delete(f"/travel-notices/{notice['id']}").raise_for_status()

    decision = cardholder.traffic.authorize_purchase(merchant=CALIFORNIA_SHOP)

    assert decision["declineReason"] == "location"


@pytest.mark.parametrize("spelling", [{"country": "usa", "region": "or"}, {"region": "Oregon"}])
def test_other_spellings_of_a_home_state_are_approved(cardholder, spelling):
    change_controls(cardholder, locationMode="region", internationalAllowed=False)

    assert cardholder.traffic.authorize_purchase(merchant=COFFEE_SHOP | spelling) == APPROVED


def test_near_phone_mode_judges_by_the_uploaded_position(cardholder):
    share_portland_position(cardholder)

    assert cardholder.traffic.authorize_purchase() == APPROVED
    assert not cardholder.traffic.authorize_purchase(merchant=CALIFORNIA_SHOP)["approved"]


def test_stale_position_approves_with_an_alert(server, cardholder):
    share_portland_position(cardholder)
    server.clock.advance_time(timedelta(hours=25))

    assert cardholder.traffic.authorize_purchase(merchant=CALIFORNIA_SHOP) == APPROVED
    assert len(list_alerts(cardholder, "locationUnverified")) == 1


def test_approved_verification_is_not_listed_but_marks_the_merchant(server, cardholder):
    cardholder.traffic.authorize_purchase(0, isCardOnFile=True)

    assert list_items(cardholder, "/transactions") == []
    with server.database.read() as session:
        assert session.scalars(select(CardMerchant.stores_card)).all() == [True]


def test_declined_verification_is_listed(cardholder):
    set_frozen(cardholder)

    cardholder.traffic.authorize_purchase(0)

    assert list_statuses_and_amounts(cardholder) == [("declined", 0)]


@pytest.mark.parametrize(
    "fields",
    [
        {"lat": "north"},
        {"lat": 91},
        {"lng": float("nan")},
        {"city": 17},
        {"city": "Port\x00land\ud800"},
        {"address": "x" * 5000},
        {"phone": {"number": 1}},
        {"region": ["OR"]},
        {"website": "https://example.com/\ud800"},
        {"unknownField": True},
    ],
    ids=lambda fields: next(iter(fields)),
)
def test_malformed_optional_merchant_field_never_fails_a_purchase(cardholder, fields):
    assert cardholder.traffic.authorize_purchase(merchant=COFFEE_SHOP | fields) == APPROVED


def test_only_web_addresses_and_dialable_numbers_are_kept(cardholder):
    merchant = COFFEE_SHOP | {"website": "javascript:alert(1)", "phone": "*21*5035550142#"}
    cardholder.traffic.authorize_purchase(merchant=merchant, transactionId="txn_1")

    detail = cardholder.api.get("/transactions/txn_1").json()

    assert (detail["merchant"]["website"], detail["merchant"]["phone"]) == (None, None)


@pytest.mark.parametrize(
    ("fields", "expected"),
    [
        ({"amountCents": -1}, "amountCents=-1"),
        ({"amountCents": 20.5}, "amountCents=20.5"),
        ({"occurredAt": "2026-04-15T12:00:00"}, "occurredAt='2026-04-15T12:00:00'"),
        ({"merchant": COFFEE_SHOP | {"country": "Narnia"}}, "merchant.country='Narnia'"),
    ],
)
def test_invalid_required_field_is_named_with_its_value(server, cardholder, fields, expected):
    message = cardholder.traffic.build_message(**fields)

    response = post_signed(server.client, "/processor/authorizations", message)

    assert response.status_code == 422
    assert expected in response.json()["message"]


def test_authorization_with_the_id_of_an_event_is_refused(server, cardholder):
    cardholder.traffic.send_transaction_event("declined", id="msg_1")
    set_frozen(cardholder)
    message = cardholder.traffic.build_message(id="msg_1")

    response = post_signed(server.client, "/processor/authorizations", message)

    assert (response.status_code, response.json().get("code")) == (409, "message_id_conflict")
