"""Push tokens. A token belongs to one session, and a session has at most one token."""

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from alder.adapters.push import PushService
from alder.auth.models import AuthSession
from alder.core.database import create_upsert
from alder.core.errors import UnauthorizedError
from alder.devices.models import PushToken


def register_push_token(
    session: Session, *, session_id: str, token: str, service: PushService
) -> None:
    """Make `token` the session's only token, taking it from any session that holds it."""
    # The lock orders this against the session's other registrations and its revocation.
    lock_session = select(AuthSession.id).where(AuthSession.id == session_id).with_for_update()
    if session.scalar(lock_session) is None:
        raise UnauthorizedError("unauthorized", "The session was revoked or has expired.")

    session.execute(delete(PushToken).where(PushToken.session_id == session_id))
    values = {"session_id": session_id, "service": service}
    session.execute(
        create_upsert(session, PushToken)
        .values(token=token, **values)
        .on_conflict_do_update(index_elements=["token"], set_=values)
    )


def delete_push_token(session: Session, *, session_id: str, token: str) -> None:
    """Delete `token`, unless another session has registered it since it was read."""
    session.execute(
        delete(PushToken).where(PushToken.session_id == session_id, PushToken.token == token)
    )
