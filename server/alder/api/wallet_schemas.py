from datetime import datetime
from typing import Annotated

from pydantic import Field

from alder.adapters.processor import CardNetwork
from alder.core.schemas import CamelModel, RequestModel
from alder.wallet.models import WalletName, WalletTokenStatus

MAX_CERTIFICATE_COUNT = 5

Base64Text = Annotated[str, Field(pattern=r"^[A-Za-z0-9+/]+={0,2}$")]
WalletIdentifier = Annotated[str, Field(min_length=1, max_length=256)]


class WalletToken(CamelModel):
    token_id: str
    wallet: WalletName
    status: WalletTokenStatus
    device_name: str | None
    updated_at: datetime


class CardWallet(CamelModel):
    is_verification_required: bool = Field(
        description="Whether this session must pass `POST /auth/step-up` before it gets a payload."
    )
    cardholder_name: str
    last4: str
    network: CardNetwork
    tokens: list[WalletToken]


class AppleProvisioningRequest(RequestModel):
    nonce: Base64Text
    nonce_signature: Base64Text
    certificates: Annotated[list[Base64Text], Field(min_length=1, max_length=MAX_CERTIFICATE_COUNT)]


class AppleProvisioningPayload(CamelModel):
    activation_data: str
    encrypted_pass_data: str
    ephemeral_public_key: str


class GoogleProvisioningRequest(RequestModel):
    device_id: WalletIdentifier
    wallet_account_id: WalletIdentifier


class WalletUserAddress(CamelModel):
    name: str
    address_one: str
    address_two: str | None = None
    locality: str
    administrative_area: str
    country_code: str
    postal_code: str
    phone_number: str


class GoogleProvisioningPayload(CamelModel):
    opaque_payment_card: str
    user_address: WalletUserAddress
