"""A token that can only upload a position, for the background task of a locked phone."""

from datetime import datetime

import jwt
from sqlalchemy.orm import Session

from alder.auth.sessions import Caller, authenticate_token, get_caller
from alder.controls.positions import is_position_used
from alder.core.errors import UnauthorizedError
from alder.core.settings import Settings

_ALGORITHM = "HS256"
_AUDIENCE = "alder:location"


def encode_location_credential(session_id: str, settings: Settings) -> str:
    claims = {"sid": session_id, "aud": _AUDIENCE}
    return jwt.encode(claims, settings.session_secret.get_secret_value(), _ALGORITHM)


def authenticate_position_sender(
    session: Session, *, token: str, settings: Settings, now: datetime
) -> Caller:
    """Accept a session token, or the location credential of a session that is still valid.

    The credential is refused once no card follows its phone, which stops the background task.
    """
    try:
        secret = settings.session_secret.get_secret_value()
        session_id = jwt.decode(token, secret, [_ALGORITHM], audience=_AUDIENCE)["sid"]
    except jwt.InvalidTokenError:
        return authenticate_token(session, token=token, settings=settings, now=now)

    if not is_position_used(session, session_id=session_id):
        raise UnauthorizedError("unauthorized", "No card follows the position of this session.")
    return get_caller(session, session_id=session_id, now=now)
