"""Session tokens: a signed JWT that names a revocable session row."""

from dataclasses import dataclass
from datetime import datetime, timedelta

import jwt
from sqlalchemy import bindparam, select, update
from sqlalchemy.orm import Session

from alder.auth.models import AuthSession
from alder.core.errors import UnauthorizedError
from alder.core.settings import Settings
from alder.users.models import Language, User

SESSION_IDLE_TIMEOUT = timedelta(days=30)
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
    session: Session, *, user_id: str, device_name: str | None, now: datetime
) -> AuthSession:
    auth_session = AuthSession(
        user_id=user_id,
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

    row = session.connection().execute(_SELECT_CALLER, {"session_id": claims["sid"]}).one_or_none()
    if row is None or now - row.last_used_at > SESSION_IDLE_TIMEOUT:
        raise UnauthorizedError("unauthorized", "The session was revoked or has expired.")
    return Caller(*row)


def record_session_use(session: Session, *, session_id: str, now: datetime) -> None:
    session.execute(
        update(AuthSession).where(AuthSession.id == session_id).values(last_used_at=now)
    )
