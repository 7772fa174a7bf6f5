"""What each demo card bought up to yesterday."""

from collections.abc import Sequence
from datetime import date, timedelta
from typing import Any

from dev.server.demo.purchases import Purchase, get_portland_time
from dev.server.demo.routines import (
    Habit,
    Subscription,
    generate_habit_purchases,
    generate_subscription_charges,
)

PORTUGAL_DAYS_AGO = range(176, 186)
CALIFORNIA_DAYS_AGO = range(88, 93)
OTHER_TRIP_DAYS_AGO = (1, 240, 241, 330, 331)

EVERYDAY_HABITS = [
    Habit("basalt", 9, (7, 9.5), (3.5, 11), price_step_cents=25),
    Habit("lumiere", 3, (8, 11), (5, 16), price_step_cents=25),
    Habit("fernhill", 6, (16, 20), (18, 125)),
    Habit("orchard", 1.6, (10, 17), (22, 90)),
    Habit("farm-stand", 0.6, (9, 13), (9, 34), price_step_cents=50),
    Habit("noodle", 2, (12, 20), (16, 48), price_step_cents=50, is_tipped=True),
    Habit("pizza", 1.5, (18, 21), (22, 68), price_step_cents=50, is_tipped=True),
    Habit("taco-cart", 1.2, (11.5, 13.5), (8, 19), price_step_cents=50),
    Habit("ridgeline", 2.6, (8, 19), (24, 62)),
    Habit("northgate", 1, (11, 18), (28, 170)),
    Habit("marquee", 1.2, (18, 21), (12, 42), price_step_cents=50),
    Habit("books", 0.8, (11, 19), (9, 54)),
    Habit("pharmacy", 0.9, (9, 19), (6, 44)),
    Habit("barber", 0.5, (10, 17), (35, 75), price_step_cents=500, is_tipped=True),
    Habit("ridenow", 1.6, (17, 23), (9, 34)),
    Habit("parcelly", 1.8, (12, 22), (11, 88)),
    Habit("atm", 0.6, (9, 20), (20, 140), price_step_cents=2000),
    Habit("gorge", 0.4, (13, 17), (18, 52), price_step_cents=50, is_tipped=True),
]
EVERYDAY_SUBSCRIPTIONS = [
    Subscription("streamline", 1349, days_until_next_charge=3, latest_amount_cents=1549),
    Subscription("peak", 3500, days_until_next_charge=9),
    Subscription("tunewell", 899, days_until_next_charge=15),
    Subscription("cloudbox", 299, days_until_next_charge=22),
    Subscription("dispatch", 1200, days_until_next_charge=12, months_since_cancellation=4),
]
HOUSEHOLD_HABITS = [
    Habit("hardware", 1.3, (9, 17), (12, 130)),
    Habit("pets", 1.2, (10, 18), (14, 78)),
    Habit("orchard", 1.2, (10, 17), (30, 140)),
]
HOUSEHOLD_SUBSCRIPTIONS = [
    Subscription("power", 8610, days_until_next_charge=24),
    Subscription("fiber", 6500, days_until_next_charge=4),
]
STARTER_HABITS = [
    Habit("transit", 5, (7, 18), (2.8, 8.4), price_step_cents=280),
    Habit("basalt", 5, (7, 10), (3.5, 11), price_step_cents=25),
    Habit("fernhill", 4, (16, 20), (14, 95)),
    Habit("noodle", 1.5, (12, 20), (14, 42), price_step_cents=50, is_tipped=True),
    Habit("books", 1, (11, 19), (9, 54)),
    Habit("marquee", 1, (18, 21), (12, 36), price_step_cents=50),
]
STARTER_SUBSCRIPTIONS = [Subscription("tunewell", 899, days_until_next_charge=6)]


def _generate_routine(
    habits: Sequence[Habit], subscriptions: Sequence[Subscription], today: date
) -> list[Purchase]:
    trip_days_ago = (*PORTUGAL_DAYS_AGO, *CALIFORNIA_DAYS_AGO, *OTHER_TRIP_DAYS_AGO)
    absent_days = {today - timedelta(days=days_ago) for days_ago in trip_days_ago}
    purchases = list(generate_habit_purchases(habits, today=today, absent_days=absent_days))
    for subscription in subscriptions:
        purchases += generate_subscription_charges(subscription, today=today)
    return purchases


def _list_one_off_purchases(today: date) -> list[Purchase]:
    def create_purchase(
        key: str, days_ago: int, hour: float, cents: int, **fields: Any
    ) -> Purchase:
        occurred_at = get_portland_time(today - timedelta(days=days_ago), hour)
        return Purchase(key, occurred_at, cents, **fields)

    return [
        create_purchase("tidewater", 1, 12.8, 8135, tip_cents=1625),
        create_purchase("hardware", 4, 17.4, 4612),
        create_purchase("northgate", 7, 15.2, 23550, refund_cents=3000),
        create_purchase("parcelly", 19, 21.1, 6499, is_reversed=True),
        create_purchase("casino", 34, 23.4, 20000, decline_reason="other"),
        create_purchase("northgate", 35, 13.5, 31840),
        create_purchase("pizza", 37, 19.4, 9650, tip_cents=1930),
        create_purchase("fernhill", 39, 17.8, 14267),
        create_purchase("parcelly", 52, 20.3, 12900, refund_cents=12900),
        create_purchase("parks-fund", 61, 19.5, 5000),
        create_purchase("permits", 132, 10.2, 8250),
        # California
        create_purchase("airline", 118, 21.0, 23840),
        create_purchase("sf-diner", 92, 19.3, 7400, tip_cents=1480),
        create_purchase("ridenow", 91, 10.5, 2735),
        create_purchase("aquarium", 90, 11.0, 5995),
        create_purchase("sf-diner", 89, 12.6, 3850, tip_cents=700),
        create_purchase("sf-hotel", 88, 10.4, 41276),
        # Portugal
        create_purchase("airline", 226, 20.2, 68420),
        create_purchase("lisbon-bakery", 184, 1.1, 815, decline_reason="other"),
        create_purchase("lisbon-bakery", 184, 1.2, 815),
        create_purchase("lisbon-bakery", 182, 0.8, 1250),
        create_purchase("lisbon-hotel", 180, 2.5, 59348),
        create_purchase("porto-tavern", 179, 12.4, 6304),
        create_purchase("porto-tavern", 177, 5.5, 4185),
        # Bend and Seattle
        create_purchase("lodge", 240, 10.8, 28640),
        create_purchase("chowder", 331, 18.9, 6250, tip_cents=1250),
        create_purchase("ridenow", 330, 9.7, 3118),
    ]


def list_everyday_purchases(today: date) -> list[Purchase]:
    routine = _generate_routine(EVERYDAY_HABITS, EVERYDAY_SUBSCRIPTIONS, today)
    return routine + _list_one_off_purchases(today)


def list_household_purchases(today: date) -> list[Purchase]:
    return _generate_routine(HOUSEHOLD_HABITS, HOUSEHOLD_SUBSCRIPTIONS, today)


def list_starter_purchases(today: date) -> list[Purchase]:
    return _generate_routine(STARTER_HABITS, STARTER_SUBSCRIPTIONS, today)
