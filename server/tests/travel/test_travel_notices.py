from datetime import date, datetime

import pytest

from alder.travel import service
from tests.support.card_settings import list_audit_entries, post_notice
from tests.support.server import START_TIME


@pytest.fixture
def notice_path(cardholder):
    return f"/travel-notices/{post_notice(cardholder, note='Wedding').json()['id']}"


def list_notices(cardholder):
    response = cardholder.api.get("/travel-notices", params={"cardId": cardholder.card_id})
    return response.json()["items"]


def file_issuer_notice(server, cardholder, **fields):
    defaults = {
        "issuer_notice_id": "notice_1",
        "destinations": ["MX"],
        "start_date": date(2026, 4, 1),
        "end_date": date(2026, 4, 30),
        "is_cancelled": False,
    }
    with server.database.write() as session:
        return service.apply_issuer_notice(
            session, card_id=cardholder.card_id, now=START_TIME, **defaults | fields
        )


def test_created_notice_is_listed(cardholder):
    response = post_notice(cardholder)

    assert response.status_code == 201
    assert list_notices(cardholder) == [response.json()]


def test_notice_may_start_today_in_the_evening(server, cardholder):
    server.clock.set_now(datetime.fromisoformat("2026-04-15T19:00-07:00"))

    assert post_notice(cardholder, startDate="2026-04-15").json()["status"] == "active"


@pytest.mark.parametrize("end_date", ["2026-04-20", "2026-10-16"])
def test_notice_lasts_1_to_180_days(cardholder, end_date):
    assert post_notice(cardholder, endDate=end_date).status_code == 201


@pytest.mark.parametrize(
    ("field", "value", "expected_code"),
    [
        ("endDate", "2026-04-19", "travel_end_before_start"),
        ("endDate", "2026-10-17", "travel_too_long"),
        ("startDate", "2026-04-14", "travel_start_in_past"),
        ("startDate", "2026-02-30", "invalid_input"),
        ("destinations", [], "invalid_input"),
        (
            "destinations",
            ["AD", "AE", "AF", "AG", "AI", "AL", "AM", "AO", "AR", "AS", "AT"],
            "invalid_input",
        ),
        ("destinations", ["US-ZZ"], "invalid_input"),
        ("note", "x" * 201, "invalid_input"),
    ],
)
def test_invalid_notice_is_refused_and_not_saved(cardholder, field, value, expected_code):
    response = post_notice(cardholder, **{field: value})

    assert (response.status_code, response.json()["code"]) == (422, expected_code)
    assert field in response.json()["message"]
    assert list_notices(cardholder) == []


def test_destinations_are_normalized_and_stored_once(cardholder):
    notice = post_notice(cardholder, destinations=[" us-ca ", "can", "CA", "US-CA"]).json()

    assert notice["destinations"] == ["US-CA", "CA"]


@pytest.mark.parametrize(
    ("instant", "expected_status"),
    [
        ("2026-04-19T23:59-07:00", "scheduled"),
        ("2026-04-20T00:00-07:00", "active"),
        ("2026-04-26T23:59-07:00", "active"),
        ("2026-04-27T00:00-07:00", "ended"),
    ],
)
def test_status_follows_the_local_date(server, cardholder, notice_path, instant, expected_status):
    server.clock.set_now(datetime.fromisoformat(instant))

    assert cardholder.api.get(notice_path).json()["status"] == expected_status


@pytest.mark.parametrize("method", ["PATCH", "PUT"])
def test_active_notice_is_editable_with_its_past_start(server, cardholder, notice_path, method):
    server.clock.set_now(datetime.fromisoformat("2026-04-23T12:00-07:00"))
    body = {"startDate": "2026-04-20", "endDate": "2026-04-30"}

    notice = cardholder.api.request(method, notice_path, json=body).json()

    assert notice == notice | body | {"note": "Wedding", "destinations": ["US-CA"]}


@pytest.mark.parametrize(
    ("field", "expected_code"),
    [("startDate", "travel_start_in_past"), ("endDate", "travel_end_in_past")],
)
def test_edit_cannot_move_a_date_to_the_past(server, cardholder, notice_path, field, expected_code):
    server.clock.set_now(datetime.fromisoformat("2026-04-23T12:00-07:00"))

    response = cardholder.api.patch(notice_path, json={field: "2026-04-22"})

    assert response.json()["fields"] == {field: expected_code}


@pytest.mark.parametrize("note", [None, "  "])
def test_blank_note_removes_the_note(cardholder, notice_path, note):
    assert cardholder.api.patch(notice_path, json={"note": note}).json()["note"] is None


@pytest.mark.parametrize("method", ["PATCH", "DELETE"])
def test_ended_notice_cannot_change(server, cardholder, notice_path, method):
    server.clock.set_now(datetime.fromisoformat("2026-04-27T00:00-07:00"))

    assert cardholder.api.request(method, notice_path, json={}).status_code == 409


def test_cancelled_notice_stays_listed_and_cannot_be_edited(cardholder, notice_path):
    cardholder.api.delete(notice_path)

    assert [notice["status"] for notice in list_notices(cardholder)] == ["cancelled"]
    assert cardholder.api.patch(notice_path, json={}).json()["code"] == "travel_notice_closed"


def test_each_change_is_audited_once(server, cardholder, notice_path):
    cardholder.api.patch(notice_path, json={"destinations": ["FR"]})
    cardholder.api.delete(notice_path)
    cardholder.api.delete(notice_path).raise_for_status()

    assert [
        (action, details["destinations"]) for action, details in list_audit_entries(server)
    ] == [
        ("travelNoticeCreated", ["US-CA"]),
        ("travelNoticeUpdated", ["FR"]),
        ("travelNoticeCancelled", ["FR"]),
    ]


def test_own_notices_come_first_and_open_ones_soonest_first(server, cardholder, notice_path):
    file_issuer_notice(server, cardholder)
    cardholder.api.delete(notice_path)
    post_notice(cardholder, destinations=["JP"], startDate="2026-04-25")
    post_notice(cardholder, destinations=["FR"], startDate="2026-04-22")

    destinations = [notice["destinations"] for notice in list_notices(cardholder)]

    assert destinations == [["FR"], ["JP"], ["US-CA"], ["MX"]]


def test_open_notice_count_is_bounded(cardholder, notice_path, monkeypatch):
    monkeypatch.setattr(service, "MAX_OPEN_NOTICE_COUNT", 1)

    assert post_notice(cardholder).json()["code"] == "too_many_travel_notices"


@pytest.mark.parametrize("method", ["PATCH", "DELETE"])
def test_issuer_notice_is_read_only(server, cardholder, method):
    notice = file_issuer_notice(server, cardholder)

    response = cardholder.api.request(method, f"/travel-notices/{notice.id}", json={})

    assert (response.status_code, response.json()["code"]) == (409, "travel_notice_read_only")


def test_issuer_replaces_its_notice_by_id(server, cardholder):
    file_issuer_notice(server, cardholder)

    file_issuer_notice(server, cardholder, destinations=["CA"])

    assert [notice["destinations"] for notice in list_notices(cardholder)] == [["CA"]]


def test_delayed_filing_does_not_revive_a_cancelled_issuer_notice(server, cardholder):
    file_issuer_notice(server, cardholder, is_cancelled=True)

    file_issuer_notice(server, cardholder)

    assert [notice["status"] for notice in list_notices(cardholder)] == ["cancelled"]


@pytest.mark.parametrize("method", ["GET", "PATCH", "DELETE"])
def test_another_user_cannot_reach_a_notice(server, notice_path, method):
    assert server.create_cardholder().api.request(method, notice_path, json={}).status_code == 404


def test_another_user_cannot_list_or_add_notices(server, cardholder):
    other = server.create_cardholder()
    query = {"cardId": cardholder.card_id}

    assert other.api.get("/travel-notices", params=query).status_code == 404
    assert post_notice(other, **query).status_code == 404


@pytest.mark.parametrize(
    ("status", "expected"), [("cancelled", "cancelled"), ("ended", "scheduled")]
)
def test_only_the_cancelled_status_can_be_set(cardholder, notice_path, status, expected):
    cardholder.api.patch(notice_path, json={"status": status}).raise_for_status()

    assert cardholder.api.get(notice_path).json()["status"] == expected
