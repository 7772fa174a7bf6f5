"""A purchase of the demo data, and the processor messages that it consists of."""

import uuid
from dataclasses import dataclass, field
from datetime import date, datetime, timedelta
from typing import Any

from alder.core.local_time import get_day_start
from alder.users.models import DEFAULT_TIME_ZONE
from dev.server.demo.merchants import MERCHANTS

CLEARING_DELAY = timedelta(hours=10)
EUROS_PER_DOLLAR = 0.92

Message = dict[str, Any]


def generate_demo_id(prefix: str) -> str:
    return f"{prefix}_{uuid.uuid4().hex[:20]}"


def get_portland_time(day: date, hour: float) -> datetime:
    return get_day_start(day, DEFAULT_TIME_ZONE) + timedelta(seconds=round(hour * 3600))


def build_card_event(
    processor_card_id: str, event_type: str, occurred_at: datetime, **fields: object
) -> Message:
    return {
        "id": generate_demo_id("msg"),
        "type": event_type,
        "processorCardId": processor_card_id,
        "occurredAt": occurred_at.isoformat(),
    } | fields


@dataclass(frozen=True, slots=True)
class Purchase:
    merchant_key: str
    occurred_at: datetime
    amount_cents: int
    tip_cents: int = 0
    is_recurring: bool = False
    decline_reason: str | None = None
    is_reversed: bool = False
    refund_cents: int = 0
    refund_delay: timedelta = timedelta(days=6)
    transaction_id: str = field(default_factory=lambda: generate_demo_id("txn"))

    def build_message(
        self, processor_card_id: str, message_type: str, delay: timedelta = timedelta()
    ) -> Message:
        merchant = MERCHANTS[self.merchant_key]
        tip_cents = self.tip_cents if message_type == "transaction.cleared" else 0
        message = build_card_event(
            processor_card_id,
            message_type,
            self.occurred_at + delay,
            transactionId=self.transaction_id,
            amountCents=self.amount_cents + tip_cents,
            channel=merchant.channel,
            isRecurring=self.is_recurring,
            isCardOnFile=self.is_recurring or self.merchant_key in ("ridenow", "parcelly"),
            merchant=merchant.details,
        )
        if merchant.details["country"] != "US":
            message["originalCurrency"] = "EUR"
            message["originalAmountMinorUnits"] = round(message["amountCents"] * EUROS_PER_DOLLAR)
        return message

    def build_history(self, processor_card_id: str) -> list[Message]:
        """Return the purchase's messages in the form of `list_card_events`."""
        authorization = self.build_message(processor_card_id, "authorization") | {
            "approved": self.decline_reason is None,
            "declineReason": self.decline_reason,
        }
        if self.decline_reason:
            return [authorization]
        outcome = "transaction.reversed" if self.is_reversed else "transaction.cleared"
        messages = [authorization, self.build_message(processor_card_id, outcome, CLEARING_DELAY)]
        if self.refund_cents:
            messages.append(
                self.build_message(processor_card_id, "transaction.refunded", self.refund_delay)
                | {
                    "transactionId": generate_demo_id("txn"),
                    "originalTransactionId": self.transaction_id,
                    "amountCents": self.refund_cents,
                }
            )
        return messages
