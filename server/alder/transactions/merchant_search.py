"""The merchants in a card's history, for pickers and for lists that name a merchant."""

from collections.abc import Iterable

from sqlalchemy import Executable, bindparam, func, select
from sqlalchemy.orm import Session

from alder.core.text import normalize_search_text
from alder.merchants.models import Merchant, MerchantLogo
from alder.merchants.summaries import MerchantSummary, get_logo_url
from alder.rules.types import Category
from alder.transactions.models import CardMerchant, Transaction

MAX_RESULT_COUNT = 50

_SELECT_MERCHANTS = (
    select(Merchant.id, Merchant.name, MerchantLogo.file_name, CardMerchant.category)
    .select_from(CardMerchant)
    .join(Merchant)
    .outerjoin(MerchantLogo, MerchantLogo.merchant_id == Merchant.id)
    .where(CardMerchant.card_id == bindparam("card_id"))
)
_SELECT_BY_ID = _SELECT_MERCHANTS.where(
    CardMerchant.merchant_id.in_(bindparam("merchant_ids", expanding=True))
)
_LAST_USED_AT = (
    select(func.max(Transaction.occurred_at))
    .where(
        Transaction.card_id == CardMerchant.card_id,
        Transaction.merchant_id == CardMerchant.merchant_id,
    )
    .scalar_subquery()
)
_SELECT_RECENT = _SELECT_MERCHANTS.order_by(
    _LAST_USED_AT.desc().nulls_last(), Merchant.search_text
).limit(MAX_RESULT_COUNT)


class KnownMerchant(MerchantSummary):
    category: Category


def _load_merchants(
    session: Session, statement: Executable, parameters: dict[str, object]
) -> list[KnownMerchant]:
    return [
        KnownMerchant(
            id=row.id, name=row.name, logo_url=get_logo_url(row.file_name), category=row.category
        )
        for row in session.connection().execute(statement, parameters)
    ]


def search_known_merchants(session: Session, *, card_id: str, search: str) -> list[KnownMerchant]:
    """List the merchants whose name contains `search`, the most recently used first."""
    statement = _SELECT_RECENT
    if search_text := normalize_search_text(search):
        statement = statement.where(Merchant.search_text.contains(search_text, autoescape=True))
    return _load_merchants(session, statement, {"card_id": card_id})


def get_known_merchants(
    session: Session, *, card_id: str, merchant_ids: Iterable[str]
) -> dict[str, KnownMerchant]:
    """Map each of `merchant_ids` that is in the card's history to its merchant."""
    id_list = list(merchant_ids)
    if not id_list:
        return {}
    parameters: dict[str, object] = {"card_id": card_id, "merchant_ids": id_list}
    return {
        merchant.id: merchant for merchant in _load_merchants(session, _SELECT_BY_ID, parameters)
    }
