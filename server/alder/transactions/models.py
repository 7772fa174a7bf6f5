from datetime import datetime
from typing import Any, Literal

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from alder.core.models import Base
from alder.rules.types import Category, Channel, DeclineReason

TransactionStatus = Literal["pending", "posted", "declined", "reversed"]
TransactionType = Literal["purchase", "refund"]
SpendDimension = Literal["total", "category", "location"]

ONLINE_LOCATION_KEY = "online"
UNKNOWN_LOCATION_KEY = "unknown"


class ProcessorMessage(Base):
    """A message as the processor sent it, stored once; an authorization with its decision."""

    __tablename__ = "processor_messages"
    __table_args__ = (Index(None, "card_id", "transaction_id"),)

    card_id: Mapped[str] = mapped_column(ForeignKey("cards.id"), primary_key=True)
    id: Mapped[str] = mapped_column(primary_key=True)
    transaction_id: Mapped[str | None]
    type: Mapped[str]
    payload: Mapped[str]
    """The validated fields as JSON. Unknown fields are not kept."""
    decline_reason: Mapped[DeclineReason | None]
    """Null for an approved authorization and for every other type."""
    violations: Mapped[list[dict[str, Any]] | None]


class Transaction(Base):
    """The state that the messages of one `transactionId` add up to."""

    __tablename__ = "transactions"
    __table_args__ = (
        # The columns after `id` let a filtered list skip rows without reading the table.
        Index(
            "ix_transactions_paging",
            "card_id",
            "occurred_at",
            "id",
            "status",
            "category",
            "location_key",
            "search_text",
        ),
        Index(
            "ix_transactions_totals",
            "card_id",
            "status",
            "occurred_at",
            "category",
            "merchant_id",
            "location_key",
            "transaction_type",
            "amount_cents",
        ),
        Index("ix_transactions_merchant", "card_id", "merchant_id", "occurred_at", "id"),
        Index(
            "ix_transactions_refunds",
            "card_id",
            "original_transaction_id",
            sqlite_where=text("original_transaction_id IS NOT NULL"),
            postgresql_where=text("original_transaction_id IS NOT NULL"),
        ),
    )

    card_id: Mapped[str] = mapped_column(ForeignKey("cards.id"), primary_key=True)
    id: Mapped[str] = mapped_column(primary_key=True)
    transaction_type: Mapped[TransactionType]
    status: Mapped[TransactionStatus]
    amount_cents: Mapped[int]
    """Never negative. For a declined or reversed transaction, the amount that was asked."""
    occurred_at: Mapped[datetime]
    decline_reason: Mapped[DeclineReason | None]
    """Set only while `status` is `declined`."""
    violations: Mapped[list[dict[str, Any]] | None]
    """The `RuleViolation`s of the latest authorization, if declined: also a declined increment."""
    declined_total_cents: Mapped[int | None]
    """With `violations`: the transaction's total, had that authorization been approved."""
    original_transaction_id: Mapped[str | None]
    merchant_id: Mapped[str] = mapped_column(ForeignKey("merchants.id"))
    descriptor: Mapped[str]
    """The merchant text as the processor sent it."""
    search_text: Mapped[str]
    """The display name and `descriptor`, through `normalize_search_text`."""
    category: Mapped[Category]
    channel: Mapped[Channel]
    is_recurring: Mapped[bool]
    city: Mapped[str | None]
    region: Mapped[str | None]
    country: Mapped[str]
    location_key: Mapped[str]
    """`Portland, OR, US` in one spelling, `ONLINE_LOCATION_KEY` or `UNKNOWN_LOCATION_KEY`."""
    lat: Mapped[float | None]
    lng: Mapped[float | None]
    original_amount_minor_units: Mapped[int | None]
    original_currency: Mapped[str | None]


class CardMerchant(Base):
    """A merchant that has sent a message for a card."""

    __tablename__ = "card_merchants"

    card_id: Mapped[str] = mapped_column(ForeignKey("cards.id"), primary_key=True)
    merchant_id: Mapped[str] = mapped_column(ForeignKey("merchants.id"), primary_key=True)
    category: Mapped[Category]
    stores_card: Mapped[bool]
    is_ignored: Mapped[bool] = mapped_column(default=False)
    """The cardholder hid the merchant from the Recurring screen."""


class DailySpend(Base):
    """The sums over a card's posted transactions of one UTC day and one group."""

    __tablename__ = "daily_spend"
    __table_args__ = ({"sqlite_with_rowid": False},)

    card_id: Mapped[str] = mapped_column(ForeignKey("cards.id"), primary_key=True)
    dimension: Mapped[SpendDimension] = mapped_column(primary_key=True)
    day_start: Mapped[datetime] = mapped_column(primary_key=True)
    group_key: Mapped[str] = mapped_column(primary_key=True)
    amount_cents: Mapped[int]
    transaction_count: Mapped[int]
    purchase_count: Mapped[int]
    located_count: Mapped[int]
    """The number of transactions with coordinates, which divides `lat_sum` and `lng_sum`."""
    lat_sum: Mapped[float]
    lng_sum: Mapped[float]
