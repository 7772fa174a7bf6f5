import traceback
from datetime import date

import pytest
from fastapi.responses import JSONResponse
from pydantic import ValidationError

from alder.adapters.processor import (
    CardCredentials,
    CardSettingsSnapshot,
    ProcessorUnavailableError,
    TravelNoticeSnapshot,
)
from alder.adapters.processor_http import HttpProcessorClient, ProcessorSettings
from dev.server.processor import SimulatedProcessor
from dev.server.processor_api import EVENT_PAGE_SIZE, create_processor_api
from tests.support.accounts import get_card_details
from tests.support.service_servers import LOOPBACK_ADDRESS, open_silent_port, run_http_server

API_KEY = "processor-api-key"
SNAPSHOT = CardSettingsSnapshot(
    version=3,
    status="frozen",
    time_zone="America/Los_Angeles",
    home_states=["OR"],
    location_mode="region",
    radius_km=None,
    blocked_categories=["gas"],
    online_allowed=False,
    international_allowed=True,
    blocked_merchant_ids=["mer_1"],
    limits=[],
    travel_notices=[
        TravelNoticeSnapshot(
            destinations=["FR"], start_date=date(2026, 5, 1), end_date=date(2026, 5, 9)
        )
    ],
)


@pytest.fixture
def processor():
    return SimulatedProcessor()


@pytest.fixture
def card(processor):
    return processor.issue_card("member-17")


@pytest.fixture
def processor_url(processor):
    with run_http_server(create_processor_api(processor, api_key=API_KEY)) as url:
        yield url


@pytest.fixture
def client(processor_url):
    return create_client(processor_url)


def create_client(url, api_key=API_KEY, **values):
    settings = ProcessorSettings(processor_url=url, processor_api_key=api_key, **values)
    return HttpProcessorClient(settings)


def verify_card(client, card, auth_subject="member-17", **fields):
    credentials = CardCredentials.model_validate(get_card_details(card) | fields)
    return client.verify_card(auth_subject=auth_subject, credentials=credentials)


def test_matching_card_is_returned(client, card):
    assert verify_card(client, card).model_dump() == {
        "processorCardId": card.processor_card_id,
        "last4": card.card_number[-4:],
        "network": "visa",
    }


@pytest.mark.parametrize("fields", [{"cvv": "0000"}, {"auth_subject": "member-18"}])
def test_mismatch_returns_none(client, card, fields):
    assert verify_card(client, card, **fields) is None


def test_events_are_collected_from_every_page(client, card):
    card.events += [{"id": f"msg_{index}"} for index in range(2 * EVENT_PAGE_SIZE + 1)]

    assert client.list_card_events(card.processor_card_id) == card.events


def test_settings_arrive_complete(client, card):
    client.update_card_settings(card.processor_card_id, SNAPSHOT)

    assert card.settings == SNAPSHOT


@pytest.mark.parametrize(
    ("wallet", "expected_field"), [("apple", "encryptedPassData"), ("google", "opaquePaymentCard")]
)
def test_provisioning_payload_is_returned(client, card, wallet, expected_field):
    payload = client.create_provisioning_payload(card.processor_card_id, wallet=wallet, request={})

    assert expected_field in payload


def test_outage_raises(processor, client, card):
    processor.is_available = False

    with pytest.raises(ProcessorUnavailableError, match="status 503"):
        client.update_card_settings(card.processor_card_id, SNAPSHOT)


def test_wrong_api_key_is_not_taken_for_a_wrong_card(processor_url, card):
    with pytest.raises(ProcessorUnavailableError, match="status 401"):
        verify_card(create_client(processor_url, "wrong-key"), card)


def test_path_of_the_url_is_kept(processor_url, card):
    with pytest.raises(ProcessorUnavailableError, match="status 404"):
        verify_card(create_client(f"{processor_url}/unknown-prefix"), card)


def test_silent_processor_times_out(card):
    with open_silent_port() as port:
        client = create_client(f"http://{LOOPBACK_ADDRESS}:{port}", processor_timeout_seconds=0.2)

        with pytest.raises(ProcessorUnavailableError, match="Timeout"):
            verify_card(client, card)


@pytest.mark.parametrize("status_code", [200, 400])
def test_response_that_repeats_the_card_number_reaches_no_error(card, status_code, capfd):
    with (
        run_http_server(JSONResponse({"card": card.card_number}, status_code)) as url,
        pytest.raises(ProcessorUnavailableError) as error,
    ):
        verify_card(create_client(url), card)

    texts = [*traceback.format_exception(error.value), *capfd.readouterr()]
    assert not any(card.card_number in text for text in texts)


def test_repeated_cursor_raises_instead_of_looping():
    with (
        run_http_server(JSONResponse({"items": [], "nextCursor": "same"})) as url,
        pytest.raises(ProcessorUnavailableError, match="repeats its cursor"),
    ):
        create_client(url).list_card_events("card_1")


def test_settings_refuse_plain_http_to_a_remote_host():
    with pytest.raises(ValidationError, match="must use https"):
        ProcessorSettings(processor_url="http://processor.invalid", processor_api_key=API_KEY)
