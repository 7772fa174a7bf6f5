"""Keeps the merchant of a message, and its tie to the card, up to date."""

from sqlalchemy import bindparam, insert, select, update
from sqlalchemy.orm import Session

from alder.merchants.models import Merchant
from alder.merchants.names import get_display_name
from alder.merchants.service import save_merchant
from alder.rules.categories import get_category
from alder.transactions.messages import MerchantDetails
from alder.transactions.models import CardMerchant

_SELECT_KNOWN_MERCHANT = (
    select(
        Merchant.name,
        Merchant.phone,
        Merchant.website,
        Merchant.address,
        Merchant.lat,
        Merchant.lng,
        CardMerchant.stores_card,
    )
    .outerjoin(
        CardMerchant,
        (CardMerchant.merchant_id == Merchant.id) & (CardMerchant.card_id == bindparam("card_id")),
    )
    .where(Merchant.id == bindparam("merchant_id"))
)
_INSERT_CARD_MERCHANT = insert(CardMerchant)


def record_card_merchant(
    session: Session, *, card_id: str, merchant: MerchantDetails, stores_card: bool
) -> None:
    """Write only what changed: most messages come from a merchant that is already known."""
    key = {"card_id": card_id, "merchant_id": merchant.id}
    connection = session.connection()
    known = connection.execute(_SELECT_KNOWN_MERCHANT, key).one_or_none()

    reported = {
        "name": get_display_name(merchant.name),
        "phone": merchant.phone,
        "website": merchant.website,
        "address": merchant.address,
        "lat": merchant.lat,
        "lng": merchant.lng,
    }
    details = {name: value for name, value in reported.items() if value is not None}
    if known is None or any(getattr(known, name) != value for name, value in details.items()):
        save_merchant(session, merchant_id=merchant.id, details=details)

    if known is None or known.stores_card is None:
        columns = {"category": get_category(merchant.mcc), "stores_card": stores_card}
        connection.execute(_INSERT_CARD_MERCHANT, key | columns)
    elif stores_card and not known.stores_card:
        connection.execute(update(CardMerchant).filter_by(**key).values(stores_card=True))
