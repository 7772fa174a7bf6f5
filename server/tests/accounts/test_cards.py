from datetime import UTC, datetime, timedelta

import pytest

from tests.support.accounts import get_error, list_audit_actions


def get_card(cardholder):
    return cardholder.api.get(f"/cards/{cardholder.card_id}").json()


def set_frozen(cardholder, is_frozen):
    return cardholder.api.patch(f"/cards/{cardholder.card_id}/freeze", json={"frozen": is_frozen})


def set_nickname(cardholder, nickname):
    return cardholder.api.patch(f"/cards/{cardholder.card_id}", json={"nickname": nickname})


def test_month_totals_separate_spend_from_pending(cardholder):
    cardholder.traffic.post_purchase(10_000)
    cardholder.traffic.send_transaction_event("refunded", 3000)
    cardholder.traffic.authorize_purchase(500)

    [card] = cardholder.api.get("/cards").json()["items"]

    assert (card["monthSpendCents"], card["monthPendingCents"]) == (7000, 500)


def test_month_starts_in_the_time_zone_of_the_user(cardholder):
    month_start = datetime(2026, 4, 1, 7, tzinfo=UTC)
    cardholder.traffic.post_purchase(
        100, occurredAt=(month_start - timedelta(minutes=1)).isoformat()
    )
    cardholder.traffic.post_purchase(2000, occurredAt=month_start.isoformat())

    assert get_card(cardholder)["monthSpendCents"] == 2000


def test_closed_card_is_listed_last(server, account, device):
    closed_card, traffic = server.create_card(account.user)
    server.clock.advance_time(timedelta(seconds=1))
    open_card, _ = server.create_card(account.user)
    traffic.send_event("card.closed")

    items = device.api.get("/cards").json()["items"]

    assert [item["id"] for item in items] == [open_card.id, closed_card.id]


@pytest.mark.parametrize(
    ("nickname", "expected"),
    [
        ("  Every\nday ", "Every day"),
        ("<b>Café</b> 💳", "<b>Café</b> 💳"),
        (" ", None),
        (None, None),
    ],
)
def test_nickname_is_stored_as_one_line_of_text(cardholder, nickname, expected):
    set_nickname(cardholder, "Old name")

    set_nickname(cardholder, nickname)

    assert get_card(cardholder)["nickname"] == expected


def test_long_nickname_is_refused(cardholder):
    assert list(set_nickname(cardholder, "x" * 41).json()["fields"]) == ["nickname"]


def test_freeze_declines_the_next_purchase(cardholder):
    card = set_frozen(cardholder, True).json()

    assert (card["status"], card["frozenAt"]) == ("frozen", "2026-04-15T19:00:00Z")
    assert cardholder.traffic.authorize_purchase()["declineReason"] == "frozen"


def test_unfreeze_approves_the_next_purchase(cardholder):
    set_frozen(cardholder, True)

    card = set_frozen(cardholder, False).json()

    assert (card["status"], card["frozenAt"], card["freezeConfirmation"]) == ("active", None, None)
    assert cardholder.traffic.authorize_purchase()["approved"]


def test_only_changes_of_status_are_audited(cardholder):
    for is_frozen in (False, True, True, False, False):
        set_frozen(cardholder, is_frozen).raise_for_status()

    assert list_audit_actions(cardholder.api) == ["cardUnfrozen", "cardFrozen"]


@pytest.mark.parametrize("is_frozen", [True, False])
def test_closed_card_cannot_be_toggled(cardholder, is_frozen):
    cardholder.traffic.send_event("card.closed")

    assert get_error(set_frozen(cardholder, is_frozen)) == (409, "card_closed")


def test_freeze_is_pending_until_the_processor_holds_it(server, cardholder):
    assert set_frozen(cardholder, True).json()["freezeConfirmation"] == "pending"

    server.jobs.run_due_jobs()

    assert get_card(cardholder)["freezeConfirmation"] == "confirmed"
    assert server.processor.cards[cardholder.processor_card_id].settings.status == "frozen"


def test_unconfirmed_freeze_is_overdue_after_a_minute(server, cardholder):
    server.processor.is_available = False
    set_frozen(cardholder, True)
    server.jobs.run_due_jobs()

    server.clock.advance_time(timedelta(minutes=1))

    assert get_card(cardholder)["freezeConfirmation"] == "overdue"


def test_confirmation_of_an_earlier_freeze_does_not_count(server, cardholder):
    set_frozen(cardholder, True)
    set_frozen(cardholder, False)
    server.jobs.run_due_jobs()

    assert set_frozen(cardholder, True).json()["freezeConfirmation"] == "pending"


@pytest.mark.parametrize(
    ("server_settings", "expected"), [({}, False), ({"frozen_card_allows_recurring": True}, True)]
)
def test_card_states_the_recurring_policy(cardholder, expected):
    assert get_card(cardholder)["allowsRecurringWhenFrozen"] is expected


@pytest.mark.parametrize(
    ("method", "suffix", "body"),
    [
        ("GET", "", None),
        ("PATCH", "", {"nickname": "Mine"}),
        ("PATCH", "/freeze", {"frozen": True}),
        ("GET", "/wallet", None),
        ("POST", "/wallet/google", {"deviceId": "device", "walletAccountId": "account"}),
    ],
)
def test_card_of_another_user_is_not_found(cardholder, device, method, suffix, body):
    response = device.api.request(method, f"/cards/{cardholder.card_id}{suffix}", json=body)

    assert get_error(response) == (404, "not_found")
