"""Merchants that a card declines, whatever its other controls allow."""

from datetime import datetime

from sqlalchemy import select
from sqlalchemy.orm import Session

from alder.controls.models import MerchantBlock


def list_merchant_blocks(session: Session, *, card_id: str) -> list[MerchantBlock]:
    return list(
        session.scalars(
            select(MerchantBlock)
            .where(MerchantBlock.card_id == card_id)
            .order_by(MerchantBlock.created_at.desc(), MerchantBlock.merchant_id)
        )
    )


def add_merchant_block(session: Session, *, card_id: str, merchant_id: str, now: datetime) -> bool:
    """Block a merchant on a locked card. Return False if it was already blocked."""
    if session.get(MerchantBlock, (card_id, merchant_id)) is not None:
        return False
    session.add(MerchantBlock(card_id=card_id, merchant_id=merchant_id, created_at=now))
    return True


def remove_merchant_block(session: Session, *, card_id: str, merchant_id: str) -> bool:
    """Unblock a merchant on a locked card. Return False if it was not blocked."""
    block = session.get(MerchantBlock, (card_id, merchant_id))
    if block is None:
        return False
    session.delete(block)
    return True
