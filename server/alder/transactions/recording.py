"""Stores a message and rewrites its transaction's row. The caller holds the card's lock."""

from collections.abc import Sequence
from typing import Any

from sqlalchemy import Row, bindparam, insert, select, update
from sqlalchemy.orm import Session

from alder.core.errors import ConflictError
from alder.core.text import normalize_search_text
from alder.merchants.names import clean_city, get_display_name
from alder.rules.categories import get_category
from alder.transactions.daily_spend import update_daily_spend
from alder.transactions.messages import (
    AuthorizationRequest,
    ProcessorMessageFields,
    TransactionEvent,
)
from alder.transactions.models import (
    ONLINE_LOCATION_KEY,
    UNKNOWN_LOCATION_KEY,
    ProcessorMessage,
    Transaction,
)
from alder.transactions.state import StoredMessage, TransactionState

_IS_SAME_CARD = ProcessorMessage.card_id == bindparam("card_id")
_IS_SAME_MESSAGE = _IS_SAME_CARD & (ProcessorMessage.id == bindparam("message_id"))
_IS_SAME_TRANSACTION = _IS_SAME_CARD & (
    ProcessorMessage.transaction_id == bindparam("transaction_id")
)
_SELECT_MESSAGE_ID = select(ProcessorMessage.id).where(_IS_SAME_MESSAGE)
_SELECT_RELATED_MESSAGES = select(
    ProcessorMessage.id,
    ProcessorMessage.type,
    ProcessorMessage.transaction_id,
    ProcessorMessage.payload,
    ProcessorMessage.decline_reason,
    ProcessorMessage.violations,
).where(_IS_SAME_MESSAGE | _IS_SAME_TRANSACTION)
_INSERT_MESSAGE = insert(ProcessorMessage)
_INSERT_TRANSACTION = insert(Transaction)
_UPDATE_TRANSACTION = update(Transaction).where(
    Transaction.card_id == bindparam("key_card_id"), Transaction.id == bindparam("key_id")
)


class MessageIdConflictError(ConflictError):
    def __init__(self, message_id: str, event_type: str) -> None:
        message = f"id={message_id!r} was already used by a {event_type} event."
        super().__init__("message_id_conflict", message)


def load_related_messages(
    session: Session, *, card_id: str, body: AuthorizationRequest
) -> list[StoredMessage]:
    """Return the stored messages of `body`'s transaction, and any that already has its id."""
    parameters = {"card_id": card_id, "message_id": body.id, "transaction_id": body.transaction_id}
    rows = session.connection().execute(_SELECT_RELATED_MESSAGES, parameters)
    return [_parse_message(row) for row in rows]


def _parse_message(row: Row[*tuple[Any, ...]]) -> StoredMessage:
    if row.transaction_id is None:
        raise MessageIdConflictError(row.id, row.type)
    model = AuthorizationRequest if row.type == "authorization" else TransactionEvent
    return StoredMessage(model.model_validate_json(row.payload), row.decline_reason, row.violations)


def store_transaction_message(session: Session, *, card_id: str, message: StoredMessage) -> None:
    session.connection().execute(
        _INSERT_MESSAGE,
        {
            "card_id": card_id,
            "id": message.body.id,
            "transaction_id": message.body.transaction_id,
            "type": message.type,
            "payload": message.body.model_dump_json(exclude_none=True),
            "decline_reason": message.decline_reason,
            "violations": message.violations,
        },
    )


def store_card_event(
    session: Session, *, card_id: str, event_type: str, event: ProcessorMessageFields
) -> bool:
    """Store an event that is no part of a transaction's state. Return False for a duplicate."""
    connection = session.connection()
    if connection.scalar(_SELECT_MESSAGE_ID, {"card_id": card_id, "message_id": event.id}):
        return False
    payload = event.model_dump_json(exclude_none=True)
    connection.execute(
        _INSERT_MESSAGE,
        {"card_id": card_id, "id": event.id, "type": event_type, "payload": payload},
    )
    return True


def list_card_event_payloads(session: Session, *, card_id: str, event_type: str) -> list[str]:
    return list(
        session.scalars(
            select(ProcessorMessage.payload).filter_by(
                card_id=card_id, transaction_id=None, type=event_type
            )
        )
    )


def save_transaction(
    session: Session,
    *,
    card_id: str,
    previous: TransactionState | None,
    current: TransactionState,
    messages: Sequence[StoredMessage],
) -> None:
    columns = get_state_columns(current) | _get_original_amount_columns(current, messages)
    transaction_id = current.source.transaction_id
    key = {"card_id": card_id, "id": transaction_id}
    if previous is None:
        session.connection().execute(_INSERT_TRANSACTION, columns | key)
    else:
        update_key = {"key_card_id": card_id, "key_id": transaction_id}
        session.connection().execute(_UPDATE_TRANSACTION, columns | update_key)
    old_rows = [get_state_columns(previous) | key] if previous else []
    update_daily_spend(session, old_rows=old_rows, new_rows=[columns | key])


def get_state_columns(state: TransactionState) -> dict[str, Any]:
    source = state.source
    merchant = source.merchant
    city = clean_city(merchant.city)
    return {
        "transaction_type": state.transaction_type,
        "status": state.status,
        "amount_cents": state.amount_cents,
        "occurred_at": source.occurred_at,
        "decline_reason": state.decline_reason,
        "violations": state.violations,
        "declined_total_cents": state.declined_total_cents,
        "original_transaction_id": state.original_transaction_id,
        "merchant_id": merchant.id,
        "descriptor": merchant.name,
        "search_text": normalize_search_text(f"{get_display_name(merchant.name)} {merchant.name}"),
        "category": get_category(merchant.mcc),
        "channel": source.channel,
        "is_recurring": bool(source.is_recurring),
        "city": city,
        "region": merchant.region,
        "country": merchant.country,
        "location_key": _get_location_key(source, city),
        "lat": merchant.lat,
        "lng": merchant.lng,
    }


def _get_location_key(source: AuthorizationRequest, city: str | None) -> str:
    if source.channel == "online":
        return ONLINE_LOCATION_KEY
    if city is None:
        return UNKNOWN_LOCATION_KEY
    region = normalize_search_text(source.merchant.region or "").upper()
    parts = [normalize_search_text(city).title(), region, source.merchant.country]
    return ", ".join(part for part in parts if part)


def _get_original_amount_columns(
    state: TransactionState, messages: Sequence[StoredMessage]
) -> dict[str, Any]:
    """Take the foreign amount only from messages that add up to the amount that is shown."""
    clearings = [message.body for message in messages if message.type == "transaction.cleared"]
    for bodies in (clearings, [state.source]):
        currencies = {body.original_currency for body in bodies}
        amounts = [body.original_amount_minor_units or 0 for body in bodies]
        is_complete = len(currencies) == 1 and all(currencies) and all(amounts)
        if is_complete and sum(body.amount_cents for body in bodies) == state.amount_cents:
            return {
                "original_amount_minor_units": sum(amounts),
                "original_currency": currencies.pop(),
            }
    return {"original_amount_minor_units": None, "original_currency": None}
