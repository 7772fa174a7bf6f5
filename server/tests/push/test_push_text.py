from datetime import date
from string import Formatter
from typing import get_args

import pytest

from alder.alerts.details import AlertDetails
from alder.alerts.models import Alert, AlertType
from alder.alerts.push_templates import CATEGORY_NAMES, TEMPLATES
from alder.alerts.push_text import MAX_BODY_LENGTH, MAX_TITLE_LENGTH, create_push_message
from alder.cards.models import Card
from alder.rules.types import Category
from alder.transactions.models import Transaction

LIMIT = {
    "limitId": "limit-1",
    "scopeType": "category",
    "scopeValue": "restaurants",
    "period": "monthly",
    "limitCents": 10000,
    "usedCents": 8500,
}
LIMIT_VIOLATION = LIMIT | {"rule": "limit", "amountCents": 2000}
LIMIT_DETAILS = LIMIT | {"periodStartDate": "2026-04-01", "threshold": "near"}
MIAMI = {"channel": "inPerson", "city": "Miami", "region": "FL", "country": "US"}


def create_message(alert_type, *, language="en", nickname="Everyday", location=MIAMI, **details):
    details = {"merchant_name": "Basalt Coffee", "amount_cents": 2000} | details
    alert = Alert(id="alert-1", type=alert_type, details=AlertDetails(**details).model_dump())
    return create_push_message(
        alert,
        card=Card(nickname=nickname, last4="4821"),
        transaction=location and Transaction(**location),
        language=language,
        today=date(2026, 4, 1),
    )


@pytest.mark.parametrize(
    ("alert_type", "details", "expected_title", "expected_text"),
    [
        ("suspicious", {}, "Was this you?", "$20.00 at Basalt Coffee (Miami, FL) looks unusual."),
        ("purchase", {}, "$20.00 at Basalt Coffee", "New purchase in Miami, FL."),
        (
            "declined",
            {"decline_reason": "other"},
            "Declined: $20.00 at Basalt Coffee",
            "The card issuer declined it. None of your controls did.",
        ),
        (
            "overLimit",
            {"limit": LIMIT_DETAILS},
            "Close to your limit",
            "Restaurants limit: $85.00 of $100.00 used this month.",
        ),
        (
            "overLimit",
            {"limit": LIMIT_DETAILS | {"usedCents": 10000, "period": "daily"}},
            "Limit reached",
            "Restaurants limit: $100.00 of $100.00 used today.",
        ),
        (
            "overLimit",
            {"limit": LIMIT_DETAILS | {"usedCents": 10300, "threshold": "exceeded"}},
            "Over your limit",
            "Restaurants limit: $103.00 of $100.00 used this month.",
        ),
        (
            "locationUnverified",
            {},
            "Location not checked",
            "$20.00 at Basalt Coffee (Miami, FL) was approved. "
            "We couldn’t check that it was near your phone.",
        ),
        (
            "postedWhileBlocked",
            {"violations": [{"rule": "frozen"}]},
            "Charged while blocked",
            "$20.00 at Basalt Coffee (Miami, FL) was charged without our approval. "
            "Your card is frozen.",
        ),
        (
            "walletAdded",
            {"wallet": "google", "wallet_device_name": "Pixel 9"},
            "Did you add your card to Google Wallet?",
            "Your card can now pay from Pixel 9.",
        ),
    ],
)
def test_text_of_each_alert_type(alert_type, details, expected_title, expected_text):
    message = create_message(alert_type, **details)

    assert (message.title, message.body) == (expected_title, f"{expected_text}\nEveryday 4821")


@pytest.mark.parametrize(
    ("violation", "expected_text"),
    [
        ({"rule": "closed"}, "This card is closed."),
        ({"rule": "merchant", "merchantId": "mer_1"}, "You blocked this merchant."),
        ({"rule": "online"}, "Online purchases are off."),
        ({"rule": "international", "destination": "DE"}, "purchases are off (Germany)."),
        ({"rule": "region", "destination": "US-CA"}, "Outside your region (California)."),
        ({"rule": "region", "destination": "CA"}, "Outside your region (Canada)."),
        (
            {"rule": "nearPhone", "distanceKm": 1200, "radiusKm": 50},
            "1,200 km from your phone; you allow 50 km.",
        ),
        ({"rule": "category", "category": "gas"}, "You blocked Gas."),
        (LIMIT_VIOLATION, "Restaurants limit: $85.00 of $100.00 used; this was $20.00."),
        (
            LIMIT_VIOLATION | {"scopeType": "merchant", "period": "perTxn", "limitCents": 1200},
            "Basalt Coffee limit: $12.00 per purchase; this was $20.00.",
        ),
    ],
)
def test_decline_states_the_rule_with_its_figures(violation, expected_text):
    assert expected_text in create_message("declined", violations=[violation]).body


def test_decline_states_every_rule():
    message = create_message("declined", violations=[{"rule": "frozen"}, {"rule": "online"}])

    assert message.body.startswith("Your card is frozen. Online purchases are off.")


def test_french_formats_money():
    message = create_message("purchase", language="fr", amount_cents=123456)

    assert " ".join(message.title.split()) == "1 234,56 $ chez Basalt Coffee"


@pytest.mark.parametrize(
    ("destination", "expected_name"), [("US-CA", "Californie"), ("DE", "Allemagne")]
)
def test_french_names_destinations(destination, expected_name):
    violations = [{"rule": "region", "destination": destination}]

    assert expected_name in create_message("declined", language="fr", violations=violations).body


def test_foreign_purchase_names_its_country():
    location = MIAMI | {"city": "Lyon", "region": None, "country": "FR"}

    assert "Lyon, France" in create_message("purchase", location=location).body


def test_online_purchase_names_no_location():
    message = create_message("purchase", location=MIAMI | {"channel": "online"})

    assert "Miami" not in message.body


def test_flag_without_a_transaction_reports_unusual_activity():
    message = create_message("suspicious", location=None, merchant_name=None, amount_cents=None)

    assert message.body.startswith("We noticed unusual activity on your card.")


def test_card_without_a_nickname_is_named_by_its_last_digits():
    assert create_message("purchase", nickname=None).body.endswith("Card ending in 4821")


def test_merchant_name_stays_text():
    message = create_message("declined", merchant_name="{amount} <b>%s</b>")

    assert message.title == "Declined: $20.00 at {amount} <b>%s</b>"


def test_long_text_is_truncated():
    message = create_message(
        "declined", merchant_name="𝄞" * 4096, violations=[LIMIT_VIOLATION] * 20
    )

    assert len(message.title) <= MAX_TITLE_LENGTH
    assert len(message.body) == MAX_BODY_LENGTH


@pytest.mark.parametrize("language", TEMPLATES)
@pytest.mark.parametrize("alert_type", get_args(AlertType))
def test_only_security_alerts_have_answer_buttons(alert_type, language):
    message = create_message(alert_type, language=language, limit=LIMIT_DETAILS)

    is_security_alert = alert_type in ("suspicious", "walletAdded")
    assert message.category == ("suspicious" if is_security_alert else "activity")


def test_languages_have_the_same_templates_and_fields():
    english, french = (
        {
            key: {field for _, field, _, _ in Formatter().parse(template) if field}
            for key, template in TEMPLATES[language].items()
        }
        for language in ("en", "fr")
    )

    assert french == english


def test_every_category_has_a_name():
    assert set(CATEGORY_NAMES) == set(get_args(Category))
