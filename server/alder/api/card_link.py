"""Proves that a user holds a card, and links it. Its number and CVV reach only the processor."""

from datetime import datetime

from sqlalchemy import select
from sqlalchemy.orm import Session

from alder.adapters.processor import CardCredentials, ProcessorUnavailableError, VerifiedCard
from alder.auth.sessions import Caller
from alder.auth.throttles import CARD_FAILURES, count_attempt, release_attempt
from alder.authorization.card_changes import record_card_change
from alder.cards.models import Card
from alder.context import ServerContext
from alder.controls.models import ControlSet
from alder.core.errors import InvalidInputError
from alder.jobs.service import enqueue_job
from alder.users.service import get_user, lock_user


class CardNotVerifiedError(InvalidInputError):
    """One error for every cause, so that it tells nothing about a card."""

    def __init__(self) -> None:
        message = "cardNumber, expiryMonth, expiryYear and cvv match no card of this user."
        super().__init__("card_not_verified", message)


def _release_card_attempt(context: ServerContext, user_id: str) -> None:
    with context.database.write() as session:
        release_attempt(session, CARD_FAILURES, key=user_id)


def verify_user_card(
    context: ServerContext, *, user_id: str, credentials: CardCredentials
) -> VerifiedCard:
    """Ask the processor whether the card is the user's. Call it outside a transaction."""
    # Counted in advance, so that parallel guesses beyond the limit never reach the processor.
    with context.database.write() as session:
        count_attempt(session, CARD_FAILURES, key=user_id, now=context.clock.get_now())
        auth_subject = get_user(session, user_id=user_id).auth_subject
    try:
        card = context.processor.verify_card(auth_subject=auth_subject, credentials=credentials)
    except ProcessorUnavailableError:
        _release_card_attempt(context, user_id)
        raise
    if card is None:
        raise CardNotVerifiedError
    _release_card_attempt(context, user_id)
    return card


def link_card(
    session: Session,
    *,
    user_id: str,
    verified_card: VerifiedCard,
    caller: Caller | None,
    now: datetime,
) -> Card:
    """Add a card with the default controls, or return it if the user has linked it before."""
    lock_user(session, user_id=user_id)
    card = session.scalar(select(Card).filter_by(processor_card_id=verified_card.processor_card_id))
    if card:
        if card.user_id != user_id:
            raise CardNotVerifiedError
        return card

    card = Card(user_id=user_id, created_at=now, **verified_card.model_dump(by_alias=False))
    session.add(card)
    session.flush()
    session.add(ControlSet(card_id=card.id, updated_at=now))
    record_card_change(
        session, card=card, caller=caller, action="cardLinked", topic="cards", now=now
    )
    enqueue_job(session, name="import_card_history", payload={"card_id": card.id})
    return card
