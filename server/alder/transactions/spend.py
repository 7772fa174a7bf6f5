"""The one definition of spend: posted purchases minus posted refunds."""

from collections.abc import Collection
from dataclasses import dataclass

from sqlalchemy import BigInteger, bindparam, case, cast, func, select
from sqlalchemy.orm import Session

from alder.core.local_time import InstantRange
from alder.transactions.models import Transaction

IS_POSTED = Transaction.status == "posted"
SIGNED_AMOUNT_CENTS = case(
    (Transaction.transaction_type == "refund", -Transaction.amount_cents),
    else_=Transaction.amount_cents,
)
# PostgreSQL sums BIGINT to NUMERIC.
NET_AMOUNT_CENTS = cast(func.coalesce(func.sum(SIGNED_AMOUNT_CENTS), 0), BigInteger)
"""Over rows filtered by `IS_POSTED`, this aggregate is the spend."""

_SELECT_CARD_TOTALS = (
    select(Transaction.card_id, Transaction.status, NET_AMOUNT_CENTS)
    .where(
        Transaction.card_id.in_(bindparam("card_ids", expanding=True)),
        Transaction.status.in_(["pending", "posted"]),
        Transaction.occurred_at >= bindparam("start"),
        Transaction.occurred_at < bindparam("end"),
    )
    .group_by(Transaction.card_id, Transaction.status)
)


@dataclass(frozen=True, slots=True)
class CardTotals:
    spend_cents: int
    pending_cents: int


def get_card_totals(
    session: Session, *, card_ids: Collection[str], period: InstantRange
) -> dict[str, CardTotals]:
    parameters = {"card_ids": list(card_ids), "start": period.start, "end": period.end}
    rows = session.execute(_SELECT_CARD_TOTALS, parameters)
    totals = {(card_id, status): cents for card_id, status, cents in rows}
    return {
        card_id: CardTotals(totals.get((card_id, "posted"), 0), totals.get((card_id, "pending"), 0))
        for card_id in card_ids
    }
