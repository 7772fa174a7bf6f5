"""The limits that apply to one purchase, with their usage in its period."""

from datetime import datetime

from sqlalchemy import bindparam, select
from sqlalchemy.orm import Session

from alder.limits.models import SpendLimit
from alder.limits.usage import get_period_range, get_used_cents
from alder.rules.inputs import LimitUsage
from alder.rules.types import Category

_IS_ON_CATEGORY = (SpendLimit.scope_type == "category") & (
    SpendLimit.scope_value == bindparam("category")
)
_IS_ON_MERCHANT = (SpendLimit.scope_type == "merchant") & (
    SpendLimit.scope_value == bindparam("merchant_id")
)
APPLIES_TO_PURCHASE = (SpendLimit.card_id == bindparam("card_id")) & (
    _IS_ON_CATEGORY | _IS_ON_MERCHANT
)
"""Binds `card_id`, `category` and `merchant_id`."""

_SELECT_LIMITS = (
    select(
        SpendLimit.id,
        SpendLimit.scope_type,
        SpendLimit.scope_value,
        SpendLimit.period,
        SpendLimit.amount_cents,
    )
    .where(APPLIES_TO_PURCHASE)
    .order_by(SpendLimit.amount_cents, SpendLimit.id)
)


def load_purchase_limits(
    session: Session,
    *,
    card_id: str,
    category: Category,
    merchant_id: str | None,
    dated_at: datetime,
    time_zone: str,
) -> list[LimitUsage]:
    parameters = {"card_id": card_id, "category": category, "merchant_id": merchant_id}
    return [
        LimitUsage(
            id=limit_id,
            scope_type=scope_type,
            scope_value=scope_value,
            period=period,
            amount_cents=amount_cents,
            used_cents=get_used_cents(
                session,
                card_id=card_id,
                scope_type=scope_type,
                scope_value=scope_value,
                period_range=get_period_range(period, dated_at, time_zone),
            ),
        )
        for limit_id, scope_type, scope_value, period, amount_cents in session.connection()
        .execute(_SELECT_LIMITS, parameters)
        .all()
    ]
