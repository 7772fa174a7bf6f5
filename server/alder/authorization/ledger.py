"""Adds one message to its transaction. Live traffic and imported history both come here."""

from collections.abc import Sequence
from dataclasses import dataclass

from sqlalchemy.orm import Session

from alder.core.errors import ConflictError
from alder.transactions.card_merchants import record_card_merchant
from alder.transactions.recording import save_transaction, store_transaction_message
from alder.transactions.state import StoredMessage, TransactionState, get_transaction_state


@dataclass(frozen=True, slots=True)
class TransactionChange:
    previous: TransactionState | None
    current: TransactionState | None

    @property
    def added_cents(self) -> int:
        """How much more the cardholder is charged than before the message."""
        if self.current is None or self.current.transaction_type == "refund":
            return 0
        return self.current.counted_cents - (self.previous.counted_cents if self.previous else 0)


def find_message(messages: Sequence[StoredMessage], message_id: str) -> StoredMessage | None:
    return next((message for message in messages if message.body.id == message_id), None)


def record_message(
    session: Session,
    *,
    card_id: str,
    message: StoredMessage,
    earlier_messages: Sequence[StoredMessage],
) -> TransactionChange:
    """Store a message that is not among `earlier_messages`, and update what derives from it."""
    _check_transaction_type(message, earlier_messages)
    messages = [*earlier_messages, message]
    change = TransactionChange(
        previous=get_transaction_state(earlier_messages) if earlier_messages else None,
        current=get_transaction_state(messages),
    )

    body = message.body
    store_transaction_message(session, card_id=card_id, message=message)
    record_card_merchant(
        session,
        card_id=card_id,
        merchant=body.merchant,
        stores_card=bool(body.is_card_on_file or body.is_recurring),
    )
    if change.current is not None:
        save_transaction(
            session,
            card_id=card_id,
            previous=change.previous,
            current=change.current,
            messages=messages,
        )
    return change


def _check_transaction_type(message: StoredMessage, earlier: Sequence[StoredMessage]) -> None:
    is_refund = message.type == "transaction.refunded"
    if any((other.type == "transaction.refunded") != is_refund for other in earlier):
        raise ConflictError(
            "transaction_id_conflict",
            f"transactionId={message.body.transaction_id!r} names both a purchase and a refund; "
            "a refund needs its own transactionId.",
        )
