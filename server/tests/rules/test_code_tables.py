from typing import get_args

import pytest

from alder.rules.categories import get_category
from alder.rules.regions import find_us_state, normalize_country, normalize_destination
from alder.rules.types import Category


@pytest.mark.parametrize(
    ("mcc", "expected"),
    [
        (5541, "gas"),
        (5542, "gas"),
        (5552, "gas"),
        (5411, "grocery"),
        (5814, "restaurants"),
        (7832, "entertainment"),
        (3058, "travel"),
        (7011, "travel"),
        (5311, "departmentStores"),
        (6011, "atm"),
        (7995, "gambling"),
        (7801, "gambling"),
        (4121, "transport"),
        (5912, "health"),
        (4900, "utilities"),
        (5262, "shopping"),
        (742, "services"),
        (9311, "other"),
        (0, "other"),
    ],
)
def test_category_of_a_merchant_category_code(mcc, expected):
    assert get_category(mcc) == expected


def test_four_digit_codes_map_onto_exactly_the_categories():
    assert {get_category(mcc) for mcc in range(10_000)} == set(get_args(Category))


@pytest.mark.parametrize("code", ["US", "us", "USA", "usa", " Usa ", "840"])
def test_country_spellings_are_equal(code):
    assert normalize_country(code) == "US"


@pytest.mark.parametrize("text", ["OR", "or", " US-OR", "Oregon"])
def test_state_spellings_are_equal(text):
    assert find_us_state(text) == "OR"


@pytest.mark.parametrize(
    ("code", "expected"), [("us-ca", "US-CA"), ("ca", "CA"), ("FRA", "FR"), ("US-PR", "US-PR")]
)
def test_destination_is_normalized(code, expected):
    assert normalize_destination(code) == expected


@pytest.mark.parametrize("code", ["OR", "US-ZZ", "CA-BC", ""])
def test_unknown_destination_is_refused(code):
    with pytest.raises(ValueError, match="must be a US state"):
        normalize_destination(code)
