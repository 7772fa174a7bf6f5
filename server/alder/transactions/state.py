"""A transaction's state as a pure function of the set of its messages."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from datetime import datetime
from typing import Any

from alder.rules.types import DeclineReason
from alder.transactions.messages import AuthorizationRequest, MessageType, TransactionEvent
from alder.transactions.models import TransactionStatus, TransactionType

_TYPE_ORDER: list[MessageType] = [
    "authorization",
    "transaction.advised",
    "transaction.reversed",
    "transaction.declined",
    "transaction.expired",
    "transaction.cleared",
    "transaction.refunded",
]


@dataclass(frozen=True, slots=True)
class StoredMessage:
    """A message; an authorization together with the decision that it received."""

    body: AuthorizationRequest
    decline_reason: DeclineReason | None = None
    violations: list[dict[str, Any]] | None = None

    @property
    def type(self) -> MessageType:
        return self.body.type if isinstance(self.body, TransactionEvent) else "authorization"


@dataclass(frozen=True, slots=True, kw_only=True)
class TransactionState:
    transaction_type: TransactionType = "purchase"
    status: TransactionStatus
    amount_cents: int
    source: AuthorizationRequest
    """The message that dates the transaction and describes its merchant."""
    is_authorized: bool = False
    """It has an approved authorization or an advice of more than $0."""
    decline_reason: DeclineReason | None = None
    violations: list[dict[str, Any]] | None = None
    declined_total_cents: int | None = None

    @property
    def original_transaction_id(self) -> str | None:
        if self.transaction_type == "refund" and isinstance(self.source, TransactionEvent):
            return self.source.original_transaction_id
        return None

    @property
    def counted_cents(self) -> int:
        """The money that the transaction holds or has moved."""
        return self.amount_cents if self.status in ("pending", "posted") else 0


def get_transaction_state(messages: Iterable[StoredMessage]) -> TransactionState | None:
    """Return None while there is nothing to list, as after an approved $0 verification."""
    ordered = sorted({message.body.id: message for message in messages}.values(), key=_get_order)
    if refunds := _filter_bodies(ordered, "transaction.refunded"):
        return TransactionState(
            transaction_type="refund",
            status="posted",
            amount_cents=_sum_amounts(refunds),
            source=refunds[0],
        )

    voided_ids = {
        message.body.authorization_id
        for message in ordered
        if isinstance(message.body, TransactionEvent) and message.type == "transaction.declined"
    }
    effective = [
        message
        for message in ordered
        if message.decline_reason is None
        and not (message.type == "authorization" and message.body.id in voided_ids)
    ]
    approvals = _filter_bodies(effective, "authorization")
    advices = _filter_bodies(effective, "transaction.advised")
    # A $0 verification holds nothing, so it must not date a later amount into its own period.
    holds = [body for body in approvals + advices if body.amount_cents > 0]

    if clearings := _filter_bodies(ordered, "transaction.cleared"):
        return TransactionState(
            status="posted",
            amount_cents=_sum_amounts(clearings),
            source=(holds or _filter_bodies(ordered, "authorization") or clearings)[0],
            is_authorized=bool(holds),
        )
    if holds:
        return _get_held_state(ordered, effective, source=holds[0])
    return _get_declined_state(ordered)


def _get_order(message: StoredMessage) -> tuple[datetime, int, str]:
    return message.body.occurred_at, _TYPE_ORDER.index(message.type), message.body.id


def _filter_bodies(
    messages: Sequence[StoredMessage], message_type: MessageType
) -> list[AuthorizationRequest]:
    return [message.body for message in messages if message.type == message_type]


def _sum_amounts(bodies: Sequence[AuthorizationRequest]) -> int:
    return sum(body.amount_cents for body in bodies)


def _get_held_state(
    ordered: Sequence[StoredMessage],
    effective: Sequence[StoredMessage],
    *,
    source: AuthorizationRequest,
) -> TransactionState:
    held_cents = requested_cents = 0
    for message in effective:
        amount_cents = message.body.amount_cents
        if message.type == "authorization":
            held_cents += amount_cents
            requested_cents += amount_cents
        elif message.type == "transaction.advised":
            held_cents = amount_cents
            requested_cents = amount_cents or requested_cents
        elif message.type == "transaction.reversed":
            held_cents -= amount_cents
        elif message.type == "transaction.expired":
            held_cents = 0

    if held_cents <= 0:
        return TransactionState(
            status="reversed", amount_cents=requested_cents, source=source, is_authorized=True
        )

    increment = _find_declined_increment(ordered, _filter_bodies(effective, "authorization"))
    return TransactionState(
        status="pending",
        amount_cents=held_cents,
        source=source,
        is_authorized=True,
        violations=increment.violations if increment else None,
        declined_total_cents=held_cents + increment.body.amount_cents if increment else None,
    )


def _find_declined_increment(
    ordered: Sequence[StoredMessage], approvals: Sequence[AuthorizationRequest]
) -> StoredMessage | None:
    """Return the latest authorization that a rule declined, unless a retry of it was approved."""
    decline = next((message for message in reversed(ordered) if message.violations), None)
    if decline is None:
        return None
    was_retried = any(
        approval.occurred_at > decline.body.occurred_at
        # A retry may repeat the instant of the request that it repeats.
        or (approval.occurred_at, approval.amount_cents)
        == (decline.body.occurred_at, decline.body.amount_cents)
        for approval in approvals
    )
    return None if was_retried else decline


def _get_declined_state(ordered: Sequence[StoredMessage]) -> TransactionState | None:
    # The processor may echo a decline by this server, whose reason says more than `other`.
    declines = [message for message in ordered if message.decline_reason] or [
        message for message in ordered if message.type == "transaction.declined"
    ]
    if not declines:
        return None
    decline = declines[-1]
    return TransactionState(
        status="declined",
        amount_cents=decline.body.amount_cents,
        source=(_filter_bodies(ordered, "authorization") or [decline.body])[0],
        decline_reason=decline.decline_reason or "other",
        violations=decline.violations,
        declined_total_cents=decline.body.amount_cents if decline.violations else None,
    )
