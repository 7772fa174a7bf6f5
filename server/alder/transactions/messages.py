"""The processor's transaction messages. A malformed optional field is dropped, never refused."""

import re
from typing import Annotated, Any, Literal, Self

from pydantic import (
    AfterValidator,
    BeforeValidator,
    Field,
    StringConstraints,
    ValidationError,
    ValidatorFunctionWrapHandler,
    WrapValidator,
    model_validator,
)

from alder.core.schemas import AmountCents, CamelModel, Identifier, Instant
from alder.rules.regions import US, find_us_state, normalize_country
from alder.rules.types import Channel

MAX_MERCHANT_TEXT_LENGTH = 200

TransactionEventType = Literal[
    "transaction.advised",
    "transaction.cleared",
    "transaction.reversed",
    "transaction.expired",
    "transaction.declined",
    "transaction.refunded",
]
MessageType = Literal["authorization", TransactionEventType]

_UNSTORABLE_CHARACTERS = re.compile(r"[\x00-\x1f\x7f\ud800-\udfff]")


def _clean_text(value: object) -> object:
    if not isinstance(value, str):
        return value
    return _UNSTORABLE_CHARACTERS.sub(" ", value).strip()[:MAX_MERCHANT_TEXT_LENGTH]


def _drop_if_invalid(value: Any, validate: ValidatorFunctionWrapHandler) -> Any:
    if value is None:
        return None
    try:
        return validate(value)
    except ValidationError:
        return None


def _remove_phone_separators(value: object) -> object:
    return re.sub(r"[\s().-]", "", value) if isinstance(value, str) else value


_Droppable = WrapValidator(_drop_if_invalid)
_Text = Annotated[str, Field(min_length=1), BeforeValidator(_clean_text)]
OptionalText = Annotated[_Text | None, _Droppable]
OptionalIdentifier = Annotated[Identifier | None, _Droppable]
_Latitude = Annotated[float, Field(ge=-90, le=90)]
_Longitude = Annotated[float, Field(ge=-180, le=180)]
_Phone = Annotated[
    str, Field(pattern=r"^\+?[0-9]{7,15}$"), BeforeValidator(_remove_phone_separators)
]
_Website = Annotated[
    str,
    StringConstraints(
        strip_whitespace=True, max_length=500, pattern=r"(?i)^https?://[^\s\x00/][^\s\x00]*$"
    ),
]
_Currency = Annotated[str, StringConstraints(pattern=r"^[A-Za-z]{3}$", to_upper=True)]


class MerchantDetails(CamelModel):
    id: Identifier
    name: _Text
    mcc: Annotated[int, Field(ge=0, le=9999)]
    """Four digits, as a string or a number."""
    country: Annotated[str, AfterValidator(normalize_country)]
    city: OptionalText = None
    region: OptionalText = None
    lat: Annotated[_Latitude | None, _Droppable] = None
    lng: Annotated[_Longitude | None, _Droppable] = None
    phone: Annotated[_Phone | None, _Droppable] = None
    website: Annotated[_Website | None, _Droppable] = None
    address: OptionalText = None

    @model_validator(mode="after")
    def _normalize_location(self) -> Self:
        if self.region and self.country == US:
            self.region = find_us_state(self.region)
        # 0,0 is what a geocoder answers when it found nothing.
        if self.lat is None or self.lng is None or self.lat == self.lng == 0:
            self.lat = self.lng = None
        return self


class ProcessorMessageFields(CamelModel):
    id: Identifier
    processor_card_id: Identifier
    occurred_at: Instant


class AuthorizationRequest(ProcessorMessageFields):
    transaction_id: Identifier
    amount_cents: AmountCents
    channel: Channel
    is_recurring: Annotated[bool | None, _Droppable] = None
    is_card_on_file: Annotated[bool | None, _Droppable] = None
    merchant: MerchantDetails
    original_amount_minor_units: Annotated[AmountCents | None, _Droppable] = None
    original_currency: Annotated[_Currency | None, _Droppable] = None


class TransactionEvent(AuthorizationRequest):
    type: TransactionEventType
    authorization_id: OptionalIdentifier = None
    """For `transaction.declined`: the id of the authorization that it voids."""
    original_transaction_id: OptionalIdentifier = None
    """For `transaction.refunded`: the purchase that it refunds."""
