"""Keyset paging of the transaction list, newest first, with the totals of its days."""

from collections import defaultdict
from datetime import date, datetime, timedelta
from functools import lru_cache
from typing import Any, NamedTuple

from sqlalchemy import Executable, bindparam, select, tuple_, union_all
from sqlalchemy.orm import Session

from alder.core.cursors import decode_cursor, encode_cursor
from alder.core.local_time import get_date_range, get_local_date
from alder.core.schemas import CamelModel, Page
from alder.transactions.filters import list_filter_conditions
from alder.transactions.items import SELECT_ITEM_ROWS, TransactionItem, build_transaction_items
from alder.transactions.models import Transaction
from alder.transactions.totals import COUNTED_STATUSES, sum_transactions

PAGE_SIZE = 50

_STATEMENT_CACHE_SIZE = 256
_SORT_COLUMN_NAMES = ("occurred_at", "id", "card_id")
_SORT_COLUMNS = [Transaction.__table__.c[name] for name in _SORT_COLUMN_NAMES]
_IS_AFTER_CURSOR = tuple_(*_SORT_COLUMNS) < tuple_(
    *(bindparam(f"cursor_{column.name}", type_=column.type) for column in _SORT_COLUMNS)
)


class DayTotal(CamelModel):
    date: date
    total_cents: int
    """Pending and posted purchases minus refunds, over the filtered rows of every page."""


class TransactionPage(Page[TransactionItem]):
    days: list[DayTotal]


class _Position(NamedTuple):
    """The sort key of a row. Two cards may share a transaction id."""

    occurred_at: datetime
    id: str
    card_id: str


def _encode_position(item: TransactionItem) -> str:
    return f"{encode_cursor(item.occurred_at, item.id)}.{item.card_id}"


def _decode_position(cursor: str) -> _Position:
    row_cursor, _, card_id = cursor.partition(".")
    return _Position(*decode_cursor(row_cursor), card_id)


@lru_cache(maxsize=_STATEMENT_CACHE_SIZE)
def _build_page_statement(
    card_count: int, parameter_names: frozenset[str], has_cursor: bool
) -> Executable:
    """Merge one index scan per card. `card_id IN (...)` would sort the cards' whole history."""
    conditions = list_filter_conditions(parameter_names)
    if has_cursor:
        conditions.append(_IS_AFTER_CURSOR)
    card_pages = [
        SELECT_ITEM_ROWS.where(Transaction.card_id == bindparam(f"card_{index}"), *conditions)
        .order_by(Transaction.occurred_at.desc(), Transaction.id.desc())
        .limit(bindparam("row_count"))
        for index in range(card_count)
    ]
    if card_count == 1:
        return card_pages[0]
    merged = union_all(*(select(card_page.subquery()) for card_page in card_pages)).subquery()
    sort_order = [merged.c[name].desc() for name in _SORT_COLUMN_NAMES]
    return select(merged).order_by(*sort_order).limit(bindparam("row_count"))


def _list_items(
    session: Session,
    *,
    card_ids: list[str],
    filter_parameters: dict[str, Any],
    position: _Position | None,
    row_count: int,
    time_zone: str,
) -> list[TransactionItem]:
    parameters = filter_parameters | {"row_count": row_count}
    parameters |= {f"card_{index}": card_id for index, card_id in enumerate(card_ids)}
    if position:
        parameters |= {f"cursor_{name}": value for name, value in position._asdict().items()}
        # The index scan starts at `end`, so it must not lie above the cursor.
        cursor_end = position.occurred_at + timedelta.resolution
        parameters["end"] = min(parameters.get("end", cursor_end), cursor_end)
    filter_names = frozenset(filter_parameters) | ({"end"} if position else set())
    statement = _build_page_statement(len(card_ids), filter_names, position is not None)
    rows = session.connection().execute(statement, parameters).all()
    return build_transaction_items(session, rows=rows, time_zone=time_zone)


def _sum_items_by_day(items: list[TransactionItem]) -> dict[date, int]:
    cents_by_day: dict[date, int] = defaultdict(int)
    for item in items:
        sign = -1 if item.transaction_type == "refund" else 1
        is_counted = item.status in COUNTED_STATUSES
        cents_by_day[item.local_date] += sign * item.amount_cents if is_counted else 0
    return cents_by_day


def get_transaction_page(
    session: Session,
    *,
    card_ids: list[str],
    filter_parameters: dict[str, Any],
    cursor: str | None,
    page_size: int,
    time_zone: str,
) -> TransactionPage:
    position = _decode_position(cursor) if cursor else None
    if not card_ids:
        return TransactionPage(items=[], next_cursor=None, days=[])

    items = _list_items(
        session,
        card_ids=card_ids,
        filter_parameters=filter_parameters,
        position=position,
        row_count=page_size + 1,
        time_zone=time_zone,
    )
    next_item = items.pop() if len(items) > page_size else None

    cents_by_day = _sum_items_by_day(items)
    # Only the days that a neighbouring page shares need more than this page's rows.
    previous_day = position and get_local_date(position.occurred_at, time_zone)
    for day in cents_by_day.keys() & {previous_day, next_item and next_item.local_date}:
        period = get_date_range(day, day, time_zone)
        day_parameters = filter_parameters | {"start": period.start, "end": period.end}
        totals = sum_transactions(session, card_ids=card_ids, filter_parameters=day_parameters)
        cents_by_day[day] = totals.spend_cents + totals.pending_cents

    return TransactionPage(
        items=items,
        next_cursor=_encode_position(items[-1]) if next_item else None,
        days=[DayTotal(date=day, total_cents=cents) for day, cents in cents_by_day.items()],
    )
