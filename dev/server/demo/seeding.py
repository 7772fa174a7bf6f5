"""Creates the demo logins. The past is imported as card history; today arrives as live traffic."""

import json
import math
from collections.abc import Iterable
from datetime import date, datetime, timedelta

from fastapi import FastAPI

from alder.core.local_time import get_local_date, get_month_start
from alder.users.models import DEFAULT_TIME_ZONE
from dev.server.cardholders import Login
from dev.server.demo import histories
from dev.server.demo.app_client import AppClient
from dev.server.demo.logos import render_logo
from dev.server.demo.merchants import MERCHANTS
from dev.server.demo.purchases import (
    Message,
    Purchase,
    build_card_event,
    generate_demo_id,
    get_portland_time,
)
from dev.server.processor import IssuedCard
from dev.server.simulator import Simulator
from dev.server.webhook_client import create_local_client

DEMO_PASSWORD = "portland-rain"
ESTABLISHED_LOGIN = Login("maya", DEMO_PASSWORD, "Maya Lindqvist")
NEW_LOGIN = Login("sam", DEMO_PASSWORD, "Sam Okafor")

LAST_EVENT_HOUR = 11
NEAR_LIMIT_RATIO = 0.85


def has_demo_data(simulator: Simulator) -> bool:
    return simulator.cardholders.find_login(ESTABLISHED_LOGIN.username) is not None


def is_demo_data_complete(simulator: Simulator) -> bool:
    return simulator.cardholders.find_login(NEW_LOGIN.username) is not None


def _sum_month_cents(purchases: Iterable[Purchase], category: str, today: date) -> int:
    month_start = get_portland_time(get_month_start(today), 0)
    return sum(
        purchase.amount_cents + purchase.tip_cents
        for purchase in purchases
        if purchase.occurred_at >= month_start
        and MERCHANTS[purchase.merchant_key].category == category
    )


def _round_up_cents(cents: float, step_cents: int) -> int:
    return math.ceil(cents / step_cents) * step_cents


class _DemoSeeder:
    def __init__(self, app: FastAPI) -> None:
        self._simulator: Simulator = app.state.simulator
        self._client = AppClient(create_local_client(app))
        self._now = self._simulator.clock.get_now()
        self._today = get_local_date(self._now, DEFAULT_TIME_ZONE)

    async def seed_logins(self) -> None:
        for merchant in MERCHANTS.values():
            if merchant.logo:
                png = render_logo(merchant.logo)
                response = await self._simulator.webhooks.upload_logo(merchant.details["id"], png)
                response.raise_for_status()

        self._simulator.clock.set_now(self._get_time_today(0) - timedelta(hours=3))
        self._simulator.cardholders.create_login(ESTABLISHED_LOGIN)
        await self._client.sign_in(
            ESTABLISHED_LOGIN, time_zone=DEFAULT_TIME_ZONE, device_name="Maya’s iPad"
        )
        await self._seed_cards()
        await self._client.send_request("POST", "/dev/jobs/wait")
        self._simulator.mailbox.delete_mails()

        self._simulator.cardholders.create_login(NEW_LOGIN)
        self._issue_card(NEW_LOGIN, "7305", histories.list_starter_purchases(self._today))

    async def _seed_cards(self) -> None:
        past_purchases = histories.list_everyday_purchases(self._today)
        everyday = self._issue_card(ESTABLISHED_LOGIN, "4821", past_purchases)
        self._record_past_trip(everyday, "PT", histories.PORTUGAL_DAYS_AGO)
        everyday_id = await self._client.link_card(everyday, nickname="Everyday")

        self._simulator.clock.advance_time(timedelta(minutes=5))
        household = self._issue_card(
            ESTABLISHED_LOGIN, "0937", histories.list_household_purchases(self._today)
        )
        household_id = await self._client.link_card(household, nickname="Household")

        await self._seed_controls(everyday_id, household_id)
        await self._seed_today(everyday, everyday_id, past_purchases)
        await self._client.send_request("PATCH", f"/cards/{household_id}/freeze", frozen=True)

    def _issue_card(self, login: Login, last4: str, purchases: list[Purchase]) -> IssuedCard:
        card = self._simulator.processor.issue_card(login.username, last4=last4)
        messages = [
            message
            for purchase in purchases
            for message in purchase.build_history(card.processor_card_id)
            if datetime.fromisoformat(message["occurredAt"]) <= self._now
        ]
        messages.sort(key=lambda message: message["occurredAt"])
        self._simulator.processor.record_events(*messages)
        return card

    def _record_past_trip(self, card: IssuedCard, destination: str, days_ago: range) -> None:
        start_date = self._today - timedelta(days=days_ago[-1])
        event = build_card_event(
            card.processor_card_id,
            "travelNotice.filed",
            get_portland_time(start_date - timedelta(days=7), 14),
            noticeId=generate_demo_id("notice"),
            destinations=[destination],
            startDate=str(start_date),
            endDate=str(self._today - timedelta(days=days_ago[0])),
        )
        self._simulator.processor.record_events(event)

    async def _seed_controls(self, everyday_id: str, household_id: str) -> None:
        self._simulator.clock.advance_time(timedelta(minutes=5))
        await self._client.update_controls(everyday_id, blockedCategories=["gas"])
        await self._client.update_controls(
            household_id,
            locationMode="region",
            blockedCategories=["gambling"],
            internationalAllowed=False,
        )
        for card_id in (everyday_id, household_id):
            await self._client.send_request(
                "POST",
                "/travel-notices",
                cardId=card_id,
                destinations=["US-CA"],
                startDate=str(self._today + timedelta(days=11)),
                endDate=str(self._today + timedelta(days=15)),
                note="Nora’s wedding in Sonoma",
            )

    async def _seed_today(self, card: IssuedCard, card_id: str, past: list[Purchase]) -> None:
        suspicious = Purchase("volt", self._get_time_today(3.2), 41290)
        coffee = Purchase("basalt", self._get_time_today(7.3), 1200)
        breakfast = Purchase("lumiere", self._get_time_today(8.05), 725)
        groceries = Purchase("fernhill", self._get_time_today(9.2), 6418)
        fuel = Purchase("ridgeline", self._get_time_today(10.69), 4800)
        purchases = [suspicious, coffee, breakfast, groceries, fuel]
        await self._seed_limits(card_id, past + purchases, coffee)

        processor_card_id = card.processor_card_id
        for purchase in purchases:
            await self._send_message(purchase.build_message(processor_card_id, "authorization"))
            if purchase in (coffee, breakfast):
                await self._send_message(
                    purchase.build_message(processor_card_id, "transaction.cleared")
                )
            if purchase is suspicious:
                await self._send_message(
                    build_card_event(
                        processor_card_id,
                        "risk.flagged",
                        purchase.occurred_at,
                        transactionId=purchase.transaction_id,
                    )
                )

    async def _seed_limits(self, card_id: str, purchases: list[Purchase], coffee: Purchase) -> None:
        """Leave one limit nearly used, one with room, one reached and one per transaction."""
        dining_cents = _sum_month_cents(purchases, "restaurants", self._today)
        grocery_cents = _sum_month_cents(purchases, "grocery", self._today)
        limits = [
            (
                ("category", "restaurants"),
                "monthly",
                _round_up_cents(dining_cents / NEAR_LIMIT_RATIO, 100),
            ),
            (("category", "grocery"), "monthly", _round_up_cents(grocery_cents + 35000, 10000)),
            (("merchant", MERCHANTS["basalt"].details["id"]), "daily", coffee.amount_cents),
            (("category", "atm"), "perTxn", 20000),
        ]
        for scope, period, amount_cents in limits:
            self._simulator.clock.advance_time(timedelta(minutes=1))
            await self._client.create_limit(
                card_id, scope=scope, period=period, amount_cents=amount_cents
            )

    async def _send_message(self, message: Message) -> None:
        self._simulator.clock.set_now(datetime.fromisoformat(message["occurredAt"]))
        webhooks = self._simulator.webhooks
        is_authorization = message["type"] == "authorization"
        send_body = webhooks.send_authorization if is_authorization else webhooks.send_event
        (await send_body(json.dumps(message).encode())).raise_for_status()

    def _get_time_today(self, hour: float) -> datetime:
        """Before `LAST_EVENT_HOUR`, compress the morning so that no event lies in the future."""
        elapsed_hours = (self._now - get_portland_time(self._today, 0)) / timedelta(hours=1)
        return get_portland_time(self._today, hour * min(1, elapsed_hours / LAST_EVENT_HOUR))


async def seed_demo_data(app: FastAPI) -> None:
    """Seed relative to the server's clock, then return the clock to real time."""
    await _DemoSeeder(app).seed_logins()
    app.state.simulator.clock.set_now(None)
