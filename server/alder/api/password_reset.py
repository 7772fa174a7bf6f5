"""A forgotten password: a mailed code, then one of the user's cards."""

from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Depends
from pydantic import Field, SecretStr

from alder.api.account_fields import CardDetailsRequest, Challenge, ChallengeRequest, CodeRequest
from alder.api.card_link import verify_user_card
from alder.api.dependencies import Context
from alder.api.hashing_limits import VERIFIED_HASHING_LIMIT
from alder.audit.service import record_audit_event
from alder.auth.access import revoke_access, unlock_user
from alder.auth.challenges import (
    InvalidCodeError,
    create_challenge,
    lock_pending_challenge,
    lock_verified_reset,
    verify_code,
)
from alder.auth.mails import enqueue_notice_mail
from alder.auth.throttles import digest_username
from alder.core.schemas import RequestModel
from alder.users.passwords import check_new_password, hash_password
from alder.users.service import find_enabled_user, get_user

router = APIRouter(prefix="/auth/password-reset", tags=["passwords"])


class PasswordResetRequest(RequestModel):
    username: Annotated[str, Field(min_length=1)]


class PasswordResetCompletion(ChallengeRequest, CardDetailsRequest):
    new_password: SecretStr


@router.post("")
def start_password_reset(context: Context, body: PasswordResetRequest) -> Challenge:
    """Mail a one-time code. An unknown username gets the same response."""
    with context.database.write() as session:
        user = find_enabled_user(session, username=body.username)
        challenge = create_challenge(
            session,
            purpose="passwordReset",
            user_id=user.id if user else None,
            throttle_key=digest_username(body.username),
            now=context.clock.get_now(),
        )
    return Challenge(challenge_id=challenge.id)


@router.post("/verify", status_code=HTTPStatus.NO_CONTENT)
def verify_password_reset_code(context: Context, body: CodeRequest) -> None:
    """Check the code, after which the reset can be completed."""
    now = context.clock.get_now()
    code = body.code.get_secret_value()
    with context.database.write() as session:
        challenge = lock_pending_challenge(
            session, challenge_id=body.challenge_id, purpose="passwordReset", now=now
        )
        if verify_code(session, challenge, code=code, settings=context.settings, now=now):
            return
    raise InvalidCodeError


def _verify_completion(context: Context, body: PasswordResetCompletion) -> PasswordResetCompletion:
    """Check everything that precedes the hash, so that a slow processor holds no semaphore."""
    with context.database.write() as session:
        user_id = lock_verified_reset(
            session, challenge_id=body.challenge_id, now=context.clock.get_now()
        )
        username = get_user(session, user_id=user_id).username
    check_new_password(body.new_password.get_secret_value(), username=username)
    verify_user_card(context, user_id=user_id, credentials=body.get_credentials())
    return body


@router.post("/complete", status_code=HTTPStatus.NO_CONTENT)
def complete_password_reset(
    context: Context,
    body: Annotated[PasswordResetCompletion, Depends(_verify_completion)],
    _hashing_limit: Annotated[None, VERIFIED_HASHING_LIMIT],
) -> None:
    """Check one of the user's cards, linked or not, set the password and revoke all sessions."""
    password_hash = hash_password(
        body.new_password.get_secret_value(), rounds=context.settings.bcrypt_rounds
    )
    now = context.clock.get_now()
    with context.database.write() as session:
        user_id = lock_verified_reset(session, challenge_id=body.challenge_id, now=now)
        user = get_user(session, user_id=user_id)
        user.password_hash = password_hash
        revoke_access(session, user)
        unlock_user(session, user)
        record_audit_event(
            session,
            user_id=user_id,
            action="passwordReset",
            caller=None,
            actor="cardholder",
            now=now,
        )
        enqueue_notice_mail(
            session, user_id=user_id, kind="passwordReset", device_name=None, now=now
        )
