from datetime import datetime
from typing import Literal

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from alder.core.models import Base, generate_id

ChallengePurpose = Literal["signIn", "stepUp", "passwordReset"]


class AuthSession(Base):
    """One signed-in device. Revocation deletes the row, and with it all that the device owns."""

    __tablename__ = "auth_sessions"

    id: Mapped[str] = mapped_column(primary_key=True, default=generate_id)
    user_id: Mapped[str] = mapped_column(ForeignKey("users.id"), index=True)
    device_id: Mapped[str | None]
    device_name: Mapped[str | None]
    created_at: Mapped[datetime]
    last_used_at: Mapped[datetime]
    code_verified_at: Mapped[datetime]


class KnownDevice(Base):
    """An app installation on which the user has signed in. It outlives a sign-out."""

    __tablename__ = "known_devices"

    user_id: Mapped[str] = mapped_column(ForeignKey("users.id"), primary_key=True)
    device_id: Mapped[str] = mapped_column(primary_key=True)


class CodeChallenge(Base):
    """A request for a mailed one-time code."""

    __tablename__ = "code_challenges"

    id: Mapped[str] = mapped_column(primary_key=True, default=generate_id)
    purpose: Mapped[ChallengePurpose]
    user_id: Mapped[str | None] = mapped_column(ForeignKey("users.id"), index=True)
    """None for the reset of an unknown username, which behaves alike and can never pass."""
    throttle_key: Mapped[str]
    """The username's digest; for a step-up, the id of the session that asked."""
    code_seed: Mapped[str | None]
    """The random value from which the session secret derives the code. None once verified."""
    code_expires_at: Mapped[datetime]
    expires_at: Mapped[datetime]


class ThrottleCounter(Base):
    __tablename__ = "throttle_counters"

    scope: Mapped[str] = mapped_column(primary_key=True)
    key: Mapped[str] = mapped_column(primary_key=True)
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime] = mapped_column(index=True)
    """When the count, and a lock that it caused, end."""
