from alder.authorization.history import PastEvent, import_past_event, parse_past_events
from alder.authorization.linked_card import lock_linked_card
from alder.authorization.transaction_events import enqueue_series_detection
from alder.cards.models import Card
from alder.context import ServerContext
from alder.core.live_events import emit_live_event
from alder.transactions.state import StoredMessage

EVENTS_PER_COMMIT = 50
"""Small, so that a live authorization never waits long for the write lock."""


def _get_merchant_id(event: PastEvent) -> str:
    return event.body.merchant.id if isinstance(event, StoredMessage) else ""


def import_card_history(context: ServerContext, *, card_id: str) -> None:
    with context.database.read() as session:
        card = session.get_one(Card, card_id)
    items = context.processor.list_card_events(card.processor_card_id)

    cleared_merchant_ids: set[str] = set()
    for start in range(0, len(items), EVENTS_PER_COMMIT):
        batch = items[start : start + EVENTS_PER_COMMIT]
        # Cards share merchant rows, so parallel imports must lock them in the same order.
        events = sorted(parse_past_events(batch), key=_get_merchant_id)
        with context.database.write() as session:
            lock_linked_card(session, card.processor_card_id)
            for event in events:
                import_past_event(
                    session, card_id=card_id, event=event, now=context.clock.get_now()
                )
        cleared_merchant_ids.update(
            event.body.merchant.id
            for event in events
            if isinstance(event, StoredMessage) and event.type == "transaction.cleared"
        )

    with context.database.write() as session:
        for merchant_id in sorted(cleared_merchant_ids):
            enqueue_series_detection(session, card_id=card_id, merchant_id=merchant_id)
        emit_live_event(session, user_id=card.user_id, topic="transactions")
