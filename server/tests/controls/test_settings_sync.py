from unittest.mock import Mock

from alder.cards.models import Card
from alder.core.live_events import LiveEvent
from tests.support.card_settings import post_limit, post_notice, put_controls


def get_snapshot(server, cardholder):
    return server.processor.cards[cardholder.processor_card_id].settings


def get_confirmed_version(server, cardholder):
    with server.database.read() as session:
        return session.get_one(Card, cardholder.card_id).confirmed_settings_version


def test_processor_receives_every_kind_of_setting(server, cardholder):
    cardholder.traffic.post_purchase()
    put_controls(cardholder, cardholder.card_id, locationMode="region", blockedCategories=["gas"])
    cardholder.api.put(f"/cards/{cardholder.card_id}/merchant-blocks/mer_coffee")
    post_limit(cardholder)
    post_notice(cardholder)

    server.jobs.run_due_jobs()

    assert get_snapshot(server, cardholder).model_dump(mode="json") == {
        "version": 4,
        "status": "active",
        "timeZone": "America/Los_Angeles",
        "homeStates": ["OR", "WA"],
        "locationMode": "region",
        "radiusKm": None,
        "blockedCategories": ["gas"],
        "onlineAllowed": True,
        "internationalAllowed": True,
        "blockedMerchantIds": ["mer_coffee"],
        "limits": [
            {
                "scopeType": "category",
                "scopeValue": "restaurants",
                "period": "monthly",
                "amountCents": 10_000,
            }
        ],
        "travelNotices": [
            {"destinations": ["US-CA"], "startDate": "2026-04-20", "endDate": "2026-04-26"}
        ],
    }


def test_cancelled_notice_leaves_the_snapshot(server, cardholder):
    notice_id = post_notice(cardholder).json()["id"]
    cardholder.api.delete(f"/travel-notices/{notice_id}")

    server.jobs.run_due_jobs()

    assert get_snapshot(server, cardholder).travel_notices == []


def test_burst_of_changes_is_sent_in_one_call(server, cardholder):
    server.processor.update_card_settings = Mock()
    for category in ("gas", "atm", "travel"):
        put_controls(cardholder, cardholder.card_id, blockedCategories=[category])

    server.jobs.run_due_jobs()

    server.processor.update_card_settings.assert_called_once()
    assert get_confirmed_version(server, cardholder) == 3


def test_change_stays_unconfirmed_until_the_processor_answers(server, cardholder):
    server.processor.is_available = False
    post_limit(cardholder)
    server.jobs.run_due_jobs()
    assert get_confirmed_version(server, cardholder) == 0

    server.processor.is_available = True
    server.jobs.retry_jobs()

    assert get_confirmed_version(server, cardholder) == 1


def test_confirmation_notifies_the_open_apps(server, cardholder):
    post_limit(cardholder)
    events = []
    server.database.add_commit_listener(LiveEvent, events.append)

    server.jobs.run_due_jobs()

    assert events == [LiveEvent(cardholder.user_id, "cards")]
