"""A merchant with its contact details."""

from sqlalchemy import bindparam, select
from sqlalchemy.orm import Session

from alder.merchants.models import Merchant, MerchantLogo
from alder.merchants.summaries import MerchantSummary, get_logo_url

_SELECT_DETAIL = (
    select(Merchant.__table__, MerchantLogo.file_name)
    .outerjoin(MerchantLogo, MerchantLogo.merchant_id == Merchant.id)
    .where(Merchant.id == bindparam("merchant_id"))
)


class MerchantDetail(MerchantSummary):
    phone: str | None
    website: str | None
    address: str | None
    lat: float | None
    lng: float | None


def get_merchant_detail(session: Session, merchant_id: str) -> MerchantDetail:
    row = session.connection().execute(_SELECT_DETAIL, {"merchant_id": merchant_id}).one()
    return MerchantDetail.model_validate({**row._mapping, "logo_url": get_logo_url(row.file_name)})
