import pytest

from tests.support.accounts import list_audit_actions
from tests.support.alerts import list_inbox

PATH = "/me/alert-preferences"
DEFAULTS = {"everyPurchase": False, "aboveAmountCents": None, "declined": True, "suspicious": True}


def put_preferences(device, **fields):
    return device.api.put(PATH, json=DEFAULTS | fields)


def test_only_declines_are_on_by_default(cardholder):
    assert cardholder.api.get(PATH).json() == DEFAULTS


def test_preferences_are_shared_by_the_users_devices(server, cardholder):
    change = {"everyPurchase": True, "aboveAmountCents": 5000, "declined": False}

    put_preferences(cardholder, **change).raise_for_status()

    assert server.create_device(cardholder.user_id).api.get(PATH).json() == DEFAULTS | change


def test_saved_threshold_applies_to_the_next_purchase(cardholder):
    put_preferences(cardholder, aboveAmountCents=5000)

    cardholder.traffic.authorize_purchase(5000)
    cardholder.traffic.authorize_purchase(5001)

    assert [alert["details"]["amountCents"] for alert in list_inbox(cardholder)] == [5001]


def test_only_a_change_is_audited(cardholder):
    put_preferences(cardholder, declined=False)
    put_preferences(cardholder, declined=False)

    assert list_audit_actions(cardholder.api) == ["alertPreferencesChanged"]


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("suspicious", False),
        ("aboveAmountCents", -1),
        ("aboveAmountCents", 10_000_001),
        ("aboveAmountCents", 12.5),
        ("declined", "no"),
    ],
)
def test_invalid_preference_is_refused(cardholder, field, value):
    response = put_preferences(cardholder, **{field: value})

    assert (response.status_code, list(response.json()["fields"])) == (422, [field])
    assert cardholder.api.get(PATH).json() == DEFAULTS
