"""The app installations that a user has signed in on. A sign-in on any other is announced."""

from sqlalchemy import delete
from sqlalchemy.orm import Session

from alder.auth.models import KnownDevice


def register_device(session: Session, *, user_id: str, device_id: str | None) -> bool:
    """Record a device of a locked user and return whether it is new. One without an id is."""
    if device_id is None:
        return True
    if session.get(KnownDevice, (user_id, device_id)):
        return False
    session.add(KnownDevice(user_id=user_id, device_id=device_id))
    return True


def delete_known_device(session: Session, *, user_id: str, device_id: str | None) -> None:
    session.execute(delete(KnownDevice).filter_by(user_id=user_id, device_id=device_id))
