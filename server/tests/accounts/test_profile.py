import pytest

from tests.support.accounts import list_audit_actions


def test_profile_masks_the_email(device):
    assert device.api.get("/me").json() == {
        "id": device.user_id,
        "username": "maya",
        "displayName": "Test Cardholder",
        "maskedEmail": "m•••@example.com",
        "homeStates": ["OR", "WA"],
        "language": "en",
        "timeZone": "America/Los_Angeles",
    }


def test_language_changes_alone(device, live_topics):
    device.api.patch("/me", json={"language": "fr"})

    profile = device.api.get("/me").json()
    assert (profile["language"], profile["timeZone"]) == ("fr", "America/Los_Angeles")
    assert live_topics == ["profile"]


def test_cardholder_cannot_change_the_home_states(device):
    assert device.api.patch("/me", json={"homeStates": ["NV"]}).json()["homeStates"] == ["OR", "WA"]


def test_time_zone_is_mirrored_for_each_card(server, account, device):
    cards = [server.create_card(account.user)[0] for _ in range(2)]

    device.api.patch("/me", json={"timeZone": " europe/paris"})
    server.jobs.run_due_jobs()

    for card in cards:
        assert server.processor.cards[card.processor_card_id].settings.time_zone == "Europe/Paris"


def test_only_a_different_time_zone_is_audited(device):
    for _ in range(2):
        device.api.patch("/me", json={"timeZone": "Europe/Paris"})

    assert list_audit_actions(device.api) == ["timeZoneChanged"]


@pytest.mark.parametrize("time_zone", ["Mars/Base", "America", "", "localtime"])
def test_unknown_time_zone_is_named(device, time_zone):
    response = device.api.patch("/me", json={"timeZone": time_zone})

    assert response.json()["message"] == f"timeZone={time_zone!r}: must be an IANA time zone name"
