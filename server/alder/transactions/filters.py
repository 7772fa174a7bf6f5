"""The filters of the transaction list, as SQL conditions and their parameters."""

import re
from collections.abc import Collection
from datetime import timedelta
from typing import Any

from pydantic import Field, ValidationInfo, field_validator
from sqlalchemy import ColumnElement, bindparam

from alder.core.local_time import get_day_start
from alder.core.schemas import CalendarDate, Identifier, RequestModel
from alder.core.text import normalize_search_text
from alder.rules.types import Category
from alder.transactions.models import Transaction, TransactionStatus

MAX_SEARCH_LENGTH = 200
MAX_FILTER_VALUE_COUNT = 200

_LIKE_ESCAPE = "/"
_LIKE_SPECIAL_CHARACTERS = re.compile(r"[%_/]")

# Each condition is keyed by the name of its bind parameter.
_CONDITIONS: dict[str, ColumnElement[bool]] = {
    "pattern": Transaction.search_text.like(bindparam("pattern"), escape=_LIKE_ESCAPE),
    "categories": Transaction.category.in_(bindparam("categories", expanding=True)),
    "location_keys": Transaction.location_key.in_(bindparam("location_keys", expanding=True)),
    "merchant_id": Transaction.merchant_id == bindparam("merchant_id"),
    "status": Transaction.status == bindparam("status"),
    "start": Transaction.occurred_at >= bindparam("start"),
    "end": Transaction.occurred_at < bindparam("end"),
}


class TransactionFilters(RequestModel):
    """A transaction must match every given filter, and any one value of a repeated filter."""

    card_id: Identifier | None = None
    search: str = Field(default="", max_length=MAX_SEARCH_LENGTH)
    category: list[Category] = Field(default=[], max_length=MAX_FILTER_VALUE_COUNT)
    location_key: list[str] = Field(default=[], max_length=MAX_FILTER_VALUE_COUNT)
    merchant_id: Identifier | None = None
    status: TransactionStatus | None = None
    start_date: CalendarDate | None = None
    end_date: CalendarDate | None = None

    @field_validator("end_date")
    @classmethod
    def _check_date_order(
        cls, end_date: CalendarDate | None, info: ValidationInfo
    ) -> CalendarDate | None:
        start_date = info.data.get("start_date")
        if start_date and end_date and end_date < start_date:
            raise ValueError(f"must not be before startDate={start_date}")
        return end_date


def _build_like_pattern(search: str) -> str | None:
    text = normalize_search_text(search)
    escaped_text = _LIKE_SPECIAL_CHARACTERS.sub(rf"{_LIKE_ESCAPE}\g<0>", text)
    return f"%{escaped_text}%" if text else None


def build_filter_parameters(filters: TransactionFilters, time_zone: str) -> dict[str, Any]:
    """Return the bind parameter of each filter that is set, except the card."""
    day_after_end = filters.end_date and filters.end_date + timedelta(days=1)
    parameters = {
        "pattern": _build_like_pattern(filters.search),
        "categories": filters.category,
        "location_keys": filters.location_key,
        "merchant_id": filters.merchant_id,
        "status": filters.status,
        "start": filters.start_date and get_day_start(filters.start_date, time_zone),
        "end": day_after_end and get_day_start(day_after_end, time_zone),
    }
    return {name: value for name, value in parameters.items() if value}


def list_filter_conditions(parameter_names: Collection[str]) -> list[ColumnElement[bool]]:
    return [condition for name, condition in _CONDITIONS.items() if name in parameter_names]
