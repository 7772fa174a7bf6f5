from datetime import datetime
from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Path

from alder.api.account_fields import Challenge, CodeRequest
from alder.api.dependencies import Context, CurrentCaller
from alder.audit.details import AuditDetails
from alder.audit.service import record_audit_event
from alder.auth.access import revoke_device
from alder.auth.challenges import (
    ChallengeExpiredError,
    InvalidCodeError,
    create_challenge,
    lock_pending_challenge,
    verify_code,
)
from alder.auth.sessions import list_sessions, record_code_verification, revoke_session
from alder.core.schemas import CamelModel, Identifier, ItemList
from alder.users.service import lock_user

router = APIRouter(tags=["sessions"])


class DeviceSession(CamelModel):
    id: str
    device_name: str | None
    created_at: datetime
    last_used_at: datetime
    is_current: bool


@router.post("/auth/logout", status_code=HTTPStatus.NO_CONTENT)
def sign_out(context: Context, caller: CurrentCaller) -> None:
    """Revoke this session, with its push token and position."""
    now = context.clock.get_now()
    with context.database.write() as session:
        lock_user(session, user_id=caller.user_id)
        revoke_session(session, user_id=caller.user_id, session_id=caller.session_id)
        record_audit_event(
            session, user_id=caller.user_id, action="signedOut", caller=caller, now=now
        )


@router.get("/sessions")
def list_device_sessions(context: Context, caller: CurrentCaller) -> ItemList[DeviceSession]:
    """List the signed-in devices: this one, then the most recently used."""
    with context.database.read() as session:
        auth_sessions = list_sessions(session, user_id=caller.user_id)
    items = [
        DeviceSession(
            id=auth_session.id,
            device_name=auth_session.device_name,
            created_at=auth_session.created_at,
            last_used_at=auth_session.last_used_at,
            is_current=auth_session.id == caller.session_id,
        )
        for auth_session in auth_sessions
    ]
    return ItemList(items=sorted(items, key=lambda item: not item.is_current))


@router.delete("/sessions/{sessionId}", status_code=HTTPStatus.NO_CONTENT)
def revoke_device_session(
    context: Context,
    caller: CurrentCaller,
    session_id: Annotated[Identifier, Path(alias="sessionId")],
) -> None:
    """Sign a device out."""
    with context.database.write() as session:
        user = lock_user(session, user_id=caller.user_id)
        revoked_session = revoke_device(session, user, session_id=session_id)
        record_audit_event(
            session,
            user_id=user.id,
            action="sessionRevoked",
            caller=caller,
            details=AuditDetails(target_device_name=revoked_session.device_name),
            now=context.clock.get_now(),
        )


@router.post("/auth/step-up")
def start_step_up(context: Context, caller: CurrentCaller) -> Challenge:
    """Mail a one-time code that renews this session's verification."""
    with context.database.write() as session:
        challenge = create_challenge(
            session,
            purpose="stepUp",
            user_id=caller.user_id,
            throttle_key=caller.session_id,
            now=context.clock.get_now(),
        )
    return Challenge(challenge_id=challenge.id)


@router.post("/auth/step-up/verify", status_code=HTTPStatus.NO_CONTENT)
def complete_step_up(context: Context, caller: CurrentCaller, body: CodeRequest) -> None:
    """Check the code. For 10 minutes, this session may then add a card to a wallet."""
    now = context.clock.get_now()
    code = body.code.get_secret_value()
    with context.database.write() as session:
        challenge = lock_pending_challenge(
            session, challenge_id=body.challenge_id, purpose="stepUp", now=now
        )
        if challenge.throttle_key != caller.session_id:
            raise ChallengeExpiredError
        if verify_code(session, challenge, code=code, settings=context.settings, now=now):
            record_code_verification(session, session_id=caller.session_id, now=now)
            return
    raise InvalidCodeError
