"""Password hashing and the policy for new passwords."""

import base64
import hmac
import unicodedata

import bcrypt

from alder.core.errors import InvalidInputError

MIN_PASSWORD_LENGTH = 10
MAX_PASSWORD_LENGTH = 1024
MIN_DISTINCT_CHARACTER_COUNT = 5

_DIGEST_KEY = b"alder:password"
_COMMON_WORDS = frozenset(
    [
        "admin",
        "alder",
        "azerty",
        "baseball",
        "bonjour",
        "changeme",
        "dragon",
        "football",
        "iloveyou",
        "jetaime",
        "letmein",
        "monkey",
        "motdepasse",
        "passwd",
        "password",
        "princess",
        "qwerty",
        "soleil",
        "sunshine",
        "welcome",
    ]
)
_COMMON_SEQUENCES = (
    "012345678901234567890",
    "9876543210987654321",
    "abcdefghijklmnopqrstuvwxyz",
    "qwertyuiopasdfghjklzxcvbnm",
    "azertyuiopqsdfghjklmwxcvbn",
    "1q2w3e4r5t6y7u8i9o0p",
)


def _digest_password(password: str) -> bytes:
    # bcrypt takes at most 72 bytes, so it gets a digest of the whole password. NFKC makes
    # the composed and decomposed forms that keyboards produce equal.
    normalized_password = unicodedata.normalize("NFKC", password).encode()
    return base64.b64encode(hmac.digest(_DIGEST_KEY, normalized_password, "sha256"))


def hash_password(password: str, *, rounds: int) -> str:
    return bcrypt.hashpw(_digest_password(password), bcrypt.gensalt(rounds)).decode()


def verify_password(password: str, password_hash: str | None, *, rounds: int) -> bool:
    """Return whether `password` matches. `password_hash=None` costs as much and never matches."""
    if password_hash is None:
        hash_password(password, rounds=rounds)
        return False
    return bcrypt.checkpw(_digest_password(password), password_hash.encode())


def _extract_letters(text: str) -> str:
    return "".join(character for character in text if character.isalpha())


def _is_common_password(password: str, username: str) -> bool:
    letters = _extract_letters(password)
    return (
        len(set(password)) < MIN_DISTINCT_CHARACTER_COUNT
        or password == username
        or letters in _COMMON_WORDS
        or (letters != "" and letters == _extract_letters(username))
        or any(password in sequence for sequence in _COMMON_SEQUENCES)
    )


def check_new_password(password: str, *, username: str) -> None:
    """Raise unless `password` meets the policy, which has no composition rules."""
    if len(password) < MIN_PASSWORD_LENGTH:
        code, problem = "password_too_short", f"has fewer than {MIN_PASSWORD_LENGTH} characters"
    elif len(password) > MAX_PASSWORD_LENGTH:
        code, problem = "password_too_long", f"has more than {MAX_PASSWORD_LENGTH} characters"
    elif _is_common_password(password.casefold(), username):
        code, problem = "password_too_common", "is a common word, a sequence or the username"
    else:
        return
    raise InvalidInputError(code, f"The new password {problem}.", fields={"newPassword": code})
