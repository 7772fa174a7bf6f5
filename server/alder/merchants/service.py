from typing import Any

from sqlalchemy.orm import Session

from alder.core.database import create_upsert
from alder.core.text import normalize_search_text
from alder.merchants.models import Merchant


def save_merchant(session: Session, *, merchant_id: str, details: dict[str, Any]) -> None:
    """Create or update a merchant. Columns that `details` omits keep their values."""
    columns = details | {"search_text": normalize_search_text(details["name"])}
    upsert = create_upsert(session, Merchant).values(id=merchant_id, **columns)
    session.execute(upsert.on_conflict_do_update(index_elements=[Merchant.id], set_=columns))
