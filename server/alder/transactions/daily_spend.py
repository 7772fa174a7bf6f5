"""Running totals of spend per UTC day, so that a year's totals need no scan of its transactions.

Days are in UTC, so a change of the user's time zone leaves the totals valid.
"""

from collections import defaultdict
from collections.abc import Iterable, Mapping
from datetime import UTC, datetime
from typing import Any

from sqlalchemy import Executable
from sqlalchemy.orm import Session

from alder.core.database import create_upsert
from alder.transactions.models import DailySpend, SpendDimension

TransactionRow = Mapping[Any, Any]
"""The columns of a `Transaction` by name."""

TOTAL_GROUP_KEY = "total"

_TABLE = DailySpend.__table__
_KEY_NAMES = [column.name for column in _TABLE.primary_key]
_MEASURE_NAMES = [column.name for column in _TABLE.columns if not column.primary_key]
_upserts_by_dialect: dict[str, Executable] = {}


def get_utc_day_start(instant: datetime) -> datetime:
    return instant.astimezone(UTC).replace(hour=0, minute=0, second=0, microsecond=0)


def _list_keys(row: TransactionRow) -> list[tuple[str, SpendDimension, datetime, str]]:
    day_start = get_utc_day_start(row["occurred_at"])
    return [
        (row["card_id"], "total", day_start, TOTAL_GROUP_KEY),
        (row["card_id"], "category", day_start, row["category"]),
        (row["card_id"], "location", day_start, row["location_key"]),
    ]


def _get_measures(row: TransactionRow) -> dict[str, float]:
    is_purchase = row["transaction_type"] == "purchase"
    is_located = row["lat"] is not None and row["lng"] is not None
    return {
        "amount_cents": row["amount_cents"] if is_purchase else -row["amount_cents"],
        "transaction_count": 1,
        "purchase_count": is_purchase,
        "located_count": is_located,
        "lat_sum": row["lat"] if is_located else 0.0,
        "lng_sum": row["lng"] if is_located else 0.0,
    }


def _get_upsert(session: Session) -> Executable:
    """Build the statement once, since building it costs more than running it."""
    dialect_name = session.get_bind().dialect.name
    if dialect_name not in _upserts_by_dialect:
        insert = create_upsert(session, DailySpend)
        _upserts_by_dialect[dialect_name] = insert.on_conflict_do_update(
            index_elements=_KEY_NAMES,
            set_={name: _TABLE.c[name] + insert.excluded[name] for name in _MEASURE_NAMES},
        )
    return _upserts_by_dialect[dialect_name]


def update_daily_spend(
    session: Session, *, old_rows: Iterable[TransactionRow], new_rows: Iterable[TransactionRow]
) -> None:
    """Account for `new_rows` replacing `old_rows`. Every write to `transactions` must call it.

    It runs no statement unless a row is posted.
    """
    deltas: defaultdict[tuple[object, ...], defaultdict[str, float]] = defaultdict(
        lambda: defaultdict(int)
    )
    for sign, rows in ((-1, old_rows), (1, new_rows)):
        for row in rows:
            if row["status"] == "posted":
                measures = _get_measures(row)
                for key in _list_keys(row):
                    for name, value in measures.items():
                        deltas[key][name] += sign * value
    if not deltas:
        return

    session.connection().execute(
        _get_upsert(session),
        [dict(zip(_KEY_NAMES, key, strict=True)) | delta for key, delta in deltas.items()],
    )
