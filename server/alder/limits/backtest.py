"""Replays recent purchases against a limit that does not exist yet."""

from collections import Counter
from datetime import datetime, timedelta
from statistics import median_low

from sqlalchemy import Select, select
from sqlalchemy.orm import Session

from alder.core.local_time import InstantRange
from alder.core.schemas import CamelModel
from alder.limits.usage import get_period_range, get_usage_conditions
from alder.rules.decision import exceeds_limit
from alder.rules.types import LimitPeriod, LimitScopeType
from alder.transactions.models import Transaction

BACKTEST_DAY_COUNT = 90


class LimitBacktest(CamelModel):
    day_count: int = BACKTEST_DAY_COUNT
    purchase_count: int
    declined_count: int
    """How many of the purchases the limit would have declined."""
    usual_spend_cents: int | None
    """The median purchase, or the median of the days or months that had one."""


def _build_purchase_query(scope_type: LimitScopeType) -> Select[datetime, int]:
    return (
        select(Transaction.occurred_at, Transaction.amount_cents)
        .where(*get_usage_conditions(scope_type))
        .order_by(Transaction.occurred_at)
    )


_SELECT_PURCHASES = {
    "category": _build_purchase_query("category"),
    "merchant": _build_purchase_query("merchant"),
}


def backtest_limit(
    session: Session,
    *,
    card_id: str,
    scope_type: LimitScopeType,
    scope_value: str,
    period: LimitPeriod,
    amount_cents: int,
    time_zone: str,
    now: datetime,
) -> LimitBacktest:
    """Refunds are left out: a purchase is judged before its refund exists."""
    window_start = now - timedelta(days=BACKTEST_DAY_COUNT)
    # The first period is replayed whole, so that its usage is right when the window opens.
    period_range = get_period_range(period, window_start, time_zone)
    parameters = {
        "card_id": card_id,
        "scope_value": scope_value,
        "start": period_range.start if period_range else window_start,
        "end": now + timedelta(days=1),
    }
    purchases = session.connection().execute(_SELECT_PURCHASES[scope_type], parameters).all()

    spent_cents: Counter[InstantRange] = Counter()
    approved_cents: Counter[InstantRange | None] = Counter()
    purchase_count = declined_count = 0
    for occurred_at, purchase_cents in purchases:
        if period_range and occurred_at >= period_range.end:
            period_range = get_period_range(period, occurred_at, time_zone)
        is_declined = exceeds_limit(
            limit_cents=amount_cents,
            used_cents=approved_cents[period_range],
            amount_cents=purchase_cents,
        )
        if period_range:
            spent_cents[period_range] += purchase_cents
            approved_cents[period_range] += 0 if is_declined else purchase_cents
        if occurred_at >= window_start:
            purchase_count += 1
            declined_count += is_declined

    finished_totals = [cents for span, cents in spent_cents.items() if span.end <= now]
    totals = finished_totals or list(spent_cents.values()) or [cents for _, cents in purchases]
    return LimitBacktest(
        purchase_count=purchase_count,
        declined_count=declined_count,
        usual_spend_cents=median_low(totals) if totals else None,
    )
