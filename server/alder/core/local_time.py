"""Conversions between instants and the calendar of a user's IANA time zone."""

from dataclasses import dataclass
from datetime import UTC, date, datetime, time, timedelta
from zoneinfo import ZoneInfo


@dataclass(frozen=True, slots=True)
class InstantRange:
    """From `start`, inclusive, to `end`, exclusive."""

    start: datetime
    end: datetime


def get_local_date(instant: datetime, time_zone: str) -> date:
    return instant.astimezone(ZoneInfo(time_zone)).date()


def get_day_start(day: date, time_zone: str) -> datetime:
    return datetime.combine(day, time.min, ZoneInfo(time_zone)).astimezone(UTC)


def get_month_start(day: date, month_offset: int = 0) -> date:
    """Return the 1st of the month that lies `month_offset` months after the month of `day`."""
    year, month_index = divmod(day.year * 12 + day.month - 1 + month_offset, 12)
    return date(year, month_index + 1, 1)


def get_date_range(start_date: date, end_date: date, time_zone: str) -> InstantRange:
    """Return the instants from `start_date` through `end_date`, both included."""
    day_after = end_date + timedelta(days=1)
    return InstantRange(get_day_start(start_date, time_zone), get_day_start(day_after, time_zone))


def get_month_range(day: date, time_zone: str) -> InstantRange:
    return InstantRange(
        get_day_start(get_month_start(day), time_zone),
        get_day_start(get_month_start(day, 1), time_zone),
    )
