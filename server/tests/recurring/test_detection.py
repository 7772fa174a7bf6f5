import random
from datetime import date, timedelta

import pytest
from hypothesis import given
from hypothesis import strategies as st

from alder.recurring.detection import Charge, SeriesPrice, detect_series, get_series_price

FIRST_DATE = date(2026, 1, 1)


def create_charge(day, amount_cents, *, is_recurring=False):
    local_date = FIRST_DATE + timedelta(days=day)
    return Charge(local_date, f"txn_{day}_{amount_cents}", amount_cents, is_recurring)


def create_monthly_charges(amounts, *, first_day=0, is_recurring=False):
    return [
        create_charge(first_day + 30 * index, amount_cents, is_recurring=is_recurring)
        for index, amount_cents in enumerate(amounts)
    ]


def list_series_charges(charges):
    return [series.charges for series in detect_series(charges)]


@pytest.mark.parametrize(
    ("days", "expected_frequency"),
    [
        ([0, 7, 14], "weekly"),
        ([0, 4, 14], "weekly"),
        ([0, 30, 60], "monthly"),
        ([0, 27, 60], "monthly"),
        ([0, 365, 730], "yearly"),
        ([0, 362, 730], "yearly"),
    ],
)
def test_three_charges_on_schedule_are_a_series(days, expected_frequency):
    [series] = detect_series([create_charge(day, 1500) for day in days])

    assert series.frequency == expected_frequency


@pytest.mark.parametrize(
    "days", [[0, 30], [0, 26, 56], [0, 30, 64], [0, 14, 28], [0, 3, 10], [0, 7, 37], [0, 365, 734]]
)
def test_too_few_or_irregular_charges_are_no_series(days):
    assert detect_series([create_charge(day, 1500) for day in days]) == []


def test_ends_of_months_are_one_monthly_series():
    dates = [date(2026, 1, 31), date(2026, 2, 28), date(2026, 3, 31)]

    [series] = detect_series([Charge(day, str(day), 1500) for day in dates])

    assert series.frequency == "monthly"


@pytest.mark.parametrize(
    ("amounts", "expected_count"),
    [([800, 1000, 1200], 1), ([799, 1000, 1200], 0), ([1000, 1000, 1201], 0)],
)
def test_amounts_must_be_within_twenty_percent_of_the_median(amounts, expected_count):
    assert len(detect_series(create_monthly_charges(amounts))) == expected_count


@pytest.mark.parametrize(
    ("other_cents", "first_day"), [(299, 0), (299, 10), (999, 7), (999, 15), (999, 0)]
)
def test_two_subscriptions_at_one_merchant_are_two_series(other_cents, first_day):
    first_charges = create_monthly_charges([1099] * 4)
    second_charges = create_monthly_charges([other_cents] * 4, first_day=first_day)

    series_charges = list_series_charges(first_charges + second_charges)

    assert sorted(series_charges) == sorted([first_charges, second_charges])


def test_cancelled_subscription_does_not_continue_into_a_concurrent_one():
    cancelled_charges = create_monthly_charges([699] * 3)
    running_charges = create_monthly_charges([1099] * 6, first_day=1)

    series_charges = list_series_charges(cancelled_charges + running_charges)

    assert series_charges == [cancelled_charges, running_charges]


def test_daily_charges_are_no_series():
    assert detect_series([create_charge(day, 500) for day in range(28)]) == []


def test_subscription_is_found_among_unrelated_purchases():
    subscription = create_monthly_charges([1500] * 3)
    purchases = [create_charge(*args) for args in [(4, 8210), (29, 350), (41, 4399), (88, 6000)]]

    assert list_series_charges(subscription + purchases) == [subscription]


def test_purchase_of_a_similar_amount_does_not_hide_a_subscription():
    subscription = create_monthly_charges([1500] * 3)

    assert list_series_charges([*subscription, create_charge(45, 1620)]) == [subscription]


def test_irregular_shopping_is_no_series():
    generator = random.Random(1)
    days = generator.sample(range(400), 120)

    assert (
        detect_series([create_charge(day, generator.randint(1500, 15_000)) for day in days]) == []
    )


def test_three_of_many_purchases_that_fit_by_chance_are_no_series():
    small_purchases = create_monthly_charges([4544, 4130, 4679])
    large_purchases = [create_charge(day**2, 9000 + day) for day in range(10, 24)]

    assert detect_series(small_purchases + large_purchases) == []


def test_series_continues_after_a_skipped_month():
    charges = [create_charge(day, 1500) for day in (0, 30, 60, 120)]

    assert list_series_charges(charges) == [charges]


def test_series_continues_through_a_price_rise():
    charges = create_monthly_charges([1000] * 3 + [1500] * 4)

    assert list_series_charges(charges) == [charges]


def test_recurring_mark_continues_a_series_at_any_price():
    charges = create_monthly_charges([199, 199, 199, 1499], is_recurring=True)

    assert list_series_charges(charges) == [charges]


def test_unmarked_purchase_is_no_price_rise_of_a_marked_series():
    subscription = create_monthly_charges([1500] * 3, is_recurring=True)

    assert list_series_charges([*subscription, create_charge(89, 2500)]) == [subscription]


@pytest.mark.parametrize(
    ("amounts", "expected_price"),
    [
        ([1500, 1500, 1500], SeriesPrice(1500, 1500, None)),
        ([1549, 1549, 1799], SeriesPrice(1549, 1799, 250)),
        ([1549, 1549, 1549, 1799, 1799], SeriesPrice(1549, 1799, 250)),
        ([1000, 1000, 1000, 1500], SeriesPrice(1000, 1500, 500)),
        ([1000, 1000, 1000, 1500, 1500, 1500], SeriesPrice(1500, 1500, None)),
        ([1500, 1500, 1300], SeriesPrice(1500, 1300, None)),
        ([8000, 8500, 9100], SeriesPrice(8500, 8500, None)),
    ],
)
def test_price_has_the_median_the_current_price_and_a_recent_rise(amounts, expected_price):
    [series] = detect_series(create_monthly_charges(amounts))

    assert get_series_price(series) == expected_price


@given(st.lists(st.tuples(st.integers(0, 30), st.sampled_from([900, 1000, 1300])), unique=True))
def test_result_does_not_depend_on_order_and_uses_each_charge_once(arguments):
    charges = [create_charge(week * 7, amount_cents) for week, amount_cents in arguments]

    series_charges = list_series_charges(charges)

    used_charges = [charge for members in series_charges for charge in members]
    assert len(set(used_charges)) == len(used_charges)
    assert list_series_charges(charges[::-1]) == series_charges
