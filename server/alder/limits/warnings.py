"""Decides when a limit's 80% and over-100% alerts are due: each once in a period."""

from datetime import date

from sqlalchemy import bindparam, insert, select
from sqlalchemy.orm import Session

from alder.limits.models import LimitThreshold, LimitWarning

NEAR_LIMIT_PERCENT = 80

_SELECT_SENT_THRESHOLDS = select(LimitWarning.threshold).where(
    LimitWarning.limit_id == bindparam("limit_id"),
    LimitWarning.period_start_date == bindparam("period_start_date"),
)
_INSERT_WARNING = insert(LimitWarning)


def get_reached_threshold(*, limit_cents: int, used_cents: int) -> LimitThreshold | None:
    if used_cents > limit_cents:
        return "exceeded"
    return "near" if used_cents * 100 >= limit_cents * NEAR_LIMIT_PERCENT else None


def claim_limit_warning(
    session: Session, *, limit_id: str, period_start_date: date, threshold: LimitThreshold
) -> bool:
    """Record the warning; return False if it, or the stronger one, was already sent."""
    key = {"limit_id": limit_id, "period_start_date": period_start_date}
    connection = session.connection()
    sent_thresholds = set(connection.scalars(_SELECT_SENT_THRESHOLDS, key))
    if sent_thresholds & {threshold, "exceeded"}:
        return False
    connection.execute(_INSERT_WARNING, key | {"threshold": threshold})
    return True
