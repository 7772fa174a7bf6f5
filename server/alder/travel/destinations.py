"""The names of travel destinations: countries from CLDR, US states from ISO 3166-2."""

import gettext
from functools import cache

import pycountry
from babel import Locale

from alder.rules.regions import (
    COUNTRY_CODES,
    US,
    US_STATE_CODES,
    US_TERRITORY_CODES,
    get_destination,
)
from alder.users.models import Language

# The state of Georgia and the country have one name.
_COUNTRY_QUALIFIERS: dict[Language, str] = {"en": "country", "fr": "pays"}
# Where a source has an administrative form or a misspelling.
_COMMON_NAMES: dict[Language, dict[str, str]] = {
    "en": {"HK": "Hong Kong", "MO": "Macao"},
    "fr": {"HK": "Hong Kong", "MO": "Macao", "US-HI": "Hawaï", "US-WV": "Virginie-Occidentale"},
}


def _list_state_names(language: Language) -> dict[str, str]:
    translations = gettext.translation(
        "iso3166-2", pycountry.LOCALES_DIR, languages=[language], fallback=True
    )
    codes = [get_destination(US, state) for state in US_STATE_CODES - US_TERRITORY_CODES]
    return {code: translations.gettext(pycountry.subdivisions.lookup(code).name) for code in codes}


@cache
def list_destination_names(language: Language) -> dict[str, str]:
    """Map each destination to its name. A US territory has both of its spellings."""
    names = _list_state_names(language)
    state_names = set(names.values())
    country_names = Locale(language).territories
    for code in COUNTRY_CODES:
        name = country_names[code]
        names[code] = f"{name} ({_COUNTRY_QUALIFIERS[language]})" if name in state_names else name
    for code in US_TERRITORY_CODES:
        names[get_destination(US, code)] = names[code]
    return dict(sorted((names | _COMMON_NAMES[language]).items()))


def get_destination_name(destination: str, language: Language) -> str:
    return list_destination_names(language).get(destination, destination)
