from datetime import datetime
from typing import Annotated

from pydantic import Field

from alder.core.schemas import CamelModel, Identifier, RequestModel
from alder.limits.service import MAX_LIMIT_CENTS, MIN_LIMIT_CENTS
from alder.rules.types import LimitPeriod, LimitScopeType
from alder.transactions.merchant_search import KnownMerchant

LimitCents = Annotated[int, Field(ge=MIN_LIMIT_CENTS, le=MAX_LIMIT_CENTS, strict=True)]


class CreateLimitRequest(RequestModel):
    card_id: Identifier
    scope_type: LimitScopeType
    scope_value: Identifier = Field(description="A category, or a merchant of the card's history.")
    period: LimitPeriod
    amount_cents: LimitCents


class UpdateLimitRequest(RequestModel):
    """An absent field keeps its value."""

    scope_type: LimitScopeType | None = None
    scope_value: Identifier | None = None
    period: LimitPeriod | None = None
    amount_cents: LimitCents | None = None


class SpendLimit(CamelModel):
    id: str
    card_id: str
    scope_type: LimitScopeType
    scope_value: str
    period: LimitPeriod
    amount_cents: int
    created_at: datetime
    used_cents: int = Field(description="In the current period. Always 0 for `perTxn`.")
    is_near_limit: bool = Field(description="At least 80% is used.")
    resets_at: datetime | None = Field(description="Null for `perTxn`.")
    merchant: KnownMerchant | None = Field(description="Null for a category limit.")
