"""Finds the card that a processor message names, together with its owner's settings."""

from typing import NamedTuple

from sqlalchemy import bindparam, select
from sqlalchemy.orm import Session

from alder.cards.models import Card
from alder.rules.types import CardStatus
from alder.users.models import User


class LinkedCard(NamedTuple):
    id: str
    user_id: str
    status: CardStatus
    time_zone: str
    home_states: list[str]
    alerts_every_purchase: bool
    alerts_above_amount_cents: int | None
    alerts_declined: bool


_SELECT_CARD = (
    select(
        Card.id,
        Card.user_id,
        Card.status,
        User.time_zone,
        User.home_states,
        User.alerts_every_purchase,
        User.alerts_above_amount_cents,
        User.alerts_declined,
    )
    .join(User, User.id == Card.user_id)
    .where(Card.processor_card_id == bindparam("processor_card_id"))
)
_LOCK_CARD = _SELECT_CARD.with_for_update(of=Card, key_share=True)


def lock_linked_card(session: Session, processor_card_id: str) -> LinkedCard | None:
    """Lock the card until the commit. Statements that follow see every earlier change to it."""
    row = session.connection().execute(_LOCK_CARD, {"processor_card_id": processor_card_id}).first()
    return LinkedCard(*row) if row else None


def get_linked_card(session: Session, processor_card_id: str) -> LinkedCard:
    parameters = {"processor_card_id": processor_card_id}
    return LinkedCard(*session.connection().execute(_SELECT_CARD, parameters).one())
