from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from alder.adapters.push import PushService
from alder.core.models import Base


class PushToken(Base):
    __tablename__ = "push_tokens"

    session_id: Mapped[str] = mapped_column(
        ForeignKey("auth_sessions.id", ondelete="CASCADE"), primary_key=True
    )
    token: Mapped[str] = mapped_column(unique=True)
    service: Mapped[PushService]
