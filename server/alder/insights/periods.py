"""The calendar arithmetic of insights. All dates are in the user's time zone."""

from dataclasses import dataclass
from datetime import date, timedelta

from alder.core.errors import InvalidInputError
from alder.core.local_time import InstantRange, get_date_range, get_month_start
from alder.core.schemas import MAX_YEAR, MIN_YEAR

TREND_MONTH_COUNT = 12


@dataclass(frozen=True, slots=True)
class DateRange:
    """From `start_date` through `end_date`, both included."""

    start_date: date
    end_date: date

    def get_period(self, time_zone: str) -> InstantRange:
        return get_date_range(self.start_date, self.end_date, time_zone)


def get_month_end(day: date) -> date:
    return get_month_start(day, 1) - timedelta(days=1)


def _check_date_order(dates: DateRange) -> DateRange:
    if dates.end_date < dates.start_date:
        raise InvalidInputError(
            "invalid_input",
            f"endDate={dates.end_date} is before startDate={dates.start_date}.",
            fields={"endDate": "end_before_start"},
        )
    return dates


def resolve_open_range(start_date: date | None, end_date: date | None) -> DateRange:
    """Treat a missing date as no bound, as the transaction list does."""
    return _check_date_order(
        DateRange(start_date or date(MIN_YEAR, 1, 1), end_date or date(MAX_YEAR, 12, 31))
    )


def resolve_trend_range(start_date: date | None, end_date: date | None, today: date) -> DateRange:
    """Default to the `TREND_MONTH_COUNT` months that end with the current one."""
    end_date = end_date or get_month_end(max(today, start_date or today))
    start_date = start_date or get_month_start(end_date, 1 - TREND_MONTH_COUNT)
    return _check_date_order(DateRange(start_date, end_date))


def split_into_months(dates: DateRange) -> list[DateRange]:
    """Return one range a calendar month, oldest first; the first and last may be partial."""
    months = []
    start_date = dates.start_date
    while start_date <= dates.end_date:
        months.append(DateRange(start_date, min(get_month_end(start_date), dates.end_date)))
        start_date = get_month_start(start_date, 1)
    return months


def find_comparison_range(dates: DateRange, today: date) -> DateRange | None:
    """Return the previous month up to the day that `dates` has reached.

    Only a range that starts on the 1st and stays in its month has a comparison.
    """
    month_end = get_month_end(dates.start_date)
    if dates.start_date.day != 1 or dates.end_date > month_end or dates.start_date > today:
        return None
    previous_start = get_month_start(dates.start_date, -1)
    previous_end = get_month_end(previous_start)
    reached_date = min(dates.end_date, today)
    if reached_date == month_end:
        return DateRange(previous_start, previous_end)
    return DateRange(
        previous_start, previous_end.replace(day=min(reached_date.day, previous_end.day))
    )
