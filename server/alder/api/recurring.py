from fastapi import APIRouter

from alder.api.dependencies import CardIdQuery, Context, CurrentCaller
from alder.cards.service import get_card
from alder.core.live_events import emit_live_event
from alder.core.schemas import Identifier, RequestModel
from alder.recurring.overview import RecurringOverview, get_recurring_overview
from alder.recurring.service import set_merchant_ignored

router = APIRouter(tags=["recurring"])


class RecurringMerchantUpdate(RequestModel):
    card_id: Identifier
    merchant_id: Identifier
    ignored: bool


@router.get("/recurring")
def list_recurring_items(
    context: Context, caller: CurrentCaller, card_id: CardIdQuery
) -> RecurringOverview:
    """List a card's recurring series and the merchants that hold the card, ignored ones too."""
    with context.database.read() as session:
        get_card(session, user_id=caller.user_id, card_id=card_id)
        return get_recurring_overview(
            session, card_id=card_id, time_zone=caller.time_zone, now=context.clock.get_now()
        )


@router.patch("/recurring")
def update_recurring_merchant(
    context: Context, caller: CurrentCaller, body: RecurringMerchantUpdate
) -> RecurringOverview:
    """Ignore a merchant or show it again, which does not affect its charges."""
    with context.database.write() as session:
        get_card(session, user_id=caller.user_id, card_id=body.card_id)
        set_merchant_ignored(
            session, card_id=body.card_id, merchant_id=body.merchant_id, is_ignored=body.ignored
        )
        emit_live_event(session, user_id=caller.user_id, topic="recurring")
        return get_recurring_overview(
            session, card_id=body.card_id, time_zone=caller.time_zone, now=context.clock.get_now()
        )
