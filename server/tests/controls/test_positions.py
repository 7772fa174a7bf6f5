from datetime import timedelta

import pytest
from sqlalchemy import select

from alder.controls.models import DevicePosition
from alder.scheduler import purge_positions
from alder.users.models import User
from tests.support.card_settings import close_card, get_controls, put_controls
from tests.support.server import START_TIME

PORTLAND = {"lat": 45.518_93, "lng": -122.679_31, "accuracyMeters": 20}
SEATTLE = {"lat": 47.61, "lng": -122.33, "accuracyMeters": 20}


@pytest.fixture
def phone(cardholder):
    """The cardholder's phone, after it chose `nearPhone` and sent a Portland position."""
    put_controls(cardholder, cardholder.card_id, locationMode="nearPhone").raise_for_status()
    cardholder.api.put("/me/position", json=PORTLAND).raise_for_status()
    return cardholder


@pytest.fixture
def tablet(server, cardholder):
    return server.create_device(cardholder.user_id, "Tablet")


def list_positions(server):
    with server.database.read() as session:
        return [
            tuple(row) for row in session.execute(select(DevicePosition.lat, DevicePosition.lng))
        ]


def create_credential_headers(device):
    token = device.api.post("/me/location-credential").json()["token"]
    return {"Authorization": f"Bearer {token}"}


def test_position_is_stored_with_two_decimals(server, phone):
    assert list_positions(server) == [(45.52, -122.68)]


def test_only_the_latest_position_is_kept(server, phone):
    phone.api.put("/me/position", json=SEATTLE)

    assert list_positions(server) == [(47.61, -122.33)]


def test_position_that_no_card_follows_is_not_stored(server, cardholder):
    response = cardholder.api.put("/me/position", json=PORTLAND)

    assert response.json() == {"isUsed": False}
    assert list_positions(server) == []


def test_only_the_chosen_phone_is_asked_for_its_position(phone, tablet):
    assert phone.api.get("/me/position").json() == {"isUsed": True}
    assert tablet.api.get("/me/position").json() == {"isUsed": False}


@pytest.mark.parametrize("field", [{"lat": 90.1}, {"lng": -180.1}, {"accuracyMeters": -1}])
def test_position_out_of_range_is_refused(phone, field):
    assert phone.api.put("/me/position", json=PORTLAND | field).status_code == 422


def test_change_from_another_device_keeps_the_chosen_phone(phone, tablet):
    controls = put_controls(tablet, phone.card_id, radiusKm=10).json()

    assert controls["positionSource"] == {
        "isThisPhone": False,
        "deviceName": "Test phone",
        "recordedAt": "2026-04-15T19:00:00Z",
    }


def test_takeover_moves_the_card_and_deletes_the_old_position(server, phone, tablet):
    controls = put_controls(tablet, phone.card_id, useThisPhone=True).json()

    assert controls["positionSource"] == {
        "isThisPhone": True,
        "deviceName": "Tablet",
        "recordedAt": None,
    }
    assert list_positions(server) == []


def test_leaving_the_mode_deletes_the_position(server, phone):
    put_controls(phone, phone.card_id, locationMode="region")

    assert list_positions(server) == []


def test_position_stays_while_another_card_follows_it(server, phone):
    with server.database.read() as session:
        user = session.get_one(User, phone.user_id)
    second_card, _ = server.create_card(user)
    put_controls(phone, second_card.id, locationMode="nearPhone")

    put_controls(phone, phone.card_id, locationMode="anywhere")

    assert len(list_positions(server)) == 1


def test_sign_out_deletes_the_position_and_keeps_the_mode(server, phone, tablet):
    phone.api.post("/auth/logout").raise_for_status()

    controls = get_controls(tablet, phone.card_id)
    assert (controls["locationMode"], controls["positionSource"]) == ("nearPhone", None)
    assert list_positions(server) == []


@pytest.mark.parametrize(
    ("age", "expected_count"), [(timedelta(hours=24), 1), (timedelta(hours=24, seconds=1), 0)]
)
def test_purge_deletes_a_position_after_24_hours(server, phone, age, expected_count):
    server.clock.set_now(START_TIME + age)

    purge_positions(server.context)

    assert len(list_positions(server)) == expected_count


def test_purge_deletes_the_position_of_a_closed_card(server, phone):
    close_card(server, phone.card_id)

    purge_positions(server.context)

    assert list_positions(server) == []


def test_expired_position_is_not_reported_before_its_purge(server, phone):
    server.clock.set_now(START_TIME + timedelta(hours=25))

    assert get_controls(phone, phone.card_id)["positionSource"]["recordedAt"] is None


def test_credential_uploads_a_position(server, phone):
    server.client.put("/me/position", json=SEATTLE, headers=create_credential_headers(phone))

    assert list_positions(server) == [(47.61, -122.33)]


@pytest.mark.parametrize(
    ("method", "path"),
    [("GET", "/cards"), ("GET", "/me/position"), ("POST", "/me/location-credential")],
)
def test_credential_works_on_no_other_route(server, phone, method, path):
    response = server.client.request(method, path, headers=create_credential_headers(phone))

    assert response.status_code == 401


def test_credential_is_refused_after_sign_out(server, phone):
    headers = create_credential_headers(phone)
    phone.api.post("/auth/logout").raise_for_status()

    assert server.client.put("/me/position", json=SEATTLE, headers=headers).status_code == 401


def test_credential_is_refused_after_its_session_expires(server, phone):
    headers = create_credential_headers(phone)
    server.clock.set_now(START_TIME + timedelta(days=31))

    assert server.client.put("/me/position", json=SEATTLE, headers=headers).status_code == 401


def test_credential_is_refused_once_no_card_follows_the_phone(server, phone, tablet):
    headers = create_credential_headers(phone)
    put_controls(tablet, phone.card_id, locationMode="anywhere")

    assert server.client.put("/me/position", json=SEATTLE, headers=headers).status_code == 401
