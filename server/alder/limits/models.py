from datetime import date, datetime
from typing import Literal

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from alder.core.models import Base, generate_id
from alder.rules.types import LimitPeriod, LimitScopeType

LimitThreshold = Literal["near", "exceeded"]


class SpendLimit(Base):
    """Its usage is computed from the transactions on each read, never stored."""

    __tablename__ = "spend_limits"
    __table_args__ = (UniqueConstraint("card_id", "scope_type", "scope_value", "period"),)

    id: Mapped[str] = mapped_column(primary_key=True, default=generate_id)
    card_id: Mapped[str] = mapped_column(ForeignKey("cards.id"))
    scope_type: Mapped[LimitScopeType]
    scope_value: Mapped[str]
    """A category or a merchant id."""
    period: Mapped[LimitPeriod]
    amount_cents: Mapped[int]
    created_at: Mapped[datetime]


class LimitWarning(Base):
    """Records that a threshold's alert was sent in a period, so that it is sent once."""

    __tablename__ = "limit_warnings"

    limit_id: Mapped[str] = mapped_column(
        ForeignKey("spend_limits.id", ondelete="CASCADE"), primary_key=True
    )
    period_start_date: Mapped[date] = mapped_column(primary_key=True)
    threshold: Mapped[LimitThreshold] = mapped_column(primary_key=True)
