"""Generates a card's routine purchases. The same date always gives the same purchases."""

from collections.abc import Container, Iterator, Sequence
from dataclasses import dataclass
from datetime import date, timedelta
from random import Random

from alder.core.local_time import get_month_start
from dev.server.demo.purchases import Purchase, get_portland_time

HISTORY_MONTH_COUNT = 14
_LAST_DAY_OF_EVERY_MONTH = 28


@dataclass(frozen=True, slots=True)
class Habit:
    merchant_key: str
    visits_per_month: float
    hours: tuple[float, float]
    dollars: tuple[float, float]
    price_step_cents: int = 1
    is_tipped: bool = False


@dataclass(frozen=True, slots=True)
class Subscription:
    merchant_key: str
    amount_cents: int
    days_until_next_charge: int
    latest_amount_cents: int | None = None
    """The price of the latest charge, after a price rise."""
    months_since_cancellation: int = 0


def generate_habit_purchases(
    habits: Sequence[Habit], *, today: date, absent_days: Container[date]
) -> Iterator[Purchase]:
    first_day = get_month_start(today, -HISTORY_MONTH_COUNT)
    days = [first_day + timedelta(days=offset) for offset in range((today - first_day).days)]
    for day in days:
        if day in absent_days:
            continue
        random = Random(f"{habits[0].merchant_key}:{day}")
        for habit in habits:
            if random.random() < habit.visits_per_month / 30:
                yield _generate_visit(habit, day, random)


def _generate_visit(habit: Habit, day: date, random: Random) -> Purchase:
    step_count = round(random.uniform(*habit.dollars) * 100 / habit.price_step_cents)
    amount_cents = step_count * habit.price_step_cents
    return Purchase(
        habit.merchant_key,
        get_portland_time(day, random.uniform(*habit.hours)),
        amount_cents,
        tip_cents=round(amount_cents * random.choice((0.18, 0.2))) if habit.is_tipped else 0,
    )


def generate_subscription_charges(subscription: Subscription, *, today: date) -> Iterator[Purchase]:
    next_day = today + timedelta(days=subscription.days_until_next_charge)
    charge_day = min(next_day.day, _LAST_DAY_OF_EVERY_MONTH)
    for months_ago in range(1 + subscription.months_since_cancellation, HISTORY_MONTH_COUNT + 1):
        day = get_month_start(next_day, -months_ago).replace(day=charge_day)
        latest_amount_cents = subscription.latest_amount_cents if months_ago == 1 else None
        yield Purchase(
            subscription.merchant_key,
            get_portland_time(day, 5.5),
            latest_amount_cents or subscription.amount_cents,
            is_recurring=True,
        )
