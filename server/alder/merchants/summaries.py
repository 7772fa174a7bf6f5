"""How a merchant appears in any list."""

from collections.abc import Iterable

from sqlalchemy import bindparam, select
from sqlalchemy.orm import Session

from alder.core.schemas import CamelModel
from alder.merchants.models import Merchant, MerchantLogo

_SELECT_SUMMARIES = (
    select(Merchant.id, Merchant.name, MerchantLogo.file_name)
    .outerjoin(MerchantLogo, MerchantLogo.merchant_id == Merchant.id)
    .where(Merchant.id.in_(bindparam("merchant_ids", expanding=True)))
)


class MerchantSummary(CamelModel):
    id: str
    name: str
    logo_url: str | None
    """A path relative to the server's base URL. It needs no token."""


def get_logo_url(file_name: str | None) -> str | None:
    return file_name and f"/logos/{file_name}"


def get_merchant_summaries(
    session: Session, merchant_ids: Iterable[str]
) -> dict[str, MerchantSummary]:
    rows = session.execute(_SELECT_SUMMARIES, {"merchant_ids": list(set(merchant_ids))})
    return {
        row.id: MerchantSummary(id=row.id, name=row.name, logo_url=get_logo_url(row.file_name))
        for row in rows
    }
