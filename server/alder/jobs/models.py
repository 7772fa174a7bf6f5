from datetime import datetime
from typing import Any

from sqlalchemy import Index, text
from sqlalchemy.orm import Mapped, mapped_column

from alder.core.models import Base, generate_id

_IS_PENDING = text("failed_at IS NULL")


class Job(Base):
    """A side effect that is owed. The row is deleted when its handler succeeds."""

    __tablename__ = "jobs"
    __table_args__ = (
        Index(None, "name", "run_at", sqlite_where=_IS_PENDING, postgresql_where=_IS_PENDING),
    )

    id: Mapped[str] = mapped_column(primary_key=True, default=generate_id)
    name: Mapped[str]
    payload: Mapped[dict[str, Any]]
    run_at: Mapped[datetime]
    """The earliest next attempt; while the job runs, the end of its lease."""
    is_running: Mapped[bool] = mapped_column(default=False)
    attempt_count: Mapped[int] = mapped_column(default=0)
    last_error: Mapped[str | None]
    failed_at: Mapped[datetime | None]
    """Set when the attempts are used up. Only the CLI retries such a job."""
    created_at: Mapped[datetime]
