"""Keeps the stored series of a card and merchant equal to what their charges show."""

import uuid
from typing import Any

from sqlalchemy import bindparam, delete, insert, select, update
from sqlalchemy.orm import Session

from alder.core.errors import NotFoundError
from alder.core.local_time import get_local_date
from alder.recurring.detection import Charge, detect_series, get_series_price
from alder.recurring.models import RecurringSeries
from alder.transactions.models import CardMerchant, Transaction
from alder.transactions.spend import IS_POSTED

MAX_ANALYZED_CHARGE_COUNT = 300

SeriesValues = dict[str, Any]
"""The columns of a `RecurringSeries` row."""

_SELECT_LATEST_CHARGES = (
    select(
        Transaction.id, Transaction.occurred_at, Transaction.amount_cents, Transaction.is_recurring
    )
    .where(
        Transaction.card_id == bindparam("card_id"),
        Transaction.merchant_id == bindparam("merchant_id"),
        IS_POSTED,
        Transaction.transaction_type == "purchase",
        Transaction.amount_cents > 0,
        Transaction.channel != "atm",
    )
    .order_by(Transaction.occurred_at.desc(), Transaction.id.desc())
    .limit(MAX_ANALYZED_CHARGE_COUNT)
)
_IS_MERCHANT_SERIES = (RecurringSeries.card_id == bindparam("card_id")) & (
    RecurringSeries.merchant_id == bindparam("merchant_id")
)
_SELECT_STORED_SERIES = select(RecurringSeries.__table__).where(_IS_MERCHANT_SERIES)


def _compute_series(
    session: Session, *, card_id: str, merchant_id: str, time_zone: str
) -> list[SeriesValues]:
    key = {"card_id": card_id, "merchant_id": merchant_id}
    rows = session.connection().execute(_SELECT_LATEST_CHARGES, key)
    charges = [
        Charge(
            get_local_date(row.occurred_at, time_zone), row.id, row.amount_cents, row.is_recurring
        )
        for row in rows
    ]
    series_values = []
    for index, series in enumerate(detect_series(charges)):
        price = get_series_price(series)
        series_values.append(
            {
                **key,
                # Derived, so that a series keeps its id when its row is replaced.
                "id": str(uuid.uuid5(uuid.NAMESPACE_OID, f"{card_id}:{merchant_id}:{index}")),
                "frequency": series.frequency,
                "typical_amount_cents": price.typical_cents,
                "expected_amount_cents": price.expected_cents,
                "price_rise_cents": price.rise_cents,
                "last_transaction_id": series.charges[-1].transaction_id,
            }
        )
    return series_values


def has_outdated_series(
    session: Session, *, card_id: str, merchant_id: str, time_zone: str
) -> bool:
    key = {"card_id": card_id, "merchant_id": merchant_id}
    stored_rows = session.connection().execute(_SELECT_STORED_SERIES, key)
    stored_series = {row.id: row._asdict() for row in stored_rows}
    series = _compute_series(session, card_id=card_id, merchant_id=merchant_id, time_zone=time_zone)
    return stored_series != {values["id"]: values for values in series}


def replace_series(session: Session, *, card_id: str, merchant_id: str, time_zone: str) -> None:
    """Detect the merchant's series and store them. The caller holds the card's lock."""
    series = _compute_series(session, card_id=card_id, merchant_id=merchant_id, time_zone=time_zone)
    key = {"card_id": card_id, "merchant_id": merchant_id}
    session.connection().execute(delete(RecurringSeries).where(_IS_MERCHANT_SERIES), key)
    if series:
        session.connection().execute(insert(RecurringSeries), series)


def set_merchant_ignored(
    session: Session, *, card_id: str, merchant_id: str, is_ignored: bool
) -> None:
    result = session.connection().execute(
        update(CardMerchant)
        .where(CardMerchant.card_id == card_id, CardMerchant.merchant_id == merchant_id)
        .values(is_ignored=is_ignored)
    )
    if result.rowcount == 0:
        raise NotFoundError("merchantId", merchant_id)
