"""Session tokens: a signed JWT that names a revocable session row."""

from dataclasses import dataclass
from datetime import datetime, timedelta

import jwt
from sqlalchemy import Select, bindparam, delete, select, update
from sqlalchemy.orm import Session

from alder.auth.models import AuthSession
from alder.core.errors import NotFoundError, UnauthorizedError
from alder.core.live_events import emit_live_event
from alder.core.settings import Settings
from alder.users.models import Language, User

SESSION_IDLE_TIMEOUT = timedelta(days=30)
RECENT_VERIFICATION_WINDOW = timedelta(minutes=10)
LAST_USED_RESOLUTION = timedelta(minutes=10)
"""`last_used_at` is rewritten at most this often, so that reads rarely write."""

_ALGORITHM = "HS256"
_AUDIENCE = "alder:session"


@dataclass(frozen=True, slots=True)
class Caller:
    """The user and device behind a request."""

    user_id: str
    session_id: str
    device_name: str | None
    last_used_at: datetime
    code_verified_at: datetime
    time_zone: str
    language: Language


_SELECT_CALLER = (
    select(
        AuthSession.user_id,
        AuthSession.id,
        AuthSession.device_name,
        AuthSession.last_used_at,
        AuthSession.code_verified_at,
        User.time_zone,
        User.language,
    )
    .join(User, User.id == AuthSession.user_id)
    .where(AuthSession.id == bindparam("session_id"), User.disabled_at.is_(None))
)


def create_session(
    session: Session,
    *,
    user_id: str,
    device_name: str | None,
    now: datetime,
    device_id: str | None = None,
) -> AuthSession:
    auth_session = AuthSession(
        user_id=user_id,
        device_id=device_id,
        device_name=device_name,
        created_at=now,
        last_used_at=now,
        code_verified_at=now,
    )
    session.add(auth_session)
    session.flush()
    return auth_session


def encode_session_token(session_id: str, settings: Settings) -> str:
    claims = {"sid": session_id, "aud": _AUDIENCE}
    return jwt.encode(claims, settings.session_secret.get_secret_value(), _ALGORITHM)


def authenticate_token(
    session: Session, *, token: str, settings: Settings, now: datetime
) -> Caller:
    try:
        secret = settings.session_secret.get_secret_value()
        claims = jwt.decode(token, secret, [_ALGORITHM], audience=_AUDIENCE)
    except jwt.InvalidTokenError:
        raise UnauthorizedError("unauthorized", "The bearer token is not valid.") from None
    return get_caller(session, session_id=claims["sid"], now=now)


def get_caller(session: Session, *, session_id: str, now: datetime) -> Caller:
    row = session.connection().execute(_SELECT_CALLER, {"session_id": session_id}).one_or_none()
    if row is None or now - row.last_used_at > SESSION_IDLE_TIMEOUT:
        raise UnauthorizedError("unauthorized", "The session was revoked or has expired.")
    return Caller(*row)


def record_session_use(session: Session, *, session_id: str, now: datetime) -> None:
    session.execute(
        update(AuthSession).where(AuthSession.id == session_id).values(last_used_at=now)
    )


def record_code_verification(session: Session, *, session_id: str, now: datetime) -> None:
    session.execute(
        update(AuthSession).where(AuthSession.id == session_id).values(code_verified_at=now)
    )


def is_recently_verified(caller: Caller, now: datetime) -> bool:
    return timedelta(0) <= now - caller.code_verified_at <= RECENT_VERIFICATION_WINDOW


def list_sessions(session: Session, *, user_id: str) -> list[AuthSession]:
    return list(
        session.scalars(
            select(AuthSession)
            .where(AuthSession.user_id == user_id)
            .order_by(AuthSession.last_used_at.desc(), AuthSession.id)
        )
    )


def revoke_session(session: Session, *, user_id: str, session_id: str) -> AuthSession:
    """Delete a session of a locked user and return it."""
    revoked_session: AuthSession | None = session.scalar(
        delete(AuthSession).filter_by(id=session_id, user_id=user_id).returning(AuthSession)
    )
    if revoked_session is None:
        raise NotFoundError("sessionId", session_id)
    emit_live_event(session, user_id=user_id, topic="sessions")
    return revoked_session


def delete_expired_sessions(
    session: Session, *, now: datetime, retained_session_ids: Select[str]
) -> None:
    session.execute(
        delete(AuthSession).where(
            AuthSession.last_used_at < now - SESSION_IDLE_TIMEOUT,
            AuthSession.id.not_in(retained_session_ids),
        )
    )
