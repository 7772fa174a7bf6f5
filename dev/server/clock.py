from datetime import UTC, datetime, timedelta


class AdjustableClock:
    """Real time until `set_now` fixes it at an instant."""

    def __init__(self) -> None:
        self._fixed_now: datetime | None = None

    def get_now(self) -> datetime:
        return self._fixed_now or datetime.now(UTC)

    def set_now(self, now: datetime | None) -> None:
        self._fixed_now = now and now.astimezone(UTC)

    def advance_time(self, duration: timedelta) -> None:
        self.set_now(self.get_now() + duration)
