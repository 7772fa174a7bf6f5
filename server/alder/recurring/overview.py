"""A card's recurring series and the other merchants that hold the card."""

from datetime import date, datetime, timedelta
from typing import Any

from sqlalchemy import Row, bindparam, func, select
from sqlalchemy.orm import Session, aliased

from alder.controls.models import MerchantBlock
from alder.core.local_time import get_local_date
from alder.core.schemas import CamelModel, ItemList
from alder.merchants.models import Merchant, MerchantLogo
from alder.merchants.summaries import MerchantSummary, get_logo_url
from alder.recurring.models import INTERVAL_DAYS, Frequency, RecurringSeries
from alder.rules.types import Category, Channel
from alder.transactions.models import CardMerchant, Transaction

CHARGES_PER_YEAR: dict[Frequency, int] = {"weekly": 52, "monthly": 12, "yearly": 1}


class LatestCharge(CamelModel):
    transaction_id: str
    occurred_at: datetime
    amount_cents: int


class RecurringItem(CamelModel):
    """A series, or a merchant that only holds the card, for which the series fields are null."""

    card_id: str
    merchant_id: str
    merchant: MerchantSummary
    category: Category
    channel: Channel | None
    stores_card: bool
    ignored: bool
    is_blocked: bool
    latest_charge: LatestCharge | None

    id: str | None
    frequency: Frequency | None
    typical_amount_cents: int | None
    expected_amount_cents: int | None
    price_rise_cents: int | None
    last_charge_at: datetime | None
    next_expected_at: date | None
    is_active: bool | None
    """False once the series is more than one interval overdue."""


class RecurringOverview(ItemList[RecurringItem]):
    monthly_total_cents: int
    """The monthly cost of the active series that are neither ignored nor blocked."""


_purchase = aliased(Transaction)
_LATEST_PURCHASE_ID = (
    select(_purchase.id)
    .where(
        _purchase.card_id == CardMerchant.card_id,
        _purchase.merchant_id == CardMerchant.merchant_id,
        _purchase.transaction_type == "purchase",
        _purchase.status.not_in(["declined", "reversed"]),
    )
    .order_by(_purchase.occurred_at.desc())
    .limit(1)
    .correlate(CardMerchant)
    .scalar_subquery()
)
_SELECT_ITEM_ROWS = (
    select(
        CardMerchant.card_id,
        CardMerchant.merchant_id,
        CardMerchant.stores_card,
        CardMerchant.is_ignored.label("ignored"),
        MerchantBlock.card_id.is_not(None).label("is_blocked"),
        Merchant.name,
        MerchantLogo.file_name,
        func.coalesce(Transaction.category, CardMerchant.category).label("category"),
        Transaction.channel,
        Transaction.id.label("transaction_id"),
        Transaction.occurred_at,
        Transaction.amount_cents,
        RecurringSeries.id,
        RecurringSeries.frequency,
        RecurringSeries.typical_amount_cents,
        RecurringSeries.expected_amount_cents,
        RecurringSeries.price_rise_cents,
    )
    .select_from(CardMerchant)
    .outerjoin(
        RecurringSeries,
        (RecurringSeries.card_id == CardMerchant.card_id)
        & (RecurringSeries.merchant_id == CardMerchant.merchant_id),
    )
    .outerjoin(Merchant, Merchant.id == CardMerchant.merchant_id)
    .outerjoin(MerchantLogo, MerchantLogo.merchant_id == CardMerchant.merchant_id)
    .outerjoin(
        MerchantBlock,
        (MerchantBlock.card_id == CardMerchant.card_id)
        & (MerchantBlock.merchant_id == CardMerchant.merchant_id),
    )
    .outerjoin(
        Transaction,
        (Transaction.card_id == CardMerchant.card_id)
        & (
            Transaction.id
            == func.coalesce(RecurringSeries.last_transaction_id, _LATEST_PURCHASE_ID)
        ),
    )
    .where(
        CardMerchant.card_id == bindparam("card_id"),
        CardMerchant.stores_card | RecurringSeries.id.is_not(None),
    )
)


def _build_item(row: Row[*tuple[Any, ...]], *, today: date, time_zone: str) -> RecurringItem:
    values = row._asdict()
    values["merchant"] = MerchantSummary(
        id=row.merchant_id, name=row.name, logo_url=get_logo_url(row.file_name)
    )
    values["latest_charge"] = row.transaction_id and LatestCharge.model_validate(values)
    values |= {"last_charge_at": None, "next_expected_at": None, "is_active": None}
    if row.frequency:
        interval = timedelta(days=INTERVAL_DAYS[row.frequency])
        next_expected_at = get_local_date(row.occurred_at, time_zone) + interval
        values["last_charge_at"] = row.occurred_at
        values["next_expected_at"] = next_expected_at
        values["is_active"] = today - next_expected_at <= interval
    return RecurringItem.model_validate(values)


def _get_yearly_cost_cents(item: RecurringItem) -> int:
    if not item.frequency or not item.is_active or item.ignored or item.is_blocked:
        return 0
    return (item.expected_amount_cents or 0) * CHARGES_PER_YEAR[item.frequency]


def get_recurring_overview(
    session: Session, *, card_id: str, time_zone: str, now: datetime
) -> RecurringOverview:
    """Order the items by their next date, then the merchants without a series by name."""
    today = get_local_date(now, time_zone)
    rows = session.connection().execute(_SELECT_ITEM_ROWS, {"card_id": card_id})
    items = [_build_item(row, today=today, time_zone=time_zone) for row in rows]
    items.sort(key=lambda item: (item.next_expected_at or date.max, item.merchant.name.casefold()))
    yearly_cost_cents = sum(_get_yearly_cost_cents(item) for item in items)
    return RecurringOverview(items=items, monthly_total_cents=round(yearly_cost_cents / 12))
