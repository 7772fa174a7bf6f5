"""Changes that end or restore a user's access. Each takes a locked user."""

from datetime import datetime

from sqlalchemy.orm import Session

from alder.auth import throttles
from alder.auth.challenges import delete_user_challenges
from alder.auth.known_devices import delete_known_device
from alder.auth.models import AuthSession
from alder.auth.sessions import list_sessions, revoke_session
from alder.auth.throttles import digest_username, reset_throttle
from alder.users.models import User


def revoke_device(session: Session, user: User, *, session_id: str) -> AuthSession:
    """Revoke a session, and announce the next sign-in on its device as a new one."""
    revoked_session = revoke_session(session, user_id=user.id, session_id=session_id)
    delete_known_device(session, user_id=user.id, device_id=revoked_session.device_id)
    return revoked_session


def revoke_access(session: Session, user: User, *, retained_session_id: str | None = None) -> None:
    """Revoke the user's sessions, and the challenges that could still become one."""
    delete_user_challenges(session, user_id=user.id)
    for auth_session in list_sessions(session, user_id=user.id):
        if auth_session.id != retained_session_id:
            revoke_device(session, user, session_id=auth_session.id)


def disable_user(session: Session, user: User, *, now: datetime) -> None:
    user.disabled_at = now
    revoke_access(session, user)


def unlock_user(session: Session, user: User) -> None:
    """End the locks on sign-in, password reset and card verification."""
    for throttle in (
        throttles.SIGN_IN_FAILURES,
        throttles.SIGN_IN_MAILS,
        throttles.RESET_FAILURES,
        throttles.RESET_MAILS,
    ):
        reset_throttle(session, throttle, key=digest_username(user.username))
    reset_throttle(session, throttles.CARD_FAILURES, key=user.id)
