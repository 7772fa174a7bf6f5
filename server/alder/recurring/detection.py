"""Finds the recurring series in one merchant's posted charges. Pure: no clock, no database."""

from bisect import bisect_left, bisect_right
from collections import defaultdict
from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from datetime import date
from itertools import pairwise
from statistics import median

from alder.recurring.models import INTERVAL_DAYS, Frequency

MIN_CHARGE_COUNT = 3
INTERVAL_TOLERANCE_DAYS = 3
AMOUNT_TOLERANCE_PERCENT = 20
MIN_ON_SCHEDULE_RATIO = 0.6
"""Of the intervals between similar charges. Frequent shopping has a few on schedule by chance."""
MIN_VARIABLE_PRICE_SHARE = 0.25
"""Of the merchant's charges, for a series whose amounts all differ and that is not marked."""
MAX_PRICE_CHANGE_FACTOR = 2
"""For a charge that the processor does not mark as recurring."""
TYPICAL_AMOUNT_CHARGE_COUNT = 12

_MIN_GROUP_CHANGE_RATIO = 0.15
_ALL_FREQUENCIES: tuple[Frequency, ...] = ("weekly", "monthly", "yearly")
# At a daily coffee shop, each single price returns about weekly.
_FIXED_PRICE_FREQUENCIES: tuple[Frequency, ...] = ("monthly", "yearly")


@dataclass(frozen=True, slots=True, order=True)
class Charge:
    local_date: date
    transaction_id: str
    amount_cents: int
    is_recurring: bool = False


@dataclass(frozen=True, slots=True)
class DetectedSeries:
    frequency: Frequency
    charges: list[Charge]
    """Oldest first."""


@dataclass(frozen=True, slots=True)
class SeriesPrice:
    typical_cents: int
    expected_cents: int
    rise_cents: int | None


def _is_similar(amount_cents: int, reference_cents: float) -> bool:
    return abs(amount_cents - reference_cents) * 100 <= reference_cents * AMOUNT_TOLERANCE_PERCENT


def _get_delay_days(previous: Charge, charge: Charge, frequency: Frequency) -> int:
    """Return how many days after its due date `charge` came; negative if it came early."""
    return (charge.local_date - previous.local_date).days - INTERVAL_DAYS[frequency]


def _group_by_amount(charges: list[Charge]) -> Iterator[tuple[list[Charge], Sequence[Frequency]]]:
    """Yield, in date order, the charges around each amount and those of exactly that amount."""
    indexes = sorted(range(len(charges)), key=lambda index: charges[index].amount_cents)
    scaled_amounts = [charges[index].amount_cents * 100 for index in indexes]
    charges_by_amount = defaultdict(list)
    for charge in charges:
        charges_by_amount[charge.amount_cents].append(charge)

    previous_start = previous_end = 0
    for amount_cents, equal_charges in sorted(charges_by_amount.items()):
        yield equal_charges, _FIXED_PRICE_FREQUENCIES
        start = bisect_left(scaled_amounts, amount_cents * (100 - AMOUNT_TOLERANCE_PERCENT))
        end = bisect_right(scaled_amounts, amount_cents * (100 + AMOUNT_TOLERANCE_PERCENT))
        # A long history has hundreds of large groups that differ by a charge or two.
        changed_count = (start - previous_start) + (end - previous_end)
        if changed_count >= (end - start) * _MIN_GROUP_CHANGE_RATIO:
            previous_start, previous_end = start, end
            yield [charges[index] for index in sorted(indexes[start:end])], _ALL_FREQUENCIES


def _find_runs(group: list[Charge], frequencies: Sequence[Frequency]) -> Iterator[DetectedSeries]:
    """Yield each run of `MIN_CHARGE_COUNT` consecutive charges that starts a series."""
    if len(group) < MIN_CHARGE_COUNT:
        return
    intervals = [(later.local_date - earlier.local_date).days for earlier, later in pairwise(group)]
    for frequency in frequencies:
        interval_days = INTERVAL_DAYS[frequency]
        is_on_schedule = [
            abs(days - interval_days) <= INTERVAL_TOLERANCE_DAYS for days in intervals
        ]
        if sum(is_on_schedule) < len(intervals) * MIN_ON_SCHEDULE_RATIO:
            continue
        for start in range(len(group) - MIN_CHARGE_COUNT + 1):
            run = group[start : start + MIN_CHARGE_COUNT]
            median_cents = median(charge.amount_cents for charge in run)
            if all(is_on_schedule[start : start + MIN_CHARGE_COUNT - 1]) and all(
                _is_similar(charge.amount_cents, median_cents) for charge in run
            ):
                yield DetectedSeries(frequency, run)
                break


def _is_coincidence(run: list[Charge], *, group_share: float) -> bool:
    """Among many purchases at a shop, three of roughly one amount can be on schedule by chance."""
    has_repeated_amount = len({charge.amount_cents for charge in run}) < len(run)
    is_marked = any(charge.is_recurring for charge in run)
    return not has_repeated_amount and not is_marked and group_share < MIN_VARIABLE_PRICE_SHARE


def _find_earliest_run(charges: list[Charge]) -> DetectedSeries | None:
    """Start with the earliest, so that a series continues into the charges at its new price."""
    runs = (
        run
        for group, frequencies in _group_by_amount(charges)
        for run in _find_runs(group, frequencies)
        if not _is_coincidence(run.charges, group_share=len(group) / len(charges))
    )
    return min(runs, key=lambda run: run.charges, default=None)


def _is_price_change(previous: Charge, charge: Charge) -> bool:
    if previous.is_recurring or charge.is_recurring:
        return charge.is_recurring
    lower_cents, higher_cents = sorted([previous.amount_cents, charge.amount_cents])
    return higher_cents <= lower_cents * MAX_PRICE_CHANGE_FACTOR


def _find_next_charge(series: DetectedSeries, other_charges: list[Charge]) -> Charge | None:
    previous = series.charges[-1]
    # A price that the merchant already charged beside the series belongs to something else.
    concurrent_amounts = {
        charge.amount_cents
        for charge in other_charges
        if series.charges[0].local_date <= charge.local_date <= previous.local_date
    } - {previous.amount_cents}
    on_schedule_charges, late_charges = [], []
    for charge in other_charges:
        delay_days = _get_delay_days(previous, charge, series.frequency)
        if delay_days < -INTERVAL_TOLERANCE_DAYS or charge.amount_cents in concurrent_amounts:
            continue
        is_similar = _is_similar(charge.amount_cents, previous.amount_cents)
        if delay_days <= INTERVAL_TOLERANCE_DAYS:
            if is_similar or _is_price_change(previous, charge):
                on_schedule_charges.append(charge)
        elif charge.amount_cents == previous.amount_cents or (is_similar and charge.is_recurring):
            # A retried payment or a resumed subscription.
            late_charges.append(charge)
    return min(
        on_schedule_charges or late_charges[:1],
        key=lambda charge: abs(charge.amount_cents - previous.amount_cents),
        default=None,
    )


def detect_series(charges: Sequence[Charge]) -> list[DetectedSeries]:
    """Return the series, oldest first. A charge belongs to at most one."""
    other_charges = sorted(charges)
    detected_series = []
    while series := _find_earliest_run(other_charges):
        other_charges = [charge for charge in other_charges if charge not in series.charges]
        while next_charge := _find_next_charge(series, other_charges):
            series.charges.append(next_charge)
            other_charges.remove(next_charge)
        detected_series.append(series)
    return detected_series


def get_series_price(series: DetectedSeries) -> SeriesPrice:
    """A rise stays flagged until the new price has been charged `MIN_CHARGE_COUNT` times."""
    amounts = [charge.amount_cents for charge in series.charges[-TYPICAL_AMOUNT_CHARGE_COUNT:]]
    recent_amounts = amounts[-MIN_CHARGE_COUNT:]
    recent_median = median(recent_amounts)
    typical_cents = round(median(cents for cents in amounts if _is_similar(cents, recent_median)))

    last_cents = amounts[-1]
    has_fixed_price = any(earlier == later for earlier, later in pairwise(recent_amounts))
    if not has_fixed_price and _is_similar(last_cents, typical_cents):
        return SeriesPrice(typical_cents, expected_cents=typical_cents, rise_cents=None)
    earlier_prices = [cents for cents in recent_amounts if cents != last_cents]
    rise_cents = last_cents - earlier_prices[-1] if earlier_prices else 0
    return SeriesPrice(typical_cents, last_cents, rise_cents if rise_cents > 0 else None)
