import json
from pathlib import Path

import pytest

from alder.rules.regions import normalize_destination
from alder.travel.destinations import get_destination_name, list_destination_names

APP_NAMES_PATH = Path(__file__).parents[3] / "src/shared/destinations/destination-names.json"


@pytest.mark.parametrize(
    ("destination", "language", "expected_name"),
    [
        ("US-CA", "en", "California"),
        ("US-CA", "fr", "Californie"),
        ("CA", "en", "Canada"),
        ("US-PR", "fr", "Porto Rico"),
        ("US-GA", "en", "Georgia"),
        ("GE", "en", "Georgia (country)"),
    ],
)
def test_destination_is_named_in_each_language(destination, language, expected_name):
    assert get_destination_name(destination, language) == expected_name


def test_every_named_destination_is_accepted():
    codes = list(list_destination_names("en"))

    assert [normalize_destination(code) for code in codes] == codes


@pytest.mark.parametrize("language", ["en", "fr"])
def test_app_has_the_current_names(language):
    """`npm run destinations:generate` updates the app's copy."""
    app_names = json.loads(APP_NAMES_PATH.read_text("utf-8"))

    assert app_names[language] == list_destination_names(language)
