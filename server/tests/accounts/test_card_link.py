import re
from datetime import timedelta
from unittest.mock import Mock

import pytest

from tests.support.accounts import (
    Account,
    get_error,
    list_audit_actions,
    list_stored_values,
    run_in_parallel,
)

WRONG_CVV = "0000"


@pytest.fixture
def link_card(account, device):
    return lambda **fields: device.api.post("/cards/link", json=account.card_details | fields)


def test_linked_card_is_listed(account, device, link_card):
    card = link_card().json()

    assert (card["last4"], card["status"]) == (account.issued_card.card_number[-4:], "active")
    assert device.api.get("/cards").json()["items"] == [card]


def test_new_card_has_open_controls(device, link_card):
    controls = device.api.get(f"/cards/{link_card().json()['id']}/controls").json()

    assert (controls["locationMode"], controls["blockedCategories"]) == ("anywhere", [])
    assert (controls["onlineAllowed"], controls["internationalAllowed"]) == (True, True)


def test_link_mirrors_the_settings_and_imports_the_history(server, link_card):
    link_card()

    job_names = {job.name for job in server.jobs.list_jobs()}
    assert job_names == {"sync_card_settings", "import_card_history"}


def test_linking_again_returns_the_card_as_it_is(device, link_card):
    card_id = link_card().json()["id"]
    frozen_card = device.api.patch(f"/cards/{card_id}/freeze", json={"frozen": True}).json()

    assert link_card().json() == frozen_card


def test_parallel_links_create_one_card(device, link_card):
    assert run_in_parallel(link_card, 4) == [200] * 4
    assert list_audit_actions(device.api) == ["cardLinked"]


@pytest.mark.parametrize("separator", [" ", "-", "\u00a0", " - "])
def test_card_number_is_accepted_with_separators(account, link_card, separator):
    number = account.issued_card.card_number
    typed_number = separator.join(number[index : index + 4] for index in range(0, 16, 4))

    assert link_card(cardNumber=f" {typed_number}\n").status_code == 200


def test_year_is_accepted_with_two_digits(account, link_card):
    assert link_card(expiryYear=account.issued_card.expiry_year % 100).status_code == 200


@pytest.mark.parametrize(
    ("field", "value"),
    [("cardNumber", "4000"), ("expiryMonth", 13), ("expiryYear", 203), ("cvv", "12a")],
)
def test_malformed_field_is_named(link_card, field, value):
    assert list(link_card(**{field: value}).json()["fields"]) == [field]


def test_wrong_cvv_and_card_of_someone_else_get_the_same_error(server, link_card):
    wrong_cvv = link_card(cvv=WRONG_CVV)
    foreign_card = link_card(**Account(server).card_details)

    assert get_error(wrong_cvv) == (422, "card_not_verified")
    assert foreign_card.json() == wrong_cvv.json()


def test_card_has_one_user(server, account, link_card):
    link_card()
    other_user = server.create_user()
    account.issued_card.auth_subject = other_user.auth_subject

    response = server.create_device(other_user.id).api.post(
        "/cards/link", json=account.card_details
    )

    assert get_error(response) == (422, "card_not_verified")


def test_five_failures_throttle_for_an_hour(server, link_card):
    for _ in range(5):
        link_card(cvv=WRONG_CVV)
    server.clock.advance_time(timedelta(minutes=59))
    assert get_error(link_card()) == (429, "throttled")

    server.clock.advance_time(timedelta(minutes=1))

    assert link_card().status_code == 200


def test_success_neither_counts_nor_resets(link_card):
    for _ in range(4):
        link_card(cvv=WRONG_CVV)
    assert [link_card().status_code for _ in range(2)] == [200, 200]

    link_card(cvv=WRONG_CVV)

    assert link_card().status_code == 429


def test_only_five_parallel_guesses_reach_the_processor(server, link_card):
    server.processor.verify_card = Mock(wraps=server.processor.verify_card)

    statuses = run_in_parallel(lambda: link_card(cvv=WRONG_CVV), 16)

    assert statuses == [422] * 5 + [429] * 11
    assert server.processor.verify_card.call_count == 5


def test_processor_outage_is_not_a_failure_of_the_user(server, link_card):
    server.processor.is_available = False
    assert {get_error(link_card()) for _ in range(6)} == {(503, "processor_unavailable")}

    server.processor.is_available = True

    assert link_card().status_code == 200


def test_card_number_and_cvv_reach_no_log_table_job_or_response(
    server, account, link_card, capfd, caplog
):
    caplog.set_level("DEBUG")
    number = account.issued_card.card_number
    # Random ids and instants could contain an arbitrary CVV, but no word of them equals this one.
    cvv = account.issued_card.cvv = account.card_details["cvv"] = "737"
    responses = [
        link_card(cardNumber=f"{number}x"),
        link_card(cardNumber=int(number), cvv=int(cvv)),
        link_card(expiryMonth=number),
        link_card(expiryMonth=None),
        link_card(expiryMonth=1),
        link_card().raise_for_status(),
    ]
    server.processor.is_available = False
    responses.append(link_card())
    server.jobs.run_due_jobs()

    texts = [response.text for response in responses] + list_stored_values(server)
    texts += [*capfd.readouterr(), caplog.text]
    assert not any(number in text for text in texts)
    assert not any(re.search(rf"(?<![\w.:])(?<!line ){cvv}(?![\w])", text) for text in texts)
