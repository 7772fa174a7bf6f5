"""Sign-in: a password, then a mailed one-time code.

A failed attempt leaves its `write` block normally, so that its count is committed, and raises
afterwards.
"""

from datetime import datetime
from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter
from pydantic import Field, SecretStr
from sqlalchemy.orm import Session

from alder.api.account_fields import (
    Challenge,
    ChallengeRequest,
    CodeRequest,
    TimeZoneName,
    normalize_label,
)
from alder.api.dependencies import Context
from alder.api.hashing_limits import SIGN_IN_HASHING_LIMIT
from alder.api.profile import set_time_zone
from alder.audit.service import record_audit_event
from alder.auth.challenges import (
    InvalidCodeError,
    create_challenge,
    issue_code,
    lock_pending_challenge,
    verify_code,
)
from alder.auth.known_devices import register_device
from alder.auth.mails import enqueue_notice_mail
from alder.auth.sessions import create_session, encode_session_token, get_caller
from alder.auth.throttles import (
    SIGN_IN_FAILURES,
    check_throttle,
    count_attempt,
    digest_username,
    is_limit_reached,
)
from alder.context import ServerContext
from alder.core.errors import InvalidInputError, UnauthorizedError
from alder.core.live_events import emit_live_event
from alder.core.schemas import CamelModel, Identifier, RequestModel
from alder.users.models import Language, User
from alder.users.passwords import verify_password
from alder.users.service import find_enabled_user, get_user, lock_user

MAX_DEVICE_NAME_LENGTH = 80

router = APIRouter(tags=["sign-in"])


class LoginRequest(RequestModel):
    username: Annotated[str, Field(min_length=1)]
    password: SecretStr


class VerifyRequest(CodeRequest):
    time_zone: TimeZoneName
    language: Language | None = None
    device_name: str | None = None
    device_id: Identifier | None = Field(
        None, description="A random id of the installation. A sign-in with a new one is mailed."
    )


class SessionToken(CamelModel):
    token: str


def _audit_lockout(session: Session, *, user_id: str | None, key: str, now: datetime) -> None:
    if is_limit_reached(session, SIGN_IN_FAILURES, key=key) and user_id:
        record_audit_event(session, user_id=user_id, action="signInLocked", caller=None, now=now)


def _lock_unchanged_user(session: Session, user: User) -> bool:
    """Lock `user`, and return whether its password and access outlasted the hash."""
    locked_user = lock_user(session, user_id=user.id)
    return locked_user.password_hash == user.password_hash and locked_user.disabled_at is None


@router.post("/auth/login", dependencies=[SIGN_IN_HASHING_LIMIT])
def start_sign_in(context: Context, body: LoginRequest) -> Challenge:
    """Check the password and mail a one-time code."""
    now = context.clock.get_now()
    key = digest_username(body.username)
    with context.database.read() as session:
        check_throttle(session, SIGN_IN_FAILURES, key=key, now=now)
        user = find_enabled_user(session, username=body.username)
    is_password_valid = verify_password(
        body.password.get_secret_value(),
        user.password_hash if user else None,
        rounds=context.settings.bcrypt_rounds,
    )

    # Both branches check the lock again, so of many parallel guesses only five get an answer.
    with context.database.write() as session:
        if user and is_password_valid and _lock_unchanged_user(session, user):
            challenge = create_challenge(
                session, purpose="signIn", user_id=user.id, throttle_key=key, now=now
            )
            return Challenge(challenge_id=challenge.id)
        count_attempt(session, SIGN_IN_FAILURES, key=key, now=now)
        _audit_lockout(session, user_id=user.id if user else None, key=key, now=now)
    raise UnauthorizedError("invalid_credentials", "username and password do not match.")


def _open_session(session: Session, *, user_id: str, body: VerifyRequest, now: datetime) -> str:
    user = get_user(session, user_id=user_id)
    if user.first_signed_in_at is None:
        user.first_signed_in_at = now
        user.language = body.language or user.language
        set_time_zone(session, user, time_zone=body.time_zone)

    device_name = normalize_label((body.device_name or "")[:MAX_DEVICE_NAME_LENGTH])
    auth_session = create_session(
        session, user_id=user_id, device_id=body.device_id, device_name=device_name, now=now
    )
    if register_device(session, user_id=user_id, device_id=body.device_id):
        enqueue_notice_mail(
            session, user_id=user_id, kind="newDevice", device_name=device_name, now=now
        )
    caller = get_caller(session, session_id=auth_session.id, now=now)
    record_audit_event(session, user_id=user_id, action="signedIn", caller=caller, now=now)
    emit_live_event(session, user_id=user_id, topic="sessions")
    return auth_session.id


def _exchange_code_for_session(context: ServerContext, body: VerifyRequest) -> str:
    now = context.clock.get_now()
    code = body.code.get_secret_value()
    with context.database.write() as session:
        challenge = lock_pending_challenge(
            session, challenge_id=body.challenge_id, purpose="signIn", now=now
        )
        is_valid = verify_code(session, challenge, code=code, settings=context.settings, now=now)
        if is_valid and challenge.user_id:
            return _open_session(session, user_id=challenge.user_id, body=body, now=now)
        _audit_lockout(session, user_id=challenge.user_id, key=challenge.throttle_key, now=now)
    raise InvalidCodeError


@router.post("/auth/verify")
def complete_sign_in(context: Context, body: VerifyRequest) -> SessionToken:
    """Exchange the code for a session token. A first sign-in sets time zone and language."""
    try:
        session_id = _exchange_code_for_session(context, body)
    except InvalidInputError as error:
        # Without a session, a refused code is a failed authentication.
        raise UnauthorizedError(error.code, error.message, fields=error.fields) from error
    return SessionToken(token=encode_session_token(session_id, context.settings))


@router.post("/auth/resend", status_code=HTTPStatus.NO_CONTENT)
def resend_code(context: Context, body: ChallengeRequest) -> None:
    """Mail a new code for a sign-in, step-up or password reset. The old code stops working."""
    now = context.clock.get_now()
    with context.database.write() as session:
        challenge = lock_pending_challenge(session, challenge_id=body.challenge_id, now=now)
        issue_code(session, challenge, now=now)
