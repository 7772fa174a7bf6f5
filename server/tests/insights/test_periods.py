from datetime import date

import pytest

from alder.insights.periods import DateRange, find_comparison_range, split_into_months


def parse_range(text):
    return text and DateRange(*map(date.fromisoformat, text.split("/")))


@pytest.mark.parametrize(
    ("dates", "today", "expected"),
    [
        ("2026-04-01/2026-04-30", "2026-04-15", "2026-03-01/2026-03-15"),
        ("2026-03-01/2026-03-31", "2026-03-30", "2026-02-01/2026-02-28"),
        ("2026-02-01/2026-02-28", "2026-04-15", "2026-01-01/2026-01-31"),
        ("2026-01-01/2026-01-10", "2026-04-15", "2025-12-01/2025-12-10"),
        ("2026-04-02/2026-04-30", "2026-04-15", None),
        ("2026-03-01/2026-04-30", "2026-04-15", None),
        ("2026-05-01/2026-05-31", "2026-04-15", None),
    ],
)
def test_comparison_range(dates, today, expected):
    comparison = find_comparison_range(parse_range(dates), date.fromisoformat(today))

    assert comparison == parse_range(expected)


def test_first_and_last_month_are_clipped_to_the_dates():
    assert split_into_months(parse_range("2025-12-20/2026-02-03")) == [
        parse_range("2025-12-20/2025-12-31"),
        parse_range("2026-01-01/2026-01-31"),
        parse_range("2026-02-01/2026-02-03"),
    ]
