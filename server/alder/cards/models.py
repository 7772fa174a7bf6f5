from datetime import datetime

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from alder.adapters.processor import CardNetwork
from alder.core.models import Base, generate_id
from alder.rules.types import CardStatus


class Card(Base):
    __tablename__ = "cards"

    id: Mapped[str] = mapped_column(primary_key=True, default=generate_id)
    user_id: Mapped[str] = mapped_column(ForeignKey("users.id"), index=True)
    processor_card_id: Mapped[str] = mapped_column(unique=True)
    last4: Mapped[str]
    network: Mapped[CardNetwork]
    nickname: Mapped[str | None]
    status: Mapped[CardStatus] = mapped_column(default="active")
    frozen_at: Mapped[datetime | None]
    in_wallet: Mapped[bool] = mapped_column(default=False)
    settings_version: Mapped[int] = mapped_column(default=0)
    """Rises with each change that the processor must mirror."""
    frozen_settings_version: Mapped[int | None]
    """The first `settings_version` that holds the current freeze."""
    confirmed_settings_version: Mapped[int] = mapped_column(default=0)
    """The highest `settings_version` that the processor has acknowledged."""
    created_at: Mapped[datetime]
