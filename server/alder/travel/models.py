from datetime import date, datetime
from typing import Literal

from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from alder.core.models import Base, generate_id


class TravelNotice(Base):
    """Its status is derived from the clock on each read, never stored."""

    __tablename__ = "travel_notices"
    __table_args__ = (
        Index(None, "card_id", "end_date"),
        UniqueConstraint("card_id", "issuer_notice_id"),
    )

    id: Mapped[str] = mapped_column(primary_key=True, default=generate_id)
    card_id: Mapped[str] = mapped_column(ForeignKey("cards.id"))
    source: Mapped[Literal["cardholder", "issuer"]]
    issuer_notice_id: Mapped[str | None]
    destinations: Mapped[list[str]]
    start_date: Mapped[date]
    end_date: Mapped[date]
    note: Mapped[str | None]
    cancelled_at: Mapped[datetime | None]
    created_at: Mapped[datetime]
