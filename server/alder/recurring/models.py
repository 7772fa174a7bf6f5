from typing import Literal

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from alder.core.models import Base

Frequency = Literal["weekly", "monthly", "yearly"]

INTERVAL_DAYS: dict[Frequency, int] = {"weekly": 7, "monthly": 30, "yearly": 365}


class RecurringSeries(Base):
    """Derived from a merchant's posted charges, and replaced whenever they change."""

    __tablename__ = "recurring_series"
    __table_args__ = (Index(None, "card_id", "merchant_id"),)

    id: Mapped[str] = mapped_column(primary_key=True)
    card_id: Mapped[str] = mapped_column(ForeignKey("cards.id"))
    merchant_id: Mapped[str] = mapped_column(ForeignKey("merchants.id"))
    frequency: Mapped[Frequency]
    typical_amount_cents: Mapped[int]
    expected_amount_cents: Mapped[int]
    """The current price, or `typical_amount_cents` where each charge differs."""
    price_rise_cents: Mapped[int | None]
    last_transaction_id: Mapped[str]
