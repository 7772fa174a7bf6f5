"""The password inside a session: unlocking the app, and changing it."""

from http import HTTPStatus

from fastapi import APIRouter
from pydantic import SecretStr

from alder.api.dependencies import Context, CurrentCaller
from alder.api.hashing_limits import VERIFIED_HASHING_LIMIT
from alder.audit.service import record_audit_event
from alder.auth.access import revoke_access
from alder.auth.mails import enqueue_notice_mail
from alder.auth.sessions import Caller, get_caller
from alder.auth.throttles import (
    UNLOCK_FAILURES,
    check_throttle,
    count_attempt,
    lock_throttle,
    reset_throttle,
)
from alder.context import ServerContext
from alder.core.errors import InvalidInputError
from alder.core.schemas import RequestModel
from alder.users.models import User
from alder.users.passwords import check_new_password, hash_password, verify_password
from alder.users.service import get_user, lock_user

router = APIRouter(tags=["passwords"], dependencies=[VERIFIED_HASHING_LIMIT])


class UnlockRequest(RequestModel):
    password: SecretStr


class PasswordChangeRequest(RequestModel):
    current_password: SecretStr
    new_password: SecretStr


def _confirm_password(
    context: ServerContext, caller: Caller, *, password: SecretStr, field_name: str
) -> User:
    """Return the caller's user if `password` is right; otherwise count a failure and raise."""
    now = context.clock.get_now()
    key = caller.session_id
    with context.database.read() as session:
        check_throttle(session, UNLOCK_FAILURES, key=key, now=now)
        user = get_user(session, user_id=caller.user_id)
    is_valid = verify_password(
        password.get_secret_value(), user.password_hash, rounds=context.settings.bcrypt_rounds
    )
    with context.database.write() as session:
        if is_valid:
            lock_throttle(session, UNLOCK_FAILURES, key=key, now=now)
            reset_throttle(session, UNLOCK_FAILURES, key=key)
            return user
        count_attempt(session, UNLOCK_FAILURES, key=key, now=now)
    raise InvalidInputError(
        "invalid_password", f"{field_name} does not match.", fields={field_name: "invalid_password"}
    )


@router.post("/auth/unlock", status_code=HTTPStatus.NO_CONTENT)
def unlock_session(context: Context, caller: CurrentCaller, body: UnlockRequest) -> None:
    """Check the password for the app's lock screen. Failures count for this session alone."""
    _confirm_password(context, caller, password=body.password, field_name="password")


@router.post("/auth/password", status_code=HTTPStatus.NO_CONTENT)
def change_password(context: Context, caller: CurrentCaller, body: PasswordChangeRequest) -> None:
    """Change the password and revoke the other sessions."""
    user = _confirm_password(
        context, caller, password=body.current_password, field_name="currentPassword"
    )
    new_password = body.new_password.get_secret_value()
    check_new_password(new_password, username=user.username)
    password_hash = hash_password(new_password, rounds=context.settings.bcrypt_rounds)

    now = context.clock.get_now()
    with context.database.write() as session:
        user = lock_user(session, user_id=user.id)
        # A change or reset from another device may have revoked this session during the hashes.
        caller = get_caller(session, session_id=caller.session_id, now=now)
        user.password_hash = password_hash
        revoke_access(session, user, retained_session_id=caller.session_id)
        record_audit_event(
            session, user_id=user.id, action="passwordChanged", caller=caller, now=now
        )
        enqueue_notice_mail(
            session,
            user_id=user.id,
            kind="passwordChanged",
            device_name=caller.device_name,
            now=now,
        )
