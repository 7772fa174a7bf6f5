"""Turns the text that card networks carry into names that a cardholder recognizes."""

import re
from functools import lru_cache

FALLBACK_NAME = "?"

_CACHE_SIZE = 4096
_MAX_INPUT_LENGTH = 200

# Payment facilitators put their own code before the seller's name: `SQ *BASALT COFFEE`.
_PROCESSOR_PREFIX = re.compile(
    r"^(?:(?:SQ|SQU|TST|SP|PP|PAYPAL|PY|IN|IC|DD|CKE|CLV|WPY|FS|BT|EB|IZ|ZTL|ZETTLE_?|SUMUP|GOOGLE)"
    r" ?\* ?|(?:POS|CHECKCARD)(?: DEBIT| PURCHASE)? )+",
    re.IGNORECASE,
)
# From the first match on, the text identifies a store or an order, not the seller.
_REFERENCE = re.compile(
    r"""
    \s?\*\s?[A-Z-]*\d           # *2K4LM0
    | \s?\#\s?\d                # #17
    | \s(?:STORE|NO\.?)\s?\d    # STORE 12
    | \s[A-Z]{0,2}-?\d{4}       # 0042, T-1234
    | \s0\d+\b                  # 042
    | \s\d{3}[-.]\d{3}          # 503-555-0142
    | \s(?=(?:[A-Z]*\d){3})[A-Z\d]{7,}\b  # 2K4LM09X1
    """,
    re.IGNORECASE | re.VERBOSE,
)
_WORD = re.compile(r"[^\W_]+(?:['’][^\W_]+)*")
_ORDINAL = re.compile(r"\d+(?:st|nd|rd|th)")
_CONSONANTS = re.compile(r"[b-df-hj-np-tv-xz]{2,4}")
_ACRONYMS = frozenset({"atm", "ii", "iii", "nyc", "ne", "rei", "se", "uk", "ups", "us", "usa"})
_ABBREVIATIONS = frozenset({"blvd", "ctr", "dr", "ft", "ltd", "mkt", "mr", "mrs", "mt", "rd", "st"})
_PARTICLES = frozenset({"and", "at", "de", "des", "du", "en", "et", "for", "of", "on", "sur"})
_DOMAIN_SUFFIXES = frozenset({"com", "io", "net", "org"})
_POSTAL_CODE = re.compile(r"^\d{4,5} | \d{4,5}$")
_CONTACT_TEXT = re.compile(r"\d{3}|[@:]|www\.|\.(?:com|net|org|io|co|tv)\b|\w\.\w+/", re.IGNORECASE)


def _collapse_white_space(text: str) -> str:
    return " ".join(text[:_MAX_INPUT_LENGTH].split())


def _recase_word(match: re.Match[str]) -> str:
    word = match[0]
    preceding_text = match.string[: match.start()]
    if word in _DOMAIN_SUFFIXES and preceding_text.endswith("."):
        return word
    if (word in _PARTICLES and preceding_text) or _ORDINAL.fullmatch(word):
        return word
    is_initialism = _CONSONANTS.fullmatch(word) and word not in _ABBREVIATIONS
    if is_initialism or word in _ACRONYMS or any(character.isdigit() for character in word):
        return word.upper()
    if len(word) > 3 and (word.startswith("mc") or (word[1] in "'’" and word[0] in "dlo")):
        return word[:2].capitalize() + word[2:].capitalize()
    return word.capitalize()


def _recase_text(text: str) -> str:
    """Capitalize single-case text. Mixed case is the seller's own spelling and stays."""
    if not text.isupper() and not text.islower():
        return text
    return _WORD.sub(_recase_word, text.lower())


@lru_cache(maxsize=_CACHE_SIZE)
def get_display_name(descriptor: str) -> str:
    """Return `Basalt Coffee` for `SQ *BASALT COFFEE 0042`. The result is never empty."""
    text = _collapse_white_space(descriptor)
    name = _REFERENCE.split(_PROCESSOR_PREFIX.sub("", text), maxsplit=1)[0]
    name = _collapse_white_space(name.replace("*", " ")).strip(" -,/")
    return _recase_text(name) or text or FALLBACK_NAME


@lru_cache(maxsize=_CACHE_SIZE)
def clean_city(city: str | None) -> str | None:
    """Return the city's name, or None for the phone number or URL that online sellers send."""
    text = _POSTAL_CODE.sub("", _collapse_white_space(city or ""))
    if not any(character.isalpha() for character in text) or _CONTACT_TEXT.search(text):
        return None
    return _recase_text(text)
