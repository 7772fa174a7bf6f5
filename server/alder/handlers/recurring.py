from sqlalchemy import bindparam, select

from alder.cards.models import Card
from alder.cards.service import lock_card
from alder.context import ServerContext
from alder.core.live_events import emit_live_event
from alder.recurring.service import has_outdated_series, replace_series
from alder.users.models import User

_SELECT_OWNER = (
    select(User.id, User.time_zone)
    .join(Card, Card.user_id == User.id)
    .where(Card.id == bindparam("card_id"))
)


def detect_recurring_series(context: ServerContext, *, card_id: str, merchant_id: str) -> None:
    # Most purchases change no series, and finding that out must not delay an authorization.
    with context.database.read() as session:
        user_id, time_zone = session.connection().execute(_SELECT_OWNER, {"card_id": card_id}).one()
        if not has_outdated_series(
            session, card_id=card_id, merchant_id=merchant_id, time_zone=time_zone
        ):
            return
    with context.database.write() as session:
        lock_card(session, user_id=user_id, card_id=card_id)
        replace_series(session, card_id=card_id, merchant_id=merchant_id, time_zone=time_zone)
        emit_live_event(session, user_id=user_id, topic="recurring")
