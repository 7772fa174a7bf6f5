import secrets
import time
import uuid
from datetime import datetime
from typing import Any, Literal

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from alder.core.models import Base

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

SECURITY_ALERT_TYPES: tuple[AlertType, ...] = ("suspicious", "walletAdded")
"""These ask the cardholder for an answer and cannot be switched off."""

# A query uses a partial index only when it repeats the index's condition without parameters.
IS_UNREAD = text("NOT read")
IS_UNANSWERED_SECURITY_ALERT = text(f"response = 'none' AND type IN {SECURITY_ALERT_TYPES}")


def generate_alert_id() -> str:
    """Return a version 7 UUID, so that alerts with one `created_at` sort in order of creation."""
    milliseconds, nanoseconds = divmod(time.time_ns(), 1_000_000)
    fraction = nanoseconds * 4096 // 1_000_000
    high_bits = milliseconds << 16 | 7 << 12 | fraction
    return str(uuid.UUID(int=high_bits << 64 | 0b10 << 62 | secrets.randbits(62)))


class Alert(Base):
    __tablename__ = "alerts"
    __table_args__ = (
        Index("ix_alerts_paging", "user_id", "created_at", "id"),
        Index(None, "card_id", "transaction_id"),
        Index("ix_alerts_unread", "user_id", sqlite_where=IS_UNREAD, postgresql_where=IS_UNREAD),
        Index(
            "ix_alerts_unanswered",
            "user_id",
            "created_at",
            "id",
            sqlite_where=IS_UNANSWERED_SECURITY_ALERT,
            postgresql_where=IS_UNANSWERED_SECURITY_ALERT,
        ),
    )

    id: Mapped[str] = mapped_column(primary_key=True, default=generate_alert_id)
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
