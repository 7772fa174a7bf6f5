from datetime import datetime
from typing import Literal

from sqlalchemy.orm import Mapped, mapped_column

from alder.core.models import Base, generate_id

Language = Literal["en", "fr"]

DEFAULT_HOME_STATES = ("OR", "WA")
DEFAULT_TIME_ZONE = "America/Los_Angeles"


class User(Base):
    __tablename__ = "users"

    id: Mapped[str] = mapped_column(primary_key=True, default=generate_id)
    username: Mapped[str] = mapped_column(unique=True)
    auth_subject: Mapped[str] = mapped_column(unique=True)
    """The institution's id of the cardholder, by which the processor knows the user's cards."""
    display_name: Mapped[str]
    email: Mapped[str]
    password_hash: Mapped[str]
    home_states: Mapped[list[str]] = mapped_column(default=lambda: list(DEFAULT_HOME_STATES))
    language: Mapped[Language] = mapped_column(default="en")
    time_zone: Mapped[str] = mapped_column(default=DEFAULT_TIME_ZONE)
    alerts_every_purchase: Mapped[bool] = mapped_column(default=False)
    alerts_above_amount_cents: Mapped[int | None]
    alerts_declined: Mapped[bool] = mapped_column(default=True)
    first_signed_in_at: Mapped[datetime | None]
    disabled_at: Mapped[datetime | None]
    created_at: Mapped[datetime]
