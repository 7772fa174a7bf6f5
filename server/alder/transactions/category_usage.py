"""How often a card was recently used in each category."""

from datetime import datetime, timedelta

from sqlalchemy import bindparam, func, select
from sqlalchemy.orm import Session

from alder.rules.types import Category
from alder.transactions.models import Transaction

USAGE_WINDOW = timedelta(days=90)

_SELECT_PURCHASE_COUNTS = (
    select(Transaction.category, func.count().label("purchase_count"))
    .where(
        Transaction.card_id == bindparam("card_id"),
        Transaction.status.in_(["pending", "posted"]),
        Transaction.occurred_at >= bindparam("start"),
        Transaction.transaction_type == "purchase",
        Transaction.amount_cents > 0,
    )
    .group_by(Transaction.category)
)


def count_recent_purchases(session: Session, *, card_id: str, now: datetime) -> dict[Category, int]:
    """Count the pending and posted purchases of the last 90 days. Unused categories are absent."""
    parameters = {"card_id": card_id, "start": now - USAGE_WINDOW}
    rows = session.connection().execute(_SELECT_PURCHASE_COUNTS, parameters)
    return {row.category: row.purchase_count for row in rows}
