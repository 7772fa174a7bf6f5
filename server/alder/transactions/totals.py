"""The sums of the transactions that a set of filters selects."""

from functools import cache
from typing import Any

from sqlalchemy import Executable, bindparam, select
from sqlalchemy.orm import Session

from alder.core.schemas import CamelModel
from alder.transactions.filters import list_filter_conditions
from alder.transactions.models import Transaction
from alder.transactions.spend import NET_AMOUNT_CENTS

COUNTED_STATUSES = ("pending", "posted")


class TransactionTotals(CamelModel):
    spend_cents: int
    pending_cents: int


@cache
def _build_totals_statement(parameter_names: frozenset[str]) -> Executable:
    return (
        select(Transaction.status, NET_AMOUNT_CENTS)
        .where(
            Transaction.card_id.in_(bindparam("card_ids", expanding=True)),
            Transaction.status.in_(COUNTED_STATUSES),
            *list_filter_conditions(parameter_names),
        )
        .group_by(Transaction.status)
    )


def sum_transactions(
    session: Session, *, card_ids: list[str], filter_parameters: dict[str, Any]
) -> TransactionTotals:
    statement = _build_totals_statement(frozenset(filter_parameters))
    rows = session.connection().execute(statement, filter_parameters | {"card_ids": card_ids})
    cents_by_status: dict[str, int] = dict(rows.all())
    return TransactionTotals(
        spend_cents=cents_by_status.get("posted", 0),
        pending_cents=cents_by_status.get("pending", 0),
    )
