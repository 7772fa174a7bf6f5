from datetime import datetime
from typing import Literal

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from alder.core.models import Base

WalletName = Literal["apple", "google"]
WalletTokenStatus = Literal["pending", "active", "suspended", "removed"]


class WalletToken(Base):
    """A card in one device's wallet, as the processor last reported it."""

    __tablename__ = "wallet_tokens"

    card_id: Mapped[str] = mapped_column(ForeignKey("cards.id"), primary_key=True)
    token_id: Mapped[str] = mapped_column(primary_key=True)
    """The processor's reference to the token, not the token's payment number."""
    wallet: Mapped[WalletName]
    status: Mapped[WalletTokenStatus]
    device_name: Mapped[str | None]
    was_added: Mapped[bool] = mapped_column(default=False)
    """Whether any update, also a superseded one, showed the token in the wallet."""
    updated_at: Mapped[datetime]
    """The `occurredAt` of the update that set `status`."""
