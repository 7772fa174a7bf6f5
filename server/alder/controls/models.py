from datetime import datetime

from sqlalchemy import JSON, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from alder.core.models import Base, generate_id
from alder.rules.types import Category, LocationMode


class ControlSet(Base):
    """Created with its card."""

    __tablename__ = "control_sets"

    card_id: Mapped[str] = mapped_column(ForeignKey("cards.id"), primary_key=True)
    version: Mapped[int] = mapped_column(default=1)
    location_mode: Mapped[LocationMode] = mapped_column(default="anywhere")
    radius_km: Mapped[int | None]
    position_session_id: Mapped[str | None] = mapped_column(
        ForeignKey("auth_sessions.id", ondelete="SET NULL"), index=True
    )
    """The phone that chose `nearPhone`. Only its position counts for this card."""
    blocked_categories: Mapped[list[Category]] = mapped_column(JSON, default=list)
    online_allowed: Mapped[bool] = mapped_column(default=True)
    international_allowed: Mapped[bool] = mapped_column(default=True)
    updated_at: Mapped[datetime]


class DevicePosition(Base):
    """The latest position of one phone, rounded to two decimals."""

    __tablename__ = "device_positions"

    session_id: Mapped[str] = mapped_column(
        ForeignKey("auth_sessions.id", ondelete="CASCADE"), primary_key=True
    )
    lat: Mapped[float]
    lng: Mapped[float]
    accuracy_meters: Mapped[float]
    recorded_at: Mapped[datetime]


class MerchantBlock(Base):
    __tablename__ = "merchant_blocks"

    card_id: Mapped[str] = mapped_column(ForeignKey("cards.id"), primary_key=True)
    merchant_id: Mapped[str] = mapped_column(ForeignKey("merchants.id"), primary_key=True)
    created_at: Mapped[datetime]


class AuthorizationOverride(Base):
    """Waives the rules of one decline for one purchase at the same merchant."""

    __tablename__ = "authorization_overrides"
    __table_args__ = (Index(None, "card_id", "expires_at"),)

    id: Mapped[str] = mapped_column(primary_key=True, default=generate_id)
    card_id: Mapped[str] = mapped_column(ForeignKey("cards.id"))
    merchant_id: Mapped[str] = mapped_column(ForeignKey("merchants.id"))
    declined_transaction_id: Mapped[str]
    rule_keys: Mapped[list[str]]
    max_amount_cents: Mapped[int]
    created_at: Mapped[datetime]
    expires_at: Mapped[datetime]
    cancelled_at: Mapped[datetime | None]
    consuming_transaction_id: Mapped[str | None]
