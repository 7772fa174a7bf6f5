from datetime import timedelta
from itertools import permutations

import pytest

from alder.cards.service import lock_card
from alder.wallet.service import apply_wallet_update
from tests.support.server import START_TIME


@pytest.fixture
def apply_update(server, cardholder):
    def apply(status, minute, token_id="token-1", device_name=None):
        with server.database.write() as session:
            return apply_wallet_update(
                session,
                card=lock_card(session, user_id=cardholder.user_id, card_id=cardholder.card_id),
                token_id=token_id,
                wallet="apple",
                status=status,
                device_name=device_name,
                occurred_at=START_TIME + timedelta(minutes=minute),
            )

    return apply


def is_in_wallet(cardholder):
    return cardholder.api.get(f"/cards/{cardholder.card_id}").json()["inWallet"]


def list_tokens(cardholder):
    tokens = cardholder.api.get(f"/cards/{cardholder.card_id}/wallet").json()["tokens"]
    return [(token["status"], token["deviceName"]) for token in tokens]


def test_pending_token_is_listed_but_not_in_the_wallet(cardholder, apply_update):
    assert apply_update("pending", 0) is None
    assert not is_in_wallet(cardholder)
    assert list_tokens(cardholder) == [("pending", None)]


def test_life_cycle_reports_one_addition_and_one_removal(apply_update):
    statuses = ["pending", "active", "suspended", "active", "removed", "removed"]

    results = [apply_update(status, minute) for minute, status in enumerate(statuses)]

    assert results == [None, "added", None, None, "removed", None]


def test_card_stays_in_wallet_until_its_last_token_is_removed(cardholder, apply_update):
    apply_update("active", 0, "phone")
    apply_update("active", 0, "watch")

    apply_update("removed", 1, "phone")
    assert is_in_wallet(cardholder)

    apply_update("removed", 2, "watch")
    assert not is_in_wallet(cardholder)


@pytest.mark.parametrize(
    "updates", list(permutations([("pending", 0), ("active", 1), ("removed", 2)]))
)
def test_any_delivery_order_ends_removed_with_one_addition(cardholder, apply_update, updates):
    results = [apply_update(*update) for update in updates]

    assert results.count("added") == 1
    assert (is_in_wallet(cardholder), list_tokens(cardholder)) == (False, [])


@pytest.mark.parametrize("statuses", list(permutations(["active", "removed"])))
def test_removal_wins_a_tie(cardholder, apply_update, statuses):
    for status in statuses:
        apply_update(status, 0)

    assert not is_in_wallet(cardholder)


def test_late_update_supplies_only_the_missing_device_name(cardholder, apply_update):
    apply_update("suspended", 1)

    apply_update("active", 0, device_name="iPhone")

    assert list_tokens(cardholder) == [("suspended", "iPhone")]
