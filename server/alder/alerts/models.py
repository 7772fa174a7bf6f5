from datetime import datetime
from typing import Any, Literal

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from alder.core.models import Base, generate_id

AlertType = Literal[
    "suspicious",
    "declined",
    "purchase",
    "overLimit",
    "locationUnverified",
    "postedWhileBlocked",
    "walletAdded",
]
AlertResponse = Literal["none", "mine", "notMine"]


class Alert(Base):
    __tablename__ = "alerts"
    __table_args__ = (
        Index("ix_alerts_paging", "user_id", "created_at", "id"),
        Index(None, "card_id", "transaction_id"),
    )

    id: Mapped[str] = mapped_column(primary_key=True, default=generate_id)
    user_id: Mapped[str] = mapped_column(ForeignKey("users.id"))
    card_id: Mapped[str] = mapped_column(ForeignKey("cards.id"))
    transaction_id: Mapped[str | None]
    """No foreign key: a risk flag may arrive before its transaction."""
    type: Mapped[AlertType]
    details: Mapped[dict[str, Any]]
    """An `AlertDetails`."""
    read: Mapped[bool] = mapped_column(default=False)
    response: Mapped[AlertResponse] = mapped_column(default="none")
    created_at: Mapped[datetime]
