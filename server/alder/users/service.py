import re
import unicodedata
from collections.abc import Iterable
from datetime import datetime

from sqlalchemy import select
from sqlalchemy.orm import Session

from alder.core.errors import ConflictError, InvalidInputError
from alder.rules.regions import find_us_state
from alder.users.models import DEFAULT_HOME_STATES, Language, User

MAX_USERNAME_LENGTH = 254

_EMAIL_ADDRESS = re.compile(r"[^@\s,;<>\"]+@[^@\s,;<>\"]+\.[^@\s,;<>\"]+")


def normalize_username(username: str) -> str:
    return unicodedata.normalize("NFKC", username).strip().casefold()


def mask_email(email: str) -> str:
    """Return `m•••@example.com` for `maya@example.com`."""
    local_part, _, domain = email.rpartition("@")
    return f"{local_part[0]}•••@{domain}"


def _create_input_error(parameter: str, value: str, expectation: str) -> InvalidInputError:
    return InvalidInputError("invalid_input", f"{parameter}={value[:80]!r} must be {expectation}.")


def normalize_email(email: str) -> str:
    if not _EMAIL_ADDRESS.fullmatch(email.strip()):
        raise _create_input_error("email", email, "one mail address")
    return email.strip()


def normalize_home_states(home_states: Iterable[str]) -> list[str]:
    codes = []
    for home_state in home_states:
        code = find_us_state(home_state)
        if code is None:
            raise _create_input_error("home_states", home_state, "a US state code or name")
        codes.append(code)
    if not codes:
        raise _create_input_error("home_states", "", "at least one US state")
    return list(dict.fromkeys(codes))


def _check_unique_user(session: Session, user: User) -> None:
    if find_user(session, username=user.username):
        raise ConflictError("user_exists", f"A user with username={user.username!r} exists.")
    if session.scalar(select(User.id).where(User.auth_subject == user.auth_subject)):
        message = f"A user with auth_subject={user.auth_subject!r} exists."
        raise ConflictError("user_exists", message)


def create_user(
    session: Session,
    *,
    username: str,
    auth_subject: str,
    display_name: str,
    email: str,
    password_hash: str,
    now: datetime,
    home_states: Iterable[str] = DEFAULT_HOME_STATES,
    language: Language = "en",
) -> User:
    """Create a cardholder. Compute `password_hash` before the transaction opens."""
    user = User(
        username=normalize_username(username),
        auth_subject=auth_subject.strip(),
        display_name=" ".join(display_name.split()),
        email=normalize_email(email),
        password_hash=password_hash,
        home_states=normalize_home_states(home_states),
        language=language,
        created_at=now,
    )
    if not 1 <= len(user.username) <= MAX_USERNAME_LENGTH:
        raise _create_input_error("username", username, f"1 to {MAX_USERNAME_LENGTH} characters")
    if not user.auth_subject:
        raise _create_input_error("auth_subject", auth_subject, "the cardholder's id")
    if not user.display_name:
        raise _create_input_error("display_name", display_name, "the cardholder's name")
    _check_unique_user(session, user)
    session.add(user)
    session.flush()
    return user


def find_user(session: Session, *, username: str) -> User | None:
    return session.scalar(select(User).where(User.username == normalize_username(username)))


def find_enabled_user(session: Session, *, username: str) -> User | None:
    user = find_user(session, username=username)
    return user if user and user.disabled_at is None else None


def get_user(session: Session, *, user_id: str) -> User:
    return session.get_one(User, user_id)


def lock_user(session: Session, *, user_id: str) -> User:
    """Return the user, locked until the commit. Take this lock before any other."""
    return session.get_one(
        User, user_id, with_for_update={"key_share": True}, populate_existing=True
    )
