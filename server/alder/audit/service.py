from datetime import datetime

from sqlalchemy.orm import Session

from alder.audit.details import AuditDetails
from alder.audit.models import AuditAction, AuditEvent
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
) -> None:
    """Record a security change in its own transaction. `caller=None` means the issuer made it."""
    session.add(
        AuditEvent(
            user_id=user_id,
            card_id=card_id,
            action=action,
            actor="cardholder" if caller else "issuer",
            device_name=caller.device_name if caller else None,
            details=details.model_dump(mode="json", exclude_none=True) if details else {},
            created_at=now,
        )
    )
