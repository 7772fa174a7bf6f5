"""Sums spend over a period: its whole UTC days from `DailySpend`, its ends from `Transaction`."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlalchemy import BigInteger, bindparam, case, cast, func, literal, select, union_all
from sqlalchemy.orm import Session
from sqlalchemy.sql import Executable, SQLColumnExpression

from alder.cards.models import Card
from alder.core.local_time import InstantRange
from alder.transactions.daily_spend import TOTAL_GROUP_KEY, get_utc_day_start
from alder.transactions.models import DailySpend, SpendDimension, Transaction
from alder.transactions.spend import IS_POSTED, NET_AMOUNT_CENTS, SIGNED_AMOUNT_CENTS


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


def _build_totals_statement(
    dimension: SpendDimension, group_key: SQLColumnExpression[str]
) -> Executable:
    whole_days = select(
        DailySpend.group_key,
        DailySpend.amount_cents,
        DailySpend.purchase_count,
        DailySpend.located_count,
        DailySpend.lat_sum,
        DailySpend.lng_sum,
    ).where(
        DailySpend.card_id.in_(_CARD_IDS),
        DailySpend.dimension == dimension,
        DailySpend.day_start >= bindparam("inner_start"),
        DailySpend.day_start < bindparam("inner_end"),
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
            group_key,
            SIGNED_AMOUNT_CENTS,
            case((Transaction.transaction_type == "purchase", 1), else_=0),
            *coordinates,
        ).where(
            Transaction.card_id.in_(_CARD_IDS),
            IS_POSTED,
            Transaction.occurred_at >= bindparam(start_name),
            Transaction.occurred_at < bindparam(end_name),
        )
        for start_name, end_name in [("start", "inner_start"), ("inner_end", "end")]
    ]
    parts = union_all(whole_days, *partial_days).subquery().c
    located_count = func.nullif(cast(func.sum(parts.located_count), BigInteger), 0)
    return select(
        parts.group_key,
        cast(func.sum(parts.amount_cents), BigInteger),
        cast(func.sum(parts.purchase_count), BigInteger),
        func.sum(parts.lat_sum) / located_count,
        func.sum(parts.lng_sum) / located_count,
    ).group_by(parts.group_key)


_SELECT_TOTALS: dict[SpendDimension, Executable] = {
    "total": _build_totals_statement("total", literal(TOTAL_GROUP_KEY)),
    "category": _build_totals_statement("category", Transaction.category),
    "location": _build_totals_statement("location", Transaction.location_key),
}
_SELECT_PENDING_CENTS = select(NET_AMOUNT_CENTS).where(
    Transaction.card_id.in_(_CARD_IDS),
    Transaction.status == "pending",
    Transaction.occurred_at >= bindparam("start"),
    Transaction.occurred_at < bindparam("end"),
)
# One index seek for each card and bound; MIN or MAX over several cards would scan their rows.
_SELECT_POSTED_BOUNDS = select(
    *(
        aggregate(
            select(aggregate(Transaction.occurred_at))
            .where(Transaction.card_id == Card.id, IS_POSTED)
            .scalar_subquery()
        )
        for aggregate in (func.min, func.max)
    )
).where(Card.id.in_(_CARD_IDS))


def list_group_totals(
    session: Session, *, card_ids: Sequence[str], dimension: SpendDimension, period: InstantRange
) -> list[GroupTotal]:
    """Return the groups that have a posted transaction in `period`, highest spend first."""
    inner_start = min(get_utc_day_start(period.start) + timedelta(days=1), period.end)
    parameters = {
        "card_ids": card_ids,
        "start": period.start,
        "inner_start": inner_start,
        "inner_end": max(get_utc_day_start(period.end), inner_start),
        "end": period.end,
    }
    rows = session.connection().execute(_SELECT_TOTALS[dimension], parameters)
    totals = [GroupTotal(*row) for row in rows]
    return sorted(totals, key=lambda total: (-total.amount_cents, total.group_key))


def get_period_total(
    session: Session, *, card_ids: Sequence[str], period: InstantRange
) -> GroupTotal:
    totals = list_group_totals(session, card_ids=card_ids, dimension="total", period=period)
    return totals[0] if totals else GroupTotal(TOTAL_GROUP_KEY, amount_cents=0, purchase_count=0)


def get_pending_cents(session: Session, *, card_ids: Sequence[str], period: InstantRange) -> int:
    parameters = {"card_ids": card_ids, "start": period.start, "end": period.end}
    return session.connection().execute(_SELECT_PENDING_CENTS, parameters).scalar_one()


def find_posted_bounds(
    session: Session, *, card_ids: Sequence[str]
) -> tuple[datetime, datetime] | None:
    """Return the instants of the first and the last posted transaction."""
    bounds = session.connection().execute(_SELECT_POSTED_BOUNDS, {"card_ids": card_ids}).one()
    return (bounds[0], bounds[1]) if bounds[0] else None
