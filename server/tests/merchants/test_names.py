import pytest
from hypothesis import given
from hypothesis import strategies as st

from alder.merchants.names import clean_city, get_display_name


@pytest.mark.parametrize(
    ("descriptor", "expected_name"),
    [
        ("SQ *BASALT COFFEE 0042", "Basalt Coffee"),
        ("TST* TIDEWATER GRILL", "Tidewater Grill"),
        ("PAYPAL *NORTHGATE", "Northgate"),
        ("POS DEBIT SQ *FERNHILL MARKET", "Fernhill Market"),
        ("RIDGELINE FUEL #17", "Ridgeline Fuel"),
        ("FERNHILL MARKET STORE 12 PORTLAND", "Fernhill Market"),
        ("NORTHGATE T-1234", "Northgate"),
        ("PARCELO.COM*2K4LM09X1", "Parcelo.com"),
        ("PARCELO 2K4LM09X1", "Parcelo"),
        ("STREAMLINE 800-555-0142 CA", "Streamline"),
        ("RIDENOW *TRIP", "Ridenow Trip"),
        ("  fernhill   market ", "Fernhill Market"),
    ],
)
def test_display_name_drops_processor_prefixes_and_references(descriptor, expected_name):
    assert get_display_name(descriptor) == expected_name


@pytest.mark.parametrize(
    ("descriptor", "expected_name"),
    [
        ("7-ELEVEN 35012", "7-Eleven"),
        ("JOE'S DINER", "Joe's Diner"),
        ("O'MALLEY'S PUB", "O'Malley's Pub"),
        ("MCALLISTER HARDWARE", "McAllister Hardware"),
        ("CASCADE BANK ATM", "Cascade Bank ATM"),
        ("PDX PARKING", "PDX Parking"),
        ("MT HOOD LODGE", "Mt Hood Lodge"),
        ("CAFÉ LUMIÈRE", "Café Lumière"),
        ("HOUSE OF PIES", "House of Pies"),
        ("23RD AVENUE BOOKS", "23rd Avenue Books"),
        ("STUDIO 54", "Studio 54"),
        ("HIGHWAY 101 DINER", "Highway 101 Diner"),
        ("76", "76"),
        ("SPRUCE MARKET", "Spruce Market"),
        ("RideNow", "RideNow"),
        ("iPic by the Bay", "iPic by the Bay"),
        ("東京ラーメン", "東京ラーメン"),
    ],
)
def test_display_name_keeps_the_spelling_of_a_name(descriptor, expected_name):
    assert get_display_name(descriptor) == expected_name


@pytest.mark.parametrize("descriptor", ["SQ *", "#17", "***"])
def test_descriptor_without_a_name_is_shown_as_it_is(descriptor):
    assert get_display_name(descriptor) == descriptor


@given(st.text())
def test_display_name_is_never_blank(descriptor):
    assert get_display_name(descriptor).strip()


@pytest.mark.parametrize(
    ("city", "expected_city"),
    [
        ("PORTLAND", "Portland"),
        (" lake  oswego ", "Lake Oswego"),
        ("MCMINNVILLE", "McMinnville"),
        ("ST. HELENS", "St. Helens"),
        ("AIX-EN-PROVENCE", "Aix-en-Provence"),
        ("Coeur d'Alene", "Coeur d'Alene"),
        ("PARIS 75001", "Paris"),
    ],
)
def test_city_is_capitalized(city, expected_city):
    assert clean_city(city) == expected_city


@pytest.mark.parametrize(
    "city",
    [
        None,
        " ",
        "800-555-0142",
        "+1 (800) 555 0142",
        "800-FLOWERS",
        "EXAMPLE.COM",
        "www.example.fr",
        "https://example.com",
        "G.CO/HELPPAY",
    ],
)
def test_phone_number_or_url_is_not_a_city(city):
    assert clean_city(city) is None
