"""Allow once: overrides that waive the rules of one decline."""

from datetime import datetime

from sqlalchemy import update
from sqlalchemy.orm import Session

from alder.controls.models import AuthorizationOverride


def cancel_card_overrides(session: Session, *, card_id: str, now: datetime) -> None:
    session.execute(
        update(AuthorizationOverride)
        .where(
            AuthorizationOverride.card_id == card_id,
            AuthorizationOverride.expires_at > now,
            AuthorizationOverride.cancelled_at.is_(None),
        )
        .values(cancelled_at=now)
    )
