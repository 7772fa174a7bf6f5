from datetime import datetime

from sqlalchemy import select
from sqlalchemy.orm import Session

from alder.audit.details import AuditDetails
from alder.audit.models import AuditAction, AuditActor, AuditEvent
from alder.auth.sessions import Caller


def record_audit_event(
    session: Session,
    *,
    user_id: str,
    action: AuditAction,
    now: datetime,
    caller: Caller | None,
    card_id: str | None = None,
    details: AuditDetails | None = None,
    actor: AuditActor | None = None,
) -> None:
    """Record a security change in the transaction that makes it.

    `actor` defaults to the cardholder when there is a `caller`, and otherwise to the issuer.
    """
    session.add(
        AuditEvent(
            user_id=user_id,
            card_id=card_id,
            action=action,
            actor=actor or ("cardholder" if caller else "issuer"),
            device_name=caller.device_name if caller else None,
            details=details.model_dump(mode="json", exclude_none=True) if details else {},
            created_at=now,
        )
    )


def list_audit_events(
    session: Session, *, user_id: str, before_id: int | None, max_count: int
) -> list[AuditEvent]:
    """Return the user's events, newest first."""
    statement = select(AuditEvent).where(AuditEvent.user_id == user_id)
    if before_id is not None:
        statement = statement.where(AuditEvent.id < before_id)
    return list(session.scalars(statement.order_by(AuditEvent.id.desc()).limit(max_count)))
