from datetime import datetime
from typing import Literal, get_args

from sqlalchemy import select
from sqlalchemy.orm import Session

from alder.cards.models import Card
from alder.core.live_events import emit_live_event
from alder.wallet.models import WalletName, WalletToken, WalletTokenStatus

_IN_WALLET_STATUSES = ("active", "suspended")


def _get_update_order(occurred_at: datetime, status: WalletTokenStatus) -> tuple[datetime, int]:
    """Of two updates at the same instant, the later stage of a token's life cycle wins."""
    return occurred_at, get_args(WalletTokenStatus).index(status)


def list_wallet_tokens(session: Session, *, card_id: str) -> list[WalletToken]:
    """Return the card's tokens that have not been removed, most recently updated first."""
    return list(
        session.scalars(
            select(WalletToken)
            .where(WalletToken.card_id == card_id, WalletToken.status != "removed")
            .order_by(WalletToken.updated_at.desc(), WalletToken.token_id)
        )
    )


def apply_wallet_update(
    session: Session,
    *,
    card: Card,
    token_id: str,
    wallet: WalletName,
    status: WalletTokenStatus,
    device_name: str | None,
    occurred_at: datetime,
) -> Literal["added", "removed"] | None:
    """Apply a processor's update to a locked card, in any delivery order.

    Return "added" once for each token, even if its removal arrived first, and "removed" when
    an added token leaves the wallet.
    """
    token = session.get(WalletToken, (card.id, token_id))
    if token is None:
        token = WalletToken(
            card_id=card.id, token_id=token_id, wallet=wallet, status=status, updated_at=occurred_at
        )
        session.add(token)

    previous_status = token.status
    if _get_update_order(occurred_at, status) > _get_update_order(token.updated_at, token.status):
        token.status = status
        token.updated_at = occurred_at
        token.device_name = device_name or token.device_name
    else:
        token.device_name = token.device_name or device_name

    tokens = list_wallet_tokens(session, card_id=card.id)
    card.in_wallet = any(other.status in _IN_WALLET_STATUSES for other in tokens)
    emit_live_event(session, user_id=card.user_id, topic="wallet")
    emit_live_event(session, user_id=card.user_id, topic="cards")

    if status in _IN_WALLET_STATUSES and not token.was_added:
        token.was_added = True
        return "added"
    if token.was_added and token.status == "removed" and previous_status != "removed":
        return "removed"
    return None
