"""How much of a limit is used: pending and posted purchases, net of their linked refunds."""

from datetime import datetime

from sqlalchemy import BigInteger, ColumnElement, Select, bindparam, case, cast, func, select
from sqlalchemy.orm import Session, aliased

from alder.core.local_time import InstantRange, get_date_range, get_local_date, get_month_range
from alder.rules.types import LimitPeriod, LimitScopeType
from alder.transactions.models import Transaction

_Refund = aliased(Transaction)
_REFUNDED_CENTS = (
    select(func.sum(_Refund.amount_cents))
    .where(
        _Refund.card_id == Transaction.card_id, _Refund.original_transaction_id == Transaction.id
    )
    .scalar_subquery()
)
_NET_CENTS = Transaction.amount_cents - func.coalesce(_REFUNDED_CENTS, 0)

USED_CENTS = case((_NET_CENTS > 0, _NET_CENTS), else_=0)
"""What one purchase uses of a limit."""


def get_usage_conditions(scope_type: LimitScopeType) -> list[ColumnElement[bool]]:
    """Select the purchases that count; binds `card_id`, `scope_value`, `start` and `end`."""
    scope_column = Transaction.category if scope_type == "category" else Transaction.merchant_id
    return [
        Transaction.card_id == bindparam("card_id"),
        (Transaction.status == "pending") | (Transaction.status == "posted"),
        Transaction.occurred_at >= bindparam("start"),
        Transaction.occurred_at < bindparam("end"),
        Transaction.transaction_type == "purchase",
        scope_column == bindparam("scope_value"),
    ]


def _build_usage_query(scope_type: LimitScopeType) -> Select[int]:
    used_cents = cast(func.coalesce(func.sum(USED_CENTS), 0), BigInteger)
    return select(used_cents).where(*get_usage_conditions(scope_type))


_SELECT_USAGE = {
    "category": _build_usage_query("category"),
    "merchant": _build_usage_query("merchant"),
}


def get_period_range(period: LimitPeriod, instant: datetime, time_zone: str) -> InstantRange | None:
    """Return the period that holds `instant`; None for `perTxn`, which accumulates nothing."""
    if period == "perTxn":
        return None
    day = get_local_date(instant, time_zone)
    if period == "daily":
        return get_date_range(day, day, time_zone)
    return get_month_range(day, time_zone)


def get_used_cents(
    session: Session,
    *,
    card_id: str,
    scope_type: LimitScopeType,
    scope_value: str,
    period_range: InstantRange | None,
) -> int:
    if period_range is None:
        return 0
    parameters = {
        "card_id": card_id,
        "scope_value": scope_value,
        "start": period_range.start,
        "end": period_range.end,
    }
    return session.connection().execute(_SELECT_USAGE[scope_type], parameters).scalar_one()
