from datetime import datetime
from typing import Any, Literal

from sqlalchemy import BigInteger, ForeignKey, Index, Integer
from sqlalchemy.orm import Mapped, mapped_column

from alder.core.models import Base

AuditAction = Literal[
    "signedIn",
    "signedOut",
    "signInLocked",
    "sessionRevoked",
    "passwordChanged",
    "passwordReset",
    "userUnlocked",
    "userDisabled",
    "userEnabled",
    "emailChanged",
    "homeStatesChanged",
    "timeZoneChanged",
    "alertPreferencesChanged",
    "cardLinked",
    "cardFrozen",
    "cardUnfrozen",
    "cardClosed",
    "controlsChanged",
    "merchantBlocked",
    "merchantUnblocked",
    "limitCreated",
    "limitUpdated",
    "limitDeleted",
    "travelNoticeCreated",
    "travelNoticeUpdated",
    "travelNoticeCancelled",
    "overrideCreated",
    "overrideCancelled",
    "overrideUsed",
    "alertAnswered",
    "walletRequested",
    "walletAdded",
    "walletRemoved",
]
AuditActor = Literal["cardholder", "issuer"]


class AuditEvent(Base):
    """A security change. Database triggers refuse to update or delete a row."""

    __tablename__ = "audit_events"
    __table_args__ = (Index(None, "user_id", "id"),)

    id: Mapped[int] = mapped_column(BigInteger().with_variant(Integer, "sqlite"), primary_key=True)
    user_id: Mapped[str] = mapped_column(ForeignKey("users.id"))
    card_id: Mapped[str | None] = mapped_column(ForeignKey("cards.id"))
    action: Mapped[AuditAction]
    actor: Mapped[AuditActor]
    device_name: Mapped[str | None]
    details: Mapped[dict[str, Any]]
    created_at: Mapped[datetime]
