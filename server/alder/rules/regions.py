"""Countries, US states and travel destinations as ISO 3166 codes: `US-CA` or `CA`."""

import pycountry

from alder.core.text import normalize_search_text

US = "US"
_US_PREFIX = "US-"

# Kosovo has no ISO code; card networks use these user-assigned ones.
_ALPHA_2_BY_CODE = {"XK": "XK", "XKX": "XK", "QZZ": "XK"} | {
    code: country.alpha_2
    for country in pycountry.countries
    for code in (country.alpha_2, country.alpha_3, country.numeric)
}
_US_SUBDIVISIONS = [entry for entry in pycountry.subdivisions if entry.country_code == US]
_US_STATE_BY_SPELLING = {
    normalize_search_text(spelling): entry.code.removeprefix(_US_PREFIX)
    for entry in _US_SUBDIVISIONS
    for spelling in (entry.code, entry.code.removeprefix(_US_PREFIX), entry.name)
}

COUNTRY_CODES = frozenset(_ALPHA_2_BY_CODE.values())
US_STATE_CODES = frozenset(_US_STATE_BY_SPELLING.values())
"""The 50 states, DC and the territories, without the `US-` prefix."""
US_TERRITORY_CODES = frozenset({"AS", "GU", "MP", "PR", "UM", "VI"})


def normalize_country(code: str) -> str:
    """Return the alpha-2 form of an alpha-2, alpha-3 or numeric code in any letter case."""
    try:
        return _ALPHA_2_BY_CODE[code.strip().upper()]
    except KeyError:
        raise ValueError("must be an ISO 3166-1 country code") from None


def find_us_state(text: str) -> str | None:
    """Return `OR` for `or`, `US-OR` or `Oregon`."""
    return _US_STATE_BY_SPELLING.get(normalize_search_text(text))


def normalize_destination(code: str) -> str:
    """Return the ISO form of a destination: `US-CA` for a state, alpha-2 for a country."""
    normalized_code = code.strip().upper()
    if normalized_code.removeprefix(_US_PREFIX) in US_STATE_CODES and "-" in normalized_code:
        return normalized_code
    if normalized_code in _ALPHA_2_BY_CODE:
        return _ALPHA_2_BY_CODE[normalized_code]
    raise ValueError("must be a US state such as 'US-CA' or a country such as 'CA'")


def get_destination(country: str, region: str | None) -> str:
    """Return the narrowest destination that covers a place."""
    return f"{_US_PREFIX}{region}" if country == US and region else country


def split_destination(destination: str) -> tuple[str, str | None]:
    """Return the country and the US state, if any, of a normalized destination."""
    country, _, region = destination.partition("-")
    return country, region or None


def get_covering_destinations(country: str, region: str | None) -> set[str]:
    """Return every destination that covers a place. A US territory has two spellings."""
    destinations = {country, get_destination(country, region)}
    territory = region if country == US else country
    if territory in US_TERRITORY_CODES:
        destinations |= {territory, f"{_US_PREFIX}{territory}"}
    return destinations
