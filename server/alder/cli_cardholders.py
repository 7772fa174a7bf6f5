"""`alder cardholders`: the institution's commands for accounts."""

import sys
from collections.abc import Iterator
from contextlib import closing, contextmanager
from datetime import UTC, datetime
from typing import Annotated

import typer
from sqlalchemy.orm import Session

from alder.audit.models import AuditAction
from alder.audit.service import record_audit_event
from alder.auth.access import disable_user, unlock_user
from alder.auth.challenges import delete_user_challenges
from alder.cards.service import mirror_user_settings
from alder.core.errors import AlderError
from alder.core.live_events import LiveEvent, emit_live_event
from alder.core.settings import ProductionHashingSettings
from alder.startup import (
    create_event_bus,
    exit_on_invalid_settings,
    load_broker_settings,
    open_configured_database,
)
from alder.users.models import DEFAULT_HOME_STATES, Language, User
from alder.users.passwords import check_new_password, hash_password
from alder.users.service import (
    create_user,
    find_user,
    lock_user,
    normalize_email,
    normalize_home_states,
    normalize_username,
)

_HOME_STATES = ",".join(DEFAULT_HOME_STATES)

cli = typer.Typer(
    help="Create, update, unlock, disable and enable cardholders.", no_args_is_help=True
)


@contextmanager
def _exit_on_error() -> Iterator[None]:
    try:
        yield
    except AlderError as error:
        raise SystemExit(error.message) from None


@contextmanager
def _open_transaction() -> Iterator[Session]:
    """Open a write transaction whose live events reach the servers, if a broker is configured."""
    event_bus = create_event_bus(load_broker_settings())
    database = open_configured_database()
    database.add_commit_listener(LiveEvent, event_bus.publish_event)
    event_bus.start()
    try:
        with _exit_on_error(), closing(database), database.write() as session:
            yield session
    finally:
        event_bus.stop()


def _split_states(home_states: str) -> list[str]:
    return [state for state in home_states.split(",") if state.strip()]


def _lock_and_audit_user(session: Session, *, username: str, action: AuditAction) -> User:
    user = find_user(session, username=username)
    if user is None:
        raise SystemExit(f"No cardholder has username={username!r}.")
    user = lock_user(session, user_id=user.id)
    record_audit_event(session, user_id=user.id, action=action, caller=None, now=datetime.now(UTC))
    return user


def _read_password(*, is_piped: bool) -> str:
    if is_piped:
        return sys.stdin.readline().rstrip("\r\n")
    return str(typer.prompt("Password", hide_input=True, confirmation_prompt=True))


@cli.command("create")
def create_cardholder(
    username: str,
    auth_subject: Annotated[str, typer.Option(help="The processor's id of the cardholder.")],
    display_name: Annotated[str, typer.Option(help="The name on the card.")],
    email: Annotated[str, typer.Option(help="Receives one-time codes.")],
    home_states: Annotated[
        str, typer.Option(help="US states, separated by commas.")
    ] = _HOME_STATES,
    language: Annotated[Language, typer.Option(help="Applies until the first sign-in.")] = "en",
    password_stdin: Annotated[
        bool, typer.Option("--password-stdin", help="Read the password from standard input.")
    ] = False,
) -> None:
    """Create a cardholder. The password is prompted for, so that it stays out of `ps`."""
    with exit_on_invalid_settings():
        rounds = ProductionHashingSettings().bcrypt_rounds
    password = _read_password(is_piped=password_stdin)
    with _exit_on_error():
        check_new_password(password, username=normalize_username(username))
    password_hash = hash_password(password, rounds=rounds)
    with _open_transaction() as session:
        user = create_user(
            session,
            username=username,
            auth_subject=auth_subject,
            display_name=display_name,
            email=email,
            password_hash=password_hash,
            home_states=_split_states(home_states),
            language=language,
            now=datetime.now(UTC),
        )
    typer.echo(f"Created {user.username} with home states {', '.join(user.home_states)}.")


@cli.command("update")
def update_cardholder(
    username: str,
    email: Annotated[str | None, typer.Option(help="Receives one-time codes.")] = None,
    home_states: Annotated[str | None, typer.Option(help="US states, separated by commas.")] = None,
) -> None:
    """Change the mail address or the home states. Codes sent to the old address stop working."""
    if email is None and home_states is None:
        raise SystemExit("Pass --email, --home-states or both.")
    with _open_transaction() as session:
        if email is not None:
            user = _lock_and_audit_user(session, username=username, action="emailChanged")
            user.email = normalize_email(email)
            delete_user_challenges(session, user_id=user.id)
        if home_states is not None:
            user = _lock_and_audit_user(session, username=username, action="homeStatesChanged")
            user.home_states = normalize_home_states(_split_states(home_states))
            mirror_user_settings(session, user_id=user.id)
        emit_live_event(session, user_id=user.id, topic="profile")
    typer.echo(f"Updated {user.username}: {user.email}, {', '.join(user.home_states)}.")


@cli.command("unlock")
def unlock_cardholder(username: str) -> None:
    """End the locks on sign-in, password reset and card link."""
    with _open_transaction() as session:
        user = _lock_and_audit_user(session, username=username, action="userUnlocked")
        unlock_user(session, user)
    typer.echo(f"Unlocked {user.username}.")


@cli.command("disable")
def disable_cardholder(username: str) -> None:
    """Revoke every session and refuse sign-in. The cards and their controls stay as they are."""
    with _open_transaction() as session:
        user = _lock_and_audit_user(session, username=username, action="userDisabled")
        disable_user(session, user, now=datetime.now(UTC))
    typer.echo(f"Disabled {user.username}.")


@cli.command("enable")
def enable_cardholder(username: str) -> None:
    """Allow a disabled cardholder to sign in again."""
    with _open_transaction() as session:
        user = _lock_and_audit_user(session, username=username, action="userEnabled")
        user.disabled_at = None
    typer.echo(f"Enabled {user.username}.")
