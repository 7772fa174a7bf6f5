from datetime import datetime, timedelta
from typing import Literal

from sqlalchemy import bindparam, select
from sqlalchemy.orm import Session

from alder.cards.models import Card
from alder.core.errors import ConflictError, NotFoundError
from alder.jobs.service import enqueue_job

FreezeConfirmation = Literal["pending", "overdue", "confirmed"]

FREEZE_CONFIRMATION_TIMEOUT = timedelta(minutes=1)

_SELECT_USER_CARDS = (
    select(Card).where(Card.user_id == bindparam("user_id")).order_by(Card.created_at, Card.id)
)


def get_card(session: Session, *, user_id: str, card_id: str) -> Card:
    card = session.get(Card, card_id)
    if card is None or card.user_id != user_id:
        raise NotFoundError("cardId", card_id)
    return card


def lock_card(session: Session, *, user_id: str, card_id: str) -> Card:
    """Return the user's card, locked against authorizations until the commit.

    Call it before reading anything that a change of the card's settings depends on.
    """
    card = session.scalar(
        select(Card)
        .where(Card.id == card_id, Card.user_id == user_id)
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    )
    if card is None:
        raise NotFoundError("cardId", card_id)
    return card


def lock_open_card(session: Session, *, user_id: str, card_id: str) -> Card:
    """Like `lock_card`, and refuse a closed card."""
    card = lock_card(session, user_id=user_id, card_id=card_id)
    if card.status == "closed":
        raise ConflictError("card_closed", f"The card with cardId={card_id!r} is closed.")
    return card


def check_card_active(card: Card) -> None:
    if card.status != "active":
        message = f"The card with cardId={card.id!r} has status={card.status!r}."
        raise ConflictError("card_not_active", message)


def list_cards(session: Session, *, user_id: str) -> list[Card]:
    """Return the user's cards in the order of linking, closed cards last."""
    cards = session.scalars(_SELECT_USER_CARDS, {"user_id": user_id})
    return sorted(cards, key=lambda card: card.status == "closed")


def list_card_ids(session: Session, *, user_id: str, card_id: str | None = None) -> list[str]:
    """Return the ids that an optional `cardId` filter selects among the user's cards."""
    card_ids = list(session.scalars(select(Card.id).where(Card.user_id == user_id)))
    if card_id is None:
        return card_ids
    if card_id not in card_ids:
        raise NotFoundError("cardId", card_id)
    return [card_id]


def set_card_frozen(card: Card, *, is_frozen: bool, now: datetime) -> None:
    """Change the status of a locked card. Follow it with `mirror_card_settings`."""
    card.status = "frozen" if is_frozen else "active"
    card.frozen_at = now if is_frozen else None
    card.frozen_settings_version = card.settings_version + 1 if is_frozen else None


def get_freeze_confirmation(card: Card, now: datetime) -> FreezeConfirmation | None:
    """Return whether the processor holds the card's freeze, or None for a card without one."""
    if card.status != "frozen" or card.frozen_at is None:
        return None
    if card.confirmed_settings_version >= (card.frozen_settings_version or 0):
        return "confirmed"
    return "overdue" if now - card.frozen_at >= FREEZE_CONFIRMATION_TIMEOUT else "pending"


def mirror_card_settings(session: Session, card: Card) -> None:
    """Raise the settings version of a locked card and have the processor receive it."""
    card.settings_version += 1
    enqueue_job(session, name="sync_card_settings", payload={"card_id": card.id})


def mirror_user_settings(session: Session, *, user_id: str) -> None:
    """Mirror each open card of a locked user whose time zone or home states changed."""
    for card_id in sorted(list_card_ids(session, user_id=user_id)):
        card = lock_card(session, user_id=user_id, card_id=card_id)
        if card.status != "closed":
            mirror_card_settings(session, card)
