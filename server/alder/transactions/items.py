"""How a transaction appears in responses."""

from collections.abc import Collection, Sequence
from datetime import date, datetime
from typing import Any

from pydantic import TypeAdapter
from sqlalchemy import Row, bindparam, select
from sqlalchemy.orm import Session

from alder.core.errors import NotFoundError
from alder.core.local_time import get_local_date
from alder.core.schemas import CamelModel
from alder.merchants.details import MerchantDetail, get_merchant_detail
from alder.merchants.summaries import MerchantSummary, get_merchant_summaries
from alder.rules.types import Category, Channel, DeclineReason
from alder.rules.violations import RuleViolation
from alder.transactions.models import Transaction, TransactionStatus, TransactionType

TransactionKey = tuple[str, str]
"""A card id and a transaction id."""


class TransactionFields(CamelModel):
    id: str
    card_id: str
    transaction_type: TransactionType
    status: TransactionStatus
    amount_cents: int
    decline_reason: DeclineReason | None
    merchant_id: str
    category: Category
    channel: Channel
    occurred_at: datetime
    city: str | None
    region: str | None
    country: str
    lat: float | None
    lng: float | None
    is_recurring: bool


class TransactionItem(TransactionFields):
    local_date: date
    """The day of `occurred_at` in the user's time zone."""
    merchant: MerchantSummary


class TransactionDetail(TransactionItem):
    merchant: MerchantDetail
    descriptor: str
    original_transaction_id: str | None
    original_amount_minor_units: int | None
    original_currency: str | None
    violations: list[RuleViolation]
    """The rules that declined the latest authorization, which may be an increment."""
    declined_total_cents: int | None


_ITEM_FIELD_NAMES = list(TransactionFields.model_fields)
_ITEMS_ADAPTER = TypeAdapter(list[TransactionItem])

SELECT_ITEM_ROWS = select(*(Transaction.__table__.c[name] for name in _ITEM_FIELD_NAMES))
"""Selects the rows that `build_transaction_items` takes."""

_IS_ON_CARDS = Transaction.card_id.in_(bindparam("card_ids", expanding=True))
_SELECT_ROWS_BY_IDS = SELECT_ITEM_ROWS.where(
    _IS_ON_CARDS, Transaction.id.in_(bindparam("transaction_ids", expanding=True))
)
_SELECT_DETAIL_ROW = (
    select(Transaction.__table__)
    .where(_IS_ON_CARDS, Transaction.id == bindparam("transaction_id"))
    .order_by(Transaction.card_id)
)


def build_transaction_items(
    session: Session, *, rows: Sequence[Row[*tuple[Any, ...]]], time_zone: str
) -> list[TransactionItem]:
    """Turn rows of `SELECT_ITEM_ROWS` into items, in the same order."""
    records = [dict(zip(_ITEM_FIELD_NAMES, row, strict=True)) for row in rows]
    merchants = get_merchant_summaries(session, (record["merchant_id"] for record in records))
    for record in records:
        record["local_date"] = get_local_date(record["occurred_at"], time_zone)
        record["merchant"] = merchants[record["merchant_id"]]
    return _ITEMS_ADAPTER.validate_python(records, by_alias=False, by_name=True)


def get_transaction_items(
    session: Session, *, keys: Collection[TransactionKey], time_zone: str
) -> dict[TransactionKey, TransactionItem]:
    """Return the item of each key that names a transaction."""
    parameters = {
        "card_ids": list({card_id for card_id, _ in keys}),
        "transaction_ids": list({transaction_id for _, transaction_id in keys}),
    }
    rows = session.connection().execute(_SELECT_ROWS_BY_IDS, parameters).all()
    items = build_transaction_items(session, rows=rows, time_zone=time_zone)
    return {key: item for item in items if (key := (item.card_id, item.id)) in keys}


def get_transaction_detail(
    session: Session, *, card_ids: list[str], transaction_id: str, time_zone: str
) -> TransactionDetail:
    parameters = {"card_ids": card_ids, "transaction_id": transaction_id}
    row = session.connection().execute(_SELECT_DETAIL_ROW, parameters).first()
    if row is None:
        raise NotFoundError("transactionId", transaction_id)
    return TransactionDetail.model_validate(
        {
            **row._mapping,
            "local_date": get_local_date(row.occurred_at, time_zone),
            "merchant": get_merchant_detail(session, row.merchant_id),
            "violations": row.violations or [],
        }
    )
