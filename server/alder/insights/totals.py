"""Sums spend over a period: its whole UTC days from `DailySpend`, its ends from `Transaction`."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta
from functools import cache

from sqlalchemy import CTE, BigInteger, bindparam, case, cast, func, literal, select, union_all
from sqlalchemy.orm import Session
from sqlalchemy.sql import Executable, SQLColumnExpression

from alder.cards.models import Card
from alder.core.local_time import InstantRange
from alder.core.models import UtcDateTime
from alder.transactions.daily_spend import TOTAL_GROUP_KEY, get_utc_day_start
from alder.transactions.models import DailySpend, SpendDimension, Transaction
from alder.transactions.spend import IS_POSTED, NET_AMOUNT_CENTS, SIGNED_AMOUNT_CENTS

MAX_PERIODS_PER_STATEMENT = 12


@dataclass(frozen=True, slots=True)
class GroupTotal:
    group_key: str
    amount_cents: int
    purchase_count: int
    lat: float | None = None
    lng: float | None = None
    """With `lat`, the mean position of the group's transactions that have one."""


_CARD_IDS = bindparam("card_ids", expanding=True, type_=Card.id.type)
_IS_LOCATED = Transaction.lat.is_not(None) & Transaction.lng.is_not(None)
_GROUP_KEYS: dict[SpendDimension, SQLColumnExpression[str]] = {
    "total": literal(TOTAL_GROUP_KEY),
    "category": Transaction.category,
    "location": Transaction.location_key,
}
_BOUND_NAMES = ("start", "inner_start", "inner_end", "end")
_SELECT_PENDING_CENTS = select(NET_AMOUNT_CENTS).where(
    Transaction.card_id.in_(_CARD_IDS),
    Transaction.status == "pending",
    Transaction.occurred_at >= bindparam("start"),
    Transaction.occurred_at < bindparam("end"),
)
# One index seek for each card; a single MIN over several cards would scan their rows.
_SELECT_FIRST_POSTED_AT = select(
    func.min(
        select(func.min(Transaction.occurred_at))
        .where(Transaction.card_id == Card.id, IS_POSTED)
        .scalar_subquery()
    )
).where(Card.id.in_(_CARD_IDS))


def _build_periods_table(period_count: int) -> CTE:
    """Return rows of bind parameters: `period_index` and one column for each of `_BOUND_NAMES`."""
    rows = [
        select(
            literal(index).label("period_index"),
            *(bindparam(f"{name}_{index}", type_=UtcDateTime).label(name) for name in _BOUND_NAMES),
        )
        for index in range(period_count)
    ]
    return union_all(*rows).cte("periods")


@cache
def _build_totals_statement(dimension: SpendDimension, period_count: int) -> Executable:
    periods = _build_periods_table(period_count).c
    whole_days = select(
        periods.period_index,
        DailySpend.group_key,
        DailySpend.amount_cents,
        DailySpend.purchase_count,
        DailySpend.located_count,
        DailySpend.lat_sum,
        DailySpend.lng_sum,
    ).where(
        DailySpend.card_id.in_(_CARD_IDS),
        DailySpend.dimension == dimension,
        DailySpend.day_start >= periods.inner_start,
        DailySpend.day_start < periods.inner_end,
        DailySpend.transaction_count > 0,
    )
    # Coordinates are outside the covering index, so only the dimension that needs them reads them.
    coordinates = (
        [case((_IS_LOCATED, value), else_=0) for value in (1, Transaction.lat, Transaction.lng)]
        if dimension == "location"
        else [literal(0), literal(0), literal(0)]
    )
    partial_days = [
        select(
            periods.period_index,
            _GROUP_KEYS[dimension],
            SIGNED_AMOUNT_CENTS,
            case((Transaction.transaction_type == "purchase", 1), else_=0),
            *coordinates,
        ).where(
            Transaction.card_id.in_(_CARD_IDS),
            IS_POSTED,
            Transaction.occurred_at >= start,
            Transaction.occurred_at < end,
        )
        for start, end in [(periods.start, periods.inner_start), (periods.inner_end, periods.end)]
    ]
    parts = union_all(whole_days, *partial_days).subquery().c
    located_count = func.nullif(cast(func.sum(parts.located_count), BigInteger), 0)
    return select(
        parts.period_index,
        parts.group_key,
        cast(func.sum(parts.amount_cents), BigInteger),
        cast(func.sum(parts.purchase_count), BigInteger),
        func.sum(parts.lat_sum) / located_count,
        func.sum(parts.lng_sum) / located_count,
    ).group_by(parts.period_index, parts.group_key)


def _sum_periods(
    session: Session,
    card_ids: Sequence[str],
    dimension: SpendDimension,
    periods: Sequence[InstantRange],
) -> Iterator[tuple[InstantRange, GroupTotal]]:
    for offset in range(0, len(periods), MAX_PERIODS_PER_STATEMENT):
        batch = periods[offset : offset + MAX_PERIODS_PER_STATEMENT]
        parameters: dict[str, object] = {"card_ids": card_ids}
        for index, period in enumerate(batch):
            inner_start = min(get_utc_day_start(period.start) + timedelta(days=1), period.end)
            inner_end = max(get_utc_day_start(period.end), inner_start)
            bounds = (period.start, inner_start, inner_end, period.end)
            parameters |= {
                f"{name}_{index}": bound for name, bound in zip(_BOUND_NAMES, bounds, strict=True)
            }
        statement = _build_totals_statement(dimension, len(batch))
        for index, *values in session.connection().execute(statement, parameters):
            yield batch[index], GroupTotal(*values)


def list_group_totals(
    session: Session, *, card_ids: Sequence[str], dimension: SpendDimension, period: InstantRange
) -> list[GroupTotal]:
    """Return the groups that have a posted transaction in `period`, highest spend first."""
    totals = [total for _, total in _sum_periods(session, card_ids, dimension, [period])]
    return sorted(totals, key=lambda total: (-total.amount_cents, total.group_key))


def list_period_totals(
    session: Session, *, card_ids: Sequence[str], periods: Sequence[InstantRange]
) -> list[GroupTotal]:
    """Return one total for each of `periods`, in their order."""
    totals = dict(_sum_periods(session, card_ids, "total", periods))
    empty_total = GroupTotal(TOTAL_GROUP_KEY, amount_cents=0, purchase_count=0)
    return [totals.get(period, empty_total) for period in periods]


def get_pending_cents(session: Session, *, card_ids: Sequence[str], period: InstantRange) -> int:
    parameters = {"card_ids": card_ids, "start": period.start, "end": period.end}
    return session.connection().execute(_SELECT_PENDING_CENTS, parameters).scalar_one()


def find_first_posted_at(session: Session, *, card_ids: Sequence[str]) -> datetime | None:
    return session.connection().scalar(_SELECT_FIRST_POSTED_AT, {"card_ids": card_ids})
