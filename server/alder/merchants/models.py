from sqlalchemy.orm import Mapped, mapped_column

from alder.core.models import Base


class Merchant(Base):
    """A seller's newest known details, shared by all cards."""

    __tablename__ = "merchants"

    id: Mapped[str] = mapped_column(primary_key=True)
    name: Mapped[str]
    search_text: Mapped[str]
    phone: Mapped[str | None]
    website: Mapped[str | None]
    address: Mapped[str | None]
    lat: Mapped[float | None]
    lng: Mapped[float | None]


class MerchantLogo(Base):
    """Separate from `Merchant`, because a logo may arrive before the first purchase."""

    __tablename__ = "merchant_logos"

    merchant_id: Mapped[str] = mapped_column(primary_key=True)
    file_name: Mapped[str]
    """The content hash and an extension, so the logo's URL changes with its content."""
